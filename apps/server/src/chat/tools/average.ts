import {
  daysBetween,
  earlierOf,
  firstDayOf,
  lastDayOf,
  laterOf,
  monthOf,
  type Period,
} from '@pfa/core/calendar';
import { coveredFullMonths } from '@pfa/core/ledger';
import { divideRounded } from '@pfa/core/money';
import { countOf } from '@pfa/core/text';
import type { CallOf } from '../calls.ts';
import type { Facts } from '../facts/index.ts';
import { totalOf } from '../facts/rows.ts';
import {
  caveatsOf,
  describe,
  heldPeriod,
  sharingAccounts,
  sliceOf,
  sumFigure,
  type Slice,
} from '../facts/slice.ts';
import { MEASURE_WORDS } from '../wording/measures.ts';
import { capitalised, say, sentences } from '../wording/say.ts';
import { NoData, type Tool } from './tool.ts';

const USUAL_MONTHS = 3;
const UNIT_WORDS = { month: 'mês', week: 'semana', day: 'dia', transaction: 'transação' };

/** The full months asked for that the data covers, as one period. This month alone has none, so it means the usual ones. */
export function fullMonths(facts: Facts, call: Pick<CallOf<'average'>, 'period' | 'months' | 'accountIds'>) {
  const thisMonth = monthOf(facts.today);
  const named =
    !call.months && call.period && monthOf(call.period.from) < thisMonth ? call.period : undefined;
  const count = named ? Infinity : (call.months ?? USUAL_MONTHS);
  const months = coveredFullMonths(sharingAccounts(facts, call.accountIds), thisMonth, count).filter(
    (month) => !named || (firstDayOf(month) >= named.from && lastDayOf(month) <= named.to),
  );
  const [first, last] = [months[0], months.at(-1)];
  return first && last
    ? { count: months.length, period: { from: firstDayOf(first), to: lastDayOf(last) } }
    : null;
}

/** Days outside the history would count as days without spending. */
function coveredDays(facts: Facts, { period, selection }: Slice): Period {
  const held = heldPeriod(facts, selection.accountIds);
  return { from: laterOf(period.from, held.from), to: earlierOf(period.to, held.to) };
}

export const average: Tool<'average'> = async (call, facts) => {
  const { per, measure } = call;
  const months = per === 'month' || !call.period ? fullMonths(facts, call) : null;
  if (per === 'month' && !months) {
    throw new NoData('Não tenho histórico suficiente: a média mensal precisa de ao menos um mês completo.', [
      'Quanto gastei este mês?',
    ]);
  }
  const period = months?.period ?? coveredDays(facts, sliceOf(facts, measure, call));
  const slice = sliceOf(facts, measure, { ...call, period });
  const { cents, count } = await totalOf(facts, slice.selection);
  const days = daysBetween(period.from, period.to) + 1;
  const { divisor, basis } = {
    month: {
      divisor: months?.count ?? 1,
      basis: countOf(months?.count ?? 1, 'mês completo', 'meses completos'),
    },
    week: { divisor: days, basis: countOf(days, 'dia') },
    day: { divisor: days, basis: countOf(days, 'dia') },
    transaction: { divisor: Math.max(count, 1), basis: countOf(count, 'transação', 'transações') },
  }[per];
  const mean = {
    label: `${slice.label}, média por ${UNIT_WORDS[per]}`,
    cents: divideRounded(per === 'week' ? cents * 7 : cents, divisor),
    period,
  };
  const shortOfMonths = per === 'month' && months && call.months !== undefined && months.count < call.months;
  return {
    said: sentences(
      capitalised(
        say`${MEASURE_WORDS[measure].verb} ${mean} por ${UNIT_WORDS[per]}, em média, ${describe(slice)}.`,
      ),
      say`Foram ${sumFigure(slice, cents)} em ${basis}.`,
      shortOfMonths && `Você pediu ${call.months} meses, mas só tenho esse histórico.`,
    ),
    caveats: await caveatsOf(facts, slice, count === 0),
    followUps: ['E mês a mês?', 'Quanto gastei este mês?'],
  };
};
