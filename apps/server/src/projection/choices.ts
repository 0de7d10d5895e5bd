import type { ChoiceEdit, ChoiceKind } from '@pfa/core/contracts/projection';
import type { Choice, ChoiceTarget } from '@pfa/core/projection';
import { and, eq } from 'drizzle-orm';
import { projectionChoices as choices } from '../db/schema/index.ts';
import type { UserScope } from '../db/scope.ts';

export function loadChoices({ tx, userId }: UserScope): Promise<Choice[]> {
  const { key, kind, cents, accountId, party, day, size } = choices;
  return tx
    .select({ key, kind, cents, target: { accountId, party, day, size } })
    .from(choices)
    .where(eq(choices.userId, userId))
    .orderBy(key, kind);
}

export async function saveChoice(
  { tx, userId }: UserScope,
  key: string,
  edit: ChoiceEdit,
  target: ChoiceTarget,
): Promise<void> {
  const values = { cents: edit.kind === 'amount' ? edit.cents : null, ...target };
  await tx
    .insert(choices)
    .values({ userId, key, kind: edit.kind, ...values })
    .onConflictDoUpdate({ target: [choices.userId, choices.key, choices.kind], set: values });
}

/** Tells whether there was any. */
export async function deleteChoices(
  { tx, userId }: UserScope,
  key: string,
  kind?: ChoiceKind,
): Promise<boolean> {
  const deleted = await tx
    .delete(choices)
    .where(and(eq(choices.userId, userId), eq(choices.key, key), kind && eq(choices.kind, kind)))
    .returning({ key: choices.key });
  return deleted.length > 0;
}
