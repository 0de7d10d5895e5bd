export * from './auth.ts';
export * from './budgets.ts';
export * from './chat.ts';
export * from './consents.ts';
export * from './ledger.ts';
export * from './projection.ts';
export * from './sync.ts';
export * from './users.ts';
