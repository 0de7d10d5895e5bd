import { randomUUID } from 'node:crypto';
import { cleanCode, CODE_ALPHABET, CODE_LENGTH } from '@pfa/core/inputs';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { currentUser } from '../account/users.ts';
import { mailCodes } from '../db/schema/index.ts';
import type { UserScope } from '../db/scope.ts';
import type { Job } from '../jobs/queue.ts';
import type { Services } from '../services.ts';
import { after, HOUR_MS } from '../time.ts';
import type { Vault } from '../vault.ts';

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

/** The same at each try of one job, so that a mail which arrived despite an error still works. Only the key gives it. */
function codeOf(vault: Vault, jobId: string): string {
  const secret = Buffer.from(vault.digest(`mail code\n${jobId}`), 'base64url');
  return Array.from({ length: CODE_LENGTH }, (_, index) =>
    CODE_ALPHABET.charAt(secret.readUInt16BE(index * 2) % CODE_ALPHABET.length),
  ).join('');
}

const isCodeOf = (userId: string, purpose: Purpose) =>
  and(eq(mailCodes.userId, userId), eq(mailCodes.purpose, purpose));

const isUsableAt = (now: Date) => and(gt(mailCodes.expiresAt, now), lt(mailCodes.attempts, MAX_ATTEMPTS));

async function storeCode({ tx, userId, now }: UserScope, purpose: Purpose, codeDigest: string) {
  const fresh = { codeDigest, attempts: 0, expiresAt: after(now, MAILS[purpose].hours * HOUR_MS) };
  return tx
    .insert(mailCodes)
    .values({ userId, purpose, ...fresh })
    .onConflictDoUpdate({ target: [mailCodes.userId, mailCodes.purpose], set: fresh })
    .returning();
}

/** Finds nothing once the code is used, replaced or out of attempts, or its user is gone. It gives no attempt back. */
async function renewCode({ tx, userId, now }: UserScope, purpose: Purpose, codeDigest: string) {
  return tx
    .update(mailCodes)
    .set({ expiresAt: after(now, MAILS[purpose].hours * HOUR_MS) })
    .where(and(isCodeOf(userId, purpose), eq(mailCodes.codeDigest, codeDigest), isUsableAt(now)))
    .returning();
}

export const mailCodeJob: Job<{ userId: string; purpose: Purpose }> = {
  name: 'mail-code',
  retries: { times: 4, firstAfterSeconds: 30 },
  async run({ write, vault, mailer }, { userId, purpose }, attempt) {
    const code = codeOf(vault, attempt?.jobId ?? randomUUID());
    const user = await write(userId, async (scope) => {
      const [stored] = await (attempt?.isRetry ? renewCode : storeCode)(scope, purpose, vault.digest(code));
      return stored && currentUser(scope);
    });
    const { subject, text } = MAILS[purpose];
    if (user) await mailer({ to: user.email, subject, text: text(code) });
  },
};

/** Uses the code up when it is right, and one of its few attempts when it is not. */
export function redeemMailCode({ write, vault }: Services, userId: string, purpose: Purpose, typed: string) {
  return write(userId, async ({ tx, now }) => {
    const isThisCode = isCodeOf(userId, purpose);
    const [stored] = await tx
      .update(mailCodes)
      .set({ attempts: sql`${mailCodes.attempts} + 1` })
      .where(and(isThisCode, isUsableAt(now)))
      .returning();
    const isRight = stored?.codeDigest === vault.digest(cleanCode(typed));
    if (isRight) await tx.delete(mailCodes).where(isThisCode);
    return isRight;
  });
}
