import { and, arrayOverlaps, eq } from 'drizzle-orm';
import { chatExchanges } from '../db/schema/chat.ts';
import type { UserScope } from '../db/scope.ts';

/** Call it in the write that deletes the accounts: a reply still being made is then never stored. */
export async function forgetAnswersFrom({ tx, userId }: UserScope, accountIds: string[]): Promise<void> {
  if (accountIds.length === 0) return;
  await tx
    .delete(chatExchanges)
    .where(and(eq(chatExchanges.userId, userId), arrayOverlaps(chatExchanges.accountIds, accountIds)));
}
