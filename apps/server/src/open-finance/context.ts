import type { Engine } from '../db/engine.ts';
import type { Logger } from '../log.ts';
import type { Vault } from '../vault.ts';
import type { Credentials } from './credentials.ts';
import type { Gateway } from './gateway.ts';
import type { OpenFinanceSettings } from './settings.ts';

export interface ReceiverParts {
  settings: OpenFinanceSettings;
  engine: Engine;
  vault: Vault;
  log: Logger;
  now: () => Date;
}

export interface ReceiverContext extends ReceiverParts {
  credentials: Credentials;
  gateway: Gateway;
}
