import type { Day } from '@pfa/core/calendar';
import type { Cents } from '@pfa/core/money';
import { accountItem, balanceItem, rowItem, type InstitutionSetup } from '@pfa/stand-in-bank';

export type StatementRow = [day: Day, description: string, cents: Cents];

/** An institution with one checking account. */
export const bankWithStatement = (
  id: string,
  balanceCents: Cents,
  rows: StatementRow[],
): InstitutionSetup => ({
  id,
  name: `Banco ${id}`,
  cards: [],
  accounts: [
    {
      account: accountItem({ id: 'checking' }),
      balance: balanceItem(balanceCents),
      transactions: rows.map(([day, description, cents]) => rowItem({ day, description, cents })),
    },
  ],
});
