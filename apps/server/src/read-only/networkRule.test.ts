import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

// These rules need no types, and loading the project for them would take most of a minute.
const eslint = new ESLint({
  overrideConfig: { languageOptions: { parserOptions: { projectService: false } } },
  ruleFilter: ({ ruleId }) => ruleId.includes('no-restricted-'),
  allowInlineConfig: false,
});

async function violationsIn(file, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath: `apps/server/src/${file}` });
  expect(messages.filter(({ fatal }) => fatal)).toEqual([]);
  return messages.length;
}

test('no server code has a network client of its own, whatever its lint comments say', async () => {
  const results = await eslint.lintFiles(['apps/server/src', 'packages/core/src']);
  expect(results.length).toBeGreaterThan(50);
  expect(
    results.flatMap(({ filePath, messages }) => messages.map(({ message }) => `${filePath}: ${message}`)),
  ).toEqual([]);
});

test.each([
  "await fetch('https://bank.example');",
  "await globalThis.fetch('https://bank.example');",
  "new WebSocket('wss://bank.example');",
  "import { request } from 'node:https';",
  "import net from 'net';",
  "import { request } from 'undici';",
  "export { request } from 'undici';",
  "import axios from 'axios';",
  "import { discovery } from 'openid-client';",
  "import { createRemoteJWKSet } from 'jose';",
  "import { exec } from 'node:child_process';",
  "await import('node:https');",
  "process.getBuiltinModule('node:https');",
  "await global.fetch('https://bank.example');",
  'const { fetch: get } = globalThis;',
  "await globalThis['fet' + 'ch']('https://bank.example');",
  "import { ClientRequest } from '_http_client';",
  "import { request } from '../../../../node_modules/undici/index.js';",
  "import { clientOf } from '../testing/client.ts';",
  "// eslint-disable-next-line\nawait fetch('https://bank.example');",
])('planted: %s', async (code) => {
  for (const file of ['chat/tools/planted.ts', 'consents/planted.ts', 'open-finance/planted.ts']) {
    expect(await violationsIn(file, code), file).toBeGreaterThan(0);
  }
});

test('planted: a call from core, which the server loads', async () => {
  const code = "await fetch('https://bank.example');";
  expect(await violationsIn('../../../packages/core/src/planted.ts', code)).toBe(1);
});

test('the gateway may use the network', async () => {
  expect(await violationsIn('open-finance/gateway.ts', "import { request } from 'undici';")).toBe(0);
});
