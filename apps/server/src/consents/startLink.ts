import { consentScope, type ConsentHandOff, type ConsentScope } from '@pfa/core/contracts/consents';
import { cleanCpf, LIMITS } from '@pfa/core/inputs';
import { and, desc, eq, isNull } from 'drizzle-orm';
import { consents } from '../db/schema/index.ts';
import type { UserScope } from '../db/scope.ts';
import { ApiError } from '../http/apiError.ts';
import { nothingOffered } from '../open-finance/consentsApi.ts';
import {
  oauthScopesFor,
  permissionsFor,
  refuseExtras,
  scopesGrantedBy,
} from '../open-finance/permissions.ts';
import type { Services } from '../services.ts';
import { after, DAY_MS } from '../time.ts';
import type { Vault } from '../vault.ts';
import { abandonLink, failLink } from './end.ts';
import { queueRevocations, tellBanks } from './revocationQueue.ts';
import { sealHandOff, storeCpf, storedCpf } from './secrets.ts';
import {
  isPending,
  locksCpf,
  requireConsent,
  showConsent,
  withStatus,
  type StoredConsent,
} from './stored.ts';

/** Banks allow up to a year. */
export const CONSENT_DAYS = 364;

interface LinkRequest {
  institutionId: string;
  institutionName: string;
  scopes: ConsentScope[];
  cpf?: string;
  returnUrl: string;
}

async function settleCpf(scope: UserScope, vault: Vault, typed: string | undefined, isLocked: boolean) {
  const stored = await storedCpf(scope, vault);
  const cpf = typed === undefined ? stored : cleanCpf(typed);
  if (!cpf) throw new ApiError(400, 'cpf_required', 'Informe seu CPF para conectar', 'cpf');
  if (cpf === stored) return cpf;
  if (stored && isLocked) {
    throw new ApiError(400, 'cpf_locked', 'Esta conta já foi conectada com outro CPF', 'cpf');
  }
  await storeCpf(scope, vault, cpf);
  return cpf;
}

async function addPending(scope: UserScope, vault: Vault, request: LinkRequest) {
  const { tx, userId, now } = scope;
  const { institutionId, institutionName } = request;
  const earlier = await tx.select().from(consents).orderBy(desc(consents.createdAt));
  if (earlier.filter(({ status }) => status !== 'failed' && status !== 'revoked').length >= LIMITS.consents) {
    const message = `Você já tem ${LIMITS.consents} conexões. Revogue alguma para continuar`;
    throw new ApiError(409, 'consent_limit', message);
  }
  const cpf = await settleCpf(scope, vault, request.cpf, earlier.some(locksCpf));

  const failedAttempts = and(eq(consents.status, 'failed'), isNull(consents.grantedAt));
  await tx.delete(consents).where(and(eq(consents.institutionId, institutionId), failedAttempts));
  const scopes = consentScope.options.filter((name) => request.scopes.includes(name));
  // Strictly after the last one, so that "newest" never ties.
  const createdAt = earlier[0] && earlier[0].createdAt >= now ? after(earlier[0].createdAt, 1) : now;
  const [consent] = await tx
    .insert(consents)
    .values({
      userId,
      institutionId,
      institutionName,
      scopes,
      askedScopes: scopes,
      status: 'pending',
      createdAt,
    })
    .returning();
  if (!consent) throw new Error('The consent was not stored');
  return { consent, cpf };
}

/** Makes the consent at the bank and gives the address of its page, or null if it was ended here meanwhile. */
async function handOver(services: Services, consent: StoredConsent, cpf: string, returnUrl: string) {
  const { id, userId, askedScopes } = consent;
  const note = (fields: Partial<StoredConsent>) =>
    services.write(userId, ({ tx }) =>
      tx.update(consents).set(fields).where(withStatus(id, 'pending')).returning({ id: consents.id }),
    );

  const bank = await services.receiver.bank(consent.institutionId);
  const asked = permissionsFor(askedScopes);
  const created = await bank.consents.create(cpf, asked, after(services.now(), CONSENT_DAYS * DAY_MS));
  if ((await note({ externalConsentId: created.id })).length === 0) {
    // Outside the user's scope, as the consent's row or the whole account may be gone.
    const orphan = { ...consent, externalConsentId: created.id };
    await queueRevocations({ tx: services.unscoped, now: services.now() }, [orphan]);
    await tellBanks(services, [id]);
    return null;
  }
  refuseExtras(created.permissions, asked);
  const scopes = scopesGrantedBy(created.permissions);
  if (scopes.length === 0) throw nothingOffered();

  const { url, handOff } = await bank.authorisation.begin(oauthScopesFor(scopes, created.id), returnUrl);
  const noted = await note({ scopes, handOffSealed: sealHandOff(services.vault, id, { ...handOff, cpf }) });
  return noted.length > 0 ? url : null;
}

export async function startLink(
  services: Services,
  userId: string,
  request: LinkRequest,
): Promise<ConsentHandOff> {
  const { returnUrl } = request;
  const { consent, cpf } = await services.write(userId, (scope) =>
    addPending(scope, services.vault, request),
  );
  const redirectUrl = await handOver(services, consent, cpf, returnUrl).catch(async (error: unknown) => {
    await failLink(services, consent, error);
    return null;
  });
  return {
    consent: await services.read(userId, (scope) => showConsent(scope, consent.id)),
    redirectUrl,
    returnUrl,
  };
}

/** A renewal is a new consent. The old one stays until the new one has brought its accounts. */
export async function renewLink(services: Services, userId: string, consentId: string, returnUrl: string) {
  const old = await services.read(userId, (scope) => requireConsent(scope, consentId));
  if (old.status === 'revoked') {
    const message = 'Esta conexão foi revogada. Conecte a instituição de novo';
    throw new ApiError(409, 'consent_not_renewable', message);
  }
  if (isPending(old)) await abandonLink(services, userId, consentId);
  const { institutionId, institutionName, askedScopes } = old;
  return startLink(services, userId, { institutionId, institutionName, scopes: askedScopes, returnUrl });
}
