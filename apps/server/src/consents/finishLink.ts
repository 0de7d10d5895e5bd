import { and, eq, inArray } from 'drizzle-orm';
import { consents } from '../db/schema/index.ts';
import type { UserScope } from '../db/scope.ts';
import { ApiError } from '../http/apiError.ts';
import { nothingOffered } from '../open-finance/consentsApi.ts';
import { fault } from '../open-finance/faults.ts';
import { permissionsFor, refuseExtras, scopesGrantedBy } from '../open-finance/permissions.ts';
import type { Services } from '../services.ts';
import type { Vault } from '../vault.ts';
import { failLink } from './end.ts';
import { openHandOff, sealRefreshToken, storedCpf, type HandOffSecrets } from './secrets.ts';
import { requireConsent, withStatus, type StoredConsent } from './stored.ts';

const DECLINED = 'A autorização foi recusada na instituição';
const NOT_CONFIRMED =
  'A instituição não confirmou a autorização. Confira se o CPF é o do titular e tente de novo';

interface Return {
  consent: StoredConsent;
  externalConsentId: string;
  handOff: HandOffSecrets;
  fragment: URLSearchParams;
}

/** The state is single-use, and the row policy binds it to its user. A wrong one uses nothing up. */
async function claimReturn(
  scope: UserScope,
  vault: Vault,
  consentId: string,
  returned: string,
): Promise<Return> {
  const consent = await requireConsent(scope, consentId);
  const { handOffSealed, externalConsentId } = consent;
  const fragment = new URLSearchParams(returned.slice(returned.indexOf('#') + 1).trim());
  const handOff = handOffSealed && openHandOff(vault, consentId, handOffSealed);
  if (!handOff || !externalConsentId || fragment.get('state') !== handOff.state) {
    throw new ApiError(400, 'state_invalid', 'Este retorno da instituição não é válido ou já foi usado');
  }
  await scope.tx.update(consents).set({ handOffSealed: null }).where(eq(consents.id, consentId));
  return { consent, externalConsentId, handOff, fragment };
}

/** The status comes from the bank, never from the redirect. */
async function confirmAtBank({ receiver, vault }: Services, { consent, ...back }: Return) {
  const bank = await receiver.bank(consent.institutionId);
  const refreshToken = back.fragment.has('error')
    ? null
    : await bank.authorisation.finish(back.handOff, back.fragment);
  const { state, permissions, expiresAt } = await bank.consents.read(back.externalConsentId);
  refuseExtras(permissions, permissionsFor(consent.askedScopes));
  if (state !== 'authorised' || !refreshToken)
    throw fault('refused', state === 'declined' ? DECLINED : NOT_CONFIRMED);
  const scopes = scopesGrantedBy(permissions);
  if (scopes.length === 0) throw nothingOffered();
  return {
    scopes,
    permissions,
    expiresAt,
    refreshTokenSealed: sealRefreshToken(vault, consent.id, refreshToken),
  };
}

async function activate(services: Services, back: Return): Promise<void> {
  const { id, userId, institutionId } = back.consent;
  const grant = await confirmAtBank(services, back);
  await services.write(userId, async (scope) => {
    const { tx, now } = scope;
    if ((await storedCpf(scope, services.vault)) !== back.handOff.cpf) {
      throw fault('refused', 'O CPF foi corrigido depois que esta conexão começou. Tente de novo');
    }
    const activated = await tx
      .update(consents)
      .set({ ...grant, status: 'active', grantedAt: now, syncDueAt: now })
      .where(withStatus(id, 'pending'))
      .returning({ id: consents.id });
    if (activated.length === 0) return;
    const isOver = inArray(consents.status, ['failed', 'revoked']);
    await tx.delete(consents).where(and(eq(consents.institutionId, institutionId), isOver));
  });
}

export async function finishLink(services: Services, userId: string, consentId: string, returned: string) {
  const back = await services.write(userId, (scope) =>
    claimReturn(scope, services.vault, consentId, returned),
  );
  await activate(services, back).catch((error: unknown) => failLink(services, back.consent, error));
}
