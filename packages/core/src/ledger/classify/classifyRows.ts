import { groupBy } from '../../collections/index.ts';
import { cardHistories } from '../../bills/history.ts';
import { isCardPayment, isOldDebt } from '../../bills/lines.ts';
import type { Ledger, LedgerRow, RowRole } from '../types.ts';
import { saysCashback, saysInvestment } from '../wording.ts';
import { billPaymentFinder } from './billPayments.ts';
import { findOwnTransfers } from './ownTransfers.ts';
import { payableCards } from './payableCards.ts';
import { findRefunds, isRefund } from './refunds.ts';
import { inStableOrder, type Verdict, type Verdicts } from './verdicts.ts';

/** Whether a role is a move between the user's own accounts, investments and cards. */
export const isOwnMove = (role: RowRole): boolean =>
  role === 'own-transfer' || role === 'investment' || role === 'bill-payment';

const namesThirdParty = ({ counterparty }: LedgerRow) => counterparty !== null && counterparty !== 'self';

/** The own move that a row is by itself, whatever the other rows are. */
function ownMoveOf(row: LedgerRow, onCard: boolean): RowRole | undefined {
  if (onCard) return isCardPayment(row) || isOldDebt(row) ? 'bill-payment' : undefined;
  if (row.nature === 'investment') return 'investment';
  const mayBeInvestment = (row.nature === 'other' || row.nature === 'transfer') && !namesThirdParty(row);
  return mayBeInvestment && saysInvestment(row) ? 'investment' : undefined;
}

function plainRoleOf(row: LedgerRow, onCard: boolean): RowRole {
  if (row.ownTransferOverride) return 'own-transfer';
  if (row.amountCents <= 0) return 'spending';
  if (row.nature === 'cashback' || saysCashback(row)) return 'other-credit';
  if (isRefund(row)) return 'refund';
  return onCard || row.nature === 'loan' || row.merchantKind === 'loan' ? 'other-credit' : 'income';
}

function findOwnMoves(ledger: Ledger, cardIds: Set<string>, verdicts: Verdicts): void {
  const accountRows: LedgerRow[] = [];
  for (const row of ledger.rows) {
    if (row.ownTransferOverride === false) continue;
    const onCard = cardIds.has(row.accountId);
    const role = ownMoveOf(row, onCard);
    if (role) verdicts.set(row, { role });
    if (!onCard) accountRows.push(row);
  }
  const cards = payableCards(cardHistories(ledger), ledger.accounts);
  const billPayments = billPaymentFinder(cards, accountRows, verdicts);
  billPayments.findByText();
  findOwnTransfers(accountRows, ledger.accounts, verdicts);
  billPayments.findByAmountAlone();
}

/**
 * Gives each row its role and what counts of it, from the rows of all the user's accounts and in any order.
 * A row that was right already comes back as the same object.
 */
export function classifyRows<Row extends LedgerRow>(ledger: Ledger & { rows: Row[] }): Row[] {
  const rows: Row[] = ledger.rows;
  const cardIds = new Set(ledger.accounts.filter(({ type }) => type === 'credit').map(({ id }) => id));
  const verdicts: Verdicts = new Map();
  findOwnMoves(ledger, cardIds, verdicts);

  const verdictOf = (row: LedgerRow): Verdict =>
    verdicts.get(row) ?? { role: plainRoleOf(row, cardIds.has(row.accountId)) };
  const happened = groupBy(
    rows.filter(({ status }) => status !== 'scheduled'),
    (row) => verdictOf(row).role,
  );
  const unnamedCredits = (happened.get('other-credit') ?? []).filter(
    (row) => cardIds.has(row.accountId) && row.nature === 'other' && !saysCashback(row),
  );
  const credits = inStableOrder([...(happened.get('refund') ?? []), ...unnamedCredits]);
  const refunded = findRefunds(credits, happened.get('spending') ?? [], verdicts);

  return rows.map((row) => {
    const { role, pairedRowId = null, paidCardId = null, coveredCents = 0 } = verdictOf(row);
    const counted = row.status === 'scheduled' ? 0 : Math.abs(row.amountCents);
    const spentCents =
      role === 'spending' ? Math.max(0, counted - coveredCents - (refunded.get(row) ?? 0)) : 0;
    const incomeCents = role === 'income' ? counted : 0;
    const isRight =
      row.role === role &&
      row.pairedRowId === pairedRowId &&
      row.paidCardId === paidCardId &&
      row.spentCents === spentCents &&
      row.incomeCents === incomeCents;
    return isRight ? row : { ...row, role, pairedRowId, paidCardId, spentCents, incomeCents };
  });
}
