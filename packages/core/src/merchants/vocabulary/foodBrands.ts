import type { KindTable } from '../kinds.ts';

export const FOOD_BRANDS: KindTable = {
  delivery: 'iFood|ifd, Rappi',
  supermarket: 'Carrefour, Pão de Açúcar, Assaí',
};
