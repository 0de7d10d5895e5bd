import type { CategoryId } from '@pfa/core/categories';
import { ruleMatcher } from '@pfa/core/merchants';
import { desc, eq } from 'drizzle-orm';
import { categoryRules } from '../db/schema/ledger.ts';
import type { UserScope } from '../db/scope.ts';
import type { StoredRow } from './rowStore.ts';

export type Filing = Pick<StoredRow, 'categoryId' | 'categorySource'>;

/** Files a row that the user has not edited: by the newest rule that matches, else automatically. */
export type Filer = (description: string, automatic: CategoryId) => Filing;

/** Newest first. */
export const loadRules = ({ tx, userId }: UserScope) =>
  tx
    .select()
    .from(categoryRules)
    .where(eq(categoryRules.userId, userId))
    .orderBy(desc(categoryRules.createdAt));

export async function loadFiler(scope: UserScope): Promise<Filer> {
  const ruleFor = ruleMatcher(await loadRules(scope));
  return (description, automatic) => {
    const ruled = ruleFor(description);
    return ruled
      ? { categoryId: ruled, categorySource: 'rule' }
      : { categoryId: automatic, categorySource: 'auto' };
  };
}
