import { formatDay, type Day } from '@pfa/core/calendar';
import type { Projection, ProjectionLine } from '@pfa/core/contracts/projection';
import { sumCents } from '@pfa/core/money';
import { StyleSheet } from 'react-native';
import { AppText, Column, IconCircle, Inset, Money, Row, RuledRows } from '../../components/common';
import { AmountRow } from '../../components/lists/AmountRow';
import { space } from '../../constants/theme';
import { useCalendar } from '../../hooks/useCalendar';
import { useAppNavigation } from '../../navigation/routes';
import { balanceTitle } from '../home/balanceTitle';
import { Explained } from './Explained';
import { ACTION_GUTTER, ExpectedLine } from './ExpectedLine';

const GROUPS: [ProjectionLine['kind'], string][] = [
  ['income', 'Vai entrar'],
  ['outflow', 'Vai sair'],
  ['bill', 'Faturas'],
  ['saving', 'Vai ser guardado'],
];

export const Lines = ({ lines }: { lines: ProjectionLine[] }) => (
  <RuledRows>
    {lines.map((line) => (
      <ExpectedLine key={line.key} line={line} />
    ))}
  </RuledRows>
);

function Group({ title, lines }: { title: string; lines: ProjectionLine[] }) {
  if (lines.length === 0) return null;
  return (
    <Column gap="none">
      <Inset style={styles.heading}>
        <Row spread wrap gap="xs">
          <AppText variant="label" weight="bold" role="heading">
            {title}
          </AppText>
          <Money cents={sumCents(lines, (line) => line.cents)} signed variant="label" color="text" />
        </Row>
      </Inset>
      <Lines lines={lines} />
    </Column>
  );
}

export function SumCard({ projection, asOf }: { projection: Projection; asOf: Day }) {
  const { balanceCents, lines, cents, monthEnd } = projection;
  const navigation = useAppNavigation();
  const { today } = useCalendar();

  return (
    <Explained
      title="A conta, item por item"
      text="Toque em um item para ver as transações dele, ou no lápis para ajustar."
    >
      <Column gap="none">
        <Column style={styles.gutter}>
          <AmountRow
            title={balanceTitle(asOf, today)}
            subtitle="Todas as suas contas"
            leading={<IconCircle icon="wallet" size={32} />}
            amount={<Money cents={balanceCents} variant="label" />}
            onPress={() => navigation.navigate('Balances')}
          />
        </Column>
        {GROUPS.map(([kind, title]) => (
          <Group key={kind} title={title} lines={lines.filter((line) => line.kind === kind)} />
        ))}
      </Column>
      {lines.length === 0 && (
        <AppText variant="label" color="muted">
          Nenhuma conta, fatura ou receita prevista até o fim do mês.
        </AppText>
      )}
      <Inset style={styles.gutter}>
        <Row spread wrap gap="xs">
          <AppText variant="label" weight="bold">
            Estimativa para {formatDay(monthEnd, today)}
          </AppText>
          <Money cents={cents} variant="body" />
        </Row>
      </Inset>
    </Explained>
  );
}

/** Lines that are not in the figure, with the reason. */
export function LeftOutCard({ lines, ...words }: { title: string; text: string; lines: ProjectionLine[] }) {
  if (lines.length === 0) return null;
  return (
    <Explained {...words}>
      <Lines lines={lines} />
    </Explained>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: space.sm, paddingRight: ACTION_GUTTER },
  gutter: { paddingRight: ACTION_GUTTER },
});
