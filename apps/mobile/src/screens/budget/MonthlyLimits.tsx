import type { Month } from '@pfa/core/calendar';
import { useState } from 'react';
import { useCalendar } from '../../hooks/useCalendar';
import type { TabProps } from '../../navigation/routes';
import { LimitsEditor } from './LimitsEditor';

export function MonthlyLimits({ route, navigation }: TabProps<'Budget'>) {
  const calendar = useCalendar();
  const [picked, setPicked] = useState<Month>();
  const month = picked ?? calendar.month;

  return (
    <LimitsEditor
      // Each month has a form of its own.
      key={month}
      month={month}
      onMonthChange={setPicked}
      request={route.params?.request}
      onRequest={(request) => navigation.setParams({ request })}
    />
  );
}
