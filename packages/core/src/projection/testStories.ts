import type { Day } from '../calendar/index.ts';
import type { Projection } from '../contracts/projection.ts';
import type { LedgerAccount, LedgerBill, LedgerRow } from '../ledger/index.ts';
import { account, ledgerOf, row } from '../ledger/testLedger.ts';
import type { Cents } from '../money/index.ts';
import { analyse, type Analysis } from './outlook.ts';
import type { Choice } from './types.ts';

// Builders for tests. Days are "MM-DD" of 2026, and the checking account holds R$ 3.000,00.

const HOLIDAYS = new Set([
  '01-01',
  '02-16',
  '02-17',
  '04-03',
  '04-21',
  '05-01',
  '06-04',
  '09-07',
  '10-12',
  '11-02',
  '11-20',
  '12-25',
]);
const isHoliday = (day: Day) => HOLIDAYS.has(day.slice(5));

export interface Story {
  bills?: LedgerBill[];
  choices?: Choice[];
  /** Changes to the accounts, by id. */
  accounts?: Record<string, Partial<LedgerAccount>>;
}

/** A row on the checking account on each of some days, given as "03-10 04-10 05-10". */
export const on = (
  days: string,
  cents: Cents | Cents[],
  description: string,
  more?: Partial<LedgerRow>,
): LedgerRow[] =>
  days
    .split(' ')
    .map((day, index) =>
      row(
        more?.accountId ?? 'checking',
        day,
        Array.isArray(cents) ? (cents[index] ?? 0) : cents,
        description,
        more,
      ),
    );

export function analysisOn(
  day: string,
  rows: LedgerRow[],
  { bills = [], choices = [], accounts = {} }: Story = {},
): Analysis {
  const today = `2026-${day}`;
  const held = { coverage: { from: '2026-01-01', to: today }, firstRowAt: '2026-01-01' };
  const all = [
    account('checking', 'checking', 'Aurora', { ...held, balanceCents: 300_000, ...accounts.checking }),
    account('savings', 'savings', 'Aurora', { ...held, ...accounts.savings }),
    account('other', 'checking', 'Litoral', { ...held, ...accounts.other }),
    account('credit-card', 'credit', 'Aurora', { ...held, ...accounts['credit-card'] }),
  ];
  return analyse(ledgerOf(rows, bills, all), choices, { today, isHoliday });
}

export function projectionOn(...story: Parameters<typeof analysisOn>): Projection {
  const { projection } = analysisOn(...story).outlook;
  if (!projection) throw new Error('The story has no balance');
  return projection;
}

/** Each line as "MM-DD cents". */
export const linesOn = (...story: Parameters<typeof analysisOn>): string[] =>
  projectionOn(...story).lines.map(({ day, cents }) => `${day.slice(5)} ${cents}`);
