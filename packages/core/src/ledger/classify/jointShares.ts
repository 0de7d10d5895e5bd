import { SHOWS_AHEAD_DAYS, SHOWS_WITHIN_DAYS } from '../../bills/payments.ts';
import { addDays, addMonthsToDay, isWithin, type Day, type Period } from '../../calendar/index.ts';
import { ascending, groupBy } from '../../collections/index.ts';
import { sumCents, type Cents } from '../../money/index.ts';
import { subsetsOf } from '../subsets.ts';
import { owedOn } from './cardDebts.ts';
import type { Card, Share } from './payableCards.ts';

/** Among more, some of them add up to almost any amount, so only all of them together count. */
const MOST_DUES_COMBINED = 6;

/** An amount that lacks its outflow, and the days on which that could have left. */
export interface Due extends Share, Period {}

function duesOf(card: Card): Due[] {
  const shown = [...card.unmatched].map((payment) => ({
    card,
    cents: payment.cents,
    shown: payment,
    from: addDays(payment.paidAt, -SHOWS_WITHIN_DAYS),
    to: addDays(payment.paidAt, SHOWS_AHEAD_DAYS),
  }));
  const owed = card.closed.map(({ closingDate }) => ({
    card,
    cents: owedOn(card, closingDate, card.unshown),
    from: closingDate,
    to: addMonthsToDay(closingDate, 1),
  }));
  return [...shown, ...owed].filter(({ cents }) => cents > 0);
}

/** Dues of two or more cards that have a day in common. */
function combinationsOf(dues: Due[]): Due[][] {
  let running: Due[] = [];
  return [...dues].sort(ascending(({ from }) => from)).flatMap((due) => {
    running = running.filter(({ to }) => to >= due.from);
    const others = running.filter(({ card }) => card !== due.card);
    running.push(due);
    return (others.length < MOST_DUES_COMBINED ? subsetsOf(others) : [others])
      .map((set) => [...set, due])
      .filter((set) => set.length > 1 && new Set(set.map(({ card }) => card)).size === set.length);
  });
}

/** The ways in which one outflow could pay several cards, by its amount. One issuer's cards come first. */
export function jointDues(cards: Card[]): Map<Cents, Due[][]> {
  const dues = cards.length > 1 ? cards.flatMap(duesOf) : [];
  const issuers = [...groupBy(dues, ({ card }) => card.account.institutionId).values()];
  const groups = issuers.length > 1 ? [...issuers, dues] : issuers;
  return groupBy(groups.flatMap(combinationsOf), (set) => sumCents(set, ({ cents }) => cents));
}

/** Whether an outflow of this day can still be for it. */
export const isOpenOn = (due: Due, day: Day): boolean =>
  isWithin(day, due) &&
  (due.shown ? due.card.unmatched.has(due.shown) : owedOn(due.card, day, due.card.unshown) === due.cents);
