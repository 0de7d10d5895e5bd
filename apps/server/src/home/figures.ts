import { cardTileOf } from '@pfa/core/bills';
import { monthOf, type Month } from '@pfa/core/calendar';
import type { CategoryId } from '@pfa/core/categories';
import { groupBy } from '@pfa/core/collections';
import type { Home, HomeAccount } from '@pfa/core/contracts/home';
import type { Ledger, LedgerAccount } from '@pfa/core/ledger';
import { sumCents, type Cents } from '@pfa/core/money';
import type { Outlook } from '@pfa/core/projection';

/** The part of Home that comes from the ledger. */
export type HomeFigures = Pick<
  Home,
  'balanceCents' | 'accounts' | 'projection' | 'cards' | 'spentCents' | 'incomeCents'
> & {
  /** This month's, for the budget bar. */
  spending: [CategoryId, Cents][];
  /** What is missing from each account or card. */
  problems: Pick<LedgerAccount, 'institutionId' | 'institutionName' | 'name' | 'problem'>[];
};

function homeAccountOf({
  id,
  institutionId,
  institutionName,
  name,
  type,
  active,
  balanceCents,
  syncedAt,
}: LedgerAccount): HomeAccount[] {
  return active && type !== 'credit'
    ? [{ id, institutionId, institutionName, name, type, balanceCents, syncedAt }]
    : [];
}

function spendingOf({ rows }: Ledger, month: Month): HomeFigures['spending'] {
  const spent = rows.filter(({ spentCents, postedAt }) => spentCents > 0 && monthOf(postedAt) === month);
  return [...groupBy(spent, ({ categoryId }) => categoryId)].map(([categoryId, some]) => [
    categoryId,
    sumCents(some, ({ spentCents }) => spentCents),
  ]);
}

export function homeFiguresOf(outlook: Outlook, ledger: Ledger): HomeFigures {
  const { today, balanceCents, accounts, projection, cards, spentCents, incomeCents } = outlook;
  return {
    spending: spendingOf(ledger, monthOf(today)),
    balanceCents,
    accounts: accounts.flatMap(homeAccountOf),
    projection: projection && {
      cents: projection.cents,
      monthEnd: projection.monthEnd,
      points: projection.points,
      warning: projection.warning,
      caveats: projection.caveats,
    },
    problems: accounts.flatMap(({ institutionId, institutionName, name, problem }) =>
      problem ? [{ institutionId, institutionName, name, problem }] : [],
    ),
    cards: cards.map(cardTileOf),
    spentCents,
    incomeCents,
  };
}
