import { INTERROGATIVES } from '../cueGroups.ts';
import { is, namesAccount, type Token } from '../tokens.ts';

const isName = (token: Token | undefined) =>
  Boolean(token?.subject ?? token?.isUnknown) || namesAccount(token);
const isLink = (token: Token) =>
  is(token, 'and', 'or', 'determiner', 'without') || /^(,|d[eoa]s?)$/.test(token.text);

function opensExclusion(tokens: readonly Token[], index: number): boolean {
  if (is(tokens[index], 'except')) return true;
  if (!is(tokens[index], 'without') || (is(tokens[index], 'less') && is(tokens[index - 1], 'spend', 'buy')))
    return false;
  const next = tokens
    .slice(index + 1)
    .find((token) => !is(token, 'determiner', 'expense') && !/^(d[eoa]s?|com)$/.test(token.text));
  return isName(next) || is(next, 'instalment', 'fixedBills', 'bill');
}

function namesBefore(tokens: readonly Token[], index: number): Token[] {
  const before = tokens.slice(0, index);
  return before.slice(
    before.findLastIndex((token) => token.text === ',' || !(isName(token) || isLink(token))) + 1,
  );
}

/** The tokens that "sem", "fora" or "tirando" rule out: up to the first name, and on through a list of names. */
export function excludedTokens(tokens: readonly Token[]): Set<Token> {
  const excluded = new Set<Token>();
  let state: 'outside' | 'seeking' | 'listing' = 'outside';
  tokens.forEach((token, index) => {
    const goesOn =
      isName(token) || isLink(token) || (is(token, 'preposition') && is(tokens[index - 1], 'and'));
    const endsClause = /^[,.?]?$/.test(tokens[index + 1]?.text ?? '');
    if (is(token, 'setAside') && (endsClause || !is(token, 'except')))
      for (const name of namesBefore(tokens, index)) excluded.add(name);
    else if (opensExclusion(tokens, index)) state = 'seeking';
    else if (state === 'listing' && !goesOn) state = 'outside';
    else if (
      state === 'seeking' &&
      (/^[,.]$/.test(token.text) || (is(token, ...INTERROGATIVES) && !is(token, 'what')))
    )
      state = 'outside';
    else if (state !== 'outside') {
      excluded.add(token);
      if (isName(token) || is(token, 'alreadyOut')) state = 'listing';
    }
  });
  return excluded;
}
