import { capitalise } from '@pfa/core/text';
import type { Reading, ToolCall, ToolName } from '../calls.ts';
import { clarify, hasSubject, namesBank, type Ask } from './ask.ts';
import { ASKS_FIGURE, FLOWS } from './cueGroups.ts';
import { rowCountIn } from './slots/amounts.ts';
import { cutTo } from './text/words.ts';
import {
  followsPreposition,
  is,
  isAccount,
  isOneDay,
  isPeriod,
  isSlot,
  isSubject,
  leadTo,
  type Token,
} from './token.ts';

/** These give one figure of one account or category, which an ignored word would make another's. */
const PRECISE_TOOLS: ToolName[] = ['balance', 'bill', 'bill-vs-usual', 'budget', 'instalments', 'recurring'];
const LONGEST_NAME = 40;
const FEW = 1000;

/** A number is harmless where a total would confirm or correct it ("gastei 900, né?"), and a filter elsewhere. */
function strayNumbers(ask: Ask): Token[] {
  if (ask.has(...FLOWS) && !ask.has(...ASKS_FIGURE, 'list', 'when', 'item', 'outlay')) return [];
  return ask.tokens.filter((token, index) => {
    const next = ask.tokens[index + 1];
    const countsNames = isAccount(next) || is(next, 'each', 'all', 'filler', 'byCategory');
    return (
      token.cents !== undefined && token !== rowCountIn(ask.tokens) && !(countsNames && token.cents < FEW)
    );
  });
}

/** In "qual categoria leva o troféu?" the question is plain, and only a name or a word after "com" may filter. */
const mayFilterRanking = (token: Token, { tokens }: Ask) =>
  !is(token, 'unknown') ||
  /^\p{Lu}\p{Ll}/u.test(token.typed) ||
  is(leadTo(tokens, tokens.indexOf(token)), 'with', 'except', 'without');

/** An unknown word amid the question's names, or after a bare "mês", may be part of them: "mês trasado". */
function unknownAmidNames({ tokens }: Ask): Token[] {
  const asksAt = tokens.findIndex((token) => is(token, ...ASKS_FIGURE));
  const lastName = tokens.findLastIndex(isSlot);
  return tokens.filter(
    (token, at) =>
      is(token, 'unknown') &&
      !/[ai]d[oa]s?$/.test(is(tokens[at - 1], 'vagueTime') ? '' : token.text) &&
      ((asksAt >= 0 && at > asksAt && at < lastName) || is(tokens[at - 1], 'vagueTime')),
  );
}

const TIME_WORDS =
  /^(dias?|semanas|meses|anos|epoca|antes|antigamente|agorinha|manha|tarde|noite|madrugada|segund[oa]|terceir[oa])$/;

/** Words of time and order that no period took up: "num dia", "ano passado nessa época", "o segundo Uber". */
function strayTimeWords({ tokens, periods }: Ask, call: ToolCall): Token[] {
  if (call.tool === 'breakdown' || call.tool === 'compare' || tokens.some(isOneDay)) return [];
  return tokens.filter(
    (token, at) =>
      (TIME_WORDS.test(token.text) && !isPeriod(token)) ||
      (is(token, 'thatTime') && isPeriod(tokens[at - 1])) ||
      (is(token, 'before', 'after') && periods.length === 0),
  );
}

/** Everyday words that here narrow a name: "o cartão novo", "Uber voltando do trabalho", "na outra conta". */
const qualifiersIn = ({ tokens, accounts, has }: Ask): Token[] =>
  tokens.filter((token, at) => {
    if (is(token, 'other'))
      return (
        (isAccount(tokens[at + 1]) || (is(tokens[at + 1], 'pause') && !has('than'))) &&
        !accounts.some(({ ids }) => ids)
      );
    const followsName = isSubject(tokens[at - 1]) || isAccount(tokens[at - 1]);
    return followsName && is(token, 'story') && /^(nov[oa]|velh[oa]|grande|pequeno|\w+ndo)$/.test(token.text);
  });

function doubtsOfTransactions(ask: Ask, call: ToolCall): Token[] {
  const ranksCategories = ask.has('byCategory') && ask.has('which') && !hasSubject(ask);
  const isPlain = hasSubject(ask) && ask.has('howMuch', 'total');
  const words = [...ask.strangers, ...(isPlain ? [] : ask.strays), ...unknownAmidNames(ask)];
  return [
    ...words.filter((token) => !ranksCategories || mayFilterRanking(token, ask)),
    ...ask.unusable,
    ...strayNumbers(ask),
    ...qualifiersIn(ask),
    ...strayTimeWords(ask, call),
  ];
}

function doubtsOfFigure(ask: Ask, call: ToolCall): Token[] {
  // Once the card or the shop is named, "sem multa" or "pra acabar" can't be meant as its name.
  const isSettled = hasSubject(ask) || namesBank(ask);
  const mayFilter = (token: Token) =>
    !isSettled ||
    (call.tool !== 'budget' && is(ask.tokens[ask.tokens.indexOf(token) - 1], 'with', 'of', 'and'));
  // With nothing that asks for the amount, an unknown word may be the very question: "a fatura destoa?".
  const isByDefault =
    call.tool === 'bill' && call.about === 'amount' && !ask.has(...ASKS_FIGURE, 'total', 'how', 'tell');
  const unread = isByDefault ? ask.tokens.filter((token) => is(token, 'unknown', 'unknownVerb')) : [];
  const goals =
    call.tool === 'bill' && ask.has('remaining') ? ask.tokens.filter(({ cents = 0 }) => cents >= FEW) : [];
  return [...ask.strangers.filter(mayFilter), ...unread, ...goals, ...ask.unusable];
}

/** A lone name that nobody knows is looked up as a merchant, so that the reply can say that it never appears. */
function lookedUp(ask: Ask, call: ToolCall, [name, ...others]: Token[]): ToolCall | undefined {
  if (!name || call.tool !== 'total' || call.include || !ask.has('spend')) return undefined;
  const isLoneName =
    is(name, 'unknown') && others.every((other) => other === name) && ask.tokens.includes(name);
  if (!isLoneName || !followsPreposition(ask.tokens, ask.tokens.indexOf(name))) return undefined;
  return { ...call, include: { merchants: [capitalise(cutTo(name.typed.toLowerCase(), LONGEST_NAME))] } };
}

/** Lets a call through only when no word that might be a filter is left over. */
export function vet(ask: Ask, call: ToolCall): Reading {
  const isPrecise = PRECISE_TOOLS.includes(call.tool);
  // "Até quando pago sem juros?" leaves nothing out.
  const isOfDate = call.tool === 'bill' && call.about === 'due-date';
  if (isPrecise && !isOfDate && ask.excluded.length > 0)
    return { calls: [clarify('unclear')], understood: false };
  const doubts =
    'measure' in call ? doubtsOfTransactions(ask, call) : isPrecise ? doubtsOfFigure(ask, call) : [];
  if (doubts.length === 0) return { calls: [call], understood: call.tool !== 'clarify' };
  const reason = doubts.every((token) => is(token, 'unsupported')) ? 'no-such-filter' : 'unknown-words';
  return { calls: [lookedUp(ask, call, doubts) ?? clarify(reason, doubts)], understood: false };
}
