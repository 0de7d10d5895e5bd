export { accountItem, balanceItem, billItem, cardItem, cardLineItem, limitItem, rowItem } from './items.ts';
export type * from './types.ts';
