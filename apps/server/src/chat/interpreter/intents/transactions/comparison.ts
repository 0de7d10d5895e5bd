import { isWithin, type Period } from '@pfa/core/calendar';
import type { Filter } from '../../../calls.ts';
import { accountGroups, clarify, hasPeriod, hasSubject, periodsOf, type Ask } from '../../ask.ts';
import { DEGREES, INTERROGATIVES, SHAPES, SPENDING } from '../../cueGroups.ts';
import { joined, neighbour } from '../../periods/arithmetic.ts';
import { calendarUnit } from '../../periods/spans.ts';
import { holds, is, isPeriod } from '../../token.ts';
import type { Shape } from './shape.ts';

const MOST_SIDES = 6;

const degreeAt = ({ tokens }: Ask) =>
  tokens.findIndex((token) => is(token, ...DEGREES, 'high', 'save', 'iSaved'));

/** "Mais ... que", in that order. */
export const weighsAgainst = (ask: Ask): boolean =>
  degreeAt(ask) >= 0 && holds(ask.tokens.slice(degreeAt(ask)), 'than');

/** "Subiu?", "meu gasto caiu?", "gastei menos com Uber?": now, against the time before. */
function asksForChange(ask: Ask): boolean {
  if (ask.has('change') || (ask.has('iSaved') && hasSubject(ask)) || (ask.has('fell') && ask.has('outlay')))
    return true;
  const isBare =
    !ask.has(...INTERROGATIVES, ...SHAPES, 'than', 'or') && !ask.price.cents && ask.subjects.length < 2;
  return (
    isBare &&
    ask.has('comparative') &&
    ask.has('spend') &&
    is(ask.tokens[degreeAt(ask) - 1], 'spend', 'filler')
  );
}

/** "Mais que no mês passado" and "aumentou?" leave one side unsaid. */
function impliedPeriods(ask: Ask): Period[] {
  const [when] = ask.periods;
  const period = when?.period ?? calendarUnit(ask.today, 'month', 0);
  const { endsUnit } = when ?? {};
  if (endsUnit) return [period.from, period.to].map((day) => calendarUnit(day, endsUnit, 0));
  const unit = when ? when.unit : 'month';
  const isYardstick = !isWithin(ask.today, period) && ask.has('than', 'compare') && !ask.has('before');
  return isYardstick && unit
    ? [calendarUnit(ask.today, unit, 0), period]
    : [period, neighbour(period, unit, -1)];
}

const betweenPeriods = ({ tokens }: Ask) =>
  tokens.slice(tokens.findIndex(isPeriod) + 1, tokens.findLastIndex(isPeriod));

/** "Na última noite de sexta de maio": one date that the grammar read as two. */
function nestsPeriods(ask: Ask): boolean {
  const [link, ...others] = betweenPeriods(ask);
  return ask.periods.length > 1 && others.length === 0 && is(link, 'of', 'at') && !ask.has('compare', 'each');
}

/** "Abril e maio" may be summed; "maio acima de abril" may not. */
function listsPeriods(ask: Ask): boolean {
  const between = betweenPeriods(ask);
  return (
    !holds(between, 'to') &&
    between.every(
      (token) => isPeriod(token) || is(token, 'and', 'pause', 'preposition', 'determiner', 'more', 'filler'),
    )
  );
}

/** What each side has of its own, when the question compares. */
function sidesOf(ask: Ask): Filter[] | undefined {
  const periods = periodsOf(ask);
  const changes = asksForChange(ask);
  const picksOne = degreeAt(ask) >= 0 && ask.has('which', 'where');
  const contrasts = changes || picksOne || weighsAgainst(ask) || ask.has('compare', 'or', 'each');
  if (periods.length > 1 && (contrasts || !joined(periods) || !listsPeriods(ask)))
    return periods.map((period) => ({ period }));
  const meansEither =
    ask.has('or') &&
    ask.has('howMuch', 'howMany', 'any') &&
    !ask.has(...DEGREES, 'which', 'share', 'what', 'versus');
  if (!contrasts || meansEither) return undefined;
  if (ask.subjects.length > 1 && !changes) return ask.subjects.map((include) => ({ include }));
  const accounts = accountGroups(ask);
  if (accounts.length > 1) return accounts.map((accountIds) => ({ accountIds }));
  if (
    picksOne &&
    ask.periods[0]?.endsUnit &&
    !ask.has('byCategory', 'byMonth', 'item', 'outlay', 'onWhat', 'where')
  )
    return impliedPeriods(ask).map((period) => ({ period }));
  const isIncomeAgainstSpending = ask.has('income') && ask.has(...SPENDING);
  const isAgainstPeriod = weighsAgainst(ask) && hasPeriod(ask) && !ask.has('which', 'what', 'where');
  const isOverTime = changes || (!isIncomeAgainstSpending && (ask.has('compare') || isAgainstPeriod));
  return isOverTime ? impliedPeriods(ask).map((period) => ({ period })) : undefined;
}

export const comparison: Shape = (ask, { measure, ...filter }) => {
  if (nestsPeriods(ask)) return clarify('period');
  const sides = sidesOf(ask)?.map((side) => ({ ...filter, ...side }));
  if (!sides) return undefined;
  const comparesTwoWays =
    ask.periods.length > 1 && ask.subjects.length > 1 && ask.has('or', 'each') && !ask.has('and');
  const isRanking = ask.has('byCategory', 'byMerchant') && ask.subjects.length < 2;
  const wantsRow = ask.has('largest', 'smallest') && ask.has('item') && ask.subjects.length < 2;
  if (sides.length > MOST_SIDES || comparesTwoWays || isRanking || wantsRow) return clarify('unclear');
  return ask.has('howMany')
    ? sides.map((side) => ({ tool: 'count', measure, ...side }))
    : { tool: 'compare', measure, sides };
};
