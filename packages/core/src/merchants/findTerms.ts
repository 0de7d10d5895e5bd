import { TERMS, type Term } from './terms.ts';

export interface Hit {
  term: Term;
  /** The word in which it begins. */
  wordIndex: number;
  /** False when the term was cut off or is part of a longer word. */
  exact: boolean;
}

interface Node {
  next: Map<number, Node>;
  term?: Term;
  /** What a name cut off here stands for; null when its completions disagree on the category. */
  completion?: Term | null;
}

// Shorter pieces turn up by chance inside other words and names.
const MIN_WORD_PREFIX = 5;
const MIN_WORD_SUFFIX = 6;
const MIN_INSIDE_WORD = 7;
const MIN_CUT_OFF = 5;
const MIN_STEM = 4;

function completionWith(current: Term | null | undefined, term: Term): Term | null {
  if (current === undefined) return term;
  if (current === null || current.meaning?.categoryId !== term.meaning?.categoryId) return null;
  return term.letters.length < current.letters.length ? term : current;
}

function buildTrie(): Node {
  const root: Node = { next: new Map() };
  for (const term of TERMS) {
    let node = root;
    for (let at = 0; at < term.letters.length; at++) {
      const code = term.letters.charCodeAt(at);
      const child = node.next.get(code) ?? { next: new Map() };
      node.next.set(code, child);
      node = child;
      // Half of a brand is often a plain word or name ("santa", "maria"), so most of it must be there.
      const enough = Math.max(MIN_CUT_OFF, term.letters.length * (term.brand ? 0.75 : 0.5));
      if (term.reach === 'free' && at + 1 >= enough) node.completion = completionWith(node.completion, term);
    }
    node.term ??= term;
  }
  return root;
}

const ROOT = buildTrie();

const isDigitAt = (word: string, at: number) => word.charCodeAt(at) <= 57;

/** The longest term that begins with the given word, and the word in which it ends. */
function longestFrom(words: readonly string[], wordIndex: number): (Hit & { last: number }) | undefined {
  let best: (Hit & { last: number }) | undefined;
  let node: Node | undefined = ROOT;
  for (let last = wordIndex; last < words.length; last++) {
    const word = words[last] ?? '';
    for (let at = 0; at < word.length; at++) {
      node = node.next.get(word.charCodeAt(at));
      if (!node) return best;
      const { term } = node;
      if (!term) continue;
      const exact = at === word.length - 1 || (isDigitAt(word, at + 1) && !isDigitAt(word, at) && at > 1);
      const runsOn =
        at > 2 &&
        (term.reach === 'stem' || (term.reach === 'free' && term.letters.length >= MIN_WORD_PREFIX));
      if (exact || runsOn) best = { term, wordIndex, exact, last };
    }
    const cutOff = node.completion;
    const mayBeCut = last === words.length - 1 || (word.length >= MIN_INSIDE_WORD && !cutOff?.brand);
    if (cutOff && !node.term && mayBeCut && !best?.exact)
      best = { term: cutOff, wordIndex, exact: false, last };
  }
  return best;
}

/** The first term that begins in the middle of a word, as in "novapadaria". */
function insideWord(word: string): Term | undefined {
  for (let from = 2; from <= word.length - MIN_STEM; from++) {
    let best: Term | undefined;
    let node: Node | undefined = ROOT;
    for (let at = from; node && at < word.length; at++) {
      node = node.next.get(word.charCodeAt(at));
      const atEnd = at === word.length - 1;
      const term = node?.term ?? (atEnd && at - from + 1 >= MIN_INSIDE_WORD ? node?.completion : undefined);
      if (term?.reach === 'stem' && atEnd) best = term;
      if (term?.reach === 'free' && at - from + 1 >= (atEnd ? MIN_WORD_SUFFIX : MIN_INSIDE_WORD)) best = term;
    }
    if (best) return best;
  }
  return undefined;
}

/** The vocabulary's terms in the words, left to right. A longer term hides those that it contains. */
export function findTerms(words: readonly string[]): Hit[] {
  const hits: Hit[] = [];
  for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
    const hit = longestFrom(words, wordIndex);
    if (hit) {
      hits.push(hit);
      if (hit.exact) wordIndex = hit.last;
      continue;
    }
    const term = insideWord(words[wordIndex] ?? '');
    if (term) hits.push({ term, wordIndex, exact: false });
  }
  return hits;
}
