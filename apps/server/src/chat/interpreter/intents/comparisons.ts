import { addDays, daysBetween, isWithin, type Period } from '@pfa/core/calendar';
import { ascending } from '@pfa/core/collections';
import type { Filter } from '../../calls.ts';
import { accountGroups, type Ask } from '../ask.ts';
import { INTERROGATIVES, SHAPES, SPENDING } from '../cueGroups.ts';
import type { When } from '../periods/grammar.ts';
import { calendarUnit } from '../periods/spans.ts';
import { holds, is } from '../tokens.ts';

const MOST_SIDES = 6;

export const periodsOf = ({ periods }: Ask): Period[] => periods.flatMap(({ period }) => period ?? []);

/** The one period that several make up, when they follow one another or lie within one of them. */
export function joined(periods: readonly Period[]): Period | undefined {
  const [first, ...others] = periods.toSorted(ascending(({ from }) => from));
  return others.reduce<Period | undefined>(
    (all, next) => (all && next.from === addDays(all.to, 1) ? { from: all.from, to: next.to } : undefined),
    first,
  );
}

/** The period of the same length that comes `steps` before or after. */
export function neighbour({ period, unit }: Pick<When, 'unit'> & { period: Period }, steps: number): Period {
  if (unit) return calendarUnit(period.from, unit, steps);
  const days = steps * (daysBetween(period.from, period.to) + 1);
  return { from: addDays(period.from, days), to: addDays(period.to, days) };
}

/** "Mais que no mês passado" and "aumentou?" leave one side unsaid. */
function impliedPeriods(ask: Ask): Period[] {
  const [when] = ask.periods;
  const period = when?.period ?? calendarUnit(ask.today, 'month', 0);
  const unit = when ? when.unit : 'month';
  const isYardstick = !isWithin(ask.today, period) && ask.has('than', 'compare') && !ask.has('before');
  return isYardstick && unit
    ? [calendarUnit(ask.today, unit, 0), period]
    : [period, neighbour({ period, unit }, -1)];
}

/** The sides of a comparison, when the question makes one. */
export function sidesOf(ask: Ask, filter: Filter): Filter[] | undefined {
  const periods = periodsOf(ask);
  const degree = ask.tokens.findIndex((token) =>
    is(token, 'more', 'less', 'largest', 'smallest', 'high', 'save', 'net'),
  );
  const hasThan = degree >= 0 && holds(ask.tokens.slice(degree), 'than');
  const weighs = hasThan || (degree >= 0 && ask.has('which', 'where'));
  const isBareComparative =
    ask.has('more', 'less') &&
    ask.has('spend') &&
    !ask.has(...INTERROGATIVES, ...SHAPES, 'than', 'or') &&
    !ask.price.cents &&
    is(ask.tokens[degree - 1], 'spend', 'filler');
  const changed =
    ask.has('change') ||
    (ask.says(/^economizei$/) && ask.subjects.length > 0) ||
    (isBareComparative && ask.subjects.length < 2) ||
    (ask.says(/^cairam$|^caiu$/) && ask.says(/^(gastos?|despesas?)$/));
  const contrasts = weighs || changed || ask.has('compare', 'or', 'each');
  const sides = (filters: Filter[]) => filters.slice(0, MOST_SIDES).map((side) => ({ ...filter, ...side }));
  if (periods.length > 1 && (contrasts || !joined(periods)))
    return sides(periods.map((period) => ({ period })));
  const isEither =
    ask.has('or') &&
    !ask.has('more', 'less', 'largest', 'smallest', 'which', 'share', 'what') &&
    !ask.says(/^x$/) &&
    ask.has('howMuch', 'howMany');
  if (!contrasts || isEither) return undefined;
  if (ask.subjects.length > 1 && !changed) return sides(ask.subjects.map((include) => ({ include })));
  const accounts = accountGroups(ask);
  if (accounts.length > 1) return sides(accounts.map((accountIds) => ({ accountIds })));
  if (ask.has('income') && ask.has(...SPENDING) && !changed) return undefined;
  const isOverTime =
    changed || ask.has('compare') || (hasThan && periods.length > 0 && !ask.has('which', 'what', 'where'));
  return isOverTime ? sides(impliedPeriods(ask).map((period) => ({ period }))) : undefined;
}
