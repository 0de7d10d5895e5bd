import { INTERROGATIVES } from '../cueGroups.ts';
import type { Cue } from '../lexicon.ts';
import { firstBeyond, holds, is, isAccount, isPeriod, isSubject, type Token, type Tokens } from '../token.ts';

/** "Fora *o que gastei no* mercado". */
const RELATIVE_CLAUSE: Cue[] = ['what', 'filler', 'be', 'spend', 'preposition'];

const isName = (token: Token | undefined) => isSubject(token) || isAccount(token) || is(token, 'unknown');
const isLink = (token: Token) => is(token, 'and', 'or', 'determiner', 'without', 'of') || token.text === ',';

/** What an opening word governs: up to the first name, and on through a list of names. */
function scopeOf(tokens: Tokens, opensAt: (index: number) => boolean): Token[] {
  let state: 'outside' | 'seeking' | 'listing' = 'outside';
  return tokens.filter((token, index) => {
    if (opensAt(index)) return void (state = 'seeking');
    const goesOn =
      isName(token) || isLink(token) || (is(token, 'preposition') && is(tokens[index - 1], 'and'));
    const breaksOff = is(token, 'pause') || (is(token, ...INTERROGATIVES) && !is(token, 'what'));
    if ((state === 'listing' && !goesOn) || (state === 'seeking' && breaksOff)) state = 'outside';
    if (state === 'seeking' && (isName(token) || is(token, 'alreadyOut'))) state = 'listing';
    return state !== 'outside';
  });
}

/** "Aluguel não conta" sets the rent aside, and "não conta o aluguel" opens an exclusion. */
const setsAside = (tokens: Tokens, index: number) =>
  is(tokens[index], 'setAside') && (!is(tokens[index], 'except') || is(tokens[index + 1], 'pause'));

function opensExclusion(tokens: Tokens, index: number): boolean {
  if (is(tokens[index], 'except')) return !setsAside(tokens, index);
  const isComparative =
    is(tokens[index], 'less') &&
    (is(tokens[index - 1], 'spend', 'buy', 'article') ||
      tokens.slice(index).some(({ text }) => text === 'do que'));
  if (!is(tokens[index], 'without') || isComparative) return false;
  const next = firstBeyond(
    tokens.slice(index + 1),
    'determiner',
    'expense',
    'of',
    'with',
    ...(is(tokens[index + 1], 'what') ? RELATIVE_CLAUSE : []),
  );
  return (
    isName(next) ||
    (isPeriod(next) && is(tokens[index - 1], 'pause')) ||
    is(next, 'instalment', 'fixedBills', 'bill')
  );
}

function namesBefore(tokens: Tokens, index: number): Token[] {
  const before = tokens.slice(0, index);
  return before.slice(
    before.findLastIndex((token) => is(token, 'pause') || !(isName(token) || isLink(token))) + 1,
  );
}

/** The tokens that "sem", "fora", "tirando" or "à parte" rule out. */
export function excludedTokens(tokens: Tokens): Set<Token> {
  if (!holds(tokens, 'except', 'without', 'setAside')) return new Set();
  const setAside = tokens.flatMap((_, index) => (setsAside(tokens, index) ? namesBefore(tokens, index) : []));
  return new Set(
    [...scopeOf(tokens, (index) => opensExclusion(tokens, index)), ...setAside].filter(
      (token) => !is(token, 'pause'),
    ),
  );
}

/** "Incluindo o aluguel" narrows nothing. Beside another subject ("lazer, incluindo bar") it widens that one. */
export function mereInclusions(tokens: Tokens): Token[] {
  // "Assinaturas, tipo Netflix" gives an example.
  const examples = tokens.filter(
    (token, index) =>
      isSubject(token) && tokens[index - 1]?.text === 'tipo' && tokens.slice(0, index).some(isSubject),
  );
  if (!holds(tokens, 'including')) return examples;
  const included = scopeOf(tokens, (index) => is(tokens[index], 'including'));
  const widens = tokens.some((token) => isSubject(token) && !included.includes(token));
  return [...examples, ...included.filter((token) => isAccount(token) || (isSubject(token) && !widens))];
}
