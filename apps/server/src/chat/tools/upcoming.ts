import { formatDay, monthName } from '@pfa/core/calendar';
import { ascending } from '@pfa/core/collections';
import type { ProjectionLine } from '@pfa/core/contracts/projection';
import type { Subject } from '@pfa/core/contracts/selection';
import { sumCents } from '@pfa/core/money';
import type { Facts } from '../facts/index.ts';
import { keepAbout, scheduledRows } from '../facts/rows.ts';
import { withSubject } from '../wording/names.ts';
import { onDay, oneDay } from '../wording/periods.ts';
import { lines, say, shortList, type Said } from '../wording/say.ts';
import { knownProjection, projectionCaveats } from './projection.ts';
import type { Answer } from './tool.ts';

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

/** What is still to come in, or to be paid, by the end of this month. */
export async function upcoming(
  incoming: boolean,
  include: Subject | undefined,
  facts: Facts,
): Promise<Answer> {
  const { today } = facts;
  const projection = await knownProjection(facts);
  const { missedIncome, monthEnd } = projection;
  const candidates = [...projection.lines, ...missedIncome].filter(({ cents }) => cents > 0 === incoming);
  const matching = await linesAbout(include, candidates, facts);
  const expected = matching.filter((line) => !missedIncome.includes(line));
  const items = matching.map((line) => {
    const figure = { label: line.label, cents: Math.abs(line.cents), period: oneDay(line.day) };
    const state = missedIncome.includes(line)
      ? ' (não caiu, e já não conto com ele)'
      : line.late && ' (em atraso)';
    return say`${line.label}, ${formatDay(line.day, today)}: ${figure}${state}`;
  });
  const what = `${incoming ? 'entrar na' : 'sair da'} conta${withSubject(include)} até o fim de ${monthName(today)}`;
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
    period: { from: today, to: monthEnd },
  };
  return { said: lines(say`Há ${sum} para ${what}:`, shortList(items)), ...rest };
}
