import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal, type Reply } from './http.ts';
import type { Behaviour, OfficialItem } from './types.ts';

type OfKind<Kind> = Extract<Behaviour, { kind: Kind }>;

interface Running {
  institutionId: string;
  behaviour: Behaviour;
  matched: number;
}

const AMOUNT_FIELDS = ['transactionAmount', 'brazilianAmount', 'billTotalAmount', 'usedAmount'];

/** The faults that tests have switched on. */
export class Behaviours {
  private readonly running = new Set<Running>();

  start(institutionId: string, behaviour: Behaviour): () => void {
    const entry = { institutionId, behaviour, matched: 0 };
    this.running.add(entry);
    return () => void this.running.delete(entry);
  }

  clear(): void {
    this.running.clear();
  }

  ofKind<Kind extends Behaviour['kind']>(institutionId: string, kind: Kind): OfKind<Kind>[] {
    return [...this.running]
      .filter((entry) => entry.institutionId === institutionId)
      .map((entry) => entry.behaviour)
      .filter((behaviour): behaviour is OfKind<Kind> => behaviour.kind === kind);
  }

  /** Counts a request against each behaviour that matches it, and returns those whose turn it is. */
  claim(institutionId: string, pathname: string): Behaviour[] {
    return [...this.running].flatMap((entry) => {
      const { path = /\/open-banking\//, skip = 0, times = Infinity } = entry.behaviour;
      if (entry.institutionId !== institutionId || pathname.search(path) < 0) return [];
      entry.matched += 1;
      return entry.matched > skip && entry.matched <= skip + times ? [entry.behaviour] : [];
    });
  }
}

export async function delay(behaviours: Behaviour[]): Promise<void> {
  for (const behaviour of behaviours) {
    if (behaviour.kind === 'slow') await sleep(behaviour.ms, undefined, { ref: false });
    if (behaviour.kind === 'wait') await Promise.allSettled([behaviour.until()]);
  }
}

/** The reply that takes the place of the real one, for behaviours that have one. */
export function replacement(behaviour: Behaviour, paymentUrl: string): Reply | undefined {
  switch (behaviour.kind) {
    case 'status':
      if (behaviour.status < 400) return { status: behaviour.status };
      return new Refusal(behaviour.status, behaviour.code ?? 'ERRO_SIMULADO', 'Falha simulada.').toReply();
    case 'redirect':
      return { status: 307, headers: { location: behaviour.to ?? paymentUrl } };
    case 'malformed':
      return { status: 200, body: '{"data": [<html>' };
    case 'huge':
      return { status: 200, body: `{"data":[],"padding":"${'x'.repeat(behaviour.bytes)}"}` };
    default:
      return undefined;
  }
}

/** Spoils a real reply. */
export function distort(reply: Reply, behaviour: Behaviour, urls: { self: string; payment: string }): Reply {
  if (behaviour.kind === 'cut-off') return { ...reply, cutOff: true };
  const body = reply.body as { data?: OfficialItem[]; links?: object } | undefined;
  if (!Array.isArray(body?.data)) return reply;
  const withNext = (next: string) => ({ ...reply, body: { ...body, links: { ...body.links, next } } });
  switch (behaviour.kind) {
    case 'paging-link':
      return withNext(behaviour.to ?? urls.payment);
    case 'paging-loop':
      return withNext(urls.self);
    case 'unreadable-row':
      return {
        ...reply,
        body: { ...body, data: body.data.map((item, at) => (at ? item : unreadable(item))) },
      };
    default:
      return reply;
  }
}

function unreadable(item: OfficialItem): OfficialItem {
  const field = AMOUNT_FIELDS.find((name) => name in item);
  return field ? { ...item, [field]: { amount: 'doze reais', currency: 'BRL' } } : item;
}
