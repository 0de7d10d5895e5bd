import { groupBy } from '@pfa/core/collections';

const SOUNDS: [RegExp, string][] = [
  [/ch|sh/g, 'x'],
  [/(?<![ln])h/g, ''],
  [/y/g, 'i'],
  [/w/g, 'u'],
  [/s?c(?=[ei])|z|(?<=n)c(?=a$)|c(?=ao$|oes$|amento)/g, 's'],
  [/qu(?=[ei])|[qk]/g, 'c'],
  [/g(?=[ei])/g, 'j'],
  [/m(?![aeiou])/g, 'n'],
  [/(?<=[aeio])l(?![aeiouh])/g, 'u'],
  [/(.)\1/g, '$1'],
  [/o(?=s?$)/g, 'u'],
  [/e(?=s?$)/g, 'i'],
];

/** Equal for spellings that sound the same: "farmasia" and "farmacia". */
const soundOf = (word: string): string =>
  SOUNDS.reduce((sound, [letters, same]) => sound.replace(letters, same), word);

/** "Vera" and "gata" are likely words; "sldo" is not. */
const PLAUSIBLE_SHORT_WORD = /^([^aeiou][aeiou]){2}$/;
const LONG_WORD = 9;
const KEY_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
const isNearKey = (a: string, b: string) =>
  KEY_ROWS.some((row) => row.includes(a + b) || row.includes(b + a));
const isNearVowel = (a: string, b: string) => /^(ei|ie|ou|uo)$/.test(a + b);
const without = (word: string, index: number) => word.slice(0, index) + word.slice(index + 1);
const innerPlaces = (word: string) => Array.from({ length: word.length - 1 }, (_, index) => index + 1);

const shorteningsOf = (word: string) => [word, ...innerPlaces(word).map((at) => without(word, at))];

const swapsOf = (word: string) =>
  innerPlaces(word).map(
    (at) => word.slice(0, at - 1) + word.charAt(at) + word.charAt(at - 1) + word.slice(at + 1),
  );

/** One letter dropped, added or mistyped. An ending is left alone, since another ending is another word. */
function isSlip(typed: string, word: string): boolean {
  let at = 0;
  while (typed[at] === word[at]) at += 1;
  if (typed.length < word.length)
    return without(word, at) === typed && (at < typed.length || word.length > 6);
  if (typed.length > word.length)
    return without(typed, at) === word && (at < word.length || (word.length > 5 && !/[iurm]$/.test(typed)));
  const [wrong, right] = [typed.charAt(at), word.charAt(at)];
  const isNear = isNearKey(wrong, right) || isNearVowel(wrong, right);
  return isNear && word.length > 5 && without(typed, at) === without(word, at);
}

/**
 * Corrects a word to a known one. Any known word may be reached by sound or by two swapped letters; the looser
 * slips lead only to `keywords`, so that a name that nobody knows never turns into a word that would be ignored.
 */
export function spellerOf(keywords: readonly string[], others: readonly string[]) {
  const known = new Set([...keywords, ...others]);
  const bySound = groupBy(known, soundOf);
  const indexBy = (least: number, keyOf: (word: string) => string) => {
    const words = [...new Set(keywords)].filter((word) => word.length >= least);
    return groupBy(
      words.flatMap((word) => shorteningsOf(keyOf(word)).map((key) => ({ key, word }))),
      ({ key }) => key,
    );
  };
  const byShortening = indexBy(5, (word) => word);
  const byShortenedSound = indexBy(LONG_WORD, soundOf);

  function slipOf(typed: string): string | undefined {
    if (PLAUSIBLE_SHORT_WORD.test(typed)) return undefined;
    const keys = shorteningsOf(typed);
    return keys.flatMap((key) => byShortening.get(key) ?? []).find(({ word }) => isSlip(typed, word))?.word;
  }

  /** A long word is seldom one sound away from another, so any one slip will do: "condominho". */
  function byLongSound(typed: string): string | undefined {
    const keys = typed.length >= LONG_WORD ? shorteningsOf(soundOf(typed)) : [];
    return keys
      .flatMap((key) => byShortenedSound.get(key) ?? [])
      .find(({ word }) => word.at(-1) === typed.at(-1))?.word;
  }

  return (typed: string): string | undefined => {
    if (known.has(typed) || typed.length < 3 || typed.length > 20 || /\d/.test(typed)) return typed;
    // Without its cedilla, the "ç" of "março" looks like a hard "c".
    const bySame = (bySound.get(soundOf(typed)) ??
      bySound.get(soundOf(typed.replace(/(?<=.)ss?(?=[aou])/, 'c'))))?.[0];
    if (bySame || typed.length < 4) return bySame;
    const singular = typed.length > 4 ? [typed.replace(/s$/, '')] : [];
    return (
      [...singular, ...swapsOf(typed)].find((other) => known.has(other)) ??
      slipOf(typed) ??
      byLongSound(typed)
    );
  };
}
