import type { CategoryId } from '../categories/index.ts';
import { BRANDS } from './brands.ts';
import { kindEntries, MERCHANT_KINDS, type MerchantKind } from './kinds.ts';
import { MOVEMENT_TERMS, NEUTRAL_TERMS, SALARY_TERMS } from './vocabulary/bankWords.ts';
import { TRADE_WORDS } from './vocabulary/tradeWords.ts';
import { entriesOf, wordsOf } from './words.ts';

export interface Categorisation {
  categoryId: CategoryId;
  merchantKind: MerchantKind | null;
}

/**
 * Where a term counts. `free`: also cut off or run together with other words. `whole`: only as whole words.
 * `leading`: only as the first words of a merchant that is not a person. `hint`: only when nothing else is known.
 * `stem`: as a whole word, and as a hint at either end of a longer one.
 */
export type Reach = 'free' | 'whole' | 'leading' | 'hint' | 'stem';

export interface Term {
  /** Folded, without spaces, since statements drop and add them freely. */
  letters: string;
  reach: Reach;
  /** Null for a phrase that only hides a misleading word, as "mercado pago" hides "mercado". */
  meaning: Categorisation | null;
  /** The folded words of the brand's name. */
  brand?: string[];
}

export const ofKind = (merchantKind: MerchantKind): Categorisation => ({
  categoryId: MERCHANT_KINDS[merchantKind].categoryId,
  merchantKind,
});

export const SALARY: Categorisation = { categoryId: 'salario', merchantKind: null };
export const TRANSFER: Categorisation = { categoryId: 'transferencias', merchantKind: null };
export const UNKNOWN: Categorisation = { categoryId: 'outros', merchantKind: null };

const REACH_MARKS: Record<string, Reach> = { '=': 'whole', '~': 'leading', '?': 'hint', '+': 'stem' };

const termOf = (entry: string, meaning: Categorisation | null): Term => ({
  letters: wordsOf(entry).join(''),
  reach: REACH_MARKS[entry.charAt(0)] ?? 'free',
  meaning,
});

export const TERMS: readonly Term[] = [
  ...BRANDS.flatMap(({ name, kind, aliases, ambiguousAliases }) => {
    const brand = wordsOf(name);
    const entries = [...aliases, ...ambiguousAliases.map((alias) => `~${alias}`)];
    return entries.map((entry) => ({ ...termOf(entry, ofKind(kind)), brand }));
  }),
  ...kindEntries(TRADE_WORDS).map(({ kind, entry }) => termOf(entry, ofKind(kind))),
  ...entriesOf(SALARY_TERMS).map((entry) => termOf(entry, SALARY)),
  ...entriesOf(MOVEMENT_TERMS).map((entry) => termOf(entry, TRANSFER)),
  ...entriesOf(NEUTRAL_TERMS).map((entry) => termOf(entry, null)),
];
