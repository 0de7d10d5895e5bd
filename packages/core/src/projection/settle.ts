import { addMonths, dayIndex, firstDayOf, monthsBetween, type Month } from '../calendar/index.ts';
import { ascending, groupBy, minBy } from '../collections/index.ts';
import { namesNobody, saysTransfer } from '../ledger/wording.ts';
import { sumCents } from '../money/index.ts';
import type { Movement } from './movements.ts';
import type { Schedule } from './schedule.ts';
import { EARLY_DAYS, type Occurrence, type Pattern, type Series } from './series.ts';
import { isHalfToTwice, isWithinPercent } from '../statistics/index.ts';
import { AMOUNT_TOLERANCE_PERCENT } from './triples.ts';

/** A payment booked for later than this is the next occurrence's. */
const SCHEDULED_LATE_DAYS = 20;
const ANONYMOUS_PERCENT = 20;
const HISTORY_MONTHS = 13;
/** In days: how much further off a row may be when it is a better match in another way. */
const PENALTY = { nearAmount: 3, farAmount: 10, otherText: 5, otherAccount: 1 };

interface Track {
  pattern: Pattern;
  /** The rows that could be one of its occurrences. */
  candidates: Movement[];
  matched: Map<Month, Movement>;
}

/** A bare "PIX ENVIADO" with no document could be to anyone, so only its amount tells whose it is. */
function fitsAmount({ latest, variable }: Pattern): (movement: Movement) => boolean {
  const isAnonymous = saysTransfer(latest.row) && namesNobody(latest.row);
  return ({ size }) =>
    variable ||
    (isAnonymous ? isWithinPercent(size, ANONYMOUS_PERCENT, latest.size) : isHalfToTwice(size, latest.size));
}

function tracksOf(patterns: Pattern[], free: Movement[]): Track[] {
  const byText = groupBy(free, ({ textKey }) => textKey);
  const byCounterparty = groupBy(free, ({ counterpartyKey }) => counterpartyKey);
  const bareBookings = free.filter(({ row }) => row.status === 'scheduled' && namesNobody(row));
  return patterns.map((pattern) => {
    const textKeys = new Set(pattern.members.map(({ textKey }) => textKey));
    // Everything sent to the user's own CPF shares a counterparty, whatever it is for.
    const { counterpartyKey, row } = pattern.latest;
    const isNamed = counterpartyKey !== null && (row.counterparty !== 'self' || textKeys.size > 1);
    const related = new Set([
      ...[...textKeys].flatMap((key) => byText.get(key) ?? []),
      ...((isNamed && byCounterparty.get(counterpartyKey)) || []),
      ...bareBookings.filter(
        (each) => each.row.amountCents === row.amountCents && each.row.nature === row.nature,
      ),
    ]);
    return {
      pattern,
      candidates: [...related].filter(fitsAmount(pattern)),
      matched: new Map(),
    };
  });
}

function mismatch({ latest }: Pattern, { size, textKey, account }: Movement): number {
  const isNear = isWithinPercent(size, AMOUNT_TOLERANCE_PERCENT, latest.size);
  return (
    (size === latest.size ? 0 : isNear ? PENALTY.nearAmount : PENALTY.farAmount) +
    (textKey === latest.textKey ? 0 : PENALTY.otherText) +
    (account.id === latest.account.id ? 0 : PENALTY.otherAccount)
  );
}

/** Gives each pattern's occurrence in a month its nearest row, and each row to one occurrence. */
function matchMonth(tracks: Track[], month: Month, lateDays: number, taken: Set<Movement>): void {
  const pairs = tracks.flatMap((track) => {
    const due = dayIndex(track.pattern.schedule(month));
    return track.candidates
      .filter((movement) => movement.dayIndex >= due - EARLY_DAYS && movement.dayIndex <= due + lateDays)
      .filter(({ row, dayIndex: day }) => row.status !== 'scheduled' || day <= due + SCHEDULED_LATE_DAYS)
      .map((movement) => ({
        track,
        movement,
        cost: Math.abs(movement.dayIndex - due) + mismatch(track.pattern, movement),
      }));
  });
  for (const { track, movement } of pairs.sort(ascending(({ cost }) => cost))) {
    if (taken.has(movement) || track.matched.has(month)) continue;
    track.matched.set(month, movement);
    taken.add(movement);
  }
}

function isExpectedIn({ lastMonth, instalment }: Pattern, month: Month): boolean {
  const ahead = monthsBetween(lastMonth, month);
  return ahead > 0 && (!instalment || instalment.number + ahead <= instalment.count);
}

function seriesOf({ pattern, matched }: Track, months: Month[], thisMonth: Month): Series {
  const history = [...pattern.members, ...matched.values()]
    .filter(({ row }) => row.status !== 'scheduled')
    .sort(ascending((movement) => movement.dayIndex));
  const open = months
    .filter((month) => isExpectedIn(pattern, month) && !matched.has(month))
    .map((month): Occurrence => ({ month, day: pattern.schedule(month) }))
    .filter(({ day }) => day >= firstDayOf(thisMonth));
  return { ...pattern, history, newest: history.at(-1) ?? pattern.latest, open };
}

export interface Settled {
  series: Series[];
  /** The rows that belong to none. */
  rest: Movement[];
}

function chooseSchedule({ pattern, matched }: Track): Pattern {
  const missesOf = (schedule: Schedule) =>
    sumCents(matched, ([month, movement]) => Math.abs(movement.dayIndex - dayIndex(schedule(month))));
  return { ...pattern, schedule: minBy(pattern.equallyGood, missesOf) ?? pattern.schedule };
}

/** Finds each pattern's older rows, and lets them decide between the schedules that its latest rows allow. */
function traceBack(tracks: Track[], thisMonth: Month, taken: Set<Movement>): Track[] {
  for (let back = 3; back <= HISTORY_MONTHS; back++) {
    const month = addMonths(thisMonth, -back);
    const older = tracks.filter(
      ({ pattern }) => !pattern.instalment && monthsBetween(month, pattern.lastMonth) >= 3,
    );
    matchMonth(older, month, EARLY_DAYS, taken);
  }
  return tracks.map((track) => ({ ...track, pattern: chooseSchedule(track) }));
}

/** Settles the oldest occurrences first, so that a very late payment is not taken for next month's. */
export function settle(patterns: Pattern[], movements: Movement[], thisMonth: Month): Settled {
  const taken = new Set(patterns.flatMap(({ members }) => members));
  const free = () => movements.filter((movement) => !taken.has(movement));
  const alive = patterns.filter(
    ({ lastMonth, instalment }) => !instalment || monthsBetween(lastMonth, thisMonth) <= 1,
  );
  const tracks = traceBack(tracksOf(alive, free()), thisMonth, taken);

  const months = [-1, 0, 1].map((offset) => addMonths(thisMonth, offset));
  for (const month of months) {
    const expecting = tracks.filter(({ pattern }) => isExpectedIn(pattern, month));
    matchMonth(expecting, month, Infinity, taken);
  }
  return { series: tracks.map((track) => seriesOf(track, months, thisMonth)), rest: free() };
}
