import type { CategoryRule, CategoryRuleRequest } from '@pfa/core/contracts/transactions';
import { groupBy } from '@pfa/core/collections';
import { LIMITS } from '@pfa/core/inputs';
import { categorise, ruleMatcher, wordsOf } from '@pfa/core/merchants';
import { sumCents } from '@pfa/core/money';
import { foldText } from '@pfa/core/text';
import { and, eq, ne, sql } from 'drizzle-orm';
import { accounts, categoryRules, descriptions, transactions } from '../db/schema/ledger.ts';
import type { UserScope } from '../db/scope.ts';
import { ApiError, notFound } from '../http/apiError.ts';
import { loadFiler, loadRules } from '../ledger/categories.ts';
import { refileRows } from '../ledger/rebuild.ts';
import type { StoredRow } from '../ledger/rowStore.ts';
import { isDescribedAs } from '../ledger/summaries.ts';

const ruleView = ({
  id,
  matchText,
  categoryId,
  createdAt,
}: typeof categoryRules.$inferSelect): CategoryRule => ({
  id,
  matchText,
  categoryId,
  createdAt: createdAt.toISOString(),
});

/** The descriptions that a rule's text could match: a wide net, which `ruleMatcher` then narrows. */
function mayMatch({ tx, userId }: UserScope, matchText: string) {
  const { description, searchText, merchant, ruleableCount } = descriptions;
  const words = wordsOf(matchText);
  return tx
    .select({ description, ruleableCount })
    .from(descriptions)
    .where(
      and(
        eq(descriptions.userId, userId),
        ...words.map(
          (word) =>
            sql`(strpos(${searchText}, ${word}) > 0 or strpos(${merchant}, ${word.toUpperCase()}) > 0)`,
        ),
        words.length === 0 ? eq(merchant, matchText) : undefined,
      ),
    );
}

/** How many listed rows, beside this one, a rule for its merchant would file. */
export async function countSimilar(
  scope: UserScope,
  row: Pick<StoredRow, 'merchant' | 'description' | 'categorySource' | 'status'>,
): Promise<number> {
  const matches = ruleMatcher([{ matchText: row.merchant, categoryId: 'outros' }]);
  const reached = (await mayMatch(scope, row.merchant)).filter(({ description }) => matches(description));
  const isAmongThem =
    row.categorySource !== 'user' &&
    row.status !== 'scheduled' &&
    reached.some(({ description }) => description === row.description);
  return sumCents(reached, ({ ruleableCount }) => ruleableCount) - Number(isAmongThem);
}

/** Files again the rows that a rule, made or removed, may reach. */
async function refile(scope: UserScope, matchText: string): Promise<void> {
  const { description, nature, mcc, categoryId, categorySource } = transactions;
  const direction = sql<'in' | 'out'>`case when ${transactions.amountCents} > 0 then 'in' else 'out' end`;
  const alike = {
    description,
    nature,
    mcc,
    direction,
    accountType: accounts.type,
    categoryId,
    categorySource,
  };
  const groups = await scope.tx
    .select({
      ...alike,
      ids: sql<string[]>`json_agg(${transactions.id})`,
    })
    .from(transactions)
    .innerJoin(accounts, eq(accounts.id, transactions.accountId))
    .where(
      and(
        eq(transactions.userId, scope.userId),
        ne(categorySource, 'user'),
        isDescribedAs(await mayMatch(scope, matchText)),
      ),
    )
    .groupBy(...Object.values(alike));

  const file = await loadFiler(scope);
  const moves = groups
    .map((group) => ({ group, to: file(group.description, categorise(group).categoryId) }))
    .filter(
      ({ group, to }) => to.categoryId !== group.categoryId || to.categorySource !== group.categorySource,
    );
  const byFiling = groupBy(moves, ({ to }) => `${to.categoryId} ${to.categorySource}`);
  await refileRows(
    scope,
    [...byFiling.values()].flatMap((some) =>
      some[0] ? { to: some[0].to, ids: some.flatMap(({ group }) => group.ids) } : [],
    ),
  );
}

export const listRules = async (scope: UserScope): Promise<CategoryRule[]> =>
  (await loadRules(scope)).map(ruleView);

/** Makes a rule the newest, in place of any with the same text, and applies it to past rows. */
export async function addRule(scope: UserScope, request: CategoryRuleRequest): Promise<CategoryRule> {
  const matchText = (wordsOf(request.matchText).join(' ') || foldText(request.matchText)).toUpperCase();
  const rules = await loadRules(scope);
  if (rules.length >= LIMITS.rules && !rules.some((rule) => rule.matchText === matchText))
    throw new ApiError(
      409,
      'rule_limit',
      `Você já tem ${LIMITS.rules} regras. Remova alguma para criar outra.`,
    );

  // Two rules never share an instant, so that "newest" always has one answer.
  const createdAt = new Date(Math.max(scope.now.getTime(), (rules[0]?.createdAt.getTime() ?? 0) + 1));
  const news = { categoryId: request.categoryId, createdAt };
  const [rule] = await scope.tx
    .insert(categoryRules)
    .values({ userId: scope.userId, matchText, ...news })
    .onConflictDoUpdate({ target: [categoryRules.userId, categoryRules.matchText], set: news })
    .returning();
  if (!rule) throw new Error('The rule was not stored');
  await refile(scope, matchText);
  return ruleView(rule);
}

export async function removeRule(scope: UserScope, ruleId: string): Promise<void> {
  const [rule] = await scope.tx
    .delete(categoryRules)
    .where(and(eq(categoryRules.userId, scope.userId), eq(categoryRules.id, ruleId)))
    .returning();
  if (!rule) throw notFound();
  await refile(scope, rule.matchText);
}
