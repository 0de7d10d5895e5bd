import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { runDemo } from '../../apps/server/src/commands/demo.ts';
import { lockDataDir } from '../../apps/server/src/db/embedded.ts';
import { webBuildFolder } from '../../apps/server/src/paths.ts';

test('in a checkout, a busy port or folder is refused before the web build starts', async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'pfa-start-'));
  const release = lockDataDir(dataDir);
  const listener = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => {
    listener.close();
    release();
    rmSync(dataDir, { recursive: true });
  });
  await once(listener, 'listening');

  const buildWeb = vi.fn();
  const startOn = (port) => runDemo({ host: '127.0.0.1', port, dataDir, webDir: webBuildFolder }, buildWeb);
  await expect(startOn(listener.address().port)).rejects.toThrow(/^Port \d+ is in use/);
  await expect(startOn(0)).rejects.toThrow(/^The data folder .* is in use/);
  expect(buildWeb).not.toHaveBeenCalled();
});
