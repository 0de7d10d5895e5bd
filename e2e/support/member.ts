import type { Budget } from '@pfa/core/contracts/budgets';
import type { Cents } from '@pfa/core/money';
import type { Member } from '../../apps/server/src/testing/member.ts';

type Limits = Record<string, Cents>;

const JUNE = '/budgets/2026-06';

export const setJuneLimits = (member: Member, limits: Limits) =>
  member.put(JUNE, {
    lines: Object.entries(limits).map(([categoryId, limitCents]) => ({ categoryId, limitCents })),
  });

export async function juneLimits(member: Member): Promise<Limits> {
  const { lines } = await member.get<Budget>(JUNE);
  return Object.fromEntries(
    lines.flatMap(({ categoryId, limitCents }) => (limitCents === null ? [] : [[categoryId, limitCents]])),
  );
}
