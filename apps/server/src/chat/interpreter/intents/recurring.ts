import { firstDayOf, lastDayOf, monthOf, type Period } from '@pfa/core/calendar';
import { clarify, hasPeriod, hasSubject, isAboutPast, type Ask, type Intent } from '../ask.ts';
import { unionOf } from '../slots/subjects.ts';

/** "Quais assinaturas eu tenho?" wants their names, and "gastos com assinaturas em abril" a sum. */
function listsSubscriptions(ask: Ask): boolean {
  if (!hasSubject(ask)) return ask.has('subscription');
  const [{ categories, kinds } = {}, ...others] = ask.subjects;
  const wantsFigure =
    ask.has('howMuch', 'total', 'latest', 'largest', 'average', 'compare') ||
    (ask.has('expense') && !ask.has('whichOnes')) ||
    (hasPeriod(ask) && ask.has('spend'));
  return (
    (categories?.[0] === 'assinaturas' || kinds?.[0] === 'streaming') && others.length === 0 && !wantsFigure
  );
}

const listsMonthlyCharges = (ask: Ask) =>
  ask.has('perMonth') && ask.has('charges') && !ask.has('howMuch', 'average') && !hasSubject(ask);

const awaitsIncome = (ask: Ask) =>
  (ask.has('toReceive') || (ask.has('when') && ask.has('iReceive'))) &&
  !ask.has('perMonth', 'average', 'usual', 'balance', 'leftOver');

const awaitsPayments = (ask: Ask) =>
  (ask.has('upcoming', 'owe', 'due') ||
    (ask.has('future', 'remaining') && (ask.has('pay') || (ask.has('toSpend') && !hasSubject(ask))))) &&
  !ask.has('forecast', 'balance', 'red', 'finish', 'leftOver', 'willRemain');

/** Undefined for the rest of this month, which is the default. */
function daysAhead({ periods: [when], today }: Ask): Period | undefined {
  const ahead = when?.ahead ?? undefined;
  const isRestOfMonth = ahead?.to === lastDayOf(monthOf(today)) && (when?.isEnd ?? ahead.from <= today);
  return isRestOfMonth ? undefined : ahead;
}

export const recurring: Intent = (ask) => {
  if (isAboutPast(ask) && !ask.has('future', 'due', 'upcoming', 'toReceive'))
    return ask.has('fixedBills') ? clarify('unclear') : undefined;
  const include = unionOf(ask.subjects);
  if (listsSubscriptions(ask)) return { tool: 'recurring', show: 'subscriptions' };
  if (ask.has('fixedBills') || listsMonthlyCharges(ask)) return { tool: 'recurring', show: 'fixed', include };
  if (!awaitsIncome(ask) && !awaitsPayments(ask)) return undefined;
  const period = daysAhead(ask);
  if (period && period.from < firstDayOf(monthOf(ask.today)) && ask.periods[0]?.unit !== 'week')
    return clarify('period');
  if (awaitsIncome(ask)) return { tool: 'recurring', show: 'income', period };
  if (ask.has('iOwe') && !include) return [{ tool: 'bill', about: 'amount' }, { tool: 'instalments' }];
  return { tool: 'recurring', show: 'upcoming', include, period };
};
