import { dayIndex } from '../../calendar/index.ts';
import { groupBy } from '../../collections/index.ts';
import { brandOf, MERCHANT_KINDS } from '../../merchants/index.ts';
import { sumCents, type Cents } from '../../money/index.ts';
import { subsetsOf } from '../subsets.ts';
import type { LedgerRow } from '../types.ts';
import { namesNobody, saysRefund } from '../wording.ts';
import { purchaseIndex, type Purchase } from './purchases.ts';
import type { Verdicts } from './verdicts.ts';

/** Among more, some of them add up to almost any amount. */
const MOST_PURCHASES_COMBINED = 6;

/** A credit on a debit card can only undo a purchase. Words alone may be about a rent deposit or a health claim. */
const isTypedRefund = (row: LedgerRow) => row.nature === 'refund' || row.nature === 'card';

export const isRefund = (row: LedgerRow): boolean =>
  isTypedRefund(row) || (row.nature !== 'salary' && saysRefund(row));

const leftOf = (purchase: Purchase) => purchase.priceCents - purchase.refundedCents;

/** Which of the purchases within reach, newest first, a credit reverses. */
type Choice = (purchases: Iterable<Purchase>, credit: LedgerRow) => Purchase[] | undefined;

const latest =
  (fits: (purchase: Purchase, credit: LedgerRow) => boolean): Choice =>
  (purchases, credit) => {
    for (const purchase of purchases) if (fits(purchase, credit)) return [purchase];
    return undefined;
  };

const whole = latest(
  (purchase, credit) => Math.abs(leftOf(purchase) - credit.amountCents) <= purchase.slackCents,
);

const part = latest((purchase, credit) => leftOf(purchase) > credit.amountCents);

/** A foreign purchase comes back at another day's rate. */
const nearWhole = latest(
  (purchase, { amountCents }) => amountCents >= leftOf(purchase) && amountCents * 10 <= leftOf(purchase) * 11,
);

const unreversed = (purchases: Iterable<Purchase>) => [...purchases].filter((each) => leftOf(each) > 0);

const severalWhole: Choice = (purchases, credit) =>
  subsetsOf(unreversed(purchases).slice(0, MOST_PURCHASES_COMBINED)).find(
    (set) => sumCents(set, leftOf) === credit.amountCents,
  );

/** A marketplace charges one order seller by seller, and refunds it at once. */
const oneOrder: Choice = (purchases, credit) => {
  const orders = [...groupBy(unreversed(purchases), ({ day }) => day).values()];
  return (
    orders.find((order) => sumCents(order, leftOf) === credit.amountCents) ??
    orders.find((order) => sumCents(order, leftOf) > credit.amountCents)
  );
};

/** Many shops charge R$ 49,90 or R$ 29,99; few charge R$ 187,43. */
const isUncommonAmount = ({ amountCents }: LedgerRow) => amountCents % 5 !== 0 && amountCents % 100 < 97;

const differ = <Value>(a: Value | null, b: Value | null) => a !== null && b !== null && a !== b;

/** Not the row's category, which the user may change. */
const tradeOf = ({ merchantKind }: LedgerRow) => merchantKind && MERCHANT_KINDS[merchantKind].categoryId;

/** "Outros" holds fees, interest and insurance, which come back with no purchase behind them. */
const mayBeSameSeller = (bought: LedgerRow, credit: LedgerRow) =>
  tradeOf(credit) !== 'outros' &&
  !differ(tradeOf(bought), tradeOf(credit)) &&
  !differ(bought.counterparty, credit.counterparty) &&
  !differ(bought.mcc, credit.mcc) &&
  !differ(brandOf(bought.merchant), brandOf(credit.merchant));

const isByCard = ({ nature }: LedgerRow) => nature === 'purchase' || nature === 'card';

/** A refund may come under the shop's legal name, or its processor's. */
const onlyOne: Choice = (purchases, credit) => {
  const [only, ...others] = purchases;
  const fits = only && others.length === 0 && only.refundedCents === 0;
  return fits && isByCard(only.first) && mayBeSameSeller(only.first, credit) ? [only] : undefined;
};

interface RefundRule {
  applies?: (credit: LedgerRow) => boolean;
  among: keyof ReturnType<typeof purchaseIndex>;
  anyAccount?: true;
  withinDays: number;
  takes: Choice;
}

/** Surest first. The less a rule knows, the less far back it looks. */
const RULES: RefundRule[] = [
  { among: 'fromSameSeller', withinDays: 365, takes: whole },
  { among: 'fromSameSeller', withinDays: 120, takes: whole, anyAccount: true },
  { among: 'fromSameBrand', withinDays: 120, takes: whole, applies: isTypedRefund },
  { among: 'fromSameSeller', withinDays: 120, takes: part, applies: isRefund },
  { among: 'fromSameSeller', withinDays: 120, takes: severalWhole, applies: isTypedRefund },
  { among: 'fromSameSeller', withinDays: 120, takes: nearWhole, applies: isRefund },
  { among: 'fromSameSeller', withinDays: 120, takes: oneOrder, applies: isTypedRefund },
  { among: 'fromSameBrand', withinDays: 120, takes: part, applies: isTypedRefund },
  {
    among: 'ofEqualAmount',
    withinDays: 60,
    takes: whole,
    applies: (credit) => isRefund(credit) && namesNobody(credit),
  },
  {
    among: 'ofEqualAmount',
    withinDays: 60,
    takes: onlyOne,
    applies: (credit) => isTypedRefund(credit) && isUncommonAmount(credit),
  },
];

function* withinReach(purchases: Purchase[], credit: LedgerRow, rule: RefundRule): Iterable<Purchase> {
  const creditDay = dayIndex(credit.postedAt);
  for (const purchase of purchases) {
    if (purchase.day < creditDay - rule.withinDays) return;
    if (purchase.day <= creditDay && (rule.anyAccount || purchase.first.accountId === credit.accountId))
      yield purchase;
  }
}

/** A purchase's refunds reverse its instalments in order. */
function spread({ rows, refundedCents }: Purchase, refunded: Map<LedgerRow, Cents>): void {
  let left = refundedCents;
  for (const row of rows) {
    refunded.set(row, Math.min(left, -row.amountCents));
    left = Math.max(0, left + row.amountCents);
  }
}

/** The last purchase takes what is left, which may be more than its price. */
function reverse(purchases: Purchase[], credit: LedgerRow, refunded: Map<LedgerRow, Cents>): void {
  let left = credit.amountCents;
  for (const purchase of purchases) {
    const cents = purchase === purchases.at(-1) ? left : Math.min(left, leftOf(purchase));
    left -= cents;
    purchase.refundedCents += cents;
    spread(purchase, refunded);
  }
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
  const unmatched = new Set(credits);
  for (const rule of RULES) {
    for (const credit of unmatched) {
      if (rule.applies?.(credit) === false) continue;
      const purchases = rule.takes(withinReach(index[rule.among](credit), credit, rule), credit);
      if (!purchases?.[0]) continue;
      unmatched.delete(credit);
      verdicts.set(credit, { role: 'refund', pairedRowId: purchases[0].first.id });
      reverse(purchases, credit, refunded);
    }
  }
  return refunded;
}
