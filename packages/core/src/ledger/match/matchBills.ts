import { monthOf, type Day } from '../../calendar/index.ts';
import type { BankBill } from '../bankData.ts';

/** Each closed bill that a bank sent, with the stored bill that it is. Ids may change from one consent to the next. */
export function matchBills<Stored extends BankBill>(
  storedBills: Stored[],
  sent: BankBill[],
  today: Day,
): { bank: BankBill; stored: Stored | undefined }[] {
  const closed = new Map(
    sent.filter(({ closingDate }) => (closingDate ?? today) <= today).map((bill) => [bill.externalId, bill]),
  );
  const renamed = new Set(storedBills.filter(({ externalId }) => !closed.has(externalId)));
  return [...closed.values()].map((bank) => {
    const stored =
      storedBills.find(({ externalId }) => externalId === bank.externalId) ??
      [...renamed].find(({ dueDate }) => monthOf(dueDate) === monthOf(bank.dueDate));
    if (stored) renamed.delete(stored);
    return { bank, stored };
  });
}
