import type { CardsVersion, Holdings, InstitutionSetup, Product } from './types.ts';

export interface Institution {
  id: string;
  name: string;
  cardsVersion: CardsVersion;
  products: Product[];
  down: boolean;
  /** What particular customers hold. */
  served: Map<string, Holdings>;
  /** What any other customer holds, at a demonstration institution. */
  demoHoldings?: (customer: string) => Holdings;
}

export function newInstitution(setup: Omit<InstitutionSetup, keyof Holdings>): Institution {
  const { id, name, cardsVersion = '2.4.0', products = ['accounts', 'cards'] } = setup;
  return { id, name, cardsVersion, products, down: false, served: new Map() };
}

export const holdingsOf = (institution: Institution, customer: string): Holdings =>
  institution.served.get(customer) ?? institution.demoHoldings?.(customer) ?? { accounts: [], cards: [] };
