import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.ts', '**/*.test.tsx', '**/*.spec.ts'];

const NETWORK_MESSAGE = 'Only the gateway, the model adapter and the mail adapter may use the network.';
const NETWORK_MODULES =
  '^(node:)?(https?|http2|net|tls|dgram|dns|child_process|worker_threads|module)(/|$)|^(undici|axios|got|ky|node-fetch|ws|nodemailer|ai|@ai-sdk)(/|$)';
const NETWORK_GLOBALS = ['fetch', 'WebSocket', 'EventSource', 'XMLHttpRequest'];

const forbid = (...patterns) => ({ '@typescript-eslint/no-restricted-imports': ['error', { patterns }] });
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
    files: ['**/*.{ts,tsx,mjs}'],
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
    rules: {
      ...forbid(networkModules, remoteKeys, bankProtocol, standIn),
      'no-restricted-globals': [
        'error',
        {
          globals: NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
          checkGlobalObject: true,
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportExpression:not([source.value=/^\\./])',
          message: 'Import packages statically, where the rules see them.',
        },
      ],
    },
  },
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
