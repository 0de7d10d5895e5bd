import type { ProjectionPoint } from '@pfa/core/contracts/projection';
import type { Cents } from '@pfa/core/money';

export const CURVE_HEIGHT = 140;
const TICK_ROOM = 20;
const DOT_ROOM = 6;

/** The nearest round amount at or above `cents`, for a guide. */
function roundUp(cents: Cents): Cents {
  const step = Math.max(10 ** Math.floor(Math.log10(cents)) / 5, 100);
  return Math.ceil(cents / step) * step;
}

/** Where each day and amount falls. Zero is always in view. */
export function layOutCurve(points: ProjectionPoint[], width: number) {
  const amounts = points.flatMap(({ cents }) => cents ?? []);
  const trough = Math.min(0, ...amounts);
  const low = trough < 0 ? -roundUp(-trough) : 0;
  const peak = Math.max(0, ...amounts);
  // An account that never leaves zero still needs a scale.
  const high = peak > 0 || low === 0 ? roundUp(Math.max(peak, 1)) : 0;
  const lastIndex = points.length - 1;
  const padding = { top: TICK_ROOM, bottom: low < 0 ? TICK_ROOM : DOT_ROOM, left: DOT_ROOM, right: DOT_ROOM };
  const { top, bottom, left, right } = padding;
  const dayWidth = (width - left - right) / lastIndex;

  return {
    low,
    high,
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
