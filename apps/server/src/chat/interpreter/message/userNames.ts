import { minBy } from '@pfa/core/collections';
import { capitalise } from '@pfa/core/text';
import type { AccountChoice, QuestionContext } from '../../calls.ts';
import { hasOwnSense, LEXICON, sensesOf, wordsOfPhrase } from '../lexicon.ts';
import { wordList } from '../text/phrases.ts';
import { spellerOf } from '../text/spelling.ts';
import { NARROW_WORDS } from '../vocabulary/subjects.ts';

const LINKS = new Set(['de', 'do', 'da', 'dos', 'das', 'e']);
const NARROW = new Set(wordList(NARROW_WORDS));
const LONGEST_NAME = 6;
/** Each costs a pass over the user's merchants, and no real question needs more. */
const MOST_LOOKUPS = 16;

interface Run {
  asked: number;
  known: number;
  key: readonly string[];
}

const namesSomething = (word: string) => NARROW.has(word) || (word.length > 2 && !hasOwnSense(word));
const titleOf = (words: string[]) =>
  words.map((word) => (LINKS.has(word) ? word : capitalise(word))).join(' ');

/** How many words of a question and of a merchant's key go on alike, links aside: "rateio do futebol" is RATEIO FUTEBOL. */
function sharedRun(words: readonly string[], key: readonly string[]): Run {
  let run = { asked: 0, known: 0, key };
  for (let asked = 0, known = 0; asked < words.length && known < key.length;) {
    if (LINKS.has(words[asked] ?? '')) asked += 1;
    else if (LINKS.has(key[known] ?? '')) known += 1;
    else if (words[asked] !== key[known]) break;
    else run = { asked: (asked += 1), known: (known += 1), key };
  }
  return run;
}

const MOST_ACCOUNT_NAMES = 1000;
const accountWords = new Map<string, string[]>();

/** Banks give their accounts few names, and every question meets them again. */
function wordsOfAccount({ institutionName, name }: AccountChoice): string[] {
  const title = `${institutionName} ${name}`;
  const words = accountWords.get(title) ?? wordsOfPhrase(title);
  if (accountWords.size >= MOST_ACCOUNT_NAMES) accountWords.clear();
  accountWords.set(title, words);
  return words;
}

/** The words that only this user has: the names of their banks, cards, shops and payees. */
export class UserNames {
  private readonly accounts: { account: AccountChoice; words: string[] }[];
  /** The keys, which come folded, between bars and with a space on each side of every word. */
  private readonly merchantText: string;
  private readonly lookupsLeft = { spelling: MOST_LOOKUPS, merchant: MOST_LOOKUPS };

  constructor({ accounts, merchants }: Pick<QuestionContext, 'accounts' | 'merchants'>) {
    this.accounts = accounts.map((account) => ({
      account,
      words: wordsOfAccount(account),
    }));
    this.merchantText = ` ${merchants.join(' | ')} | `.toLowerCase();
  }

  /** Each stretch of a merchant's key from a word that starts with `opening` up to the next `end`. */
  private stretches(opening: string, end: string): string[] {
    const [text, sought] = [this.merchantText, ` ${opening}`];
    const found: string[] = [];
    for (let at = text.indexOf(sought); at >= 0; at = text.indexOf(sought, at + 1))
      found.push(text.slice(at + 1, text.indexOf(end, at + 1)));
    return found;
  }

  knows(word: string): boolean {
    return this.accountsNamed(word).length > 0 || this.merchantText.includes(` ${word} `);
  }

  correctSpelling(word: string): string | undefined {
    if (!/^[a-z]{3,20}$/.test(word) || this.lookupsLeft.spelling-- <= 0) return undefined;
    const alike = this.stretches(word.charAt(0), ' ').filter(
      (name) => Math.abs(name.length - word.length) < 2 && /^[a-z]+$/.test(name),
    );
    const names = [...this.accounts.flatMap(({ words }) => words), ...new Set(alike)];
    const letters = [...word];
    const near = names.filter(
      (name) => name[0] === word[0] && letters.filter((letter) => !name.includes(letter)).length < 2,
    );
    const keywords = near.filter(namesSomething);
    const commonest = keywords.filter((name) => this.accountsNamed(name).length > 0);
    return keywords.length > 0 ? spellerOf({ commonest, keywords, others: [] })(word) : undefined;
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
    if (!/^[a-z][a-z0-9]*$/.test(first)) return undefined;
    const isKind = sensesOf(first).some((sense) => sense.subject?.kinds ?? sense.subject?.categories);
    if (!(isKind || namesSomething(first)) || !this.merchantText.includes(` ${first} `)) return undefined;
    if (this.lookupsLeft.merchant-- <= 0) return undefined;
    const asked = words.slice(start, start + LONGEST_NAME);
    const keys = this.stretches(`${first} `, ' |');
    // Of the hundreds of bakeries, only those with the question's next word can share more than "padaria".
    const second = asked.slice(1).find((word) => !LINKS.has(word)) ?? '|';
    const runs = keys
      .filter((key, at) => at === 0 || key.includes(second))
      .map((key) => sharedRun(asked, key.split(' ')));
    const best = minBy(runs, (run) => -run.asked);
    const shared = best?.key.slice(0, best.known) ?? [];
    return best && shared.some(namesSomething) ? { name: titleOf(shared), length: best.asked } : undefined;
  }
}
