import { addMonths, firstDayOf, isWithin, monthOf, type Day } from '@pfa/core/calendar';
import type { Subject } from '@pfa/core/contracts/selection';
import type { AccountChoice } from '../../calls.ts';
import { isSame } from '../distinct.ts';
import { placedIn, type When } from '../periods/grammar.ts';
import { holds, is, isPeriod, type Token, type Tokens } from '../token.ts';
import { mentionsIn, resolveMentions, type Mention } from './accounts.ts';
import { priceIn, type Price } from './amounts.ts';
import { strangersIn, straysIn, unusableIn } from './doubts.ts';
import { excludedTokens, mereInclusions } from './exclusions.ts';
import { subjectsIn, withShopping } from './subjects.ts';

/** Everything that a question names. Lists keep their entries apart, since they may be sides to compare. */
export interface Slots {
  /** The tokens that no exclusion governs. */
  tokens: Token[];
  periods: When[];
  subjects: Subject[];
  excluded: Subject[];
  accounts: Mention[];
  excludedAccountIds: string[];
  price: Price;
  strangers: Token[];
  strays: Token[];
  unusable: Token[];
}

const YEARS_OF_HISTORY = 5;

function periodsIn(tokens: Tokens, today: Day): When[] {
  if (holds(tokens, 'allTime')) {
    const period = { from: firstDayOf(addMonths(monthOf(today), -12 * YEARS_OF_HISTORY)), to: today };
    return [{ period, ahead: period }];
  }
  const named = tokens.filter(isPeriod);
  // Beside "este mês", with nothing to contrast them, "hoje" only says when it is asked.
  const isContrast = holds(tokens, 'and', 'or', 'comparative', 'compare');
  const precise = named.filter((token) => !is(token, 'vagueTime') && (isContrast || token.text !== 'hoje'));
  const whens = (precise.length > 0 ? precise : named.slice(-1)).flatMap(({ when }) => when ?? []);
  const frame = whens.find(({ inMonth }) => !inMonth);
  const days = whens.find(({ inMonth }) => inMonth);
  const placed =
    days && whens.length === 2 && !isContrast && frame?.unit !== 'week' ? placedIn(days, frame) : undefined;
  if (placed) return [placed];
  // "Em 2026, em maio" is May, and a period that is said twice is one.
  const holdsOther = ({ period }: When, index: number) =>
    whens.some(
      ({ period: other }, at) =>
        at !== index &&
        period &&
        other &&
        isWithin(other.from, period) &&
        isWithin(other.to, period) &&
        (at < index || other.from !== period.from || other.to !== period.to),
    );
  const isRepeated = ({ period }: When, index: number) =>
    whens.slice(0, index).some((other) => isSame(other.period, period));
  return whens.filter((when, index) => !(isContrast ? isRepeated : holdsOther)(when, index));
}

export function slotsOf(said: Tokens, today: Day, accounts: readonly AccountChoice[]): Slots {
  const all = withShopping(said);
  const out = excludedTokens(all);
  const idle = mereInclusions(all);
  const tokens = all.filter((token) => !out.has(token) && !idle.includes(token));
  const included = subjectsIn(tokens);
  return {
    tokens,
    periods: periodsIn(tokens, today),
    subjects: included.subjects,
    excluded: subjectsIn([...out]).subjects,
    accounts: mentionsIn(tokens),
    excludedAccountIds: resolveMentions(mentionsIn([...out]), accounts).flat(),
    price: priceIn(all),
    strangers: strangersIn(all),
    strays: straysIn(all),
    unusable: [...included.clash, ...unusableIn(all, out)],
  };
}
