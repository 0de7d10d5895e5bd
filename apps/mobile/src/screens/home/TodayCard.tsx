import { firstDayOf, monthName, monthOf } from '@pfa/core/calendar';
import type { Home } from '@pfa/core/contracts/home';
import { countOf } from '@pfa/core/text';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  Column,
  Icon,
  IconCircle,
  Money,
  Row,
  Rule,
  Touchable,
} from '../../components/common';
import { space } from '../../constants/theme';
import { useCalendar } from '../../hooks/useCalendar';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/routes';
import { momentOf } from '../../utils/dates';
import { balanceTitle } from './balanceTitle';
import { ReadOnlySeal } from './ReadOnlySeal';

const FLOWS = {
  income: { name: 'Receitas', field: 'incomeCents', icon: 'arrow-up', tone: 'positive' },
  spending: { name: 'Gastos', field: 'spentCents', icon: 'arrow-down', tone: 'negative' },
} as const;

function MonthFlow({ home, measure }: { home: Home; measure: keyof typeof FLOWS }) {
  const navigation = useAppNavigation();
  const { name, field, icon, tone } = FLOWS[measure];
  const title = `${name} de ${monthName(home.month)}`;
  // A long month's name would not fit beside the other figure.
  const label = home.month === monthOf(useCalendar().today) ? `${name} do mês` : title;
  const selection = { measure, from: firstDayOf(home.month), to: home.today };

  return (
    <Touchable onPress={() => navigation.navigate('FigureRows', { title, selection })} style={styles.flow}>
      <IconCircle icon={icon} tone={tone} size={32} />
      <Column gap="none" style={styles.shrink}>
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
        <Money cents={home[field]} />
      </Column>
    </Touchable>
  );
}

function describeSource({ accounts, syncedAt }: Home, isSyncing: boolean): string {
  const counted = accounts.filter((account) => account.balanceCents !== null).length;
  const age = syncedAt && `Atualizado ${momentOf(syncedAt)}`;
  return [counted ? countOf(counted, 'conta') : 'Nenhuma conta com saldo', isSyncing ? 'Atualizando…' : age]
    .filter(Boolean)
    .join(' · ');
}

export function TodayCard({ home }: { home: Home }) {
  const navigation = useAppNavigation();
  const { today } = useCalendar();
  const isOnline = useIsOnline();

  return (
    <Card raised style={styles.card}>
      <Column gap="none">
        <Row spread wrap gap="none">
          <AppText weight="medium" color="muted" role="heading">
            {balanceTitle(home.today, today)}
          </AppText>
          <ReadOnlySeal />
        </Row>
        <Touchable
          accessibilityHint="Mostra o saldo por conta"
          onPress={() => navigation.navigate('Balances')}
        >
          <Row spread>
            <Money cents={home.balanceCents} variant="figure" style={styles.shrink} />
            <Icon name="chevron-forward" />
          </Row>
          <AppText variant="caption" color="muted">
            {describeSource(home, home.syncing && isOnline)}
          </AppText>
        </Touchable>
      </Column>
      <Rule />
      <Row wrap style={styles.flows}>
        <MonthFlow home={home} measure="income" />
        <MonthFlow home={home} measure="spending" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.sm, paddingBottom: space.ms },
  flows: { rowGap: space.xs },
  flow: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
  },
  shrink: { flexShrink: 1 },
});
