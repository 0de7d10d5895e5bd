import { monthOf, type Day, type Month } from '@pfa/core/calendar';
import { useQuery } from '@tanstack/react-query';
import { homeQuery } from '../services/home';
import { today as phoneToday, todaySince } from '../utils/today';

/** `today` follows the server's day. `month` is that of the latest figures, which are the ones at hand when offline. */
export function useCalendar(): { today: Day; month: Month } {
  const { data, dataUpdatedAt } = useQuery({ ...homeQuery, enabled: false });
  if (data) return { today: todaySince(data.today, dataUpdatedAt), month: data.month };
  const today = phoneToday();
  return { today, month: monthOf(today) };
}
