import type { User } from '@pfa/core/contracts/auth';
import type { Consent, ConsentHandOff, ConsentList, ConsentScope } from '@pfa/core/contracts/consents';
import type { Transaction, TransactionPage } from '@pfa/core/contracts/transactions';
import type { StandInBank } from '@pfa/stand-in-bank';
import { eventually, type Client } from './client.ts';

/** A signed-in user, who does through the API and the bank's consent page what the app would do. */
export interface Member extends Client {
  user: User;
  token: string;
  password: string;
  cpf: string;
  /** Links with every scope by default, approves at the bank, and waits until the first sync has ended or failed. */
  link(institutionId: string, scopes?: ConsentScope[]): Promise<Consent>;
  renew(consentId: string): Promise<Consent>;
  consents(): Promise<Consent[]>;
  /** Every page of GET /transactions. */
  transactions(query?: Record<string, string>): Promise<Transaction[]>;
}

type Identity = Pick<Member, 'user' | 'token' | 'password' | 'cpf'>;

export function memberOf(client: Client, identity: Identity, bank: StandInBank): Member {
  const consents = async () => (await client.get<ConsentList>('/consents')).consents;

  async function approve({ consent, redirectUrl }: ConsentHandOff): Promise<Consent> {
    if (!redirectUrl) return consent;
    await client.post(`/consents/${consent.id}/callback`, {
      fragment: await bank.decide(redirectUrl, 'approve'),
    });
    return eventually('the first sync', async () =>
      (await consents()).find(
        ({ id, status, lastSyncAt }) => id === consent.id && (status !== 'active' || lastSyncAt),
      ),
    );
  }

  return {
    ...client,
    ...identity,
    consents,
    link: async (institutionId, scopes = ['accounts', 'cards', 'transactions']) =>
      approve(await client.post('/consents', { institutionId, scopes, cpf: identity.cpf })),
    renew: async (consentId) => approve(await client.post(`/consents/${consentId}/renew`)),
    async transactions(query = {}) {
      const rows: Transaction[] = [];
      for (let next: Record<string, string> | null = query; next;) {
        const page: TransactionPage = await client.get(`/transactions?${new URLSearchParams(next)}`);
        rows.push(...page.transactions);
        next = page.nextCursor ? { ...query, cursor: page.nextCursor } : null;
      }
      return rows;
    },
  };
}
