import type { Consent } from '@pfa/core/contracts/consents';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import { consents, queuedRevocations } from '../db/schema/index.ts';
import type { UserScope } from '../db/scope.ts';
import { notFound } from '../http/apiError.ts';
import { after, DAY_MS } from '../time.ts';

export type StoredConsent = typeof consents.$inferSelect;

const WARNING_DAYS = 15;

export const isPending = ({ status }: StoredConsent) => status === 'pending';
export const isActive = ({ status }: StoredConsent) => status === 'active';
/** The bank may still honour it. */
export const isLive = (consent: StoredConsent) => isPending(consent) || isActive(consent);

/** The CPF can be corrected until a bank has accepted it. */
export const locksCpf = ({ grantedAt }: StoredConsent | Consent) => grantedAt !== null;

export const withStatus = (consentId: string, status: StoredConsent['status']) =>
  and(eq(consents.id, consentId), eq(consents.status, status));

export async function findConsent({ tx }: UserScope, consentId: string): Promise<StoredConsent | undefined> {
  const [consent] = await tx.select().from(consents).where(eq(consents.id, consentId));
  return consent;
}

export async function requireConsent(scope: UserScope, consentId: string): Promise<StoredConsent> {
  const consent = await findConsent(scope, consentId);
  if (!consent) throw notFound();
  return consent;
}

export const isExpiringSoon = (
  { status, expiresAt }: Pick<StoredConsent, 'status' | 'expiresAt'>,
  now: Date,
): boolean => status === 'active' && expiresAt !== null && expiresAt <= after(now, WARNING_DAYS * DAY_MS);

function describe(consent: StoredConsent, isQueued: boolean, now: Date): Consent {
  const { id, institutionId, institutionName, scopes, status, expiresAt, lastSyncError, endReason } = consent;
  return {
    id,
    institutionId,
    institutionName,
    scopes,
    status,
    createdAt: consent.createdAt.toISOString(),
    grantedAt: consent.grantedAt?.toISOString() ?? null,
    expiresAt: expiresAt?.toISOString() ?? null,
    expiringSoon: isExpiringSoon(consent, now),
    lastSyncAt: consent.lastSyncAt?.toISOString() ?? null,
    lastSyncError,
    endReason,
    revocationPending: isQueued && status !== 'expired',
  };
}

export async function listConsents({ tx, userId, now }: UserScope, only?: SQL): Promise<Consent[]> {
  const rows = await tx
    .select({ consent: consents, queued: queuedRevocations.consentId })
    .from(consents)
    .leftJoin(queuedRevocations, eq(queuedRevocations.consentId, consents.id))
    .where(and(eq(consents.userId, userId), only))
    .orderBy(desc(consents.createdAt));
  return rows.map(({ consent, queued }) => describe(consent, queued !== null, now));
}

export async function showConsent(scope: UserScope, consentId: string): Promise<Consent> {
  const [consent] = await listConsents(scope, eq(consents.id, consentId));
  if (!consent) throw notFound();
  return consent;
}
