import { earlierOf, firstDayOf, lastDayOf, laterOf, monthOf } from '@pfa/core/calendar';
import { categoryName } from '@pfa/core/categories';
import { ascending } from '@pfa/core/collections';
import { sumCents } from '@pfa/core/money';
import { suggestBudget } from '../../budgets/queries.ts';
import { during } from '../wording/periods.ts';
import { bullets, lines, say } from '../wording/say.ts';
import { NoData, type Tool } from './tool.ts';

export const proposeBudget: Tool<'propose-budget'> = async (_call, { scope, today }) => {
  const month = monthOf(today);
  const suggestion = await suggestBudget(scope, month);
  const limits = suggestion.lines
    .filter(({ limitCents }) => limitCents > 0)
    .sort(ascending(({ limitCents }) => -limitCents));
  if (limits.length === 0) {
    throw new NoData(
      'Ainda não tenho histórico de um mês completo para propor um orçamento. Você pode definir os limites em Orçamento.',
    );
  }

  const period = {
    from: firstDayOf(suggestion.months.reduce(earlierOf)),
    to: lastDayOf(suggestion.months.reduce(laterOf)),
  };
  const sum = {
    label: 'Orçamento proposto',
    cents: sumCents(limits, ({ limitCents }) => limitCents),
    period,
  };
  const figures = limits.map((line) => ({
    label: categoryName(line.categoryId),
    cents: line.limitCents,
    period,
    bar: true,
  }));
  return {
    said: lines(
      say`Proponho ${sum} por mês, pela sua média ${during(period, today)}:`,
      bullets(figures.map((figure) => say`${figure.label}: ${figure}`)),
      'Nada foi salvo: abra a proposta em Orçamento, ajuste o que quiser e salve.',
    ),
    proposedBudget: { month, lines: limits },
    followUps: ['Onde posso economizar?'],
  };
};
