import { isInstalment, owedBy } from '../../bills/lines.ts';
import { listedPlans } from '../../bills/plans.ts';
import { dayIndex } from '../../calendar/index.ts';
import { ascending, groupBy } from '../../collections/index.ts';
import { brandOf } from '../../merchants/index.ts';
import type { Cents } from '../../money/index.ts';
import { onceBy } from '../onceBy.ts';
import type { LedgerRow } from '../types.ts';
import { isSameName, isWithCompany, nameWords } from '../wording.ts';
import { inStableOrder } from './verdicts.ts';

/** One thing bought: a single row, or the instalments charged so far. */
export interface Purchase {
  first: LedgerRow;
  rows: LedgerRow[];
  /** The purchase day's index. */
  day: number;
  /** A plan's price is known only to the centavos that its instalments round away. */
  slackCents: Cents;
  priceCents: Cents;
  refundedCents: Cents;
}

const STEM_LETTERS = 4;
const newestFirst = ascending((purchase: Purchase) => -purchase.day);

function purchasesOf(rows: LedgerRow[]): Purchase[] {
  const singles = inStableOrder(rows.filter((row) => !isInstalment(row))).map((row) => ({
    lines: [row],
    last: row,
  }));
  return [...listedPlans(rows), ...singles].map(({ lines, last }) => {
    const slackCents = Math.max(0, (last.instalmentCount ?? 1) - 1);
    const priceCents = owedBy(lines) - Math.max(0, slackCents + 1 - lines.length) * last.amountCents;
    return {
      first: lines[0] ?? last,
      rows: lines,
      day: dayIndex(last.occurredAt),
      slackCents,
      priceCents,
      refundedCents: 0,
    };
  });
}

/** A friend's "PIX reembolso Uber" names a shop, but is not from it. */
function isFromSeller(credit: LedgerRow, bought: LedgerRow, sharesName: boolean): boolean {
  if (credit.counterparty !== null && bought.counterparty !== null)
    return bought.counterparty === credit.counterparty;
  return (
    sharesName && (credit.nature !== 'transfer' || bought.nature === 'transfer' || isWithCompany(credit))
  );
}

/** Finds the purchases that a credit may be about, newest first, building them only for the merchants that have a credit. */
export function purchaseIndex(spending: LedgerRow[]) {
  const byMerchant = groupBy(spending, (row) => row.merchant);
  const byCounterparty = groupBy(spending, (row) => row.counterparty);
  const byAmount = groupBy(spending, (row) => -row.amountCents);
  const byStem = groupBy(
    [...byMerchant.keys()].flatMap((merchant) => {
      const words = nameWords(merchant);
      return words.map((word) => ({ stem: word.slice(0, STEM_LETTERS), merchant, words }));
    }),
    ({ stem }) => stem,
  );
  let byBrand: Map<string | null, { merchant: string }[]> | undefined;
  const ofMerchant = onceBy(String, (merchant: string) => purchasesOf(byMerchant.get(merchant) ?? []));
  const ofMerchants = (named: { merchant: string }[]) =>
    [...new Set(named.map(({ merchant }) => merchant))].sort().flatMap(ofMerchant);

  function fromSameSeller(credit: LedgerRow): Purchase[] {
    const words = nameWords(credit.merchant);
    const byName = words
      .flatMap((word) => byStem.get(word.slice(0, STEM_LETTERS)) ?? [])
      .filter((name) => isSameName(name.words, words));
    const byDocument = credit.counterparty === null ? [] : (byCounterparty.get(credit.counterparty) ?? []);
    const named = new Set(byName.map(({ merchant }) => merchant));
    return ofMerchants([...byName, ...byDocument])
      .filter(({ first }) => isFromSeller(credit, first, named.has(first.merchant)))
      .sort(newestFirst);
  }

  /** Under any of the brand's spellings. Few credits get this far, so brands are read only then. */
  function fromSameBrand(credit: LedgerRow): Purchase[] {
    const brand = brandOf(credit.merchant);
    if (brand === null) return [];
    byBrand ??= groupBy(
      [...byMerchant.keys()].map((merchant) => ({ merchant })),
      ({ merchant }) => brandOf(merchant),
    );
    return ofMerchants(byBrand.get(brand) ?? [])
      .filter(({ first }) => isFromSeller(credit, first, true))
      .sort(newestFirst);
  }

  function ofEqualAmount({ amountCents }: LedgerRow): Purchase[] {
    return ofMerchants(byAmount.get(amountCents) ?? [])
      .filter(({ priceCents }) => priceCents === amountCents)
      .sort(newestFirst);
  }

  const sellerOf = ({ nature, counterparty, merchant }: LedgerRow) => `${nature} ${counterparty} ${merchant}`;
  return {
    fromSameSeller: onceBy(sellerOf, fromSameSeller),
    fromSameBrand: onceBy(sellerOf, fromSameBrand),
    ofEqualAmount: onceBy(({ amountCents }) => amountCents, ofEqualAmount),
  };
}
