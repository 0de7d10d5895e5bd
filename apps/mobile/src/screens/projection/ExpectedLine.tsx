import { formatRelativeDay } from '@pfa/core/calendar';
import type { ProjectionLine } from '@pfa/core/contracts/projection';
import { capitalise } from '@pfa/core/text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Column,
  Icon,
  IconCircle,
  Money,
  Row,
  StatusBadge,
  Touchable,
} from '../../components/common';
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
  const details = [capitalise(formatRelativeDay(line.day, today)), line.note];
  const namesAccount = `${label} ${line.note}`.includes(line.accountName);

  return (
    <View>
      <Row gap="none">
        <Column grow style={line.actions.length === 0 && styles.unadjustable}>
          <AmountRow
            title={label}
            subtitle={details.filter(Boolean).join(' · ')}
            leading={<IconCircle {...lookOf(line)} size={32} />}
            amount={<Money cents={line.cents} signed variant="label" />}
            onPress={
              selection ? () => navigation.navigate('FigureRows', { title: label, selection }) : undefined
            }
          >
            {!namesAccount && (
              <AppText variant="caption" color="muted" numberOfLines={1}>
                {line.accountName}
              </AppText>
            )}
            {line.late && (
              <Row>
                <StatusBadge label="Passou da data" tone="caution" />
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

/** The room for the pencil. Every amount of the sum keeps it, so that they form one column. */
export const ACTION_GUTTER = TOUCH_TARGET - space.ms;

const styles = StyleSheet.create({
  toggle: { width: TOUCH_TARGET, alignItems: 'center', marginRight: -space.ms },
  unadjustable: { marginRight: ACTION_GUTTER },
});
