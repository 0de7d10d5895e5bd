import { earlierOf, monthOf, periodOfMonth, type Period } from '@pfa/core/calendar';
import { categoryName, type CategoryId } from '@pfa/core/categories';
import type { BudgetLine } from '@pfa/core/contracts/budgets';
import { percentOf, sumCents } from '@pfa/core/money';
import { joinList } from '@pfa/core/text';
import { readBudget } from '../../budgets/queries.ts';
import { periodCaveats } from '../facts/caveats.ts';
import { monthWords } from '../wording/periods.ts';
import { bullets, lines, say, sentences, yesOrNo, type Said } from '../wording/say.ts';
import { NoData, type Tool } from './tool.ts';

interface Standing {
  name: string;
  categories: CategoryId[];
  limitCents: number;
  spentCents: number;
}

function standingOf(budgetLines: BudgetLine[], name: string): Standing {
  return {
    name,
    categories: budgetLines.map(({ categoryId }) => categoryId),
    limitCents: sumCents(budgetLines, ({ limitCents }) => limitCents ?? 0),
    spentCents: sumCents(budgetLines, ({ spentCents }) => spentCents ?? 0),
  };
}

function leftOver({ name, limitCents, spentCents }: Standing, period: Period) {
  const over = spentCents > limitCents;
  const label = `${name}, ${over ? 'acima do limite' : 'ainda no orçamento'}`;
  return { over, figure: { label, cents: Math.abs(limitCents - spentCents), period } };
}

function headline(standing: Standing, where: string, period: Period): Said {
  const { name, categories, limitCents, spentCents } = standing;
  const { over, figure } = leftOver(standing, period);
  const selection = { measure: 'spending' as const, ...period, include: { categories } };
  const spent = { label: `${name}, gasto`, cents: spentCents, period, selection, bar: true };
  const limit = { label: `${name}, limite`, cents: limitCents, period, bar: true };
  const percent = percentOf(spentCents, limitCents);
  const verdict = over ? say`Estourou em ${figure} o orçamento` : say`Ainda restam ${figure} do orçamento`;
  return say`${verdict} ${where}: você gastou ${spent} de um limite de ${limit}${percent !== null && ` (${percent}%)`}.`;
}

function whetherOver(budgetLines: BudgetLine[]): string {
  const over = budgetLines.filter(({ spentCents, limitCents }) => (spentCents ?? 0) > (limitCents ?? 0));
  if (over.length === 0 || budgetLines.length === 1) return yesOrNo(over.length > 0);
  return `Sim, em ${joinList(over.map(({ categoryId }) => categoryName(categoryId)))}.`;
}

export const budget: Tool<'budget'> = async ({ categories, month: askedMonth, framing }, facts) => {
  const { today } = facts;
  const month = askedMonth ?? monthOf(today);
  const when = `em ${monthWords(month, today)}`;
  const all = (await readBudget(facts.scope, month)).lines;
  const limited = all.filter(
    ({ categoryId, limitCents }) => limitCents !== null && (categories?.includes(categoryId) ?? true),
  );
  const names = limited.map(({ categoryId }) => categoryName(categoryId));
  const unlimited = (categories ?? []).map(categoryName).filter((name) => !names.includes(name));
  const noLimit = `Você não definiu ${categories ? `limite para ${joinList(unlimited)}` : 'um orçamento'} ${when}.`;
  if (limited.length === 0)
    throw new NoData(`${noLimit} Posso propor um com base nos seus gastos.`, ['Monte um orçamento para mim']);
  if (limited.some(({ spentCents }) => spentCents === null)) {
    throw new NoData(`Você tem um orçamento ${when}, mas não tenho as transações desse mês para comparar.`);
  }

  const whole = periodOfMonth(month);
  const period = whole.from > today ? whole : { from: whole.from, to: earlierOf(whole.to, today) };
  const standing = standingOf(limited, categories ? joinList(names) : 'Orçamento');
  const perCategory = limited.map((line) => {
    const name = categoryName(line.categoryId);
    const { over, figure } = leftOver(standingOf([line], name), period);
    return say`${name}: ${over ? 'estourou em' : 'restam'} ${figure}`;
  });
  return {
    said: lines(
      sentences(
        framing === 'whether-over' && whetherOver(limited),
        headline(standing, categories ? `de ${standing.name} ${when}` : when, period),
      ),
      limited.length > 1 && bullets(perCategory),
    ),
    caveats: [...(unlimited.length > 0 ? [noLimit] : []), ...periodCaveats(facts, facts.accounts, period)],
    followUps: ['Onde posso economizar?', 'Quanto vou ter no fim do mês?'],
  };
};
