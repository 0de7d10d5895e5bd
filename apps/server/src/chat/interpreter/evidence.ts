import type { ToolCall, ToolName } from '../calls.ts';
import { hasAccount, hasPeriod, hasSubject, type Ask } from './ask.ts';
import { DEGREES, FLOWS, INTERROGATIVES, SHAPES, SPENDING } from './cueGroups.ts';
import type { Cue } from './lexicon.ts';
import { is, type Token } from './token.ts';
import { MONEY_CUES } from './vocabulary/moneyCues.ts';

// An intent takes a question on a few of its words. These two checks look at the rest.

// prettier-ignore
const ONLY_OF_MONEY: Cue[] = [
  ...SPENDING, 'money', 'currency', 'income', 'toReceive', 'net', 'leftOver', 'willRemain', 'red', 'balance', 'bill',
  'owe', 'budget', 'instalment', 'subscription', 'fixedBills', 'upcoming', 'overview', 'toSpend', 'pay',
];
/** Speed has a limit too, the weather a forecast, and an exam an average. */
const ALSO_OF_OTHER_THINGS: Cue[] = ['limit', 'due', 'forecast', 'average', 'save', 'item'];

function namesOwnMoney(ask: Ask): boolean {
  const { tokens, subjects, periods, price } = ask;
  const isOwned = tokens.some(
    (token, index) => is(token, ...ALSO_OF_OTHER_THINGS) && is(tokens[index - 1], 'mine'),
  );
  const measuresSomething =
    ask.has('howMuch', 'total') && (hasSubject(ask) || hasPeriod(ask) || ask.has('limit', 'iHave'));
  return (
    ask.has(...ONLY_OF_MONEY) ||
    hasAccount(ask) ||
    isOwned ||
    (ask.has('byCategory') && (hasPeriod(ask) || ask.has(...DEGREES, 'share'))) ||
    (ask.has('item') && ask.has('largest', 'latest', 'iWent')) ||
    measuresSomething ||
    subjects.some(({ merchants, categories }) => merchants ?? categories?.[0] === 'assinaturas') ||
    (hasSubject(ask) && (hasPeriod(ask) || ask.has(...SHAPES, 'save', 'whichOnes', 'what'))) ||
    (periods.some(({ unit }) => unit === 'month') &&
      ask.has('forecast', 'finish', 'save', 'comparative', 'than', 'largest')) ||
    (hasPeriod(ask) && ask.has('compare')) ||
    (ask.has('howMuch') && ask.has('have') && ask.has('all')) ||
    periods.some(({ isEnd }) => isEnd) ||
    (ask.has('can', 'buy') && price.cents !== undefined) ||
    (ask.has('can') && ask.has('buy')) ||
    (ask.has('save') && ask.has('where', 'what'))
  );
}

/** It has a noun that nobody knows, and no word that could only be about the user's money. */
export const isAboutSomethingElse = (ask: Ask): boolean => ask.has('unknown') && !namesOwnMoney(ask);

/** Words that change what is asked. Those of sums and of money go with any question. */
const TELLING = [
  ...(Object.keys(MONEY_CUES) as Cue[]).filter((cue) => !['total', 'money', 'than', 'still'].includes(cue)),
  ...(['howMany', 'when', 'where', 'why'] satisfies Cue[]),
];

/** A word with one of these senses too may be just that. */
const IDLE: Cue[] = ['filler', 'idiom', 'tell', 'request', 'be'];

const ROWS: Cue[] = [...SPENDING, 'income', 'item', 'instalment', 'buy', 'used'];
const RESULT: Cue[] = [
  'net',
  'leftOver',
  'red',
  'closed',
  'balance',
  'remaining',
  'owe',
  'save',
  'compare',
  'forecast',
  'lastClosed',
  'more',
  'less',
];
const CARD: Cue[] = [
  'bill',
  'owe',
  'pay',
  'have',
  'future',
  'due',
  'wasDue',
  'open',
  'next',
  'lastClosed',
  'toReceive',
];
const RANKING: Cue[] = [
  ...DEGREES,
  'share',
  'high',
  'where',
  'byMerchant',
  'byAccount',
  'byMonth',
  'byDay',
  'have',
];

/** The telling words that each tool answers. Any other one asks for more than the call gives. */
// prettier-ignore
const ANSWERS: Partial<Record<ToolName, Cue[]>> = {
  total: [...ROWS, 'bill', 'more', 'less', 'high', 'share', 'perMonth', 'future', 'closing'],
  count: [...ROWS, 'howMany', 'times', 'have', 'latest'],
  find: [...ROWS, ...DEGREES, 'latest', 'when', 'times', 'list', 'where', 'share', 'high', 'have', 'future'],
  breakdown: [...ROWS, ...RANKING, 'byCategory', 'future', 'when', 'perMonth', 'budget', 'list', 'can'],
  average: [...ROWS, 'average', 'usual', 'perMonth', 'perWeek', 'perDay', 'perItem', 'byMonth', 'future', 'have', 'more', 'less', 'high', 'compare', 'change', 'can'],
  compare: [...ROWS, ...RANKING, 'compare', 'change', 'save', 'net', 'perMonth'],
  balance: ['balance', 'have', 'remaining', 'leftOver', 'red', 'where', 'buy'],
  projection: [...CARD, 'forecast', 'finish', 'balance', 'red', 'leftOver', 'remaining', 'can', 'upcoming', 'closing', 'spend', 'when', 'income', 'net'],
  bill: [...CARD, 'when', 'closing', 'limit', 'remaining', 'leftOver', 'balance', 'used', 'overrun', 'can', 'buy', 'spend', 'latest', 'byAccount', 'more', 'largest', 'byDay', 'closed'],
  'bill-vs-usual': [...CARD, ...DEGREES, 'usual', 'high', 'average', 'change', 'compare', 'why', 'spend', 'times'],
  budget: [...SPENDING, 'budget', 'overrun', 'limit', 'remaining', 'leftOver', 'balance', 'have', 'can', 'buy', 'used', 'compare', 'byCategory', 'finish'],
  instalments: [...ROWS, ...CARD, 'remaining', 'howMany', 'when', 'finish', 'upcoming', 'balance'],
  recurring: [...ROWS, ...CARD, 'subscription', 'fixedBills', 'upcoming', 'perMonth', 'list', 'when', 'remaining', 'can'],
};

function answersOf(call: ToolCall): Cue[] {
  const cues = ANSWERS[call.tool] ?? TELLING;
  return 'measure' in call && call.measure === 'net' ? [...cues, ...RESULT] : cues;
}

/** The words that ask for a tool outright. Without one the tool was only implied, and an unknown word may be the real question. */
const NAMED_BY: Partial<Record<ToolName, Cue[]>> = {
  total: [...FLOWS, 'be', 'red', 'willRemain', 'total', 'iActed'],
  average: [...FLOWS, 'be', 'average', 'usual', 'future'],
  balance: ['balance', 'have'],
  bill: ['bill', 'limit', 'due', 'closing', 'overrun'],
  'bill-vs-usual': ['bill', 'usual', 'high', 'average'],
  budget: ['budget', 'overrun', 'toSpend'],
  instalments: ['instalment', 'owe', 'remaining'],
};

/** Whether the calls answer every word that asks for something, and were not chosen past a word that nobody knows. */
export function areWarranted(calls: ToolCall[], ask: Ask): boolean {
  const answered = calls.flatMap(answersOf);
  const isUnanswered = (token: Token) => is(token, ...TELLING) && !is(token, ...answered, ...IDLE);
  const isOnlyImplied = ({ tool }: ToolCall) => NAMED_BY[tool]?.every((cue) => !ask.has(cue));
  // An amount that no question is about may be part of an order too: "tira 100 da poupança".
  const hasIdleAmount = ask.price.cents !== undefined && calls.some(({ tool }) => tool === 'balance');
  const mayBeOrder =
    (ask.has('move', 'order') || (ask.has('act') && ask.has('you')) || hasIdleAmount) &&
    !ask.has(...INTERROGATIVES, ...SHAPES, 'tell', 'can', 'forecast', 'budget', 'iHave');
  const weighsTwo =
    ask.has('comparative') &&
    ask.has('or') &&
    calls.every((call) => call.tool === 'total' && call.measure !== 'net');
  return (
    !mayBeOrder &&
    !weighsTwo &&
    !ask.tokens.some(isUnanswered) &&
    !(ask.has('unknown', 'unknownVerb') && calls.some(isOnlyImplied))
  );
}
