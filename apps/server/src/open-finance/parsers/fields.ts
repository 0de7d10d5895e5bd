import { isDay, monthOf, saoPauloDay, type Day } from '@pfa/core/calendar';
import { parseDecimal } from '@pfa/core/money';
import { z } from 'zod';
import { HOUR_MS } from '../../time.ts';

const MAX_TEXT = 400;
const MAX_REMEMBERED = 20_000;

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

/** A year's rows share few days and hours, and calendar work is most of the cost of reading them. */
function remembered<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    if (known.size > MAX_REMEMBERED) known.clear();
    if (!known.has(key)) known.set(key, compute(key));
    return known.get(key) as Value;
  };
}

/** The official patterns allow months and days of one digit. */
const calendarDay = remembered((date: string) => {
  const padded = date.replace(/-(\d)(?!\d)/g, '-0$1');
  return isDay(padded) ? padded : null;
});

/** Stands for "not on a bill yet". */
export const NO_DAY = '0001-01-01';

const readDay = (date: string) => (date.length <= NO_DAY.length ? calendarDay(date) : null);
const isPlausible = (day: Day) => day >= '1970' && day < '2200';

export const plainDay = stringAs(readDay).refine(isPlausible);
export const dayOrPlaceholder = stringAs(readDay).refine((day) => day === NO_DAY || isPlausible(day));
export const plainMonth = stringAs((month) => readDay(`${month}-01`))
  .refine(isPlausible)
  .transform(monthOf);

const INSTANT = /^([\d-]{8,10})(T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d{1,9})?(?:Z|[+-]\d\d:\d\d))$/;

export const instant = stringAs((timestamp) => {
  const [, date = '', time] = INSTANT.exec(timestamp) ?? [];
  const day = readDay(date);
  const at = day ? new Date(day + time) : null;
  return at && !Number.isNaN(at.getTime()) ? at : null;
});
export const rowInstant = instant.refine((at) => at.getUTCFullYear() >= 1970 && at.getUTCFullYear() < 2200);

const dayOfHour = remembered((hour: number) => saoPauloDay(new Date(hour * HOUR_MS)));
export const localDayOf = (at: Date): Day => dayOfHour(Math.floor(at.getTime() / HOUR_MS));

/** An official code, as our own word for it. Codes that banks add later get the fallback. */
export function codeAs<const Value>(meanings: Record<string, Value>, fallback: Value) {
  const known = new Map(Object.entries(meanings));
  return z.string().transform((code) => known.get(code) ?? fallback);
}
