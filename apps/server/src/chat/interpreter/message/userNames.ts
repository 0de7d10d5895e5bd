import { capitalise, foldText } from '@pfa/core/text';
import type { AccountChoice, QuestionContext } from '../../calls.ts';
import { hasOwnSense, LEXICON, sensesOf, wordsOfPhrase } from '../lexicon.ts';
import { wordList } from '../text/phrases.ts';
import { spellerOf } from '../text/spelling.ts';
import { NARROW_WORDS } from '../vocabulary/subjects.ts';

const LINKS = new Set(['de', 'do', 'da', 'dos', 'das', 'e']);
const NARROW = new Set(wordList(NARROW_WORDS));
const LONGEST_NAME = 6;

const namesSomething = (word: string) => NARROW.has(word) || (word.length > 2 && !hasOwnSense(word));
const titleOf = (words: string[]) =>
  words.map((word) => (LINKS.has(word) ? word : capitalise(word))).join(' ');

/** How far a question and a merchant's key go on alike, links aside: "rateio do futebol" is RATEIO FUTEBOL. */
function sharedRun(words: readonly string[], key: readonly string[]): { length: number; shared: string[] } {
  let run = { length: 0, shared: [] as string[] };
  for (let asked = 0, known = 0; asked < words.length && known < key.length;) {
    if (LINKS.has(words[asked] ?? '')) asked += 1;
    else if (LINKS.has(key[known] ?? '')) known += 1;
    else if (words[asked] !== key[known]) break;
    else run = { length: (asked += 1), shared: key.slice(0, (known += 1)) };
  }
  return run;
}

/** The words that only this user has: the names of their banks, cards, shops and payees. */
export class UserNames {
  private readonly accounts: { account: AccountChoice; words: string[] }[];
  /** One key to a line, with a space on each side of every word. */
  private readonly merchantText: string;

  constructor({ accounts, merchants }: Pick<QuestionContext, 'accounts' | 'merchants'>) {
    this.accounts = accounts.map((account) => ({
      account,
      words: wordsOfPhrase(`${account.institutionName} ${account.name}`),
    }));
    this.merchantText = ` ${merchants.map(foldText).join(' \n ')} `;
  }

  knows(word: string): boolean {
    return this.accountsNamed(word).length > 0 || this.merchantText.includes(` ${word} `);
  }

  correctSpelling(word: string): string | undefined {
    if (!/^[a-z]{3,20}$/.test(word)) return word;
    const alike = new RegExp(`(?<= )${word.charAt(0)}[a-z]{${word.length - 2},${word.length}}(?= )`, 'g');
    const names = [
      ...this.accounts.flatMap(({ words }) => words),
      ...new Set(this.merchantText.match(alike)),
    ];
    return spellerOf(names.filter(namesSomething), [])(word);
  }

  accountsNamed(word: string): string[] {
    return this.accounts.filter(({ words }) => words.includes(word)).map(({ account }) => account.id);
  }

  accountsAt(bank: string): string[] {
    const isThere = (words: string[]) =>
      words.includes(bank) ||
      words.some((_, at) => LEXICON.longestAt(words, at)?.values.some((sense) => sense.bank === bank));
    return this.accounts.filter(({ words }) => isThere(words)).map(({ account }) => account.id);
  }

  /** The longest run of words from `start` that is part of a merchant's name and says more than a kind would. */
  merchantAt(words: readonly string[], start: number): { name: string; length: number } | undefined {
    const first = words[start] ?? '';
    const isKind = sensesOf(first).some((sense) => sense.subject?.kinds ?? sense.subject?.categories);
    if (!this.merchantText.includes(` ${first} `) || !(isKind || namesSomething(first))) return undefined;
    const asked = words.slice(start, start + LONGEST_NAME);
    let best = { length: 0, shared: [] as string[] };
    for (const tail of this.merchantText.split(` ${first} `).slice(1)) {
      const run = sharedRun(asked, [first, ...wordList(tail.split('\n', 1).join(''))]);
      if (run.length > best.length && run.shared.some(namesSomething)) best = run;
    }
    return best.length > 0 ? { name: titleOf(best.shared), length: best.length } : undefined;
  }
}
