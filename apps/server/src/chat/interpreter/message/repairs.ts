import type { Cue } from '../lexicon.ts';
import { neighbour } from '../periods/arithmetic.ts';
import { firstBeyond, holds, is, isAccount, isPeriod, isSubject, type Token, type Tokens } from '../token.ts';

const REACH = 4;

const slotKind = ({ when, subject, accountIds, cents }: Token) =>
  [when, subject, accountIds, cents].findIndex(Boolean);

/** "Em abril, quer dizer, em maio" is May alone. */
function withoutRetractions(tokens: Token[]): Token[] {
  if (!holds(tokens, 'correction')) return tokens;
  const retracted = tokens.map((token, index) => {
    const meant = is(token, 'correction')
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
    const { period, unit } = (isUnsaid && tokens.slice(0, index).findLast(isPeriod)?.when) || {};
    const earlier = period && unit && neighbour(period, unit, -1);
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
  const advised = text === 'devo' ? tokens[index + 1] : undefined;
  return advised?.text.endsWith('r') && !is(advised, 'pay') ? ['story', 'should'] : undefined;
}

const withSensesByPlace = (tokens: Tokens): Token[] =>
  tokens.map((token, index) => {
    const cues = senseByPlace(token, index, tokens);
    return cues ? { ...token, cues } : token;
  });

/** What the speaker meant, where they took a word back, left one out or used it loosely. */
export const repaired = (tokens: Token[]): Token[] =>
  [withoutRetractions, withExcludedNamed, withEarlierPeriodNamed, withSensesByPlace].reduce(
    (said, repair) => repair(said),
    tokens,
  );
