export { failFirstSync, revokeAllConsents } from './end.ts';
export { openConsent } from './open.ts';
export { retireReplacedConsents } from './retire.ts';
export { storedCpf } from './secrets.ts';
export { withStatus, type StoredConsent } from './stored.ts';
