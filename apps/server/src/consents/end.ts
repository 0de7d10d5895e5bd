import { eq, inArray } from 'drizzle-orm';
import { bankReads, consents } from '../db/schema/index.ts';
import type { UserScope } from '../db/scope.ts';
import { rebuildLedger, releaseConsent } from '../ledger/index.ts';
import { BankError } from '../open-finance/index.ts';
import type { Services } from '../services.ts';
import { queueRevocations, tellBanks } from './revocationQueue.ts';
import { findConsent, isActive, isLive, isPending, requireConsent, type StoredConsent } from './stored.ts';

export interface Ending {
  status: 'failed' | 'expired' | 'revoked';
  endReason: string | null;
}

export const failure = (endReason: string): Ending => ({ status: 'failed', endReason });
export const EXPIRY: Ending = { status: 'expired', endReason: null };
export const ABANDONED = failure('A autorização não foi concluída na instituição');

/** Any ending drops the secrets. Only expiry keeps the data. */
async function applyEnding(scope: UserScope, consent: StoredConsent, ending: Ending): Promise<void> {
  const { tx, now } = scope;
  const endedEarly = ending.status === 'expired' && (consent.expiresAt ?? now) >= now;
  await tx
    .update(consents)
    .set({
      ...ending,
      ...(endedEarly && { expiresAt: now }),
      handOffSealed: null,
      refreshTokenSealed: null,
      syncDueAt: null,
      lastSyncError: null,
    })
    .where(eq(consents.id, consent.id));
  if (!consent.grantedAt) return;
  if (ending.status === 'expired') return void (await rebuildLedger(scope));
  await tx.delete(bankReads).where(eq(bankReads.consentId, consent.id));
  await releaseConsent(scope, consent.id);
}

/** Ends a consent here and queues its revocation, if it is still in a state to which the ending `applies`. */
export async function endHere(
  scope: UserScope,
  consentId: string,
  ending: Ending,
  applies: (consent: StoredConsent) => boolean,
): Promise<boolean> {
  const consent = await findConsent(scope, consentId);
  if (!consent || !applies(consent)) return false;
  await queueRevocations(scope, [consent]);
  await applyEnding(scope, consent, ending);
  return true;
}

/** Ends a consent here, and then at the bank. */
export async function endConsent(
  services: Services,
  { id, userId }: Pick<StoredConsent, 'id' | 'userId'>,
  ending: Ending,
  applies: (consent: StoredConsent) => boolean,
): Promise<void> {
  const ended = await services.write(userId, (scope) => endHere(scope, id, ending, applies));
  if (ended) await tellBanks(services, [id]);
}

/** The user's own revocation: the bank first, and then the data, whatever the bank answered. */
export async function revokeConsent(services: Services, userId: string, consentId: string): Promise<void> {
  const before = await services.write(userId, async (scope) => {
    const consent = await requireConsent(scope, consentId);
    if (isLive(consent)) await queueRevocations(scope, [consent]);
    return consent;
  });
  await tellBanks(services, [consentId]);
  if (before.status === 'revoked') return;
  await services.write(userId, async (scope) => {
    const consent = await requireConsent(scope, consentId);
    // A link that was just starting may have reached the bank meanwhile.
    if (!before.externalConsentId) await queueRevocations(scope, [consent]);
    await applyEnding(scope, consent, { status: 'revoked', endReason: null });
  });
}

async function queueLiveConsents(scope: UserScope, except: string[]): Promise<string[]> {
  const live = await scope.tx
    .select()
    .from(consents)
    .where(inArray(consents.status, ['pending', 'active']));
  const owed = live.filter(({ id, externalConsentId }) => externalConsentId && !except.includes(id));
  await queueRevocations(scope, owed);
  return owed.map(({ id }) => id);
}

/** Revokes every consent and then runs `erase`, whose transaction also catches any link made in between. */
export async function revokeAllConsents(
  services: Services,
  userId: string,
  erase: (scope: UserScope) => Promise<unknown>,
): Promise<void> {
  const revoked = await services.write(userId, (scope) => queueLiveConsents(scope, []));
  await tellBanks(services, revoked);
  const late = await services.write(userId, async (scope) => {
    const ids = await queueLiveConsents(scope, revoked);
    await erase(scope);
    return ids;
  });
  await tellBanks(services, late);
}

/** A return that is being verified has taken the hand-off, and is left to finish. */
export function abandonLink(services: Services, userId: string, consentId: string): Promise<void> {
  const isAtTheBank = (consent: StoredConsent) => isPending(consent) && consent.handOffSealed !== null;
  return endConsent(services, { id: consentId, userId }, ABANDONED, isAtTheBank);
}

/** A bank's fault ends the link, with its cause. A fault of ours is thrown on. */
export async function failLink(services: Services, consent: StoredConsent, error: unknown): Promise<void> {
  if (!(error instanceof BankError)) throw error;
  services.log.warn({ consentId: consent.id, fault: error.code }, 'link failed');
  await endConsent(services, consent, failure(error.message), isPending);
}

export function failFirstSync(services: Services, userId: string, consentId: string, message: string) {
  const neverSynced = (consent: StoredConsent) => isActive(consent) && !consent.lastSyncAt;
  return endConsent(services, { id: consentId, userId }, failure(message), neverSynced);
}
