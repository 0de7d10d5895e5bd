import type { Likely } from '../contracts/projection.ts';
import { sumCents, type Cents } from '../money/index.ts';
import type { PastMonth } from './pastMonths.ts';
import { median } from '../statistics/index.ts';

const FEWEST_MONTHS = 3;
/** How much a month's ending balance weighs against the next month's. */
const FADE = 0.6;
/** On real accounts, one month in ten ended beyond each of these. Surprises are more often outflows. */
const RANGE_SPREADS = { below: 2.8, above: 1.4 };

/** The mean distance from the median. */
function spreadOf(values: Cents[]): number {
  const middle = median(values);
  return sumCents(values, (value) => Math.abs(value - middle)) / values.length;
}

function recentMean(newestFirst: Cents[]): number {
  const weighted = newestFirst.map((value, age) => ({ value, weight: FADE ** age }));
  return (
    sumCents(weighted, ({ value, weight }) => value * weight) / sumCents(weighted, ({ weight }) => weight)
  );
}

/** Few months show less spread than there is. */
const smallSampleFactor = (months: number): number => Math.sqrt((months + 1) / (months - 2));

/**
 * Blends two guesses: the headline plus the usual day-to-day flow, and the balance with which months usually end.
 * The one that has varied less weighs more, so a growing balance is not pulled back,
 * and the flow never goes beyond what some earlier month has had.
 */
export function likelyOf(headlineCents: Cents, months: PastMonth[]): Likely | null {
  if (months.length < FEWEST_MONTHS) return null;
  const rests = months.map(({ restCents }) => restCents);
  const ends = months.map(({ endCents }) => endCents);
  const [restSpread, endSpread] = [spreadOf(rests), spreadOf(ends)];
  const endWeight = restSpread === 0 ? 0 : restSpread ** 2 / (restSpread ** 2 + endSpread ** 2);

  const blended = (1 - endWeight) * median(rests) + endWeight * (recentMean(ends) - headlineCents);
  const dayToDayCents = Math.round(Math.min(Math.max(blended, Math.min(...rests)), Math.max(...rests))) + 0;
  const cents = headlineCents + dayToDayCents;
  const spread = restSpread * smallSampleFactor(months.length);
  return {
    cents,
    lowCents: cents - Math.round(RANGE_SPREADS.below * spread),
    highCents: cents + Math.round(RANGE_SPREADS.above * spread),
    dayToDayCents,
    months: months.length,
  };
}
