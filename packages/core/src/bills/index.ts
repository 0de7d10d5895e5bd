export * from './billIds.ts';
export { cardStates } from './cardStates.ts';
export * from './theBill.ts';
