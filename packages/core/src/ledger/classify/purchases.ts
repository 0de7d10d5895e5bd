import { isInstalment, owedBy } from '../../bills/lines.ts';
import { listedPlans } from '../../bills/plans.ts';
import { groupBy } from '../../collections/index.ts';
import type { Cents } from '../../money/index.ts';
import type { LedgerRow } from '../types.ts';
import { isSameName, nameWords } from '../wording.ts';
import { inStableOrder } from './verdicts.ts';

/** One thing bought: a single row, or the instalments charged so far. */
export interface Purchase {
  first: LedgerRow;
  rows: LedgerRow[];
  priceCents: Cents;
  refundedCents: Cents;
}

const STEM_LETTERS = 4;

function purchasesOf(rows: LedgerRow[]): Purchase[] {
  const singles = inStableOrder(rows.filter((row) => !isInstalment(row))).map((row) => ({
    lines: [row],
    last: row,
  }));
  return [...listedPlans(rows), ...singles].map(({ lines, last }) => {
    const unseen = Math.max(0, (last.instalmentCount ?? 1) - lines.length);
    return {
      first: lines[0] ?? last,
      rows: lines,
      priceCents: owedBy(lines) - unseen * last.amountCents,
      refundedCents: 0,
    };
  });
}

/** A friend's "PIX reembolso Uber" names a shop, but is not from it. */
function isFromSeller(credit: LedgerRow, bought: LedgerRow, sharesName: boolean): boolean {
  if (credit.counterparty === null) return sharesName;
  if (bought.counterparty !== null) return bought.counterparty === credit.counterparty;
  return sharesName && (credit.nature !== 'transfer' || bought.nature === 'transfer');
}

/** Finds the purchases that a credit may be about, building them only for the merchants that have a credit. */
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
  const built = new Map<string, Purchase[]>();

  function ofMerchants(merchants: { merchant: string }[]): Purchase[] {
    return [...new Set(merchants.map(({ merchant }) => merchant))].sort().flatMap((merchant) => {
      const purchases = built.get(merchant) ?? purchasesOf(byMerchant.get(merchant) ?? []);
      built.set(merchant, purchases);
      return purchases;
    });
  }

  return {
    fromSameSeller(credit: LedgerRow): Purchase[] {
      const words = nameWords(credit.merchant);
      const byName = words
        .flatMap((word) => byStem.get(word.slice(0, STEM_LETTERS)) ?? [])
        .filter((name) => isSameName(name.words, words));
      const byDocument = credit.counterparty === null ? [] : (byCounterparty.get(credit.counterparty) ?? []);
      const named = new Set(byName.map(({ merchant }) => merchant));
      return ofMerchants([...byName, ...byDocument]).filter(({ first }) =>
        isFromSeller(credit, first, named.has(first.merchant)),
      );
    },
    ofEqualAmount: (credit: LedgerRow) => ofMerchants(byAmount.get(credit.amountCents) ?? []),
  };
}
