import { randomBytes } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startStandInBank, type IssuedCredentials, type StandInBank } from '@pfa/stand-in-bank';
import { returnUrlAt } from '../../apps/server/src/settings.ts';
import { clientOf, type Client } from '../../apps/server/src/testing/client.ts';
import { memberOf, type Member } from '../../apps/server/src/testing/member.ts';
import { builtCli } from '../../scripts/serverBuild.ts';
import { openMailbox, type Mailbox } from './mailbox.ts';
import { signUpMember } from './members.ts';
import { launch, type Running } from './processes.ts';

type Environment = Record<string, string>;

/** Only ever written into redirects, never called. */
const PUBLIC_URL = 'https://financas.example.test';

export interface Server extends Running {
  origin: string;
  anonymous: Client;
  /** The same user, calling this process. */
  as(member: Member): Member;
  /** A new user, invited by a member, or else by the code that the server printed. */
  signUp(inviter?: Member): Promise<Member>;
}

/** All that an operator has around `serve`: directory, banks, mail server and key files, on loopback. */
export interface Site {
  folder: string;
  bank: StandInBank;
  mailbox: Mailbox;
  /** Runs a command in `folder`, with the site's settings and these changes to them. */
  run(args: string[], changes?: Environment): Running;
  /** Starts `serve` on a free port and waits until it is up. */
  serve(args?: string[], changes?: Environment): Promise<Server>;
  /** Ends whatever the site started. */
  close(): Promise<void>;
}

function environmentOf(folder: string, issued: IssuedCredentials): Environment {
  function file(name: string, content: string | object) {
    writeFileSync(join(folder, name), typeof content === 'string' ? content : JSON.stringify(content));
    return name;
  }
  return {
    PUBLIC_URL,
    ENCRYPTION_KEY: randomBytes(32).toString('base64'),
    MAIL_FROM: 'Finanças <financas@example.test>',
    DIRECTORY_PARTICIPANTS_URL: issued.participantsUrl,
    DIRECTORY_TOKEN_URL: issued.directoryTokenUrl,
    DIRECTORY_CLIENT_ID: issued.directoryClientId,
    SOFTWARE_STATEMENT_URL: issued.softwareStatementUrl,
    BANK_CA_FILE: file('ca.pem', issued.caPem),
    TRANSPORT_CERT_FILE: file('transport.pem', issued.transportCertPem),
    TRANSPORT_KEY_FILE: file('transport.key', issued.transportKeyPem),
    SIGNING_JWK_FILE: file('signing.json', issued.signingKey),
    ENCRYPTION_JWK_FILE: file('encryption.json', issued.encryptionKey),
  };
}

async function whenUp(running: Running, bank: StandInBank): Promise<Server> {
  const origin = await running.printed(/(?<=listening at )http:[^"]+/);
  await running.printed(/"msg":"started"/);
  const as = (member: Member) => {
    const { user, token, password, cpf } = member;
    return memberOf(clientOf(origin, token), { user, token, password, cpf }, bank);
  };
  return {
    ...running,
    origin,
    anonymous: clientOf(origin),
    as,
    async signUp(inviter) {
      const invited = inviter && (await as(inviter).post<{ code: string }>('/invites'));
      return signUpMember(origin, invited?.code ?? (await running.printed(/(?<=Convite: )\w+/)), bank);
    },
  };
}

interface SiteOptions {
  /** An installed package's command, which brings its own web build. By default, the checkout's bundle. */
  cli?: string;
  demo?: boolean;
}

export async function openSite({ cli, demo = false }: SiteOptions = {}): Promise<Site> {
  const folder = mkdtempSync(join(tmpdir(), 'pfa-site-'));
  const bank = await startStandInBank({
    now: () => new Date(),
    redirectUris: [returnUrlAt(PUBLIC_URL)],
    demo,
    secureConsentPage: true,
  });
  const mailbox = await openMailbox();
  const env = { ...environmentOf(folder, bank.credentials), SMTP_URL: mailbox.url };
  mkdirSync(join(folder, 'web'));
  writeFileSync(join(folder, 'web/index.html'), '');
  const serveArgs = ['serve', '--port', '0', ...(cli ? [] : ['--web-dir', 'web'])];
  const started: Running[] = [];

  const run: Site['run'] = (args, changes) => {
    const options = { cwd: folder, env: { ...env, ...changes } };
    const running = launch(process.execPath, [cli ?? builtCli, ...args], options);
    started.push(running);
    return running;
  };

  return {
    folder,
    bank,
    mailbox,
    run,
    serve: (args = [], changes) => whenUp(run([...serveArgs, ...args], changes), bank),
    async close() {
      await Promise.all(started.map((running) => running.end('SIGKILL')));
      rmSync(folder, { recursive: true });
      await Promise.all([mailbox.close(), bank.close()]);
    },
  };
}
