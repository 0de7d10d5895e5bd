import { lastDayOf, monthOf } from '@pfa/core/calendar';
import { clarify, doubtAbout, namesCard, withAccounts, type Ask, type Intent } from '../ask.ts';
import { SHAPES, SPENDING } from '../cueGroups.ts';
import { unionOf } from '../slots/subjects.ts';

const isPast = ({ periods, today }: Ask) => periods.some(({ period }) => period && period.to < today);
const isSalary = ({ subjects }: Ask) =>
  subjects.length > 0 && subjects.every(({ categories }) => categories?.[0] === 'salario');

export const recurring: Intent = (ask) => {
  if (isPast(ask) && !ask.has('future', 'due', 'upcoming', 'toReceive'))
    return ask.has('fixedBills') ? clarify('unclear') : undefined;
  const isSubscription = ask.subjects.some(
    ({ categories, kinds }) => categories?.[0] === 'assinaturas' || kinds?.[0] === 'streaming',
  );
  const wantsNames = !ask.has(
    'howMuch',
    'total',
    'latest',
    'largest',
    'average',
    'compare',
    ...(ask.periods.length > 0 ? SPENDING : []),
    'expense',
  );
  if (
    (isSubscription && wantsNames && ask.subjects.length === 1) ||
    (ask.has('subscription') && ask.subjects.length === 0)
  )
    return { tool: 'recurring', show: 'subscriptions' };
  const include = unionOf(ask.subjects);
  if (
    ask.has('fixedBills') ||
    (ask.has('perMonth') &&
      !ask.has('howMuch', 'average') &&
      ask.says(/^(pago|pagando|cobram|cobra|cobrado|debitado|sai|desconta)$/) &&
      ask.subjects.every(({ kinds }) => kinds?.[0] === 'services'))
  )
    return ask.excluded.length > 0
      ? clarify('unclear')
      : { tool: 'recurring', show: 'fixed', include: ask.has('fixedBills') ? include : undefined };
  const awaitsIncome = ask.has('toReceive') || (ask.has('when') && ask.says(/^(recebo|entra)$/));
  if (ask.periods.some(({ period }) => period && monthOf(period.from) > monthOf(ask.today)))
    return awaitsIncome || ask.has('upcoming', 'owe') ? clarify('period') : undefined;
  if (awaitsIncome && !ask.has('perMonth', 'average', 'usual', 'balance', 'leftOver'))
    return doubtAbout(ask) ?? { tool: 'recurring', show: 'income' };
  const isToPay =
    ask.has('upcoming', 'owe', 'due') || (ask.has('future', 'remaining') && ask.says(/^(gastar|pagar)$/));
  if (!isToPay || ask.has('forecast', 'balance', 'red', 'finish') || ask.says(/^sobra/)) return undefined;
  if (ask.says(/^(devo|devendo|dividas?)$/) && !include)
    return doubtAbout(ask) ?? [{ tool: 'bill', about: 'amount' }, { tool: 'instalments' }];
  return doubtAbout(ask) ?? { tool: 'recurring', show: 'upcoming', include };
};

export const projection: Intent = (ask) => {
  if (
    namesCard(ask) ||
    (ask.has('bill') && !ask.has('balance', 'leftOver', 'red', 'money') && !ask.says(/^(sobrar|depois.*)$/))
  )
    return undefined;
  const [when] = ask.periods;
  const endsAhead = when?.isEnd && when.ahead && monthOf(when.ahead.to) === monthOf(ask.today);
  const isLaterThisMonth =
    when?.ahead &&
    when.ahead.to > ask.today &&
    !when.unit &&
    monthOf(when.ahead.to) === monthOf(ask.today) &&
    ask.says(/^(sobra|da|chega|dura)$/);
  const isToCome = when?.period && when.period.from > ask.today;
  const looksAhead =
    ask.has('future', 'finish') &&
    (ask.has('have', 'balance', 'leftOver', 'red', 'money') ||
      (ask.has('remaining', 'howMuch', 'how', 'be') &&
        !ask.has('toReceive', 'offTopic') &&
        ask.strangers.length === 0));
  const tellsPast =
    ask.has('closed') || ask.says(/^(gastei|paguei|recebi|sobrou|torrei|foi|saiu|entrou|tinha)$/);
  const isAsked =
    ask.has('forecast') ||
    looksAhead ||
    endsAhead ||
    isLaterThisMonth ||
    (isToCome && ask.has('have', 'balance', 'money')) ||
    ask.says(/^(sobrar|sobrara|restar|terei)$/);
  if (
    !isAsked ||
    (tellsPast && !ask.has('forecast', 'future')) ||
    (ask.has(...SPENDING) &&
      !ask.has('forecast', 'balance', 'leftOver', 'red', 'finish') &&
      !ask.says(/^sobrar/))
  )
    return undefined;
  if (ask.subjects.length > 0 && !isSalary(ask) && !ask.has('pay', 'owe') && !ask.says(/^depois$/))
    return ask.has(...SPENDING) ? clarify('unclear') : undefined;
  if (ask.accounts.some(({ ids, word }) => (ids ?? word === 'savings') && !ask.has('bill')))
    return clarify('unclear');
  const day = when?.ahead?.to;
  if (day && day < ask.today) return clarify('period');
  return {
    tool: 'projection',
    day: day && day > ask.today && day !== lastDayOf(monthOf(ask.today)) ? day : undefined,
  };
};

export const balance: Intent = (ask) => {
  if (ask.has('overview')) return [{ tool: 'balance' }, { tool: 'projection' }];
  const isDated = ask.periods.some(({ period }) => period?.from !== ask.today);
  const isThere =
    ask.has('have', 'remaining') && (ask.has('howMuch', 'money', 'what') || ask.accounts.length > 0);
  const isInAccount =
    ask.accounts.length > 0 &&
    !isDated &&
    (ask.has('leftOver', 'how', 'total') ||
      ask.says(/^(esta|estou|anda)$/) ||
      !ask.has('be', 'item', 'when', 'where', 'what'));
  const isImplied =
    isThere ||
    isInAccount ||
    (!isDated &&
      ((ask.has('red') && ask.has('be')) ||
        (ask.has('money') && ask.has('how', 'howMuch') && !ask.has('be')) ||
        ask.says(/^(estou com|minha grana)$/)));
  const isFlow = ask.has(...SPENDING, 'income', 'net', 'closed', ...SHAPES) || ask.subjects.length > 0;
  if (!ask.has('balance') && (!isImplied || isFlow)) return undefined;
  if (ask.has('net', 'closed') || (ask.has('income') && ask.has(...SPENDING))) return undefined;
  if (isPast(ask))
    return ask.periods[0]?.unit === 'month' && ask.accounts.length === 0 && ask.says(/^de$/)
      ? undefined
      : { tool: 'not-in-data', about: 'other' };
  if (ask.subjects.length > 0) return clarify('subject');
  return doubtAbout(ask) ?? withAccounts(ask, 'cash', (accountIds) => ({ tool: 'balance', accountIds }));
};
