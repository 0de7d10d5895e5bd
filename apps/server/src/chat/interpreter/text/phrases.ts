export const wordList = (table: string): string[] => table.split(/\s+/).filter(Boolean);

function expand(pattern: string): string[] {
  const group = /\(([^()[\]]*)\)|\[([^()[\]]*)\]/.exec(pattern);
  if (!group) return [pattern.replace(/\s+/g, ' ').trim()];
  const choices = group[1]?.split('|') ?? ['', ...(group[2] ?? '').split('|')];
  const after = pattern.slice(group.index + group[0].length);
  return choices.flatMap((choice) => expand(pattern.slice(0, group.index) + choice + after));
}

/** Spells out a vocabulary table. Commas separate entries, `(a|b)` is a choice and `[a|b]` an optional one. */
export const phrasesOf = (table: string): string[] => table.split(',').flatMap(expand).filter(Boolean);

export interface Match<T> {
  length: number;
  values: T[];
}

/** Finds the longest known phrase at a place in a list of words. */
export class PhraseBook<T> {
  private readonly next = new Map<string, PhraseBook<T>>();
  private readonly values: T[] = [];

  add([first, ...others]: readonly string[], value: T): void {
    if (first === undefined) return void this.values.push(value);
    const branch = this.next.get(first) ?? new PhraseBook<T>();
    this.next.set(first, branch);
    branch.add(others, value);
  }

  /** The values of a phrase of one word. */
  valuesOf(word: string): T[] {
    return this.next.get(word)?.values ?? [];
  }

  longestAt(words: readonly string[], start: number, depth = 0): Match<T> | undefined {
    const longer = this.next.get(words[start + depth] ?? '')?.longestAt(words, start, depth + 1);
    return longer ?? (this.values.length > 0 ? { length: depth, values: this.values } : undefined);
  }
}
