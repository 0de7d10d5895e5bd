import { daysBetween, type Month } from '../calendar/index.ts';
import { ascending, groupBy } from '../collections/index.ts';
import type { Movement } from './movements.ts';
import { digestOf, partyOf } from './parties.ts';
import { daysApartInMonth } from './schedule.ts';
import type { Occurrence, Series } from './series.ts';
import { isWithinPercent } from '../statistics/index.ts';
import { AMOUNT_TOLERANCE_PERCENT } from './triples.ts';
import type { Choice, ChoiceTarget } from './types.ts';

const SAME_DAY_TOLERANCE = 7;

/** A series with the user's choices applied. */
export interface ChosenSeries extends Series {
  key: string;
  target: ChoiceTarget;
  /** Those that still have an effect. */
  choices: Choice[];
}

const partyDigest = ({ row }: Movement): string => digestOf(`${Math.sign(row.amountCents)} ${partyOf(row)}`);

const isOccurrence = ({ day }: Occurrence, target: ChoiceTarget): boolean =>
  Math.abs(daysBetween(day, target.day)) <= SAME_DAY_TOLERANCE;

/** How far a series is from the one that a choice was made on, or null when it is another. */
function distance({ history, schedule, lastMonth, variable }: Series, target: ChoiceTarget): number | null {
  const days = daysApartInMonth(schedule(lastMonth), target.day);
  if (days > SAME_DAY_TOLERANCE) return null;
  const gaps = history
    .filter((movement) => partyDigest(movement) === target.party)
    .filter(({ size }) => variable || isWithinPercent(size, AMOUNT_TOLERANCE_PERCENT, target.size))
    .map(({ size }) => (100 * Math.abs(size - target.size)) / target.size);
  return gaps.length > 0 ? Math.min(...gaps) + days : null;
}

/** Gives the choices under each key to one series, which then goes by that key. */
function keysFromChoices(allSeries: Series[], choicesByKey: Map<string, Choice[]>): Map<Series, string> {
  const pairs = [...choicesByKey].flatMap(([key, choices]) =>
    choices.flatMap(({ target }) =>
      allSeries.flatMap((series) => {
        const cost = distance(series, target);
        return cost === null ? [] : [{ key, series, cost }];
      }),
    ),
  );
  const keys = new Map<Series, string>();
  const used = new Set<string>();
  for (const { key, series } of pairs.sort(ascending(({ cost }) => cost))) {
    if (keys.has(series) || used.has(key)) continue;
    keys.set(series, key);
    used.add(key);
  }
  return keys;
}

function freshKey(party: string, used: Set<string>): string {
  let number = 1;
  while (used.has(`series-${party}-${number}`)) number++;
  return `series-${party}-${number}`;
}

export function applyChoices(allSeries: Series[], allChoices: Choice[], month: Month): ChosenSeries[] {
  const choicesByKey = groupBy(
    allChoices.filter(({ key }) => key.startsWith('series-')),
    ({ key }) => key,
  );
  const keys = keysFromChoices(allSeries, choicesByKey);
  const used = new Set(choicesByKey.keys());

  return [...allSeries].sort(ascending(({ schedule }) => schedule(month))).map((series) => {
    const party = partyDigest(series.newest);
    const key = keys.get(series) ?? freshKey(party, used);
    used.add(key);
    const choices = (choicesByKey.get(key) ?? []).filter(
      ({ kind, target }) =>
        kind !== 'paid' || series.open.some((occurrence) => isOccurrence(occurrence, target)),
    );
    const paid = choices.find(({ kind }) => kind === 'paid');
    const open = series.open.filter((occurrence) => !paid || !isOccurrence(occurrence, paid.target));
    const day = series.open[0]?.day ?? series.schedule(month);
    const target = { accountId: series.newest.account.id, party, day, size: series.newest.size };
    return { ...series, open, key, target, choices };
  });
}
