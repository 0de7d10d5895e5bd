import { addDays, addMonthsToDay, saoPauloDay, yearOf, type IsHoliday } from '@pfa/core/calendar';
import { ascending } from '@pfa/core/collections';
import { sumCents } from '@pfa/core/money';
import type { Customers } from '../customers.ts';
import { newInstitution, type Institution } from '../institutions.ts';
import { accountItem, balanceItem, instantOf, rowItem, type AccountFields } from '../items.ts';
import type { Holdings, OfficialItem } from '../types.ts';
import { cardAt, type CardPlan } from './card.ts';
import { AURORA_CARD, IPE_CARD, LITORAL_CARD } from './cardPlans.ts';
import type { Row } from './month.ts';
import { memoised } from './random.ts';
import { booksOfYear, NEW_YEAR_BALANCES, type AccountKey } from './year.ts';

/** Has valid check digits and is known everywhere as an example. */
export const DEMO_CPF = '52998224725';

const ANNOUNCED_DAYS_AHEAD = 20;

type DemoAccount = AccountFields & { key: AccountKey };

const DEMO_BANKS: { id: string; card: CardPlan; accounts: DemoAccount[] }[] = [
  {
    id: 'aurora',
    card: AURORA_CARD,
    accounts: [
      { key: 'checking', id: 'aurora-corrente', number: '10482736' },
      { key: 'savings', id: 'aurora-poupanca', type: 'savings', number: '60915582' },
    ],
  },
  {
    id: 'ipe',
    card: IPE_CARD,
    accounts: [{ key: 'wallet', id: 'ipe-conta', type: 'wallet', number: '73301944' }],
  },
  {
    id: 'litoral',
    card: LITORAL_CARD,
    accounts: [{ key: 'litoral', id: 'litoral-corrente', number: '28856107' }],
  },
];

async function loadHolidays(): Promise<IsHoliday> {
  const { default: Holidays } = await import('date-holidays');
  const calendar = new Holidays('BR', { types: ['public', 'bank'] });
  const daysIn = memoised(
    (year: number) => new Set(calendar.getHolidays(year).map(({ date }) => date.slice(0, 10))),
  );
  return (day) => daysIn(yearOf(day)).has(day);
}

/** How a row looks at an instant, if it shows at all. */
function shownAs(row: Row, now: Date, horizon: string, cpf: string): OfficialItem[] {
  const fields = { ...row, party: row.own ? cpf : row.party };
  if (instantOf(row.day, row.time) > now) {
    return row.announced && row.day <= horizon ? [rowItem({ ...fields, status: 'scheduled' })] : [];
  }
  const isPending = row.settlesOn && now < instantOf(row.settlesOn);
  return [rowItem(isPending ? { ...fields, id: undefined, status: 'pending' } : fields)];
}

function accountAt(account: DemoAccount, rowsIn: (year: number) => Row[], now: Date, cpf: string) {
  const today = saoPauloDay(now);
  const year = yearOf(today);
  const earliest = addMonthsToDay(today, -12);
  const horizon = addDays(today, ANNOUNCED_DAYS_AHEAD);
  const sinceNewYear = rowsIn(year).filter((row) => instantOf(row.day, row.time) <= now);
  const balanceCents = NEW_YEAR_BALANCES[account.key] + sumCents(sinceNewYear, (row) => row.cents);
  return {
    account: accountItem(account),
    balance: balanceItem(balanceCents, { at: now }),
    transactions: [...new Set([year - 1, year, yearOf(horizon)])]
      .flatMap(rowsIn)
      .filter((row) => row.day >= earliest)
      .sort(ascending((row) => `${row.day} ${row.time}`))
      .reverse()
      .flatMap((row) => shownAs(row, now, horizon, cpf)),
  };
}

/** Rows happen on whole minutes, so one answer serves every call that a customer makes in a minute. */
function lastingAMinute(now: () => Date, holdingsAt: (customer: string, now: Date) => Holdings) {
  let latest: { minute: number; holdingsOf: (customer: string) => Holdings } | undefined;
  return (customer: string): Holdings => {
    const minute = new Date(now()).setUTCSeconds(0, 0);
    if (latest?.minute !== minute) {
      latest = { minute, holdingsOf: memoised((id: string) => holdingsAt(id, new Date(minute))) };
    }
    return latest.holdingsOf(customer);
  };
}

/** Returns the function that makes the fictitious institutions, which serve one life to any customer. */
export async function loadDemo(now: () => Date) {
  const isHoliday = await loadHolidays();
  const booksOf = memoised((year: number) => booksOfYear(year, isHoliday));
  return (customers: Pick<Customers, 'cpfOf'>): Institution[] => [
    ...DEMO_BANKS.map(({ id, card, accounts }) => ({
      ...newInstitution({ id, name: card.brand, cardsVersion: card.version }),
      demoHoldings: lastingAMinute(now, (customer, at) => ({
        accounts: accounts.map((account) =>
          accountAt(
            { ...account, brand: card.brand },
            (year) => booksOf(year)[account.key],
            at,
            customers.cpfOf(customer),
          ),
        ),
        cards: [cardAt(card, at, isHoliday)],
      })),
    })),
    { ...newInstitution({ id: 'serra', name: 'Cooperativa Serra Alta' }), down: true },
  ];
}
