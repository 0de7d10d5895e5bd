import { isDeepStrictEqual } from 'node:util';

/** Plain data without gaps and without repeats, compared by value. Keys whose value is undefined go too. */
export function distinct<T>(items: readonly (T | undefined)[]): T[] {
  const texts = items.filter((item) => item !== undefined).map((item) => JSON.stringify(item));
  return texts.filter((json, at) => texts.indexOf(json) === at).map((json) => JSON.parse(json) as T);
}

/** Whatever the order of the keys: a stored call comes back from the database reordered. */
export const isSame = <T>(first: T, second: T): boolean =>
  isDeepStrictEqual(distinct([first]), distinct([second]));
