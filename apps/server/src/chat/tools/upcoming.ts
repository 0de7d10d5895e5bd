import {
  formatDay,
  isWithin,
  lastDayOf,
  laterOf,
  monthName,
  type Day,
  type Period,
} from '@pfa/core/calendar';
import { ascending } from '@pfa/core/collections';
import type { Projection, ProjectionLine } from '@pfa/core/contracts/projection';
import type { Subject } from '@pfa/core/contracts/selection';
import { sumCents } from '@pfa/core/money';
import type { CallOf } from '../calls.ts';
import type { Facts } from '../facts/index.ts';
import { keepAbout, scheduledRows } from '../facts/rows.ts';
import { withSubject } from '../wording/names.ts';
import { dayWords, during, onDay, oneDay } from '../wording/periods.ts';
import { lines, say, shortList, type Said } from '../wording/say.ts';
import { knownProjection, projectionCaveats } from './projection.ts';
import { NoData, type Answer } from './tool.ts';

async function linesAbout(include: Subject | undefined, candidates: ProjectionLine[], facts: Facts) {
  const booked = include ? await scheduledRows(facts) : [];
  const rowIdsOf = ({ selection, accountId, day, cents }: ProjectionLine) =>
    selection?.rowIds ??
    booked
      .filter((row) => row.accountId === accountId && row.postedAt === day && row.amountCents === cents)
      .map(({ id }) => id);
  return keepAbout(facts, include, candidates, rowIdsOf);
}

/** What was asked about may come only next month, or be charged to a card. */
async function nextOccurrences(
  incoming: boolean,
  include: Subject | undefined,
  facts: Facts,
): Promise<Said[]> {
  const candidates = (await facts.outlook()).recurring.filter(
    ({ kind }) => kind === (incoming ? 'income' : 'outflow'),
  );
  const items = await keepAbout(facts, include, candidates, ({ selection }) => selection.rowIds);
  return items.sort(ascending(({ nextDay }) => nextDay)).map(({ label, cents, nextDay, onCard }) => {
    const figure = { label, cents: Math.abs(cents), period: oneDay(nextDay) };
    return say`${label}: ${figure} ${onDay(nextDay, facts.today)}${onCard && ', no cartão'}`;
  });
}

/** The days ahead that were asked about. Next month's payments are known, but not its income. */
function daysAhead({ show, period }: CallOf<'recurring'>, projection: Projection, today: Day): Period {
  if (!period) return { from: today, to: projection.monthEnd };
  const horizon = show === 'income' ? projection.monthEnd : lastDayOf(projection.nextMonth.month);
  if (period.to < today || period.to > horizon) {
    throw new NoData(`Só sei o que está previsto de hoje até ${dayWords(horizon, today)}.`);
  }
  return { from: laterOf(period.from, today), to: period.to };
}

/** What is still to come in, or to be paid, by the end of this month unless told. */
export async function upcoming(call: CallOf<'recurring'>, facts: Facts): Promise<Answer> {
  const { today } = facts;
  const { include } = call;
  const incoming = call.show === 'income';
  const projection = await knownProjection(facts);
  const { missedIncome } = projection;
  const period = daysAhead(call, projection, today);
  const candidates = [...projection.lines, ...missedIncome, ...projection.nextMonth.lines].filter(
    ({ cents, day }) => cents > 0 === incoming && isWithin(laterOf(day, today), period),
  );
  const matching = await linesAbout(include, candidates, facts);
  const expected = matching.filter((line) => !missedIncome.includes(line));
  const items = matching.map((line) => {
    const figure = { label: line.label, cents: Math.abs(line.cents), period: oneDay(line.day) };
    const state = missedIncome.includes(line)
      ? ' (não caiu, e já não conto com ele)'
      : line.late && ' (em atraso)';
    return say`${line.label}, ${formatDay(line.day, today)}: ${figure}${state}`;
  });
  const when = call.period ? during(period, today) : `até o fim de ${monthName(today)}`;
  const what = `${incoming ? 'entrar na' : 'sair da'} conta${withSubject(include)} ${when}`;
  const rest = {
    caveats: projectionCaveats(projection, facts),
    followUps: ['Quanto vou ter no fim do mês?'],
  };

  if (expected.length === 0) {
    const next = await nextOccurrences(incoming, include, facts);
    const nothing = `Não vejo mais nada previsto para ${what}.`;
    return {
      said: lines(nothing, shortList(items), next.length > 0 && 'O que vem a seguir:', shortList(next)),
      ...rest,
    };
  }
  const sum = {
    label: incoming ? 'A receber' : 'A pagar',
    cents: sumCents(expected, ({ cents }) => Math.abs(cents)),
    period,
  };
  return { said: lines(say`Há ${sum} para ${what}:`, shortList(items)), ...rest };
}
