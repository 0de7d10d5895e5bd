import { cardTileOf } from '@pfa/core/bills';
import type { Home, HomeAccount } from '@pfa/core/contracts/home';
import type { LedgerAccount } from '@pfa/core/ledger';
import type { Outlook } from '@pfa/core/projection';

/** The part of Home that comes from the ledger. */
export type HomeFigures = Pick<
  Home,
  'balanceCents' | 'accounts' | 'projection' | 'cards' | 'spentCents' | 'incomeCents'
> & {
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

export function homeFiguresOf(outlook: Outlook): HomeFigures {
  const { balanceCents, accounts, projection, cards, spentCents, incomeCents } = outlook;
  return {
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
