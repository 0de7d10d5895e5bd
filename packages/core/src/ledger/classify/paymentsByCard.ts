import type { CardHistory } from '../../bills/history.ts';
import { sumCents } from '../../money/index.ts';
import type { Ledger, LedgerRow } from '../types.ts';
import { billPaymentFinder } from './billPayments.ts';
import { payableCards, type Share } from './payableCards.ts';

function partsOf(row: LedgerRow, shares: Share[]): LedgerRow[] {
  const parts = shares.map(({ card, cents }) => ({
    ...row,
    amountCents: -cents,
    paidCardId: card.account.id,
  }));
  const restCents = row.amountCents - sumCents(parts, ({ amountCents }) => amountCents);
  return restCents === 0 ? parts : [...parts, { ...row, amountCents: restCents, paidCardId: null }];
}

/**
 * A classified ledger in which a debit that pays several cards is one row for each, as bills and the projection
 * need it. The shares are not stored: the search finds them again among the rows that it chose. Only amounts are
 * divided, so add up spending from the ledger itself.
 */
export function withPaymentsByCard(ledger: Ledger, histories: CardHistory[]): Ledger {
  const payments = ledger.rows.filter(({ paidCardId }) => paidCardId !== null);
  if (payments.length === 0) return ledger;
  const finder = billPaymentFinder(payableCards(histories, ledger.accounts), payments, new Map());
  finder.findByText();
  finder.findByAmountAlone();

  const divided = new Map([...finder.found].filter(([row, [first]]) => first?.cents !== -row.amountCents));
  if (divided.size === 0) return ledger;
  const parts = [...divided].flatMap(([row, shares]) => partsOf(row, shares));
  return { ...ledger, rows: [...ledger.rows.filter((row) => !divided.has(row)), ...parts] };
}
