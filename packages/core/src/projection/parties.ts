import type { LedgerRow } from '../ledger/index.ts';
import { nameWords } from '../ledger/wording.ts';

const SHORTEST_STEM = 10;

/** "PIX ENVIADO" is all the bank's wording, and says nothing of who was paid. */
const namesNobody = (merchant: string): boolean => nameWords(merchant).length === 0;

/** Who a row is with: its text, or its counterparty when the text names nobody. */
export function partyOf({ merchant, merchantKind, counterparty }: LedgerRow): string {
  if (counterparty !== null && namesNobody(merchant)) return counterparty;
  // "UBER *ONE" is not one of the rides.
  return merchantKind === 'membership' ? `+${merchant}` : merchant;
}

/** Maps each name to the shortest one that it continues, since banks cut descriptions at different lengths. */
export function stemsOf(names: Iterable<string>): Map<string, string> {
  const stems = new Map<string, string>();
  let stem: string | undefined;
  for (const name of [...new Set(names)].sort()) {
    if (stem === undefined || !name.startsWith(stem)) {
      stem = name.length >= SHORTEST_STEM && name.includes(' ') && !namesNobody(name) ? name : undefined;
    }
    stems.set(name, stem ?? name);
  }
  return stems;
}

/** A short stand-in for text that must not appear in an address. FNV-1a. */
export function digestOf(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(36);
}
