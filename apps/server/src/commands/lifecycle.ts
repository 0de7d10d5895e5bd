import { embeddedEngine, openOnDisk } from '../db/embedded.ts';
import type { Engine } from '../db/engine.ts';
import { postgresEngine } from '../db/postgres.ts';
import { foundingInviteCode } from '../invites/queries.ts';
import type { Logger } from '../log.ts';
import type { Services } from '../services.ts';

/** The embedded database needs its folder locked first. */
export async function openEngine(
  databaseUrl: string | undefined,
  dataDir: string,
  log: Logger,
): Promise<Engine> {
  return databaseUrl ? postgresEngine(databaseUrl, log) : embeddedEngine(await openOnDisk(dataDir));
}

export async function announce({ settings, unscoped, now }: Services): Promise<void> {
  const code = await foundingInviteCode(unscoped, now());
  console.log(`Personal Finance AI: ${settings.publicUrl}${code ? `\nConvite: ${code}` : ''}`);
}

export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= stop().then(() => process.exit(0));
    });
  }
}
