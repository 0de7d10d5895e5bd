import { readFileSync } from 'node:fs';
import type { JWK } from 'jose';
import { z } from 'zod';
import type { ModelSettings } from '../settings.ts';
import { StartupError } from '../startupError.ts';

const required = z.string('is not set');
const urlOf = (protocol: RegExp, message: string) => required.pipe(z.url({ protocol, error: message }));
const httpsUrl = urlOf(/^https$/, 'must be an https URL');
const list = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const fileOf = <T>(what: string, parse: (text: string) => T) =>
  required.transform((path, context) => {
    try {
      return parse(readFileSync(path, 'utf8'));
    } catch {
      context.addIssue(`must name a readable file that holds ${what}`);
      return z.NEVER;
    }
  });
const pemFile = (what: string) => fileOf(what, (text) => z.string().includes('-----BEGIN').parse(text));
const privateJwk = z.looseObject({ kty: z.literal('RSA'), kid: z.string(), d: z.string() });
const jwkFile = fileOf('a private RSA JWK with a kid', (text): JWK => privateJwk.parse(JSON.parse(text)));

export const commonEnvironment = z.object({
  DATABASE_URL: urlOf(/^postgres(ql)?$/, 'must be a postgres:// URL').optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .optional(),
  MODEL_URL: urlOf(/^https?$/, 'must be an http or https URL').optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_API_KEY: z.string().optional(),
});

export const productionEnvironment = commonEnvironment.extend({
  PUBLIC_URL: httpsUrl
    .transform((text) => new URL(text))
    .refine(({ pathname }) => pathname === '/', 'must have no path')
    .transform(({ origin }) => origin),
  ENCRYPTION_KEY: required
    .transform((text) => Buffer.from(text, 'base64'))
    .refine((key) => key.length === 32, 'must be 32 bytes in base64 (openssl rand -base64 32)'),
  SMTP_URL: urlOf(/^smtps?$/, 'must be an smtp:// or smtps:// URL'),
  MAIL_FROM: required.includes('@', 'must hold an e-mail address'),
  TRUSTED_PROXIES: list.pipe(
    z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or ranges')),
  ),
  PASSKEY_ORIGINS: list,
  DIRECTORY_PARTICIPANTS_URL: httpsUrl,
  DIRECTORY_TOKEN_URL: httpsUrl,
  DIRECTORY_CLIENT_ID: required,
  SOFTWARE_STATEMENT_URL: httpsUrl,
  BANK_CA_FILE: pemFile('PEM certificates'),
  TRANSPORT_CERT_FILE: pemFile('a PEM certificate'),
  TRANSPORT_KEY_FILE: pemFile('a PEM private key'),
  SIGNING_JWK_FILE: jwkFile,
  ENCRYPTION_JWK_FILE: jwkFile,
});

/** Names every setting at fault, and never its value. An empty variable counts as unset. */
export function readEnvironment<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(process.env).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  throw new StartupError(
    result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join('\n'),
  );
}

export function modelSettingsOf(env: z.output<typeof commonEnvironment>): ModelSettings | undefined {
  if (!env.MODEL_URL && !env.MODEL_NAME) return undefined;
  if (!env.MODEL_URL || !env.MODEL_NAME)
    throw new StartupError('MODEL_URL and MODEL_NAME must be set together.');
  return { url: env.MODEL_URL, name: env.MODEL_NAME, apiKey: env.MODEL_API_KEY };
}
