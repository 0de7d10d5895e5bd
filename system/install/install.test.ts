import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import manifest from '../../package.json' with { type: 'json' };
import { clientOf } from '../../apps/server/src/testing/client.ts';
import { servePurchases, untilHomeShows } from '../support/members.ts';
import { launch, outcomeOf } from '../support/processes.ts';
import { openSite } from '../support/site.ts';

const checkout = fileURLToPath(new URL('../..', import.meta.url));
const scratch = mkdtempSync(join(tmpdir(), 'pfa-install-'));
afterAll(() => rmSync(scratch, { recursive: true }));

/** As in a user's shell: with nothing that npm or the test runner set for this checkout. */
const SET_FOR_THIS_RUN =
  /^(npm_(?!config_(registry|cache|userconfig)$)|NODE_ENV$|NODE_PATH$|INIT_CWD$|VITEST)/;
const env = {
  ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !SET_FOR_THIS_RUN.test(name))),
  PATH: process.env.PATH.split(':')
    .filter((folder) => !folder.startsWith(checkout))
    .join(':'),
};

async function succeed(cwd, command, ...args) {
  const { code, output } = await outcomeOf(launch(command, args, { cwd, env }));
  expect(code, output).toBe(0);
  return output;
}

async function packed() {
  await succeed(checkout, 'npm', 'pack', '--pack-destination', scratch);
  return join(scratch, `${manifest.name}-${manifest.version}.tgz`);
}

describe.each([
  ['package', packed],
  ['git URL', async () => `git+${pathToFileURL(checkout)}`],
])('installed from a %s', (name, source) => {
  const cwd = join(scratch, name);
  const installed = join(cwd, 'node_modules', manifest.name);
  const cli = join(cwd, 'node_modules/.bin', manifest.name);

  beforeAll(async () => {
    mkdirSync(cwd);
    writeFileSync(join(cwd, 'package.json'), '{}');
    await succeed(cwd, 'npm', 'install', '--prefer-offline', '--no-audit', await source());
  }, 900_000);

  test('it answers --version and --help, and brings no source or app tooling', async () => {
    const npx = (flag) => succeed(cwd, 'npx', '--no', '--', manifest.name, flag);
    expect((await npx('--version')).trim()).toBe(manifest.version);
    expect(await npx('--help')).toMatch(/demo[^]*serve[^]*backup[^]*restore/);
    expect(readdirSync(installed, { recursive: true }).join('\n')).not.toMatch(/^apps.*\.tsx?$/m);
    expect(readdirSync(join(cwd, 'node_modules'))).not.toContain('expo');
  });

  test('the demo serves every file of the web build and offers its banks', async () => {
    const demo = launch(cli, ['demo', '--port', '0'], { cwd, env });
    onTestFinished(() => demo.end('SIGKILL'));
    const origin = (await demo.printed(/http:\/\/localhost:\d+/)).replace('localhost', '127.0.0.1');
    const read = async (path) => {
      const response = await fetch(origin + path);
      expect(response.status, path).toBe(200);
      return response.text();
    };
    const filesNamedIn = (text) => text.match(/(?<=")\/(assets|_expo)\/[^"]+\.\w+(?=")/g) ?? [];
    const scripts = await Promise.all(filesNamedIn(await read('/')).map(read));
    const needed = scripts.flatMap(filesNamedIn);
    expect(needed.join()).toContain('.ttf');
    for (const path of needed) await read(path);

    const code = await demo.printed(/(?<=Convite: )\w+/);
    const form = { code, email: 'ana@example.test', password: 'uma senha bem comprida', displayName: 'Ana' };
    const { token } = await clientOf(origin).post('/auth/signup', form);
    expect((await clientOf(origin, token).get('/institutions?q=aurora')).institutions).toHaveLength(1);
    expect(await demo.end('SIGINT')).toBe(0);
  });

  test('serve links a bank and answers the chat, with no part of the stand-in installed', async () => {
    const bundle = join(installed, 'apps/server/dist');
    for (const chunk of readdirSync(bundle)) {
      if (readFileSync(join(bundle, chunk), 'utf8').includes('// apps/stand-in-bank/'))
        rmSync(join(bundle, chunk));
    }
    expect(readdirSync(bundle).join()).not.toContain('demo');

    const site = await openSite({ cli });
    onTestFinished(() => site.close());
    const member = await (await site.serve()).signUp();
    servePurchases(site.bank, member, 2);
    await member.link('sol');
    await untilHomeShows(member, 2);
    expect(JSON.stringify(await member.post('/chat', { text: 'quanto gastei hoje?' }))).toContain('24,68');
  });
});
