import { lastDayOf, monthOf, monthsBetween } from '@pfa/core/calendar';
import type { ToolCall } from '../../calls.ts';
import {
  clarify,
  hasAccount,
  hasSubject,
  isAboutPast,
  namesCard,
  periodsOf,
  withAccounts,
  type Ask,
  type Intent,
} from '../ask.ts';
import { SHAPES, SPENDING } from '../cueGroups.ts';
import type { Cue } from '../lexicon.ts';
import { isAnyAccount } from '../slots/accounts.ts';
import { isSalary } from '../slots/subjects.ts';

/** A month further ahead than this was more likely meant as the one that has passed. */
const MONTHS_AHEAD = 6;
const WHAT_IS_LEFT: Cue[] = ['balance', 'leftOver', 'red', 'willRemain'];

/** "No fim do mês", "sobra algo dia 30?", "quanto tenho amanhã?". */
function pointsAhead(ask: Ask): boolean {
  const [when] = ask.periods;
  if (!when?.ahead || when.ahead.to <= ask.today) return Boolean(when?.isEnd && when.ahead?.to === ask.today);
  const isThisMonth = monthOf(when.ahead.to) === monthOf(ask.today);
  const isDeadline =
    ask.has('lasts') ||
    (ask.has('finish') && ask.has('can')) ||
    (when.isUntil && !ask.has('income', 'due', 'upcoming', 'toReceive'));
  if (isThisMonth && (when.isEnd || (!when.unit && isDeadline))) return true;
  return periodsOf(ask).some(({ from }) => from > ask.today) && ask.has('have', 'balance', 'money');
}

function looksAhead(ask: Ask): boolean {
  if (ask.has('forecast')) return !(ask.has('leftOver') && ask.has('past'));
  if (
    ask.has('perMonth', 'average', 'where') ||
    (ask.has('closed', 'past') && !(ask.has('future') && ask.has(...WHAT_IS_LEFT, 'have')))
  )
    return false;
  if (ask.has(...SPENDING) && !ask.has(...WHAT_IS_LEFT, 'finish')) return false;
  if (ask.has('willRemain') || pointsAhead(ask)) return true;
  const asksPlainly =
    ask.has('remaining', 'howMuch', 'how', 'be') && !ask.has('toReceive') && ask.strangers.length === 0;
  return ask.has('future', 'finish') && (ask.has(...WHAT_IS_LEFT, 'have', 'money') || asksPlainly);
}

export const projection: Intent = (ask) => {
  const isAboutCard = namesCard(ask) || (ask.has('bill') && !ask.has(...WHAT_IS_LEFT, 'money'));
  if (isAboutCard || !looksAhead(ask)) return undefined;
  if (!ask.subjects.every(isSalary) && !ask.has('pay', 'owe'))
    return ask.has(...SPENDING) ? clarify('unclear') : undefined;
  // The projection is of all accounts together.
  if (ask.accounts.some(({ ids, word }) => ids ?? word === 'savings') && !ask.has('bill'))
    return clarify('unclear');
  const day = ask.periods[0]?.ahead?.to ?? ask.today;
  if (day < ask.today || (isAboutPast(ask) && monthsBetween(monthOf(ask.today), monthOf(day)) > MONTHS_AHEAD))
    return clarify('period');
  return {
    tool: 'projection',
    day: day === ask.today || day === lastDayOf(monthOf(ask.today)) ? undefined : day,
  };
};

/** "Quanto tenho?", "como tá minha conta?" and "tô no vermelho?" don't say "saldo". */
function impliesBalance(ask: Ask): boolean {
  if (hasSubject(ask) || ask.has(...SPENDING, 'income', ...SHAPES)) return false;
  if (ask.has('leftOver') && isAboutPast(ask)) return false;
  const isThere = ask.has('have') || (ask.has('remaining') && !ask.has('story', 'unknown'));
  if (isThere && (ask.has('howMuch', 'total', 'money', 'what') || hasAccount(ask))) return true;
  if (periodsOf(ask).some(({ from }) => from !== ask.today)) return false;
  if (hasAccount(ask))
    return (
      (ask.tokens.some(({ text }) => text === 'ficou') && !namesCard(ask)) ||
      ask.has('leftOver', 'how', 'total', 'present') ||
      !ask.has('be', 'item', 'when', 'where', 'what', 'unknown', 'story')
    );
  return (
    (ask.has('red') && ask.has('be')) ||
    (ask.has('money') && (ask.has('howMuch') || (ask.has('how') && ask.has('be'))) && !ask.has('past'))
  );
}

/** Home's chart has this month's earlier days, for all the accounts together. */
function pastBalance(ask: Ask): ToolCall {
  const [period, ...others] = periodsOf(ask);
  const isCharted = period?.from === period?.to && others.length === 0 && ask.accounts.every(isAnyAccount);
  return period && isCharted && monthOf(period.to) === monthOf(ask.today)
    ? { tool: 'projection', day: period.to }
    : { tool: 'not-in-data', about: 'other' };
}

export const balance: Intent = (ask) => {
  if (ask.has('overview')) return [{ tool: 'balance' }, { tool: 'projection' }];
  const isResult = ask.has('net', 'closed') || (ask.has('income') && ask.has(...SPENDING));
  if (ask.has('iHad') && ask.has('howMuch') && hasAccount(ask) && !ask.has(...SPENDING, 'income'))
    return pastBalance(ask);
  if (isResult || !(ask.has('balance') || impliesBalance(ask))) return undefined;
  // "O saldo de maio" is May's result.
  const isOfMonth = ask.periods[0]?.unit === 'month' && ask.has('of') && !hasAccount(ask);
  if (isAboutPast(ask)) return isOfMonth ? undefined : pastBalance(ask);
  return hasSubject(ask)
    ? clarify('subject')
    : withAccounts(ask, 'cash', (accountIds) => ({ tool: 'balance', accountIds }));
};
