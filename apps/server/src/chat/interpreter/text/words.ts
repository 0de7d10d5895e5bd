import type { Cents } from '@pfa/core/money';
import { foldText } from '@pfa/core/text';
import { ABBREVIATIONS } from '../vocabulary/abbreviations.ts';
import { wordList } from './phrases.ts';

export interface Word {
  /** Folded and in its standard spelling. Punctuation is one of "," "." and "?". */
  text: string;
  typed: string;
  /** Set on numbers, which are all read as if they were money. */
  cents?: Cents;
}

const STANDARD = new Map(
  Object.entries(ABBREVIATIONS).flatMap(([standard, forms]) =>
    wordList(forms).map((form) => [form, standard.split(' ')] as const),
  ),
);

const standardOf = (word: string) => STANDARD.get(word) ?? [word];

const DATE = String.raw`\d{4}-\d\d-\d\d|\d{1,2}[/-]\d{1,2}[/-]\d{2,4}|\d{1,2}\.\d{1,2}\.\d{4}|\d{1,2}/\d{1,4}`;
const PIECE = new RegExp(
  String.raw`r\$|${DATE}|\d{1,2}[ºª°]|\d+(?:[.,]\d+)*|\p{L}[\p{L}\p{M}\d]*|[.!?…]+|[,;:()—–]|\s-\s|[+%$]`,
  'giu',
);
const ABBREVIATION_DOT =
  /(?<!\p{L})([uú]lt|pr[oó]x|ref|qtde?|vlr?|venc|pgto|fat|aprox|m[eé]d|sld|sra?|dra?)\./giu;
const LAUGHTER = /^(?:k{2,}|(?:rs)+|(?:h[aeiu]){2,}h?|(?:ks){2,}k?|(?:hua)+)$/;

/** Most words: no accent, no laughter and no stretched letter. */
const PLAIN = /^(?![hkr])(?!.*(.)\1\1)[a-z]+$/i;

function standardise(piece: string): string[] {
  if (PLAIN.test(piece)) return standardOf(piece.toLowerCase());
  if (/^[.!?…]/.test(piece)) return [piece.includes('?') ? '?' : '.'];
  if (/^[,;:()—–\s]/.test(piece)) return [','];
  if (/^nº$/i.test(piece)) return ['numero'];
  const folded = /^[\w$]+$/.test(piece) ? piece.toLowerCase() : foldText(piece.replace('°', 'º'));
  if (LAUGHTER.test(folded)) return [','];
  const unstretched = folded
    .replace(/(?<=[aeiou])([rs])\1{2,}(?=[aeiou])/g, '$1$1')
    .replace(/([a-z])\1{2,}/g, '$1');
  return standardOf(unstretched);
}

/** Emoji and other symbols are dropped. */
export function splitWords(text: string): Word[] {
  const pieces =
    text
      .replace(/['’´`]/g, '')
      .replace(/\s+/g, ' ')
      .replace(ABBREVIATION_DOT, '$1')
      .replace(
        /\b(\d{1,3})([dm])\b/gi,
        (_, count: string, unit: string) => `${count} ${/d/i.test(unit) ? 'dias' : 'meses'}`,
      )
      .match(PIECE) ?? [];
  const words: Word[] = [];
  for (const typed of pieces) for (const word of standardise(typed)) words.push({ text: word, typed });
  return words;
}

export const textsOf = (words: readonly Word[]): string[] => words.map((word) => word.text);

/** Never in the middle of a character that takes two code units. */
export const cutTo = (typed: string, length: number): string =>
  typed.slice(0, length).replace(/\p{Surrogate}$/u, '');
