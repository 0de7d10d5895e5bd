import type { BankRow, RowBatch } from '../bankData.ts';

/** Some banks give every instalment of a purchase the same id. */
export const bankKey = (row: BankRow): string =>
  row.instalmentNumber === null ? row.externalId : `${row.externalId}\n${row.instalmentNumber}`;

/** The call for a bill's lines lacks the forecast month, and the call for a period may lack the bill's id. */
export function withKnownBill(row: BankRow, earlier: BankRow, staysOnBill = true): BankRow {
  const billForecastMonth = row.billForecastMonth ?? earlier.billForecastMonth;
  const billExternalId = row.billExternalId ?? (staysOnBill ? earlier.billExternalId : null);
  const isComplete = billForecastMonth === row.billForecastMonth && billExternalId === row.billExternalId;
  return isComplete ? row : { ...row, billForecastMonth, billExternalId };
}

/** The rows of overlapping batches, each once. Unsettled rows may share an id, so they are told apart by content. */
export function mergeBatches(batches: RowBatch[]): BankRow[] {
  const posted = new Map<string, BankRow>();
  const unsettled = new Map<string, BankRow>();
  for (const { rows } of batches) {
    const copies = new Map<string, number>();
    for (const row of rows) {
      if (row.status === 'posted') {
        const earlier = posted.get(bankKey(row));
        posted.set(bankKey(row), earlier ? withKnownBill(row, earlier) : row);
      } else {
        const content = [bankKey(row), row.occurredAt, row.amountCents, row.description].join('\n');
        const copy = (copies.get(content) ?? 0) + 1;
        copies.set(content, copy);
        unsettled.set(`${copy}\n${content}`, row);
      }
    }
  }
  const hasPosted = (row: BankRow) => posted.get(bankKey(row))?.amountCents === row.amountCents;
  return [...posted.values(), ...[...unsettled.values()].filter((row) => !hasPosted(row))];
}
