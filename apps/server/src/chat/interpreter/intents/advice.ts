import { monthOf } from '@pfa/core/calendar';
import { CATEGORIES, type CategoryId } from '@pfa/core/categories';
import { MERCHANT_KINDS } from '@pfa/core/merchants';
import { clarify, doubtAbout, namesCard, withAccounts, type Ask, type Intent } from '../ask.ts';
import { unionOf } from '../slots/subjects.ts';

/** A budget is kept by category, so "orçamento de mercado" is that of Alimentação. */
function categoriesOf({ subjects, tokens }: Ask): CategoryId[] {
  const named = subjects.flatMap((subject) => [
    ...(subject.categories ?? []),
    ...(subject.kinds ?? []).map((kind) => MERCHANT_KINDS[kind].categoryId),
    ...tokens.flatMap((token) => (token.subject === subject && token.within) || []),
  ]);
  return [...new Set(named)].filter((id) => CATEGORIES[id].kind !== 'income');
}

export const budget: Intent = (ask) => {
  if (ask.has('budget') && ask.has('create')) return { tool: 'propose-budget' };
  if (ask.has('can', 'buy') && ask.price.cents) return undefined;
  const weighsOnIt =
    ask.has('share', 'byCategory') && ask.says(/^(mais|pes.*|maior.*)$/) && !ask.has('overrun', 'remaining');
  if (weighsOnIt) return undefined;
  const categories = categoriesOf(ask);
  const asksWhatIsLeft =
    ask.has('remaining', 'limit', 'leftOver') ||
    (ask.has('can') && ask.has('howMuch', 'still')) ||
    (ask.has('have') && ask.has('still', 'buy'));
  const isOverrun = ask.has('overrun') && !ask.has('howMuch', 'limit') && ask.accounts.length === 0;
  const isImplied = categories.length > 0 && asksWhatIsLeft && !ask.has('instalment', 'owe', 'save');
  if (!ask.has('budget') && !isOverrun && !isImplied) return undefined;
  if (ask.subjects.length > 0 && categories.length === 0) return clarify('subject');
  const period = ask.periods[0]?.period;
  const month =
    period && monthOf(period.from) !== monthOf(ask.today) && ask.periods[0]?.unit === 'month'
      ? monthOf(period.from)
      : undefined;
  const doubt = categories.length > 0 ? undefined : doubtAbout(ask);
  return doubt ?? { tool: 'budget', categories: categories.length > 0 ? categories : undefined, month };
};

export const canSpend: Intent = (ask) => {
  const { cents, instalments } = ask.price;
  const weighsPurchase = ask.has('can') || (ask.has('buy') && !ask.has('howMuch', 'howMany', 'limit'));
  if (ask.has('save') || (!cents && ask.has('when', 'limit', 'bill'))) return undefined;
  if (cents && weighsPurchase) {
    const build = (accountIds?: string[]) => ({ tool: 'can-spend' as const, cents, instalments, accountIds });
    return namesCard(ask) ? withAccounts(ask, undefined, build) : build();
  }
  const asksRoom =
    ask.has('can') || (ask.has('have', 'remaining') && ask.has('howMuch') && ask.says(/^gastar$/));
  return asksRoom && ask.has('buy') && ask.accounts.length === 0 ? { tool: 'can-spend' } : undefined;
};

export const whereToSave: Intent = (ask) => {
  const overspends =
    ask.has('where', 'what') && ask.has('spend', 'high') && ask.says(/^(demais|exager.*|toa|errando)$/);
  const comparesPast =
    ask.has('than', 'compare') && ask.periods.length > 0 && !ask.has('how', 'where', 'what');
  if (!(ask.has('save', 'advice') || overspends) || comparesPast) return undefined;
  return {
    tool: 'where-to-save',
    include: unionOf(ask.subjects.filter(({ categories }) => categories?.[0] !== 'salario')),
  };
};
