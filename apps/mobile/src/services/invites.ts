import type { Invite } from '@pfa/core/contracts/invites';
import { api, dataOf } from './api';

export const checkInvite = (code: string) => api.post('/invites/check', { code });
export const fetchInvites = async () => (await dataOf(api.get<{ invites: Invite[] }>('/invites'))).invites;
export const createInvite = () => api.post('/invites');
export const revokeInvite = (id: string) => api.delete(`/invites/${id}`);
