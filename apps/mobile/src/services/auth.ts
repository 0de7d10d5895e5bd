import type {
  ChangePasswordRequest,
  ResetRequest,
  Session,
  SignInRequest,
  SignUpRequest,
  User,
} from '@pfa/core/contracts/auth';
import { api, dataOf } from './api';

export const signUp = (request: SignUpRequest) => dataOf(api.post<Session>('/auth/signup', request));
export const signIn = (request: SignInRequest) => dataOf(api.post<Session>('/auth/signin', request));
export const signOut = () => api.post('/auth/signout', undefined, { timeout: 4_000 });
export const signOutEverywhere = () => api.post('/auth/signout-all');

export const changePassword = (request: ChangePasswordRequest) => api.post('/auth/password', request);
export const requestResetCode = (email: string) => api.post('/auth/reset/request', { email });
export const resetPassword = (request: ResetRequest) => dataOf(api.post<Session>('/auth/reset', request));

export const sendEmailCode = () => api.post('/auth/email/send');
export const confirmEmail = (code: string) => dataOf(api.post<User>('/auth/email/confirm', { code }));
