import type { Product } from './types.ts';

interface Group {
  product: Product;
  /** As the consent page words it. */
  label: string;
  permissions: string[];
}

const CARDS = 'CREDIT_CARDS_ACCOUNTS';

const GROUPS: Group[] = [
  {
    product: 'accounts',
    label: 'Saldos das contas',
    permissions: ['ACCOUNTS_READ', 'ACCOUNTS_BALANCES_READ'],
  },
  {
    product: 'accounts',
    label: 'Limites do cheque especial',
    permissions: ['ACCOUNTS_READ', 'ACCOUNTS_OVERDRAFT_LIMITS_READ'],
  },
  {
    product: 'accounts',
    label: 'Extratos das contas',
    permissions: ['ACCOUNTS_READ', 'ACCOUNTS_TRANSACTIONS_READ'],
  },
  { product: 'cards', label: 'Limites dos cartões', permissions: [`${CARDS}_READ`, `${CARDS}_LIMITS_READ`] },
  {
    product: 'cards',
    label: 'Faturas dos cartões',
    permissions: [`${CARDS}_READ`, `${CARDS}_BILLS_READ`, `${CARDS}_BILLS_TRANSACTIONS_READ`],
  },
  {
    product: 'cards',
    label: 'Compras nos cartões',
    permissions: [`${CARDS}_READ`, `${CARDS}_TRANSACTIONS_READ`],
  },
];

export const wholeGroupsIn = (permissions: string[]): Group[] =>
  GROUPS.filter((group) => group.permissions.every((permission) => permissions.includes(permission)));

export const permissionsOf = (groups: Group[]): string[] => [
  ...new Set(groups.flatMap((group) => group.permissions)),
  'RESOURCES_READ',
];

const DATA_SCOPES = ['openid', 'consents', 'resources', 'accounts', 'credit-cards-accounts'];

/** A bank lets a client ask for every scope that its directory roles allow. */
export const SCOPES_BY_ROLE: Record<string, string[]> = {
  DADOS: DATA_SCOPES,
  PAGTO: ['openid', 'payments', 'recurring-payments', 'nrp-consents'],
};
