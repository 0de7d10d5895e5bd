import type { Day } from '../calendar/index.ts';
import type { Likely } from '../contracts/projection.ts';
import type { CardState, LedgerRow } from '../ledger/index.ts';
import type { Cents } from '../money/index.ts';
import type { Item } from './items.ts';
import type { CountedAccount, Movement } from './movements.ts';

export interface LikelyInput {
  today: Day;
  headlineCents: Cents;
  accounts: CountedAccount[];
  cards: CardState[];
  cashRows: LedgerRow[];
  /** The rows that belong to no series. */
  dayToDay: Movement[];
  /** This month's. */
  items: Item[];
}

export function likelyOf(_input: LikelyInput): Likely | null {
  return null;
}
