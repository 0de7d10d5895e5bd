import type { Session, SignUpRequest } from '@pfa/core/contracts/auth';
import { cleanEmail } from '@pfa/core/inputs';
import { eq } from 'drizzle-orm';
import { invites, users } from '../db/schema/index.ts';
import { ApiError } from '../http/apiError.ts';
import { isRedeemable } from '../invites/queries.ts';
import type { Services } from '../services.ts';
import { hashPassword } from './passwords.ts';
import { startSession } from './sessions.ts';

/** The invite is taken first, so that only its holder can learn that an e-mail has an account. */
export async function signUp({ unscoped, now }: Services, request: SignUpRequest): Promise<Session> {
  const passwordHash = await hashPassword(request.password);
  return unscoped.transaction(async (tx) => {
    const [invite] = await tx
      .update(invites)
      .set({ status: 'used' })
      .where(isRedeemable(request.code ?? '', now()))
      .returning({ id: invites.id });
    if (!invite) throw new ApiError(403, 'invite_required', 'Convite necessário');

    const [user] = await tx
      .insert(users)
      .values({
        email: cleanEmail(request.email),
        displayName: request.displayName.trim(),
        passwordHash,
        invitedByInviteId: invite.id,
        createdAt: now(),
      })
      .onConflictDoNothing()
      .returning();
    if (!user) throw new ApiError(409, 'email_taken', 'Já existe uma conta com este e-mail', 'email');

    await tx.update(invites).set({ usedByUserId: user.id }).where(eq(invites.id, invite.id));
    return startSession(tx, user, now());
  });
}
