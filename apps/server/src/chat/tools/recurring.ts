import { addDays, formatDay } from '@pfa/core/calendar';
import type { Figure } from '@pfa/core/contracts/chat';
import type { Subject } from '@pfa/core/contracts/selection';
import { sumCents } from '@pfa/core/money';
import type { RecurringItem } from '@pfa/core/projection';
import { countOf } from '@pfa/core/text';
import { presentCaveats } from '../facts/caveats.ts';
import type { Facts } from '../facts/index.ts';
import { keepAbout } from '../facts/rows.ts';
import { sharingAccounts } from '../facts/slice.ts';
import { merchantName, withSubject } from '../wording/names.ts';
import { oneDay } from '../wording/periods.ts';
import { lines, say, shortList } from '../wording/say.ts';
import { breakdown } from './breakdown.ts';
import type { Answer, Tool } from './tool.ts';
import { upcoming } from './upcoming.ts';

export const isSubscription = ({ kind, categoryId }: RecurringItem) =>
  kind === 'outflow' && categoryId === 'assinaturas';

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

export const recurring: Tool<'recurring'> = (call, facts) =>
  call.show === 'upcoming' || call.show === 'income'
    ? upcoming(call, facts)
    : everyMonth(call.show === 'subscriptions', call.include, facts);
