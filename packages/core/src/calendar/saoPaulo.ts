import type { Day } from './days.ts';

const wallClock = new Intl.DateTimeFormat('en-US', {
  timeZone: 'America/Sao_Paulo',
  hourCycle: 'h23',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
});

/** The day and "HH:MM" in São Paulo at an instant. Reads digits, since iOS has no formatToParts. */
export function saoPauloTime(instant: Date): { day: Day; time: string } {
  const [month, day, year = '', hour, minute] = wallClock.format(instant).match(/\d+/g) ?? [];
  return { day: `${year.padStart(4, '0')}-${month}-${day}`, time: `${hour}:${minute}` };
}

export const saoPauloDay = (instant: Date): Day => saoPauloTime(instant).day;
