import { isDay, saoPauloDay, type Day } from '@pfa/core/calendar';
import { parseDecimal } from '@pfa/core/money';
import { z } from 'zod';
import { HOUR_MS } from '../../time.ts';

const MAX_TEXT = 400;

/** A string that `read` turns into a value, or refuses with null. */
function stringAs<Value>(read: (text: string) => Value | null) {
  return z.string().transform((text, context) => {
    const value = read(text);
    if (value !== null) return value;
    context.issues.push({ code: 'custom', input: text });
    return z.NEVER;
  });
}

/** Without NUL and half surrogates, which PostgreSQL refuses, and on one line. */
export const text = z.string().transform((raw) =>
  raw
    .slice(0, MAX_TEXT)
    .replace(/[\0\p{Cs}]/gu, '')
    .replace(/\p{Cc}+/gu, ' ')
    .trim(),
);

export const externalId = z.string().regex(/^[^\p{Cc}\p{Cs}]{1,200}$/u);

export const signedAmount = stringAs(parseDecimal);
export const inReais = z.literal('BRL');

export const money = z.object({ amount: signedAmount, currency: inReais }).transform(({ amount }) => amount);

/** A row's direction has a field of its own, so a sign here would be a second, conflicting one. */
export const unsignedMoney = money.refine((cents) => cents >= 0);
export const direction = z.enum(['DEBITO', 'CREDITO']);
export const signed = (cents: number, way: z.infer<typeof direction>) =>
  way === 'DEBITO' ? 0 - cents : cents;

/** Stands for "not on a bill yet". */
export const NO_DAY = '0001-01-01';
const isPlausible = (day: Day) => day >= '1970' && day < '2200' && isDay(day);
/** The official patterns allow months and days of one digit. */
const padded = (date: string) => date.replace(/-(\d)(?!\d)/g, '-0$1');

const readDay = (date: string) => (isPlausible(padded(date)) ? padded(date) : null);
export const plainDay = stringAs(readDay);
export const dayOrPlaceholder = stringAs((date) => (padded(date) === NO_DAY ? NO_DAY : readDay(date)));
export const plainMonth = stringAs((month) => readDay(`${month}-01`)?.slice(0, 7) ?? null);

const INSTANT = /^([\d-]{8,10})(T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d{1,9})?(?:Z|[+-]\d\d:\d\d))$/;

function readInstant(timestamp: string): Date | null {
  const [, date = '', time] = INSTANT.exec(timestamp) ?? [];
  const instant = isDay(padded(date)) ? new Date(padded(date) + time) : null;
  return instant && !Number.isNaN(instant.getTime()) ? instant : null;
}

export const instant = stringAs(readInstant);
export const rowInstant = instant.refine((at) => at.getUTCFullYear() >= 1970 && at.getUTCFullYear() < 2200);

let latest = { hour: Number.NaN, day: '' };

/** Rows come in order, so remembering the last hour spares most time-zone look-ups. */
export function localDayOf(at: Date): Day {
  const hour = Math.floor(at.getTime() / HOUR_MS);
  if (hour !== latest.hour) latest = { hour, day: saoPauloDay(at) };
  return latest.day;
}

/** An official code, as our own word for it. Codes that banks add later get the fallback. */
export function codeAs<const Value>(meanings: Record<string, Value>, fallback: Value) {
  const known = new Map(Object.entries(meanings));
  return z.string().transform((code) => known.get(code) ?? fallback);
}
