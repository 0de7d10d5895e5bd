import { monthOf } from '@pfa/core/calendar';
import { BUDGET_CATEGORY_IDS, type CategoryId } from '@pfa/core/categories';
import { MERCHANT_KINDS } from '@pfa/core/merchants';
import {
  clarify,
  hasAccount,
  hasPeriod,
  hasSubject,
  isAboutPast,
  namesCard,
  withAccounts,
  type Ask,
  type Intent,
} from '../ask.ts';
import { SPENDING } from '../cueGroups.ts';
import { isSalary, unionOf } from '../slots/subjects.ts';

/** A budget is kept by category, so "orçamento de mercado" is that of Alimentação. */
function categoriesOf({ subjects, tokens }: Ask): CategoryId[] {
  const named = [
    ...subjects.flatMap(({ categories = [], kinds = [] }) => [
      ...categories,
      ...kinds.map((kind) => MERCHANT_KINDS[kind].categoryId),
    ]),
    ...tokens.flatMap(({ within }) => within ?? []),
  ];
  return BUDGET_CATEGORY_IDS.filter((id) => named.includes(id));
}

/** "Quanto ainda posso gastar com lazer?" and "já estourei?" don't say "orçamento". */
function impliesBudget(ask: Ask): boolean {
  if (ask.has('overrun') && !ask.has('howMuch', 'limit') && !hasAccount(ask)) return true;
  const asksWhatIsLeft =
    ask.has('remaining', 'limit', 'leftOver') ||
    (ask.has('can') && ask.has('howMuch', 'still')) ||
    (ask.has('have') && ask.has('still', 'buy'));
  return (
    asksWhatIsLeft &&
    categoriesOf(ask).length > 0 &&
    !ask.has('instalment', 'owe', 'save') &&
    !(ask.has('remaining') && ask.subjects.some(({ merchants }) => merchants) && !ask.has('buy'))
  );
}

export const budget: Intent = (ask) => {
  const setsLimit = ask.has('move', 'order') && ask.price.cents;
  if (ask.has('budget') && (ask.has('create') || setsLimit)) return { tool: 'propose-budget' };
  const weighsPurchase = ask.has('can', 'buy') && ask.price.cents;
  const ranksSpending =
    ask.has('share', 'byCategory') && ask.has('comparative', 'largest') && !ask.has('overrun', 'remaining');
  if (weighsPurchase || ranksSpending || !(ask.has('budget') || impliesBudget(ask))) return undefined;
  const categories = categoriesOf(ask);
  if (hasSubject(ask) && categories.length === 0) return clarify('subject');
  const [when] = ask.periods;
  const month = when?.unit === 'month' && when.period ? monthOf(when.period.from) : undefined;
  return {
    tool: 'budget',
    categories: hasSubject(ask) ? categories : undefined,
    month: month === monthOf(ask.today) ? undefined : month,
  };
};

export const canSpend: Intent = (ask) => {
  if (ask.has('save')) return undefined;
  if (
    ask.price.cents &&
    (ask.has('can') || (ask.has('buy') && !ask.has('howMuch', 'howMany', 'limit', 'budget', 'largest')))
  ) {
    const call = { tool: 'can-spend' as const, ...ask.price };
    return namesCard(ask) ? withAccounts(ask, undefined, (accountIds) => ({ ...call, accountIds })) : call;
  }
  // In "posso trocar por bicarbonato?" nothing says that anything is bought.
  const mayBeOtherThing =
    ask.has('unknown') &&
    ask.tokens.some(({ text }) => /^(trocar|usar|passar|levar|pegar|pedir)$/.test(text));
  const asksRoom =
    (ask.has('can') && ask.has('buy') && !mayBeOtherThing) ||
    (ask.has('have', 'remaining') && ask.has('howMuch') && ask.has('toSpend'));
  return asksRoom && !hasAccount(ask) && !ask.has('when', 'limit', 'bill')
    ? { tool: 'can-spend' }
    : undefined;
};

export const whereToSave: Intent = (ask) => {
  const overspends = ask.has('where', 'what') && ask.has('tooMuch');
  const asksOfPast =
    (isAboutPast(ask) || (ask.has('than', 'compare', 'leftOver', 'past') && hasPeriod(ask))) &&
    !ask.has('how', 'where', 'what');
  // "Uma dica de restaurante" names no money.
  const isOfMoney =
    !hasSubject(ask) || ask.has('save', ...SPENDING, 'money', 'currency', 'toSpend', 'budget');
  if (!(ask.has('save', 'advice') || overspends) || asksOfPast || !isOfMoney) return undefined;
  return { tool: 'where-to-save', include: unionOf(ask.subjects.filter((subject) => !isSalary(subject))) };
};
