export * from './billIds.ts';
export { cardStates } from './cardStates.ts';
export { instalmentDaysAfter } from './instalmentDays.ts';
export * from './theBill.ts';
