import { monthOf, saoPauloDay } from '@pfa/core/calendar';
import type { Bank } from '../context.ts';
import { Refusal } from '../http.ts';
import type { UserCall } from './route.ts';

/** The monthly caps. They belong to a customer, so a new consent doesn't start them again. */
export class Quota {
  readonly refused: string[] = [];

  constructor(private readonly bank: Bank) {}

  countsOf(institutionId: string, customer: string): Record<string, number> {
    const month = monthOf(saoPauloDay(this.bank.options.now()));
    return (this.bank.store.state.counts[`${institutionId} ${customer} ${month}`] ??= {});
  }

  /** Counts a call that is about to succeed, or refuses it. */
  spend({ institution, consent, url }: UserCall, cap: number | undefined): void {
    if (cap === undefined) return;
    const endpoint = url.pathname.replace(/.*?\/open-banking\//, '').replace(/\/bills\/[^/]+\//, '/bills/*/');
    const counts = this.countsOf(institution.id, consent.customer);
    const used = counts[endpoint] ?? 0;
    if (used >= cap) {
      this.refused.push(url.pathname);
      throw new Refusal(423, 'LIMITE_OPERACIONAL_ATINGIDO', 'O limite mensal de chamadas foi atingido.');
    }
    counts[endpoint] = used + 1;
    this.bank.store.save();
  }
}
