import { formatRelativeDay, type Day } from '@pfa/core/calendar';
import type { BillSummary } from '@pfa/core/contracts/cards';

export const NO_OPEN_BILL = 'Sem a fatura aberta: este cartão não compartilha as transações.';

export const openBillTitle = ({ estimated }: BillSummary) => `Fatura aberta${estimated ? ' (parcial)' : ''}`;

export function describeDue({ dueDate }: BillSummary, today: Day): string {
  if (!dueDate) return 'Vencimento não informado';
  return `${dueDate < today ? 'Venceu' : 'Vence'} ${formatRelativeDay(dueDate, today)}`;
}
