import {
  addDays,
  addMonthsToDay,
  daysBetween,
  monthOf,
  monthsBetween,
  periodOfMonth,
  yearOf,
  type Day,
  type Period,
} from '@pfa/core/calendar';
import { minBy } from '@pfa/core/collections';
import type { Figure } from '@pfa/core/contracts/chat';
import { capitalise } from '@pfa/core/text';
import { together } from '../../db/together.ts';
import { totalOf } from '../facts/rows.ts';
import { caveatsOf, phrase, sliceOf, sumFigure, type Slice } from '../facts/slice.ts';
import { MEASURE_WORDS } from '../wording/measures.ts';
import { mondayOf, monthSoFar } from '../wording/periods.ts';
import { capitalised, joinSaid, listSaid, say, sentences, type Said } from '../wording/say.ts';
import type { Tool } from './tool.ts';

const UNITS: { around: (day: Day) => Period; sameDayIn: (start: Day, running: Period) => Day }[] = [
  {
    around: (day) => ({ from: mondayOf(day), to: addDays(mondayOf(day), 6) }),
    sameDayIn: (start, { from, to }) => addDays(start, daysBetween(from, to)),
  },
  { around: (day) => periodOfMonth(monthOf(day)), sameDayIn: sameDayOfMonth },
  {
    around: (day) => ({ from: `${yearOf(day)}-01-01`, to: `${yearOf(day)}-12-31` }),
    sameDayIn: sameDayOfMonth,
  },
];

function sameDayOfMonth(start: Day, { from, to }: Period): Day {
  return addMonthsToDay(to, monthsBetween(monthOf(from), monthOf(start)));
}

/** Beside a week, month or year that is still running, a whole one is cut to the same days. */
function alignPeriod(period: Period, others: Period[], today: Day): Period {
  for (const { around, sameDayIn } of UNITS) {
    const [own, current] = [around(period.from), around(today)];
    const isWholePastUnit = own.from === period.from && own.to === period.to && own.to < today;
    const facesRunningUnit =
      today < current.to && others.some(({ from, to }) => from === current.from && to >= today);
    if (isWholePastUnit && facesRunningUnit) {
      return { from: period.from, to: sameDayIn(period.from, { from: current.from, to: today }) };
    }
  }
  return period;
}

interface Side {
  slice: Slice;
  figure: Figure;
  /** What tells it from the other sides. */
  name: string;
  caveats: string[];
}

const ASPECTS = ['subject', 'place', 'time'] as const;

function conclusion(sides: Side[]): Said {
  const [first, second] = sides.toSorted((a, b) => b.slice.period.from.localeCompare(a.slice.period.from));
  if (!first || !second || sides.length > 2) {
    return say`O maior valor foi ${minBy(sides, ({ figure }) => -figure.cents)?.name}.`;
  }
  const gap = first.figure.cents - second.figure.cents;
  if (gap === 0) return say`Deu o mesmo valor.`;
  const difference = { label: 'Diferença', cents: Math.abs(gap), period: first.slice.period };
  // Over time the news is how the later period did; otherwise it is which side is larger.
  if (first.slice.words.time === second.slice.words.time) {
    return say`Foram ${difference} a mais ${(gap > 0 ? first : second).name}.`;
  }
  return say`Foram ${difference} a ${gap > 0 ? 'mais' : 'menos'} ${first.name}.`;
}

export const compare: Tool<'compare'> = async ({ measure, sides: filters }, facts) => {
  const { today } = facts;
  const periods = filters.map(({ period }) => period ?? monthSoFar(today));
  const aligned = periods.map((period) => alignPeriod(period, periods, today));
  const slices = filters.map((filter, index) =>
    sliceOf(facts, measure, { ...filter, period: aligned[index] }),
  );
  const differing = ASPECTS.filter((aspect) => new Set(slices.map(({ words }) => words[aspect])).size > 1);
  const shared = ASPECTS.filter((aspect) => !differing.includes(aspect)).map(
    (aspect) => slices[0]?.words[aspect] ?? '',
  );

  const sides = await together(
    slices.map(async (slice): Promise<Side> => {
      const { cents, count } = await totalOf(facts, slice.selection);
      return {
        slice,
        name: phrase(...differing.map((aspect) => slice.words[aspect])) || 'no total',
        figure: { ...sumFigure(slice, cents), bar: true },
        caveats: await caveatsOf(facts, slice, count === 0),
      };
    }),
  );

  const listed = listSaid(sides.map(({ figure, name }) => say`${figure} ${name}`));
  const opening = joinSaid([capitalise(phrase(...shared)), MEASURE_WORDS[measure].verb], ', ');
  const wasCut = aligned.some((period, index) => period !== periods[index]);
  return {
    said: sentences(
      capitalised(say`${opening} ${listed}.`),
      conclusion(sides),
      wasCut && 'Como o período atual ainda não acabou, comparei os mesmos dias.',
    ),
    caveats: sides.flatMap(({ caveats }) => caveats),
    followUps: ['Em qual categoria mais gastei este mês?', 'Onde posso economizar?'],
  };
};
