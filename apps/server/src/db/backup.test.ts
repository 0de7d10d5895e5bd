import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startWorld } from '../testing/world.ts';
import { restoreBackup, writeBackup } from './backup.ts';
import { chatExchanges, users } from './schema/index.ts';

test('stored JSON with a NUL or half of a surrogate pair does not spoil a backup', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'backup-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const world = await startWorld();
  onTestFinished(() => world.close());
  const db = world.services.unscoped;
  const file = join(folder, 'backup.gz');

  await (await world.signUp()).post('/chat', { text: 'oi' });
  const sound = ['😀', '\\u0000', '\\ud83d', '\u0001'];
  await db.update(chatExchanges).set({ calls: ['a\0', '\ud83d', '\\\ude00', ...sound] });
  await writeBackup(db, file);
  await db.delete(users);
  await restoreBackup(db, file);

  expect(await db.select().from(chatExchanges)).toMatchObject([
    { calls: ['a\uFFFD', '\uFFFD', '\\\uFFFD', ...sound] },
  ]);
}, 60_000);
