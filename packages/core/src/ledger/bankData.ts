import type { Day, Month, Period } from '../calendar/index.ts';
import type { Cents } from '../money/index.ts';

// What a bank told us, with signs, cents and days already settled. No bank's own shape gets this far.

export type AccountType = 'checking' | 'savings' | 'credit';

/** `scheduled` is a row that has not happened: a booked payment, or an instalment not yet on a bill. */
export type RowStatus = 'posted' | 'pending' | 'scheduled';

/** The bank's own word on what a row is. `card` is an account's card row: a debit purchase or a bill payment. */
export type RowNature =
  | 'transfer'
  | 'boleto'
  | 'utility'
  | 'card'
  | 'purchase'
  | 'salary'
  | 'salary-portability'
  | 'investment'
  | 'yield'
  | 'deposit'
  | 'withdrawal'
  | 'loan'
  | 'interest'
  | 'fee'
  | 'refund'
  | 'cashback'
  | 'bill-payment'
  | 'other';

/** Starts the `counterparty` of a CNPJ. */
export const COMPANY_MARK = 'company:';

export interface BankRow {
  /** Unique only among an account's posted rows. */
  externalId: string;
  status: RowStatus;
  /** The day on which it counts. For a later instalment, the day it was put on a bill. */
  postedAt: Day;
  /** The day by which the bank's date filters select it. For any instalment, the purchase day. */
  occurredAt: Day;
  description: string;
  /** Negative is an outflow, on cards too. */
  amountCents: Cents;
  nature: RowNature;
  /** `self` for the user's own CPF, an opaque keyed digest for anyone else's document (see `COMPANY_MARK`), null when none is named. */
  counterparty: string | null;
  mcc: number | null;
  billExternalId: string | null;
  /** Null until the line is put on a bill. */
  billPostDate: Day | null;
  /** The month in which the bank expects to bill it. Banks differ on whether that is the closing or the due month. */
  billForecastMonth: Month | null;
  instalmentNumber: number | null;
  instalmentCount: number | null;
}

export interface BillPayment {
  paidAt: Day;
  cents: Cents;
  /** The bank marks the bill as paid in full or refinanced by it. */
  settles: boolean;
}

/** Banks serve closed bills only. */
export interface BankBill {
  externalId: string;
  /** Null on cards API 2.3.1. */
  closingDate: Day | null;
  dueDate: Day;
  /** Positive is owed. */
  totalCents: Cents;
  payments: BillPayment[];
}

export interface BankAccount {
  externalId: string;
  type: AccountType;
  name: string;
}

export interface BankBalance {
  balanceCents: Cents;
  /** Part of it is automatically invested. */
  holdsInvested: boolean;
}

export interface CardLimits {
  usedCents: Cents | null;
  creditLimitCents: Cents | null;
  availableLimitCents: Cents | null;
}

/** Rows, and the part of the account that they describe in full: stored rows in it that are absent here are gone. */
export interface RowBatch {
  covers: { period: Period } | { billExternalId: string };
  rows: BankRow[];
  /** Rows that could not be read. Above zero, a missing posted row proves nothing and is kept. */
  unreadable: number;
}

/** One account in one sync. A part that is absent was not read, and what is stored of it stands. */
export interface AccountSnapshot extends Partial<BankBalance> {
  account: BankAccount;
  limits?: CardLimits;
  bills?: BankBill[];
  /** In the order read. Batches may overlap. */
  batches: RowBatch[];
  /** The bank says that the account is closed for good. Its history stays. */
  withdrawn?: true;
  /** What the user should know is missing from this account, in Portuguese. */
  problem: string | null;
}
