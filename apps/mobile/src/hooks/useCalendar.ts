import { addDays, daysBetween, monthOf, saoPauloDay, type Day, type Month } from '@pfa/core/calendar';
import { useQuery } from '@tanstack/react-query';
import { homeQuery } from '../services/home';
import { today as phoneToday } from '../utils/today';

/**
 * `today` is the server's day, moved on by the days that the phone has counted since it said so.
 * `month` is that of the latest figures, which are the ones at hand when offline.
 */
export function useCalendar(): { today: Day; month: Month } {
  const { data, dataUpdatedAt } = useQuery({ ...homeQuery, enabled: false });
  const today = phoneToday();
  if (!data) return { today, month: monthOf(today) };
  const daysSince = daysBetween(saoPauloDay(new Date(dataUpdatedAt)), today);
  return { today: addDays(data.today, daysSince), month: data.month };
}
