import type { JWK } from 'jose';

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
  /** For one call, its body included. */
  callTimeoutMs?: number;
}
