import { currentBill } from '@pfa/core/bills';
import { earlierOf, laterOf, monthOf, type Day } from '@pfa/core/calendar';
import type { Bill, CardState } from '@pfa/core/ledger';
import { sumCents } from '@pfa/core/money';
import type { CallOf } from '../calls.ts';
import { billFigure, chosenCards } from '../facts/cards.ts';
import { accountName, ofAccount } from '../wording/names.ts';
import { monthWords, onDay } from '../wording/periods.ts';
import { bullets, lines, say, sentences, type Said } from '../wording/say.ts';
import { cardLimits } from './cardLimits.ts';
import { NoData, type Tool } from './tool.ts';

const STILL_OPEN = 'Até a fatura fechar, o valor é parcial e as datas são previstas.';

interface CardBill {
  card: CardState;
  bill: Bill;
}

function billAskedAbout(
  card: CardState,
  { about, which, dueMonth }: CallOf<'bill'>,
): Bill | null | undefined {
  if (dueMonth) {
    const bills = [...card.closedBills, card.openBill, ...card.futureBills];
    return bills.find((bill) => bill?.dueDate && monthOf(bill.dueDate) === dueMonth);
  }
  if (which === 'last-closed') return card.closedBills[0];
  const wantsOpen = which === 'open' || about === 'closing-date' || (which === 'next' && about === 'amount');
  return wantsOpen ? card.openBill : currentBill(card);
}

function dateWords(event: 'due' | 'closing', bill: Bill, today: Day): string | null {
  const [day, past, coming] =
    event === 'due' ? [bill.dueDate, 'venceu', 'vence'] : [bill.closingDate, 'fechou', 'fecha'];
  return day && `${day < today ? past : coming} ${onDay(day, today)}`;
}

function standing({ card, bill }: CardBill, today: Day): Said | null {
  const { status, remainingCents, totalCents, estimated } = bill;
  if (status === 'paid') return say`Já está paga.`;
  if (status === 'future') return say`São só as parcelas já assumidas.`;
  if (status === 'open') return null;
  if (remainingCents === 0) return say`O que faltava pagar passou para a fatura seguinte.`;
  if (remainingCents === totalCents) {
    return say`Já fechou${estimated && ' (valor calculado pelas compras)'} e ainda não vi o pagamento.`;
  }
  const { label, period } = billFigure(card, bill, today);
  return say`Já fechou, e falta pagar ${{ label: `${label}, a pagar`, cents: remainingCents, period }}.`;
}

function describeBill(item: CardBill, about: CallOf<'bill'>['about'], today: Day): Said {
  const { card, bill } = item;
  const subject = `A fatura ${bill.status === 'open' ? 'aberta ' : ''}${ofAccount(card.account)}`;
  const amount = say`${bill.status === 'open' || bill.status === 'future' ? 'está em' : bill.status === 'paid' ? 'foi de' : 'é de'} ${billFigure(card, bill, today)}`;
  const date = dateWords(about === 'closing-date' ? 'closing' : 'due', bill, today);
  if (!date) return sentences(say`${subject} ${amount}.`, 'O banco ainda não informou a data.');
  const facts = about === 'amount' ? say`${amount} e ${date}` : say`${date} e ${amount}`;
  return sentences(say`${subject} ${facts}.`, standing(item, today));
}

function sumOfBills(items: CardBill[], today: Day): Said {
  const days = items.map(({ bill }) => bill.dueDate ?? today);
  const period = { from: days.reduce(earlierOf), to: days.reduce(laterOf) };
  return say`Suas faturas somam ${{ label: 'Faturas', cents: sumCents(items, ({ bill }) => bill.totalCents), period }}.`;
}

function missingBill(
  { account, openBill }: CardState,
  { dueMonth, which }: CallOf<'bill'>,
  today: Day,
): string {
  if (dueMonth)
    return `${accountName(account)}: não tenho fatura com vencimento em ${monthWords(dueMonth, today)}.`;
  if (openBill || which === 'last-closed') return `${accountName(account)}: ainda não há fatura fechada.`;
  return `${accountName(account)}: não vejo a fatura aberta, porque as transações não foram compartilhadas.`;
}

export const bill: Tool<'bill'> = async (call, facts) => {
  const { today } = facts;
  const { cards, caveats } = await chosenCards(facts, call.accountIds);
  const { about } = call;
  if (about === 'limit' || about === 'limit-used' || about === 'limit-total') {
    return cardLimits(cards, about, today, caveats);
  }

  const asked = cards.map((card) => ({ card, bill: billAskedAbout(card, call) }));
  const found = asked.filter((item): item is CardBill => Boolean(item.bill));
  const missing = asked.filter((item) => !item.bill).map(({ card }) => missingBill(card, call, today));
  if (found.length === 0) throw new NoData(lines(...missing));

  const described = found.map((item) => describeBill(item, about, today));
  return {
    said:
      found.length === 1
        ? lines(...described)
        : lines(about === 'amount' && sumOfBills(found, today), bullets(described)),
    caveats: [
      ...found.flatMap((item) => (item.bill.status === 'open' ? STILL_OPEN : [])),
      ...missing,
      ...caveats,
    ],
    followUps: ['A fatura está mais alta que o normal?', 'Quanto tenho de limite?'],
  };
};
