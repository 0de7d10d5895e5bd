import { ascending } from '@pfa/core/collections';
import { sumCents } from '@pfa/core/money';
import type { Outlook } from '@pfa/core/projection';
import { countOf, joinList } from '@pfa/core/text';
import { presentCaveats } from '../facts/caveats.ts';
import { keepAbout } from '../facts/rows.ts';
import { phrase, sharingAccounts } from '../facts/slice.ts';
import { accountName, inAccounts, merchantName, subjectNames } from '../wording/names.ts';
import { oneDay } from '../wording/periods.ts';
import { lines, say, shortList } from '../wording/say.ts';
import type { Tool } from './tool.ts';

/** What is still being paid in instalments, on cards and on accounts. */
function openPlans({ cards, recurring }: Outlook) {
  const onCards = cards.flatMap(({ account, plans }) =>
    plans.map((plan) => ({ ...plan, accountId: account.id })),
  );
  const onAccounts = recurring.flatMap(({ label, cents, remainingCount, accountId, selection, onCard }) => {
    if (remainingCount === null || onCard || cents >= 0) return [];
    const amounts = { instalmentCents: -cents, remainingCount, remainingCents: -cents * remainingCount };
    return { merchant: label, accountId, rowIds: selection.rowIds, ...amounts };
  });
  return [...onCards, ...onAccounts]
    .filter(({ remainingCount }) => remainingCount > 0)
    .sort(ascending(({ remainingCents }) => -remainingCents));
}

export const instalments: Tool<'instalments'> = async ({ include, accountIds }, facts) => {
  const accounts = sharingAccounts(facts, accountIds);
  const chosen = openPlans(await facts.outlook()).filter(({ accountId }) =>
    accounts.some(({ id }) => id === accountId),
  );
  const plans = await keepAbout(facts, include, chosen, ({ rowIds }) => rowIds);
  const caveats = [
    ...presentCaveats(facts, accounts),
    ...accounts
      .filter(({ coverage }) => !coverage)
      .map((account) => `${accountName(account)}: as transações não foram compartilhadas.`),
  ];
  const where = [
    include ? `de ${joinList(subjectNames(include))}` : '',
    accountIds ? inAccounts(accounts, facts.accounts) : '',
  ];
  if (plans.length === 0) {
    return {
      kind: include ? 'no-data' : 'answer',
      said: say`Não encontrei ${phrase('parcelas a pagar', ...where)}.`,
      caveats,
    };
  }

  const period = oneDay(facts.today);
  const sum = {
    label: 'Parcelas a pagar',
    cents: sumCents(plans, ({ remainingCents }) => remainingCents),
    period,
  };
  const items = plans.map(({ merchant, remainingCount, remainingCents, instalmentCents }) => {
    const name = merchantName(merchant);
    const each = { label: `${name}, parcela`, cents: instalmentCents, period };
    const left = { label: `${name}, a pagar`, cents: remainingCents, period, bar: true };
    return say`${name}: ${countOf(remainingCount, 'parcela')} de ${each}${plans.length > 1 && say`, ao todo ${left}`}`;
  });
  const onCard = plans.some((plan) => 'description' in plan);
  return {
    said: lines(
      say`Faltam ${sum} ${phrase('em parcelas', ...where)}${onCard && ', contando a fatura aberta'}:`,
      shortList(items),
    ),
    caveats,
    followUps: ['Quanto está a fatura?', 'Quais são minhas contas fixas?'],
  };
};
