import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startWorld } from '../testing/world.ts';

const webDir = mkdtempSync(join(tmpdir(), 'web-'));
let world;
beforeAll(async () => {
  for (const name of ['index.html', 'app.js']) writeFileSync(join(webDir, name), 'text '.repeat(5000));
  world = await startWorld({ settings: { webDir } });
});
afterAll(() => world.close().finally(() => rmSync(webDir, { recursive: true })));

test.each(['/api/openapi.json', '/app.js', '/chat'])('%s is gzipped once', async (path) => {
  const response = await fetch(world.url + path);
  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect(await response.text()).toMatch(/^(\{"openapi"|text )/);
});
