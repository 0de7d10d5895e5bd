import { saoPauloDay } from '@pfa/core/calendar';
import { countOf } from '@pfa/core/text';
import { and, eq, lte, sql } from 'drizzle-orm';
import {
  failFirstSync,
  openConsent,
  retireReplacedConsents,
  withStatus,
  type StoredConsent,
} from '../consents/index.ts';
import { accounts, consents, syncMarks } from '../db/schema/index.ts';
import type { UserScope } from '../db/scope.ts';
import { storeSnapshots } from '../ledger/index.ts';
import { BankError } from '../open-finance/index.ts';
import type { Services } from '../services.ts';
import type { SyncKind } from './callCaps.ts';
import { callMeter } from './callMeter.ts';
import { readBank, type BankReading, type KnownAccount } from './readBank.ts';
import { nextDailySync, nextRetry } from './schedule.ts';

const isActive = (consentId: string) => withStatus(consentId, 'active');

const knownAccounts = ({ tx, userId }: UserScope, institutionId: string): Promise<KnownAccount[]> =>
  tx
    .select({
      account: { externalId: accounts.externalId, type: accounts.type, name: accounts.name },
      marks: syncMarks.marks,
    })
    .from(accounts)
    .leftJoin(syncMarks, eq(syncMarks.accountId, accounts.id))
    .where(and(eq(accounts.userId, userId), eq(accounts.institutionId, institutionId)));

/** Stores nothing if the consent ended while the bank was being read. */
async function land(scope: UserScope, consent: StoredConsent, reading: BankReading): Promise<void> {
  const { tx, userId, now } = scope;
  const lastSyncError =
    reading.unlisted > 0
      ? `O banco ainda não enviou ${countOf(reading.unlisted, 'conta autorizada', 'contas autorizadas')}.`
      : null;
  const stillActive = await tx
    .update(consents)
    .set({ lastSyncAt: now, lastSyncError, syncDueAt: nextDailySync(consent.id, now) })
    .where(isActive(consent.id))
    .returning({ id: consents.id });
  if (stillActive.length === 0) return;

  const snapshots = reading.accounts.map(({ snapshot }) => snapshot);
  const accountIds = await storeSnapshots(scope, consent, snapshots);
  const marked = reading.accounts.flatMap(({ snapshot, marks }) => {
    const accountId = accountIds.get(snapshot);
    return accountId ? [{ accountId, userId, marks }] : [];
  });
  if (marked.length === 0) return;
  await tx
    .insert(syncMarks)
    .values(marked)
    .onConflictDoUpdate({ target: syncMarks.accountId, set: { marks: sql`excluded.marks` } });
}

/** After this many new rows the planner's statistics are stale, and reads several times slower. */
const ROWS_THAT_SHIFT_PLANS = 2000;

const rowsIn = ({ accounts }: BankReading) =>
  accounts.flatMap(({ snapshot }) => snapshot.batches).reduce((count, { rows }) => count + rows.length, 0);

async function attempt(services: Services, consent: StoredConsent, kind: SyncKind): Promise<void> {
  const { id, userId, institutionId } = consent;
  const reader = await openConsent(services, userId, id);
  if (!reader) return;
  const known = await services.read(userId, (scope) => knownAccounts(scope, institutionId));
  const meter = callMeter(services, userId, institutionId, kind);
  const visit = { consentId: id, reader, meter, today: saoPauloDay(services.now()) };
  const reading = await readBank(visit, known, !consent.lastSyncAt);
  await services.write(userId, (scope) => land(scope, consent, reading));
  if (!consent.lastSyncAt && rowsIn(reading) >= ROWS_THAT_SHIFT_PLANS) await services.engine.maintain();
}

/** Says why, and waits before the next try. A first sync has no next try: its link fails. */
async function putOff(
  services: Services,
  { id, userId, lastSyncAt }: StoredConsent,
  cause: string,
): Promise<void> {
  if (!lastSyncAt) return failFirstSync(services, userId, id, cause);
  await services.write(userId, ({ tx, now }) =>
    tx
      .update(consents)
      .set({ lastSyncError: cause, syncDueAt: nextRetry(id, lastSyncAt, now) })
      .where(isActive(id)),
  );
}

async function recordBankFault(services: Services, consent: StoredConsent, fault: BankError): Promise<void> {
  services.log.warn({ consentId: consent.id, fault: fault.code }, 'sync failed');
  // These two may mean that the consent has ended, which opening it again finds out and applies.
  if (['unauthorised', 'over-granted'].includes(fault.code))
    await openConsent(services, consent.userId, consent.id).catch(() => null);
  await putOff(services, consent, fault.message);
}

const OUR_FAULT = 'Não conseguimos guardar os dados por uma falha do nosso lado';

/** It may be a hiccup, so the sync stays owed once. Tried at every sweep, it would use up the bank's monthly caps. */
async function recordOurFault(services: Services, consent: StoredConsent): Promise<void> {
  if (consent.lastSyncError === OUR_FAULT) return putOff(services, consent, OUR_FAULT);
  await services.write(consent.userId, ({ tx }) =>
    tx.update(consents).set({ lastSyncError: OUR_FAULT }).where(isActive(consent.id)),
  );
}

/** Syncs a consent whose sync is owed, unless another process is doing so. */
export async function syncIfDue(services: Services, consentId: string, kind: SyncKind): Promise<void> {
  await services.engine.tryExclusive(`sync ${consentId}`, async () => {
    const [consent] = await services.unscoped
      .select()
      .from(consents)
      .where(and(isActive(consentId), lte(consents.syncDueAt, services.now())));
    if (!consent) return;
    try {
      await attempt(services, consent, kind);
    } catch (error) {
      if (error instanceof BankError) return recordBankFault(services, consent, error);
      // The database itself may be what failed.
      await recordOurFault(services, consent).catch(() => {});
      throw error;
    }
    await retireReplacedConsents(services, consent.userId, consentId);
  });
}
