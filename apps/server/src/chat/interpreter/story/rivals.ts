import { ascending } from '@pfa/core/collections';
import { ABOUT_MONEY, SPENDING } from '../cueGroups.ts';
import { isSame } from '../distinct.ts';
import type { Question } from '../message/questions.ts';
import {
  holds,
  is,
  isAccount,
  isAccountName,
  isPeriod,
  isSubject,
  type Token,
  type Tokens,
} from '../token.ts';
import { isHeading, withoutSpeakers } from './names.ts';
import { areToldApart, isElliptical, isSingularPronoun, pointsBack, type Story } from './pointing.ts';

// The story lends its nearest candidate. These find another that would fit the question as well.

export interface Loans {
  matter: Tokens;
  subjects: Tokens;
  accounts: Tokens;
  periods: Tokens;
  price: Tokens;
}

type Rivals = (own: Tokens, lent: Loans, story: Story) => Tokens;

const categoryOf = ({ within, subject }: Token) => within ?? subject?.categories?.at(-1);

const ofSubjects: Rivals = (own, { subjects }, story) => {
  const lent = subjects.filter(isSubject);
  const categories = new Set(lent.map(categoryOf));
  if (lent.length === 0 || holds(own, 'both')) return [];
  const differ = categories.size > 1 || lent.filter(({ subject }) => subject?.merchants).length > 1;
  if (differ && (own.some(isSingularPronoun) || areToldApart(lent, story))) return lent;
  if (categories.has(undefined)) return [];
  // Within one category, only a list or a contrast tells of a second thing: "achei que era o Uber, mas é o posto".
  const isListed = story.some(([item, next]) => !next && item?.subject?.kinds && lent.includes(item));
  const competes = (token: Token, clause: Tokens) =>
    categoryOf(token) !== undefined &&
    (!categories.has(categoryOf(token)) || isListed || clause[0]?.text === 'mas');
  const others = story
    .filter((clause) => !clause.some((token) => lent.includes(token)))
    .flatMap((clause) => withoutSpeakers(clause).filter((token) => competes(token, clause)));
  return others.length > 0 ? [...lent, ...others] : [];
};

/** "Em março gastei horrores, em abril me segurei. Quanto foi de restaurante?" */
const ofPeriods: Rivals = (own, { periods }, story) => {
  const lent = periods.filter(isPeriod);
  if (own.some(isPeriod) || holds(own, 'both', 'compare', 'change', 'comparative', 'each')) return [];
  if (lent.length > 1) return areToldApart(lent, story) ? lent : [];
  const [only] = lent;
  if (!only || holds(own, 'thatTime')) return [];
  const others = story
    .flat()
    .filter(({ when, cues }) => when?.period && when.unit === only.when?.unit && !is({ cues }, 'vagueTime'))
    .filter(({ when }) => !isSame(when?.period, only.when?.period));
  return others.length > 0 ? [only, ...others] : [];
};

/** "Tirei da poupança e joguei na corrente. Quanto ficou lá?" */
const ofAccounts: Rivals = (own, { accounts }, story) => {
  const lent = accounts.filter(isAccount);
  // "Aurora Gold" may be two words for one card.
  const names = lent.filter(isAccountName);
  const areOne = names[0]?.accountIds?.some((id) =>
    names.every(({ accountIds }) => accountIds?.includes(id)),
  );
  if (names.length > 1 && !areOne && own.some(isSingularPronoun)) return names;
  return lent.length > 1 && !holds(own, 'both', 'each') && areToldApart(lent, story) ? lent : [];
};

const MAY_COME_IN = [undefined, 'salario', 'transferencias'];

/** "A gasolina come metade do que eu ganho. Qual a média?" may be of the fuel or of the income. */
const ofMatters: Rivals = (own, { matter }, story) => {
  const [lent] = matter.filter((token) => is(token, 'income', 'bill'));
  if (!lent || !isElliptical(own) || own.some(isAccountName) || holds(own, 'comes')) return [];
  const clause = withoutSpeakers(story.find((tokens) => tokens.includes(lent)) ?? []);
  const between = (token: Token) =>
    clause.slice(...[token, lent].map((end) => clause.indexOf(end)).sort(ascending((at) => at)));
  const isSpent = (token: Token) =>
    isSubject(token)
      ? !MAY_COME_IN.includes(categoryOf(token)) && (is(lent, 'bill') || !holds(between(token), 'and'))
      : is(lent, 'income') && is(token, ...SPENDING);
  const rival = clause.find(isSpent);
  return rival ? [lent, rival] : [];
};

/** "Faço bico num restaurante. Quanto gasto por mês?" is whole as it stands, and the story tells of no spending there. */
const ofWhole: Rivals = (own, { subjects }, story) => {
  const [lent] = subjects.filter(isSubject);
  const clause = story.find((tokens) => lent && tokens.includes(lent));
  if (!lent || !clause || pointsBack(own) || isElliptical(own) || !holds(own, 'spend')) return [];
  const isUsed =
    isHeading(clause) || holds(clause, ...ABOUT_MONEY, 'mine', 'iWent', 'iActed', 'high', 'than');
  return isUsed || lent.subject?.merchants || holds(own, 'wantsObject') ? [] : [lent];
};

const RIVALS: [keyof Loans, Rivals][] = [
  ['subjects', ofMatters],
  ['subjects', ofSubjects],
  ['subjects', ofWhole],
  ['accounts', ofAccounts],
  ['periods', ofPeriods],
];

/** The words of the story that the question may equally mean, or none when one reading stands out. */
export const rivalsIn = ({ tokens, chosen }: Question, lent: Loans, story: Story): Tokens =>
  RIVALS.map(([kind, find]) => (chosen[kind] ? [] : find(tokens, lent, story))).find(
    ({ length }) => length > 0,
  ) ?? [];
