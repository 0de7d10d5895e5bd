import type { Month } from '@pfa/core/calendar';
import type { CategoryId } from '@pfa/core/categories';
import type { ChatAnswer } from '@pfa/core/contracts/chat';
import type { ConsentScope } from '@pfa/core/contracts/consents';
import type { InstitutionSetup } from '@pfa/stand-in-bank';
import type { Member } from '../apps/server/src/testing/member.ts';
import type { World } from '../apps/server/src/testing/world.ts';
import { look } from './look.ts';

export type Step =
  | { do: 'clock'; now: string }
  | ({ do: 'bank'; institution: string } & Omit<InstitutionSetup, 'id'>)
  | { do: 'connect'; institution: string; scopes?: ConsentScope[] }
  | { do: 'renew' | 'revoke' | 'expire' | 'revoke-at-bank' | 'down'; institution: string }
  | { do: 'sync' }
  | { do: 'categorise'; description: string; categoryId: CategoryId; rule?: boolean }
  | { do: 'categories'; byDescription: Record<string, CategoryId> }
  | { do: 'budget'; month: Month; limits: Record<string, number> }
  | { do: 'ask'; question: string; followUp?: boolean }
  | { do: 'look'; month: Month };

async function newestConsentId(member: Member, institutionId: string): Promise<string> {
  const consent = (await member.consents()).find((candidate) => candidate.institutionId === institutionId);
  if (!consent) throw new Error(`No consent for ${institutionId}`);
  return consent.id;
}

async function categorise(
  member: Member,
  description: string,
  categoryId: CategoryId,
  applyToSimilar = false,
) {
  const row = (await member.transactions()).find((candidate) => candidate.description === description);
  if (!row) throw new Error(`No transaction "${description}"`);
  await member.patch(`/transactions/${row.id}`, { categoryId, applyToSimilar });
}

async function categoriseAll(member: Member, byDescription: Record<string, CategoryId>) {
  for (const row of await member.transactions()) {
    const categoryId = byDescription[row.description];
    if (categoryId && categoryId !== row.categoryId)
      await member.patch(`/transactions/${row.id}`, { categoryId });
  }
}

async function ask(member: Member, question: string, followUp = false): Promise<object> {
  if (!followUp) await member.delete('/chat');
  const { status, body } = await member.call<ChatAnswer>('POST', '/chat', { text: question });
  if (status >= 400) return { kind: 'error', text: JSON.stringify(body), figures: [] };
  return { kind: body.kind, text: body.text, figures: body.figures, verdict: body.verdict };
}

async function act(
  world: World,
  member: Member,
  step: Exclude<Step, { do: 'ask' | 'look' }>,
): Promise<unknown> {
  const { bank } = world;
  switch (step.do) {
    case 'clock':
      return world.setNow(step.now);
    case 'bank':
      bank.serve(member.cpf, { ...step, id: step.institution });
      return world.services.receiver.directory.reload();
    case 'connect':
      return member.link(step.institution, step.scopes);
    case 'renew':
      return member.renew(await newestConsentId(member, step.institution));
    case 'sync':
      return world.sync(member);
    case 'revoke':
      return member.delete(`/consents/${await newestConsentId(member, step.institution)}`);
    case 'expire':
      return bank.endConsents(step.institution, member.cpf, 'expired');
    case 'revoke-at-bank':
      return bank.endConsents(step.institution, member.cpf, 'revoked');
    case 'down':
      return bank.setDown(step.institution, true);
    case 'categorise':
      return categorise(member, step.description, step.categoryId, step.rule);
    case 'categories':
      return categoriseAll(member, step.byDescription);
    case 'budget':
      return member.put(`/budgets/${step.month}`, {
        lines: Object.entries(step.limits).map(([categoryId, limitCents]) => ({ categoryId, limitCents })),
      });
  }
}

/** Plays one step, and returns what it saw if it is a `look` or an `ask`. */
export async function playStep(world: World, member: Member, step: Step): Promise<object[]> {
  if (step.do === 'look') return [await look(member, step.month)];
  if (step.do === 'ask') return [await ask(member, step.question, step.followUp)];
  await act(world, member, step);
  return [];
}
