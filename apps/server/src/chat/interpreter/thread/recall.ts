import { daysBetween, monthOf, periodOfMonth, type Day, type Period } from '@pfa/core/calendar';
import type { Subject } from '@pfa/core/contracts/selection';
import type { AccountChoice, Filter, QuestionContext, ToolCall } from '../../calls.ts';
import { distinct } from '../distinct.ts';
import { MOST_ROWS } from '../intents/transactions/rows.ts';
import type { Cue } from '../lexicon.ts';
import type { When } from '../periods/grammar.ts';
import { calendarUnit, shift, type Unit } from '../periods/spans.ts';
import type { Mention } from '../slots/accounts.ts';
import type { Slots } from '../slots/index.ts';

/** A call taken apart into what a question would have said to get it. */
export interface Recalled extends Pick<Slots, 'periods' | 'subjects' | 'excluded' | 'accounts' | 'price'> {
  /** What it was about, which "e quando vence?" or "e o maior?" keeps. */
  matter: Cue[];
  /** What was asked of it, which only "e em maio?" and the like keep. */
  shape: Cue[];
  isAboutTransactions: boolean;
  call: ToolCall;
  /** The one before it, which few questions need. */
  before: () => Recalled | undefined;
}

const MEASURES = { spending: 'spend', income: 'income', net: 'net' } as const;
const GROUPINGS = {
  category: 'byCategory',
  merchant: 'byMerchant',
  month: 'byMonth',
  account: 'byAccount',
  day: 'byDay',
} as const;
const RATES = { month: 'perMonth', week: 'perWeek', day: 'perDay', transaction: 'perItem' } as const;
const BILL_CUES = {
  amount: ['howMuch'],
  'due-date': ['when', 'due'],
  'closing-date': ['when', 'closing'],
  limit: ['limit'],
  'limit-used': ['limit', 'used'],
  'limit-total': ['limit'],
} as const;
const RECURRING = {
  subscriptions: 'subscription',
  fixed: 'fixedBills',
  upcoming: 'upcoming',
  income: 'toReceive',
} as const;
// prettier-ignore
const MOST_DAYS: [Unit, number][] = [['day', 1], ['week', 7], ['month', 31], ['quarter', 92], ['semester', 184], ['year', 366]];

function cuesOf(call: ToolCall): [matter: Cue[], shape: readonly Cue[]] | undefined {
  switch (call.tool) {
    case 'total':
      return [[MEASURES[call.measure]], ['howMuch']];
    case 'count':
      return [[MEASURES[call.measure]], ['howMany']];
    case 'find':
      return [
        [MEASURES[call.measure]],
        [call.order === 'latest' && call.limit === MOST_ROWS ? 'list' : call.order],
      ];
    case 'breakdown':
      return [[MEASURES[call.measure]], [GROUPINGS[call.by], call.least ? 'less' : 'more']];
    case 'average':
      return [[MEASURES[call.measure]], ['average', RATES[call.per]]];
    case 'compare':
      return [[MEASURES[call.measure]], ['each']];
    case 'bill':
      return [['bill'], BILL_CUES[call.about]];
    case 'bill-vs-usual':
      return [['bill'], ['usual']];
    case 'recurring':
      return [[], [RECURRING[call.show]]];
    case 'balance':
    case 'budget':
      return [[call.tool], []];
    case 'projection':
      return [[], ['forecast']];
    case 'instalments':
      return [['instalment'], ['remaining']];
    case 'can-spend':
      return [[], ['can', 'buy']];
    case 'where-to-save':
      return [[], ['save']];
    case 'glossary':
      return [[], ['define']];
    default:
      return undefined;
  }
}

function whenOf(period: Period): When {
  const days = daysBetween(period.from, period.to) + 1;
  const [unit] = MOST_DAYS.find(([, most]) => days <= most) ?? [];
  const whole = unit && calendarUnit(period.from, unit, 0);
  return {
    period,
    ahead: period,
    unit: whole?.from === period.from && whole.to === period.to ? unit : undefined,
  };
}

function mentionOf(ids: string[], linked: readonly AccountChoice[]): Mention {
  const [type, ...others] = new Set(
    linked.filter(({ id }) => ids.includes(id)).map((account) => account.type),
  );
  return { ids, word: others.length === 0 ? type : undefined };
}

function filtersOf(call: ToolCall, today: Day): Filter[] {
  if (call.tool === 'compare') return call.sides;
  if (call.tool === 'budget')
    return [
      {
        include: call.categories && { categories: call.categories },
        period: periodOfMonth(call.month ?? monthOf(today)),
      },
    ];
  if (call.tool === 'bill')
    return [
      { accountIds: call.accountIds, period: call.dueMonth ? periodOfMonth(call.dueMonth) : undefined },
    ];
  return [call as Filter];
}

/** The last of the calls that gave a figure. */
export function recall(calls: readonly ToolCall[], context: QuestionContext): Recalled | undefined {
  const { today, accounts: linked } = context;
  const at = calls.findLastIndex(cuesOf);
  const call = calls[at];
  const cues = call && cuesOf(call);
  if (!cues) return undefined;
  const filters = filtersOf(call, today);
  const months = call.tool === 'average' ? call.months : undefined;
  const averaged = months ? [{ ...whenOf({ from: shift(today, 'month', -months), to: today }), months }] : [];
  return {
    call,
    before: () => recall(calls.slice(0, at), context),
    matter: cues[0],
    shape: [...cues[1]],
    isAboutTransactions: 'measure' in call,
    periods: [...distinct(filters.map(({ period }) => period)).map(whenOf), ...averaged],
    subjects: distinct<Subject>(filters.map(({ include }) => include)),
    excluded: distinct<Subject>(filters.map(({ exclude }) => exclude)),
    accounts: distinct(filters.map(({ accountIds }) => accountIds)).map((ids) => mentionOf(ids, linked)),
    price: call.tool === 'can-spend' ? { cents: call.cents, instalments: call.instalments } : {},
  };
}
