import { setTimeout as sleep } from 'node:timers/promises';
import { monthOf, saoPauloDay } from '@pfa/core/calendar';
import { and, eq, sql } from 'drizzle-orm';
import { bankCallCounts } from '../db/schema/index.ts';
import type { UserScope } from '../db/scope.ts';
import { BankError } from '../open-finance/index.ts';
import type { Services } from '../services.ts';
import type { Vault } from '../vault.ts';
import { allowance, EVERY_SYNC, type Endpoint, type SyncKind } from './callCaps.ts';

/** The count that stands for the bank's own refusal until next month. */
const REFUSED_BY_BANK = 1_000_000;
const RETRY_AFTER_MS = 500;

export interface MeteredCall<T> {
  endpoint: Endpoint;
  /** The account's external id, or the name of a list. */
  resource: string;
  /** Nothing can be shown without it, so only the bank's own refusal stops it. */
  essential?: boolean;
  /** It can wait, so like a pull it leaves the calls that the daily sync needs. */
  spare?: boolean;
  run: () => Promise<T>;
}

/** Makes a call if the month's count allows it. Undefined when it does not, or when the bank lacks the endpoint. */
export type CallMeter = <T>(call: MeteredCall<T>) => Promise<T | undefined>;

export const resourceKey = (vault: Vault, institutionId: string, resource: string): string =>
  vault.digest(`${institutionId} ${resource}`);

export async function canAffordPull(
  { tx, userId, today }: UserScope,
  resourceKeys: string[],
): Promise<boolean> {
  const counts = await tx
    .select()
    .from(bankCallCounts)
    .where(and(eq(bankCallCounts.userId, userId), eq(bankCallCounts.month, monthOf(today))));
  return EVERY_SYNC.every((endpoint) =>
    counts
      .filter((count) => count.endpoint === endpoint && resourceKeys.includes(count.resource))
      .every(({ calls }) => calls < allowance(endpoint, 'pull', today) || calls >= REFUSED_BY_BANK),
  );
}

async function withOneRetry<T>(run: () => Promise<T>): Promise<T> {
  try {
    return await run();
  } catch (error) {
    if (!(error instanceof BankError && error.code === 'unavailable')) throw error;
    await sleep(RETRY_AFTER_MS);
    return run();
  }
}

export function callMeter(
  services: Services,
  userId: string,
  institutionId: string,
  kind: SyncKind,
): CallMeter {
  const today = saoPauloDay(services.now());
  const { month, resource, endpoint, calls } = bankCallCounts;

  /** One statement, so that two processes never take the same last call. */
  async function take(call: MeteredCall<unknown>, count: number, ceiling: number): Promise<boolean> {
    const key = resourceKey(services.vault, institutionId, call.resource);
    const taken = await services.unscoped
      .insert(bankCallCounts)
      .values({ userId, month: monthOf(today), resource: key, endpoint: call.endpoint, calls: count })
      .onConflictDoUpdate({
        target: [bankCallCounts.userId, month, resource, endpoint],
        set: { calls: sql`${calls} + ${count}` },
        setWhere: sql`${calls} < ${ceiling}`,
      })
      .returning({ calls });
    return taken.length > 0;
  }

  return async (call) => {
    const ceiling = call.essential
      ? REFUSED_BY_BANK
      : allowance(call.endpoint, call.spare ? 'pull' : kind, today);
    try {
      // A call that fails costs nothing at the bank, so its retry is not counted.
      return (await take(call, 1, ceiling)) ? await withOneRetry(call.run) : undefined;
    } catch (error) {
      if (!(error instanceof BankError) || !['quota', 'not-offered'].includes(error.code)) throw error;
      if (error.code === 'quota') await take(call, REFUSED_BY_BANK, REFUSED_BY_BANK);
      return undefined;
    }
  };
}
