import type { CategoryId } from '@pfa/core/categories';
import type { Subject } from '@pfa/core/contracts/selection';
import type { Cents } from '@pfa/core/money';
import type { QuestionContext } from '../calls.ts';
import { correctSpelling, DOUBTFUL_NAMES, hasOwnSense, LEXICON, type Cue, type Sense } from './lexicon.ts';
import { periodAt, type When } from './periods/grammar.ts';
import { joinNumbers } from './text/numbers.ts';
import { splitWords, textsOf, type Word } from './text/words.ts';
import { UserNames } from './userNames.ts';
import type { AccountWord } from './vocabulary/subjects.ts';

/** A word or phrase with everything that it may mean. */
export interface Token {
  text: string;
  typed: string;
  cues: Cue[];
  when?: When;
  cents?: Cents;
  subject?: Subject;
  within?: CategoryId;
  accountWord?: AccountWord;
  /** The accounts that bear this name: none for a bank that isn't linked. */
  accountIds?: string[];
  isUnknown?: boolean;
}

export const COMMA: Token = { text: ',', typed: ',', cues: [] };
export const FULL_STOP: Token = { text: '.', typed: '.', cues: [] };

export const is = (token: Token | undefined, ...cues: Cue[]): boolean =>
  token?.cues.some((cue) => cues.includes(cue)) ?? false;
export const holds = (tokens: readonly Token[], ...cues: Cue[]): boolean =>
  tokens.some((token) => is(token, ...cues));
export const namesAccount = (token: Token | undefined): boolean =>
  Boolean(token?.accountWord ?? token?.accountIds);
export const isSlot = (token: Token): boolean => Boolean(token.when ?? token.subject) || namesAccount(token);

/** Whether a preposition leads to this place, as in "com a minha ...". */
export function followsPreposition(tokens: readonly Token[], index: number): boolean {
  let before = index - 1;
  while (is(tokens[before], 'determiner') && !/^[nd](es|aq)/.test(tokens[before]?.text ?? '')) before -= 1;
  return is(tokens[before], 'preposition', 'determiner', 'except', 'without');
}

/** Endings that only verbs and adverbs have. */
const NOT_A_NAME =
  /(?:..mente|..[aei]ndo|..ei|..ou|..[aei]ram|..[aei]mos|..avam?|..[aei]riam?|..[aei]sse|..[aei]r)$/;

const BEFORE_ADJECTIVE = /^(?:ser|sou|estou|fiquei|fico|ando|tao|meio|bem|super)$/;

/** Dictation splits brands: "net flix", "i food". */
function joinBrands(words: Word[]): Word[] {
  const joined: Word[] = [];
  for (const word of words) {
    const last = joined.at(-1);
    const text = last && (last.typed.length === 1 ? last.typed.toLowerCase() : last.text) + word.text;
    const isBrand =
      last &&
      text &&
      !hasOwnSense(word.text) &&
      LEXICON.longestAt([text], 0)?.values.some(({ subject }) => subject?.merchants);
    if (isBrand) joined.splice(-1, 1, { text, typed: `${last.typed} ${word.typed}` });
    else joined.push(word);
  }
  return joined;
}

/** "Em abril, quer dizer, em maio" is May alone. */
function withCorrections(tokens: Token[]): Token[] {
  const kindOf = (token: Token) =>
    token.when ? 'when' : token.subject ? 'subject' : token.accountIds ? 'account' : token.cents && 'amount';
  const retracted = tokens.flatMap((token, index) => {
    const next = is(token, 'correction') ? tokens.slice(index + 1, index + 5).find(kindOf) : undefined;
    return (
      (next &&
        tokens.slice(Math.max(0, index - 4), index).findLast((other) => kindOf(other) === kindOf(next))) ??
      []
    );
  });
  return tokens.filter((token) => !retracted.includes(token));
}

function spelledWords(text: string, names?: UserNames): Word[] {
  const corrected = joinBrands(splitWords(text)).map((word, index, words) => {
    if (
      word.text === 'mas' &&
      /^(gast|torr|pag)\w+ (em|com|n[oa]|que|do|de|ess[ea])$/.test(
        `${words[index - 1]?.text} ${words[index + 1]?.text}`,
      )
    )
      return { ...word, text: 'mais' };
    if (hasOwnSense(word.text) || names?.knows(word.text)) return word;
    const spelled = correctSpelling(word.text);
    return { ...word, text: spelled ?? names?.correctSpelling(word.text) ?? word.text };
  });
  return joinNumbers(corrected);
}

export const numbersIn = (text: string): Cents[] => spelledWords(text).flatMap(({ cents }) => cents ?? []);

type Meaning = Omit<Token, 'text' | 'typed'> & { length: number };

class Reader {
  readonly tokens: Token[] = [];
  private readonly names: UserNames;
  private readonly words: Word[];
  private readonly texts: string[];

  constructor(
    text: string,
    private readonly context: Omit<QuestionContext, 'earlier'>,
  ) {
    this.names = new UserNames(context);
    this.words = spelledWords(text, this.names);
    this.texts = textsOf(this.words);
    for (let index = 0; index < this.words.length;) index = this.readAt(index);
  }

  private readAt(index: number): number {
    const { length, ...meaning } = this.meaningAt(index);
    const words = this.words.slice(index, index + length);
    const typed = [...new Set(words.map((word) => word.typed))].join(' ');
    this.tokens.push({ ...meaning, text: textsOf(words).join(' '), typed });
    // "Saldo do mês passado": a phrase's last word may also open a period.
    const last = index + length - 1;
    const overlaps =
      length > 1 && !meaning.when && (periodAt(this.texts, last, this.context.today)?.length ?? 0) > 1;
    return overlaps ? last : last + 1;
  }

  /** The longest meaning wins, and on a tie the one that is listed first. */
  private meaningAt(index: number): Meaning {
    const phrase = this.fromBook(LEXICON, index);
    const found = periodAt(this.texts, index, this.context.today);
    const keepsCues = phrase && phrase.length === found?.length;
    const period = found &&
      !(keepsCues && phrase.cues.includes('idiom')) && { ...found, cues: keepsCues ? phrase.cues : [] };
    const meanings = [
      this.accountAt(index, phrase),
      this.amountAt(index),
      period,
      this.merchantAt(index),
      this.doubtfulNameAt(index, phrase),
      phrase,
    ].filter((meaning) => meaning !== undefined && meaning !== false);
    const longest = Math.max(...meanings.map(({ length }) => length));
    return meanings.find(({ length }) => length === longest) ?? this.leftOver(index);
  }

  private fromBook(book: typeof LEXICON, index: number): Meaning | undefined {
    const match = book.longestAt(this.texts, index);
    if (!match) return undefined;
    const { subject, within, accountWord, bank } = match.values.reduce<Sense>(
      (all, sense) => ({ ...sense, ...all }),
      {},
    );
    const cues = match.values.flatMap(({ cue }) => cue ?? []);
    return {
      length: match.length,
      cues,
      subject,
      within,
      accountWord,
      accountIds: bank ? this.names.accountsAt(bank) : undefined,
    };
  }

  /** A card may bear a shop's name, which then needs "cartão" or "fatura" before it. */
  private accountAt(index: number, phrase: Meaning | undefined): Meaning | undefined {
    const word = this.texts[index] ?? '';
    const accountIds = this.names.accountsNamed(word);
    if (accountIds.length === 0) return undefined;
    const afterCard = this.tokens
      .slice(-2)
      .some((token) => token.accountWord === 'credit' || is(token, 'bill', 'limit'));
    const isName = !hasOwnSense(word) || (afterCard && Boolean(phrase?.subject?.merchants));
    return isName ? { length: 1, cues: [], accountIds } : undefined;
  }

  /** "De 2030" is a price where something is to be bought, and a year elsewhere. */
  private amountAt(index: number): Meaning | undefined {
    const cents = this.words[index]?.cents;
    const isPrice = holds(this.tokens, 'can', 'buy') && this.texts[index - 1] !== 'em';
    return cents !== undefined && isPrice ? { length: 1, cues: [], cents } : undefined;
  }

  private merchantAt(index: number): Meaning | undefined {
    const merchant = this.names.merchantAt(this.texts, index);
    if (!merchant || DOUBTFUL_NAMES.longestAt(this.texts, index)?.length === merchant.length)
      return undefined;
    return { length: merchant.length, cues: [], subject: { merchants: [merchant.name] } };
  }

  private doubtfulNameAt(index: number, phrase: Meaning | undefined): Meaning | undefined {
    const name = this.fromBook(DOUBTFUL_NAMES, index);
    if (!name) return undefined;
    const before = this.tokens.at(-1);
    const isNumber = this.words[index]?.cents !== undefined;
    if (isNumber && /^(reais|real|contos?|pilas?)$/.test(this.texts[index + 1] ?? '')) return undefined;
    if (this.texts[index] === 'dia' || before?.text === 'r$') return undefined;
    if (holds([{ ...COMMA, ...phrase }], 'red'))
      return /^(na|da|pela|a)$/.test(before?.text ?? '') ? name : undefined;
    const isListed = is(before, 'and', 'or') && (!phrase || this.tokens.some((token) => token.subject));
    const isExpected =
      followsPreposition(this.tokens, this.tokens.length) || /^[oa]$/.test(before?.text ?? '');
    return isExpected || isListed || !(phrase ?? isNumber) ? name : undefined;
  }

  private leftOver(index: number): Meaning {
    const { text = '', cents } = this.words[index] ?? {};
    if (cents !== undefined || /^[,.?]$/.test(text)) return { length: 1, cues: [], cents };
    const isVerb = NOT_A_NAME.test(text) && !followsPreposition(this.tokens, this.tokens.length);
    const isAdjective = BEFORE_ADJECTIVE.test(this.texts[index - 1] ?? '');
    return isVerb || isAdjective ? { length: 1, cues: ['story'] } : { length: 1, cues: [], isUnknown: true };
  }
}

export const tokensOf = (text: string, context: Omit<QuestionContext, 'earlier'>): Token[] =>
  withCorrections(new Reader(text, context).tokens);
