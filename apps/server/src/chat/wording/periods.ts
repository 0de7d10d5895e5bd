import {
  addDays,
  dayOfMonth,
  firstDayOf,
  formatMonth,
  formatPeriod,
  lastDayOf,
  monthName,
  monthOf,
  weekdayOf,
  yearOf,
  type Day,
  type Month,
  type Period,
} from '@pfa/core/calendar';

export const oneDay = (day: Day): Period => ({ from: day, to: day });
export const monthSoFar = (today: Day): Period => ({ from: firstDayOf(monthOf(today)), to: today });
export const mondayOf = (day: Day): Day => addDays(day, 1 - weekdayOf(day));

/** "maio", or "dezembro de 2025" in another year. */
export const monthWords = (month: Month, today: Day): string =>
  yearOf(month) === yearOf(today) ? monthName(month) : formatMonth(month);

/** "5 de junho". */
export const dayWords = (day: Day, today: Day): string =>
  `${dayOfMonth(day) === 1 ? '1º' : dayOfMonth(day)} de ${monthWords(monthOf(day), today)}`;

/** "hoje", "ontem", "amanhã" or "em 5 de junho". */
export function onDay(day: Day, today: Day): string {
  const nearby = { [today]: 'hoje', [addDays(today, -1)]: 'ontem', [addDays(today, 1)]: 'amanhã' };
  return nearby[day] ?? `em ${dayWords(day, today)}`;
}

function nameNearToday({ from, to }: Period, today: Day): string | undefined {
  const monday = mondayOf(today);
  if (from === addDays(monday, -7) && to === addDays(monday, -1)) return 'na semana passada';
  if (to !== today) return undefined;
  if (from === firstDayOf(monthOf(today))) return 'neste mês';
  if (from === `${yearOf(today)}-01-01`) return 'neste ano';
  return from === monday ? 'nesta semana' : undefined;
}

function wholeMonthsWords({ from, to }: Period, today: Day): string {
  if (monthOf(from) === monthOf(to)) return `em ${monthWords(monthOf(to), today)}`;
  if (from === `${yearOf(to)}-01-01` && to.endsWith('-12-31')) return `em ${yearOf(to)}`;
  if (yearOf(from) !== yearOf(to)) return `de ${formatMonth(monthOf(from))} a ${formatMonth(monthOf(to))}`;
  return `de ${monthName(from)} a ${monthWords(monthOf(to), today)}`;
}

/** A period inside a sentence: "ontem", "neste mês (1–18 jun)", "em maio", "de 10 a 20 de maio". */
export function during(period: Period, today: Day): string {
  const { from, to } = period;
  if (from === to) return onDay(to, today);
  const name = nameNearToday(period, today);
  if (name) return `${name} (${formatPeriod(period, today)})`;
  if (to === today) return `de ${dayWords(from, today)} até hoje`;
  if (dayOfMonth(from) === 1 && to === lastDayOf(monthOf(to))) return wholeMonthsWords(period, today);
  const start = dayWords(from, today);
  return `de ${monthOf(from) === monthOf(to) ? start.split(' ')[0] : start} a ${dayWords(to, today)}`;
}
