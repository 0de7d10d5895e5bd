import { yupResolver } from '@hookform/resolvers/yup';
import { BUDGET_CATEGORY_IDS } from '@pfa/core/categories';
import type { Budget, BudgetSuggestion } from '@pfa/core/contracts/budgets';
import { BUDGET_LIMIT_MESSAGE, isBudgetLimit } from '@pfa/core/inputs';
import { formatAmount, parseTypedMoney } from '@pfa/core/money';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { UNREADABLE_AMOUNT } from '../../components/forms/moneyField';
import { useSaveEdit } from '../../contexts/EditQueueContext';
import { notify } from '../../utils/notify';

/** Each category's limit as typed. An empty one means no limit. */
export type TypedLimits = Record<string, string>;

const typedLimit = string()
  .defined()
  .test('limit', (text, { createError }) => {
    const cents = parseTypedMoney(text);
    if (text.trim() === '' || (cents !== null && isBudgetLimit(cents))) return true;
    const isAmount = parseTypedMoney(text.replace('-', '')) !== null;
    return createError({ message: isAmount ? BUDGET_LIMIT_MESSAGE : UNREADABLE_AMOUNT });
  });

const resolver = yupResolver(object(Object.fromEntries(BUDGET_CATEGORY_IDS.map((id) => [id, typedLimit]))));

const asTyped = ({ lines }: Budget): TypedLimits =>
  Object.fromEntries(
    lines.map(({ categoryId, limitCents }) => [
      categoryId,
      limitCents === null ? '' : formatAmount(limitCents),
    ]),
  );

/** The form over a budget. Fields that the user has not touched follow the server. */
export function useLimitsDraft(budget: Budget | undefined) {
  const saveEdit = useSaveEdit();
  const { control, formState, handleSubmit, reset, setValue } = useForm<TypedLimits>({
    resolver,
    values: budget && asTyped(budget),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { isDirty, isSubmitting, dirtyFields } = formState;
  const discard = () => budget && reset(asTyped(budget), { keepDirtyValues: false, keepErrors: false });

  // A render later, when the budget holds the edit, or is back to what it was if the server refused it.
  const [saveCount, setSaveCount] = useState(0);
  const showSaved = useEffectEvent(discard);
  useEffect(() => {
    if (saveCount > 0) showSaved();
  }, [saveCount]);

  async function saveChanges(typed: TypedLimits) {
    if (!budget) return;
    const lines = budget.lines.flatMap(({ categoryId, limitCents: savedCents }) => {
      const limitCents = parseTypedMoney(typed[categoryId] ?? '');
      return limitCents === savedCents ? [] : [{ categoryId, limitCents }];
    });
    const isSaved =
      lines.length === 0 ||
      (await saveEdit({ kind: 'budget', month: budget.month, change: { lines } }, 'Orçamento salvo'));
    if (isSaved) setSaveCount((count) => count + 1);
  }

  return {
    control,
    isDirty: isDirty || Object.keys(dirtyFields).length > 0,
    isSaving: isSubmitting,
    save: handleSubmit(saveChanges, () => notify('Corrija os limites destacados para salvar.', 'negative')),
    discard,
    fill(lines: BudgetSuggestion['lines']) {
      for (const { categoryId, limitCents } of lines)
        setValue(categoryId, formatAmount(limitCents), { shouldDirty: true });
    },
  };
}
