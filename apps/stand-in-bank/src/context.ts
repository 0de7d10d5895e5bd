import type { Behaviours } from './behaviours.ts';
import type { Consents } from './consents.ts';
import type { Customers } from './customers.ts';
import type { Institution } from './institutions.ts';
import type { Store } from './store.ts';
import type { Exchange, StandInOptions } from './types.ts';

/** What the parts of one running bank share. */
export interface Bank {
  options: StandInOptions;
  store: Store;
  /** The mTLS side, and the plain side that browsers open. */
  origins: { secure: string; pages: string };
  institutions: Map<string, Institution>;
  customers: Customers;
  consents: Consents;
  behaviours: Behaviours;
  report(exchange: Exchange): void;
}

export const pathOf = (institutionId: string): string => `/banks/${institutionId}`;
export const issuerOf = (bank: Bank, institutionId: string): string =>
  bank.origins.secure + pathOf(institutionId);
export const softwareKeysUrl = (bank: Bank): string => `${bank.origins.secure}/directory/software.jwks`;
