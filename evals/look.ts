import type { Month } from '@pfa/core/calendar';
import type { Budget } from '@pfa/core/contracts/budgets';
import type { ChatThread } from '@pfa/core/contracts/chat';
import type { Home } from '@pfa/core/contracts/home';
import type { Member } from '../apps/server/src/testing/member.ts';

/** What the user's screens show for a month. */
export async function look(member: Member, month: Month): Promise<object> {
  const home = await member.get<Home>('/home');
  const budget = await member.get<Budget>(`/budgets/${month}`);
  const oldestFirst = (await member.consents()).toReversed();
  return {
    balanceCents: home.balanceCents,
    projectionCents: home.projection?.cents ?? null,
    stale: home.stale,
    spentCents: budget.spentCents,
    spentByCategory: Object.fromEntries(budget.lines.map((line) => [line.categoryId, line.spentCents])),
    budgetPercent: Object.fromEntries(budget.lines.map((line) => [line.categoryId, line.percent])),
    cards: home.cards.map(({ name, usedPercent, openBill, unpaidBill }) => ({
      name,
      usedPercent,
      openBillCents: openBill?.totalCents ?? null,
      openBillDueDate: openBill?.dueDate ?? null,
      unpaidClosedCents: unpaidBill?.remainingCents ?? 0,
    })),
    transactions: (await member.transactions({ month })).map(
      ({ postedAt, description, amountCents, categoryId }) => ({
        postedAt,
        description,
        amountCents,
        categoryId,
      }),
    ),
    consents: Object.fromEntries(oldestFirst.map(({ institutionId, status }) => [institutionId, status])),
    chat: (await member.get<ChatThread>('/chat')).messages,
  };
}
