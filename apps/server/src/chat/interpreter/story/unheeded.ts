import type { ToolCall } from '../../calls.ts';
import { ABOUT_MONEY, SPENDING } from '../cueGroups.ts';
import { isSame } from '../distinct.ts';
import type { Question } from '../message/questions.ts';
import { excludedTokens } from '../slots/exclusions.ts';
import { isSalary } from '../slots/subjects.ts';
import { textsOf } from '../text/words.ts';
import {
  holds,
  is,
  isAccount,
  isNumber,
  isOneDay,
  isPeriod,
  isSubject,
  type Token,
  type Tokens,
} from '../token.ts';
import { withoutSpeakers } from './names.ts';
import { isElliptical, type Story } from './pointing.ts';
import { THIS_MONTH } from './rivalPeriods.ts';
import type { Loans } from './rivals.ts';

// A question that names no subject, account or period gets the default, which its story may not have meant.
// So whatever the story names counts against that default, unless it is plainly beside the point.

type Finder = (call: ToolCall, own: Tokens, story: Story) => Token[];

const speaksOfMoney = (tokens: Tokens) =>
  holds(tokens, ...ABOUT_MONEY, 'high', 'pay') || tokens.some(isNumber);
const asksForWhole = (own: Tokens) =>
  own.some(
    (token) => (is(token, 'all') || /^(total|de tudo)$/.test(token.text)) && !excludedTokens(own).has(token),
  );

/** "Minha vizinha trabalha na farmácia", with no word on the speaker after it. */
const isOfOthers = (clause: Tokens) =>
  holds(clause.slice(0, 2), 'person') &&
  !clause.some(
    (token) => is(token, 'iSpent', 'iPay', 'iWent', 'iActed') || /^(eu|a gente)$/.test(token.text),
  );

/** "Sou frentista" and "minha internet tá horrível" chat, as long as no money comes up. */
const isChat = (story: Story) =>
  !story.some(speaksOfMoney) &&
  story.some((clause) => /^(eu )?(sou|trabalho)\b|\b(internet|telefone)\b/.test(textsOf(clause).join(' ')));

const BACKDROP = /^(pra \w+r|enquanto)\b/;
const DISMISSES = /\b(larguei|parei de|cortei|nao uso|ja vi|deixa pra la|mudando de assunto)\b/;

/** Whether a call would be another one, had the question named this subject. */
function isNarrowedBy(token: Token, call: ToolCall, own: Tokens, told: Tokens): boolean {
  if (call.tool === 'can-spend') return !call.cents && holds(told, 'budget');
  if (call.tool === 'bill')
    return call.about === 'amount' && !holds([...own, ...told], 'bill', 'due', 'closing');
  if (call.tool === 'budget') return !call.categories;
  if (!('measure' in call)) return false;
  if (call.measure === 'net')
    return 'period' in call && call.period !== undefined && call.period.from === call.period.to;
  if (call.measure === 'income') return token.subject?.merchants !== undefined && !token.within;
  if (call.tool === 'breakdown') return holds(own, 'where') && token.subject?.merchants !== undefined;
  return !own.some(isAccount) && (isElliptical(own) || !('accountIds' in call && call.accountIds));
}

const subjectsOf: Finder = (call, own, story) => {
  if (own.some(isSubject) || asksForWhole(own) || (holds(own, 'both') && holds(own, 'compare'))) return [];
  const told = story.flat();
  // A question about one day, or about the story's own period, takes in everything that the story tells of it.
  const isOfOccasion = own.some(
    (token) =>
      isOneDay(token) ||
      is(token, 'thatTime') ||
      (isPeriod(token) && told.some(({ text }) => text === token.text)),
  );
  if (isOfOccasion || isChat(story) || DISMISSES.test(textsOf(told).join(' '))) return [];
  const isBeside = (clause: Tokens) =>
    !isElliptical(own) &&
    ((clause.some(isOneDay) && own.some(isPeriod)) ||
      isOfOthers(clause) ||
      BACKDROP.test(textsOf(clause).join(' ')));
  return story
    .filter((clause) => !isBeside(clause))
    .flatMap(withoutSpeakers)
    .filter((token) => token.subject && !isSalary(token.subject) && isNarrowedBy(token, call, own, told));
};

const accountsOf: Finder = (call, own, story) => {
  const takesAccounts =
    'measure' in call
      ? call.measure !== 'net' || !own.some(isPeriod)
      : /^(balance|bill|instalments)/.test(call.tool);
  if (
    !takesAccounts ||
    own.some((token) => isAccount(token) && token.accountWord !== 'cash') ||
    asksForWhole(own)
  )
    return [];
  const isSpending = 'measure' in call && call.measure === 'spending';
  // "Meu salário cai no Aurora" says where money comes in, and "uso o Ipê só pra aplicativo" what a card is for.
  const isAside = (clause: Tokens) =>
    is(clause[0], 'reason') ||
    (isSpending && holds(clause, 'income', 'toReceive')) ||
    (own.some(isSubject) && clause.some((token, at) => is(token, 'only') && is(clause[at + 1], 'to')));
  const fits = ({ accountIds, accountWord }: Token) =>
    accountIds ??
    ('measure' in call
      ? accountWord && accountWord !== 'cash'
      : call.tool === 'balance' && /^(savings|current)$/.test(accountWord ?? ''));
  return story.filter((clause) => !isAside(clause)).flatMap((clause) => clause.filter(fits));
};

const periodsOf: Finder = (call, own, story) => {
  const isThisMonth =
    'measure' in call && call.tool !== 'average' && !holds(own, 'latest', 'when', 'allTime');
  // "No mês todo" may be the story's month, and "mais que em abril?" may set April against it.
  const named = own.filter((token) => isPeriod(token) && token.text !== 'mes');
  const lacksSide =
    call.tool === 'compare' &&
    named.length === 1 &&
    call.sides.some(({ period }) => !isSame(period, call.sides[0]?.period));
  if (!isThisMonth || (named.length > 0 && !lacksSide)) return [];
  // "Briguei com meu irmão domingo" dates no spending.
  const mayDate = (token: Token, clause: Tokens) =>
    isElliptical(own) ||
    holds(clause, ...SPENDING, 'iWent') ||
    clause.some(isSubject) ||
    !holds(clause, 'story', 'tell') ||
    !(isOneDay(token) || token.text.startsWith('desde'));
  const [first, ...others] = story.flatMap((clause) =>
    clause.filter(
      (token) =>
        isPeriod(token) &&
        !is(token, 'vagueTime', 'thisMonth') &&
        token.text !== 'hoje' &&
        !named.some(({ text }) => text === token.text) &&
        mayDate(token, clause),
    ),
  );
  return first ? [first, THIS_MONTH, ...others] : [];
};

const FINDERS: [keyof Loans, Finder][] = [
  ['subjects', subjectsOf],
  ['accounts', accountsOf],
  ['periods', periodsOf],
];

/** The words of the story that a call leaves out, though they may have been meant to narrow it. */
export function unheededBy(call: ToolCall, { tokens, chosen }: Question, lent: Loans, story: Story): Token[] {
  const open = FINDERS.filter(([kind]) => !chosen[kind] && lent[kind].length === 0);
  return open.map(([, find]) => find(call, tokens, story)).find(({ length }) => length > 0) ?? [];
}
