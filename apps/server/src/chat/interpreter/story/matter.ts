import { foldText } from '@pfa/core/text';
import { INTERROGATIVES, MATTERS } from '../cueGroups.ts';
import type { Cue } from '../lexicon.ts';
import {
  holds,
  is,
  isAccount,
  isAccountName,
  isNumber,
  isSlot,
  isSubject,
  type Token,
  type Tokens,
} from '../token.ts';
import { isElliptical, nearest, pointsBack, type Story } from './pointing.ts';

// prettier-ignore
const LENT_MATTERS: Cue[] = [
  'bill', 'limit', 'budget', 'balance', 'instalment', 'forecast', 'latest', 'income', 'subscription', 'leftOver', 'net',
];

/** A question that is nearly whole, and the one kind of word that a story may add to it. */
const COMPLETIONS: [lacks: (own: Tokens) => boolean, ...lent: Cue[]][] = [
  // "É o limite. Quanto tem livre no Ipê?"
  [
    (own) =>
      holds(own, 'remaining') &&
      (own.some(isAccountName) || holds(own, 'iHave')) &&
      !holds(own, ...MATTERS, 'conta'),
    'limit',
    'budget',
  ],
  // "Essa fatura tá certa? Tá muito alta."
  [(own) => holds(own, 'bill') && !holds(own, ...INTERROGATIVES, 'total', 'due', 'closing'), 'high', 'usual'],
  // "Parcelei tudo. Quanto falta pagar?"
  [(own) => holds(own, 'owe') && !own.some(isSlot) && !holds(own, 'bill', 'instalment'), 'instalment'],
];

/** "Quanto ainda sobra dele?" may be of a budget or of a limit. */
const isBare = (own: Tokens) =>
  !own.some(isSlot) &&
  !own.some((token) => is(token, ...MATTERS) && !(is(token, 'leftOver') && pointsBack(own))) &&
  (!holds(own, ...INTERROGATIVES) || holds(own, 'still', 'remaining', 'leftOver'));

/** A story has many everyday words, and "nem entro" is no typo for "entrou". */
const isGuessed = ({ text, typed }: Token) => text === `${foldText(typed)}u`;

/** "Reservei hotel" sets no budget, and "não guardei o papel" tells of no savings. */
const isLoose = ({ text }: Token, clause: Tokens) =>
  /^(reservei|separei|defini|combinado|guardei|juntei|dividi)$/.test(text) &&
  !clause.some(isNumber) &&
  !holds(clause, 'limit', 'money');

/** What the question is about, when only its story says so. */
export function lentMatter(own: Tokens, told: Story): Token[] {
  // "Combinei um limite pra lazer" is a budget, and no card's limit.
  const story = told.map((clause) =>
    clause.filter((token) => !isLoose(token, clause) && !(is(token, 'limit') && holds(clause, 'budget'))),
  );
  const [, ...lent] = COMPLETIONS.find(([lacks]) => lacks(own)) ?? [];
  if (lent.length > 0) return nearest(story, (token) => is(token, ...lent));
  if (!(isElliptical(own) || isBare(own)) || own.some(isSubject) || holds(own, 'item')) return [];
  // What was last spoken of wins: "recebo pouco e saí gastando. Quanto deu?" is about spending.
  const countsVisits = holds(own, 'times') && story.flat().some(({ within }) => within);
  const isMatter = (token: Token) =>
    is(token, ...LENT_MATTERS) && !isGuessed(token) && !(countsVisits && is(token, 'income'));
  const named = nearest(story, (token) => isMatter(token) || is(token, 'overdoes')).filter(isMatter);
  // "Da última vez veio alta. Como ela tá agora?"
  const current = named.filter((token) => !is(token, 'latest') || !holds(own, 'present'));
  return holds(current, 'latest') ? current : current.slice(-1);
}

export function lentPrice(own: Tokens, story: Story): Token[] {
  const clause =
    holds(own, 'can') && !own.some(isNumber) ? story.find((tokens) => tokens.some(isNumber)) : undefined;
  return clause?.filter((token) => !isSlot(token) && !is(token, ...MATTERS)) ?? [];
}

/** "Meu pai é idoso. Quanto ele tem?", "qual o saldo dele?". */
export function lentPerson(own: Tokens, story: Story): Token[] {
  const isOfThem = own.some(
    ({ text }, index) =>
      (/^el[ea]$/.test(text) && is(own[index + 1], 'theyDid')) ||
      (/^del[ea]$/.test(text) && is(own[index - 1], 'balance', 'bill', 'limit', 'expense')),
  );
  const mayBeOfAccount = story.flat().some((token) => isAccount(token) && token.accountWord !== 'cash');
  return isOfThem && !mayBeOfAccount ? nearest(story, (token) => is(token, 'person')) : [];
}
