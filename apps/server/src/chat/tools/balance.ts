import type { LedgerAccount } from '@pfa/core/ledger';
import { sumCents } from '@pfa/core/money';
import { presentCaveats } from '../facts/caveats.ts';
import { chosenAccounts } from '../facts/index.ts';
import { accountName, inAccounts, isCard } from '../wording/names.ts';
import { oneDay } from '../wording/periods.ts';
import { bullets, lines, say, sentences } from '../wording/say.ts';
import { bill } from './bill.ts';
import { NoData, type Tool } from './tool.ts';

const isKnown = (account: LedgerAccount): account is LedgerAccount & { balanceCents: number } =>
  account.active && account.balanceCents !== null;

export const balance: Tool<'balance'> = ({ accountIds }, facts) => {
  const chosen = chosenAccounts(facts, accountIds);
  if (accountIds && chosen.every(isCard)) return bill({ tool: 'bill', about: 'limit', accountIds }, facts);

  const accounts = chosen.filter((account) => !isCard(account));
  const known = accounts.filter(isKnown);
  const caveats = [
    ...presentCaveats(facts, accounts),
    ...accounts
      .filter(({ active, balanceCents }) => active && balanceCents === null)
      .map((account) => `${accountName(account)}: o banco não informou o saldo.`),
  ];
  if (known.length === 0) {
    throw new NoData(sentences('Não tenho o saldo de nenhuma conta conectada.', ...caveats));
  }

  const period = oneDay(facts.today);
  const parts = known.map((account) => ({
    label: accountName(account),
    cents: account.balanceCents,
    period,
  }));
  const place = accountIds || known.length === 1 ? inAccounts(known, facts.accounts) : 'somando as contas';
  const sum = { label: `Saldo ${place}`, cents: sumCents(parts, ({ cents }) => cents), period };
  return {
    said: lines(
      say`Seu saldo hoje, ${place}, ${sum.cents < 0 ? 'está negativo:' : 'é de'} ${sum}.`,
      parts.length > 1 && bullets(parts.map((part) => say`${part.label}: ${part}`)),
    ),
    caveats,
    followUps: ['Quanto vou ter no fim do mês?', 'Quanto ainda posso gastar?'],
  };
};
