import type { Day, IsHoliday } from '../calendar/index.ts';
import type { CategoryId } from '../categories/index.ts';
import type { ChoiceKind, Projection } from '../contracts/projection.ts';
import type { Selection } from '../contracts/selection.ts';
import type { CardState, LedgerAccount } from '../ledger/index.ts';
import type { MerchantKind } from '../merchants/index.ts';
import type { Cents } from '../money/index.ts';

export interface Calendar {
  today: Day;
  isHoliday: IsHoliday;
}

/** What an item looked like when the user chose: enough to know it again after its rows, day or amount have moved on. */
export interface ChoiceTarget {
  accountId: string;
  /** A digest of who it is with. */
  party: string;
  /** When it was due. */
  day: Day;
  /** Its amount at the bank, without a sign. */
  size: Cents;
}

/** An item that the user can make a choice on. */
export interface Choosable {
  now: ChoiceTarget;
  accepts: ChoiceKind[];
}

/** What the user said about one item. */
export interface Choice {
  key: string;
  kind: ChoiceKind;
  target: ChoiceTarget;
  /** Without a sign. Only for `amount`. */
  cents: Cents | null;
}

/** Something that recurs every month: a fixed bill, a subscription, a salary, a saving. */
export interface RecurringItem {
  key: string;
  kind: 'income' | 'outflow' | 'saving';
  label: string;
  /** The amount expected next. Negative is money leaving. */
  cents: Cents;
  nextDay: Day;
  categoryId: CategoryId;
  merchantKind: MerchantKind | null;
  accountId: string;
  onCard: boolean;
  /** For instalments on an account: how many are still to pay. Null when it has no end. */
  remainingCount: number | null;
  /** Its amount varies too much for the projection, and `cents` is its latest. */
  variable: boolean;
  /** Its latest rows. */
  selection: Selection;
}

/** Everything that Home and the chat say about the present and the days ahead. Plain JSON. */
export interface Outlook {
  today: Day;
  /** Of expired consents too. */
  accounts: LedgerAccount[];
  /** Of active consents. */
  cards: CardState[];
  /** Null when no bank has told us a balance. */
  balanceCents: Cents | null;
  /** Null without a balance. */
  projection: Projection | null;
  /** Largest first, on accounts and on cards, without what the user stopped. */
  recurring: RecurringItem[];
  /** This month so far. Null when no account shares its transactions. */
  spentCents: Cents | null;
  incomeCents: Cents | null;
}

export interface Purchase {
  /** The whole price, positive. */
  cents: Cents;
  instalments?: number;
  /** Without it the purchase is paid from the balance, the first instalment today. */
  cardAccountId?: string;
}

/** The projection as it would be after a purchase made today. */
export interface PurchaseEffect {
  /** Positive amounts, by day. They add up to the price. */
  payments: { day: Day; cents: Cents }[];
  /** What it takes by the end of this month, positive. */
  thisMonthCents: Cents;
  projectionCents: Cents;
  likelyCents: Cents | null;
  lowest: { day: Day; cents: Cents };
  /** Next month's commitments with the purchase, negative. */
  nextMonthCents: Cents;
  /** Null without a card or a known limit. */
  fitsCardLimit: boolean | null;
}
