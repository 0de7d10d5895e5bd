import type { CallOf } from '../../../calls.ts';
import { clarify, type Ask } from '../../ask.ts';
import type { Shape } from './shape.ts';

const MOST_MONTHS = 60;

/** "Gasto mensal de maio" is just May's total. */
const asksRate = (ask: Ask) =>
  ask.has('perWeek', 'perDay', 'perItem') || (ask.has('perMonth') && ask.periods[0]?.unit !== 'month');

function rateOf(ask: Ask): CallOf<'average'>['per'] {
  if (ask.has('perDay')) return 'day';
  if (ask.has('perWeek')) return 'week';
  if (ask.has('perMonth')) return 'month';
  return ask.has('perItem') || (!asksRate(ask) && ask.has('eachRow')) ? 'transaction' : 'month';
}

export const average: Shape = (ask, base) => {
  if (ask.has('byMonth', 'byDay') && !ask.has('average')) return undefined;
  const per = rateOf(ask);
  const isAgainstUsual =
    ask.has('usual', 'average') &&
    ask.has('more', 'less', 'high', 'compare', 'change') &&
    !ask.has('howMuch', 'whichOne');
  if (isAgainstUsual)
    return [
      { tool: 'total', ...base },
      { tool: 'average', ...base, per, period: undefined },
    ];
  if (!ask.has('average', 'habit') && !asksRate(ask)) return undefined;
  if (ask.has('howMany', 'largest', 'smallest'))
    return ask.has('average', 'howMany') ? clarify('unclear') : undefined;
  const months = per === 'month' ? ask.periods[0]?.months : undefined;
  return {
    tool: 'average',
    ...base,
    per,
    ...(months && months <= MOST_MONTHS && { months, period: undefined }),
  };
};
