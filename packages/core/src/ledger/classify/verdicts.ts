import { ascending } from '../../collections/index.ts';
import type { Cents } from '../../money/index.ts';
import type { LedgerRow, RowRole } from '../types.ts';

export interface Verdict {
  role: RowRole;
  pairedRowId?: string;
  paidCardId?: string;
  /** Of spending, the part that pays bills whose purchases are counted already. */
  coveredCents?: Cents;
}

/** The rows that a pass has settled. Later passes leave them alone. */
export type Verdicts = Map<LedgerRow, Verdict>;

const byDay = ascending((row: LedgerRow) => row.postedAt);
const byText = ascending((row: LedgerRow) => row.description);
const byBankId = ascending((row: LedgerRow) => row.externalId);
const byId = ascending((row: LedgerRow) => row.id);

/** Oldest first, so that ties fall the same way whatever the order in which rows arrived. */
export const inStableOrder = (rows: LedgerRow[]): LedgerRow[] =>
  [...rows].sort((a, b) => byDay(a, b) || byText(a, b) || byBankId(a, b) || byId(a, b));
