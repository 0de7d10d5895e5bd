import { periodOfMonth, type Month } from '@pfa/core/calendar';
import { categoryName } from '@pfa/core/categories';
import type { BudgetLine } from '@pfa/core/contracts/budgets';
import { formatMoney } from '@pfa/core/money';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { BudgetGauge } from '../../components/charts/BudgetGauge';
import { AppText, Card, Column, IconCircle, Row, Touchable } from '../../components/common';
import { FormField } from '../../components/forms';
import { MONEY_FIELD } from '../../components/forms/moneyField';
import { WaitingBadge } from '../../components/lists/WaitingBadge';
import { CATEGORY_LOOK } from '../../constants/categoryLook';
import { space } from '../../constants/theme';
import { useAppNavigation } from '../../navigation/routes';
import type { TypedLimits } from './useLimitsDraft';

interface Props {
  month: Month;
  line: BudgetLine;
  control: Control<TypedLimits>;
  isWaiting: boolean;
}

export function CategoryLimit({
  month,
  line: { categoryId, limitCents, spentCents, percent },
  control,
  isWaiting,
}: Props) {
  const navigation = useAppNavigation();
  const name = categoryName(categoryId);
  const selection = {
    measure: 'spending' as const,
    ...periodOfMonth(month),
    include: { categories: [categoryId] },
  };

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Row wrap style={styles.top}>
        <Touchable
          onPress={() => navigation.navigate('FigureRows', { title: name, selection })}
          style={styles.category}
        >
          <IconCircle {...CATEGORY_LOOK[categoryId]} size={36} />
          <Column grow gap="none">
            <AppText weight="medium">{name}</AppText>
            <AppText variant="caption" color="muted">
              {spentCents === null ? 'Gastos não disponíveis' : `Gasto: ${formatMoney(spentCents)}`}
            </AppText>
          </Column>
        </Touchable>
        <View style={styles.field}>
          <FormField
            control={control}
            name={categoryId}
            label={`Limite de ${name}`}
            hideLabel
            placeholder="Sem limite"
            {...MONEY_FIELD}
          />
        </View>
      </Row>
      {limitCents !== null && <BudgetGauge {...{ name, limitCents, spentCents, percent }} />}
      {isWaiting && <WaitingBadge />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.ms },
  top: { alignItems: 'flex-start' },
  category: {
    flexGrow: 9,
    flexBasis: 164,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  field: { flexGrow: 1, flexBasis: 148 },
});
