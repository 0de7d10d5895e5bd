import { minBy } from '@pfa/core/collections';
import type { QuestionContext } from '../../calls.ts';
import { DOUBTFUL_NAMES, hasOwnSense, LEXICON, marksOf, sensesOf, type Cue } from '../lexicon.ts';
import { periodAt } from '../periods/grammar.ts';
import { textsOf, type Word } from '../text/words.ts';
import { followsPreposition, holds, is, isSubject, type Token } from '../token.ts';
import { repaired } from './repairs.ts';
import { spelledWords } from './spelledWords.ts';
import { UserNames } from './userNames.ts';

type Context = Omit<QuestionContext, 'earlier'>;
type Meaning = Omit<Token, 'text' | 'typed'> & { length: number };

/** Endings that only verbs and adverbs have. */
const NOT_A_NAME =
  /..(?:mente|[aei]ndo|ei|ou|[^ns]eu|iu|[aei]ram|[aei]mos|avam?|[aei]riam?|[aei]sse|[aei]r|[^g]em|[^h]am)$/;

function verbCues(text: string): Cue[] {
  if (text.endsWith('mente')) return ['story'];
  return text.endsWith('ei') ? ['story', 'unknownVerb', 'iActed'] : ['story', 'unknownVerb'];
}

function asOneWord(words: readonly Word[]): Word {
  if (words[0] && words.length === 1) return words[0];
  return { text: textsOf(words).join(' '), typed: [...new Set(words.map(({ typed }) => typed))].join(' ') };
}

class Tokeniser {
  readonly tokens: Token[] = [];
  private readonly names: UserNames;
  private readonly words: Word[];
  private readonly texts: string[];
  private readonly today: string;

  constructor(text: string, context: Context) {
    this.today = context.today;
    this.names = new UserNames(context);
    this.words = spelledWords(text, this.names);
    this.texts = textsOf(this.words);
    for (let index = 0; index < this.words.length;) index = this.readAt(index);
  }

  private get afterPreposition(): boolean {
    return followsPreposition(this.tokens, this.tokens.length);
  }

  private get weighsPurchase(): boolean {
    return holds(this.tokens.slice(this.tokens.findLastIndex(({ text }) => text === '.') + 1), 'can', 'buy');
  }

  /** Adds the token that starts at a word, and gives the place of the next. */
  private readAt(index: number): number {
    const { length, cues, when, cents, subject, within, accountWord, accountIds } = this.meaningAt(index);
    const { text, typed } = asOneWord(this.words.slice(index, index + length));
    // Every token has the same keys, which keeps the many checks on them quick.
    this.tokens.push({
      text,
      typed,
      cues: cues.concat(marksOf(text)),
      when,
      cents,
      subject,
      within,
      accountWord,
      accountIds,
    });
    // "Saldo do mês passado": a phrase's last word may also open a period.
    const last = index + length - 1;
    const overlaps =
      length > 1 &&
      !(length > 2 && cues.includes('both')) &&
      !when &&
      (periodAt(this.texts, last, this.today)?.length ?? 0) > 1;
    return overlaps ? last : last + 1;
  }

  /** In "o mais caro que eu pedi" and "a moradia, que é fixa", "que" neither compares nor asks. */
  private isRelativeQue(index: number): boolean {
    const [word, next] = this.texts.slice(index, index + 2);
    if (word !== 'que') return false;
    if (next === 'e' || next === 'sao') return isSubject(this.tokens.findLast(({ text }) => text !== ','));
    return (
      /^(eu|ja|fiz|paguei|pedi|comprei)$/.test(next ?? '') && is(this.tokens.at(-1), 'largest', 'smallest')
    );
  }

  /** The longest meaning wins, and on a tie the one that is listed first. */
  private meaningAt(index: number): Meaning {
    if (this.isRelativeQue(index))
      return { length: 1, cues: /^(e|sao)$/.test(this.texts[index + 1] ?? '') ? ['reason'] : ['filler'] };
    const phrase = this.fromBook(LEXICON, index);
    const meanings = [
      this.accountAt(index, phrase),
      this.priceAt(index),
      this.periodAt(index, phrase),
      this.merchantAt(index),
      this.doubtfulNameAt(index, phrase),
      phrase,
    ].filter((meaning) => meaning !== undefined);
    return minBy(meanings, ({ length }) => -length) ?? this.leftOver(index);
  }

  private fromBook(book: typeof LEXICON, index: number): Meaning | undefined {
    const match = book.longestAt(this.texts, index);
    if (!match) return undefined;
    const { subject, within } = match.values.find((sense) => sense.subject) ?? {};
    const accountWord = match.values.find((sense) => sense.accountWord)?.accountWord;
    const bank = match.values.find((sense) => sense.bank)?.bank;
    const cues = match.values.map(({ cue }) => cue).filter((cue) => cue !== undefined);
    const accountIds = bank ? this.names.accountsAt(bank) : undefined;
    return { length: match.length, cues, subject, within, accountWord, accountIds };
  }

  /** A card may bear a shop's name, which then needs "cartão" or "fatura" before it. */
  private accountAt(index: number, phrase: Meaning | undefined): Meaning | undefined {
    const word = this.texts[index] ?? '';
    const accountIds = this.names.accountsNamed(word);
    if (accountIds.length === 0) return undefined;
    const afterCard = this.tokens
      .slice(-2)
      .some((token) => token.accountWord === 'credit' || is(token, 'bill', 'limit'));
    const isName = !hasOwnSense(word) || (afterCard && phrase?.subject?.merchants);
    return isName ? { length: 1, cues: [], accountIds } : undefined;
  }

  /** "De 2030" is a price where something is to be bought, and a year elsewhere. */
  private priceAt(index: number): Meaning | undefined {
    const cents = this.words[index]?.cents;
    const isPrice = cents !== undefined && this.texts[index - 1] !== 'em' && this.weighsPurchase;
    return isPrice ? { length: 1, cues: [], cents } : undefined;
  }

  private periodAt(index: number, phrase: Meaning | undefined): Meaning | undefined {
    const countsInstalments =
      this.texts[index + 1] === 'meses' &&
      /^(em|por)$/.test(this.texts[index - 1] ?? '') &&
      this.weighsPurchase;
    const found = countsInstalments ? undefined : periodAt(this.texts, index, this.today);
    const twin = phrase?.length === found?.length ? phrase : undefined;
    return found && !is(twin, 'idiom') ? { ...found, cues: twin?.cues ?? [] } : undefined;
  }

  private merchantAt(index: number): Meaning | undefined {
    const merchant = this.names.merchantAt(this.texts, index);
    if (!merchant || DOUBTFUL_NAMES.longestAt(this.texts, index)?.length === merchant.length)
      return undefined;
    return { length: merchant.length, cues: [], subject: { merchants: [merchant.name] } };
  }

  private doubtfulNameAt(index: number, phrase: Meaning | undefined): Meaning | undefined {
    const name = this.fromBook(DOUBTFUL_NAMES, index);
    if (!name || this.texts[index] === 'dia') return undefined;
    const before = this.tokens.at(-1);
    const isNumber = this.words[index]?.cents !== undefined;
    if (isNumber && (is(before, 'currency') || is(this.fromBook(LEXICON, index + 1), 'currency')))
      return undefined;
    // "Na Azul" is the airline, and "no azul" is in the black.
    if (is(phrase, 'red')) return before?.text.endsWith('a') ? name : undefined;
    const isListed = is(before, 'and', 'or') && (!phrase || this.tokens.some(isSubject));
    const isExpected = this.afterPreposition || is(before, 'article') || isListed;
    const isBrand = name.subject?.merchants !== undefined;
    if (isBrand && /^(uma?|minha|meu)$/.test(before?.text ?? '')) return undefined;
    const standsAlone = !(phrase ?? isNumber) && (!isBrand || this.names.knows(this.texts[index] ?? ''));
    return isExpected || standsAlone ? name : undefined;
  }

  private leftOver(index: number): Meaning {
    const { text = '', cents } = this.words[index] ?? {};
    if (cents !== undefined || marksOf(text).includes('pause')) return { length: 1, cues: [], cents };
    // "Abstraindo o aluguel" may well exclude it.
    const governsSubject =
      text.endsWith('ndo') && sensesOf(this.texts[index + 2] ?? '').some(({ subject }) => subject);
    const before = this.tokens.at(-1);
    const isVerb =
      NOT_A_NAME.test(text) &&
      !this.afterPreposition &&
      !(governsSubject && (!before || is(before, 'pause')));
    if (isVerb) return { length: 1, cues: verbCues(text) };
    return { length: 1, cues: [is(before, 'copula') ? 'story' : 'unknown'] };
  }
}

export const tokenise = (text: string, context: Context): Token[] =>
  repaired(new Tokeniser(text, context).tokens);
