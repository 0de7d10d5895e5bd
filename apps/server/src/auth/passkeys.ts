import type { PasskeyChallenge, Session } from '@pfa/core/contracts/auth';
import { LIMITS } from '@pfa/core/inputs';
import * as webAuthn from '@simplewebauthn/server';
import { decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';
import { and, eq, gt } from 'drizzle-orm';
import { currentUser } from '../account/users.ts';
import { passkeyChallenges, passkeys, users } from '../db/schema/index.ts';
import type { UserScope } from '../db/scope.ts';
import { ApiError } from '../http/apiError.ts';
import type { Services } from '../services.ts';
import { after, MINUTE_MS } from '../time.ts';
import { confirmSession, startSession } from './sessions.ts';

interface Answer {
  challengeId: string;
  credential: { id: string };
}

type Expectations = Awaited<ReturnType<typeof takeExpectations>>;

function refuse(): never {
  throw new ApiError(400, 'passkey_invalid', 'Não foi possível validar a chave de acesso');
}

const relyingPartyOf = ({ settings }: Services) => new URL(settings.publicUrl).hostname;

export const passkeysOf = ({ tx, userId }: UserScope) =>
  tx.select().from(passkeys).where(eq(passkeys.userId, userId)).orderBy(passkeys.createdAt);

async function passkeysWithRoom(scope: UserScope) {
  const held = await passkeysOf(scope);
  if (held.length >= LIMITS.passkeys) {
    throw new ApiError(409, 'passkey_limit', `Você pode ter até ${LIMITS.passkeys} chaves de acesso`);
  }
  return held;
}

async function keepChallenge(
  { unscoped, now }: Services,
  options: { challenge: string },
): Promise<PasskeyChallenge> {
  const challengeId = crypto.randomUUID();
  await unscoped
    .insert(passkeyChallenges)
    .values({ id: challengeId, challenge: options.challenge, expiresAt: after(now(), 5 * MINUTE_MS) });
  return { challengeId, options };
}

/** A challenge is good for one answer. */
async function takeExpectations(services: Services, challengeId: string) {
  const [taken = refuse()] = await services.unscoped
    .delete(passkeyChallenges)
    .where(and(eq(passkeyChallenges.id, challengeId), gt(passkeyChallenges.expiresAt, services.now())))
    .returning();
  return {
    expectedChallenge: taken.challenge,
    expectedOrigin: [services.settings.publicUrl, ...services.settings.passkeyOrigins],
    expectedRPID: relyingPartyOf(services),
  };
}

export async function registrationChallenge(services: Services, userId: string): Promise<PasskeyChallenge> {
  const { user, held } = await services.read(userId, async (scope) => ({
    user: await currentUser(scope),
    held: await passkeysWithRoom(scope),
  }));
  const options = await webAuthn.generateRegistrationOptions({
    rpName: 'Finanças Pessoais',
    rpID: relyingPartyOf(services),
    userID: new TextEncoder().encode(user.authSubject),
    userName: user.email,
    userDisplayName: user.displayName,
    excludeCredentials: held.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return keepChallenge(services, options);
}

/** We ask for no certificates. Given some, the library would download revocation lists from addresses in them. */
function hasNoCertificates({ response }: webAuthn.RegistrationResponseJSON): boolean {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(response.attestationObject));
  return ['none', 'packed'].includes(attestation.get('fmt')) && !attestation.get('attStmt').get('x5c');
}

async function verifyNewCredential(expected: Expectations, response: webAuthn.RegistrationResponseJSON) {
  if (!hasNoCertificates(response)) refuse();
  const { registrationInfo } = await webAuthn.verifyRegistrationResponse({ ...expected, response });
  // The library does not compare the two, and only the outer id has a bounded length.
  return registrationInfo?.credential.id === response.id ? registrationInfo.credential : refuse();
}

export async function registerPasskey(services: Services, userId: string, tokenHash: string, answer: Answer) {
  const expected = await takeExpectations(services, answer.challengeId);
  const response = answer.credential as webAuthn.RegistrationResponseJSON;
  const { id, publicKey, counter } = await verifyNewCredential(expected, response).catch(refuse);
  return services.write(userId, async (scope) => {
    await confirmSession(scope, tokenHash);
    await passkeysWithRoom(scope);
    const [stored = refuse()] = await scope.tx
      .insert(passkeys)
      .values({
        userId,
        credentialId: id,
        publicKey: Buffer.from(publicKey).toString('base64url'),
        counter,
        createdAt: scope.now,
      })
      .onConflictDoNothing()
      .returning();
    return stored;
  });
}

export async function signInChallenge(services: Services): Promise<PasskeyChallenge> {
  const rpID = relyingPartyOf(services);
  return keepChallenge(
    services,
    await webAuthn.generateAuthenticationOptions({ rpID, userVerification: 'required' }),
  );
}

export async function signInWithPasskey(services: Services, answer: Answer): Promise<Session> {
  const expected = await takeExpectations(services, answer.challengeId);
  const [{ passkey, user } = refuse()] = await services.unscoped
    .select({ passkey: passkeys, user: users })
    .from(passkeys)
    .innerJoin(users, eq(users.id, passkeys.userId))
    .where(eq(passkeys.credentialId, answer.credential.id));
  const publicKey = new Uint8Array(Buffer.from(passkey.publicKey, 'base64url'));
  const { verified, authenticationInfo } = await webAuthn
    .verifyAuthenticationResponse({
      ...expected,
      response: answer.credential as webAuthn.AuthenticationResponseJSON,
      credential: { id: passkey.credentialId, publicKey, counter: passkey.counter },
    })
    .catch(refuse);
  if (!verified) refuse();

  return services.write(user.id, async ({ tx, now }) => {
    const used = await tx
      .update(passkeys)
      .set({ counter: authenticationInfo.newCounter, lastUsedAt: now })
      .where(eq(passkeys.id, passkey.id))
      .returning({ id: passkeys.id });
    // A reset may have removed it while it was being checked.
    if (used.length === 0) refuse();
    return startSession(tx, user, now);
  });
}
