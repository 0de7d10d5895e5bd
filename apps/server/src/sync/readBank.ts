import { LIMITS } from '@pfa/core/inputs';
import type { BankAccount } from '@pfa/core/ledger';
import { BankError, type BankResource } from '../open-finance/index.ts';
import { NO_MARKS, type SyncMarks } from './marks.ts';
import { readAccount, type AccountReading, type Visit } from './readAccount.ts';

export interface KnownAccount {
  account: BankAccount;
  marks: SyncMarks | null;
}

export interface BankReading {
  accounts: AccountReading[];
  /** Accounts that the bank shares but whose description we could not get. */
  unlisted: number;
}

const NOT_READABLE = 'O banco não está compartilhando esta conta no momento.';
const CLOSED = 'O banco não compartilha mais esta conta.';

const isResource = ({ externalId, type }: BankAccount, resource: BankResource) =>
  externalId === resource.externalId && (type === 'credit') === (resource.product === 'card');

/** The lists have a low cap, so they are read only for an account that we have not seen. */
async function listAccounts({ reader, meter }: Visit, unseen: BankResource[], essential: boolean) {
  const listed: BankAccount[] = [];
  for (const product of new Set(unseen.map((resource) => resource.product))) {
    const run = () => (product === 'card' ? reader.cards() : reader.accounts());
    listed.push(...((await meter({ endpoint: 'list', resource: product, essential, run }))?.items ?? []));
  }
  return listed;
}

async function readResource(visit: Visit, resource: BankResource, { account, marks }: KnownAccount) {
  const unread = (problem: string): AccountReading => ({
    snapshot: { account, batches: [], problem, ...(resource.status === 'gone' && { withdrawn: true }) },
    marks: marks ?? NO_MARKS,
  });
  if (resource.status !== 'available') return unread(resource.status === 'gone' ? CLOSED : NOT_READABLE);
  return readAccount(visit, account, marks ?? undefined).catch((error: unknown) => {
    if (error instanceof BankError && error.code === 'forbidden') return unread(NOT_READABLE);
    throw error;
  });
}

/** Reads all that a consent covers. Any fault but one account's refusal ends it with nothing to store. */
export async function readBank(
  visit: Visit,
  known: KnownAccount[],
  isFirstSync: boolean,
): Promise<BankReading> {
  const { balances, cards } = visit.reader.granted;
  const resources = (await visit.reader.resources()).filter(({ product }) =>
    product === 'card' ? cards : balances,
  );
  const unseen = resources.filter(
    (resource) =>
      resource.status === 'available' && !known.some(({ account }) => isResource(account, resource)),
  );
  const listed = await listAccounts(visit, unseen, isFirstSync);
  const candidates = [...known, ...listed.map((account) => ({ account, marks: null }))];

  const reading: BankReading = { accounts: [], unlisted: 0 };
  let rowCount = 0;
  for (const resource of resources) {
    const candidate = candidates.find(({ account }) => isResource(account, resource));
    if (!candidate) {
      if (resource.status !== 'gone') reading.unlisted += 1;
      continue;
    }
    const read = await readResource(visit, resource, candidate);
    reading.accounts.push(read);
    for (const batch of read.snapshot.batches) rowCount += batch.rows.length;
    if (rowCount > LIMITS.rowsPerSync) {
      throw new BankError('malformed', 'O banco enviou mais lançamentos do que conseguimos processar.');
    }
  }
  return reading;
}
