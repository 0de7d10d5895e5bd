import type { KindTable } from '../kinds.ts';

export const TRADE_WORDS: KindTable = {
  bakery: 'padaria',
  fuel: 'posto',
  rent: 'aluguel',
  supermarket: 'supermercado, mercado',
};
