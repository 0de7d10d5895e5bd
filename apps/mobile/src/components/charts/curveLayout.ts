import type { ProjectionPoint } from '@pfa/core/contracts/projection';
import type { Cents } from '@pfa/core/money';

export const CURVE_HEIGHT = 140;
const TICK_ROOM = 20;
const DOT_ROOM = 6;

/** The scale spans at least this share of the balance, so that small change isn't drawn as a cliff. */
const LEAST_SWING = 0.1;
const LEAST_STEP_CENTS = 100;

/** Round amounts around the curve. Zero is among them unless it is much farther off than the month's swing. */
function scaleOf(amounts: Cents[]): { low: Cents; high: Cents } {
  const [trough, peak] = amounts.length > 0 ? [Math.min(...amounts), Math.max(...amounts)] : [0, 0];
  const swing = Math.max(peak - trough, LEAST_SWING * Math.max(peak, -trough));
  const isFarFromZero = Math.max(trough, -peak) > swing;
  const slack = (swing - (peak - trough)) / 2;
  const [from, to] = isFarFromZero
    ? [trough - slack, peak + slack]
    : [Math.min(trough, 0), Math.max(peak, 0)];
  const step = Math.max(10 ** Math.floor(Math.log10((to - from) / 2)) / 2, LEAST_STEP_CENTS);
  const low = Math.floor(from / step) * step;
  // An account that never leaves zero still needs a scale.
  return { low, high: Math.max(Math.ceil(to / step) * step, low + step) };
}

/** Where each day and amount falls. */
export function layOutCurve(points: ProjectionPoint[], width: number) {
  const { low, high } = scaleOf(points.flatMap(({ cents }) => cents ?? []));
  const lastIndex = points.length - 1;
  const padding = { top: TICK_ROOM, bottom: TICK_ROOM, left: DOT_ROOM, right: DOT_ROOM };
  const { top, bottom, left, right } = padding;
  const dayWidth = (width - left - right) / lastIndex;
  return {
    low,
    high,
    /** Zero, or the edge of the scale that is nearest to it. */
    base: Math.min(Math.max(0, low), high),
    padding,
    guides: [high, low].filter((cents) => cents !== 0),
    lastIndex,
    todayIndex: points.findIndex((point) => point.projected),
    xOf: (index: number) => left + index * dayWidth,
    yOf: (cents: Cents) => top + ((high - cents) / (high - low)) * (CURVE_HEIGHT - top - bottom),
    indexAt: (x: number) => Math.min(Math.max(Math.round((x - left) / dayWidth), 0), lastIndex),
  };
}

export type CurveLayout = ReturnType<typeof layOutCurve>;
