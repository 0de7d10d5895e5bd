import {
  addDays,
  dayInMonth,
  addMonths,
  yearOf,
  type Day,
  type Month,
  type Period,
} from '@pfa/core/calendar';
import { daysFrom, latestWeekday, monthsFrom, oneDay } from './spans.ts';

const dayOf = (january: Month, month: number, day: number) => dayInMonth(addMonths(january, month - 1), day);

/** Gauss's rule, in the form that holds from 1900 to 2099. */
function easter(january: Month): Day {
  const golden = yearOf(january) % 19;
  const moon = (19 * golden + 24) % 30;
  const fullMoon = addDays(
    dayOf(january, 3, 21),
    moon === 29 || (moon === 28 && golden > 10) ? moon - 1 : moon,
  );
  return latestWeekday(addDays(fullMoon, 7), 7);
}

const on = (month: number, day: number) => (january: Month) => oneDay(dayOf(january, month, day));
const secondSunday = (month: number) => (january: Month) =>
  oneDay(latestWeekday(dayOf(january, month, 14), 7));
const fromEaster = (offset: number, days: number) => (january: Month) =>
  daysFrom(addDays(easter(january), offset), days);

/** Each pattern, and where the holiday falls in the year that starts with `january`. */
export const HOLIDAYS: Record<string, (january: Month) => Period> = {
  carnaval: fromEaster(-50, 5),
  'semana santa': fromEaster(-7, 8),
  'sexta (?:feira )?(?:santa|da paixao)': fromEaster(-2, 1),
  '(?:domingo de )?pascoa': fromEaster(0, 1),
  'corpus christi': fromEaster(60, 1),
  tiradentes: on(4, 21),
  'dia do trabalh(?:o|ador)': on(5, 1),
  'dia das maes': secondSunday(5),
  'dia dos namorados': on(6, 12),
  'dia de sao joao': on(6, 24),
  'dia dos pais': secondSunday(8),
  'dia das criancas': on(10, 12),
  finados: on(11, 2),
  'black friday': (january) => oneDay(latestWeekday(dayOf(january, 11, 29), 5)),
  'vespera d[eo] natal': on(12, 24),
  'dia de natal': on(12, 25),
  'mes d[eo] natal': (january) => monthsFrom(addMonths(january, 11), 1),
  natal: (january) => daysFrom(dayOf(january, 12, 24), 2),
  'reveillon|ano novo|virada d[eo] ano': (january) => daysFrom(dayOf(january, 12, 31), 2),
};
