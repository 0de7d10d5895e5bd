import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openHandOff, openRefreshToken } from '../../consents/secrets.ts';
import { openRegistrationToken } from '../../open-finance/registration.ts';
import { migrationsFolder } from '../../paths.ts';
import { authenticatorAt } from '../../testing/authenticator.ts';
import { clientOf } from '../../testing/client.ts';
import { openTestEngine } from '../../testing/engine.ts';
import { contentsOf } from '../../testing/tables.ts';
import { startWorld } from '../../testing/world.ts';
import { restoreBackup, writeBackup } from '../backup.ts';
import { embeddedEngine } from '../embedded.ts';
import { accounts, bankRegistrations, consents } from '../schema/index.ts';
import { userScopes } from '../scope.ts';

const FOLDER = new URL('./', import.meta.url);
const DUMPS = readdirSync(FOLDER).filter((name) => name.endsWith('.sql'));
const SHORT_LIVED = ['passkey_challenges', 'rate_limits'];

async function migrateUpTo(lite, lastTag) {
  const folder = mkdtempSync(join(tmpdir(), 'migrations-'));
  cpSync(migrationsFolder, folder, { recursive: true });
  const journalFile = join(folder, 'meta/_journal.json');
  const { entries } = JSON.parse(readFileSync(journalFile, 'utf8'));
  const count = entries.findIndex(({ tag }) => tag === lastTag) + 1;
  writeFileSync(journalFile, JSON.stringify({ entries: entries.slice(0, count) }));
  await migrate(drizzle(lite), { migrationsFolder: folder }).finally(() =>
    rmSync(folder, { recursive: true }),
  );
}

test('there is a stored database', () => expect(DUMPS).not.toEqual([]));

describe.each(DUMPS)('the database of %s, after every migration', (name) => {
  const dump = readFileSync(new URL(name, FOLDER), 'utf8');
  const { migration, key, member } = JSON.parse(dump.slice('-- '.length, dump.indexOf('\n')));
  const backup = join(tmpdir(), `${randomUUID()}.gz`);
  let world, phone, asStored;

  beforeAll(async () => {
    const lite = await PGlite.create();
    await migrateUpTo(lite, migration);
    // The dump's tables are in alphabetical order, so foreign keys are not checked while it loads.
    await lite.exec(`set session_replication_role = replica;\n${dump}\nreset session_replication_role`);
    asStored = await contentsOf(drizzle(lite));
    await writeBackup(drizzle(lite), backup);
    const settings = { encryptionKey: Buffer.from(key, 'base64') };
    world = await startWorld({ engine: await embeddedEngine(lite), settings });
    phone = clientOf(world.url, member.token);
  });
  afterAll(() => world.close().then(() => rmSync(backup)));

  test('had rows in every table, and has lost none', async () => {
    const migrated = await contentsOf(world.services.unscoped);
    for (const [table, rows] of Object.entries(asStored)) {
      if (!SHORT_LIVED.includes(table)) expect(rows, table).not.toEqual([]);
      expect(migrated[table], table).toHaveLength(rows.length);
    }
  });

  test('has a backup that restores to the same rows, each for its owner alone', async () => {
    const engine = await openTestEngine(world.services.log);
    await restoreBackup(engine.db, backup);
    const inUtc = (db) =>
      db.transaction((tx) => tx.execute(sql`set local time zone 'UTC'`).then(() => contentsOf(tx)));
    expect(await inUtc(engine.db)).toEqual(await inUtc(world.services.unscoped));
    const seenBy = (userId) =>
      userScopes(engine, () => new Date()).read(userId, ({ tx }) => tx.$count(accounts));
    const [{ userId }] = await engine.db.select().from(accounts);
    expect([await seenBy(userId), await seenBy(randomUUID())]).toEqual([await engine.db.$count(accounts), 0]);
    await engine.close();
  });

  test('lets its user in by session, password and passkey', async () => {
    const { anonymous, url } = world;
    const user = await phone.get('/account');
    expect(await anonymous.post('/auth/signin', member)).toMatchObject({ user });
    const answer = authenticatorAt(url, member.cpf).get(
      await anonymous.post('/auth/passkeys/signin/options'),
    );
    expect(await anonymous.post('/auth/passkeys/signin', answer)).toMatchObject({ user });
    const [{ code }] = (await phone.get('/invites')).invites;
    expect(await anonymous.post('/invites/check', { code })).toEqual({ valid: true });
  });

  test('keeps the edits, the budget and the conversation', async () => {
    const { transactions } = await phone.get('/transactions');
    expect(transactions).toHaveLength(10);
    expect(transactions.filter(({ categorySource }) => categorySource === 'user')).toMatchObject([
      { description: 'LOJA XYZ', amountCents: -7000, categoryId: 'lazer' },
    ]);
    expect((await phone.get('/category-rules')).rules).toMatchObject([{ categoryId: 'lazer' }]);
    expect((await phone.get('/budgets/2026-06')).total).toEqual({
      limitCents: 50_000,
      spentCents: 41_230,
      percent: 82,
    });
    const [question, answer] = (await phone.get('/chat')).messages;
    expect([question.role, answer.figures[0].cents]).toEqual(['user', 41_230]);
    expect((await phone.post('/chat', { text: 'e em lazer?' })).figures[0].cents).toBe(7000);
  });

  test('keeps the consents, and opens every sealed value', async () => {
    const { unscoped, vault } = world.services;
    expect((await phone.get('/account/export')).cpf).toBe(member.cpf);
    expect((await phone.get('/consents')).consents).toMatchObject([
      { status: 'pending' },
      { status: 'revoked', revocationPending: true },
      { status: 'active' },
    ]);
    expect((await phone.get('/read-only')).reads).not.toEqual([]);
    const [active, , pending] = await unscoped.select().from(consents).orderBy(consents.createdAt);
    expect(openRefreshToken(vault, active.id, active.refreshTokenSealed)).not.toBe('');
    expect(openHandOff(vault, pending.id, pending.handOffSealed).cpf).toBe(member.cpf);
    for (const registration of await unscoped.select().from(bankRegistrations)) {
      expect(openRegistrationToken(vault, registration)).not.toBe('');
    }
  });

  test.each(['2026-06-18', '2026-06-19'])(
    'gives the same figures on %s, stored or worked out anew',
    async (day) => {
      world.setNow(`${day}T15:00:00-03:00`);
      expect(await phone.get('/home')).toMatchObject({
        balanceCents: 420_000,
        projection: { cents: 260_000 },
        cards: [{ usedPercent: 25 }],
      });
    },
  );
});
