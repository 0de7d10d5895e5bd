import { daysBetween, formatMoment, saoPauloDay, type Period } from '@pfa/core/calendar';
import { groupBy } from '@pfa/core/collections';
import type { LedgerAccount } from '@pfa/core/ledger';
import { joinList } from '@pfa/core/text';
import { accountName } from '../wording/names.ts';
import { dayWords } from '../wording/periods.ts';
import type { Facts } from './index.ts';

const FRESH_MS = 24 * 3_600_000;

/** One sentence per distinct remark. It names the accounts, or their banks when it holds for all of a bank's. */
function remarks(
  { accounts: all }: Facts,
  accounts: LedgerAccount[],
  remarkOn: (account: LedgerAccount) => string | null,
): string[] {
  return [...groupBy(accounts, remarkOn)].flatMap(([remark, affected]) => {
    if (remark === null) return [];
    const wholeBank = ({ institutionId }: LedgerAccount) =>
      all.every((account) => account.institutionId !== institutionId || affected.includes(account));
    const names = affected.map((account) =>
      wholeBank(account) ? account.institutionName : accountName(account),
    );
    return `${joinList([...new Set(names)])}: ${remark}`;
  });
}

function staleness({ syncedAt }: LedgerAccount, { scope: { now } }: Facts): string | null {
  const synced = new Date(syncedAt);
  return now.getTime() - synced.getTime() > FRESH_MS
    ? `a última atualização foi ${formatMoment(synced, now)}; o que veio depois não está aqui.`
    : null;
}

/** For a figure about the present: a balance, a bill, a limit. */
export function presentCaveats(facts: Facts, accounts: LedgerAccount[]): string[] {
  return remarks(facts, accounts, (account) =>
    account.active ? staleness(account, facts) : 'a conexão expirou e ficou de fora. Renove em Conexões.',
  );
}

function missingEnd(account: LedgerAccount, period: Period, facts: Facts): string | null {
  const { coverage, active, syncedAt } = account;
  if (!coverage) return 'as transações não foram compartilhadas e ficaram de fora.';
  const until = `só tenho transações até ${dayWords(coverage.to, facts.today)}.`;
  if (!active) return coverage.to < period.to ? `a conexão expirou, e ${until}` : null;
  const stale = period.to >= saoPauloDay(new Date(syncedAt)) ? staleness(account, facts) : null;
  // A day behind is the ordinary wait for the daily sync, unless that day is all that was asked.
  const behind =
    coverage.to < period.to && (coverage.to < period.from || daysBetween(coverage.to, period.to) > 1);
  return stale ?? (behind ? until : null);
}

/** For a figure about the transactions of a period. */
export function periodCaveats(facts: Facts, accounts: LedgerAccount[], period: Period): string[] {
  return [
    ...remarks(facts, accounts, ({ coverage }) =>
      coverage && coverage.from > period.from
        ? `só tenho transações a partir de ${dayWords(coverage.from, facts.today)}.`
        : null,
    ),
    ...remarks(facts, accounts, (account) => missingEnd(account, period, facts)),
    ...remarks(facts, accounts, ({ problem }) => problem),
  ];
}
