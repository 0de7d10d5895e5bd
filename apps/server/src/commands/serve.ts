import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { z } from 'zod';
import { lockDataDir } from '../db/embedded.ts';
import { createLogger } from '../log.ts';
import { smtpMailer } from '../mail/mailer.ts';
import { availablePort, type Address } from '../ports.ts';
import { startServer } from '../server.ts';
import { returnUrlAt, type Settings } from '../settings.ts';
import { StartupError } from '../startupError.ts';
import { version } from '../version.ts';
import { checkEncryptionKey } from './encryptionKey.ts';
import { modelSettingsOf, productionEnvironment, readEnvironment } from './environment.ts';
import { announce, openEngine, superviseProcess } from './lifecycle.ts';

export interface ServeOptions extends Address {
  dataDir: string;
  webDir: string;
  role: 'all' | 'api' | 'worker';
}

function settingsOf(env: z.output<typeof productionEnvironment>, webDir: string): Settings {
  return {
    publicUrl: env.PUBLIC_URL,
    encryptionKey: env.ENCRYPTION_KEY,
    openFinance: {
      participantsUrl: env.DIRECTORY_PARTICIPANTS_URL,
      directoryTokenUrl: env.DIRECTORY_TOKEN_URL,
      directoryClientId: env.DIRECTORY_CLIENT_ID,
      softwareStatementUrl: env.SOFTWARE_STATEMENT_URL,
      caPem: env.BANK_CA_FILE,
      transportCertPem: env.TRANSPORT_CERT_FILE,
      transportKeyPem: env.TRANSPORT_KEY_FILE,
      signingKey: env.SIGNING_JWK_FILE,
      encryptionKey: env.ENCRYPTION_JWK_FILE,
      redirectUris: [returnUrlAt(env.PUBLIC_URL)],
      allowPlainHttpConsentPage: false,
    },
    model: modelSettingsOf(env),
    webDir,
    trustedProxies: env.TRUSTED_PROXIES,
    passkeyOrigins: env.PASSKEY_ORIGINS,
    rateLimits: true,
  };
}

export async function runServe({ host, port, dataDir, webDir, role }: ServeOptions): Promise<void> {
  const env = readEnvironment(productionEnvironment);
  const settings = settingsOf(env, webDir);
  if (role !== 'all' && !env.DATABASE_URL) throw new StartupError(`--role ${role} needs DATABASE_URL.`);
  if (role !== 'worker' && !existsSync(join(webDir, 'index.html')))
    throw new StartupError(`There is no web build in ${webDir}. Run "npm run build" or give --web-dir.`);
  const address = { host, port };
  await availablePort(address);
  if (!env.DATABASE_URL) lockDataDir(dataDir);

  const log = createLogger(env.LOG_LEVEL ?? 'info');
  const engine = await openEngine(env.DATABASE_URL, dataDir, log);
  await checkEncryptionKey(engine, settings.encryptionKey, 'ENCRYPTION_KEY');
  const mailer = smtpMailer(env.SMTP_URL, env.MAIL_FROM);
  const worker = { sweeps: true };
  const roles = { all: { api: address, worker }, api: { api: address }, worker: { health: address, worker } };
  const server = await startServer({ settings, engine, mailer, log, now: () => new Date() }, roles[role]);
  superviseProcess(server.stop, log);
  if (role !== 'worker') await announce(server.services);
  log.info({ role, version }, 'started');
}
