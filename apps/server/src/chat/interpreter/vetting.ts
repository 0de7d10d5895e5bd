import { capitalise } from '@pfa/core/text';
import type { Reading, ToolCall, ToolName } from '../calls.ts';
import { clarify, hasSubject, namesBank, type Ask } from './ask.ts';
import { ASKS_FIGURE, FLOWS } from './cueGroups.ts';
import { rowCountIn } from './slots/amounts.ts';
import { followsPreposition, is, isAccount, leadTo, type Token } from './token.ts';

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

function doubtsOfTransactions(ask: Ask): Token[] {
  const ranksCategories = ask.has('byCategory') && ask.has('which') && !hasSubject(ask);
  const isPlain = hasSubject(ask) && ask.has('howMuch', 'total');
  const words = [...ask.strangers, ...(isPlain ? [] : ask.strays)];
  return [
    ...words.filter((token) => !ranksCategories || mayFilterRanking(token, ask)),
    ...ask.unusable,
    ...strayNumbers(ask),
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
  return [...ask.strangers.filter(mayFilter), ...unread, ...ask.unusable];
}

/** A lone name that nobody knows is looked up as a merchant, so that the reply can say that it never appears. */
function lookedUp(ask: Ask, call: ToolCall, [name, ...others]: Token[]): ToolCall | undefined {
  if (!name || call.tool !== 'total' || call.include || !ask.has('spend')) return undefined;
  const isLoneName =
    is(name, 'unknown') && others.every((other) => other === name) && ask.tokens.includes(name);
  if (!isLoneName || !followsPreposition(ask.tokens, ask.tokens.indexOf(name))) return undefined;
  return { ...call, include: { merchants: [capitalise(name.typed.toLowerCase().slice(0, LONGEST_NAME))] } };
}

/** Lets a call through only when no word that might be a filter is left over. */
export function vet(ask: Ask, call: ToolCall): Reading {
  const isPrecise = PRECISE_TOOLS.includes(call.tool);
  // "Até quando pago sem juros?" leaves nothing out.
  const isOfDate = call.tool === 'bill' && call.about === 'due-date';
  if (isPrecise && !isOfDate && ask.excluded.length > 0)
    return { calls: [clarify('unclear')], understood: false };
  const doubts = 'measure' in call ? doubtsOfTransactions(ask) : isPrecise ? doubtsOfFigure(ask, call) : [];
  if (doubts.length === 0) return { calls: [call], understood: call.tool !== 'clarify' };
  const reason = doubts.every((token) => is(token, 'unsupported')) ? 'no-such-filter' : 'unknown-words';
  return { calls: [lookedUp(ask, call, doubts) ?? clarify(reason, doubts)], understood: false };
}
