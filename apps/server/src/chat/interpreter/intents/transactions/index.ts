import { addMonths, firstDayOf, monthOf } from '@pfa/core/calendar';
import type { Subject } from '@pfa/core/contracts/selection';
import type { Measure } from '../../../calls.ts';
import {
  clarify,
  firstReading,
  hasAccount,
  hasPeriod,
  hasSubject,
  namesCard,
  periodsOf,
  withAccounts,
  type Ask,
  type Intent,
} from '../../ask.ts';
import { FLOWS, SHAPES, SPENDING } from '../../cueGroups.ts';
import { isSame } from '../../distinct.ts';
import { joined } from '../../periods/arithmetic.ts';
import { isAnyAccount } from '../../slots/accounts.ts';
import { isSalary, unionOf } from '../../slots/subjects.ts';
import { is, isAccount, isPeriod, isSubject } from '../../token.ts';
import { average } from './average.ts';
import { breakdown } from './breakdown.ts';
import { comparison, weighsAgainst } from './comparison.ts';
import { count, find } from './rows.ts';

const SHAPES_IN_ORDER = [average, comparison, breakdown, count, find];

function isAboutTransactions(ask: Ask): boolean {
  if (ask.has(...FLOWS, 'item', 'willRemain') || hasSubject(ask) || ask.excluded.length > 0) return true;
  if (ask.has(...SHAPES, 'where') && ask.has('money', 'byCategory', 'share', 'list', 'average')) return true;
  if (ask.has('onWhat') && ask.has('money')) return true;
  const named = ask.periods.length + ask.accounts.length;
  return (
    (named > 0 && (ask.has('howMuch', 'total', 'red', 'where', ...SHAPES) || weighsAgainst(ask))) ||
    (named > 1 && hasPeriod(ask))
  );
}

const ALSO_OF_INCOME = ['salario', 'transferencias', 'outros'];

const isOnlySpent = ({ kinds, categories }: Subject) =>
  kinds !== undefined || categories?.some((id) => !ALSO_OF_INCOME.includes(id));

function measureOf(ask: Ask): Measure {
  if (ask.has('outlay') && ask.excluded.length > 0 && !ask.has('income')) return 'spending';
  if (ask.has('iSaved') && (ask.has('compare', 'than') || hasSubject(ask))) return 'spending';
  // "Quanto da minha renda vai pra moradia?"
  if (ask.has('to', 'future') && ask.subjects.some(isOnlySpent)) return 'spending';
  // Salary "cai" on the account, but so does a charge on a card, and spending that shrinks.
  const isCharge =
    ask.has('fell') &&
    (namesCard(ask) || ask.has('expense', 'outlay') || ask.tokens.some(({ within }) => within));
  const receives =
    (ask.has('income') && !isCharge) ||
    (ask.subjects.some(isSalary) && !ask.has('spend', 'where', 'share', 'byCategory', 'what'));
  const isOfSalary = ask.tokens.some(
    ({ subject }, at) => subject && isSalary(subject) && ask.tokens[at - 1]?.text === 'de',
  );
  if (isOfSalary && !ask.has('iSpent', 'expense', 'leftOver')) return 'income';
  if (
    ask.has('net', 'leftOver', 'willRemain', 'red', 'closed', 'balance') ||
    (receives && ask.has(...SPENDING))
  )
    return 'net';
  return receives ? 'income' : 'spending';
}

/** "Quanto está a gasolina?" is about prices out there, and "quanto está o Uber este mês?" about the user. */
const asksMarketPrice = (ask: Ask) =>
  ask.has('present') &&
  !ask.has('mine', 'expense', 'of') &&
  ask.tokens.some(({ subject }) => subject && !subject.merchants) &&
  periodsOf(ask).every(({ from }) => from === ask.today);

/** The sum is the default reading, but not of a question that shows signs of asking for something else. */
function asksForSum(ask: Ask): boolean {
  if (ask.has('save')) return ask.has('leftOver');
  if (ask.has('forecast')) return ask.has('past');
  if (ask.has('define', 'toReceive', 'can', 'should') || (ask.has('future') && ask.has('toSpend')))
    return ask.has('howMuch') && ask.has('iSpent');
  const asksOtherThing =
    (ask.has('what', 'why', 'where', 'how') || is(ask.tokens[0], 'than')) &&
    ask.has('story', 'unknown') &&
    !ask.has('howMuch', 'total', 'past', 'be');

  if (asksMarketPrice(ask) || asksOtherThing) return false;
  // An unknown verb leaves open whether money came or went: "quanto abocanhei em março?".
  if (ask.has('howMuch', 'total')) return ask.has(...FLOWS) || hasSubject(ask) || !ask.has('unknownVerb');
  if (ask.has('red', ...FLOWS))
    return ask.has('iSpent', 'tell') || !ask.has('unknown', 'unknownVerb', 'order', 'act', 'move');
  if (ask.has('act', 'buy', 'future', 'why')) return false;
  const isTerse = !ask.has('story', 'unknown', 'how', 'which', 'what', 'where', 'order', 'move');
  return isTerse || (ask.has('how') && ask.has('be')) || (hasAccount(ask) && ask.has('tell'));
}

/** "Uber em maio e iFood em abril" gives each subject a filter of its own, which one call can't hold. */
function pairsFilters({ tokens, subjects, periods, accounts }: Ask): boolean {
  const between = tokens.slice(tokens.findIndex(isSubject), tokens.findLastIndex(isSubject));
  return (
    subjects.length > 1 &&
    ((periods.length > 1 && between.some(isPeriod)) || (accounts.length > 1 && between.some(isAccount)))
  );
}

/** In June, "quanto tem pra julho?" is not about last year's July. */
const mayMeanNextMonth = (ask: Ask) =>
  !ask.has('past', 'iSpent', 'closed') &&
  ask.periods.some(
    ({ unit, ahead }) => unit === 'month' && ahead?.from === firstDayOf(addMonths(monthOf(ask.today), 1)),
  );

/** Spending, income or their difference: a sum, unless the question takes another shape. */
export const transactions: Intent = (asked) => {
  if (!isAboutTransactions(asked)) return undefined;
  if (asked.periods.some(({ period }) => !period || period.from > asked.today) || mayMeanNextMonth(asked))
    return clarify('period');
  const measure = measureOf(asked);
  const ask = {
    ...asked,
    subjects: asked.subjects.filter((subject) => measure === 'income' || !isSalary(subject)),
  };
  const isRunTogether = ask.has('income') && ask.has('iPaid') && !ask.has('and', 'or', 'than', 'comparative');
  if (
    measure === 'net' &&
    (hasSubject(ask) || isRunTogether || (ask.has('leftOver') && ask.excluded.some(isOnlySpent)))
  )
    return clarify('unclear');
  // Cards and kinds of merchant hold only what is spent: no income is "de escola".
  if (measure === 'income' && (namesCard(ask) || ask.subjects.some(isOnlySpent))) return clarify('unclear');
  if (measure === 'spending' && hasSubject(asked) && !hasSubject(ask) && asked.has('with'))
    return clarify('subject');
  // Moves to one's own savings are neither spending nor income, so any sum of them would mislead.
  const isSaving =
    ask.accounts.some(({ word }) => word === 'savings') && (measure === 'net' || ask.has('to'));
  const contradicts = ask.subjects.some((subject) => ask.excluded.some((other) => isSame(subject, other)));
  if (isSaving || contradicts || pairsFilters(ask)) return clarify('unclear');
  return withAccounts(ask, undefined, (accountIds) => {
    const base = {
      measure,
      period: joined(periodsOf(ask)),
      include: unionOf(ask.subjects),
      exclude: unionOf(ask.excluded),
      // The result "das minhas contas" is that of everything, cards included.
      accountIds: measure === 'net' && ask.accounts.every(isAnyAccount) ? undefined : accountIds,
    };
    return (
      firstReading(SHAPES_IN_ORDER, ask, base) ??
      (asksForSum(ask) ? { tool: 'total', ...base } : clarify('unclear'))
    );
  });
};
