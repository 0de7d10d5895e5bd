export type * from './bankData.ts';
export { classifyRows, isOwnMove } from './classify/classifyRows.ts';
export * from './coverage.ts';
export { matchBills } from './match/matchBills.ts';
export { matchRows } from './match/matchRows.ts';
export * from './newRows.ts';
export * from './statement.ts';
export * from './types.ts';
