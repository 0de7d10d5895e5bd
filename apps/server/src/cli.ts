#!/usr/bin/env node
import { resolve } from 'node:path';
import { Command, InvalidArgumentError, Option } from 'commander';
import type { DemoOptions } from './commands/demo.ts';
import type { ServeOptions } from './commands/serve.ts';
import { webBuildFolder } from './paths.ts';
import { StartupError } from './startupError.ts';
import { version } from './version.ts';

function portNumber(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535)
    throw new InvalidArgumentError('Use a number from 0 to 65535.');
  return Number(text);
}

const program = new Command('personal-finance-ai')
  .description('A read-only money adviser for Brazilians')
  .version(version);

const serverCommand = (name: string, description: string, dataDir: string) =>
  program
    .command(name)
    .description(description)
    .option('--port <number>', 'port to listen on; 0 takes a free one', portNumber, 3000)
    .option('--host <address>', 'address to listen on', '127.0.0.1')
    .option('--data-dir <folder>', 'where the embedded database is kept', dataDir)
    .addOption(
      new Option('--web-dir <folder>', "the app's web build")
        .argParser((path) => resolve(path))
        .default(webBuildFolder, 'the one that ships'),
    );

// Imported on demand, so that --help is quick and `serve` never loads the stand-in bank.
serverCommand('demo', 'run the product against a stand-in bank with fictitious data', '.data/demo').action(
  async (options: DemoOptions) => (await import('./commands/demo.ts')).runDemo(options),
);

serverCommand('serve', 'run in production, configured by environment variables', '.data/production')
  .addOption(
    new Option('--role <role>', 'what this process does').choices(['all', 'api', 'worker']).default('all'),
  )
  .action(async (options: ServeOptions) => (await import('./commands/serve.ts')).runServe(options));

await program.parseAsync().catch((error: unknown) => {
  if (!(error instanceof StartupError)) throw error;
  program.error(error.message);
});
