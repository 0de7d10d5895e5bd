import { cardTileOf } from '@pfa/core/bills';
import { cardList, type Card } from '@pfa/core/contracts/cards';
import type { CardState } from '@pfa/core/ledger';
import type { Routes } from '../http/api.ts';
import { ensureOutlook } from '../projection/outlook.ts';

function limitsOf({ usedPercent, account: { creditLimitCents, availableLimitCents } }: CardState) {
  if (usedPercent === null || creditLimitCents === null || availableLimitCents === null)
    return { creditLimitCents: null, usedCents: null, availableLimitCents: null };
  return {
    creditLimitCents,
    usedCents: Math.max(0, creditLimitCents - availableLimitCents),
    availableLimitCents,
  };
}

function cardView(card: CardState): Card {
  const { closedBills, futureBills, plans, account } = card;
  return {
    ...cardTileOf(card),
    ...limitsOf(card),
    closedBills,
    futureBills,
    plans,
    syncedAt: account.syncedAt,
    problem: account.problem,
  };
}

export const cardRoutes: Routes = (api, services) => {
  api.get(
    '/cards',
    { schema: { summary: 'Cards with their bills, limits and instalments', response: { 200: cardList } } },
    async ({ userId }) => ({ cards: (await ensureOutlook(services, userId)).cards.map(cardView) }),
  );
};
