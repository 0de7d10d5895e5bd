import { ascending } from '@pfa/core/collections';
import { distinct, isSame } from '../distinct.ts';
import { joined } from '../periods/arithmetic.ts';
import { holds, is, isOneDay, isPeriod, type Token, type Tokens } from '../token.ts';
import { areToldApart, type Story } from './pointing.ts';
import type { Rivals } from './rivals.ts';

/** An option that the story doesn't word itself. */
const option = (typed: string): Token => ({ text: typed, typed, cues: [] });
export const THIS_MONTH = option('este mês');

/** Days that are named one by one may be the ends of a stretch, or only some of it. */
function ofSeveral(lent: Tokens, story: Story): Tokens {
  const periods = distinct(lent.map(({ when }) => when?.period ?? undefined));
  const days = story
    .flat()
    .filter(isOneDay)
    .sort(ascending(({ when }) => when?.period?.from ?? ''));
  if (!lent.every(isOneDay)) return areToldApart(lent, story) ? lent : [];
  if (joined(periods) && days.every((day) => lent.includes(day)) && !areToldApart(lent, story)) return [];
  return [option(`${days[0]?.typed} até ${days.at(-1)?.typed}`), ...days];
}

/** "Comecei a usar o Ipê em abril" and "faz três meses que..." may ask about then, or about ever since. */
function everSince(only: Token, story: Story): Token | undefined {
  if (/^(faz|ha) /.test(only.text))
    return isOneDay(only) ? undefined : option(only.typed.replace(/^\S+/, 'últimos'));
  const begins = (clause: Tokens) =>
    isOneDay(only)
      ? clause.includes(only) && clause.at(-2)?.text === 'dias' && clause.at(-1)?.text === 'depois'
      : holds(clause, 'begins') && (clause.includes(only) || holds(clause, 'unsupported'));
  const isNamed = only.when?.unit !== undefined || isOneDay(only);
  const isRunning = is(only, 'vagueTime') || /^[nd]?es[st][ea] /.test(only.text);
  return isNamed && !isRunning && story.some(begins) ? option(`desde ${only.typed}`) : undefined;
}

/** A single day is told in passing beside a month, and "o mês anterior" may count from the story's own. */
function differs(token: Token, only: Token): boolean {
  if (!token.when?.period || token === only || is(token, 'vagueTime')) return false;
  if (holds([token, only], 'before')) return true;
  return (isOneDay(only) || !isOneDay(token)) && !isSame(token.when.period, only.when?.period);
}

/** "Em março gastei horrores, em abril me segurei. Quanto foi de restaurante?" */
export const ofPeriods: Rivals = (own, { periods, subjects }, story) => {
  const lent = periods.filter(isPeriod);
  const [only] = lent;
  if (!only || own.some(isPeriod) || holds(own, 'both', 'compare', 'change', 'comparative')) return [];
  if (lent.length > 1) return ofSeveral(lent, story);
  const since = everSince(only, story);
  if (holds(own, 'thatTime')) return since && /^(faz|ha) /.test(only.text) ? [only, since] : [];
  if (since) return [only, since];
  // "Ontem vi um vídeo sobre assinaturas. Quanto eu gasto com isso?" asks in the present.
  const asksOfHabit = own.some(({ text }) => /^(gasto|pago)$/.test(text)) && !holds(own, 'past');
  if (isOneDay(only) && subjects.length > 0 && asksOfHabit) return [only, THIS_MONTH];
  const others = story.flat().filter((token) => differs(token, only));
  return others.length > 0 ? [only, ...others] : [];
};
