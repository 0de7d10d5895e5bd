import { randomBytes } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { availablePort } from '../../apps/server/src/ports.ts';
import { eventually } from '../../apps/server/src/testing/client.ts';
import { authorise, callTo, purchasesOnHome, servePurchases, untilHomeShows } from '../support/members.ts';
import { outcomeOf } from '../support/processes.ts';
import { openSite } from '../support/site.ts';

let site;
beforeAll(async () => {
  site = await openSite({ demo: true });
});
afterAll(() => site.close());

async function refusalOf(changes, args = []) {
  const { code, output } = await outcomeOf(
    site.run(['serve', '--port', '0', '--web-dir', 'web', ...args], changes),
  );
  expect(code).toBe(1);
  return output.trim().split('\n');
}

describe('a start that cannot work', () => {
  test('names each bad setting on a line of its own, and never its value', async () => {
    const bad = {
      DATABASE_URL: 'mysql://secret',
      PUBLIC_URL: 'http://secret.example.test',
      ENCRYPTION_KEY: '',
      SMTP_URL: 'secret',
      MAIL_FROM: 'secret',
      TRUSTED_PROXIES: 'secret',
      DIRECTORY_TOKEN_URL: 'http://secret.example.test',
      BANK_CA_FILE: 'secret.pem',
      SIGNING_JWK_FILE: 'ca.pem',
    };
    const lines = await refusalOf(bad);
    expect(lines.map((line) => line.split(' ')[0])).toEqual(Object.keys(bad));
    expect(lines.join()).not.toContain('secret');
  });

  test.each([
    ['a role without PostgreSQL', ['--role', 'worker'], /needs DATABASE_URL/],
    ['a missing web build', ['--web-dir', 'nowhere'], /no web build/],
    ['a data folder that is a file', ['--data-dir', 'ca.pem'], /Cannot write to the data folder/],
  ])('says %s in one line', async (_, args, message) => {
    expect(await refusalOf({}, args)).toEqual([expect.stringMatching(message)]);
  });

  test('says in one line why the database is of no use', async () => {
    const closedPort = await availablePort({ host: '127.0.0.1', port: 0 });
    const unreachable = await refusalOf({
      DATABASE_URL: `postgres://pfa:secret@127.0.0.1:${closedPort}/pfa`,
    });
    expect(unreachable).toEqual([expect.stringMatching(/DATABASE_URL.*ECONNREFUSED/)]);
    expect(unreachable.join()).not.toContain('secret');

    const missing = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: 'missing' }).href;
    expect(await refusalOf({ DATABASE_URL: missing })).toEqual([expect.stringMatching(/does not exist/)]);
  });
});

describe('in production', () => {
  let server, founder;
  beforeAll(async () => {
    server = await site.serve();
    founder = await server.signUp();
  });

  test('a user confirms their address by mail, links a bank over https and asks, and the log has none of it', async () => {
    const mail = await eventually('the mail', async () => site.mailbox.mails[0]);
    expect(mail.to).toEqual([founder.user.email]);
    const [code] = /(?<=Ajustes: )\w+/.exec(mail.source.replaceAll('=\r\n', ''));
    await founder.post('/auth/email/confirm', { code });

    const consent = await founder.link('aurora');
    expect(consent).toMatchObject({ status: 'active', lastSyncError: null });
    expect((await founder.get('/home')).cards).toHaveLength(1);
    expect(JSON.stringify(await founder.post('/chat', { text: 'qual é o meu saldo?' }))).toContain('R$');
    expect((await founder.get('/meta')).demo).toBeNull();

    const lines = server.output().trim().split('\n');
    expect(lines.filter((line) => !/^\{"level":30,|^Personal Finance AI: |^Convite: /.test(line))).toEqual(
      [],
    );
    for (const secret of [code, founder.user.email, founder.cpf, founder.token, 'R$'])
      expect(server.output()).not.toContain(secret);
  });

  test('a busy port or data folder is said in one line', async () => {
    const { port } = new URL(server.origin);
    expect(await refusalOf({}, ['--port', port])).toEqual([expect.stringMatching(/^Port \d+ is in use/)]);
    expect(await refusalOf({})).toEqual([expect.stringMatching(/^The data folder .* is in use/)]);
  });

  test('a stop answers the request under way, and cuts short a first sync without failing its link', async () => {
    const member = await server.signUp(founder);
    servePurchases(site.bank, member, 3);
    const sync = site.bank.pause('sol', callTo(member, 'balances'));
    await authorise(site.bank, member);
    await sync.reached;
    const call = site.bank.pause('ipe', /\/consents$/);
    const request = founder.call('POST', '/consents', { institutionId: 'ipe', scopes: ['accounts'] });
    await call.reached;

    const exited = server.end('SIGTERM');
    await server.printed(/"msg":"stopping"/);
    call.release();
    expect((await request).status).toBe(201);
    expect(await exited).toBe(0);
    sync.release();

    server = await site.serve();
    await untilHomeShows(server.as(member), 3);
  });

  test('a stop lets a sync that is nearly done land', async () => {
    const member = await server.signUp(founder);
    servePurchases(site.bank, member, 5);
    const sync = site.bank.pause('sol', callTo(member, 'transactions-current'));
    await authorise(site.bank, member);
    await sync.reached;
    const exited = server.end('SIGINT');
    await server.printed(/"msg":"stopping"/);
    sync.release();
    expect(await exited).toBe(0);

    site.bank.setDown('sol', true);
    server = await site.serve();
    expect(await purchasesOnHome(server.as(member))).toBe(5);
  });

  test('another ENCRYPTION_KEY is refused in one line', async () => {
    await server.end('SIGTERM');
    expect(await refusalOf({ ENCRYPTION_KEY: randomBytes(32).toString('base64') })).toEqual([
      'ENCRYPTION_KEY is not the key with which this database was encrypted.',
    ]);
  });
});
