import type { Day } from '@pfa/core/calendar';
import type { Figure } from '@pfa/core/contracts/chat';
import type { Bill, CardState } from '@pfa/core/ledger';
import { NoData } from '../tools/tool.ts';
import { accountName, isCard } from '../wording/names.ts';
import { oneDay } from '../wording/periods.ts';
import { sentences } from '../wording/say.ts';
import { presentCaveats } from './caveats.ts';
import { chosenAccounts, type Facts } from './index.ts';

/** The active cards among the chosen accounts, with what must be said about them. */
export async function chosenCards(facts: Facts, accountIds: string[] | undefined) {
  const accounts = chosenAccounts(facts, accountIds).filter(isCard);
  const caveats = presentCaveats(facts, accounts);
  const cards = (await facts.outlook()).cards.filter(
    ({ account }) => account.active && accounts.some(({ id }) => id === account.id),
  );
  if (cards.length > 0) return { cards, caveats };
  const absence = accountIds
    ? 'Não tenho um cartão de crédito conectado aí.'
    : 'Você não tem cartão de crédito conectado.';
  throw new NoData(sentences(absence, ...caveats));
}

/** A bill's period is the day on which it falls due. */
export const billFigure = ({ account }: CardState, bill: Bill, today: Day): Figure => ({
  label: `Fatura ${bill.status === 'open' ? 'aberta ' : ''}${accountName(account)}`,
  cents: bill.totalCents,
  period: oneDay(bill.dueDate ?? today),
  selection: bill.id ? { measure: 'amount', billId: bill.id } : undefined,
});
