import { BRANDS } from '@pfa/core/merchants';
import { CARD_MATTERS, MATTERS } from '../cueGroups.ts';
import {
  holds,
  is,
  isAccount,
  isAccountName,
  isPeriod,
  isSlot,
  isSubject,
  leadTo,
  ON,
  type Token,
  type Tokens,
} from '../token.ts';
import { areToldApart, asOneClause, isElliptical, nearest, pointsBack, type Story } from './pointing.ts';

const isPayee = (token: Token) => token.subject?.merchants !== undefined && !is(token, 'pix');

const KIND_OF_BRAND = new Map(BRANDS.map(({ name, kind }) => [name, kind]));

/** "Posto" says again what "Ipiranga" is. */
export const isKindOf = (kind: Token, brand: Token): boolean =>
  kind.subject?.kinds?.some((id) => id === KIND_OF_BRAND.get(brand.subject?.merchants?.[0] ?? '')) ?? false;

export const isHeading = (clause: Tokens) =>
  clause.some(isSubject) &&
  clause.every((token) => isSlot(token) || is(token, 'preposition', 'determiner', 'and'));

const SAYS = /^(pediu|quer|disse|falou|perguntou)\b/;

/** "Meu contador quer saber", "sou diarista" and "um amigo do futebol" name people, not expenses. */
export const withoutSpeakers = (clause: Token[]) =>
  clause.filter((token, index) => {
    if (is(clause[index - 2], 'person') && is(clause[index - 1], 'of')) return !isSubject(token);
    const next = clause[index + 1];
    const speaks =
      SAYS.test(next?.text ?? '') || (is(clause[index - 1], 'mine') && is(next, 'story', 'spend'));
    return !token.subject?.kinds || !(speaks || is(clause[index - 1], 'copula'));
  });

/** After "tenho o cartão do Aurora e o do Ipê", "o do Ipê" is a card. */
function lentCardWord(own: Tokens, story: Story): Token[] {
  const words = [...own, ...story.flat()].filter(({ accountWord }) => accountWord);
  const isCard = own.some(
    (token, at) => isAccountName(token) && is(own[at - 1], 'of') && own[at - 2]?.text === 'o',
  );
  return isCard && words.every((word) => word.accountWord === 'credit' && !own.includes(word))
    ? words.slice(0, 1)
    : [];
}

export function lentAccounts(own: Tokens, story: Story): Token[] {
  const isTyped = own.some(({ accountWord }) => accountWord === 'current' || accountWord === 'savings');
  if (isTyped || holds(own, 'all')) return [];
  if (own.some(isAccountName)) return lentCardWord(own, story);
  const pointsAtAccount = own.some((token, index) => isAccount(token) && is(own[index - 1], 'pointing'));
  const asksWhatItHolds = holds(own, 'have') && !holds(own, 'mine', 'owe') && !own.some(isAccount);
  const lacksOne =
    pointsAtAccount ||
    asksWhatItHolds ||
    pointsBack(own) ||
    holds(own, ...CARD_MATTERS) ||
    (isElliptical(own) && !own.some(isSubject));
  // A bare "conta" is too often a bill or a sum, but "a conta do Ipê" is an account.
  const named = story.filter((clause) =>
    clause.some((token) => isAccount(token) && token.accountWord !== 'cash'),
  );
  const [clause = []] = named;
  const isWanted = (token: Token) =>
    isAccount(token) && (token.accountWord !== 'cash' || isAccountName(clause[clause.indexOf(token) + 2]));
  // "No cartão" tells of what was spent on it, where "o cartão" may be its bill.
  const isUsed = is(leadTo(clause, clause.findIndex(isWanted)), 'at', 'with') || holds(clause, 'used');
  const lent = nearest(named, isWanted).map((token) =>
    is(token, 'byAccount') ? { ...token, cues: [] } : token,
  );
  return lacksOne && lent.length > 0 ? [...(isUsed ? [ON] : []), ...lent] : [];
}

export function lacksSubject(asked: Tokens, story: Story): boolean {
  const told = story.flat();
  const subjects = asked.filter(isSubject);
  if (subjects.length > 0) {
    const namesOnlyPix = subjects.every((token) => is(token, 'pix')) && !holds(asked, 'all');
    return namesOnlyPix && told.some((token) => isPayee(token) && !token.within);
  }
  if (holds(asked, 'both')) return told.filter(isPeriod).length < 2;
  if (holds(asked, 'instalment', 'budget')) return !holds(asked, 'whole');
  if (holds(asked, ...MATTERS, 'have', 'byCategory', 'share'))
    return (
      holds(asked, 'owe', 'limit') &&
      (pointsBack(asked) || holds(asked, 'iOwe')) &&
      !told.some(isAccountName) &&
      !asked.some(isAccount)
    );
  if (pointsBack(asked)) return true;
  if (asked.some(({ text }) => /\bgeral(zao)?$/.test(text))) return false;
  if (asked.some(isAccount) || (holds(asked, 'total') && holds(asked, 'thatTime'))) return false;
  if (holds(asked, 'latest') && holds(asked, 'outlay')) return false;
  if (isElliptical(asked) || holds(asked, 'howMany', 'latest', 'change')) return true;
  // "Dizem que gasto demais com iFood. Quanto gastei em maio?" goes on about iFood.
  const isAboutHabit =
    holds(asked, 'howMuch') && story.some((clause) => clause.some(isSubject) && holds(clause, 'overdoes'));
  const isOpen = holds(asked, 'wantsObject') || !(asked.some(isSlot) || holds(asked, 'thatTime'));
  return !holds(asked, 'all', 'total') && (isOpen || isAboutHabit || story.some(isHeading));
}

/** A named shop or person is likelier meant than a kind, and a named card likelier than either's kind. */
export function lentSubjects(own: Tokens, story: Story, accounts: Tokens): Token[] {
  if (holds(own, 'both')) return nearest(asOneClause(story), isSubject);
  if (pointsBack(own) && accounts.some(isAccountName)) return [];
  const naming = story.map(withoutSpeakers).filter((clause) => clause.some(isPayee));
  if (naming.length > 0) {
    // "Lá" is the one place, and not every other of its kind.
    const payees = pointsBack(own) ? (naming[0]?.filter(isPayee) ?? []) : [];
    return nearest(naming, (token) => isSubject(token) && !payees.some((payee) => isKindOf(token, payee)));
  }
  const clause = story.map(withoutSpeakers).find((tokens) => tokens.some(isSubject)) ?? [];
  const named = nearest([clause], isSubject);
  if (holds(own, 'all') && areToldApart(named.filter(isSubject), [clause])) return [];
  // Of "um café na padaria", only the place is in the bank's rows.
  const place = named.findLastIndex((token, index) => is(token, 'at') && isSubject(named[index - 1]));
  return named.slice(Math.max(0, place));
}
