import { addDays } from '@pfa/core/calendar';
import { CATEGORY_IDS, type CategoryId } from '@pfa/core/categories';
import { ascending } from '@pfa/core/collections';
import { divideRounded, sumCents } from '@pfa/core/money';
import { countOf } from '@pfa/core/text';
import type { Facts } from '../facts/index.ts';
import { groupsOf, totalOf } from '../facts/rows.ts';
import { caveatsOf, describe, nothingIn, sliceOf, sumFigure, type Slice } from '../facts/slice.ts';
import { oneDay } from '../wording/periods.ts';
import { bullets, lines, say, type Said } from '../wording/say.ts';
import { fullMonths } from './average.ts';
import { groupFigure } from './breakdown.ts';
import { isSubscription } from './recurring.ts';
import { NoData, type Tool } from './tool.ts';

const RECENT_DAYS = 30;
const MOST_TIPS = 3;
/** A category is above its usual level from a tenth over its average. */
const USUAL_MARGIN = 1.1;
const TRIM_PERCENT = 20;
/** Rent can fall twice in thirty days, and is not cut from one month to the next. */
const HARD_TO_CUT: CategoryId[] = ['moradia', 'transferencias', 'salario', 'assinaturas'];

async function categoryTips(recent: Slice, facts: Facts): Promise<Said[]> {
  const months = fullMonths(facts, {});
  const usual = months ? await groupsOf(facts, { ...recent.selection, ...months.period }, 'category') : [];
  const categories = (await groupsOf(facts, recent.selection, 'category'))
    .filter(({ key }) => CATEGORY_IDS.some((id) => id === key && !HARD_TO_CUT.includes(id)))
    .map((group) => ({
      figure: groupFigure(group, 'category', recent, facts),
      usualCents: divideRounded(usual.find(({ key }) => key === group.key)?.cents ?? 0, months?.count ?? 1),
    }));
  const above = categories
    .filter(({ figure, usualCents }) => figure.cents > usualCents * USUAL_MARGIN)
    .sort(ascending(({ figure, usualCents }) => usualCents - figure.cents));
  if (!months || above.length === 0) {
    return categories
      .slice(0, MOST_TIPS - 1)
      .map(({ figure }) => say`${figure.label}: ${figure}, entre os seus maiores gastos variáveis.`);
  }
  return above.slice(0, MOST_TIPS).map(({ figure, usualCents }) => {
    const mean = { label: `${figure.label}, média por mês`, cents: usualCents, period: months.period };
    return say`${figure.label}: ${figure}, acima da sua média de ${mean} por mês.`;
  });
}

async function standingCostTips(recent: Slice, facts: Facts): Promise<Said[]> {
  const subscriptions = (await facts.outlook()).recurring.filter(isSubscription);
  const monthly = {
    label: 'Por mês em assinaturas',
    cents: -sumCents(subscriptions, ({ cents }) => cents),
    period: oneDay(facts.today),
  };
  const charges = sliceOf(facts, 'spending', {
    period: recent.period,
    include: { kinds: ['bank-fee', 'interest'] },
  });
  const charged = sumFigure(charges, (await totalOf(facts, charges.selection)).cents);
  return [
    ...(charged.cents > 0 ? [say`Tarifas e juros: ${charged}. Dá para negociar ou evitar boa parte.`] : []),
    ...(monthly.cents > 0
      ? [say`${countOf(subscriptions.length, 'assinatura')}: ${monthly} por mês. Vale rever o que você usa.`]
      : []),
  ];
}

async function saveOn(recent: Slice, facts: Facts): Promise<Said> {
  const merchants = await groupsOf(facts, recent.selection, 'merchant');
  const spent = sumFigure(
    recent,
    sumCents(merchants, ({ cents }) => cents),
  );
  if (merchants.length === 0) return nothingIn(recent);
  const saving = {
    label: `Economia com ${TRIM_PERCENT}% a menos`,
    cents: divideRounded(spent.cents * TRIM_PERCENT, 100),
    period: recent.period,
  };
  const largest = merchants.slice(0, MOST_TIPS).map((group) => {
    const figure = groupFigure(group, 'merchant', recent, facts);
    return say`${figure.label}: ${figure}, em ${countOf(group.count, 'vez', 'vezes')}`;
  });
  return lines(
    say`Você gastou ${spent} ${describe(recent)}. Reduzir ${TRIM_PERCENT}% liberaria ${saving} por mês. O que mais pesou:`,
    bullets(largest),
  );
}

export const whereToSave: Tool<'where-to-save'> = async ({ include }, facts) => {
  const period = { from: addDays(facts.today, 1 - RECENT_DAYS), to: facts.today };
  const recent = sliceOf(facts, 'spending', { period, include });
  const caveats = await caveatsOf(facts, recent, true);
  const followUps = ['Monte um orçamento para mim', 'Quais assinaturas eu tenho?'];
  if (include) return { said: await saveOn(recent, facts), caveats, followUps };

  const tips = [...(await categoryTips(recent, facts)), ...(await standingCostTips(recent, facts))];
  if (tips.length === 0) throw new NoData(`Não vi gastos fáceis de cortar nos últimos ${RECENT_DAYS} dias.`);
  return {
    said: lines(`Pelos últimos ${RECENT_DAYS} dias, eu começaria por aqui:`, bullets(tips)),
    caveats,
    followUps,
  };
};
