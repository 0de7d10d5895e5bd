import type { Day, Period } from '../calendar/index.ts';
import type { CategoryId } from '../categories/index.ts';
import type { MerchantKind } from '../merchants/index.ts';
import type { Cents } from '../money/index.ts';
import type { AccountType, BankBill, BankRow } from './bankData.ts';

export const ACCOUNT_TYPES = ['checking', 'savings', 'credit'] as const satisfies AccountType[];

export const ROW_ROLES = [
  'spending',
  'income',
  'own-transfer',
  'investment',
  'bill-payment',
  'refund',
  'other-credit',
] as const;

/** What a row means for the user. `bill-payment` is either leg of paying a linked card's bill. */
export type RowRole = (typeof ROW_ROLES)[number];

export interface LedgerAccount {
  id: string;
  institutionId: string;
  institutionName: string;
  type: AccountType;
  name: string;
  /** An active consent covers it. Otherwise only its history counts. */
  active: boolean;
  /** Null when the bank has not told us. For a card, minus the limit used. */
  balanceCents: Cents | null;
  /** The bank reports automatically invested money, which `balanceCents` includes. */
  holdsInvested?: boolean;
  creditLimitCents: Cents | null;
  availableLimitCents: Cents | null;
  /** The days whose rows we hold. Null when transactions are not shared. */
  coverage: Period | null;
  /** The day of its oldest row. Earlier months are no evidence of zero spending. */
  firstRowAt: Day | null;
  /** The days on which it paid a card whose purchases we don't hold. */
  unlinkedBillDays: Day[];
  /** ISO instant. */
  syncedAt: string;
  problem: string | null;
}

export interface LedgerRow extends BankRow {
  id: string;
  accountId: string;
  /** The key under which descriptions count as similar. */
  merchant: string;
  merchantKind: MerchantKind | null;
  categoryId: CategoryId;
  /** The user's correction of the own-transfer mark. */
  ownTransferOverride: boolean | null;
  role: RowRole;
  /** The other leg of an own transfer or bill payment, or the purchase that a refund reverses. */
  pairedRowId: string | null;
  /** On an account's outflow, the linked card that it pays, or the first of several. It is still spending when we lack that bill's lines. */
  paidCardId: string | null;
  /** Positive: the outflow less its refunds. Zero unless the row is spending that has happened. */
  spentCents: Cents;
  /** Zero unless the row is income that has happened. */
  incomeCents: Cents;
}

export interface LedgerBill extends BankBill {
  id: string;
  accountId: string;
}

/** Everything that a user's banks have told us, classified. */
export interface Ledger {
  accounts: LedgerAccount[];
  rows: LedgerRow[];
  bills: LedgerBill[];
}

/** A part of a bill's total that none of its listed lines shows. Positive is owed. */
export interface BillGap {
  kind: 'instalments' | 'carried' | 'advance' | 'unexplained';
  cents: Cents;
}

export interface Bill {
  /** Selects its lines. Null for a future bill, which has none on it yet. */
  id: string | null;
  status: 'open' | 'closed' | 'paid' | 'future';
  closingDate: Day | null;
  dueDate: Day | null;
  totalCents: Cents;
  /** What is still owed on this bill. Zero once paid, or once carried into a newer bill. */
  remainingCents: Cents;
  /** We derived it from its lines; the bank has not issued it. */
  estimated: boolean;
  /** With its listed lines, these add up to the total. */
  gaps: BillGap[];
}

export interface InstalmentPlan {
  merchant: string;
  description: string;
  instalmentCents: Cents;
  count: number;
  /** Instalments on the open bill or after it. */
  remainingCount: number;
  remainingCents: Cents;
  rowIds: string[];
}

/** A card as of one day. */
export interface CardState {
  account: LedgerAccount;
  usedPercent: number | null;
  /** Newest first, paid or not. */
  closedBills: Bill[];
  /** Null when the card's transactions are not shared. */
  openBill: Bill | null;
  /** The bills after the open one, holding the instalments already committed. */
  futureBills: Bill[];
  plans: InstalmentPlan[];
}
