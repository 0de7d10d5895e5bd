import { addMonths, monthOf, type Day } from '@pfa/core/calendar';
import type { Subject } from '@pfa/core/contracts/selection';
import type { AccountChoice } from '../../calls.ts';
import { ASKS_FIGURE } from '../cueGroups.ts';
import type { Cue } from '../lexicon.ts';
import type { When } from '../periods/grammar.ts';
import { followsPreposition, holds, is, namesAccount, type Token } from '../tokens.ts';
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
  /** Other unknown words that may be nouns, and so filters of a question that names no subject. */
  strays: Token[];
  /** Filters that were understood, but that no tool applies. */
  unusable: Token[];
}

const YEARS_OF_HISTORY = 5;
const CANNOT_EXCLUDE: Cue[] = ['instalment', 'fixedBills', 'largest', 'that'];
// prettier-ignore
const AFTER_COM: Cue[] = [
  'determiner', 'preposition', 'and', 'that', 'all', 'both', 'other', 'howMuch', 'what', 'than', 'expense', 'byCategory', 'instalment', 'fixedBills', 'bill',
];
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
    !/(nte|[ai]d[oa]s?|vel)$/.test(tokens[index].text) &&
    (before?.subject ?? before?.accountWord ?? is(before, 'bill', 'balance', 'limit'));
  const isPurpose =
    before?.text === 'pra' &&
    /[aei]r$/.test(tokens[index]?.text ?? '') &&
    tokens.some((token) => token.subject);
  return (
    (followsPreposition(tokens, index) && !isPurpose) ||
    isListed ||
    Boolean(qualifies) ||
    (Boolean(tokens[index]?.isUnknown) && is(before, 'determiner'))
  );
}

/** After "me", "já" or "vezes" comes a verb; after an article or "gastei" may come what was bought. */
function mayBeNoun(tokens: readonly Token[], index: number): boolean {
  const before = tokens[index - 1];
  if (!before || before.isUnknown || before.when || /^[,.]$/.test(before.text)) return true;
  if (is(before, 'howMuch') && /[ae]m$/.test(tokens[index]?.text ?? '')) return false;
  return is(
    before,
    'determiner',
    'spend',
    'expense',
    'item',
    'income',
    'be',
    'total',
    'average',
    'only',
    'and',
    'or',
    ...ASKS_FIGURE,
  );
}

/** A known word that here names something bought: "com aplicativo", "no trabalho", "com as contas". */
function isOutOfPlace(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  const link =
    tokens.slice(Math.max(0, index - 3), index).findLast((other) => !is(other, 'determiner'))?.text ?? '';
  if (!token || token.subject || token.when) return false;
  if (/^contas?$/.test(token.text) && tokens[index - 1]?.text === 'as' && !followsPreposition(tokens, index))
    return !holds(tokens, 'all', 'have', 'balance', 'how');
  if (!holds(tokens, 'spend', 'expense')) return false;
  if (
    link === 'com' &&
    holds(tokens, 'howMuch', 'howMany') &&
    !holds(tokens, 'compare', 'can', 'budget', 'future', 'forecast')
  )
    return !namesAccount(token)
      ? !is(token, ...AFTER_COM) && !/^(,|compras|comprinhas|\d+)$/.test(token.text)
      : /^contas?$/.test(token.text) && !tokens.some((other) => other.accountIds);
  const isNoun =
    is(token, 'story', 'byMerchant') ||
    /^(app|aplicativo|negocio|pessoal|galera|cara|banco|bancos|carne|vida|casa)$/.test(token.text);
  if (/^(com|de)$/.test(link) && /^contas?$/.test(token.text))
    return !tokens.some((other) => other.accountIds);
  if (/^bancos?$/.test(token.text) && (link !== 'com' || tokens[index + 1]?.accountIds)) return false;
  return /^(com|em|n[oa]s?)$/.test(link) && isNoun && !holds(tokens, 'which', 'each', 'largest', 'more');
}

/** "A conta do restaurante" and "faz a conta" name no account. */
function isOtherConta(tokens: readonly Token[], index: number): boolean {
  if (tokens[index]?.text !== 'conta' || tokens.some((token) => token.accountIds)) return false;
  const isOfSubject = /^d[eoa]$/.test(tokens[index + 1]?.text ?? '') && Boolean(tokens[index + 2]?.subject);
  return (
    isOfSubject ||
    (!followsPreposition(tokens, index) && !/^(minha|nossa)$/.test(tokens[index - 1]?.text ?? ''))
  );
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
  const strangers = tokens.filter(
    (token, index) => (isForeign(token) && standsAsFilter(tokens, index)) || isOutOfPlace(tokens, index),
  );
  const isNegation = (token: Token) => {
    const next = tokens
      .slice(tokens.indexOf(token) + 1)
      .find((other) => !is(other, 'preposition', 'determiner', 'be', 'filler'));
    return (
      (is(token, 'not') || token.text === 'sem') &&
      next !== undefined &&
      !out.has(next) &&
      (Boolean(next.subject) || namesAccount(next))
    );
  };
  const isUnusable = (token: Token) =>
    (is(token, 'unsupported') && !token.when) ||
    isNegation(token) ||
    (out.has(token) &&
      (token.when ?? (is(token, ...CANNOT_EXCLUDE) && ![...out].some((other) => other.subject))));
  return {
    periods: holds(kept, 'allTime') ? [allTime(today)] : periodsIn(kept),
    subjects: included.subjects,
    excluded: subjectsIn(tokens, isOut).subjects,
    accounts: mentionsIn(kept.filter((_, index) => !isOtherConta(kept, index))),
    excludedAccountIds: resolveMentions(mentionsIn([...out]), accounts).flat(),
    price: priceIn(tokens),
    strangers,
    strays: tokens.filter(
      (token, index) => token.isUnknown && !strangers.includes(token) && mayBeNoun(tokens, index),
    ),
    unusable: [...included.clash, ...tokens.filter(isUnusable)],
  };
}
