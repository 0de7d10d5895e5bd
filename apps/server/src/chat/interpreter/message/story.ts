import { ABOUT_MONEY, CARD_MATTERS, INTERROGATIVES, MATTERS, SHAPES, SPENDING } from '../cueGroups.ts';
import type { Cue } from '../lexicon.ts';
import {
  COMMA,
  FULL_STOP,
  holds,
  is,
  isAccount,
  isAccountName,
  isNumber,
  isPeriod,
  isSlot,
  isSubject,
  leadTo,
  type Token,
  type Tokens,
} from '../token.ts';
import type { Question } from './questions.ts';

type Story = Question['story'];

const LENT_MATTERS: Cue[] = [
  'bill',
  'limit',
  'budget',
  'balance',
  'instalment',
  'forecast',
  'latest',
  'income',
  'subscription',
  'leftOver',
];
const UNDATED: Cue[] = [
  ...CARD_MATTERS,
  'balance',
  'have',
  'remaining',
  'instalment',
  'can',
  'budget',
  'latest',
  'average',
];

const placesSomething = ([link, next]: Tokens) => is(link, 'preposition') && !isPeriod(next);

/** "Nisso", "dele", "gastei lá em maio" (but not "lá no mercado" or "lá em maio, quanto gastei"). */
export const pointsBack = (tokens: Tokens): boolean =>
  tokens.some(
    (token, index) =>
      is(token, 'that') ||
      (is(token, 'there') &&
        !placesSomething(tokens.slice(index + 1)) &&
        (!is(tokens[index + 1], 'preposition') || is(tokens[index - 1], 'spend', 'be', 'per'))),
  );

/** In "quanto gastei lá em janeiro", "lá" may just be of the date. */
export const pointsFirmly = (tokens: Tokens): boolean =>
  pointsBack(tokens.filter((token, index) => !is(token, 'there') || tokens[index + 1]?.text !== 'em'));

/** "Quanto deu?" says neither what is summed nor that it is spending. */
export const isElliptical = (tokens: Tokens): boolean =>
  !holds(tokens, ...SPENDING, ...MATTERS, 'have', 'money');

/** The wanted tokens of the nearest clause that has any, with the words that link them. */
function nearest(story: Story, isWanted: (token: Token) => boolean): Token[] {
  const clause = story.find((tokens) => tokens.some(isWanted)) ?? [];
  const stretch = clause.slice(clause.findIndex(isWanted), clause.findLastIndex(isWanted) + 1);
  return stretch.filter((token) => isWanted(token) || is(token, 'pause', 'preposition', 'and', 'or', 'than'));
}

const asOneClause = (story: Story): Story => [story.flatMap((clause) => [...clause, COMMA])];
const isPayee = (token: Token) => token.subject?.merchants !== undefined && !is(token, 'pix');
const isHeading = (clause: Tokens) =>
  clause.some(isSubject) &&
  clause.every((token) => isSlot(token) || is(token, 'preposition', 'determiner', 'and'));

const isUnknownObject = (token: Token, index: number, clause: Tokens) =>
  is(token, 'unknown') && is(leadTo(clause, index), 'preposition', 'spend', 'story', 'filler');

/** In "meu contador quer saber" and "sou diarista", the trade is no expense. */
const withoutSpeakers = (clause: Token[]) =>
  clause.filter(
    (token, index) =>
      !token.subject?.kinds ||
      !(
        is(clause[index - 1], 'copula') ||
        (is(clause[index - 1], 'mine') && is(clause[index + 1], 'story', 'spend'))
      ),
  );

function lentMatter(own: Tokens, story: Story): Token[] {
  const isBare =
    !own.some(isSlot) &&
    // "Quanto ainda sobra dele?" may be of a budget or of a limit.
    !own.some((token) => is(token, ...MATTERS) && !(is(token, 'leftOver') && pointsBack(own))) &&
    (!holds(own, ...INTERROGATIVES) || holds(own, 'still', 'remaining', 'leftOver'));
  if (holds(own, 'remaining') && own.some(isAccountName) && !holds(own, ...MATTERS, 'conta'))
    return nearest(story, (token) => is(token, 'limit'));
  // "Essa fatura tá certa? Tá muito alta."
  if (holds(own, 'bill') && !holds(own, ...INTERROGATIVES, 'total', 'due', 'closing'))
    return nearest(story, (token) => is(token, 'high', 'usual'));
  const isMatter = (token: Token) => is(token, ...LENT_MATTERS);
  if (!(isElliptical(own) || isBare) || own.some(isSubject) || holds(own, 'item')) return [];
  // What was last spoken of wins: "recebo pouco e saí gastando. Quanto deu?" is about spending.
  const named = nearest(story, (token) => isMatter(token) || is(token, 'overdoes')).filter(isMatter);
  return named.some((token) => is(token, 'latest')) ? named : named.slice(-1);
}

function lentAccounts(own: Tokens, story: Story): Token[] {
  if (own.some(isAccountName) || holds(own, 'all')) return [];
  const pointsAtAccount = own.some((token, index) => isAccount(token) && is(own[index - 1], 'pointing'));
  const asksWhatItHolds = holds(own, 'have') && !holds(own, 'mine') && !own.some(isAccount);
  const lacksOne =
    pointsAtAccount ||
    asksWhatItHolds ||
    pointsBack(own) ||
    holds(own, ...CARD_MATTERS) ||
    (isElliptical(own) && !own.some(isSubject));
  return lacksOne ? nearest(story, (token) => isAccount(token) && token.accountWord !== 'cash') : [];
}

function lacksSubject(asked: Tokens, story: Story): boolean {
  const subjects = asked.filter(isSubject);
  if (subjects.length > 0)
    return (
      subjects.every((token) => is(token, 'pix')) &&
      !holds(asked, 'all') &&
      story.flat().some((token) => isPayee(token) && !token.within)
    );
  if (holds(asked, 'both')) return story.flat().filter(isPeriod).length < 2;
  if (holds(asked, 'instalment', 'budget')) return !holds(asked, 'whole');
  if (holds(asked, ...MATTERS, 'have', 'byCategory', 'share'))
    return holds(asked, 'owe', 'limit') && pointsBack(asked) && !story.flat().some(isAccountName);
  if (pointsBack(asked)) return true;
  if (asked.some(isAccount)) return false;
  if (isElliptical(asked) || holds(asked, 'howMany', 'latest', 'change')) return true;
  // "Dizem que gasto demais com iFood. Quanto gastei em maio?" goes on about iFood.
  const isAboutHabit =
    holds(asked, 'howMuch') && story.some((clause) => clause.some(isSubject) && holds(clause, 'overdoes'));
  return (
    !holds(asked, 'all', 'total') &&
    (holds(asked, 'wantsObject') ||
      isAboutHabit ||
      story.some(isHeading) ||
      !(asked.some(isSlot) || holds(asked, 'thatTime')))
  );
}

/** A named shop or person is likelier meant than a kind, and a named card likelier than either's kind. */
function lentSubjects(own: Tokens, story: Story, accounts: Tokens): Token[] {
  if (holds(own, 'both')) return nearest(asOneClause(story), isSubject);
  const naming = story.filter((clause) => clause.some(isPayee));
  if (naming.length > 0) return nearest(naming, isSubject);
  if (pointsBack(own) && accounts.some(isAccountName)) return [];
  // Of "um café na padaria", only the place is in the bank's rows.
  const named = nearest(story.map(withoutSpeakers), isSubject);
  return named.slice(
    Math.max(
      0,
      named.findLastIndex((token, index) => is(token, 'at') && isSubject(named[index - 1])),
    ),
  );
}

const isNamedMonth = (token: Token) => token.when?.unit === 'month' && !is(token, 'vagueTime', 'thisMonth');

/** After "em abril mal saí de casa", "nesse mês" is April. */
function withMonthOfStory(own: Tokens, story: Story): Tokens {
  const month = story.flat().find((token, at, all) => isNamedMonth(token) && all[at - 1]?.text === 'em');
  const mayPointBack = ({ text }: Token) => /^([nd]esse )?mes$/.test(text);
  return month && holds(own, 'past') ? own.map((token) => (mayPointBack(token) ? month : token)) : own;
}

/** A story's single day ("ontem levei um susto") dates the question only when the question leans on the story. */
function lentPeriods(asked: Tokens, story: Story, leans: boolean): Token[] {
  const own = asked.filter(isPeriod);
  const lacksMonth = own.length === 1 && own.every(({ when }) => when?.inMonth && !when.isEnd);
  if (lacksMonth && !holds(asked, ...UNDATED, 'future')) return nearest(story, isNamedMonth);
  // "Comecei em maio. Caiu em relação a abril?"
  const lacksSide =
    own.length === 1 &&
    own.every(isNamedMonth) &&
    holds(asked, 'compare') &&
    asked.filter(isSubject).length < 2;
  if (lacksSide) return nearest(story, isNamedMonth);
  if (own.length > 0 || holds(asked, 'allTime')) return [];
  const pointer = asked.find((token) => is(token, 'thatTime'));
  if (pointer)
    return nearest(
      story,
      (token) => isPeriod(token) && (!pointer.text.endsWith(' mes') || token.when?.unit === 'month'),
    );
  const isUsable = ({ when, cues }: Token) =>
    when !== undefined && !when.isEnd && !is({ cues }, 'vagueTime') && (leans || when.unit !== undefined);
  if (holds(asked, 'leftOver') && !asked.some(isSlot) && !holds(asked, 'still', 'budget'))
    return nearest(story, isNamedMonth);
  return holds(asked, ...UNDATED) ? [] : nearest(holds(asked, 'both') ? asOneClause(story) : story, isUsable);
}

function lentPrice(own: Tokens, story: Story): Token[] {
  const clause =
    holds(own, 'can') && !own.some(isNumber) ? story.find((tokens) => tokens.some(isNumber)) : undefined;
  return clause?.filter((token) => !isSlot(token) && !is(token, ...MATTERS)) ?? [];
}

/** "Meu pai é idoso. Quanto ele tem?" */
function lentPerson(own: Tokens, story: Story): Token[] {
  const isOfThem = own.some(({ text }, index) => /^el[ea]$/.test(text) && is(own[index + 1], 'theyDid'));
  return isOfThem && !story.flat().some(isAccountName) ? nearest(story, (token) => is(token, 'person')) : [];
}

interface Completed {
  tokens: Token[];
  /** Whether the story gave it a subject, an account or a period. */
  borrows: boolean;
  /** Whether it seems to mean something in the story that names nothing known. */
  isLost: boolean;
  /** Whether the story rules something out, in words that could not be attached to the question. */
  dropsExclusion: boolean;
}

/** Adds what the question leaves to the story around it, and nothing else from that story. */
export function withStory({ tokens: own, story: told }: Question): Completed {
  // "O que é bom pra azia?" has a subject of its own, though an unknown one.
  const isApart =
    holds(own, 'unknown') && !holds(own, 'howMuch', 'when', 'remaining', ...SHAPES, ...ABOUT_MONEY);
  const story = isApart ? [] : told;
  const asked = [...withMonthOfStory(own, story), ...lentMatter(own, story)];
  const accounts = lentAccounts(own, story);
  const wantsSubject = lacksSubject(asked, story);
  const subjects = wantsSubject ? lentSubjects(own, story, accounts) : [];
  const leans = subjects.length + accounts.length > 0;
  const periods = lentPeriods(asked, story, leans || !own.some(isSlot));
  const kept = subjects.length > 0 ? asked.filter((token) => !is(token, 'pix')) : asked;
  const meansSomething =
    pointsFirmly(own) ||
    (isElliptical(asked) && !holds(own, 'all') && !(holds(own, 'total') && own.some(isPeriod)));
  return {
    tokens: [kept, subjects, accounts, periods, lentPrice(own, story), lentPerson(own, story)].flatMap(
      (part) => (part.length > 0 ? [...part, FULL_STOP] : []),
    ),
    dropsExclusion:
      story.some((clause) => holds(clause, 'except', 'setAside')) && story.flat().some(isSubject),
    borrows: leans || periods.length > 0,
    isLost: wantsSubject && !leans && meansSomething && story.some((clause) => clause.some(isUnknownObject)),
  };
}
