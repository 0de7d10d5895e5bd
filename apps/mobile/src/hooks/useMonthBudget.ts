import { withLimits } from '@pfa/core/budget';
import type { Month } from '@pfa/core/calendar';
import { useQuery } from '@tanstack/react-query';
import { useWaitingEdits } from '../contexts/EditQueueContext';
import { budgetQuery } from '../services/budgets';

/** The month's budget as it will be once the waiting edits have been sent. */
export function useMonthBudget(month: Month) {
  const waitingLines = useWaitingEdits().flatMap((edit) =>
    edit.kind === 'budget' && edit.month === month ? edit.change.lines : [],
  );
  const query = useQuery({ ...budgetQuery(month), select: (budget) => withLimits(budget, waitingLines) });
  return { query, waitingCategories: waitingLines.map((line) => line.categoryId) };
}
