import { foldText } from '@pfa/core/text';
import type { CallOf, QuestionContext } from '../../calls.ts';
import { accountsOffered, optionsOf } from '../../tools/conversation.ts';
import { COURTESIES } from '../cueGroups.ts';
import type { Cue } from '../lexicon.ts';
import { tokenise } from '../message/tokenise.ts';
import { withShopping } from '../slots/subjects.ts';
import type { Loans } from '../story/rivals.ts';
import { textsOf } from '../text/words.ts';
import { is, isAccount, isNumber, isPeriod, isSlot, isSubject, type Token, type Tokens } from '../token.ts';

type Doubt = CallOf<'clarify'>;

/** A short reply to a question of the chat's. An empty list stands for "tudo". */
export interface Answer {
  doubt: Doubt;
  gives: Partial<Loans>;
  /** The one of them that was asked for. */
  settles: keyof Loans;
}

/** What a reply must name to settle each doubt. A choice is settled by one more of the kind that it offered. */
const SETTLED_BY: Partial<Record<Doubt['reason'], (keyof Loans)[]>> = {
  period: ['periods'],
  account: ['accounts'],
  amount: ['price'],
  subject: ['subjects'],
  'unknown-words': ['subjects', 'accounts'],
  'no-such-filter': ['periods', 'subjects', 'accounts'],
};

// prettier-ignore
const AROUND_A_NAME: Cue[] = [
  ...COURTESIES, 'pause', 'determiner', 'preposition', 'and', 'only', 'be', 'correction', 'tell', 'all', 'both', 'currency',
];
const PLACES = [/^(primeir[oa]|1[oa]?)$/, /^(segund[oa]|2[oa]?)$/, /^(terceir[oa]|3[oa]?)$/];
const AND: Token = { text: 'e', typed: 'e', cues: ['and'] };

const meansAll = (token: Token) => is(token, 'all', 'both') || token.text === 'de tudo';
const isMatter = (token: Token) =>
  !isSlot(token) && is(token, 'income', 'bill', 'spend', 'expense', 'leftOver', 'net');
const isOfSubjects = (token: Token) => isSubject(token) || is(token, 'without', 'except');

/** The tokens of each kind, with the "e" that lists them. */
function sorted(tokens: Tokens): Partial<Loans> {
  const kinds = {
    periods: isPeriod,
    subjects: isOfSubjects,
    accounts: isAccount,
    price: isNumber,
    matter: isMatter,
  };
  const given = Object.entries(kinds).filter(([, isOfKind]) => tokens.some(isOfKind));
  return Object.fromEntries(
    given.map(([kind, isOfKind]) => [
      kind,
      tokens
        .slice(tokens.findIndex(isOfKind), tokens.findLastIndex(isOfKind) + 1)
        .filter((token) => isOfKind(token) || is(token, 'and')),
    ]),
  );
}

/** The place of the option that a reply repeats or counts to: "o primeiro", "a última opção". */
function placeOf(message: string, said: Tokens, options: string[]): number {
  const repeated = options.map(foldText).indexOf(foldText(message));
  if (repeated >= 0) return repeated;
  const words = textsOf(
    said.filter((token) => !is(token, ...AROUND_A_NAME) || token.text === 'segundo'),
  ).join(' ');
  const word = words.replace(/\b(opcao|cartao|conta|mes|del[ea]s)\b/, '').trim();
  return /^ultim[oa]$/.test(word) ? options.length - 1 : PLACES.findIndex((place) => place.test(word));
}

/** What each option of the chat's question would have said. */
function meaningsOf(doubt: Doubt, context: QuestionContext): Token[][] {
  if (doubt.reason !== 'account')
    return optionsOf(doubt, []).map((option) => withShopping(tokenise(`de ${option}`, context)));
  return accountsOffered(doubt, context.accounts).map(({ id, name, type }) => [
    { text: name, typed: name, cues: [], accountIds: [id], accountWord: type },
  ]);
}

/** Reads a message as the reply to a doubt, unless it says more than that or something else. */
export function answerTo(doubt: Doubt, message: string, context: QuestionContext): Answer | undefined {
  const tokens = withShopping(tokenise(message, context));
  const options = meaningsOf(doubt, context);
  const picked = options[placeOf(message, tokens, optionsOf(doubt, context.accounts))];
  const offered = Object.keys(sorted(options.flat())) as (keyof Loans)[];
  const wanted = SETTLED_BY[doubt.reason] ?? offered;
  const isIdle = (token: Token, at: number) =>
    is(token, ...AROUND_A_NAME) || (is(token, 'not') && is(tokens[at + 1], 'pause'));
  const isName = (token: Token) =>
    isSlot(token) ||
    (isOfSubjects(token) && tokens.some(isSubject)) ||
    (isNumber(token) && wanted.includes('price')) ||
    (isMatter(token) && wanted.includes('matter'));
  if (!picked && !tokens.every((token, at) => isName(token) || isIdle(token, at))) return undefined;

  const said = picked ?? tokens;
  const takesAll = said.some(meansAll) && !said.some((token) => isName(token) && !token.accountWord);
  const listed = options.filter((option) => option.some(isName));
  const takesEach = takesAll && listed.length > 1 && doubt.reason === 'choice';
  if (takesEach && wanted.includes('matter')) return undefined;
  const gives = sorted(
    takesEach
      ? listed.flatMap((option) => [...option, AND])
      : said.filter((token) => isName(token) || is(token, 'and')),
  );
  const settles = wanted.find((kind) => gives[kind]);
  if (settles) return { doubt, settles, gives: gives.matter ? { subjects: [], ...gives } : gives };
  const widened = wanted.find((kind) => kind === 'subjects' || kind === 'accounts');
  return takesAll && widened ? { doubt, settles: widened, gives: { ...gives, [widened]: [] } } : undefined;
}
