import { CARD_MATTERS } from '../cueGroups.ts';
import type { Cue } from '../lexicon.ts';
import type { Question } from '../message/questions.ts';
import { neighbour } from '../periods/arithmetic.ts';
import {
  holds,
  is,
  isOneDay,
  isPeriod,
  isSlot,
  isSubject,
  leadTo,
  type Token,
  type Tokens,
} from '../token.ts';
import { asOneClause, nearest, type Story } from './pointing.ts';

// prettier-ignore
const UNDATED: Cue[] = [
  ...CARD_MATTERS, 'balance', 'have', 'remaining', 'instalment', 'can', 'budget', 'latest', 'average', 'forecast',
  'perMonth', 'habit',
];

const isNamedMonth = (token: Token) => token.when?.unit === 'month' && !is(token, 'vagueTime', 'thisMonth');

/** After a story about May, "no mês anterior" is April. */
function besideMonth(token: Token, month: Token): Token | undefined {
  const told = month.when?.period;
  if (!told || !token.text.startsWith('mes ') || !is(token, 'before', 'after')) return undefined;
  const period = neighbour(told, 'month', is(token, 'before') ? -1 : 1);
  return { ...token, cues: [], when: { period, ahead: period, unit: 'month' } };
}

/** After "em abril mal saí de casa", "nesse mês" and "no mês todo" are April. */
export function withMonthOfStory(own: Tokens, story: Story): Tokens {
  const month = story.flat().find(isNamedMonth);
  const mayPointBack = ({ text }: Token) => /^([nd]esse )?mes$/.test(text);
  const isByName = month && !month.text.startsWith('mes ');
  if (!isByName || !holds(own, 'past')) return own;
  return own.map((token) => (mayPointBack(token) ? month : (besideMonth(token, month) ?? token)));
}

/** "Do dia 1 ao 5" and "caiu em relação a abril?" each want one more month. */
function lacksMonth(asked: Tokens): boolean {
  const [only, ...others] = asked.filter(isPeriod);
  if (!only?.when || others.length > 0) return false;
  if (only.when.inMonth) return !only.when.isEnd && !holds(asked, ...UNDATED);
  return (
    isNamedMonth(only) &&
    (holds(asked, 'compare') || (holds(asked, 'comparative') && holds(asked, 'than'))) &&
    asked.filter(isSubject).length < 2
  );
}

/** "Naquela semana" can't be the story's single day, nor "naquele mês". */
const fits = ({ text }: Token, period: Token) =>
  text.endsWith(' mes') ? period.when?.unit === 'month' : !(/ (semana|ano)$/.test(text) && isOneDay(period));

const OCCASION = /\b(ferias|feriad\w+|ultim.s (dias|semanas)|esses dias|outro dia|verao|inverno)$/;

/** "Quero ver o mês seguinte", "foi nas férias" and "depois disso desandou" date a question in a way that can't be lent. */
export function isDatedVaguely({ tokens: own, chosen, added }: Question, story: Story): boolean {
  if (chosen.periods || own.some(isPeriod)) return false;
  if (holds(added.flat(), 'vagueTime') && holds(own, 'howMuch', 'howMany', 'average')) return true;
  const dates = (token: Token, at: number, clause: Tokens) =>
    !isPeriod(token) &&
    (is(token, 'before', 'after', 'sinceThen') ||
      (is(leadTo(clause, at), 'at') && OCCASION.test(token.text)));
  return (
    holds(own, 'howMuch', 'howMany') &&
    !holds(own, 'present', ...UNDATED) &&
    story.some((clause) => clause.some(dates))
  );
}

/** A story's single day ("ontem levei um susto") dates the question only when the question leans on the story. */
export function lentPeriods(asked: Tokens, story: Story, leans: boolean): Token[] {
  const asksWhatWasLeft =
    holds(asked, 'leftOver') && !asked.some(isSlot) && !holds(asked, 'still', 'budget', 'future');
  if (lacksMonth(asked) || (asksWhatWasLeft && !holds(asked, 'thatTime')))
    return nearest(story, isNamedMonth);
  if (asked.some(isPeriod) || holds(asked, 'allTime')) return [];
  const pointer = asked.find((token) => is(token, 'thatTime'));
  if (pointer) return nearest(story, (token) => isPeriod(token) && fits(pointer, token));
  if (asked.some(({ text }) => /^ate (agora|aqui)$/.test(text)))
    return nearest(story, ({ when }) => when?.unit !== undefined);
  const isUsable = ({ when, cues }: Token) =>
    when !== undefined && !when.isEnd && !is({ cues }, 'vagueTime') && (leans || when.unit !== undefined);
  const isUndated = holds(asked, ...UNDATED) || (holds(asked, 'future') && !holds(asked, 'past'));
  return isUndated ? [] : nearest(holds(asked, 'both') ? asOneClause(story) : story, isUsable);
}
