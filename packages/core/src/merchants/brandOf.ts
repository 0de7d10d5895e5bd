import { findTerms } from './findTerms.ts';
import { wordsOf } from './words.ts';

/** The known brand that a merchant's name starts with, however it is spelt: "AMZN MKTP" gives "amazon", "AMAZONAS GRILL" none. */
export function brandOf(merchant: string): string | null {
  const [hit] = findTerms(wordsOf(merchant));
  return (
    (hit?.exact && hit.wordIndex === 0 && hit.term.reach !== 'leading' && hit.term.brand?.join(' ')) || null
  );
}
