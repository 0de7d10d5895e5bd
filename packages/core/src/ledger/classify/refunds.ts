import { dayIndex } from '../../calendar/index.ts';
import type { Cents } from '../../money/index.ts';
import type { LedgerRow } from '../types.ts';
import { namesNobody, saysRefund } from '../wording.ts';
import { purchaseIndex, type Purchase } from './purchases.ts';
import type { Verdicts } from './verdicts.ts';

/** A credit on a debit card can only undo a purchase. */
export const isRefund = (row: LedgerRow): boolean =>
  row.nature === 'refund' || row.nature === 'card' || (row.nature !== 'salary' && saysRefund(row));

const leftOf = (purchase: Purchase) => purchase.priceCents - purchase.refundedCents;

const isWhole = (purchase: Purchase, credit: LedgerRow) =>
  Math.abs(leftOf(purchase) - credit.amountCents) <= purchase.slackCents;

const isPart = (purchase: Purchase, credit: LedgerRow) => leftOf(purchase) > credit.amountCents;

/** A foreign purchase comes back at another day's rate. */
const isNearWhole = (purchase: Purchase, credit: LedgerRow) =>
  credit.amountCents >= leftOf(purchase) && credit.amountCents * 10 <= leftOf(purchase) * 11;

interface RefundRule {
  applies?: (credit: LedgerRow) => boolean;
  among: keyof ReturnType<typeof purchaseIndex>;
  anyAccount?: true;
  withinDays: number;
  fits: (purchase: Purchase, credit: LedgerRow) => boolean;
}

/** Surest first. The less a rule knows, the less far back it looks. */
const RULES: RefundRule[] = [
  { among: 'fromSameSeller', withinDays: 365, fits: isWhole },
  { among: 'fromSameSeller', withinDays: 120, fits: isWhole, anyAccount: true },
  { among: 'fromSameSeller', withinDays: 120, fits: isPart, applies: isRefund },
  { among: 'fromSameSeller', withinDays: 120, fits: isNearWhole, applies: isRefund },
  {
    among: 'ofEqualAmount',
    withinDays: 60,
    fits: isWhole,
    applies: (credit) => isRefund(credit) && namesNobody(credit),
  },
];

function latestFitting(purchases: Purchase[], credit: LedgerRow, rule: RefundRule): Purchase | undefined {
  const creditDay = dayIndex(credit.postedAt);
  for (const purchase of purchases) {
    if (purchase.day < creditDay - rule.withinDays) break;
    const fits = purchase.day <= creditDay && rule.fits(purchase, credit);
    if (fits && (rule.anyAccount || purchase.first.accountId === credit.accountId)) return purchase;
  }
  return undefined;
}

/** A purchase's refunds reverse its instalments in order. */
function spread({ rows, refundedCents }: Purchase, refunded: Map<LedgerRow, Cents>): void {
  let left = refundedCents;
  for (const row of rows) {
    refunded.set(row, Math.min(left, -row.amountCents));
    left = Math.max(0, left + row.amountCents);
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
      const purchase =
        (rule.applies?.(credit) ?? true) && latestFitting(index[rule.among](credit), credit, rule);
      if (!purchase) continue;
      unmatched.delete(credit);
      verdicts.set(credit, { role: 'refund', pairedRowId: purchase.first.id });
      purchase.refundedCents += credit.amountCents;
      spread(purchase, refunded);
    }
  }
  return refunded;
}
