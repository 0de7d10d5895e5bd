import { createHash, randomBytes } from 'node:crypto';
import type { Session } from '@pfa/core/contracts/auth';
import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { publicUser, type UserRow } from '../account/users.ts';
import type { Db } from '../db/engine.ts';
import { prepared } from '../db/prepared.ts';
import { sessions } from '../db/schema/index.ts';
import type { UserScope } from '../db/scope.ts';
import { signedOut } from '../http/apiError.ts';
import type { Services } from '../services.ts';
import { after, DAY_MS } from '../time.ts';

/** A session ends after this long without use. */
const IDLE_MS = 60 * DAY_MS;

const hashOf = (token: string) => createHash('sha256').update(token).digest('base64url');

export const tokenHashOf = (request: FastifyRequest): string =>
  hashOf(request.headers.authorization?.replace(/^bearer +/i, '') ?? '');

export async function startSession(db: Db, user: UserRow, now: Date): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insert(sessions)
    .values({ tokenHash: hashOf(token), userId: user.id, expiresAt: after(now, IDLE_MS) });
  return { token, user: publicUser(user) };
}

/** For a change of credentials: a reset or a sign-out may have ended the session since the request began. */
export async function confirmSession({ tx }: UserScope, tokenHash: string): Promise<void> {
  if ((await tx.$count(sessions, eq(sessions.tokenHash, tokenHash))) === 0) throw signedOut();
}

const selectSession = prepared((tx) =>
  tx
    .select({ userId: sessions.userId, expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

/** The id of the user whose bearer token the request carries. */
export async function requireSession({ unscoped, now }: Services, request: FastifyRequest): Promise<string> {
  const tokenHash = tokenHashOf(request);
  const [session] = await selectSession({ tx: unscoped }, { tokenHash });
  if (!session || session.expiresAt <= now()) throw signedOut();

  const renewed = after(now(), IDLE_MS);
  if (renewed > after(session.expiresAt, DAY_MS)) {
    await unscoped.update(sessions).set({ expiresAt: renewed }).where(eq(sessions.tokenHash, tokenHash));
  }
  return session.userId;
}
