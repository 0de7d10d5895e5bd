import { addDays, formatDay, monthName } from '@pfa/core/calendar';
import type { Figure } from '@pfa/core/contracts/chat';
import type { Subject } from '@pfa/core/contracts/selection';
import { sumCents } from '@pfa/core/money';
import type { RecurringItem } from '@pfa/core/projection';
import { countOf, joinList } from '@pfa/core/text';
import { presentCaveats } from '../facts/caveats.ts';
import type { Facts } from '../facts/index.ts';
import { keepAbout } from '../facts/rows.ts';
import { sharingAccounts } from '../facts/slice.ts';
import { merchantName, subjectNames } from '../wording/names.ts';
import { oneDay } from '../wording/periods.ts';
import { lines, say, shortList } from '../wording/say.ts';
import { breakdown } from './breakdown.ts';
import { knownProjection, projectionCaveats } from './projection.ts';
import type { Answer, Tool } from './tool.ts';

export const isSubscription = ({ kind, categoryId }: RecurringItem) =>
  kind === 'outflow' && categoryId === 'assinaturas';

const withSubject = (include: Subject | undefined) =>
  include ? ` com ${joinList(subjectNames(include))}` : '';

async function stillThisMonth(
  incoming: boolean,
  include: Subject | undefined,
  facts: Facts,
): Promise<Answer> {
  const { today } = facts;
  const projection = await knownProjection(facts);
  const candidates = [...projection.lines, ...(incoming ? projection.missedIncome : [])].filter(
    ({ cents }) => cents > 0 === incoming,
  );
  const matching = await keepAbout(facts, include, candidates, ({ selection }) => selection?.rowIds);
  const expected = matching.filter((line) => !projection.missedIncome.includes(line));
  const period = { from: today, to: projection.monthEnd };
  const sum = {
    label: incoming ? 'A receber' : 'A pagar',
    cents: sumCents(expected, ({ cents }) => Math.abs(cents)),
    period,
  };
  const what = `${incoming ? 'receber' : 'pagar'}${withSubject(include)} até o fim de ${monthName(today)}`;
  const items = matching.map((line) => {
    const figure = { label: line.label, cents: Math.abs(line.cents), period: oneDay(line.day) };
    const state = !expected.includes(line)
      ? ' (não caiu, e já não conto com ele)'
      : line.late && ' (em atraso)';
    return say`${line.label}, ${formatDay(line.day, today)}: ${figure}${state}`;
  });
  return {
    said: lines(
      expected.length > 0 ? say`Há ${sum} para ${what}:` : `Não vejo mais nada para ${what}.`,
      shortList(items),
    ),
    caveats: projectionCaveats(projection, facts),
    followUps: ['Quanto vou ter no fim do mês?'],
  };
}

async function everyMonth(
  subscriptions: boolean,
  include: Subject | undefined,
  facts: Facts,
): Promise<Answer> {
  const { today } = facts;
  sharingAccounts(facts);
  const { recurring } = await facts.outlook();
  const outflows = recurring.filter((item) =>
    subscriptions && !include ? isSubscription(item) : item.kind === 'outflow',
  );
  const items = await keepAbout(facts, include, outflows, ({ selection }) => selection.rowIds);
  const [one, many] = subscriptions ? ['assinatura', 'assinaturas'] : ['conta fixa', 'contas fixas'];
  if (items.length === 0) {
    const none = `Ainda não identifiquei ${many}${withSubject(include)}: preciso ver a mesma cobrança em três meses seguidos.`;
    if (!subscriptions) return { kind: 'no-data', said: say`${none}` };
    const period = { from: addDays(today, -30), to: today };
    const filter = { period, include: include ?? { categories: ['assinaturas' as const] } };
    const recent = await breakdown(
      { tool: 'breakdown', measure: 'spending', by: 'merchant', ...filter },
      facts,
    );
    return { ...recent, said: lines(none, recent.said) };
  }

  const figures = items.map((item): Figure => ({
    label: merchantName(item.label),
    cents: -item.cents,
    period: oneDay(item.nextDay),
    bar: true,
  }));
  const sum = {
    label: `Por mês em ${many}`,
    cents: sumCents(figures, ({ cents }) => cents),
    period: oneDay(today),
  };
  return {
    said: lines(
      say`Você paga ${sum} por mês em ${countOf(items.length, one, many)}${withSubject(include)}:`,
      shortList(
        figures.map(
          (figure) => say`${figure.label}: ${figure}, a próxima em ${formatDay(figure.period.to, today)}`,
        ),
      ),
    ),
    caveats: presentCaveats(facts, facts.accounts),
    followUps: ['O que ainda falta pagar este mês?', 'Onde posso economizar?'],
  };
}

export const recurring: Tool<'recurring'> = ({ show, include }, facts) =>
  show === 'upcoming' || show === 'income'
    ? stillThisMonth(show === 'income', include, facts)
    : everyMonth(show === 'subscriptions', include, facts);
