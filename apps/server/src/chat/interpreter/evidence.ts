import type { ToolCall, ToolName } from '../calls.ts';
import type { Ask } from './ask.ts';
import { DEGREES, FLOWS, INTERROGATIVES, SHAPES, SPENDING } from './cueGroups.ts';
import type { Cue } from './lexicon.ts';
import { is } from './token.ts';
import { MONEY_CUES } from './vocabulary/moneyCues.ts';
import { SHAPE_CUES } from './vocabulary/shapeCues.ts';

// An intent takes a question on a few of its words. These checks look at the rest.

/** Words that change what is asked. Those of sums and of money go with any question. */
const TELLING: Cue[] = [
  ...(Object.keys({ ...MONEY_CUES, ...SHAPE_CUES }) as Cue[]).filter(
    (cue) => !['total', 'money', 'than', 'still'].includes(cue),
  ),
  ...(['howMany', 'when', 'where', 'why'] satisfies Cue[]),
];

/** A word with one of these senses too may be just that. */
const IDLE: Cue[] = ['filler', 'idiom', 'tell', 'request', 'be'];

const ROWS: Cue[] = [...SPENDING, 'income', 'item', 'instalment', 'buy', 'used'];
// prettier-ignore
const RESULT: Cue[] = [
  'net', 'leftOver', 'red', 'closed', 'balance', 'remaining', 'owe', 'save', 'compare', 'forecast', 'lastClosed', 'more', 'less',
];
// prettier-ignore
const CARD: Cue[] = [
  'bill', 'owe', 'pay', 'have', 'future', 'due', 'wasDue', 'open', 'next', 'lastClosed', 'toReceive',
];
// prettier-ignore
const RANKING: Cue[] = [
  ...DEGREES, 'share', 'high', 'where', 'byMerchant', 'byAccount', 'byMonth', 'byDay', 'have',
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

/** The words that ask for a tool outright. Without one, an unknown word may be the real question. */
const NAMED_BY: Partial<Record<ToolName, Cue[]>> = {
  total: [...FLOWS, 'be', 'red', 'willRemain', 'total', 'iActed'],
  average: [...FLOWS, 'be', 'average', 'usual', 'future'],
  balance: ['balance', 'have'],
  bill: ['bill', 'limit', 'due', 'closing', 'overrun'],
  'bill-vs-usual': ['bill', 'usual', 'high', 'average'],
  budget: ['budget', 'overrun', 'toSpend'],
  instalments: ['instalment', 'owe', 'remaining'],
};

type Flaw = (ask: Ask, calls: ToolCall[]) => boolean;

const leavesWordUnanswered: Flaw = ({ tokens }, calls) => {
  const answered = IDLE.concat(...calls.map(answersOf));
  return tokens.some(
    ({ cues }) => cues.some((cue) => TELLING.includes(cue)) && !cues.some((cue) => answered.includes(cue)),
  );
};

const guessesPastUnknownWord: Flaw = (ask, calls) =>
  ask.has('unknown', 'unknownVerb') &&
  calls.some(({ tool }) => NAMED_BY[tool]?.every((cue) => !ask.has(cue)));

/** Nothing asks, and there is a verb of moving money or an amount beside an account: "tira 100 da poupança". */
const mayBeOrder: Flaw = (ask, calls) => {
  const hasIdleAmount = ask.price.cents !== undefined && calls.some(({ tool }) => tool === 'balance');
  const commands = ask.has('move', 'order') || (ask.has('act') && ask.has('you')) || hasIdleAmount;
  return commands && !ask.has(...INTERROGATIVES, ...SHAPES, 'tell', 'can', 'forecast', 'budget', 'iHave');
};

/** "Gastei mais nele ou no Gold?" and "quanto foi em cada?" are not answered by one sum. */
const lacksOtherSide: Flaw = (ask, calls) =>
  ((ask.has('comparative') && ask.has('or')) || (ask.has('each') && calls.length === 1)) &&
  calls.every((call) => call.tool === 'total' && call.measure !== 'net');

/** "Quanto não gastei?" and "quanto deixei de gastar?" ask about what never happened. */
const deniesSpending: Flaw = ({ tokens, has }) =>
  has('howMuch') &&
  !has('budget') &&
  tokens.some(
    (token, at) =>
      (is(token, 'not') && is(tokens[at + 1], 'iSpent')) ||
      (token.text === 'deixei' && is(tokens[at + 2], 'toSpend')),
  );

export const areWarranted = (calls: ToolCall[], ask: Ask): boolean =>
  ![leavesWordUnanswered, guessesPastUnknownWord, mayBeOrder, lacksOtherSide, deniesSpending].some((flaw) =>
    flaw(ask, calls),
  );
