import { monthOf, monthsBetween, type Month } from '@pfa/core/calendar';
import type { CategoryId } from '@pfa/core/categories';
import type { AccountSummary } from '@pfa/core/contracts/transactions';
import { LIMITS } from '@pfa/core/inputs';
import { View } from 'react-native';
import { Column, Row } from '../../components/common';
import { SelectField, TextField } from '../../components/forms';
import { space } from '../../constants/theme';
import { themedStyles } from '../../contexts/ThemeContext';
import { useCalendar } from '../../hooks/useCalendar';
import { CATEGORY_OPTIONS, monthOptions } from '../../utils/options';
import { accountLabel } from '../../utils/wording';

/** An empty value means all. Without `month`, the list follows the current one. */
export interface Filters {
  month?: Month;
  account: string;
  category: CategoryId | '';
  search: string;
}

interface Props {
  filters: Required<Filters>;
  accounts: AccountSummary[];
  onChange: (change: Partial<Filters>) => void;
}

const all = (label: string) => ({ label, value: '' as const });

export function FilterBar({ filters, accounts, onChange }: Props) {
  const styles = useStyles();
  const { month: latest } = useCalendar();
  const monthsBack = Math.max(
    0,
    ...accounts.map(({ coverage }) => (coverage ? monthsBetween(monthOf(coverage.from), latest) : 0)),
  );

  return (
    <Column style={styles.bar}>
      <Row>
        <View style={styles.narrow}>
          <TextField
            label="Buscar transações"
            hideLabel
            icon="search"
            placeholder="Buscar"
            enterKeyHint="search"
            autoCorrect={false}
            maxLength={LIMITS.searchLength}
            value={filters.search}
            onChangeText={(search) => onChange({ search })}
            style={styles.search}
          />
        </View>
        <View style={styles.wide}>
          <SelectField
            label="Mês"
            hideLabel
            compact
            options={[...monthOptions(latest, monthsBack + 1), all('Todos os meses')]}
            value={filters.month}
            onChange={(month) => onChange({ month })}
          />
        </View>
      </Row>
      <Row>
        <View style={styles.narrow}>
          <SelectField
            label="Conta"
            hideLabel
            compact
            options={[
              all('Conta: todas'),
              ...accounts.map((account) => ({ label: accountLabel(account), value: account.id })),
            ]}
            value={filters.account}
            onChange={(account) => onChange({ account })}
          />
        </View>
        <View style={styles.wide}>
          <SelectField<Filters['category']>
            label="Categoria"
            hideLabel
            compact
            options={[all('Categoria: todas'), ...CATEGORY_OPTIONS]}
            value={filters.category}
            onChange={(category) => onChange({ category })}
          />
        </View>
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  narrow: { flex: 4 },
  wide: { flex: 5 },
  search: { minHeight: 44 },
}));
