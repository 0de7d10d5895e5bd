import type { Cue } from '../lexicon.ts';
import { neighbour } from '../periods/arithmetic.ts';
import { textsOf } from '../text/words.ts';
import { firstBeyond, holds, is, isAccount, isPeriod, isSubject, type Token, type Tokens } from '../token.ts';
import { withBentPeriods } from './bentPeriods.ts';

const REACH = 4;

const slotKind = ({ when, subject, accountIds, cents }: Token) =>
  [when, subject, accountIds, cents].findIndex(Boolean);

/** "Eu digo que" corrects nothing, and the "não" of "ontem não anteontem" does. */
const corrects = (token: Token, index: number, tokens: Tokens) =>
  is(token, 'not')
    ? isPeriod(tokens[index - 1]) && isPeriod(tokens[index + 1])
    : is(token, 'correction') && !is(tokens[index + 1], 'than');

/** "Em abril, quer dizer, em maio" is May alone. */
function withoutRetractions(tokens: Token[]): Token[] {
  if (!holds(tokens, 'correction', 'not')) return tokens;
  const retracted = tokens.map((token, index) => {
    const meant = corrects(token, index, tokens)
      ? tokens.slice(index + 1, index + 1 + REACH).find((next) => slotKind(next) >= 0)
      : undefined;
    const said = tokens.slice(Math.max(0, index - REACH), index);
    return meant && said.findLast((other) => slotKind(other) === slotKind(meant));
  });
  return tokens.filter((token) => !retracted.includes(token));
}

/** The names that a pronoun stands for: the last one named, or the last list of them. */
function antecedents(pronoun: Token, said: Tokens): Token[] {
  const isName = (token: Token) => isSubject(token) || (isAccount(token) && token.accountWord !== 'cash');
  // In "compro na Amazon pro salão", the salon is only what the purchases are for.
  const isPurpose = (index: number) => is(said[index - 1], 'to') && isSubject(said[index - 2]);
  const end = said.findLastIndex((token, index) => isName(token) && !isPurpose(index)) + 1;
  const isListed = (token: Token) => isName(token) || is(token, 'and', 'article');
  // "O aluguel é 1.800 e o condomínio 600. Fora isso" leaves out both.
  const opens = said.slice(0, end).findLastIndex(({ text }) => text === '.');
  const told = said.filter(
    (token, index) =>
      index > opens && index < end && (isSubject(token) ? !isPurpose(index) : is(token, 'and')),
  );
  if (pronoun.text === 'isso' && holds(told, 'and') && isSubject(told[0]))
    return told.map((token) => ({ ...token }));
  const isPlural = is(pronoun, 'both') || pronoun.text.endsWith('s');
  const start = isPlural ? said.slice(0, end).findLastIndex((token) => !isListed(token)) + 1 : end - 1;
  return said.slice(Math.max(0, start), end).map((token) => ({ ...token }));
}

/** "O aluguel é o que mais pesa, mas quero ver sem ele" leaves out the rent. */
function withExcludedNamed(tokens: Token[]): Token[] {
  if (!holds(tokens, 'that', 'both')) return tokens;
  return tokens.flatMap((token, index) => {
    const isRuledOut = is(tokens[index - 1], 'without', 'except') || is(tokens[index + 1], 'setAside');
    const isPronoun = is(token, 'that') || (is(token, 'both') && !isAccount(tokens[index + 1]));
    const named = isRuledOut && isPronoun ? antecedents(token, tokens.slice(0, index)) : [];
    return named.length > 0 ? named : token;
  });
}

/** "Esse mês ou no passado?" leaves the second unit unsaid. */
function withEarlierPeriodNamed(tokens: Tokens): Token[] {
  return tokens.map((token, index) => {
    const isUnsaid = is(token, 'before') && !isPeriod(token) && token.text !== 'antes disso';
    const named = isUnsaid ? tokens.slice(0, index).findLast(isPeriod) : undefined;
    const { period, unit } = named?.when ?? {};
    const steps = named?.text.includes('retrasad') && token.text.includes('passad') ? 1 : -1;
    const earlier = period && unit && neighbour(period, unit, steps);
    return earlier ? { ...token, cues: [], when: { period: earlier, ahead: earlier, unit } } : token;
  });
}

/** The cues of a word whose place gives it another sense. */
function senseByPlace({ text }: Token, index: number, tokens: Tokens): Cue[] | undefined {
  const next = () => firstBeyond(tokens.slice(index + 1), 'determiner', 'preposition');
  const opensClause = () => index === 0 || is(tokens[index - 1], 'pause', 'and');
  // "Em relação a compras" compares nothing, and "descontado o aluguel" excludes.
  if (text === 'em relacao' && opensClause() && (isSubject(next()) || is(next(), 'shopping')))
    return ['preposition', 'with'];
  if (/^(descontad|tirad|retirad|abatid)/.test(text) && opensClause()) return ['except'];
  // "O número de maio" counts nothing, and "que roupa devo usar?" owes nothing.
  if (text === 'numero de' && isPeriod(next())) return ['total'];
  // "Quanto gastei a mais?" asks for a change.
  if (
    /^(mais|menos)$/.test(text) &&
    tokens[index - 1]?.text === 'a' &&
    is(tokens[index - 2], 'spend', 'income')
  )
    return holds(tokens.slice(index), 'than') ? undefined : ['change'];
  if (/^(pior|maior)$/.test(text) && tokens[index + 1]?.text === 'mes') return ['more', 'byMonth'];
  const advised = text === 'devo' ? tokens[index + 1] : undefined;
  return advised?.text.endsWith('r') && !is(advised, 'pay') ? ['story', 'should'] : undefined;
}

const withSensesByPlace = (tokens: Tokens): Token[] =>
  tokens.map((token, index) => {
    const cues = senseByPlace(token, index, tokens);
    return cues ? { ...token, cues } : token;
  });

/** In "quanto pago hoje?" and "por mês hoje", "hoje" is "these days". */
const withoutNowadays = (tokens: Token[]): Token[] =>
  tokens.filter(({ text }, at) => {
    if (text !== 'hoje') return true;
    const around = textsOf(tokens.slice(Math.max(0, at - 2), at + 3)).join(' ');
    return !is(tokens[at - 1], 'perMonth') && !/(quanto|eu) pago hoje|hoje eu pago/.test(around);
  });

/** What the speaker meant, where they took a word back, left one out or used it loosely. */
export const repaired = (tokens: Token[]): Token[] =>
  [
    withoutRetractions,
    withExcludedNamed,
    withEarlierPeriodNamed,
    withSensesByPlace,
    withoutNowadays,
    withBentPeriods,
  ].reduce((said, repair) => repair(said), tokens);
