export { DEMO_CPF } from './demo/index.ts';
export { largeHoldings } from './demo/large.ts';
export { accountItem, balanceItem, billItem, cardItem, cardLineItem, limitItem, rowItem } from './items.ts';
export { startStandInBank } from './start.ts';
export { WRITING_ENDPOINTS } from './tripwires.ts';
export type * from './types.ts';
