import type { CategoryId } from '@pfa/core/categories';
import type { Budget } from '@pfa/core/contracts/budgets';
import { formatMoney } from '@pfa/core/money';
import type { Control } from 'react-hook-form';
import { AppText, Card, Column } from '../../components/common';
import { BudgetTotalView } from './BudgetTotalView';
import { CategoryLimit } from './CategoryLimit';
import type { TypedLimits } from './useLimitsDraft';

interface Props {
  budget: Budget;
  control: Control<TypedLimits>;
  waitingCategories: CategoryId[];
}

export function LimitCards({
  budget: { month, total, spentCents, lines },
  control,
  waitingCategories,
}: Props) {
  return (
    <>
      {total && (
        <Card>
          <BudgetTotalView total={total} />
          {spentCents !== null && spentCents !== total.spentCents && (
            <AppText variant="caption" color="muted">
              Contando as categorias sem limite, o gasto do mês é de {formatMoney(spentCents)}.
            </AppText>
          )}
        </Card>
      )}
      <Column>
        {lines.map((line) => (
          <CategoryLimit
            key={line.categoryId}
            {...{ month, line, control }}
            isWaiting={waitingCategories.includes(line.categoryId)}
          />
        ))}
      </Column>
    </>
  );
}
