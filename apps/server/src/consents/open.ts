import { consents } from '../db/schema/index.ts';
import { isFault } from '../open-finance/faults.ts';
import type { BankError, BankReader } from '../open-finance/index.ts';
import type { BankConsent } from '../open-finance/parsers/consents.ts';
import { oauthScopesFor, permissionsFor, refuseExtras } from '../open-finance/permissions.ts';
import { logRead } from '../read-only/readLog.ts';
import type { Services } from '../services.ts';
import { endConsent, EXPIRY, failure, type Ending } from './end.ts';
import { openRefreshToken, storedCpf } from './secrets.ts';
import { findConsent, isActive, withStatus, type StoredConsent } from './stored.ts';

const REVOKED_AT_BANK: Ending = { status: 'revoked', endReason: 'A autorização foi revogada na instituição' };
const ENDED_BY_BANK: Ending = { status: 'expired', endReason: 'A instituição encerrou a autorização' };

/** Data goes only when the user has said so. Any other end keeps the history and asks for a renewal. */
const ENDINGS: Record<Exclude<BankConsent['state'], 'authorised'>, Ending> = {
  revoked: REVOKED_AT_BANK,
  declined: REVOKED_AT_BANK,
  expired: EXPIRY,
  ended: ENDED_BY_BANK,
  awaiting: ENDED_BY_BANK,
};

const isOverGrant = (error: unknown): error is BankError => isFault(error, 'over-granted');

function endOverGranted(services: Services, consent: StoredConsent, { message }: BankError): Promise<void> {
  const ending: Ending = consent.lastSyncAt ? { status: 'revoked', endReason: message } : failure(message);
  return endConsent(services, consent, ending, isActive);
}

async function openAtBank(
  services: Services,
  consent: StoredConsent,
  cpf: string,
): Promise<BankReader | Ending> {
  const { id, externalConsentId, refreshTokenSealed, askedScopes } = consent;
  if (consent.expiresAt && consent.expiresAt <= services.now()) return EXPIRY;
  if (!externalConsentId || !refreshTokenSealed) return ENDED_BY_BANK;
  const bank = await services.receiver.bank(consent.institutionId);
  const { state, permissions, expiresAt } = await bank.consents.read(externalConsentId);
  if (state !== 'authorised') return ENDINGS[state];
  refuseExtras(permissions, permissionsFor(askedScopes));
  if (expiresAt?.getTime() !== consent.expiresAt?.getTime()) {
    await services.write(consent.userId, ({ tx }) =>
      tx.update(consents).set({ expiresAt }).where(withStatus(id, 'active')),
    );
  }

  const refreshToken = openRefreshToken(services.vault, id, refreshTokenSealed);
  const refresh = () =>
    bank.authorisation.accessToken(refreshToken, oauthScopesFor(askedScopes, externalConsentId));
  return bank.reader({
    cpf,
    permissions: consent.permissions.filter((name) => permissions.includes(name)),
    accessToken: await refresh(),
    newAccessToken: () =>
      refresh().catch(async (error: unknown) => {
        if (isOverGrant(error)) await endOverGranted(services, consent, error);
        throw error;
      }),
    logRead: (kind) => logRead(services, id, kind),
  });
}

/** Checks a consent at its bank and applies what has happened there. Null when it is no longer active. */
export async function openConsent(
  services: Services,
  userId: string,
  consentId: string,
): Promise<BankReader | null> {
  const { consent, cpf } = await services.read(userId, async (scope) => ({
    consent: await findConsent(scope, consentId),
    cpf: await storedCpf(scope, services.vault),
  }));
  if (!consent || !cpf || !isActive(consent)) return null;
  try {
    const opened = await openAtBank(services, consent, cpf);
    if ('granted' in opened) return opened;
    await endConsent(services, consent, opened, isActive);
  } catch (error) {
    if (!isOverGrant(error)) throw error;
    await endOverGranted(services, consent, error);
  }
  return null;
}
