import { cleanCode } from '@pfa/core/inputs';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { currentUser } from '../account/users.ts';
import { randomCode } from '../codes.ts';
import { mailCodes } from '../db/schema/index.ts';
import type { Job } from '../jobs/queue.ts';
import type { Services } from '../services.ts';
import { after, HOUR_MS } from '../time.ts';

type Purpose = (typeof mailCodes.$inferSelect)['purpose'];

const MAX_ATTEMPTS = 5;

const MAILS: Record<Purpose, { subject: string; hours: number; text: (code: string) => string }> = {
  confirm: {
    subject: 'Confirme seu e-mail',
    hours: 48,
    text: (code) =>
      `Para confirmar seu e-mail, digite este código em Ajustes: ${code}\nEle vale por dois dias.`,
  },
  reset: {
    subject: 'Redefina sua senha',
    hours: 1,
    text: (code) =>
      `Para criar uma nova senha, digite este código no app: ${code}\nEle vale por uma hora. Se você não o pediu, ignore este e-mail.`,
  },
};

export const mailCodeJob: Job<{ userId: string; purpose: Purpose }> = {
  name: 'mail-code',
  async run({ write, vault, mailer }, { userId, purpose }) {
    const code = randomCode();
    const { subject, hours, text } = MAILS[purpose];
    const { email } = await write(userId, async (scope) => {
      const fresh = {
        codeDigest: vault.digest(code),
        attempts: 0,
        expiresAt: after(scope.now, hours * HOUR_MS),
      };
      const user = await currentUser(scope);
      await scope.tx
        .insert(mailCodes)
        .values({ userId, purpose, ...fresh })
        .onConflictDoUpdate({ target: [mailCodes.userId, mailCodes.purpose], set: fresh });
      return user;
    });
    await mailer({ to: email, subject, text: text(code) });
  },
};

/** Uses the code up when it is right, and one of its few attempts when it is not. */
export function redeemMailCode({ write, vault }: Services, userId: string, purpose: Purpose, typed: string) {
  return write(userId, async ({ tx, now }) => {
    const isThisCode = and(eq(mailCodes.userId, userId), eq(mailCodes.purpose, purpose));
    const [stored] = await tx
      .update(mailCodes)
      .set({ attempts: sql`${mailCodes.attempts} + 1` })
      .where(and(isThisCode, gt(mailCodes.expiresAt, now), lt(mailCodes.attempts, MAX_ATTEMPTS)))
      .returning();
    const isRight = stored?.codeDigest === vault.digest(cleanCode(typed));
    if (isRight) await tx.delete(mailCodes).where(isThisCode);
    return isRight;
  });
}
