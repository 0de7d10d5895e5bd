import { addDays, dayOfMonth } from '@pfa/core/calendar';
import type { Subject } from '@pfa/core/contracts/selection';
import { hasAccount, hasPeriod, hasSubject, type Ask } from '../ask.ts';
import { CARD_MATTERS, DEGREES, FLOWS, MATTERS, SHAPES, SPENDING } from '../cueGroups.ts';
import { distinct, isSame } from '../distinct.ts';
import type { Cue } from '../lexicon.ts';
import { pointsBack } from '../story/pointing.ts';
import { neighbour } from '../periods/arithmetic.ts';
import { periodAt, placedIn, type When } from '../periods/grammar.ts';
import { calendarUnit } from '../periods/spans.ts';
import { accountsOfType, type Mention } from '../slots/accounts.ts';
import { countOf, type Price } from '../slots/amounts.ts';
import { is, isSlot, type Token } from '../token.ts';
import { leansOnEarlier } from './leaning.ts';
import type { Recalled } from './recall.ts';

/** "E nos últimos 6?" counts in the unit of the period before, or else in months. */
export function withUnit(tokens: Token[], before: When | undefined, today: string): Token[] {
  const at = tokens.findIndex(
    (token, index) =>
      is(token, 'latest') && countOf(tokens[index + 1], 999) && is(tokens[index + 2], 'pause'),
  );
  const wasInDays =
    before?.period && !before.months && dayOfMonth(addDays(before.period.from, -1)) !== dayOfMonth(today);
  const unit = tokens[at]?.text === 'ultimas' ? 'semanas' : wasInDays ? 'dias' : 'meses';
  const found = at < 0 ? undefined : periodAt(['ultimos', tokens[at + 1]?.text ?? '', unit], 0, today);
  return found ? tokens.toSpliced(at, 2, { text: unit, typed: unit, cues: [], when: found.when }) : tokens;
}

function periodsAfter(ask: Ask, earlier: Recalled): When[] {
  const thisMonth = calendarUnit(ask.today, 'month', 0);
  const base: When = earlier.periods[0] ?? { period: thisMonth, ahead: thisMonth, unit: 'month' };
  const isStep =
    ask.has('before', 'after') &&
    earlier.isAboutTransactions &&
    ask.periods.every(({ unit }) => unit === base.unit);
  const step =
    isStep &&
    ask.periods.length < 2 &&
    base.period &&
    neighbour(base.period, base.unit, ask.has('after') ? 1 : -1);
  const inEarlierMonth = (when: When) =>
    (earlier.isAboutTransactions && !when.isEnd && placedIn(when, base)) || when;
  const periods = step ? [{ period: step, ahead: step, unit: base.unit }] : ask.periods.map(inEarlierMonth);
  const outgrowsMonth = ask.has('average', 'latest') && base.unit === 'month';
  if (periods.length === 0) return outgrowsMonth ? [] : earlier.periods;
  const isYardstick =
    periods.length === 1 && (ask.has('compare') || (ask.has('comparative') && ask.has('than')));
  return isYardstick ? [base, ...periods] : periods;
}

const widensToAll = (ask: Ask) => ask.has('all') && !ask.has('both');

/** "E no do Ipê?" keeps the type of account, and "e no outro?" takes the rest of that type. */
function accountsAfter(ask: Ask, earlier: Recalled): Mention[] {
  const card = earlier.accounts[0]?.word === 'credit' ? 'credit' : undefined;
  const taken = earlier.accounts.flatMap(({ ids }) => ids ?? []);
  if (ask.has('other') && taken.length > 0) {
    const word = ask.accounts[0]?.word ?? card ?? 'cash';
    return [
      { word, ids: accountsOfType(ask.linked, word).flatMap(({ id }) => (taken.includes(id) ? [] : id)) },
    ];
  }
  const named = ask.accounts.map(({ word = card, ids }) => ({ word, ids }));
  if (hasAccount(ask))
    return ask.has('adding') && named.length === 1 && !ask.has('both')
      ? [...earlier.accounts, ...named]
      : named;
  return widensToAll(ask) || ask.has('including') ? [] : earlier.accounts;
}

function subjectsAfter(ask: Ask, earlier: Recalled): Subject[] {
  const kept = earlier.subjects.filter((subject) => !ask.excluded.some((other) => isSame(subject, other)));
  if (!hasSubject(ask)) return widensToAll(ask) && !hasAccount(ask) ? [] : kept;
  const adds = ask.subjects.length === 1 && ask.has('compare', 'adding');
  return adds ? [...earlier.subjects, ...ask.subjects] : ask.subjects;
}

/** "E em 12?" changes the instalments, and "e se for 2.800?" the price. */
function priceAfter({ price, tokens }: Ask, earlier: Recalled): Price {
  const count = countOf(
    tokens.find((token, index) => token.cents === price.cents && tokens[index - 1]?.text === 'em'),
  );
  const own = count ? { instalments: count } : price;
  const isCash = tokens.some(({ text }) => text === 'a vista');
  return {
    cents: own.cents ?? earlier.price.cents,
    instalments: own.instalments ?? (isCash ? undefined : earlier.price.instalments),
  };
}

/** What the new question leaves unsaid of the earlier one's matter and shape. */
function inheritedCues(ask: Ask, { matter, shape, isAboutTransactions }: Recalled): Cue[] {
  if (ask.has(...MATTERS, 'have'))
    return ask.has('due', 'closing', 'owe') && !hasSubject(ask) && !isAboutTransactions ? matter : [];
  if (ask.has(...SPENDING)) return [];
  const hasOwnShape =
    ask.has(...SHAPES, 'where', 'when', 'usual', 'high') ||
    (ask.has('total') && isAboutTransactions) ||
    (ask.has('howMuch') && !shape.includes('limit') && !shape.includes('average'));
  return hasOwnShape ? matter : [...matter, ...shape];
}

/** "E os dois juntos?" takes in what the last two questions differed by. */
function withTurnBefore(last: Recalled, ask: Ask): Recalled {
  const before = last.before() ?? last;
  const isAllCards = last.accounts[0]?.word === 'credit' && !ask.has('compare');
  return {
    ...last,
    shape: last.shape.filter((cue) => cue !== 'each'),
    periods: distinct([...before.periods, ...last.periods]),
    subjects: distinct([...before.subjects, ...last.subjects]),
    accounts: isAllCards ? [{ word: 'credit' }] : distinct([...before.accounts, ...last.accounts]),
  };
}

/** "Qual foi maior?" sets the last two answers against each other, where "qual foi o maior?" wants a row. */
const weighsLastTwo = ({ tokens }: Ask) =>
  !tokens.some(isSlot) &&
  tokens.some(
    (token, at) => is(token, ...DEGREES) && is(tokens[at - 1], 'be', 'and') && is(tokens[at - 2], 'whichOne'),
  );

const withCues = (ask: Ask, cues: Cue[]): Ask => ({
  ...ask,
  has: (...wanted) => ask.has(...wanted) || cues.some((cue) => wanted.includes(cue)),
});

/** The earlier question with the new one's parts put in. A question that stands alone comes back as it is. */
export function followUp(asked: Ask, last: Recalled): Ask {
  if (!leansOnEarlier(asked)) return asked;
  const ask = weighsLastTwo(asked) && last.before() ? withCues(asked, ['both', 'compare']) : asked;
  const earlier = ask.has('both') ? withTurnBefore(last, ask) : last;
  const cues = inheritedCues(ask, earlier);
  const { has } = withCues(ask, cues);
  const staysOnTransactions = earlier.isAboutTransactions && has(...FLOWS);
  const keepsMatter = cues.length > 0 || (staysOnTransactions && has(...earlier.matter));
  const staysOnCard = has(...CARD_MATTERS) && !earlier.isAboutTransactions;
  const keepsAccounts =
    (keepsMatter && !ask.periods[0]?.isEnd) || staysOnCard || pointsBack(ask.tokens) || ask.has('other');
  const keepsExclusions = keepsMatter && !hasSubject(ask) && !widensToAll(ask) && !ask.has('including');
  return {
    ...ask,
    has,
    periods:
      keepsMatter || staysOnTransactions || (has('budget') && !hasPeriod(ask))
        ? periodsAfter(ask, earlier)
        : ask.periods,
    subjects: keepsMatter || has('budget') ? subjectsAfter(ask, earlier) : ask.subjects,
    excluded: keepsExclusions ? [...earlier.excluded, ...ask.excluded] : ask.excluded,
    accounts: keepsAccounts ? accountsAfter(ask, earlier) : ask.accounts,
    price: has('can', 'buy') ? priceAfter(ask, earlier) : ask.price,
  };
}
