import { addDays, daysBetween, type Period } from '@pfa/core/calendar';
import { ascending } from '@pfa/core/collections';
import { calendarUnit, type Unit } from './spans.ts';

/** The one period that several make up, when each begins where the one before it ends. */
export function joined(periods: readonly Period[]): Period | undefined {
  const [first, ...others] = periods.toSorted(ascending(({ from }) => from));
  return others.reduce<Period | undefined>(
    (all, next) => (all && next.from === addDays(all.to, 1) ? { from: all.from, to: next.to } : undefined),
    first,
  );
}

/** The period of the same length that comes `steps` before or after. */
export function neighbour(period: Period, unit: Unit | undefined, steps: number): Period {
  if (unit) return calendarUnit(period.from, unit, steps);
  const days = steps * (daysBetween(period.from, period.to) + 1);
  return { from: addDays(period.from, days), to: addDays(period.to, days) };
}
