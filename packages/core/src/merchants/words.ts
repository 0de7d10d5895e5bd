import { foldText } from '../text/index.ts';

/** "McDonald's" is one word, so apostrophes go before anything is split. */
export const plainText = (text: string): string => foldText(text.replace(/['’´`]/g, ''));

export const splitWords = (plain: string): string[] => plain.match(/[a-z0-9]+/g) ?? [];

export const wordsOf = (text: string): string[] => splitWords(plainText(text));

/** The entries of a vocabulary table, which commas separate. */
export const entriesOf = (table: string): string[] => table.split(',').map((entry) => entry.trim());

export const wordSet = (table: string): ReadonlySet<string> => new Set(splitWords(table));
