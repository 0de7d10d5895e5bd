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

/** Runs until a signal asks for a graceful stop. */
export function superviseProcess(stop: () => Promise<void>, log: Logger): void {
  // The job queue does not await the completion of a job, which fails while the database is away.
  process.on('unhandledRejection', (err) => log.error({ err }, 'background work failed'));
  // Node would print the error's message, which can quote a user's data.
  process.on('uncaughtException', (err) => {
    log.fatal({ err }, 'crashed');
    process.exit(1);
  });

  async function stopAndExit() {
    log.info('stopping');
    await stop();
    process.exit(0);
  }
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= stopAndExit().catch((err: unknown) => {
        log.error({ err }, 'stop failed');
        process.exit(1);
      });
    });
  }
}
