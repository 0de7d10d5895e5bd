import type { ToolCall, ToolName } from '../calls.ts';
import { hasAccount, hasPeriod, hasSubject, type Ask } from './ask.ts';
import { FLOWS, SHAPES, SPENDING } from './cueGroups.ts';
import type { Cue } from './lexicon.ts';
import { is, type Token } from './token.ts';

// An intent takes a question on a few of its words. These two checks look at the rest.

// prettier-ignore
const ONLY_OF_MONEY: Cue[] = [
  ...SPENDING, 'money', 'currency', 'income', 'toReceive', 'net', 'leftOver', 'willRemain', 'red', 'balance', 'bill',
  'owe', 'budget', 'instalment', 'subscription', 'fixedBills', 'upcoming', 'overview', 'byCategory', 'toSpend', 'pay',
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
    (ask.has('item') && ask.has('largest', 'latest', 'iWent')) ||
    measuresSomething ||
    subjects.some(({ merchants }) => merchants) ||
    (hasSubject(ask) && (hasPeriod(ask) || ask.has(...SHAPES, 'save', 'whichOnes'))) ||
    (ask.has('thisMonth') && ask.has('forecast', 'finish', 'comparative')) ||
    periods.some(({ isEnd }) => isEnd) ||
    (ask.has('can', 'buy') && price.cents !== undefined) ||
    (ask.has('can') && ask.has('buy')) ||
    (ask.has('save') && ask.has('where', 'what'))
  );
}

/** It has a noun that nobody knows, and no word that could only be about the user's money. */
export const isAboutSomethingElse = (ask: Ask): boolean => ask.has('unknown') && !namesOwnMoney(ask);

const OTHER_FIGURES: Cue[] = ['limit', 'budget', 'fixedBills', 'upcoming', 'save', 'advice'];

/** What each tool can't answer. A question that still has such a word asks for more than the call gives. */
// prettier-ignore
const BEYOND: Partial<Record<ToolName, Cue[]>> = {
  total: [...OTHER_FIGURES, 'subscription', 'usual', 'change', 'why', 'due', 'byCategory', 'byMonth', 'byDay', 'smallest'],
  count: [...OTHER_FIGURES, 'usual', 'remaining', 'owe'],
  find: [...OTHER_FIGURES, 'due', 'remaining', 'owe'],
  average: [...OTHER_FIGURES, 'byCategory', 'remaining'],
  compare: ['forecast', 'limit', 'budget', 'fixedBills', 'average', 'latest'],
  balance: ['iSpent', 'howMany', 'average', 'usual', 'change', 'perMonth', 'forecast', 'closing', 'due', 'why', 'when', 'instalment', 'move', 'order'],
  projection: ['howMany', 'average', 'largest', 'latest', 'byCategory', 'limit'],
  bill: ['howMany', 'average', 'perMonth', 'change', 'budget', 'move'],
  budget: ['howMany', 'average', 'latest', 'when', 'bill'],
  instalments: ['average', 'change', 'budget'],
  recurring: ['average', 'change', 'budget'],
};

/** The words that ask for a tool outright. Without one the tool was only implied, and an unknown word may be the real question. */
const NAMED_BY: Partial<Record<ToolName, Cue[]>> = {
  total: [...FLOWS, 'be', 'red', 'willRemain', 'total', 'iActed'],
  balance: ['balance', 'have'],
  bill: ['bill', 'limit', 'due', 'closing', 'overrun'],
  'bill-vs-usual': ['bill', 'usual', 'high', 'average'],
  budget: ['budget', 'overrun', 'toSpend'],
  instalments: ['instalment', 'owe', 'remaining'],
};

/** Whether the calls answer every word that asks for something, and were not chosen past a word that nobody knows. */
export function areWarranted(calls: ToolCall[], ask: Ask): boolean {
  const isUnanswered = (token: Token) => calls.every(({ tool }) => is(token, ...(BEYOND[tool] ?? [])));
  const isOnlyImplied = ({ tool }: ToolCall) => NAMED_BY[tool]?.every((cue) => !ask.has(cue));
  return !ask.tokens.some(isUnanswered) && !(ask.has('unknown', 'unknownVerb') && calls.some(isOnlyImplied));
}
