import { X509Certificate } from 'node:crypto';
import type { SecureContext } from 'node:tls';
import { importJWK, type CryptoKey, type JWK } from 'jose';
import { StartupError } from '../startupError.ts';
import { allow } from './allowList.ts';
import { mutualTls } from './gateway.ts';
import type { OpenFinanceSettings } from './settings.ts';

export interface NamedKey {
  key: CryptoKey;
  kid: string;
  alg: string;
}

export interface Credentials {
  transport: SecureContext;
  signing: NamedKey;
  encryption: NamedKey;
}

function orRefuse<T>(make: () => T, message: string): T {
  try {
    return make();
  } catch {
    throw new StartupError(message);
  }
}

function loadTransport({ caPem, transportCertPem: cert, transportKeyPem: key }: OpenFinanceSettings) {
  orRefuse(() => new X509Certificate(caPem), 'The Open Finance CA bundle is not a PEM certificate.');
  const { validTo } = orRefuse(
    () => new X509Certificate(cert),
    'The transport certificate is not valid PEM.',
  );
  // TLS runs on the real clock, whatever the product's clock says.
  if (Date.parse(validTo) < Date.now())
    throw new StartupError(`The transport certificate expired on ${validTo}.`);
  return orRefuse(
    () => mutualTls(caPem, cert, key),
    'The transport key is unreadable or does not belong to the transport certificate.',
  );
}

async function loadKey(jwk: JWK, alg: string, use: string): Promise<NamedKey> {
  const key = await importJWK(jwk, alg).catch(() => undefined);
  if (!key || key instanceof Uint8Array || key.type !== 'private' || !jwk.kid) {
    throw new StartupError(`The ${use} key must be a private RSA JWK for ${alg}, with a "kid".`);
  }
  return { key, kid: jwk.kid, alg };
}

export async function loadCredentials(settings: OpenFinanceSettings): Promise<Credentials> {
  const addresses = [settings.participantsUrl, settings.directoryTokenUrl, settings.softwareStatementUrl];
  const refused = addresses.find((address) => allow('GET', address).length === 0);
  if (refused !== undefined)
    throw new StartupError(`The directory address ${refused} is not a plain https URL.`);
  return {
    transport: loadTransport(settings),
    signing: await loadKey(settings.signingKey, 'PS256', 'signing'),
    encryption: await loadKey(settings.encryptionKey, 'RSA-OAEP', 'encryption'),
  };
}
