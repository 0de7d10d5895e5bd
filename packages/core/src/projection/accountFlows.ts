import type { Day } from '../calendar/index.ts';
import { ascending, minBy } from '../collections/index.ts';
import type { Ledger } from '../ledger/index.ts';
import type { Cents } from '../money/index.ts';
import { cashDayOf, type Item } from './items.ts';
import { isCounted, type CountedAccount } from './movements.ts';

/** What an item does to one counted account. */
export interface AccountFlow {
  accountId: string;
  day: Day;
  cents: Cents;
  item: Item;
}

/** The account that last paid a card; else a checking account, at the card's own bank if there is one, the fullest first. */
function payerOf(cardId: string, { accounts, rows }: Ledger): CountedAccount | undefined {
  const counted = accounts.filter(isCounted).sort(ascending(({ id }) => id));
  const last = rows
    .filter(({ paidCardId }) => paidCardId === cardId)
    .sort(ascending(({ postedAt, accountId }) => postedAt + accountId))
    .at(-1);
  const institutionId = accounts.find(({ id }) => id === cardId)?.institutionId;
  const checking = counted.filter(({ type }) => type === 'checking');
  const fullest = (some: CountedAccount[]) => minBy(some, ({ balanceCents }) => -balanceCents);
  return (
    counted.find(({ id }) => id === last?.accountId) ??
    fullest(checking.filter((account) => account.institutionId === institutionId)) ??
    fullest(checking) ??
    fullest(counted)
  );
}

/** By day. */
export function accountFlowsOf(items: Item[], ledger: Ledger, today: Day): AccountFlow[] {
  const payers = new Map(
    ledger.accounts
      .filter(({ type, active }) => type === 'credit' && active)
      .map(({ id }) => [id, payerOf(id, ledger)?.id]),
  );
  return items
    .filter(({ standing }) => standing === 'expected' || standing === 'between')
    .flatMap((item) => {
      const flow = {
        accountId: payers.get(item.accountId) ?? item.accountId,
        day: cashDayOf(item, today),
        cents: item.cents,
        item,
      };
      return item.movesTo ? [flow, { ...flow, accountId: item.movesTo, cents: -item.cents }] : [flow];
    })
    .sort(ascending(({ day }) => day));
}

/** The balance at the end of each day on which something flows. */
export function dailyBalances(startCents: Cents, flows: AccountFlow[]): { day: Day; cents: Cents }[] {
  const balances = new Map<Day, Cents>();
  let cents = startCents;
  for (const flow of flows) balances.set(flow.day, (cents += flow.cents));
  return [...balances].map(([day, balance]) => ({ day, cents: balance }));
}
