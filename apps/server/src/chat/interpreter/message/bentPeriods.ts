import { textsOf } from '../text/words.ts';
import { is, isOneDay, isPeriod, type Token, type Tokens } from '../token.ts';

// The grammar reads the longest period that it knows. A word beside it may make it another one.

/** "Toda sexta", "por trimestre", "numa semana". */
const REPEATS = /^(por|tod[oa]s?|cada|numa?)$/;
/** "No meio da semana", "no dia seguinte ao Natal". */
const SHIFTS = /\b(meio|metade|meados|vespera|seguinte|anterior)$/;

/** How many tokens before a period belong to it. */
function leadOf(tokens: Tokens, at: number, period: Token): number {
  const [word, link] = [tokens[at - 2], tokens[at - 1]];
  if (!link) return 0;
  if (
    (REPEATS.test(link.text) && !/^es[st]/.test(period.text)) ||
    (/^(menos|perto d.)$/.test(link.text) && isOneDay(period))
  )
    return 1;
  if (!word || !/^(d[eoa]|ao?)$/.test(link.text)) return 0;
  // "A semana do Natal" is more than Christmas, where "o mês de maio" is just May.
  const isAround = is(word, 'vagueTime') && word.when?.unit !== period.when?.unit;
  return isAround || (SHIFTS.test(word.text) && !isPeriod(word)) ? 2 : 0;
}

/** "Mês e meio", "mês passado e esse", "semana sim, semana não", "na semana dela". */
function trailOf(tokens: Tokens, at: number, period: Token): number {
  const next = tokens[at + 1]?.text;
  const addsThis = is(tokens[at + 2], 'pointing') && (!tokens[at + 3] || is(tokens[at + 3], 'pause'));
  if (next === 'e' && (addsThis || /^mei[oa]$/.test(tokens[at + 2]?.text ?? ''))) return 2;
  return /^(sim|del[ea]s?|disso)$/.test(next ?? '') && is(period, 'vagueTime') ? 1 : 0;
}

/** Joins a period and the words that bend it into one filter that no tool has. */
export const withBentPeriods = (said: Token[]): Token[] =>
  said.reduceRight((tokens, period, at) => {
    if (!isPeriod(period) || tokens[at] !== period) return tokens;
    const start = at - leadOf(tokens, at, period);
    const parts = tokens.slice(start, at + 1 + trailOf(tokens, at, period));
    if (parts.length === 1) return tokens;
    const typed = parts.map((part) => part.typed).join(' ');
    return tokens.toSpliced(start, parts.length, {
      text: textsOf(parts).join(' '),
      typed,
      cues: ['unsupported'],
    });
  }, said);
