import { hasAccount, hasPeriod, hasSubject, type Ask } from './ask.ts';
import { DEGREES, SHAPES, SPENDING } from './cueGroups.ts';
import type { Cue } from './lexicon.ts';
import { is } from './token.ts';

// prettier-ignore
const ONLY_OF_MONEY: Cue[] = [
  ...SPENDING, 'money', 'currency', 'income', 'toReceive', 'net', 'leftOver', 'willRemain', 'red', 'balance', 'bill',
  'owe', 'budget', 'instalment', 'subscription', 'fixedBills', 'upcoming', 'overview', 'toSpend', 'pay',
];

/** Speed has a limit too, the weather a forecast, and an exam an average. */
const ALSO_OF_OTHER_THINGS: Cue[] = ['limit', 'due', 'forecast', 'average', 'save', 'item'];

const namesMonth = ({ periods }: Ask) => periods.some(({ unit }) => unit === 'month');

/** Any one of these shows that a question is about the user's money. */
const SIGNS: ((ask: Ask) => boolean)[] = [
  (ask) => ask.has(...ONLY_OF_MONEY) || hasAccount(ask) || ask.periods.some(({ isEnd }) => isEnd),
  ({ tokens }) =>
    tokens.some((token, at) => is(token, ...ALSO_OF_OTHER_THINGS) && is(tokens[at - 1], 'mine')),
  ({ subjects }) =>
    subjects.some(({ merchants, categories }) => merchants ?? categories?.[0] === 'assinaturas'),
  (ask) =>
    hasSubject(ask) &&
    (hasPeriod(ask) || ask.has('howMuch', 'total', ...SHAPES, 'save', 'whichOnes', 'what')),
  (ask) => hasPeriod(ask) && ask.has('howMuch', 'total', 'compare', 'byCategory'),
  (ask) => namesMonth(ask) && ask.has('forecast', 'finish', 'save', 'comparative', 'than', 'largest'),
  (ask) => ask.has('howMuch', 'total') && (ask.has('limit', 'iHave') || (ask.has('have') && ask.has('all'))),
  (ask) => ask.has('byCategory') && ask.has(...DEGREES, 'share'),
  (ask) => ask.has('item') && ask.has('largest', 'latest', 'iWent'),
  (ask) => ask.has('can', 'buy') && (ask.price.cents !== undefined || (ask.has('can') && ask.has('buy'))),
  (ask) => ask.has('save') && ask.has('where', 'what'),
];

/** It has a noun that nobody knows, and no sign of being about money. */
export const isAboutSomethingElse = (ask: Ask): boolean =>
  ask.has('unknown') && !SIGNS.some((shows) => shows(ask));
