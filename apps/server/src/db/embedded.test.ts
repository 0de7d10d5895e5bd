import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { embeddedEngine, lockDataDir, openOnDisk } from './embedded.ts';

const dataDir = fs.mkdtempSync(join(tmpdir(), 'embedded-'));
afterAll(() => fs.rmSync(dataDir, { recursive: true }));

test('a data folder has one owner at a time', () => {
  const release = lockDataDir(dataDir);
  expect(() => lockDataDir(dataDir)).toThrow(/in use/);
  release();
  lockDataDir(dataDir)();
});

test('every commit is flushed to disk', async () => {
  const lite = await openOnDisk(dataDir);
  await lite.exec('create table probe (n int)');
  const flush = vi.spyOn(fs, 'fdatasyncSync');
  syncBuiltinESMExports();
  for (let n = 0; n < 5; n += 1) await lite.query('insert into probe values ($1)', [n]);
  expect(flush.mock.calls.length).toBeGreaterThanOrEqual(5);
  await lite.close();
});

test('maintenance makes a checkpoint, so that the log can be reused', async () => {
  const lite = await openOnDisk(dataDir);
  const engine = await embeddedEngine(lite);
  const checkpoint = async () => (await lite.query('select redo_lsn from pg_control_checkpoint()')).rows;
  const before = await checkpoint();
  await engine.maintain();
  expect(await checkpoint()).not.toEqual(before);
  await engine.close();
});
