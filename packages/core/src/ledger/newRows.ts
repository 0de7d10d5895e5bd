import { categorise, merchantOf } from '../merchants/index.ts';
import type { AccountType, BankRow } from './bankData.ts';
import { onceBy } from './onceBy.ts';
import type { LedgerRow } from './types.ts';

type RowReading = Pick<LedgerRow, 'merchant' | 'merchantKind' | 'categoryId'>;

/** Reads rows' merchants and automatic categories. */
export function rowReader(accountType: AccountType): (row: BankRow) => RowReading {
  return onceBy(
    ({ description, amountCents, nature, mcc }) => `${amountCents > 0} ${nature} ${mcc} ${description}`,
    ({ description, amountCents, nature, mcc }) => ({
      merchant: merchantOf(description),
      ...categorise({ description, direction: amountCents > 0 ? 'in' : 'out', accountType, nature, mcc }),
    }),
  );
}

/** What a row holds until `classifyRows` has seen it. */
export const UNCLASSIFIED = {
  ownTransferOverride: null,
  role: 'spending',
  pairedRowId: null,
  paidCardId: null,
  spentCents: 0,
  incomeCents: 0,
} as const satisfies Partial<LedgerRow>;
