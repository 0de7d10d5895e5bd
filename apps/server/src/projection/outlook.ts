import type { Ledger } from '@pfa/core/ledger';
import { analyse, type Analysis, type Outlook } from '@pfa/core/projection';
import { and, eq, sql } from 'drizzle-orm';
import { prepared, THE_USER } from '../db/prepared.ts';
import { outlooks } from '../db/schema/index.ts';
import type { UserScope, UserScopes } from '../db/scope.ts';
import { homeFiguresOf, type HomeFigures } from './homeFigures.ts';
import { loadLedger } from '../ledger/load.ts';
import { loadChoices } from './choices.ts';

/** Raise it when the outlook's shape or rules change: stored ones are then worked out again. */
const VERSION = 3;

interface Stored {
  outlook: Outlook;
  home: HomeFigures;
}

export const analyseLedger = async (scope: UserScope, ledger: Ledger): Promise<Analysis> =>
  analyse(ledger, await loadChoices(scope), scope);

/** Works out and stores today's outlook. Whatever changes the ledger calls it in the same transaction. */
export async function refreshOutlook(scope: UserScope, ledger: Ledger): Promise<Analysis & Stored> {
  const analysis = await analyseLedger(scope, ledger);
  const home = homeFiguresOf(analysis.outlook);
  const excluded = {
    day: sql`excluded.day`,
    version: VERSION,
    outlook: sql`excluded.outlook`,
    home: sql`excluded.home`,
  };
  await scope.tx
    .insert(outlooks)
    .values({ userId: scope.userId, day: scope.today, version: VERSION, outlook: analysis.outlook, home })
    .onConflictDoUpdate({ target: outlooks.userId, set: excluded });
  return { ...analysis, home };
}

const selectPart = (part: keyof Stored) =>
  prepared((tx) =>
    tx
      .select({ value: sql`${outlooks[part]}` })
      .from(outlooks)
      .where(
        and(
          eq(outlooks.userId, THE_USER),
          eq(outlooks.day, sql.placeholder('today')),
          eq(outlooks.version, VERSION),
        ),
      ),
  );

const SELECT = { outlook: selectPart('outlook'), home: selectPart('home') };

async function storedToday<Part extends keyof Stored>(scope: UserScope, part: Part) {
  const [row] = await SELECT[part](scope, { today: scope.today });
  return row?.value as Stored[Part] | undefined;
}

/** Today's outlook. It writes nothing, so it works in a read-only scope. */
export async function readOutlook(scope: UserScope): Promise<Outlook> {
  return (
    (await storedToday(scope, 'outlook')) ?? (await analyseLedger(scope, await loadLedger(scope))).outlook
  );
}

/** Runs `use` on a part of today's outlook, which the day's first request works out and stores. */
export async function withStored<Part extends keyof Stored, Result>(
  { read, write }: UserScopes,
  userId: string,
  part: Part,
  use: (scope: UserScope, stored: Stored[Part]) => Result | Promise<Result>,
): Promise<Result> {
  const fresh = await read(userId, async (scope) => {
    const stored = await storedToday(scope, part);
    return stored && { result: await use(scope, stored) };
  });
  if (fresh) return fresh.result;

  return write(userId, async (scope) => {
    // Another request may have stored it while this one waited for its turn.
    const stored = await storedToday(scope, part);
    if (stored) return use(scope, stored);
    const refreshed: Stored = await refreshOutlook(scope, await loadLedger(scope));
    return use(scope, refreshed[part]);
  });
}

/** Today's outlook, stored if it was not yet. Call it outside any scope. */
export const ensureOutlook = (scopes: UserScopes, userId: string): Promise<Outlook> =>
  withStored(scopes, userId, 'outlook', (_, outlook) => outlook);
