import { addMonths, dayOfMonth, monthNumber, monthOf, monthsBetween, yearOf } from '../calendar/index.ts';
import { groupBy, minBy } from '../collections/index.ts';
import type { LedgerRow } from '../ledger/index.ts';
import type { Movement } from './movements.ts';
import type { FitSchedule } from './schedule.ts';
import { isAboutAMonthApart, type Pattern } from './series.ts';
import { isHalfToTwice } from '../statistics/index.ts';

interface Marked {
  movement: Movement;
  number: number;
  count: number;
  /** The text says "parcela". A bare "02/03" could as well be a date. */
  explicit: boolean;
}

const EXPLICIT = /\b(?:parc|parcela|prest|prestacao|pcl)[\s.:-]*(\d{1,3})\s*(?:\/|de)\s*(\d{1,3})(?![\d/])/i;
const BARE = /(?<![\d/])(\d{1,3})\/(\d{1,3})(?![\d/])/;
const INSTALMENT_WORD = /\b(?:parc|parcela)\b/i;
const BARE_ROWS_NEEDED = 3;
/** A merchant has few plans running at once; the bound keeps the search linear. */
const OPEN_PLANS = 20;

/** "05/06" on 5 June, or "05/26" in May or June 2026. */
function isDate({ postedAt }: LedgerRow, first: number, second: number): boolean {
  const months = [-1, 0, 1].map((offset) => addMonths(monthOf(postedAt), offset));
  return (
    (first === dayOfMonth(postedAt) && second === monthNumber(postedAt)) ||
    months.some((month) => first === monthNumber(month) && second === yearOf(month) % 100)
  );
}

function markOf(movement: Movement): Marked[] {
  const { description } = movement.row;
  const match = EXPLICIT.exec(description) ?? BARE.exec(description);
  const [number, count] = [Number(match?.[1]), Number(match?.[2])];
  if (!(number >= 1 && number <= count && count > 1)) return [];
  return [
    { movement, number, count, explicit: EXPLICIT.test(description) || INSTALMENT_WORD.test(description) },
  ];
}

function follows(last: Marked | undefined, next: Marked): boolean {
  if (!last || !isHalfToTwice(next.movement.size, last.movement.size)) return false;
  const step = next.number - last.number;
  if (!next.explicit) return step === 1 && isAboutAMonthApart(last.movement, next.movement);
  const months = monthsBetween(monthOf(last.movement.row.postedAt), monthOf(next.movement.row.postedAt));
  return step === 1 || (step > 1 && step === months);
}

function plansOf(marks: Marked[]): Marked[][] {
  const plans: Marked[][] = [];
  for (const mark of marks) {
    const fitting = plans.slice(-OPEN_PLANS).filter((plan) => follows(plan.at(-1), mark));
    const plan = minBy(fitting, (each) => Math.abs((each.at(-1)?.movement.size ?? 0) - mark.movement.size));
    if (plan) plan.push(mark);
    else plans.push([mark]);
  }
  return plans;
}

function isReallyAPlan(plan: Marked[]): boolean {
  if (plan.every(({ movement, number, count }) => isDate(movement.row, number, count))) return false;
  return (
    plan.length >= BARE_ROWS_NEEDED ||
    plan.some(({ explicit, movement }) => explicit && movement.row.amountCents < 0)
  );
}

/** The latest rows that are a month apart: instalments paid ahead say nothing of the usual day. */
function monthlyTail(members: Movement[]): Movement[] {
  const tail: Movement[] = [];
  for (const movement of members.slice(-3).reverse()) {
    if (tail[0] && !isAboutAMonthApart(movement, tail[0])) break;
    tail.unshift(movement);
  }
  return tail;
}

/** Instalments that only their text marks ("parc 02/03"), ended ones included. One outflow is enough: it says what is owed. */
export function findInstalments(movements: Movement[], fit: FitSchedule): Pattern[] {
  const marks = movements.flatMap(markOf);
  return [...groupBy(marks, ({ movement, count }) => `${count} ${movement.textKey}`).values()]
    .flatMap(plansOf)
    .filter(isReallyAPlan)
    .flatMap((plan): Pattern[] => {
      const last = plan.at(-1);
      if (!last) return [];
      const members = plan.map(({ movement }) => movement);
      const { schedule, equallyGood, lastMonth } = fit(monthlyTail(members).map(({ row }) => row.postedAt));
      const instalment = { number: last.number, count: last.count };
      return [
        {
          members,
          latest: last.movement,
          lastMonth,
          schedule,
          equallyGood,
          variable: false,
          instalment,
        },
      ];
    });
}
