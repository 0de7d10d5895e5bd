import { kindEntries, type MerchantKind } from './kinds.ts';
import { FOOD_BRANDS } from './vocabulary/foodBrands.ts';
import { LIVING_BRANDS } from './vocabulary/livingBrands.ts';
import { SHOPPING_BRANDS } from './vocabulary/shoppingBrands.ts';
import { wordsOf } from './words.ts';

export interface Brand {
  name: string;
  kind: MerchantKind;
  /** Folded spellings, on statements or in speech, that can only mean this brand. */
  aliases: string[];
  /** Folded spellings that are also an everyday word or a person's name: "extra", "claro", "marisa". */
  ambiguousAliases: string[];
}

/** An entry is `Display name|alias|alias`; `~` marks an ambiguous spelling. */
function readBrand({ kind, entry }: { kind: MerchantKind; entry: string }): Brand {
  const spellings = entry.split('|');
  const folded = (ambiguous: boolean) =>
    spellings.filter((text) => text.startsWith('~') === ambiguous).map((text) => wordsOf(text).join(' '));
  return {
    name: entry.replace(/^~|\|.*/g, ''),
    kind,
    aliases: folded(false),
    ambiguousAliases: folded(true),
  };
}

export const BRANDS: readonly Brand[] = [FOOD_BRANDS, LIVING_BRANDS, SHOPPING_BRANDS]
  .flatMap(kindEntries)
  .map(readBrand);
