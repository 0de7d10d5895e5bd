import { firstDayOf, monthName, monthOf, type Day } from '@pfa/core/calendar';
import type { Home } from '@pfa/core/contracts/home';
import { countOf } from '@pfa/core/text';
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
import type { Navigate } from '../../navigation/routes';
import { momentOf } from '../../utils/dates';
import { balanceTitle } from './balanceTitle';
import { ReadOnlySeal } from './ReadOnlySeal';

const FLOWS = {
  income: { name: 'Receitas', field: 'incomeCents', icon: 'arrow-up', tone: 'positive' },
  spending: { name: 'Gastos', field: 'spentCents', icon: 'arrow-down', tone: 'negative' },
} as const;

interface Props {
  home: Home;
  today: Day;
  /** Without it, nothing can be tapped. */
  navigate?: Navigate;
}

function MonthFlow({ home, today, navigate, measure }: Props & { measure: keyof typeof FLOWS }) {
  const { name, field, icon, tone } = FLOWS[measure];
  const title = `${name} de ${monthName(home.month)}`;
  // A long month's name would not fit beside the other figure.
  const label = home.month === monthOf(today) ? `${name} do mês` : title;
  const selection = { measure, from: firstDayOf(home.month), to: home.today };

  return (
    <Touchable onPress={navigate && (() => navigate('FigureRows', { title, selection }))} style={styles.flow}>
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

export function TodayCard({ isOnline, ...props }: Props & { isOnline: boolean }) {
  const { home, today, navigate } = props;
  return (
    <Card raised style={styles.card}>
      <Column gap="none">
        <Row spread wrap gap="none">
          <AppText weight="medium" color="muted" role="heading">
            {balanceTitle(home.today, today)}
          </AppText>
          <ReadOnlySeal navigate={navigate} />
        </Row>
        <Touchable
          accessibilityHint="Mostra o saldo por conta"
          onPress={navigate && (() => navigate('Balances'))}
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
        <MonthFlow {...props} measure="income" />
        <MonthFlow {...props} measure="spending" />
      </Row>
    </Card>
  );
}

const styles = {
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
} as const;
