import type { Cents } from '@pfa/core/money';
import { holds, is, type Token, type Tokens } from '../token.ts';

export interface Price {
  cents?: Cents;
  instalments?: number;
}

const MOST_INSTALMENTS = 72;
const MOST_CENTS = 100_000_000_000;

/** The token's number, when it is a whole one from 1 to `most`. */
export function countOf(token: Token | undefined, most = MOST_INSTALMENTS): number | undefined {
  const count = (token?.cents ?? 0) / 100;
  return Number.isInteger(count) && count >= 1 && count <= most ? count : undefined;
}

/** The number in "os 3 maiores" or "top 5". */
export const rowCountIn = (tokens: Tokens): Token | undefined =>
  tokens.find(
    (token, index) =>
      countOf(token) &&
      holds(
        tokens.slice(Math.max(0, index - 1), index + 2),
        'largest',
        'smallest',
        'latest',
        'byCategory',
        'item',
        'expense',
      ),
  );

/** "2 mil em 10x" and "10x de 200" are one price. Of several numbers, the one with a currency or else the largest. */
export function priceIn(tokens: Tokens): Price {
  const at = tokens.findIndex((token, index) => {
    const unit = tokens[index + 1];
    return countOf(token) && (is(unit, 'versus', 'times', 'instalment') || unit?.text === 'meses');
  });
  const instalments = countOf(tokens[at]);
  const numbers = tokens.flatMap(({ cents }, index) =>
    cents && cents <= MOST_CENTS && index !== at ? [{ cents, index }] : [],
  );
  const priced = numbers.filter(
    ({ index }) => is(tokens[index - 1], 'currency') || is(tokens[index + 1], 'currency'),
  );
  const [price] = (priced.length > 0 ? priced : numbers).toSorted((a, b) => b.cents - a.cents);
  if (!price || !instalments) return { cents: price?.cents, instalments };
  const followsCount = is(tokens[at + 2], 'of') && price.index > at && price.index <= at + 4;
  const isEach = followsCount || holds(tokens.slice(price.index, price.index + 3), 'perMonth');
  return { cents: Math.min(MOST_CENTS, price.cents * (isEach ? instalments : 1)), instalments };
}
