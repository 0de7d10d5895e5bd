import {
  addDays,
  addMonths,
  addMonthsToDay,
  dayInMonth,
  daysInMonth,
  firstDayOf,
  lastDayOf,
  makeMonth,
  monthNumber,
  monthOf,
  weekdayOf,
  yearOf,
  type Day,
  type Month,
  type Period,
} from '@pfa/core/calendar';

export type Unit =
  'day' | 'weekend' | 'week' | 'fortnight' | 'month' | 'bimester' | 'quarter' | 'semester' | 'year';

/** A stretch of time as it was named, before it is placed on the calendar. */
export interface Span {
  /** Its latest occurrence that starts by `reference`. Null for a day that doesn't exist. */
  at: (reference: Day) => Period | null;
  /** How often the name comes round: "terça" each week, "dia 5" each month. "Ontem" never does. */
  cycle?: 'week' | 'month' | 'year';
  /** Set when it is a whole unit, which may then hold another span: "dia 5 *de maio*". */
  unit?: Unit;
  /** N in "os últimos N meses", which an average reads as full months. */
  months?: number;
  /** "Fim do mês", "fim de junho". */
  isEnd?: boolean;
  /** "Até o dia 30". */
  isUntil?: boolean;
  /** The unit of both ends of a range, which a comparison sets against each other: "de abril a maio". */
  endsUnit?: Unit;
}

const MONTHS_IN = { month: 1, bimester: 2, quarter: 3, semester: 6, year: 12 };
const DAYS_IN = { day: 1, weekend: 7, week: 7, fortnight: 15 };

export const monthsIn = (unit: Unit): number | undefined =>
  unit in MONTHS_IN ? MONTHS_IN[unit as keyof typeof MONTHS_IN] : undefined;

export const oneDay = (day: Day): Period => ({ from: day, to: day });
export const fixed = (period: Period | null, unit?: Unit): Span => ({ at: () => period, unit });

export const monthsFrom = (first: Month, count: number): Period => ({
  from: firstDayOf(first),
  to: lastDayOf(addMonths(first, count - 1)),
});

export const latestWeekday = (reference: Day, weekday: number): Day =>
  addDays(reference, -((weekdayOf(reference) - weekday + 7) % 7));

export const daysFrom = (from: Day, count: number): Period => ({ from, to: addDays(from, count - 1) });

function unitAround(day: Day, unit: Unit): Period {
  const months = monthsIn(unit);
  if (months) return monthsFrom(addMonths(monthOf(day), -((monthNumber(day) - 1) % months)), months);
  if (unit === 'week') return daysFrom(latestWeekday(day, 1), 7);
  if (unit === 'weekend') return daysFrom(latestWeekday(day, 6), 2);
  if (unit === 'day') return oneDay(day);
  const middle = dayInMonth(monthOf(day), 15);
  return day <= middle
    ? { from: firstDayOf(monthOf(day)), to: middle }
    : { from: addDays(middle, 1), to: lastDayOf(monthOf(day)) };
}

export function shift(day: Day, unit: Unit, count: number): Day {
  const months = monthsIn(unit);
  return months
    ? addMonthsToDay(day, months * count)
    : addDays(day, DAYS_IN[unit as keyof typeof DAYS_IN] * count);
}

/** The calendar unit that holds `today` (offset 0), an earlier one or a later one. */
export function calendarUnit(today: Day, unit: Unit, offset: number): Period {
  const current = unitAround(today, unit);
  if (offset === 0) return current;
  // On a weekday the latest weekend is already the "last" one.
  const steps = unit === 'weekend' && offset < 0 && current.to < today ? offset + 1 : offset;
  const inside = unit === 'fortnight' ? addDays(current.from, 7) : current.from;
  return unitAround(shift(inside, unit, steps), unit);
}

/** A span that comes once in each month or year, given where it falls in one of them. */
export function recurring(
  cycle: 'month' | 'year',
  within: (first: Month) => Period | null,
  unit?: Unit,
): Span {
  const at = (reference: Day) => {
    const first = cycle === 'year' ? makeMonth(yearOf(reference), 1) : monthOf(reference);
    const current = within(first);
    return current && current.from <= reference ? current : within(addMonths(first, -MONTHS_IN[cycle]));
  };
  return { at, cycle, unit };
}

export const daysOfMonth = (first: number, last: number): Span =>
  recurring('month', (month) =>
    first >= 1 && first <= daysInMonth(month)
      ? { from: dayInMonth(month, first), to: dayInMonth(month, last) }
      : null,
  );

export const monthsOfYear = (first: number, count: number): Span =>
  recurring(
    'year',
    (january) => (first >= 1 && first <= 12 ? monthsFrom(addMonths(january, first - 1), count) : null),
    count === 1 ? 'month' : undefined,
  );

export const wholeYear = (year: number): Span =>
  fixed(monthsFrom(makeMonth(year < 100 ? 2000 + year : year, 1), 12), 'year');

/** "Dia 5" of "maio", "terça" of "semana passada". */
export function inside(part: Span, whole: Span): Span {
  const at = (reference: Day) => {
    const outer = whole.at(reference);
    const inner = outer && part.at(outer.to);
    return inner && inner.from >= outer.from ? inner : null;
  };
  return { ...part, at, cycle: whole.cycle };
}
