import { restoreBackup, writeBackup } from '../db/backup.ts';
import { hasDatabase, lockDataDir } from '../db/embedded.ts';
import type { Db } from '../db/engine.ts';
import { createLogger } from '../log.ts';
import { StartupError } from '../startupError.ts';
import { commonEnvironment, readEnvironment } from './environment.ts';
import { openEngine } from './lifecycle.ts';

export interface BackupOptions {
  dataDir: string;
}

const databaseUrl = () => readEnvironment(commonEnvironment.pick({ DATABASE_URL: true })).DATABASE_URL;

/** Only an error's code is shown, since the database's message would quote rows. */
async function onDatabase(dataDir: string, work: (db: Db) => Promise<number>, failure: string) {
  if (!databaseUrl()) lockDataDir(dataDir);
  const engine = await openEngine(databaseUrl(), dataDir, createLogger('silent'));
  return work(engine.db)
    .catch((error: NodeJS.ErrnoException) => {
      if (error instanceof StartupError) throw error;
      const { code } = (error.cause ?? error) as NodeJS.ErrnoException;
      throw new StartupError(`${failure}${code ? ` (${code})` : ''}.`);
    })
    .finally(() => engine.close());
}

export async function runBackup(file: string, { dataDir }: BackupOptions): Promise<void> {
  if (!databaseUrl() && !hasDatabase(dataDir))
    throw new StartupError(`There is no database in ${dataDir}. Give --data-dir or set DATABASE_URL.`);
  const rows = await onDatabase(dataDir, (db) => writeBackup(db, file), `Cannot write ${file}`);
  console.log(`Wrote ${rows} rows to ${file}. Keep the encryption key too: it is not in the backup.`);
}

export async function runRestore(file: string, { dataDir }: BackupOptions): Promise<void> {
  const failure = `Nothing was restored: ${file} cannot be read as a whole backup`;
  const rows = await onDatabase(dataDir, (db) => restoreBackup(db, file), failure);
  console.log(`Restored ${rows} rows from ${file}.`);
}
