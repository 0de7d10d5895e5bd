import type { Question } from './clauses.ts';
import { INTERROGATIVES, MATTERS, SPENDING } from './cueGroups.ts';
import type { Cue } from './lexicon.ts';
import { COMMA, FULL_STOP, holds, is, isSlot, namesAccount, type Token } from './tokens.ts';

const LENT_CUES: Cue[] = ['bill', 'limit', 'budget', 'balance', 'instalment', 'forecast', 'latest', 'income'];

/** From the first wanted token to the last, in the nearest clause that has one. */
function stretch(story: Token[][], isWanted: (token: Token) => unknown): Token[] {
  const clause = story.find((tokens) => tokens.some(isWanted)) ?? [];
  const tokens = clause.slice(clause.findIndex(isWanted), clause.findLastIndex(isWanted) + 1);
  return [
    ...tokens.filter((token) => isWanted(token) || token === COMMA || is(token, 'preposition', 'and', 'or')),
    COMMA,
  ];
}

export const pointsBack = (tokens: readonly Token[]): boolean =>
  holds(tokens, 'that') ||
  tokens.some((token, index) => is(token, 'there') && !is(tokens[index + 1], 'preposition'));

/** "Quanto deu?" says neither what is summed nor that it is spending. */
export const isElliptical = (tokens: readonly Token[]): boolean =>
  !holds(tokens, ...SPENDING, ...MATTERS, 'have', 'money');

const isNamedPayee = (token: Token) => token.subject?.merchants && token.text !== 'pix';

function needsSubject(tokens: Token[], story: Token[][]): boolean {
  const subjects = tokens.filter((token) => token.subject);
  const isPayee = (token: Token) => isNamedPayee(token) && !token.within;
  if (subjects.length > 0)
    return (
      subjects.every(({ text }) => text === 'pix') && !holds(tokens, 'all') && story.flat().some(isPayee)
    );
  if (holds(tokens, 'both')) return story.flat().filter((token) => token.when).length < 2;
  if (holds(tokens, 'instalment', 'budget'))
    return !tokens.some(({ text }) => /^(tod[oa]s|tudo|minhas|meus?)$/.test(text));
  if (holds(tokens, ...MATTERS, 'have', 'byCategory', 'share')) return false;
  if (pointsBack(tokens) || isElliptical(tokens) || holds(tokens, 'howMany', 'latest', 'change')) return true;
  const needsObject = tokens.some((token) =>
    /^(paguei|pago|deixei|pedi|mandei|custou|cobraram|cobrou)$/.test(token.text),
  );
  // "Dizem que gasto demais com iFood. Quanto gastei em maio?" goes on about iFood.
  const isHabit = (clause: Token[]) =>
    clause.some((token) => token.subject) &&
    clause.some(({ text }) => /^(gast[oa]|gastando|exager\w+)$/.test(text));
  return (
    !holds(tokens, 'all', 'total') &&
    (needsObject || (holds(tokens, 'howMuch') && story.some(isHabit)) || !tokens.some(isSlot))
  );
}

function needsAccount(tokens: Token[]): boolean {
  if (tokens.some((token) => token.accountIds) || holds(tokens, 'all')) return false;
  const pointsAtAccount = tokens.some(
    (token, index) => token.accountWord && /^[nd]?(ess|aquel)/.test(tokens[index - 1]?.text ?? ''),
  );
  return (
    pointsAtAccount ||
    pointsBack(tokens) ||
    (isElliptical(tokens) && !tokens.some((token) => token.subject)) ||
    holds(tokens, 'bill', 'limit', 'due', 'closing')
  );
}

/** A story's single day ("ontem levei um susto") dates the question only when the question leans on the story. */
function periodFrom(tokens: Token[], story: Token[][], leans: boolean): Token[] {
  if (tokens.some((token) => token.when) || holds(tokens, 'allTime')) return [];
  const pointed = holds(tokens, 'thatTime');
  if (
    !pointed &&
    holds(
      tokens,
      'balance',
      'have',
      'remaining',
      'bill',
      'limit',
      'due',
      'instalment',
      'can',
      'budget',
      'latest',
      'average',
    )
  )
    return [];
  const isUsable = ({ when, text }: Token) =>
    when &&
    (pointed ||
      (!/^(mes|ano|semana|quinzena|mar|set|out|dom)$/.test(text) && !when.isEnd && (leans || when.unit)));
  const lent = stretch(holds(tokens, 'both') ? [story.flat()] : story, isUsable);
  return tokens.some((token) => /pra ca$|^desde/.test(token.text)) ? [] : lent;
}

export interface Completed {
  tokens: Token[];
  /** Words of the story that the question seems to mean, but that name nothing known. */
  unplaced: Token[];
}

/** Adds what the question leaves to the story around it, and nothing else from that story. */
export function withStory({ tokens: own, story }: Question): Completed {
  if (story.length === 0) return { tokens: own, unplaced: [] };
  const isBare =
    !own.some(isSlot) &&
    !holds(own, ...MATTERS) &&
    (!holds(own, ...INTERROGATIVES) || holds(own, 'still', 'remaining'));
  const matters =
    (isElliptical(own) || isBare) && !own.some((token) => token.subject)
      ? stretch(story, (token) => is(token, ...LENT_CUES))
      : [];
  const asked = [...own, ...matters.filter((token) => is(token, ...LENT_CUES))];
  const accounts = needsAccount(own)
    ? stretch(story, (token) => namesAccount(token) && token.accountWord !== 'cash')
    : [];
  const isHeaded = story.some(
    (clause) =>
      clause.some(isSlot) &&
      clause.every((token) => isSlot(token) || is(token, 'preposition', 'determiner', 'and')),
  );
  const wantsSubject =
    needsSubject(asked, story) ||
    (isHeaded && !own.some((token) => token.subject) && !holds(own, 'all', ...MATTERS, 'have'));
  const naming = story.filter((clause) => clause.some(isNamedPayee));
  const clauses = holds(own, 'both')
    ? [story.flatMap((clause) => [...clause, COMMA])]
    : naming.length > 0
      ? naming
      : story;
  const meansAccount = pointsBack(own) && accounts.some((token) => token.accountIds) && naming.length === 0;
  const subjects = wantsSubject && !meansAccount ? stretch(clauses, (token) => token.subject) : [];
  const leans = [...subjects, ...accounts].some(isSlot) || !own.some(isSlot);
  const amounts =
    own.some((token) => token.cents) || !holds(own, 'can')
      ? []
      : (story.find((clause) => clause.some((token) => token.cents)) ?? []);
  const lent = [
    ...subjects,
    ...accounts,
    ...periodFrom(asked, story, leans),
    ...amounts.filter((token) => !isSlot(token) && !is(token, ...MATTERS)),
  ];
  const isLost =
    wantsSubject &&
    ![...subjects, ...accounts].some(isSlot) &&
    (pointsBack(own) || (isElliptical(asked) && !holds(own, 'all')));
  const kept = subjects.some(isSlot) ? asked.filter(({ text }) => text !== 'pix') : asked;
  return {
    tokens: [...kept, FULL_STOP, ...lent],
    unplaced: isLost ? story.flat().filter((token) => token.isUnknown) : [],
  };
}
