import type { CategoryId } from '@pfa/core/categories';
import { groupBy } from '@pfa/core/collections';
import type { Subject } from '@pfa/core/contracts/selection';
import { BRANDS, MERCHANT_KINDS, MERCHANT_KIND_IDS } from '@pfa/core/merchants';
import { NUMBER_WORDS } from './text/numbers.ts';
import { PhraseBook, phrasesOf, wordList } from './text/phrases.ts';
import { spellerOf } from './text/spelling.ts';
import { splitWords, textsOf } from './text/words.ts';
import { COMMONEST, FILLERS, IDIOMS, LOOKALIKES, STORY_WORDS } from './vocabulary/everyday.ts';
import { GRAMMAR_CUES } from './vocabulary/grammarCues.ts';
import { MARKS } from './vocabulary/marks.ts';
import { MONEY_CUES } from './vocabulary/moneyCues.ts';
import { OTHER_CUES } from './vocabulary/otherCues.ts';
import { SHAPE_CUES } from './vocabulary/shapeCues.ts';
import * as subjects from './vocabulary/subjects.ts';
import { OTHER_TIME_WORDS, PERIOD_OPENERS } from './vocabulary/timeWords.ts';
import { EXPLAINED_WORDS, TOPIC_WORDS } from './vocabulary/topics.ts';

const CUES = { ...GRAMMAR_CUES, ...MONEY_CUES, ...SHAPE_CUES, ...OTHER_CUES, idiom: IDIOMS };

type Mark = keyof typeof MARKS;
export type Cue = keyof typeof CUES | Mark | 'filler' | 'story' | 'unknown' | 'unknownVerb' | 'iActed';

/** One thing that a phrase can mean. */
export interface Sense {
  cue?: Cue;
  subject?: Subject;
  /** The category of a brand or a kind of merchant. */
  within?: CategoryId;
  accountWord?: subjects.AccountWord;
  bank?: string;
}

export const entriesOf = <Key extends string>(table: Partial<Record<Key, string>>) =>
  Object.entries(table) as [Key, string][];

export const wordsOfPhrase = (phrase: string): string[] => textsOf(splitWords(phrase));

export const LEXICON = new PhraseBook<Sense>();
/** Names that are everyday words too ("claro", "sem parar"), and count only where a name is expected. */
export const DOUBTFUL_NAMES = new PhraseBook<Sense>();

export const sensesOf = (word: string): Sense[] => LEXICON.valuesOf(word);

const marked = entriesOf(MARKS).flatMap(([mark, table]) =>
  wordList(table).map((text) => ({ mark, text: text.replaceAll('_', ' ') })),
);
const marksByText = groupBy(marked, ({ text }) => text);
export const marksOf = (text: string): Mark[] => marksByText.get(text)?.map(({ mark }) => mark) ?? [];

const keywords: string[] = [...PERIOD_OPENERS, ...OTHER_TIME_WORDS, ...NUMBER_WORDS];
const otherWords: string[] = [];
const literalWords: string[] = wordList(LOOKALIKES);

function learn(book: PhraseBook<Sense>, phrases: readonly string[], sense: Sense, spelling: string[]): void {
  for (const words of phrases.map(wordsOfPhrase)) {
    book.add(words, sense);
    (words.length === 1 ? spelling : otherWords).push(...words);
  }
}

const doubleMeanings = new Set(wordList(subjects.DOUBLE_MEANINGS));

function learnSubject(phrases: readonly string[], subject: Subject): void {
  const kind = subject.kinds?.[0];
  const sense = { subject, within: kind && MERCHANT_KINDS[kind].categoryId };
  for (const phrase of phrases) {
    const isDoubtful = doubleMeanings.has(phrase);
    learn(isDoubtful ? DOUBTFUL_NAMES : LEXICON, [phrase], sense, keywords);
  }
}

const startsWithCue = (phrase: string) =>
  sensesOf(wordsOfPhrase(phrase)[0] ?? '').some(({ cue }) => cue && cue !== 'determiner');

/** "CEEE" would be read as a stretched "cê". */
const survivesStandardising = (alias: string) =>
  alias.includes(' ') || wordsOfPhrase(alias).join('') === alias;

const NEVER_CORRECTED_TO: Cue[] = [
  'offTopic',
  'person',
  'idiom',
  'determiner',
  'preposition',
  'thanks',
  'itemised',
  'unsupported',
  'move',
];

for (const [cue, table] of entriesOf(CUES))
  learn(LEXICON, phrasesOf(table), { cue }, NEVER_CORRECTED_TO.includes(cue) ? otherWords : keywords);
learn(LEXICON, wordList(FILLERS), { cue: 'filler' }, otherWords);
learn(LEXICON, wordList(STORY_WORDS), { cue: 'story' }, otherWords);
for (const [id, table] of entriesOf(subjects.CATEGORY_WORDS))
  learnSubject(phrasesOf(table), { categories: [id] });
for (const [table, subject] of subjects.OTHER_SUBJECTS) learnSubject(phrasesOf(table), subject);
for (const kind of MERCHANT_KIND_IDS) learnSubject(MERCHANT_KINDS[kind].spoken, { kinds: [kind] });
for (const [accountWord, table] of entriesOf(subjects.ACCOUNT_WORDS))
  learn(LEXICON, phrasesOf(table), { accountWord }, keywords);
for (const [bank, table] of entriesOf(subjects.BANKS)) learn(LEXICON, phrasesOf(table), { bank }, keywords);
for (const { name, kind, aliases, ambiguousAliases } of BRANDS) {
  const sense = { subject: { merchants: [name] }, within: MERCHANT_KINDS[kind].categoryId };
  learn(DOUBTFUL_NAMES, ambiguousAliases.filter(survivesStandardising), sense, literalWords);
  for (const alias of aliases.filter(survivesStandardising)) {
    learn(
      startsWithCue(alias) ? DOUBTFUL_NAMES : LEXICON,
      [alias],
      sense,
      alias.length > 5 ? keywords : literalWords,
    );
  }
}
for (const table of [...Object.values(TOPIC_WORDS), ...Object.values(EXPLAINED_WORDS)])
  keywords.push(...phrasesOf(table).flatMap(wordsOfPhrase));

export const correctSpelling = spellerOf({
  commonest: wordList(COMMONEST),
  keywords,
  others: otherWords,
  literal: literalWords,
});

const ONLY_NAMES: (Cue | undefined)[] = ['person', 'offTopic', 'itemised'];

/** Whether a word has a part to play by itself, so that it can't be the name of a shop, a person or a card. */
export const hasOwnSense = (word: string): boolean =>
  /^[\d,.?]/.test(word) ||
  PERIOD_OPENERS.has(word) ||
  sensesOf(word).some(({ cue }) => !ONLY_NAMES.includes(cue));
