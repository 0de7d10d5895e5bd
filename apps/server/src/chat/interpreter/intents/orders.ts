import { ASKS_FIGURE, COURTESIES, INTERROGATIVES, SHAPES, SPENDING } from '../cueGroups.ts';
import {
  firstBeyond,
  holds,
  is,
  isAccount,
  isNumber,
  isPeriod,
  isSubject,
  type Token,
  type Tokens,
} from '../token.ts';

const REACH = 6;

const isLeadIn = (token: Token) =>
  is(token, ...COURTESIES, 'pause', 'and', 'than', 'person', 'only') || isPeriod(token);
const isMoney = (token: Token | undefined) => isNumber(token) || is(token, 'money', 'currency');
const endsSentence = ({ text }: Token) => text === '.' || text === '?';

/** The words of its sentence before a verb, and the next few after it. */
function surroundings(tokens: Tokens, index: number): { before: Tokens; after: Tokens } {
  const [left, right] = [tokens.slice(0, index), tokens.slice(index + 1, index + 1 + REACH)];
  const end = right.findIndex(endsSentence);
  return {
    before: left.slice(left.findLastIndex(endsSentence) + 1),
    after: end < 0 ? right : right.slice(0, end),
  };
}

/** "Paga a fatura" and "pode pagar a fatura?" are addressed to the app; "quanto a gente paga" is not. */
function isAddressed(verb: Token, before: Tokens, after: Tokens): boolean {
  const isNoun = is(before.at(-1), 'article') && before.length > 1 && !verb.text.endsWith('r');
  if (isNoun || holds(before.slice(-4), ...INTERROGATIVES)) return false;
  const lead = before.slice(before.findLastIndex((token) => !isLeadIn(token)) + 1);
  if (holds(lead, 'request') || after.some(({ text }) => text === 'pra mim' || text === 'por mim'))
    return true;
  if (/r( |$)/.test(verb.text)) return before.length === 0 || is(before.at(-1), 'you');
  return lead.length === before.length || holds(lead, 'pause', 'aside', 'and') || holds(after, 'payment');
}

/** "Faz", "manda" and "coloca" order something only with a payment, money or a limit as their object. */
function movesMoney(verb: Token, after: Tokens): boolean {
  const object = firstBeyond(
    after.filter(({ text }) => text !== '1'),
    'determiner',
    'filler',
    'request',
  );
  if (is(object, 'payment')) return true;
  if (is(verb, 'create') || holds(after, 'budget', ...SPENDING)) return false;
  if (is(object, 'unknown') && !holds(after, 'currency', 'money')) return false;
  const hasTarget = holds(after, 'to', 'at') || after.some(isAccount);
  return (
    (after.some(isMoney) && hasTarget) || (is(object, 'limit', 'due') && !/^(mand|pass|envi)/.test(verb.text))
  );
}

/** "Você consegue guardar 300?": whatever the app is asked to do with money, other than to look at it. */
function asksAppToAct(verb: Token, index: number, tokens: Tokens): boolean {
  const lead = tokens.slice(Math.max(0, index - 2), index);
  const isAskedOfApp = holds(lead, 'you') && holds(lead, 'request') && /^\w+[aei]r$/.test(verb.text);
  if (!isAskedOfApp || !is(verb, 'save', 'finish', 'buy', 'unknownVerb')) return false;
  const { after } = surroundings(tokens, index);
  return (
    !holds(after, ...SPENDING, ...INTERROGATIVES) &&
    after.some((token) => isMoney(token) || isAccount(token) || is(token, 'bill', 'limit'))
  );
}

function isOrderAt(verb: Token, index: number, tokens: Tokens): boolean {
  const asksForMoney =
    /^me (manda|passa|da)$/.test(verb.text) && isMoney(tokens[index + 1]) && !is(tokens[index + 2], 'advice');
  if (!asksForMoney && !is(verb, 'order', 'act', 'move', 'create')) return false;
  const { before, after } = surroundings(tokens, index);
  if (!isAddressed(verb, before, after) || holds([verb, ...after.slice(0, 3)], 'offTopic')) return false;
  return is(verb, 'order', 'act')
    ? !holds(after, 'howMuch', 'budget')
    : asksForMoney || movesMoney(verb, after);
}

/** Whether the message tells the app to move money or change something at the bank, rather than asking about it. */
export function givesOrder(tokens: Tokens): boolean {
  if (tokens.some(asksAppToAct)) return true;
  const at = tokens.findIndex(isOrderAt);
  if (at < 0) return false;
  if (is(tokens[at], 'order') && !is(tokens[at - 1], 'than', 'person')) return true;
  // "Preciso pagar o aluguel, quanto tenho?" tells a plan and asks something else.
  const rest = tokens.slice(at);
  const hintsAtQuestion =
    is(tokens[at - 1], 'request') && holds(rest, 'forecast', 'balance', 'save', 'advice');
  return !holds(rest, ...ASKS_FIGURE, 'can', 'when') && !hintsAtQuestion;
}

/** An order whose verb is unknown or missing: "arreda 300 pra poupança", "pix 50 maria". */
export function resemblesOrder(tokens: Tokens): boolean {
  const last = tokens.slice(tokens.slice(0, -1).findLastIndex(endsSentence) + 1);
  const isQuestion = last.at(-1)?.text === '?' && !holds(last, 'you', 'request');
  if (
    isQuestion ||
    holds(last, ...INTERROGATIVES, ...SHAPES, 'tell', 'spend', 'income', 'can', 'total', 'past')
  )
    return false;
  const goesSomewhere = last.some(isNumber) && last.some((token) => is(token, 'to') || isAccount(token));
  const sendsTo =
    is(last[0], 'move') &&
    !is(last[1], 'unknown') &&
    holds(last, 'to') &&
    (last.some(isSubject) || holds(last, 'that', 'person'));
  const isForMe =
    (last[0]?.text === 'compra' || (is(last[0], 'move') && last.some(isSubject))) && holds(last, 'request');
  return (
    isForMe ||
    sendsTo ||
    holds(last, 'payment', 'act') ||
    (goesSomewhere && holds(last, 'currency', 'money', 'move', 'bill', 'you'))
  );
}
