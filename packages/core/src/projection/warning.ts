import { formatDay, lastDayOf, monthOf, type Day } from '../calendar/index.ts';
import { minBy } from '../collections/index.ts';
import type { Likely, ProjectionWarning } from '../contracts/projection.ts';
import { formatMoney } from '../money/index.ts';
import { dailyBalances, type AccountFlow } from './accountFlows.ts';
import { accountLabel, type CountedAccount } from './movements.ts';

function belowZero(account: CountedAccount, allFlows: AccountFlow[], today: Day): ProjectionWarning[] {
  const kind = 'account-below-zero';
  const name = accountLabel(account);
  if (account.balanceCents < 0) {
    return [
      {
        kind,
        day: today,
        text: `${name}: o saldo já está negativo, em ${formatMoney(account.balanceCents)}.`,
      },
    ];
  }
  const flows = allFlows.filter(({ accountId }) => accountId === account.id);
  const first = dailyBalances(account.balanceCents, flows).find(({ cents }) => cents < 0);
  const cause = minBy(
    flows.filter(({ day }) => day === first?.day),
    ({ cents }) => cents,
  );
  if (!first || !cause) return [];
  const when = first.day === today ? 'hoje' : `em ${formatDay(first.day, today)}`;
  const text = `${name}: o saldo deve cair para ${formatMoney(first.cents)} ${when}, com ${cause.item.label} (${formatMoney(-cause.cents)}).`;
  return [{ kind, day: first.day, text }];
}

/** The one thing worth warning of this month, if any. */
export function warningOf(
  accounts: CountedAccount[],
  flows: AccountFlow[],
  likely: Likely | null,
  today: Day,
): ProjectionWarning | null {
  const monthEnd = lastDayOf(monthOf(today));
  const thisMonth = flows.filter(({ day }) => day <= monthEnd);
  const overdrafts = accounts
    .filter(({ type }) => type === 'checking')
    .flatMap((account) => belowZero(account, thisMonth, today));
  const first = minBy(overdrafts, ({ day, text }) => day + text);
  if (first || !likely || likely.cents >= 0) return first ?? null;
  return {
    kind: 'likely-below-zero',
    day: monthEnd,
    text: `Com os gastos de costume do dia a dia, o mês deve fechar negativo, perto de ${formatMoney(likely.cents)}.`,
  };
}
