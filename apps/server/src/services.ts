import type { Db, Engine } from './db/engine.ts';
import { userScopes, type UserScopes } from './db/scope.ts';
import { startJobQueue, type JobQueue } from './jobs/queue.ts';
import type { Logger } from './log.ts';
import type { Mailer } from './mail/mailer.ts';
import { createReceiver, type Receiver } from './open-finance/index.ts';
import type { Settings } from './settings.ts';
import { createVault, type Vault } from './vault.ts';

export interface Foundations {
  settings: Settings;
  engine: Engine;
  mailer: Mailer;
  log: Logger;
  /** The one clock. */
  now: () => Date;
}

/** What routes and jobs work with. */
export interface Services extends Foundations, UserScopes {
  /** Not restricted to a user: for sign-in and sweeps. Using it inside a transaction deadlocks the embedded database. */
  unscoped: Db;
  vault: Vault;
  jobs: JobQueue;
  receiver: Receiver;
}

export async function createServices(foundations: Foundations): Promise<Services> {
  const { settings, engine, log, now } = foundations;
  const vault = createVault(settings.encryptionKey);
  return {
    ...foundations,
    ...userScopes(engine, now),
    unscoped: engine.db,
    vault,
    jobs: await startJobQueue(engine, log),
    receiver: await createReceiver({ settings: settings.openFinance, engine, vault, log, now }),
  };
}
