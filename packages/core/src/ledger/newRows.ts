import { categorise, merchantOf } from '../merchants/index.ts';
import type { AccountType, BankRow } from './bankData.ts';
import type { LedgerRow } from './types.ts';

export type RowReading = Pick<LedgerRow, 'merchant' | 'merchantKind' | 'categoryId'>;

/** Reads rows' merchants and automatic categories. A statement repeats its texts, so each is read once. */
export function rowReader(accountType: AccountType): (row: BankRow) => RowReading {
  const readings = new Map<string, RowReading>();
  return ({ description, amountCents, nature, mcc }) => {
    const direction = amountCents > 0 ? 'in' : 'out';
    const key = `${direction} ${nature} ${mcc} ${description}`;
    const reading = readings.get(key) ?? {
      merchant: merchantOf(description),
      ...categorise({ description, direction, accountType, nature, mcc }),
    };
    readings.set(key, reading);
    return reading;
  };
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
