import type { Invite } from '@pfa/core/contracts/invites';
import { cleanCode, LIMITS } from '@pfa/core/inputs';
import { and, desc, eq, gt, isNull, sql } from 'drizzle-orm';
import { randomCode } from '../codes.ts';
import type { Db } from '../db/engine.ts';
import { invites, users } from '../db/schema/index.ts';
import type { UserScope } from '../db/scope.ts';
import { ApiError, notFound } from '../http/apiError.ts';
import { after, DAY_MS } from '../time.ts';

const LISTED = 100;

const isActive = (now: Date) => and(eq(invites.status, 'active'), gt(invites.expiresAt, now));

export const isRedeemable = (typedCode: string, now: Date) =>
  and(eq(invites.code, cleanCode(typedCode)), isActive(now));

function publicInvite(
  { id, code, status, createdAt, expiresAt }: typeof invites.$inferSelect,
  now: Date,
): Invite {
  return {
    id,
    code,
    status: status === 'active' && expiresAt <= now ? 'expired' : status,
    createdAt: createdAt.toISOString(),
    expiresAt: expiresAt.toISOString(),
  };
}

export async function issueInvite(db: Db, createdByUserId: string | null, now: Date): Promise<Invite> {
  const expiresAt = after(now, LIMITS.inviteDays * DAY_MS);
  const [issued] = await db
    .insert(invites)
    .values({ code: randomCode(), createdByUserId, status: 'active', createdAt: now, expiresAt })
    .onConflictDoNothing()
    .returning();
  return issued ? publicInvite(issued, now) : issueInvite(db, createdByUserId, now);
}

/** The cap holds under concurrent requests because a user's writes take turns. */
export async function createInvite({ tx, userId, now }: UserScope): Promise<Invite> {
  const active = await tx.$count(invites, and(eq(invites.createdByUserId, userId), isActive(now)));
  if (active >= LIMITS.activeInvites) {
    throw new ApiError(409, 'invite_limit', `Você já tem ${LIMITS.activeInvites} convites ativos`);
  }
  return issueInvite(tx, userId, now);
}

export async function listInvites({ tx, userId, now }: UserScope): Promise<Invite[]> {
  const rows = await tx
    .select()
    .from(invites)
    .where(eq(invites.createdByUserId, userId))
    .orderBy(sql`${isActive(now)} desc`, desc(invites.createdAt))
    .limit(LISTED);
  return rows.map((row) => publicInvite(row, now));
}

export async function revokeInvite({ tx }: UserScope, id: string): Promise<void> {
  const [invite] = await tx.select().from(invites).where(eq(invites.id, id)).for('update');
  if (!invite) throw notFound();
  if (invite.status === 'used') throw new ApiError(409, 'invite_used', 'Este convite já foi usado');
  await tx.update(invites).set({ status: 'revoked' }).where(eq(invites.id, id));
}

/** The one invite that lets the first person in, or null once there is a user. */
export function foundingInviteCode(db: Db, now: Date): Promise<string | null> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended('founding invite', 0))`);
    const [anyUser] = await tx.select({ id: users.id }).from(users).limit(1);
    if (anyUser) return null;
    const [standing] = await tx
      .select()
      .from(invites)
      .where(and(isNull(invites.createdByUserId), isActive(now)));
    return (standing ?? (await issueInvite(tx, null, now))).code;
  });
}
