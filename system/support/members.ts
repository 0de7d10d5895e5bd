import { randomUUID } from 'node:crypto';
import { saoPauloDay } from '@pfa/core/calendar';
import type { Session } from '@pfa/core/contracts/auth';
import type { Consent, ConsentHandOff } from '@pfa/core/contracts/consents';
import type { Home } from '@pfa/core/contracts/home';
import { accountItem, balanceItem, rowItem, type StandInBank } from '@pfa/stand-in-bank';
import { cpf as cpfs } from 'cpf-cnpj-validator';
import { clientOf, eventually } from '../../apps/server/src/testing/client.ts';
import { memberOf, type Member } from '../../apps/server/src/testing/member.ts';

const OPENING_CENTS = 10_000_000;
const ROW_CENTS = 1234;

export async function signUpMember(origin: string, code: string, bank: StandInBank): Promise<Member> {
  const password = 'uma senha bem comprida';
  const form = { code, email: `${randomUUID()}@example.test`, password, displayName: 'Ana' };
  const { token, user } = await clientOf(origin).post<Session>('/auth/signup', form);
  return memberOf(clientOf(origin, token), { user, token, password, cpf: cpfs.generate() }, bank);
}

/** Gives a member one account with this many purchases today, so that each figure tells which statement it is from. */
export function servePurchases(bank: StandInBank, { cpf, user }: Member, count: number, id = 'sol'): void {
  const day = saoPauloDay(new Date());
  const transactions = Array.from({ length: count }, (_, at) =>
    rowItem({ id: `row-${at}`, day, description: `PADARIA ${at}`, cents: -ROW_CENTS }),
  );
  const balance = balanceItem(OPENING_CENTS - count * ROW_CENTS);
  const account = accountItem({ id: user.id });
  bank.serve(cpf, { id, name: `Banco ${id}`, cards: [], accounts: [{ account, balance, transactions }] });
}

/** Matches the bank's calls to one endpoint of that account. */
export const callTo = ({ user }: Member, endpoint: string) => new RegExp(`${user.id}/${endpoint}$`);

/** How many of those purchases Home shows, or null for none. Throws if its figures are from different statements. */
export async function purchasesOnHome(member: Member): Promise<number | null> {
  const { balanceCents, spentCents, projection } = await member.get<Home>('/home');
  if (balanceCents === null && spentCents === null && projection === null) return null;
  if (balanceCents === null || spentCents !== OPENING_CENTS - balanceCents || projection === null)
    throw new Error(`Home is half synced: a balance of ${balanceCents} with ${spentCents} spent`);
  return spentCents / ROW_CENTS;
}

export const untilHomeShows = (member: Member, count: number) =>
  eventually(`${count} purchases on Home`, async () => (await purchasesOnHome(member)) === count);

/** Links up to the bank's approval, without waiting for the first sync. */
export async function authorise(bank: StandInBank, member: Member): Promise<Consent> {
  const request = { institutionId: 'sol', scopes: ['accounts', 'transactions'], cpf: member.cpf };
  const { consent, redirectUrl } = await member.post<ConsentHandOff>('/consents', request);
  const fragment = await bank.decide(redirectUrl ?? '', 'approve');
  return member.post(`/consents/${consent.id}/callback`, { fragment });
}
