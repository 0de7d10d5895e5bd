import { MATTERS, SPENDING, VERBS } from '../cueGroups.ts';
import { COMMA, holds, is, isPeriod, type Token, type Tokens } from '../token.ts';

/** The clauses around a question, nearest first. */
export type Story = Token[][];

const isOfPlace = (index: number, tokens: Tokens) =>
  !is(tokens[index + 1], 'preposition') ||
  (isPeriod(tokens[index + 2]) && is(tokens[index - 1], 'spend', 'be', 'per'));

/** "Nisso", "dele", "gastei lá em maio" (but not "lá no mercado" or "lá em maio, quanto gastei"). */
export const pointsBack = (tokens: Tokens): boolean =>
  tokens.some((token, index) => is(token, 'that') || (is(token, 'there') && isOfPlace(index, tokens)));

/** In "quanto gastei lá em janeiro", "lá" may just be of the date. */
export const pointsFirmly = (tokens: Tokens): boolean =>
  pointsBack(tokens.filter((token, index) => !is(token, 'there') || tokens[index + 1]?.text !== 'em'));

/** "Quanto deu?" says neither what is summed nor that it is spending. */
export const isElliptical = (tokens: Tokens): boolean =>
  !holds(tokens, ...SPENDING, ...MATTERS, 'have', 'money', 'willRemain');

/** The wanted tokens of the nearest clause that has any, with the words that link them. */
export function nearest(story: Story, isWanted: (token: Token) => boolean): Token[] {
  const clause = story.find((tokens) => tokens.some(isWanted)) ?? [];
  const stretch = clause.slice(clause.findIndex(isWanted), clause.findLastIndex(isWanted) + 1);
  return stretch.filter((token) => isWanted(token) || is(token, 'pause', 'preposition', 'and', 'or', 'than'));
}

export const asOneClause = (story: Story): Story => [story.flatMap((clause) => [...clause, COMMA])];

/** "Fui à padaria e depois abasteci" and "o bar depois do futebol" tell of two things, where "Uber e iFood" lists them. */
export function areToldApart(names: Tokens, story: Story): boolean {
  const [first, last] = [names[0], names.at(-1)];
  const clause = story.find((tokens) => first && tokens.includes(first)) ?? [];
  const stretch = first && last ? clause.slice(clause.indexOf(first), clause.indexOf(last)) : [];
  const between = stretch.filter((token) => !names.includes(token));
  const isTold = holds(between, ...VERBS, 'expense', 'without', 'theyDid');
  return (
    isTold &&
    (holds(stretch, 'and') || stretch.some(({ text }) => text.startsWith('depois d'))) &&
    !holds(stretch, 'or', 'than')
  );
}

export const isSingularPronoun = ({ text }: Token): boolean => /^[nd]?el[ea]$/.test(text);
