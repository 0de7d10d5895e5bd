import { createHash } from 'node:crypto';

export interface Random {
  /** A whole number, both ends included. */
  between(low: number, high: number): number;
  pick<T>(options: readonly [T, ...T[]]): T;
}

/** The same seed always gives the same draws (a Lehmer generator). */
export function seeded(seed: string): Random {
  const MODULUS = 2 ** 31 - 1;
  let state = (createHash('sha1').update(seed).digest().readUInt32BE() % (MODULUS - 1)) + 1;
  const between = (low: number, high: number) => {
    state = (state * 48271) % MODULUS;
    return low + Math.floor((state / MODULUS) * (high - low + 1));
  };
  return { between, pick: (options) => options[between(0, options.length - 1)] ?? options[0] };
}

export function memoised<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    const value = known.get(key) ?? compute(key);
    known.set(key, value);
    return value;
  };
}
