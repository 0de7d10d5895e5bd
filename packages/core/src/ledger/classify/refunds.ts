import { addDays } from '../../calendar/index.ts';
import { groupBy } from '../../collections/index.ts';
import { sumCents, type Cents } from '../../money/index.ts';
import type { LedgerRow } from '../types.ts';
import { isSameName, nameWords, saysRefund } from '../wording.ts';
import { inStableOrder, type Verdicts } from './verdicts.ts';

const NAMED_REFUND_DAYS = 365;
const PARTIAL_REFUND_DAYS = 120;
const UNNAMED_REFUND_DAYS = 60;

/** A credit on a debit card can only undo a purchase. */
export const isRefund = (row: LedgerRow): boolean =>
  row.nature === 'refund' || row.nature === 'card' || (row.nature !== 'salary' && saysRefund(row));

/** One thing bought: a single row, or the instalments charged so far. */
interface Purchase {
  first: LedgerRow;
  rows: LedgerRow[];
  priceCents: Cents;
  refundedCents: Cents;
}

const sizeOf = (row: LedgerRow) => -row.amountCents;

function purchaseOf(first: LedgerRow, rows: LedgerRow[]): Purchase {
  const unseen = Math.max(0, (first.instalmentCount ?? 1) - rows.length);
  const priceCents = sumCents(rows, sizeOf) + unseen * sizeOf(rows.at(-1) ?? first);
  return { first, rows, priceCents, refundedCents: 0 };
}

/** Newest first. */
function purchasesOf(rows: LedgerRow[]): Purchase[] {
  const planKey = (row: LedgerRow) =>
    (row.instalmentCount ?? 1) > 1
      ? [row.accountId, row.occurredAt, row.instalmentCount, Math.round(row.amountCents / 100)].join()
      : row;
  return [...groupBy(inStableOrder(rows), planKey).values()]
    .flatMap((group) => (group[0] ? [purchaseOf(group[0], group)] : []))
    .reverse();
}

/** Finds the purchases that a credit may be about, building them only for the merchants that have a credit. */
function purchaseIndex(spending: LedgerRow[]) {
  const byMerchant = groupBy(spending, (row) => row.merchant);
  const names = [...byMerchant.keys()].sort().map((merchant) => ({ merchant, words: nameWords(merchant) }));
  const byStem = groupBy(
    names.flatMap((name) => name.words.map((word) => ({ stem: word.slice(0, 4), ...name }))),
    ({ stem }) => stem,
  );
  const byCounterparty = groupBy(spending, (row) => row.counterparty);
  const byAmount = groupBy(spending, sizeOf);
  const built = new Map<string, Purchase[]>();

  function ofMerchants(merchants: { merchant: string }[]): Purchase[] {
    return [...new Set(merchants.map(({ merchant }) => merchant))].sort().flatMap((merchant) => {
      const purchases = built.get(merchant) ?? purchasesOf(byMerchant.get(merchant) ?? []);
      built.set(merchant, purchases);
      return purchases;
    });
  }

  return {
    named(credit: LedgerRow): Purchase[] {
      const words = nameWords(credit.merchant);
      const byName = words
        .flatMap((word) => byStem.get(word.slice(0, 4)) ?? [])
        .filter((name) => isSameName(name.words, words));
      const byDocument = credit.counterparty === null ? [] : (byCounterparty.get(credit.counterparty) ?? []);
      const named = new Set(byName.map(({ merchant }) => merchant));
      return ofMerchants([...byName, ...byDocument]).filter(({ first }) =>
        first.counterparty !== null && credit.counterparty !== null
          ? first.counterparty === credit.counterparty
          : named.has(first.merchant),
      );
    },
    ofEqualAmount: (credit: LedgerRow) => ofMerchants(byAmount.get(credit.amountCents) ?? []),
  };
}

/** An instalment plan's price is known only to the centavos that its instalments round away. */
const slackOf = ({ first }: Purchase) => (first.instalmentCount ?? 1) - 1;
const leftOf = (purchase: Purchase) => purchase.priceCents - purchase.refundedCents;
const isWhole = (purchase: Purchase, credit: LedgerRow) =>
  Math.abs(leftOf(purchase) - credit.amountCents) <= slackOf(purchase);
const isOnSameAccount = ({ first }: Purchase, credit: LedgerRow) => first.accountId === credit.accountId;

function latestBefore(
  credit: LedgerRow,
  days: number,
  purchases: Purchase[],
  accepts: (purchase: Purchase) => boolean,
) {
  const from = addDays(credit.postedAt, -days);
  let latest: Purchase | undefined;
  for (const purchase of purchases) {
    const day = purchase.first.occurredAt;
    if (day < from || day > credit.postedAt || (latest && day <= latest.first.occurredAt)) continue;
    if (accepts(purchase)) latest = purchase;
  }
  return latest;
}

/** Pairs credits with the purchases that they reverse, and tells how much of each row is reversed. */
export function findRefunds(
  credits: LedgerRow[],
  spending: LedgerRow[],
  verdicts: Verdicts,
): Map<LedgerRow, Cents> {
  const refunded = new Map<LedgerRow, Cents>();
  if (credits.length === 0) return refunded;
  const index = purchaseIndex(spending);

  const surestFirst: ((credit: LedgerRow) => Purchase | undefined)[] = [
    (credit) =>
      latestBefore(
        credit,
        NAMED_REFUND_DAYS,
        index.named(credit),
        (each) => isOnSameAccount(each, credit) && isWhole(each, credit),
      ),
    (credit) =>
      latestBefore(credit, PARTIAL_REFUND_DAYS, index.named(credit), (each) => isWhole(each, credit)),
    (credit) =>
      isRefund(credit)
        ? latestBefore(
            credit,
            PARTIAL_REFUND_DAYS,
            index.named(credit),
            (each) => isOnSameAccount(each, credit) && leftOf(each) > credit.amountCents,
          )
        : undefined,
    (credit) =>
      isRefund(credit) && credit.counterparty === null && nameWords(credit.description).length === 0
        ? latestBefore(
            credit,
            UNNAMED_REFUND_DAYS,
            index.ofEqualAmount(credit),
            (each) => isOnSameAccount(each, credit) && isWhole(each, credit),
          )
        : undefined,
  ];

  const unmatched = new Set(credits);
  for (const find of surestFirst) {
    for (const credit of unmatched) {
      const purchase = find(credit);
      if (!purchase) continue;
      unmatched.delete(credit);
      verdicts.set(credit, { role: 'refund', pairedRowId: purchase.first.id });
      purchase.refundedCents += credit.amountCents;
      let left = purchase.refundedCents;
      for (const row of purchase.rows) {
        refunded.set(row, Math.min(left, sizeOf(row)));
        left = Math.max(0, left - sizeOf(row));
      }
    }
  }
  return refunded;
}
