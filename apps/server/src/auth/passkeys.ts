import type { PasskeyChallenge, Session } from '@pfa/core/contracts/auth';
import { LIMITS } from '@pfa/core/inputs';
import * as webAuthn from '@simplewebauthn/server';
import { and, eq, gt } from 'drizzle-orm';
import { currentUser } from '../account/users.ts';
import { passkeyChallenges, passkeys, users } from '../db/schema/index.ts';
import type { UserScope } from '../db/scope.ts';
import { ApiError } from '../http/apiError.ts';
import type { Services } from '../services.ts';
import { after, MINUTE_MS } from '../time.ts';
import { startSession } from './sessions.ts';

interface Answer {
  challengeId: string;
  credential: { id: string };
}

function refuse(): never {
  throw new ApiError(400, 'passkey_invalid', 'Não foi possível validar a chave de acesso');
}

const relyingPartyOf = ({ settings }: Services) => new URL(settings.publicUrl).hostname;

export const passkeysOf = ({ tx, userId }: UserScope) =>
  tx.select().from(passkeys).where(eq(passkeys.userId, userId)).orderBy(passkeys.createdAt);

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
    held: await passkeysOf(scope),
  }));
  if (held.length >= LIMITS.passkeys) {
    throw new ApiError(409, 'passkey_limit', `Você pode ter até ${LIMITS.passkeys} chaves de acesso`);
  }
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

export async function registerPasskey(services: Services, userId: string, answer: Answer) {
  const expected = await takeExpectations(services, answer.challengeId);
  const { registrationInfo } = await webAuthn
    .verifyRegistrationResponse({
      ...expected,
      response: answer.credential as webAuthn.RegistrationResponseJSON,
    })
    .catch(refuse);
  const { id, publicKey, counter } = registrationInfo?.credential ?? refuse();
  const [stored = refuse()] = await services.write(userId, ({ tx, now }) =>
    tx
      .insert(passkeys)
      .values({
        userId,
        credentialId: id,
        publicKey: Buffer.from(publicKey).toString('base64url'),
        counter,
        createdAt: now,
      })
      .onConflictDoNothing()
      .returning(),
  );
  return stored;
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
    await tx
      .update(passkeys)
      .set({ counter: authenticationInfo.newCounter, lastUsedAt: now })
      .where(eq(passkeys.id, passkey.id));
    return startSession(tx, user, now);
  });
}
