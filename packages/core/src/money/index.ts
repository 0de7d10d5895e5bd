/** An amount in whole centavos. Negative is money leaving, unless a name says otherwise. */
export type Cents = number;

export function sumCents<T>(items: Iterable<T>, centsOf: (item: T) => Cents): Cents {
  let total = 0;
  for (const item of items) total += centsOf(item);
  return total;
}

/** Divides and rounds halves away from zero, so that a sign never changes the size of a result. */
export function divideRounded(dividend: number, divisor: number): number {
  const size = Math.floor((2 * Math.abs(dividend) + Math.abs(divisor)) / (2 * Math.abs(divisor)));
  return dividend < 0 !== divisor < 0 ? 0 - size : size;
}

/** A whole percentage, or null when there is no whole to compare with. */
export function percentOf(part: Cents, whole: Cents): number | null {
  return whole > 0 ? divideRounded(part * 100, whole) : null;
}

/** "1.234,50". Written here because phones differ in their locale data. */
export function formatAmount(cents: Cents): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  const reais = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, '.');
  return `${cents < 0 ? '-' : ''}${reais},${digits.slice(-2)}`;
}

/** "R$ 1.234,50" or "-R$ 1.234,50". */
export function formatMoney(cents: Cents): string {
  return `${cents < 0 ? '-' : ''}R$ ${formatAmount(Math.abs(cents))}`;
}

function digitsToCents(whole: string, fraction: string): Cents | null {
  const roundsUp = (fraction[2] ?? '0') >= '5';
  const cents = Number(whole + fraction.padEnd(2, '0').slice(0, 2)) + (roundsUp ? 1 : 0);
  return Number.isSafeInteger(cents) ? cents : null;
}

/** Reads a bank's decimal string ("-1200.5050") digit by digit, never through a float. */
export function parseDecimal(text: string): Cents | null {
  const [, minus, whole, fraction = ''] = /^(-?)(\d{1,15})(?:\.(\d{1,4}))?$/.exec(text) ?? [];
  const cents = whole === undefined ? null : digitsToCents(whole, fraction);
  return cents !== null && minus ? 0 - cents : cents;
}

const TYPED_FORMS = [
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/, // 1.500 and 1.500,50
  /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d{1,2})$/, // 1,500.50
  /^(\d+)(?:[.,](\d{0,2}))?$/, // 1500, 1500,5 and 1500.50
  /^()[.,](\d{1,2})$/, // ,50
];

/** Reads a non-negative amount as a Brazilian types it. Null when it is no amount or is ambiguous ("1,500"). */
export function parseTypedMoney(text: string): Cents | null {
  const bare = text.replace(/\s/g, '').replace(/^r?\$|(reais|real)$/gi, '');
  for (const form of TYPED_FORMS) {
    const [, whole, fraction = ''] = form.exec(bare) ?? [];
    if (whole !== undefined) return digitsToCents(whole.replace(/\D/g, ''), fraction);
  }
  return null;
}
