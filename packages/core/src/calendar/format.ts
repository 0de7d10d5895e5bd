import { addDays, dayOfMonth, monthNumber, monthOf, weekdayOf, yearOf } from './days.ts';
import type { Day, Month, Period } from './days.ts';
import { saoPauloDay, saoPauloTime } from './saoPaulo.ts';

export const MONTH_NAMES =
  'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro'.split(' ');
export const WEEKDAY_NAMES =
  'segunda-feira terça-feira quarta-feira quinta-feira sexta-feira sábado domingo'.split(' ');

export const monthName = (dayOrMonth: Day | Month): string => MONTH_NAMES[monthNumber(dayOrMonth) - 1] ?? '';
export const weekdayName = (day: Day): string => WEEKDAY_NAMES[weekdayOf(day) - 1] ?? '';

/** "junho de 2026". */
export const formatMonth = (month: Month): string => `${monthName(month)} de ${yearOf(month)}`;

/** "18/06/2026". */
export const formatDate = (day: Day): string => day.split('-').reverse().join('/');

/** "18 jun", with the year when it is not today's. */
export function formatDay(day: Day, today: Day): string {
  const year = yearOf(day) === yearOf(today) ? '' : ` ${yearOf(day)}`;
  return `${dayOfMonth(day)} ${monthName(day).slice(0, 3)}${year}`;
}

/** "1–18 jun", "28 mai–3 jun" or "5 jun". */
export function formatPeriod({ from, to }: Period, today: Day): string {
  if (from === to) return formatDay(to, today);
  if (monthOf(from) === monthOf(to)) return `${dayOfMonth(from)}–${formatDay(to, today)}`;
  const start = formatDay(from, to);
  return `${start}–${formatDay(to, yearOf(from) === yearOf(to) ? today : from)}`;
}

/** "hoje", "ontem", "amanhã" or "18 jun". */
export function formatRelativeDay(day: Day, today: Day): string {
  const nearby = { [today]: 'hoje', [addDays(today, -1)]: 'ontem', [addDays(today, 1)]: 'amanhã' };
  return nearby[day] ?? formatDay(day, today);
}

/** "hoje 06:02" or "18 jun 06:02", in São Paulo time. */
export function formatMoment(instant: Date, now: Date): string {
  const { day, time } = saoPauloTime(instant);
  return `${formatRelativeDay(day, saoPauloDay(now))} ${time}`;
}
