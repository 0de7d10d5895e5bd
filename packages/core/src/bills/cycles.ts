import {
  addDays,
  addMonths,
  dayInMonth,
  dayOfMonth,
  lastDayOf,
  monthOf,
  monthsBetween,
  type Day,
} from '../calendar/index.ts';
import { groupBy, minBy } from '../collections/index.ts';
import type { LedgerRow } from '../ledger/types.ts';
import type { CardHistory, ClosedBill } from './history.ts';
import { billedOn, isInstalment, owedBy } from './lines.ts';

// Cycles are counted in months from the last bill that the bank issued, which is cycle 0.

/** A guessed closing date may be early, so its cycle stays open a little longer. */
const GUESS_MARGIN_DAYS = 3;

export interface CycleCalendar {
  datesOf(cycle: number): { closingDate: Day; dueDate: Day };
  cycleOn(day: Day): number;
}

/** A date on the 28th of February may stand for the 30th or 31st. */
function monthly(last: Day, before: Day | undefined): (months: number) => Day {
  const wasCutShort = before !== undefined && last === lastDayOf(monthOf(last));
  const day = Math.max(dayOfMonth(last), wasCutShort ? dayOfMonth(before) : 0);
  return (months) => dayInMonth(addMonths(monthOf(last), months), day);
}

/** Null until the bank has issued a bill. */
export function cycleCalendar(closed: ClosedBill[]): CycleCalendar | null {
  const [last, before] = [closed.at(-1), closed.at(-2)];
  if (!last) return null;
  const closingOf = monthly(last.closingDate, before?.closingDate);
  const dueOf = monthly(last.dueDate, before?.dueDate);
  return {
    datesOf: (cycle) => ({ closingDate: closingOf(cycle), dueDate: dueOf(cycle) }),
    cycleOn(day) {
      if (day > last.closingDate && last.closingGuessed) {
        const early = addDays(day, -GUESS_MARGIN_DAYS);
        const cycle = monthsBetween(monthOf(last.closingDate), monthOf(early));
        return Math.max(1, early <= closingOf(cycle) ? cycle : cycle + 1);
      }
      const cycle = monthsBetween(monthOf(last.closingDate), monthOf(day));
      return day <= closingOf(cycle) ? cycle : cycle + 1;
    },
  };
}

const commonest = (values: number[]) =>
  minBy(
    groupBy(
      values.sort((a, b) => b - a),
      (value) => value,
    ),
    ([, equal]) => -equal.length,
  )?.[0];

/** Whether the forecast month is the due month (0) or an earlier closing month (-1), learnt from the bank's own lines. */
function forecastOffset(closed: ClosedBill[], unbilled: LedgerRow[], calendar: CycleCalendar): number {
  const offsetsOf = (lines: LedgerRow[], dueDateOf: (line: LedgerRow) => Day) =>
    lines.flatMap((line) =>
      line.billForecastMonth ? [monthsBetween(monthOf(dueDateOf(line)), line.billForecastMonth)] : [],
    );
  for (const bill of [...closed].reverse()) {
    const offset = commonest(offsetsOf(bill.lines, () => bill.dueDate));
    if (offset !== undefined) return offset;
  }
  const { closingDate, dueDate } = calendar.datesOf(0);
  if (monthOf(closingDate) === monthOf(dueDate)) return 0;
  const posted = unbilled.filter(({ status }) => status === 'posted');
  return commonest(
    offsetsOf(posted, (line) => calendar.datesOf(calendar.cycleOn(billedOn(line))).dueDate),
  ) === -1
    ? -1
    : 0;
}

/** With no bill to count from, the open bill is the posted lines that carry no bill's id, or else the newest id. */
function placeWithoutBills(rows: LedgerRow[]): Map<LedgerRow, number> {
  const posted = rows.filter(({ status }) => status !== 'scheduled');
  const hasUnbilled = posted.some(({ billExternalId }) => billExternalId === null);
  const openId = hasUnbilled ? null : minBy(posted, (row) => -Date.parse(billedOn(row)))?.billExternalId;
  return new Map(posted.filter((row) => row.billExternalId === openId).map((row) => [row, 1]));
}

/** The cycle of each line. Lines of unknown older bills, and instalments with no forecast month, are left out. */
export function placeLines(
  { rows, closed }: CardHistory,
  calendar: CycleCalendar | null,
): Map<LedgerRow, number> {
  const last = closed.at(-1);
  if (!last || !calendar) return placeWithoutBills(rows);
  const cycleDueIn = (month: string) => monthsBetween(monthOf(last.dueDate), month);
  const cycles = new Map<LedgerRow, number>();
  for (const bill of closed)
    for (const line of bill.lines) cycles.set(line, cycleDueIn(monthOf(bill.dueDate)));

  const unbilled = rows.filter((row) => !cycles.has(row));
  const offset = forecastOffset(closed, unbilled, calendar);
  const strays: LedgerRow[] = [];
  for (const line of unbilled) {
    const { billForecastMonth: forecast } = line;
    if (!forecast && line.status === 'scheduled' && isInstalment(line)) continue;
    const cycle = forecast ? cycleDueIn(forecast) - offset : calendar.cycleOn(billedOn(line));
    if (cycle > 0) cycles.set(line, cycle);
    else if (billedOn(line) > last.closingDate) cycles.set(line, 1);
    else if (cycle === 0) strays.push(line);
  }

  // A line from before the closing that lacks the bill's id either missed that bill, or was read before it closed.
  const unexplained = last.totalCents - owedBy(last.lines);
  const stillUnexplained = unexplained - owedBy(strays);
  const areOnLastBill =
    last.lines.length > 0 ? stillUnexplained === 0 : Math.abs(stillUnexplained) < Math.abs(unexplained);
  for (const line of strays) cycles.set(line, areOnLastBill ? 0 : 1);
  return cycles;
}
