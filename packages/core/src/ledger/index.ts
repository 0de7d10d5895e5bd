export type * from './bankData.ts';
export * from './types.ts';
