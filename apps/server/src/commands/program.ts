import { resolve } from 'node:path';
import { Command, InvalidArgumentError, Option } from 'commander';
import { webBuildFolder } from '../paths.ts';
import { StartupError } from '../startupError.ts';
import { version } from '../version.ts';
import type { BackupOptions } from './backup.ts';
import type { DemoOptions } from './demo.ts';
import type { ServeOptions } from './serve.ts';

const PRODUCTION_DATA = '.data/production';

function portNumber(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535)
    throw new InvalidArgumentError('Use a number from 0 to 65535.');
  return Number(text);
}

const databaseCommand = (program: Command, usage: string, description: string, dataDir = PRODUCTION_DATA) =>
  program
    .command(usage)
    .description(description)
    .option('--data-dir <folder>', 'where the embedded database is kept', dataDir);

const serverCommand = (...command: Parameters<typeof databaseCommand>) =>
  databaseCommand(...command)
    .option('--port <number>', 'port to listen on; 0 takes a free one', portNumber, 3000)
    .option('--host <address>', 'address to listen on', '127.0.0.1')
    .addOption(
      new Option('--web-dir <folder>', "the app's web build")
        .argParser((path) => resolve(path))
        .default(webBuildFolder, 'the one that ships'),
    );

/** A checkout passes `buildWeb`, which the demo calls once its port and folder are known to be free. */
export async function runProgram(args: string[], buildWeb?: () => void): Promise<void> {
  const program = new Command('personal-finance-ai')
    .description('A read-only money adviser for Brazilians')
    .version(version);

  // Imported on demand, so that --help is quick and `serve` never loads the stand-in bank.
  serverCommand(program, 'demo', 'run against a stand-in bank with fictitious data', '.data/demo').action(
    async (options: DemoOptions) => (await import('./demo.ts')).runDemo(options, buildWeb),
  );

  serverCommand(program, 'serve', 'run in production, configured by environment variables')
    .addOption(
      new Option('--role <role>', 'what this process does').choices(['all', 'api', 'worker']).default('all'),
    )
    .action(async (options: ServeOptions) => (await import('./serve.ts')).runServe(options));

  databaseCommand(program, 'backup <file>', 'write the whole database to a file').action(
    async (file: string, options: BackupOptions) => (await import('./backup.ts')).runBackup(file, options),
  );

  databaseCommand(program, 'restore <file>', 'fill a new database, of either kind, from a backup').action(
    async (file: string, options: BackupOptions) => (await import('./backup.ts')).runRestore(file, options),
  );

  await program.parseAsync(args, { from: 'user' }).catch((error: unknown) => {
    if (!(error instanceof StartupError)) throw error;
    program.error(error.message);
  });
}
