import type { User } from '@pfa/core/contracts/auth';
import { cleanEmail } from '@pfa/core/inputs';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/engine.ts';
import { users } from '../db/schema/index.ts';
import type { UserScope } from '../db/scope.ts';
import { signedOut } from '../http/apiError.ts';

export type UserRow = typeof users.$inferSelect;

export const publicUser = (user: UserRow): User => ({
  id: user.id,
  email: user.email,
  displayName: user.displayName,
  emailConfirmed: user.emailConfirmedAt !== null,
  createdAt: user.createdAt.toISOString(),
});

export async function findUserByEmail(db: Db, email: string): Promise<UserRow | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(eq(users.email, cleanEmail(email)));
  return user;
}

export async function currentUser({ tx, userId }: UserScope): Promise<UserRow> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId));
  if (!user) throw signedOut();
  return user;
}

export async function updateUser({ tx, userId }: UserScope, changes: Partial<UserRow>): Promise<UserRow> {
  const [user] = await tx.update(users).set(changes).where(eq(users.id, userId)).returning();
  if (!user) throw signedOut();
  return user;
}
