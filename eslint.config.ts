// ESLint loads this file with jiti, which knip brings.
import type { Linter } from 'eslint';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.ts', '**/*.test.tsx', '**/*.spec.ts'];

const NETWORK_MESSAGE = 'Only the gateway, the model adapter and the mail adapter may use the network.';
const NETWORK_MODULES = [
  '^(node:)?(_http_\\w+|_tls_\\w+|https?|http2|net|tls|dgram|dns)(/|$)',
  '^(node:)?(child_process|cluster|worker_threads|module|vm|inspector)(/|$)',
  '^(undici|axios|got|ky|node-fetch|ws|nodemailer|ai|@ai-sdk)(/|$)',
  'node_modules|/testing/',
].join('|');
const NETWORK_GLOBALS = ['fetch', 'WebSocket', 'EventSource', 'XMLHttpRequest'];

/** Ways to reach a client without naming it where the other rules look. */
const INDIRECT_ACCESS = [
  'ImportExpression:not([source.value=/^\\./])',
  'ImportExpression[source.value=/node_modules|testing/]',
  'Identifier[name=/^(global|getBuiltinModule|eval|Function)$/]:not(Property > .key)',
  "MemberExpression[object.name='process'][property.name=/^(binding|dlopen)$/]",
  ":not(MemberExpression[computed=false]) > Identifier[name='globalThis']",
];

const noNetworkGlobals: Linter.RulesRecord = {
  'no-restricted-globals': [
    'error',
    {
      globals: NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      checkGlobalObject: true,
    },
  ],
  'no-restricted-syntax': [
    'error',
    ...INDIRECT_ACCESS.map((selector) => ({
      selector,
      message: 'Import packages statically and name globals plainly, where the rules see them.',
    })),
  ],
};

const forbid = (...patterns: object[]): Linter.RulesRecord => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});
const networkModules = { regex: NETWORK_MODULES, allowTypeImports: true, message: NETWORK_MESSAGE };
const remoteKeys = { regex: '^jose', importNames: ['createRemoteJWKSet'], message: NETWORK_MESSAGE };
const bankProtocol = {
  regex: '^openid-client',
  message: 'Only the OAuth client, which calls through the gateway, may use openid-client.',
};
const standIn = { regex: 'stand-in-bank', message: 'Only the demo and tests may load the stand-in bank.' };

export default defineConfig(
  globalIgnores(['**/dist', '**/.dist-*', '**/.expo', '.data', 'test-results', 'apps/mobile/{ios,android}']),
  { files: ['apps/mobile/**'], extends: [expo] },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{packages/core,apps/server,apps/stand-in-bank}/src/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['packages/core/**/*.ts'],
    ignores: TESTS,
    rules: forbid({
      regex: '^(?!\\.|zod$|cpf-cnpj-validator$)|/apps/',
      message: 'Core is pure and depends on no app.',
    }),
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: forbid(
      {
        regex: '^@pfa/core/contracts|^zod',
        allowTypeImports: true,
        message: 'The app takes only types from contracts.',
      },
      { regex: '^@pfa/(?!core/)|/server/|/stand-in-bank/', message: 'The app imports only core.' },
    ),
  },
  {
    files: ['apps/stand-in-bank/**/*.ts'],
    rules: forbid({ regex: '/server/src', message: 'The bank shares no code with the receiver.' }),
  },
  {
    files: ['apps/server/src/**/*.ts'],
    ignores: [...TESTS, 'apps/server/src/testing/**'],
    rules: { ...forbid(networkModules, remoteKeys, bankProtocol, standIn), ...noNetworkGlobals },
  },
  { files: ['packages/core/src/**/*.ts'], ignores: TESTS, rules: noNetworkGlobals },
  {
    files: ['apps/server/src/open-finance/{oauthClient,authorisation}.ts'],
    rules: forbid(networkModules, remoteKeys, standIn),
  },
  { files: ['apps/server/src/commands/demo.ts'], rules: forbid(networkModules, remoteKeys, bankProtocol) },
  {
    files: [
      'apps/server/src/open-finance/gateway.ts',
      'apps/server/src/chat/model/**/*.ts',
      'apps/server/src/mail/mailer.ts',
      'apps/server/src/ports.ts',
    ],
    ignores: TESTS,
    rules: forbid(bankProtocol, standIn),
  },
);
