import { ascending } from '@pfa/core/collections';
import { ABOUT_MONEY, SPENDING } from '../cueGroups.ts';
import { isSame } from '../distinct.ts';
import type { Question } from '../message/questions.ts';
import { holds, is, isAccount, isAccountName, isSubject, type Token, type Tokens } from '../token.ts';
import { isHeading, isKindOf, withoutSpeakers } from './names.ts';
import { areToldApart, isElliptical, isSingularPronoun, pointsBack, type Story } from './pointing.ts';
import { ofPeriods } from './rivalPeriods.ts';

// The story lends its nearest candidate. These find another that would fit the question as well.

export interface Loans {
  matter: Tokens;
  subjects: Tokens;
  accounts: Tokens;
  periods: Tokens;
  price: Tokens;
}

export type Rivals = (own: Tokens, lent: Loans, story: Story) => Tokens;

const categoryOf = ({ within, subject }: Token) => within ?? subject?.categories?.at(-1);

const ofSubjects: Rivals = (own, { subjects }, story) => {
  const lent = subjects.filter(isSubject);
  const categories = new Set(lent.map(categoryOf));
  if (lent.length === 0 || holds(own, 'both')) return [];
  const differ = categories.size > 1 || lent.filter(({ subject }) => subject?.merchants).length > 1;
  if (differ && (own.some(isSingularPronoun) || areToldApart(lent, story))) return lent;
  if (categories.has(undefined)) return [];
  // Within one category, a second thing is told by a list, a contrast, another shop or a later word.
  const lentAt = story.findIndex((clause) => clause.some((token) => lent.includes(token)));
  const isListed =
    story.some(([item, next]) => !next && item?.subject?.kinds) && lent.some(({ subject }) => subject?.kinds);
  const isSingledOut = holds(story[lentAt] ?? [], 'only');
  const isAnother = (token: Token, clause: Token[]) =>
    !isSingledOut &&
    !lent.some((other) => isSame(other.subject, token.subject) || isKindOf(token, other)) &&
    (token.subject?.merchants ??
      (token.subject?.kinds &&
        story.indexOf(clause) < lentAt &&
        clause.length > 2 &&
        !is(clause[0], 'reason')));
  const competes = (token: Token, clause: Token[]) =>
    categoryOf(token) !== undefined &&
    (!categories.has(categoryOf(token)) || isListed || clause[0]?.text === 'mas' || isAnother(token, clause));
  const others = story
    .filter((clause) => !clause.some((token) => lent.includes(token)))
    .flatMap((clause) => withoutSpeakers(clause).filter((token) => competes(token, clause)));
  return others.length > 0 ? [...lent, ...others] : [];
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
  if (holds(own, 'both', 'each')) return [];
  if (lent.length > 1 && areToldApart(lent, story)) return lent;
  // A pronoun points at the nearest. Without one, an account of another clause may be meant as well.
  const isOther = ({ accountIds, accountWord }: Token) =>
    accountIds
      ? !names.some((name) => name.accountIds?.some((id) => accountIds.includes(id)))
      : names.length === 0 &&
        accountWord !== 'cash' &&
        !lent.some((token) => token.accountWord === accountWord);
  const others = story.flat().filter((token) => isAccount(token) && !lent.includes(token) && isOther(token));
  return lent.length > 0 && others.length > 0 && !own.some(isSingularPronoun)
    ? [...lent.slice(-1), ...others]
    : [];
};

const MAY_COME_IN = [undefined, 'salario', 'transferencias'];

/** "A gasolina come metade do que eu ganho. Qual a média?" may be of the fuel or of the income. */
const ofMatters: Rivals = (own, { matter }, story) => {
  const [lent] = matter.filter((token) => is(token, 'income', 'bill', 'leftOver', 'net'));
  if (!lent || !isElliptical(own) || own.some(isAccountName) || holds(own, 'comes')) return [];
  const clause = withoutSpeakers(story.find((tokens) => tokens.includes(lent)) ?? []);
  const between = (token: Token) =>
    clause.slice(...[token, lent].map((end) => clause.indexOf(end)).sort(ascending((at) => at)));
  const isSpent = (token: Token) =>
    isSubject(token)
      ? !MAY_COME_IN.includes(categoryOf(token)) && (!is(lent, 'income') || !holds(between(token), 'and'))
      : is(lent, 'income') && is(token, ...SPENDING);
  const rival = clause.find(isSpent);
  return rival ? [lent, rival] : [];
};

/** "Faço bico num restaurante. Quanto gasto por mês?" is whole as it stands, and the story tells of no spending there. */
const ofWhole: Rivals = (own, { subjects }, story) => {
  const [lent] = subjects.filter(isSubject);
  const clause = story.find((tokens) => lent && tokens.includes(lent));
  // "Qual a maior compra? Acho que foi na Amazon" guesses at the answer.
  if (
    lent &&
    clause?.[0]?.text === 'acho que' &&
    holds(own, 'largest') &&
    holds(own, 'item') &&
    !pointsBack(own)
  )
    return [lent];
  if (!lent || !clause || pointsBack(own) || isElliptical(own) || !holds(own, 'spend')) return [];
  const isUsed =
    isHeading(clause) || holds(clause, ...ABOUT_MONEY, 'mine', 'iWent', 'iActed', 'high', 'than');
  return isUsed || lent.subject?.merchants || holds(own, 'wantsObject') ? [] : [lent];
};

/** "Restaurante, presente, tudo. Qual foi o estrago?" lists more than the one thing that has a name here. */
const ofLists: Rivals = (_, { subjects }, story) => {
  const isItem = (clause: Tokens) =>
    holds(clause, 'unknown', 'all') &&
    clause.every((token) => is(token, 'unknown', 'all', 'determiner', 'and'));
  const lent = subjects.filter(isSubject);
  const isListed = story.some((clause) => clause.length < 3 && clause.some((token) => lent.includes(token)));
  return isListed && story.some(isItem) ? lent : [];
};

const RIVALS: [keyof Loans, Rivals][] = [
  ['subjects', ofMatters],
  ['subjects', ofSubjects],
  ['subjects', ofWhole],
  ['subjects', ofLists],
  ['accounts', ofAccounts],
  ['periods', ofPeriods],
];

/** The words of the story that the question may equally mean, or none when one reading stands out. */
export const rivalsIn = ({ tokens, chosen }: Question, lent: Loans, story: Story): Tokens =>
  RIVALS.map(([kind, find]) => (chosen[kind] ? [] : find(tokens, lent, story))).find(
    ({ length }) => length > 0,
  ) ?? [];
