import { cluesIn, isWordedAsTransfer } from './clues.ts';
import { readLine } from './statementLine.ts';
import { wordsOf } from './words.ts';

/** The description's folded words, then the name of each brand that it spells another way. */
export function searchTextOf(description: string): string {
  const line = readLine(description);
  let text = wordsOf(description).join(' ');
  for (const { term } of cluesIn(line, isWordedAsTransfer(line))) {
    const name = term.brand?.join(' ');
    if (name && !` ${text} `.includes(` ${name} `)) text += ` ${name}`;
  }
  return text;
}
