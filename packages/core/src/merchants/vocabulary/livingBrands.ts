import type { KindTable } from '../kinds.ts';

export const LIVING_BRANDS: KindTable = { ride: 'Uber, ~99|99app', pharmacy: 'Drogasil' };
