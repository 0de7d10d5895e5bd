export { loadAccounts, loadLedger, merchantNames } from './load.ts';
export { rebuildLedger } from './rebuild.ts';
export { releaseConsent } from './releaseConsent.ts';
export { measureOf, paysUnlinkedBill, selectionWhere, spendingByCategory } from './spending.ts';
export { storeSnapshots } from './storeSnapshots.ts';
