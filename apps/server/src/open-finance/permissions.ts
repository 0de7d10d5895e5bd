import type { ConsentScope } from '@pfa/core/contracts/consents';
import { fault } from './faults.ts';
import type { BankReader } from './reader.ts';

/** Every permission that we can ask for, as the user reads it. */
export const PERMISSION_LABELS = Object.freeze({
  RESOURCES_READ: 'Ver quais contas e cartões você compartilhou',
  ACCOUNTS_READ: 'Ver o tipo e o número das contas',
  ACCOUNTS_BALANCES_READ: 'Ver o saldo das contas',
  ACCOUNTS_TRANSACTIONS_READ: 'Ver o extrato das contas',
  CREDIT_CARDS_ACCOUNTS_READ: 'Ver o nome e a bandeira dos cartões',
  CREDIT_CARDS_ACCOUNTS_LIMITS_READ: 'Ver o limite dos cartões',
  CREDIT_CARDS_ACCOUNTS_BILLS_READ: 'Ver as faturas fechadas',
  CREDIT_CARDS_ACCOUNTS_BILLS_TRANSACTIONS_READ: 'Ver os lançamentos das faturas fechadas',
  CREDIT_CARDS_ACCOUNTS_TRANSACTIONS_READ: 'Ver as compras dos cartões',
});

type Granted = BankReader['granted'];

/** Banks take permissions in whole groups only. */
const GROUPS: Record<keyof Granted, readonly (keyof typeof PERMISSION_LABELS)[]> = {
  balances: ['ACCOUNTS_READ', 'ACCOUNTS_BALANCES_READ'],
  accountRows: ['ACCOUNTS_TRANSACTIONS_READ'],
  cards: [
    'CREDIT_CARDS_ACCOUNTS_READ',
    'CREDIT_CARDS_ACCOUNTS_LIMITS_READ',
    'CREDIT_CARDS_ACCOUNTS_BILLS_READ',
    'CREDIT_CARDS_ACCOUNTS_BILLS_TRANSACTIONS_READ',
  ],
  cardRows: ['CREDIT_CARDS_ACCOUNTS_TRANSACTIONS_READ'],
};

export const CONSENTS_SCOPE = 'consents';
export const CLIENT_SCOPES = Object.freeze([
  'openid',
  CONSENTS_SCOPE,
  'resources',
  'accounts',
  'credit-cards-accounts',
]);

export function permissionsFor(scopes: readonly ConsentScope[]): string[] {
  const rows = scopes.includes('transactions');
  return [
    'RESOURCES_READ',
    ...(scopes.includes('accounts') ? [...GROUPS.balances, ...(rows ? GROUPS.accountRows : [])] : []),
    ...(scopes.includes('cards') ? [...GROUPS.cards, ...(rows ? GROUPS.cardRows : [])] : []),
  ];
}

export function oauthScopesFor(scopes: readonly ConsentScope[], consentId: string): string[] {
  return [
    'openid',
    `consent:${consentId}`,
    'resources',
    ...(scopes.includes('accounts') ? ['accounts'] : []),
    ...(scopes.includes('cards') ? ['credit-cards-accounts'] : []),
  ];
}

export function grantedBy(permissions: readonly string[]): Granted {
  const has = (group: keyof Granted) => GROUPS[group].every((name) => permissions.includes(name));
  return {
    balances: has('balances'),
    accountRows: has('balances') && has('accountRows'),
    cards: has('cards'),
    cardRows: has('cards') && has('cardRows'),
  };
}

export function scopesGrantedBy(permissions: readonly string[]): ConsentScope[] {
  const { balances, accountRows, cards, cardRows } = grantedBy(permissions);
  const scopes: ConsentScope[] = [];
  if (balances) scopes.push('accounts');
  if (cards) scopes.push('cards');
  if (accountRows || cardRows) scopes.push('transactions');
  return scopes;
}

export function refuseExtras(granted: readonly string[], asked: readonly string[]): void {
  if (granted.some((name) => !asked.includes(name))) throw fault('over-granted');
}
