import { addDays, addMonthsToDay, type Day } from '../calendar/index.ts';
import type { BankRow } from '../ledger/bankData.ts';

const keyOf = ({ occurredAt, instalmentCount }: BankRow, number: number | null) =>
  `${occurredAt} ${instalmentCount} ${number}`;

/**
 * The coming days on which a bank should put an instalment on a bill without having said so: a month after the
 * one before, and the day after that for a bank that does it late in the day.
 */
export function instalmentDaysAfter(today: Day, lines: BankRow[]): Day[] {
  const dated = lines.filter((line) => line.instalmentNumber !== null && line.billPostDate !== null);
  const known = new Set(dated.map((line) => keyOf(line, line.instalmentNumber)));
  const days = dated.flatMap((line) => {
    const next = (line.instalmentNumber ?? 0) + 1;
    if (next > (line.instalmentCount ?? 0) || known.has(keyOf(line, next))) return [];
    const day = addMonthsToDay(line.postedAt, 1);
    return [day, addDays(day, 1)];
  });
  return [...new Set(days)].filter((day) => day > today).sort();
}
