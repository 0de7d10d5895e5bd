import { dayIndex, daysBetween, type Day } from '../calendar/index.ts';
import { ascending } from '../collections/index.ts';
import type { CardState, Ledger, LedgerAccount, LedgerRow } from '../ledger/index.ts';
import { isSameName, nameWords, saysBillPayment } from '../ledger/wording.ts';
import type { Cents } from '../money/index.ts';
import { foldText } from '../text/index.ts';
import { otherSideFinder } from './otherSide.ts';
import { partyOf, stemsOf } from './parties.ts';
import { daysApartInMonth } from './schedule.ts';
import { sweepsOf } from './sweeps.ts';

/** A row that may recur or add to the day-to-day flow. */
export interface Movement {
  row: LedgerRow;
  account: LedgerAccount;
  dayIndex: number;
  /** The amount without its sign. */
  size: Cents;
  /** Rows with the same key move money the same way and have similar text. */
  textKey: string;
  /** The same, for rows with the same counterparty. */
  counterpartyKey: string | null;
  /** The counted account that it goes to, for a move that leaves the total as it is. */
  movesTo: string | null;
}

export type CountedAccount = LedgerAccount & { balanceCents: Cents };

/** Whether an account is in today's balance. */
export const isCounted = (account: LedgerAccount): account is CountedAccount =>
  account.active && account.type !== 'credit' && account.balanceCents !== null;

export const accountLabel = ({ name, institutionName }: LedgerAccount): string =>
  foldText(institutionName)
    .split(' ')
    .some((word) => word.length > 2 && word !== 'banco' && foldText(name).includes(word))
    ? name
    : `${name} (${institutionName})`;

/** A thirteenth salary or a profit share comes from the employer, and is not that month's pay. */
const EXTRA_PAY = /(?<![\d/.-])13[o°]?(?![\w/.:-])|decimo terc|\bplr\b|grat\w* natal/;
const NEAR_DUE_DAYS = 7;
const SAME_BILL_DAYS = 15;

/** Whether an account's row reads like a payment of this card, whatever its amount. */
export function readsAsPaymentOf(card: LedgerAccount, row: LedgerRow, from: LedgerAccount): boolean {
  const saysBill = row.merchantKind === null && saysBillPayment(row);
  if (!saysBill && (row.merchantKind !== null || row.nature !== 'boleto')) return false;
  const [named, issuer] = [nameWords(row.description), nameWords(card.institutionName)];
  if (named.length === 0) return saysBill && card.institutionId === from.institutionId;
  // A boleto that names the card's bank and nothing else.
  return isSameName(issuer, named) && (saysBill || named.length <= issuer.length);
}

/** Paying a bill older than the card's data counts as spending, but the card's own bills take over from it. */
function paysUnseenBill(
  row: LedgerRow,
  from: LedgerAccount,
  { account, closedBills, openBill }: CardState,
): boolean {
  const dueDate = (openBill ?? closedBills[0])?.dueDate;
  return (
    !!dueDate &&
    readsAsPaymentOf(account, row, from) &&
    daysApartInMonth(row.postedAt, dueDate) <= NEAR_DUE_DAYS &&
    !closedBills.some(
      (bill) => bill.dueDate && Math.abs(daysBetween(bill.dueDate, row.postedAt)) <= SAME_BILL_DAYS,
    )
  );
}

function isAccountMovement(row: LedgerRow, account: LedgerAccount, cards: CardState[]): boolean {
  if (row.status === 'scheduled') return true;
  if (row.role === 'refund' || row.role === 'other-credit') return false;
  if (row.paidCardId) return !cards.some((card) => card.account.id === row.paidCardId);
  return row.amountCents > 0 || !cards.some((card) => paysUnseenBill(row, account, card));
}

/** Instalments on a card are already in its bills. */
const isCardMovement = (row: LedgerRow, planRowIds: Set<string>): boolean =>
  row.role === 'spending' &&
  row.status !== 'scheduled' &&
  (row.instalmentCount ?? 1) <= 1 &&
  !planRowIds.has(row.id);

function wayOf({ amountCents, description }: LedgerRow): 'out' | 'in' | 'extra' {
  if (amountCents < 0) return 'out';
  return EXTRA_PAY.test(foldText(description)) ? 'extra' : 'in';
}

/** An order that rests on what the rows say, so that no result depends on their ids or on how they were stored. */
const inTimeOrder = (a: Movement, b: Movement): number =>
  a.dayIndex - b.dayIndex || a.row.amountCents - b.row.amountCents || byWording(a, b);

const byWording = ascending(
  ({ row }: Movement) => `${row.accountId} ${row.description} ${row.status} ${row.externalId}`,
);

/** The rows from `since` on that the projection learns from, oldest first. A move between counted accounts is there once. */
export function movementsOf(ledger: Ledger, cards: CardState[], since: Day): Movement[] {
  const accounts = new Map(ledger.accounts.map((account) => [account.id, account]));
  const planRowIds = new Set(cards.flatMap(({ plans }) => plans.flatMap(({ rowIds }) => rowIds)));
  const sweeps = sweepsOf(ledger);
  const rows = ledger.rows.filter(
    (row) => row.postedAt >= since && row.amountCents !== 0 && !sweeps.has(row),
  );
  const otherSideOf = otherSideFinder(ledger.accounts.filter(isCounted), rows);
  const stems = stemsOf(rows.map(({ merchant }) => merchant));

  const movements = rows.flatMap((row): Movement[] => {
    const account = accounts.get(row.accountId);
    if (!account) return [];
    const onCard = account.type === 'credit';
    if (!(onCard ? isCardMovement(row, planRowIds) : isAccountMovement(row, account, cards))) return [];

    const movesTo = otherSideOf(row);
    if (movesTo && row.amountCents > 0) return [];
    const way = movesTo ? 'between' : wayOf(row);
    const party = partyOf(row);
    return [
      {
        row,
        account,
        dayIndex: dayIndex(row.postedAt),
        size: Math.abs(row.amountCents),
        textKey: `${way} text ${stems.get(party) ?? party}`,
        counterpartyKey: row.counterparty && `${way} counterparty ${row.counterparty}`,
        movesTo,
      },
    ];
  });
  return movements.sort(inTimeOrder);
}
