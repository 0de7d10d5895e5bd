import { monthName } from '@pfa/core/calendar';
import type { ProjectionSummary } from '@pfa/core/contracts/projection';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { CURVE_HEIGHT } from '../../components/charts/curveLayout';
import { AppText, Card, Column, Money, Note, Row, StatusBadge } from '../../components/common';
import { useCalendar } from '../../hooks/useCalendar';
import { LateBalanceCurve } from '../../navigation/onDemand';

export function MonthEndCard({ projection, children }: PropsWithChildren<{ projection: ProjectionSummary }>) {
  const { today } = useCalendar();
  const { cents, monthEnd, points, warning, caveats } = projection;

  return (
    <Card>
      <Column gap="xs">
        <Row spread wrap gap="xs">
          <AppText weight="medium" color="muted" role="heading">
            Saldo no fim de {monthName(monthEnd)}
          </AppText>
          <StatusBadge label="estimativa" icon="trending-up" />
        </Row>
        <Money cents={cents} variant="figure" />
        <AppText variant="caption" color="muted">
          Não inclui os gastos do dia a dia.
        </AppText>
      </Column>
      <View style={styles.chart}>
        <LateBalanceCurve points={points} today={today} />
      </View>
      {warning && <Note tone="caution">{warning.text}</Note>}
      {caveats.map((caveat) => (
        <Note key={caveat} tone="info">
          {caveat}
        </Note>
      ))}
      {children}
    </Card>
  );
}

// Holds the chart's place while its code loads, so that nothing jumps.
const styles = StyleSheet.create({ chart: { minHeight: CURVE_HEIGHT + 44 } });
