import { addMonths, monthOf, type Day } from '@pfa/core/calendar';
import type { Subject } from '@pfa/core/contracts/selection';
import type { AccountChoice } from '../../calls.ts';
import type { Cue } from '../lexicon.ts';
import type { When } from '../periods/grammar.ts';
import { followsPreposition, holds, is, type Token } from '../tokens.ts';
import { mentionsIn, resolveMentions, type Mention } from './accounts.ts';
import { priceIn, type Price } from './amounts.ts';
import { excludedTokens } from './exclusions.ts';
import { subjectsIn } from './subjects.ts';

/** Everything that a question names. Lists keep their entries apart, since they may be sides to compare. */
export interface Slots {
  periods: When[];
  subjects: Subject[];
  excluded: Subject[];
  accounts: Mention[];
  excludedAccountIds: string[];
  price: Price;
  /** Words that stand where a filter would, and name nothing known. */
  strangers: Token[];
  /** Other words that mean nothing known. */
  strays: Token[];
  /** Filters that were understood, but that no tool applies. */
  unusable: Token[];
}

const YEARS_OF_HISTORY = 5;
const CANNOT_EXCLUDE: Cue[] = ['instalment', 'fixedBills', 'largest', 'that'];
const NAMES_SOMETHING: Cue[] = [
  'person',
  'offTopic',
  'itemised',
  'notShared',
  'investments',
  'market',
  'score',
];

function allTime(today: Day): When {
  const period = { from: `${addMonths(monthOf(today), -12 * YEARS_OF_HISTORY)}-01`, to: today };
  return { period, ahead: period };
}

function standsAsFilter(tokens: readonly Token[], index: number): boolean {
  const before = tokens[index - 1];
  const isListed = is(before, 'and', 'or') && (index === 1 || Boolean(tokens[index - 2]?.subject));
  const qualifies =
    tokens[index]?.isUnknown &&
    (before?.subject ?? before?.accountWord ?? is(before, 'bill', 'balance', 'limit'));
  return followsPreposition(tokens, index) || isListed || Boolean(qualifies);
}

/** "Em maio" within "em 2026", or "hoje" beside "este mês", adds nothing to the other period. */
function periodsIn(tokens: readonly Token[]): When[] {
  const named = tokens.filter((token) => token.when);
  const kept = named.length > 1 ? named.filter((token) => !/^(mes|ano|semana)$/.test(token.text)) : named;
  const distinct = new Map(
    (kept.length > 0 ? kept : named).flatMap(({ when }) =>
      when ? [[JSON.stringify(when.period), when] as const] : [],
    ),
  );
  return [...distinct.values()];
}

export function slotsOf(tokens: readonly Token[], today: Day, accounts: readonly AccountChoice[]): Slots {
  const out = excludedTokens(tokens);
  const isOut = (index: number) => out.has(tokens[index] as Token);
  const kept = tokens.filter((token) => !out.has(token));
  const included = subjectsIn(tokens, (index) => !isOut(index));
  const isForeign = (token: Token) => token.isUnknown ?? (!token.subject && is(token, ...NAMES_SOMETHING));
  const strangers = tokens.filter((token, index) => isForeign(token) && standsAsFilter(tokens, index));
  const isUnusable = (token: Token) =>
    (is(token, 'unsupported') && !token.when) ||
    (out.has(token) &&
      (token.when ?? (is(token, ...CANNOT_EXCLUDE) && ![...out].some((other) => other.subject))));
  return {
    periods: holds(kept, 'allTime') ? [allTime(today)] : periodsIn(kept),
    subjects: included.subjects,
    excluded: subjectsIn(tokens, isOut).subjects,
    accounts: mentionsIn(kept),
    excludedAccountIds: resolveMentions(mentionsIn([...out]), accounts).flat(),
    price: priceIn(tokens),
    strangers,
    strays: tokens.filter((token) => token.isUnknown && !strangers.includes(token)),
    unusable: [...included.clash, ...tokens.filter(isUnusable)],
  };
}
