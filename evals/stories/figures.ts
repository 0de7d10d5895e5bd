import type { Month } from '@pfa/core/calendar';
import type { Budget, BudgetSuggestion } from '@pfa/core/contracts/budgets';
import type { ChatAnswer } from '@pfa/core/contracts/chat';
import type { Home } from '@pfa/core/contracts/home';
import type { Cents } from '@pfa/core/money';
import type { Member } from '../../apps/server/src/testing/member.ts';

const reais = (cents: Cents | null | undefined) => (typeof cents === 'number' ? cents / 100 : 'unknown');

/** A figure by its name in a story: "projection", "spent 2026-05 lazer", "open Gold". */
export async function figureOf(name: string, member: Member, home: Home, thisMonth: Month) {
  const [figure, ...words] = name.split(' ');
  const month = words.find((word) => /^\d/.test(word)) ?? thisMonth;
  const subject = words.find((word) => word !== month);
  const card = home.cards.find((each) => !subject || each.name === subject);
  const budget = () => member.get<Budget>(`/budgets/${month}`);
  const ofSubject = <Line extends { categoryId: string }>({ lines }: { lines: Line[] }) =>
    lines.find(({ categoryId }) => categoryId === subject);

  const figures: Record<string, () => unknown> = {
    balance: () => reais(home.balanceCents),
    projection: () => reais(home.projection?.cents),
    income: () => reais(home.incomeCents),
    stale: () => home.stale,
    cards: () => home.cards.length,
    open: () => reais(card?.openBill?.totalCents),
    due: () => card?.openBill?.dueDate,
    unpaid: () => reais(card?.unpaidBill?.remainingCents ?? 0),
    spent: async () => reais((subject ? ofSubject(await budget()) : await budget())?.spentCents),
    percent: async () => ofSubject(await budget())?.percent,
    rows: async () => (await member.transactions({ month })).length,
    suggested: async () =>
      reais(ofSubject(await member.get<BudgetSuggestion>(`/budgets/${month}/suggest`))?.limitCents),
    verdict: async () =>
      (await member.post<ChatAnswer>('/chat', { text: 'Minha fatura está mais alta que o normal?' })).verdict,
  };
  return String(await figures[figure ?? '']?.());
}
