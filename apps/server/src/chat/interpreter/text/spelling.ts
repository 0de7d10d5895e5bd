import { groupBy } from '@pfa/core/collections';

const SOUNDS: [RegExp, string][] = [
  [/([lm])\1/g, '$1'],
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

/** No Portuguese word ends like this, so the slip may be in the last letter. */
const BROKEN_ENDING = /[^aeioulmrsz]$/;

/** One letter dropped, added or mistyped. A sound ending is left alone, since another ending is another word. */
function isSlip(typed: string, word: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at += 1;
  const isBroken = BROKEN_ENDING.test(typed);
  if (typed.length < word.length)
    return without(word, at) === typed && (at < typed.length || word.length > 6 || isBroken);
  if (typed.length > word.length)
    return (
      without(typed, at) === word &&
      (at < word.length || isBroken || (word.length > 5 && !/[iurm]$/.test(typed)))
    );
  const [wrong, right] = [typed.charAt(at), word.charAt(at)];
  const isNear = isNearKey(wrong, right) || isNearVowel(wrong, right);
  return isNear && (word.length > 5 || isBroken) && without(typed, at) === without(word, at);
}

/** Every way to drop, swap or miss one letter after the first. */
function typosOf(word: string): string[] {
  const missed = innerPlaces(word).flatMap((at) =>
    [...KEY_ROWS.join('')]
      .filter((key) => isNearKey(key, word.charAt(at)))
      .map((key) => word.slice(0, at) + key + word.slice(at + 1)),
  );
  return [...shorteningsOf(word), ...swapsOf(word), ...missed];
}

function indexByShortening(words: readonly string[], least: number, keyOf = (word: string) => word) {
  const long = [...new Set(words)].filter((word) => word.length >= least);
  const index = groupBy(
    long.flatMap((word) => shorteningsOf(keyOf(word)).map((key) => ({ key, word }))),
    ({ key }) => key,
  );
  return (typed: string) =>
    shorteningsOf(keyOf(typed))
      .flatMap((key) => index.get(key) ?? [])
      .map(({ word }) => word);
}

interface KnownWords {
  /** So frequent that any one slip leads to them, however short they are. The earlier word wins. */
  commonest: readonly string[];
  /** Reached by a dropped, added or mistyped letter. */
  keywords: readonly string[];
  /** Reached only by sound or by swapped letters, so that an unknown name seldom turns into a word that is ignored. */
  others: readonly string[];
  /** Left as typed, and never the result of a correction. */
  literal?: readonly string[];
}

/** Gives the known word that was meant, if any. */
export function spellerOf({
  commonest,
  keywords,
  others,
  literal = [],
}: KnownWords): (typed: string) => string | undefined {
  const known = new Set([...commonest, ...keywords, ...others]);
  const asTyped = new Set([...known, ...literal]);
  const bySound = groupBy(known, soundOf);
  const byTypo = new Map(commonest.toReversed().flatMap((word) => typosOf(word).map((typo) => [typo, word])));
  const nearInLetters = indexByShortening(keywords, 5);
  const nearInSound = indexByShortening(keywords, LONG_WORD, soundOf);

  const corrections: ((typed: string) => string | undefined)[] = [
    (typed) => byTypo.get(typed),
    (typed) => bySound.get(soundOf(typed))?.[0],
    // Without its cedilla, the "ç" of "março" looks like a hard "c".
    (typed) => bySound.get(soundOf(typed.replace(/(?<=.)ss?(?=[aou])/, 'c')))?.[0],
    (typed) => (typed.length > 4 && known.has(typed.replace(/s$/, '')) ? typed.slice(0, -1) : undefined),
    (typed) => (typed.length > 3 ? swapsOf(typed).find((swapped) => known.has(swapped)) : undefined),
    (typed) =>
      PLAUSIBLE_SHORT_WORD.test(typed) ? undefined : nearInLetters(typed).find((word) => isSlip(typed, word)),
    // A long word is seldom one sound away from another, so any one slip will do: "condominho".
    (typed) =>
      typed.length >= LONG_WORD ? nearInSound(typed).find((word) => word.at(-1) === typed.at(-1)) : undefined,
  ];

  return (typed) =>
    asTyped.has(typed) || !/^[a-z]{3,20}$/.test(typed)
      ? typed
      : corrections.reduce<string | undefined>((found, correct) => found ?? correct(typed), undefined);
}
