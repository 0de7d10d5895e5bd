import type { Cents } from '@pfa/core/money';
import { is, type Token } from '../tokens.ts';

export interface Price {
  cents?: Cents;
  instalments?: number;
}

const MOST_INSTALMENTS = 72;
const MOST_CENTS = 100_000_000_000;

const countsInstalments = (token: Token, next: Token | undefined) =>
  token.cents !== undefined &&
  token.cents % 100 === 0 &&
  token.cents <= MOST_INSTALMENTS * 100 &&
  (next?.text === 'x' || next?.text === 'meses' || is(next, 'times', 'instalment'));

/** "2 mil em 10x" and "10x de 200" are one price. Of several numbers, the one with a currency or else the largest. */
export function priceIn(tokens: readonly Token[]): Price {
  const at = tokens.findIndex((token, index) => countsInstalments(token, tokens[index + 1]));
  const instalments = (tokens[at]?.cents ?? 0) / 100 || undefined;
  const numbers = tokens.flatMap(({ cents }, index) =>
    cents && cents <= MOST_CENTS && index !== at ? [{ cents, index }] : [],
  );
  const priced = numbers.filter(
    ({ index }) => is(tokens[index - 1], 'currency') || is(tokens[index + 1], 'currency'),
  );
  const [price] = (priced.length > 0 ? priced : numbers).toSorted((a, b) => b.cents - a.cents);
  if (!price) return { instalments };
  const isEach =
    (tokens[at + 2]?.text === 'de' && price.index > at && price.index <= at + 4) ||
    tokens.slice(price.index, price.index + 3).some((token) => is(token, 'perMonth'));
  return { cents: Math.min(MOST_CENTS, price.cents * (isEach ? (instalments ?? 1) : 1)), instalments };
}
