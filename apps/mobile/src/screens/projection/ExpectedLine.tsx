import { formatRelativeDay } from '@pfa/core/calendar';
import type { ProjectionLine } from '@pfa/core/contracts/projection';
import { capitalise } from '@pfa/core/text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, IconCircle, Money, Row, StatusBadge, Touchable } from '../../components/common';
import { AmountRow } from '../../components/lists/AmountRow';
import { CATEGORY_LOOK } from '../../constants/categoryLook';
import { space, TOUCH_TARGET } from '../../constants/theme';
import { useCalendar } from '../../hooks/useCalendar';
import { useAppNavigation } from '../../navigation/routes';
import { LineActions } from './LineActions';

const lookOf = ({ kind, categoryId }: ProjectionLine) =>
  kind === 'bill' ? ({ icon: 'card', tone: 'transfer' } as const) : CATEGORY_LOOK[categoryId ?? 'outros'];

export function ExpectedLine({ line }: { line: ProjectionLine }) {
  const navigation = useAppNavigation();
  const { today } = useCalendar();
  const [isAdjusting, setAdjusting] = useState(false);
  const { label, selection } = line;
  const details = [
    capitalise(formatRelativeDay(line.day, today)),
    line.note,
    line.kind !== 'bill' && line.accountName,
  ];

  return (
    <View>
      <Row gap="none">
        <Column grow>
          <AmountRow
            plain
            title={label}
            subtitle={details.filter(Boolean).join(' · ')}
            leading={<IconCircle {...lookOf(line)} size={32} />}
            amount={<Money cents={line.cents} signed variant="label" />}
            onPress={
              selection ? () => navigation.navigate('FigureRows', { title: label, selection }) : undefined
            }
          >
            {line.late && (
              <Row>
                <StatusBadge label="Ainda não apareceu no extrato" tone="caution" />
              </Row>
            )}
          </AmountRow>
        </Column>
        {line.actions.length > 0 && (
          <Touchable
            aria-label={`Ajustar ${label}`}
            aria-expanded={isAdjusting}
            onPress={() => setAdjusting(!isAdjusting)}
            style={styles.toggle}
          >
            <Icon name={isAdjusting ? 'chevron-up' : 'pencil'} size={18} color="brand" />
          </Touchable>
        )}
      </Row>
      {isAdjusting && <LineActions line={line} onDone={() => setAdjusting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { width: TOUCH_TARGET, alignItems: 'center', marginRight: -space.ms },
});
