import { findTerms, type Hit } from './findTerms.ts';
import type { StatementLine } from './statementLine.ts';
import type { Term } from './terms.ts';
import { TRANSFER_WORDS } from './vocabulary/channels.ts';
import { GIVEN_NAMES } from './vocabulary/givenNames.ts';

export type Strength = 'sure' | 'likely' | 'hint';

export interface Clue {
  term: Term;
  strength: Strength;
}

export const isWordedAsTransfer = (line: StatementLine): boolean =>
  line.channel.some((word) => TRANSFER_WORDS.has(word));

export const namesPerson = ({ merchant }: StatementLine): boolean =>
  GIVEN_NAMES.has(merchant[0] ?? '') && !merchant.includes('ltda');

function strengthOf({ term, exact, wordIndex }: Hit, merchantStart: number): Strength | undefined {
  if (term.reach === 'hint') return 'hint';
  if (term.reach === 'leading') return wordIndex === merchantStart ? 'likely' : undefined;
  if (exact) return 'sure';
  return term.reach === 'stem' ? 'hint' : 'likely';
}

/** Brands and short words are also surnames (Renner, Park); a full trade word after a name is not. */
const cannotBeSurname = ({ term, exact }: Hit) => exact && term.reach === 'free' && !term.brand;

/** What the vocabulary finds in a line, left to right, with how far each find can be trusted. */
export function cluesIn(line: StatementLine, isTransfer: boolean): Clue[] {
  const merchantStart = line.channel.length;
  const toPerson = isTransfer && namesPerson(line);
  const clues: Clue[] = [];
  for (const hit of findTerms([...line.channel, ...line.merchant, ...line.detail])) {
    // The "eletron" of "PAGTO ELETRON COBRANCA" sells no electronics.
    if (hit.wordIndex < merchantStart && !hit.exact) continue;
    if (toPerson && hit.wordIndex >= merchantStart && !cannotBeSurname(hit)) continue;
    const strength = strengthOf(hit, merchantStart);
    if (strength) clues.push({ term: hit.term, strength });
  }
  return clues;
}
