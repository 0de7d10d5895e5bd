export { titleCase } from './describe.ts';
export { analyse, type Analysis } from './outlook.ts';
export { withPurchase } from './purchase.ts';
export type * from './types.ts';
