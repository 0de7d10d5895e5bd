import { foldText } from '../text/index.ts';
import { findTerms } from './findTerms.ts';
import { readLine } from './statementLine.ts';
import { MONTH_WORDS, NOISE_WORDS, TRAILING_WORDS } from './vocabulary/channels.ts';
import { wordsOf } from './words.ts';

/** "drogasil1234" keeps its name, "99app" and "c6" are names, "a1b2c3" and "0042" are ids. */
function withoutId(word: string, index: number): string {
  if (!/\d/.test(word)) return word;
  const name = /^([a-z]{3,})\d+$/.exec(word)?.[1];
  if (name) return name;
  return index === 0 && /^(?:\d{1,3}[a-z]*|[a-z]{1,2}\d{1,2}[a-z]*)$/.test(word) ? word : '';
}

function withoutNoise(words: string[]): string[] {
  const kept = words
    .map(withoutId)
    .filter((word, index) => word && !NOISE_WORDS.has(word) && !(index > 0 && MONTH_WORDS.has(word)));
  while (kept.length > 1 && TRAILING_WORDS.has(kept.at(-1) ?? '')) kept.pop();
  return kept;
}

/** A platform goes by its brand's name, so that "IFD*ABC" and "IFOOD*XYZ" are one merchant. */
function platformName(merchant: string[]): string[] | undefined {
  const [hit] = findTerms(merchant);
  return hit?.term.letters === merchant.join('') ? hit.term.brand : undefined;
}

export function merchantWords(description: string): string[] {
  const { channel, merchant, detail } = readLine(description);
  const platform = detail.length > 0 ? platformName(merchant) : undefined;
  if (platform) return platform;
  for (const words of [merchant, detail, channel]) {
    const name = withoutNoise(words);
    if (name.length > 0) return name;
  }
  return wordsOf(description);
}

/** The text of a rule, and the key by which two descriptions are "similar". */
export function merchantOf(description: string): string {
  return (merchantWords(description).join(' ') || foldText(description) || 'sem descricao').toUpperCase();
}
