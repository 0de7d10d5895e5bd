import { addMonths, firstDayOf, monthOf, type Day } from '../calendar/index.ts';
import type { CardState } from '../ledger/index.ts';
import { formatMoney } from '../money/index.ts';
import { joinList } from '../text/index.ts';
import type { CountedAccount } from './movements.ts';

const banksOf = (accounts: CountedAccount[]): string =>
  joinList([...new Set(accounts.map(({ institutionName }) => institutionName))].sort());

function cardCaveats({ account, openBill }: CardState): string[] {
  if (!openBill)
    return [
      `A fatura aberta do ${account.name} não entra: as transações do cartão não foram compartilhadas.`,
    ];
  if (openBill.dueDate !== null || openBill.remainingCents <= 0) return [];
  return [
    `A fatura aberta do ${account.name} (${formatMoney(openBill.remainingCents)}) não entra: o banco ainda não informou o vencimento.`,
  ];
}

/** What the figure could not take into account. */
export function caveatsOf(accounts: CountedAccount[], cards: CardState[], today: Day): string[] {
  const needed = firstDayOf(addMonths(monthOf(today), -2));
  const unshared = accounts.filter(({ coverage }) => coverage === null);
  const recent = accounts.filter(
    ({ type, coverage, firstRowAt }) =>
      type === 'checking' && coverage !== null && (firstRowAt ?? coverage.from) >= needed,
  );
  return [
    ...(unshared.length > 0
      ? [`Sem as transações de ${banksOf(unshared)}, não dá para prever as contas e os recebimentos de lá.`]
      : []),
    ...(recent.length > 0
      ? [`Ainda não temos três meses de histórico de ${banksOf(recent)} para reconhecer o que se repete.`]
      : []),
    ...cards.flatMap(cardCaveats),
  ];
}
