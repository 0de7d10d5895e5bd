import type { BudgetTotal } from '@pfa/core/contracts/budgets';
import { formatMoney } from '@pfa/core/money';
import { BudgetGauge } from '../../components/charts/BudgetGauge';
import { AppText, Column, Money, Row } from '../../components/common';

export function BudgetTotalView({ total }: { total: BudgetTotal }) {
  return (
    <>
      <Column gap="none">
        <AppText variant="caption" color="muted">
          Gasto nas categorias com limite
        </AppText>
        <Row wrap gap="xs" style={{ alignItems: 'baseline' }}>
          <Money cents={total.spentCents} variant="section" />
          <AppText variant="label" color="muted">
            de {formatMoney(total.limitCents)}
          </AppText>
        </Row>
      </Column>
      <BudgetGauge name="total" {...total} />
    </>
  );
}
