import type { CardHistory } from '../../bills/history.ts';
import type { CardPayment } from '../../bills/payments.ts';
import type { Cents } from '../../money/index.ts';
import type { BillPayment } from '../bankData.ts';
import type { LedgerAccount } from '../types.ts';

/** A card during the search for its payments. */
export interface Card extends CardHistory {
  /** The accounts at the same institution. */
  issuerAccountIds: Set<string>;
  /** Payments that it shows and that no outflow has been found for. */
  unmatched: Set<CardPayment>;
  /** Outflows found to pay it that it does not show yet. */
  unshown: BillPayment[];
}

/** The part of an outflow that goes to one card. */
export interface Share {
  card: Card;
  cents: Cents;
  /** Absent while the card does not show it. */
  shown?: CardPayment;
}

export const payableCards = (histories: CardHistory[], accounts: LedgerAccount[]): Card[] =>
  histories.map((card) => {
    const atIssuer = accounts.filter(({ institutionId }) => institutionId === card.account.institutionId);
    return {
      ...card,
      issuerAccountIds: new Set(atIssuer.map(({ id }) => id)),
      unmatched: new Set(card.payments),
      unshown: [],
    };
  });
