export { loadAccounts } from './load.ts';
export { rebuildLedger } from './rebuild.ts';
export { releaseConsent } from './releaseConsent.ts';
export { spendingByCategory } from './spending.ts';
export { storeSnapshots } from './storeSnapshots.ts';
