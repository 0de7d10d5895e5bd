import type { JWK } from 'jose';
import type { Engine } from '../db/engine.ts';
import type { Logger } from '../log.ts';
import type { Vault } from '../vault.ts';

export * from './reader.ts';

export interface OpenFinanceSettings {
  participantsUrl: string;
  directoryTokenUrl: string;
  directoryClientId: string;
  softwareStatementUrl: string;
  caPem: string;
  transportCertPem: string;
  transportKeyPem: string;
  signingKey: JWK;
  encryptionKey: JWK;
  /** Each is an origin of this server followed by /retorno. */
  redirectUris: string[];
  /** Only the stand-in bank's consent page may be plain http. */
  allowPlainHttpConsentPage: boolean;
}

export interface Receiver {
  close(): Promise<void>;
}

export async function createReceiver(_parts: {
  settings: OpenFinanceSettings;
  engine: Engine;
  vault: Vault;
  log: Logger;
  now: () => Date;
}): Promise<Receiver> {
  return { close: async () => {} };
}
