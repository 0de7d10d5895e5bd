import type { Cue } from './lexicon.ts';

export const ASKS_FIGURE: Cue[] = ['howMuch', 'howMany', 'which'];

// prettier-ignore
export const INTERROGATIVES: Cue[] = [...ASKS_FIGURE, 'what', 'when', 'where', 'how', 'why', 'byMonth', 'byAccount', 'define'];

/** What a question is about, when it isn't about spending. */
// prettier-ignore
export const MATTERS: Cue[] = [
  'income', 'toReceive', 'net', 'leftOver', 'red', 'balance', 'forecast', 'bill', 'owe', 'due', 'closing', 'limit', 'budget',
  'overrun', 'instalment', 'subscription', 'fixedBills', 'upcoming', 'can', 'save', 'advice', 'overview',
];

export const CARD_MATTERS: Cue[] = ['bill', 'limit', 'due', 'closing'];

/** What is asked of the transactions, when it isn't their sum. */
// prettier-ignore
export const SHAPES: Cue[] = [
  'howMany', 'average', 'perMonth', 'perWeek', 'perDay', 'perItem', 'largest', 'smallest', 'latest', 'list', 'share',
  'change', 'compare', 'byCategory', 'byMerchant', 'byMonth', 'byDay', 'byAccount',
];

export const SPENDING: Cue[] = ['spend', 'expense'];
export const FLOWS: Cue[] = [...SPENDING, 'income', 'net', 'leftOver', 'closed'];
export const DEGREES: Cue[] = ['more', 'less', 'largest', 'smallest'];

// prettier-ignore
export const ABOUT_MONEY: Cue[] = [...SPENDING, ...MATTERS, 'money', 'compare', 'change', 'average', 'share', 'list', 'byCategory'];

/** A clause with one of these tells something by itself, and is no mere addition to the question. */
// prettier-ignore
export const VERBS: Cue[] = ['story', 'spend', 'income', 'be', 'have', 'future', 'closed', 'buy', 'pay', 'move', 'change'];

/** What people say before they get to the point. */
export const COURTESIES: Cue[] = ['filler', 'idiom', 'aside', 'greeting', 'thanks', 'you', 'request'];
