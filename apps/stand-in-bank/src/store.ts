import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { AdapterPayload } from 'oidc-provider';
import type { Consent } from './consents.ts';
import { generateKeys, type Keys } from './keys.ts';

export interface OAuthRecord {
  institutionId: string;
  model: string;
  payload: AdapterPayload;
  /** Real time, in milliseconds. */
  expiresAt?: number;
}

interface State {
  keys: Keys;
  ports: { secure: number; pages: number };
  oauth: Record<string, OAuthRecord>;
  consents: Record<string, Consent>;
  /** Calls by path, for each institution, customer and month. */
  counts: Record<string, Record<string, number>>;
}

/** Everything that outlives a restart. Change `state`, then `save` before answering. */
export interface Store {
  state: State;
  save(): void;
}

async function newState(): Promise<State> {
  return { keys: await generateKeys(), ports: { secure: 0, pages: 0 }, oauth: {}, consents: {}, counts: {} };
}

export async function openStore(dataDir: string | undefined): Promise<Store> {
  if (!dataDir) return { state: await newState(), save: () => undefined };
  mkdirSync(dataDir, { recursive: true });
  const file = join(dataDir, 'stand-in-bank.json');
  const state = existsSync(file) ? (JSON.parse(readFileSync(file, 'utf8')) as State) : await newState();
  return {
    state,
    save() {
      // A rename is atomic, so a kill leaves either the old file or the new one.
      writeFileSync(`${file}.next`, JSON.stringify(state), { mode: 0o600, flush: true });
      renameSync(`${file}.next`, file);
    },
  };
}
