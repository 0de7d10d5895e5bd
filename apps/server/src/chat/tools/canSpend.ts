import { monthName, periodOfMonth, type Day } from '@pfa/core/calendar';
import { minBy } from '@pfa/core/collections';
import type { Projection } from '@pfa/core/contracts/projection';
import type { CardState } from '@pfa/core/ledger';
import { sumCents } from '@pfa/core/money';
import { withPurchase, type Outlook, type PurchaseEffect } from '@pfa/core/projection';
import type { CallOf } from '../calls.ts';
import { inAccount } from '../wording/names.ts';
import { dayWords, onDay, oneDay } from '../wording/periods.ts';
import { say, sentences, type Said } from '../wording/say.ts';
import { knownProjection, projectionCaveats } from './projection.ts';
import { NoData, type Tool } from './tool.ts';

function freeToSpend({ freeToSpend: free }: Projection, today: Day): Said {
  const period = { from: today, to: free.until };
  const isLastDay = free.until === today;
  const until = `${isLastDay ? 'hoje' : `até ${dayWords(free.until, today)}`}${free.nextIncome ? ', véspera da próxima entrada' : ''}`;
  if (free.totalCents < 0) {
    return say`Melhor segurar: faltam ${{ label: 'Falta para as contas', cents: -free.totalCents, period }} para as contas que vencem ${until}.`;
  }
  const [total, daily] = [
    { label: 'Livre para gastar', cents: free.totalCents, period },
    { label: 'Livre por dia', cents: free.perDayCents, period },
  ];
  return sentences(
    say`Você tem ${total} livres ${until}, já descontadas as contas previstas.`,
    !isLastDay && say`Dá ${daily} por dia.`,
  );
}

/** The card that was named; for instalments with none named, the one with the most room. */
function cardFor(
  { accountIds, instalments = 1 }: CallOf<'can-spend'>,
  { cards }: Outlook,
): CardState | undefined {
  const candidates = cards.filter(
    ({ account }) => account.active && (accountIds?.includes(account.id) ?? instalments > 1),
  );
  return minBy(candidates, ({ account }) => -(account.availableLimitCents ?? 0));
}

function verdictOn(effect: PurchaseEffect, before: Projection, { recurring }: Outlook): string {
  if (effect.fitsCardLimit === false) return 'Não cabe no limite do cartão.';
  if (effect.projectionCents < 0 || effect.lowest.cents < 0) return 'Melhor não: seu saldo ficaria negativo.';
  const monthEnd = effect.likelyCents ?? effect.projectionCents;
  if (monthEnd < 0) return 'Fica apertado: com os gastos do dia a dia, o mês deve fechar no vermelho.';
  if (effect.thisMonthCents > Math.max(0, before.freeToSpend.totalCents)) {
    return 'Só cabe mexendo nas reservas ou no próximo pagamento: passa do que está livre na conta.';
  }
  if (before.warning?.kind === 'account-below-zero') return 'Melhor esperar: já falta dinheiro em uma conta.';
  const income = sumCents(recurring, ({ kind, cents }) => (kind === 'income' ? cents : 0));
  const unpaid = sumCents(effect.payments, ({ cents }) => cents) - effect.thisMonthCents;
  if (unpaid > 0 && monthEnd + income + effect.nextMonthCents < 0)
    return 'Cabe neste mês, mas aperta o próximo.';
  return 'Pelas minhas contas, cabe.';
}

function consequences(effect: PurchaseEffect, before: Projection, today: Day): Said {
  const period = oneDay(before.monthEnd);
  const after = { label: 'Fim do mês com a compra', cents: effect.projectionCents, period, bar: true };
  const without = { label: 'Fim do mês sem a compra', cents: before.cents, period, bar: true };
  const likely = effect.likelyCents !== null && {
    label: 'Provável com a compra',
    cents: effect.likelyCents,
    period,
  };
  const lowest = {
    label: 'Saldo mais baixo com a compra',
    cents: effect.lowest.cents,
    period: oneDay(effect.lowest.day),
  };
  const { month } = before.nextMonth;
  const committed = {
    label: `Compromissos de ${monthName(month)}`,
    cents: -effect.nextMonthCents,
    period: periodOfMonth(month),
  };
  return sentences(
    effect.thisMonthCents > 0
      ? say`a estimativa para o fim do mês passa de ${without} para ${after}.`
      : say`nada sai neste mês, e a estimativa segue em ${after}.`,
    likely && say`Contando o dia a dia, o provável é fechar com ${likely}.`,
    lowest.cents < 0 && say`O saldo chegaria a ${lowest} ${onDay(effect.lowest.day, today)}.`,
    effect.nextMonthCents !== before.nextMonth.cents &&
      say`Os compromissos de ${monthName(month)} sobem para ${committed}.`,
  );
}

function purchaseAdvice(
  call: CallOf<'can-spend'>,
  cents: number,
  before: Projection,
  outlook: Outlook,
): Said {
  const { today } = outlook;
  const { instalments = 1 } = call;
  const card = cardFor(call, outlook);
  const effect = withPurchase(outlook, { cents, instalments, cardAccountId: card?.account.id });
  if (!effect) throw new NoData('Não consigo simular essa compra com os dados que tenho.');
  const [first] = effect.payments;
  const price = { label: 'Valor que você informou', cents, period: oneDay(today) };
  const terms =
    instalments > 1 && first
      ? say` em ${instalments} vezes de ${{ label: 'Parcela', cents: first.cents, period: oneDay(first.day) }} sem juros`
      : !card && ' à vista';
  return sentences(
    verdictOn(effect, before, outlook),
    say`Gastando ${price}${terms}${card && ` ${inAccount(card.account)}`},`,
    consequences(effect, before, today),
  );
}

export const canSpend: Tool<'can-spend'> = async (call, facts) => {
  const projection = await knownProjection(facts);
  return {
    said:
      call.cents === undefined
        ? freeToSpend(projection, facts.today)
        : purchaseAdvice(call, call.cents, projection, await facts.outlook()),
    caveats: projectionCaveats(projection, facts),
    followUps: ['O que ainda falta pagar este mês?', 'Onde posso economizar?'],
  };
};
