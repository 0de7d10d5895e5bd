import { findTerms } from './findTerms.ts';
import { wordsOf } from './words.ts';

/** The description's folded words, then the name of each brand that it spells another way. */
export function searchTextOf(description: string): string {
  const words = wordsOf(description);
  let text = words.join(' ');
  for (const { term, wordIndex } of findTerms(words)) {
    if (!term.brand || (term.reach === 'leading' && wordIndex > 0)) continue;
    const name = term.brand.join(' ');
    if (!` ${text} `.includes(` ${name} `)) text += ` ${name}`;
  }
  return text;
}
