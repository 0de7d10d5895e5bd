import { monthName } from '@pfa/core/calendar';
import type { Home } from '@pfa/core/contracts/home';
import { Card, MenuRow, SectionHeading } from '../../components/common';
import { WaitingBadge } from '../../components/lists/WaitingBadge';
import { useMonthBudget } from '../../hooks/useMonthBudget';
import { useOpenTab } from '../../navigation/routes';
import { BudgetTotalView } from '../budget/BudgetTotalView';

export function BudgetTile({ home }: { home: Home }) {
  const openTab = useOpenTab();
  const { query, waitingCategories } = useMonthBudget(home.month);
  const isWaiting = waitingCategories.length > 0;
  const total = isWaiting && query.data ? query.data.total : home.budget;
  const open = () => openTab({ screen: 'Budget', params: { request: { month: home.month } } });

  return (
    <>
      <SectionHeading title={`Orçamento de ${monthName(home.month)}`} />
      {total ? (
        <Card onPress={open}>
          <BudgetTotalView total={total} />
          {isWaiting && <WaitingBadge />}
        </Card>
      ) : (
        <Card style={{ paddingVertical: 0 }}>
          <MenuRow
            icon="pie-chart"
            title="Defina seus limites"
            subtitle="Podemos sugerir a partir dos seus gastos."
            onPress={open}
          />
        </Card>
      )}
    </>
  );
}
