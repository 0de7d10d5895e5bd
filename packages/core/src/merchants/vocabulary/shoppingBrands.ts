import type { KindTable } from '../kinds.ts';

export const SHOPPING_BRANDS: KindTable = {
  streaming: 'Netflix, Spotify',
  marketplace: 'Amazon, Mercado Livre',
};
