import { randomBytes, randomUUID } from 'node:crypto';
import type { Session } from '@pfa/core/contracts/auth';
import { startStandInBank, type StandInBank } from '@pfa/stand-in-bank';
import { cpf as cpfs } from 'cpf-cnpj-validator';
import { and, eq, lte } from 'drizzle-orm';
import type { Engine } from '../db/engine.ts';
import { consents, sessions } from '../db/schema/index.ts';
import { issueInvite } from '../invites/queries.ts';
import { createLogger, type Logger } from '../log.ts';
import type { Mail } from '../mail/mailer.ts';
import { availablePort } from '../ports.ts';
import { startServer } from '../server.ts';
import type { Services } from '../services.ts';
import { returnUrlAt, type Settings } from '../settings.ts';
import { syncIfDue } from '../sync/syncConsent.ts';
import { clientOf, eventually, type Client } from './client.ts';
import { openTestEngine } from './engine.ts';
import { memberOf, type Member } from './member.ts';

export interface WorldOptions {
  /** The clock stands still until `setNow`. */
  now?: string;
  /** Serve the demonstration institutions too. */
  demo?: boolean;
  settings?: Partial<Settings>;
  callTimeoutMs?: number;
  engine?: Engine;
  log?: Logger;
}

/** The real server, worker and database beside the stand-in bank, on loopback and on one settable clock. */
export interface World {
  url: string;
  services: Services;
  bank: StandInBank;
  mails: Mail[];
  anonymous: Client;
  setNow(instant: string | Date): void;
  invite(): Promise<string>;
  /** A new user, with a CPF of their own unless one is given. */
  signUp(cpf?: string): Promise<Member>;
  /** Runs the daily sync of a member's active consents now, once. */
  sync(member: Member): Promise<void>;
  /** Runs, or waits for, the syncs that are owed to a member by now. */
  settle(member: Member): Promise<void>;
  close(): Promise<void>;
}

const PASSWORD = 'uma senha bem comprida';
const NEVER = new Date('2999-01-01T00:00:00Z');

const activeConsentsOf = ({ user }: Member) =>
  and(eq(consents.userId, user.id), eq(consents.status, 'active'));

export async function startWorld(options: WorldOptions = {}): Promise<World> {
  let moment = new Date(options.now ?? '2026-06-18T15:00:00-03:00');
  const now = () => moment;
  const log = options.log ?? createLogger(process.env.LOG_LEVEL ?? 'error', process.stderr);
  const host = '127.0.0.1';
  const port = await availablePort({ host, port: 0 });
  const url = `http://localhost:${port}`;
  const redirectUris = [returnUrlAt(url)];
  const [bank, engine] = await Promise.all([
    startStandInBank({ now, redirectUris, demo: options.demo ?? false }),
    options.engine ?? openTestEngine(log),
  ]);
  const settings: Settings = {
    publicUrl: url,
    encryptionKey: randomBytes(32),
    openFinance: {
      ...bank.credentials,
      redirectUris,
      allowPlainHttpConsentPage: true,
      callTimeoutMs: options.callTimeoutMs,
    },
    trustedProxies: [],
    passkeyOrigins: [],
    rateLimits: false,
    ...options.settings,
  };
  const mails: Mail[] = [];
  const mailer = async (mail: Mail) => void mails.push(mail);
  const server = await startServer(
    { settings, engine, mailer, log, now },
    { api: { host, port }, worker: { sweeps: false } },
  );
  const { services } = server;
  const apiOrigin = `http://${host}:${port}`;
  const anonymous = clientOf(apiOrigin);
  const invite = async () => (await issueInvite(engine.db, null, now())).code;

  async function settle(member: Member) {
    await eventually('the syncs that are owed', async () => {
      const owed = await engine.db
        .select()
        .from(consents)
        .where(and(activeConsentsOf(member), lte(consents.syncDueAt, now())));
      for (const { id } of owed) await syncIfDue(services, id, 'daily');
      return owed.length === 0;
    });
  }

  return {
    url,
    services,
    bank,
    mails,
    anonymous,
    invite,
    settle,
    setNow: (instant) => void (moment = new Date(instant)),
    async signUp(cpf = cpfs.generate()) {
      const form = {
        code: await invite(),
        email: `${randomUUID()}@example.test`,
        password: PASSWORD,
        displayName: 'Ana',
      };
      const { token, user } = await anonymous.post<Session>('/auth/signup', form);
      // The session has to outlast any jump of the clock.
      await engine.db.update(sessions).set({ expiresAt: NEVER }).where(eq(sessions.userId, user.id));
      return memberOf(clientOf(apiOrigin, token), { user, token, password: PASSWORD, cpf }, bank);
    },
    async sync(member) {
      await engine.db.update(consents).set({ syncDueAt: now() }).where(activeConsentsOf(member));
      await settle(member);
    },
    close: () => server.stop().finally(() => bank.close()),
  };
}
