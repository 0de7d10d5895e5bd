import type { Period } from '@pfa/core/calendar';
import type { BankAccount, BankBalance, BankBill, BankRow, CardLimits } from '@pfa/core/ledger';

export type BankFault =
  /** Down, slow, busy or cut off. Worth another try later. */
  | 'unavailable'
  /** The monthly cap of this endpoint is used up (423). */
  | 'quota'
  /** This resource is not readable now (403). Others may be. */
  | 'forbidden'
  /** The bank does not offer this endpoint (404). */
  | 'not-offered'
  /** Our tokens no longer work, even after a refresh. */
  | 'unauthorised'
  /** The reply can't be read, is too large, or its pages never end. */
  | 'malformed'
  /** The bank granted more than we asked for. */
  | 'over-granted'
  /** The gateway refused the call, a redirect or a paging link. */
  | 'blocked'
  /** The bank refused the request as wrong. */
  | 'refused';

/** Its message is Portuguese, names the cause for the user and holds none of the bank's text. */
export class BankError extends Error {
  constructor(
    readonly code: BankFault,
    message: string,
  ) {
    super(message);
  }
}

export interface BankResource {
  externalId: string;
  product: 'account' | 'card';
  /** `waiting` may become available later; `gone` is final. */
  status: 'available' | 'waiting' | 'gone';
}

/** Every page of a list. */
export interface Listing<Item> {
  items: Item[];
  /** For each item that could not be read, the name of the field at fault. */
  unreadable: string[];
}

/** `recent` is the seven-day feed; `history` reaches back twelve months and has a far lower monthly cap. */
export type RowFeed = 'recent' | 'history';

/** What one consent lets us read. Each method but `resources` costs one call of its endpoint's monthly cap. */
export interface BankReader {
  /** What the bank really granted. */
  granted: { balances: boolean; accountRows: boolean; cards: boolean; cardRows: boolean };
  /** Waits while the bank answers 202. */
  resources(): Promise<BankResource[]>;
  accounts(): Promise<Listing<BankAccount>>;
  cards(): Promise<Listing<BankAccount>>;
  balance(accountId: string): Promise<BankBalance>;
  accountRows(accountId: string, feed: RowFeed, period: Period): Promise<Listing<BankRow>>;
  limits(cardId: string): Promise<CardLimits>;
  cardRows(cardId: string, feed: RowFeed, period: Period): Promise<Listing<BankRow>>;
  bills(cardId: string, dueWithin: Period): Promise<Listing<BankBill>>;
  /** All the lines of a closed bill, whatever their purchase day. */
  billRows(cardId: string, bill: BankBill): Promise<Listing<BankRow>>;
}
