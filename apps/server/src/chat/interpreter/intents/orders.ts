import { ASKS_FIGURE, INTERROGATIVES } from '../cueGroups.ts';
import { holds, is, namesAccount, type Token } from '../tokens.ts';

const REACH = 7;
const isCourtesy = (token: Token) =>
  is(
    token,
    'filler',
    'idiom',
    'and',
    'you',
    'greeting',
    'thanks',
    'request',
    'aside',
    'than',
    'person',
    'only',
  ) || Boolean(token.when);
const isPayment = (token: Token) =>
  /^(pix|ted|doc|transferencia|pagamento|deposito|saque|recarga|emprestimo|boleto|agendamento|resgate|aplicacao)$/.test(
    token.text,
  );
const isMoney = (token: Token) => Boolean(token.cents) || is(token, 'money', 'currency');

function clauseAround(tokens: readonly Token[], index: number): { before: Token[]; after: Token[] } {
  const isMark = (token: Token) => /^[.?]$/.test(token.text);
  const before = tokens.slice(tokens.slice(0, index).findLastIndex(isMark) + 1, index);
  const rest = tokens.slice(index + 1, index + REACH);
  return { before, after: rest.some(isMark) ? rest.slice(0, rest.findIndex(isMark)) : rest };
}

function isOrderAt(tokens: readonly Token[], index: number): boolean {
  const verb = tokens[index];
  const pays = /^me (manda|passa)/.test(verb?.text ?? '') && isMoney(tokens[index + 1] ?? (verb as Token));
  if (!verb || !(pays || is(verb, 'order', 'act', 'move', 'create'))) return false;
  const { before, after } = clauseAround(tokens, index);
  const lead = before.slice(before.findLastIndex((token) => !isCourtesy(token) && token.text !== ',') + 1);
  const opensClause =
    lead.length === before.length ||
    lead.some((token) => token.text === ',' || is(token, 'aside', 'request', 'and'));
  const isInfinitive = /r( |$)/.test(verb.text);
  const isRequested =
    holds(lead, 'request') || (holds(after, 'request') && after.some((token) => /mim$/.test(token.text)));
  const isImperative = !isInfinitive && (opensClause || after.some(isPayment));
  if (
    holds(before.slice(-4), ...INTERROGATIVES) ||
    !(isImperative || isRequested || (isInfinitive && before.length === 0))
  )
    return false;
  if (is(verb, 'order', 'act')) return !holds(after, 'howMuch');
  const object = after.find((token) => !is(token, 'determiner', 'filler', 'request'));
  if (object && isPayment(object)) return true;
  if (is(verb, 'create') || holds(after, 'budget', 'spend', 'expense')) return false;
  const hasTarget = after.some((token) => /^(pr[ao]|n[ao])$/.test(token.text) || namesAccount(token));
  return (
    pays ||
    (after.some(isMoney) && hasTarget) ||
    (is(object, 'limit', 'due') && !/^(mand|pass|envi)/.test(verb.text))
  );
}

/** Whether the message tells the app to move money or change something at the bank, rather than asking about it. */
export function givesOrder(tokens: readonly Token[]): boolean {
  const at = tokens.findIndex((_, index) => isOrderAt(tokens, index));
  if (at < 0 || holds(tokens.slice(at, at + 4), 'offTopic')) return false;
  // "Preciso pagar o aluguel, quanto tenho?" tells a plan and asks something else.
  const asksAfter = holds(
    tokens.slice(at),
    ...ASKS_FIGURE,
    'can',
    'when',
    'forecast',
    'balance',
    'save',
    'advice',
  );
  return (
    !asksAfter ||
    (is(tokens[at], 'order') && !is(tokens[at - 1], 'than')) ||
    (!holds(tokens, ...ASKS_FIGURE, 'can', 'when') && !is(tokens[at - 1], 'request'))
  );
}
