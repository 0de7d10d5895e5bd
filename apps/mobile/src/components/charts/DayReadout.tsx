import { formatDay, weekdayName, type Day } from '@pfa/core/calendar';
import type { ProjectionPoint } from '@pfa/core/contracts/projection';
import { capitalise } from '@pfa/core/text';
import { StyleSheet } from 'react-native';
import { AppText, Column, Inset, Money, Row } from '../common';

/** The touched day of the chart, with what moves the balance on it. */
export function DayReadout({ point, today }: { point: ProjectionPoint; today: Day }) {
  const { day, cents, projected, events } = point;
  const quiet = projected ? 'Nada previsto para este dia.' : 'Sem movimentações neste dia.';

  return (
    <Inset role="status">
      <Row spread wrap>
        <Column gap="none">
          <AppText variant="label" weight="medium">
            {day === today ? 'Hoje' : capitalise(weekdayName(day))}, {formatDay(day, today)}
          </AppText>
          <AppText variant="caption" color="muted">
            {projected ? 'Saldo previsto no fim do dia' : 'Saldo no fim do dia'}
          </AppText>
        </Column>
        <Money cents={cents} />
      </Row>
      {events.map((event, index) => (
        <Row key={index}>
          <AppText variant="caption" numberOfLines={2} style={styles.label}>
            {event.label}
          </AppText>
          <Money cents={event.cents} signed variant="caption" weight="medium" />
        </Row>
      ))}
      {events.length === 0 && cents !== null && (
        <AppText variant="caption" color="muted">
          {quiet}
        </AppText>
      )}
    </Inset>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
