import { yupResolver } from '@hookform/resolvers/yup';
import { withLimits } from '@pfa/core/budget';
import { BUDGET_CATEGORY_IDS } from '@pfa/core/categories';
import type { Budget, BudgetSuggestion } from '@pfa/core/contracts/budgets';
import { BUDGET_LIMIT_MESSAGE, isBudgetLimit } from '@pfa/core/inputs';
import { formatAmount, parseTypedMoney } from '@pfa/core/money';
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
  const resetTo = (saved: Budget) => reset(asTyped(saved), { keepDirtyValues: false, keepErrors: false });

  async function saveChanges(typed: TypedLimits) {
    if (!budget) return;
    const lines = budget.lines.flatMap(({ categoryId, limitCents: savedCents }) => {
      const limitCents = parseTypedMoney(typed[categoryId] ?? '');
      return limitCents === savedCents ? [] : [{ categoryId, limitCents }];
    });
    const isSaved =
      lines.length === 0 ||
      (await saveEdit({ kind: 'budget', month: budget.month, change: { lines } }, 'Orçamento salvo'));
    if (isSaved) resetTo(withLimits(budget, lines));
  }

  return {
    control,
    isDirty: isDirty || Object.keys(dirtyFields).length > 0,
    isSaving: isSubmitting,
    save: handleSubmit(saveChanges, () => notify('Corrija os limites destacados para salvar.', 'negative')),
    discard: () => budget && resetTo(budget),
    fill(lines: BudgetSuggestion['lines']) {
      for (const { categoryId, limitCents } of lines)
        setValue(categoryId, formatAmount(limitCents), { shouldDirty: true });
    },
  };
}
