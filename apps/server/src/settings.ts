import type { OpenFinanceSettings } from './open-finance/index.ts';

export interface ModelSettings {
  url: string;
  name: string;
  apiKey?: string;
  /** The model reads every question. For measuring it. */
  alone?: boolean;
  timeoutMs?: number;
}

export interface Settings {
  /** The origin at which users reach the server. */
  publicUrl: string;
  encryptionKey: Buffer;
  openFinance: OpenFinanceSettings;
  model?: ModelSettings;
  /** The app's web build. Without it only the API is served. */
  webDir?: string;
  /** Addresses or ranges of the proxies whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  /** Origins besides `publicUrl` that may use passkeys, such as the Android app's. */
  passkeyOrigins: string[];
  /** Off only where one process plays many users from one address. */
  rateLimits: boolean;
  demo?: { cpf: string };
}

/** Where a bank sends the user back to. */
export const returnUrlAt = (origin: string): string => `${origin}/retorno`;
