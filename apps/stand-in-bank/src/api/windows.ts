import { isDay, isWithin, saoPauloDay, type Day, type Period } from '@pfa/core/calendar';
import { badRequest, Refusal } from '../http.ts';
import type { OfficialItem } from '../types.ts';
import type { Call } from './route.ts';

export const ALL_TIME: Period = { from: '0001-01-01', to: '9999-12-31' };

/** The days that a call asks for with `from<name>` and `to<name>`. Without them, only today. */
export function windowOf(
  { url, today }: Call,
  name: string,
  allowed: Period,
  undated: Period = { from: today, to: today },
): Period {
  const from = url.searchParams.get(`from${name}`);
  const to = url.searchParams.get(`to${name}`);
  if (from === null && to === null) return undated;
  if (from === null || to === null) throw new Refusal(422, 'PERIODO_INVALIDO', 'Informe as duas datas.');
  if (!isDay(from) || !isDay(to)) throw badRequest('As datas devem estar no formato AAAA-MM-DD.');
  if (from > to || from < allowed.from || to > allowed.to) {
    throw new Refusal(422, 'PERIODO_INVALIDO', `O período deve ficar entre ${allowed.from} e ${allowed.to}.`);
  }
  return { from, to };
}

/** Days change on the hour, and looking up the time zone for each of 50,000 rows is slow. */
const dayByHour = new Map<string, Day>();

function dayOf(row: OfficialItem): Day | undefined {
  const instant = String(row.transactionDateTime);
  if (Number.isNaN(Date.parse(instant))) return undefined;
  const isDateOnly =
    row.completedAuthorisedPaymentType === 'LANCAMENTO_FUTURO' && instant.includes('T00:00:00');
  if (isDateOnly) return instant.slice(0, 10);
  const hour = instant.slice(0, 13);
  const day = dayByHour.get(hour) ?? saoPauloDay(new Date(instant));
  dayByHour.set(hour, day);
  return day;
}

/** A row whose date can't be read is in every window, so that tests can serve one. */
export const rowsWithin = (rows: OfficialItem[], period: Period): OfficialItem[] =>
  rows.filter((row) => isWithin(dayOf(row) ?? period.from, period));

/** The official pattern allows a due date such as 2026-7-5. */
export const billsDueWithin = (bills: OfficialItem[], period: Period): OfficialItem[] =>
  bills.filter((bill) => isWithin(String(bill.dueDate).replace(/-(\d)(?!\d)/g, '-0$1'), period));
