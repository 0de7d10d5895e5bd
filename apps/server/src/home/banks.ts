import { formatDay, saoPauloDay } from '@pfa/core/calendar';
import { ascending, minBy } from '@pfa/core/collections';
import type { BankNotice, Home, HomeAccount } from '@pfa/core/contracts/home';
import { and, eq, inArray } from 'drizzle-orm';
import { consents } from '../db/schema/index.ts';
import type { UserScope } from '../db/scope.ts';
import { after, DAY_MS } from '../time.ts';

const EXPIRY_NOTICE_DAYS = 15;

function linkedConsents({ tx, userId }: UserScope) {
  const { institutionId, institutionName, status, scopes, expiresAt, lastSyncAt, lastSyncError, syncDueAt } =
    consents;
  return tx
    .select({
      institutionId,
      institutionName,
      status,
      scopes,
      expiresAt,
      lastSyncAt,
      lastSyncError,
      syncDueAt,
    })
    .from(consents)
    .where(and(eq(consents.userId, userId), inArray(status, ['active', 'expired'])));
}

type Consent = Awaited<ReturnType<typeof linkedConsents>>[number];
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

const isReplaced = (expired: Consent, active: Consent[]): boolean =>
  expired.scopes.every((scope) =>
    active.some((each) => each.institutionId === expired.institutionId && each.scopes.includes(scope)),
  );

function noticesOf(
  all: Consent[],
  active: Consent[],
  accounts: HomeAccount[],
  { now, today }: UserScope,
): BankNotice[] {
  const soon = after(now, EXPIRY_NOTICE_DAYS * DAY_MS);
  const notices = [
    ...all
      .filter((consent) => consent.status === 'expired' && !isReplaced(consent, active))
      .map((consent) =>
        notice('expired', consent, 'a autorização venceu, e o banco está fora do saldo e da projeção.'),
      ),
    ...accounts
      .filter(({ balanceCents }) => balanceCents === null)
      .map((account) =>
        notice('no-balance', account, `o saldo de ${account.name} não foi informado e está fora do total.`),
      ),
    ...active.flatMap((consent) =>
      consent.lastSyncError ? [notice('sync-problem', consent, consent.lastSyncError)] : [],
    ),
    ...active.flatMap(({ expiresAt, ...bank }) =>
      expiresAt && expiresAt <= soon
        ? [notice('expiring', bank, `a autorização vence em ${formatDay(saoPauloDay(expiresAt), today)}.`)]
        : [],
    ),
  ];
  return [...new Map(notices.map((each) => [each.text, each])).values()];
}

/** How fresh and how complete the figures are. */
export async function readBankStatus(
  scope: UserScope,
  accounts: HomeAccount[],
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
    notices: noticesOf(all, active, accounts, scope),
  };
}
