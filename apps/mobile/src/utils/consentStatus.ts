import type { Consent } from '@pfa/core/contracts/consents';

export const isOnFirstSync = ({ status, lastSyncAt }: Consent): boolean => status === 'active' && !lastSyncAt;

export const isRenewable = ({ status, expiringSoon }: Consent): boolean =>
  status === 'expired' || expiringSoon;
