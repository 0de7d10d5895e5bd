import { formatDay, saoPauloDay } from '@pfa/core/calendar';
import { ascending, minBy } from '@pfa/core/collections';
import type { BankNotice, Home } from '@pfa/core/contracts/home';
import { and, eq, inArray } from 'drizzle-orm';
import { isExpiringSoon } from '../consents/stored.ts';
import { prepared, THE_USER } from '../db/prepared.ts';
import { consents } from '../db/schema/index.ts';
import type { UserScope } from '../db/scope.ts';
import { after, DAY_MS } from '../time.ts';
import type { HomeFigures } from '../projection/homeFigures.ts';

const linkedConsents = prepared((tx) => {
  const { institutionId, institutionName, status, expiresAt, lastSyncAt, lastSyncError, syncDueAt } =
    consents;
  return tx
    .select({
      institutionId,
      institutionName,
      status,
      expiresAt,
      lastSyncAt,
      lastSyncError,
      syncDueAt,
    })
    .from(consents)
    .where(and(eq(consents.userId, THE_USER), inArray(status, ['active', 'expired'])));
});

type Consent = Awaited<ReturnType<typeof linkedConsents>>[number];
type Held = Pick<HomeFigures, 'accounts' | 'problems'>;
type Bank = Pick<BankNotice, 'institutionId' | 'institutionName'>;

const notice = (
  kind: BankNotice['kind'],
  { institutionId, institutionName }: Bank,
  text: string,
): BankNotice => ({
  kind,
  institutionId,
  institutionName,
  text: `${institutionName}: ${text}`,
});

function noticesOf(all: Consent[], { accounts, problems }: Held, { now, today }: UserScope): BankNotice[] {
  const active = all.filter(({ status }) => status === 'active');
  const isInUse = ({ institutionId }: Bank) =>
    active.some((consent) => consent.institutionId === institutionId);
  const expiredText = (bank: Bank) =>
    isInUse(bank)
      ? 'uma autorização venceu, e o que só ela cobria está fora do saldo e da projeção.'
      : 'a autorização venceu, e o banco está fora do saldo e da projeção.';
  const notices = [
    ...all
      .filter(({ status }) => status === 'expired')
      .map((consent) => notice('expired', consent, expiredText(consent))),
    ...accounts
      .filter(({ balanceCents }) => balanceCents === null)
      .map((account) =>
        notice('no-balance', account, `o saldo de ${account.name} não foi informado e está fora do total.`),
      ),
    ...active.flatMap((consent) =>
      consent.lastSyncError ? [notice('sync-problem', consent, consent.lastSyncError)] : [],
    ),
    ...problems
      .filter(isInUse)
      .map((account) => notice('sync-problem', account, `${account.name}. ${account.problem}`)),
    ...all.flatMap((consent) =>
      consent.expiresAt && isExpiringSoon(consent, now)
        ? [
            notice(
              'expiring',
              consent,
              `a autorização vence em ${formatDay(saoPauloDay(consent.expiresAt), today)}.`,
            ),
          ]
        : [],
    ),
  ];
  return [...new Map(notices.map((each) => [each.text, each])).values()];
}

/** How fresh and how complete the figures are. */
export async function readBankStatus(
  scope: UserScope,
  held: Held,
): Promise<Pick<Home, 'linked' | 'syncedAt' | 'stale' | 'syncing' | 'notices'>> {
  const all = (await linkedConsents(scope)).sort(ascending(({ institutionName }) => institutionName));
  const active = all.filter(({ status }) => status === 'active');
  const oldest = minBy(
    active.flatMap(({ lastSyncAt }) => lastSyncAt ?? []),
    (instant) => instant.getTime(),
  );
  return {
    linked: all.length > 0,
    syncedAt: oldest?.toISOString() ?? null,
    stale: oldest !== undefined && after(oldest, DAY_MS) < scope.now,
    syncing: active.some(
      ({ syncDueAt, lastSyncError }) => syncDueAt !== null && syncDueAt <= scope.now && !lastSyncError,
    ),
    notices: noticesOf(all, held, scope),
  };
}
