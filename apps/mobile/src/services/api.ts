import { create, isAxiosError } from 'axios';
import { Platform } from 'react-native';

export const API_URL =
  Platform.OS === 'web' ? '/api' : (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000/api');

/** Any failed call. `message` is fit to show; `status` is 0 when no reply came. */
export class ApiError extends Error {
  constructor(
    message: string,
    readonly status: number,
    readonly code: string,
    readonly field?: string,
  ) {
    super(message);
  }

  /** Whether the same call may succeed later. */
  get isTransient(): boolean {
    return [0, 408, 429].includes(this.status) || this.status >= 500;
  }
}

const UNEXPECTED = 'Algo deu errado. Tente novamente.';

export const messageOf = (error: unknown): string => (error instanceof ApiError ? error.message : UNEXPECTED);

function toApiError(error: unknown): unknown {
  if (!isAxiosError<{ error?: { code: string; message: string; field?: string } } | null>(error))
    return error;
  if (!error.response) {
    return error.code === 'ETIMEDOUT'
      ? new ApiError('O servidor demorou a responder. Tente novamente.', 0, 'timeout')
      : new ApiError('Sem conexão com o servidor. Verifique sua internet.', 0, 'offline');
  }
  const { code = 'unexpected', message = UNEXPECTED, field } = error.response.data?.error ?? {};
  return new ApiError(message, error.response.status, code, field);
}

let bearer: { header: string; onRefused?: () => void } | undefined;

/** Sends the token with every later call. `onRefused` runs when the server answers it with a 401. */
export function setBearer(token: string | null, onRefused?: () => void): void {
  bearer = token ? { header: `Bearer ${token}`, onRefused } : undefined;
}

export const api = create({ baseURL: API_URL, timeout: 15_000, transitional: { clarifyTimeoutError: true } });

api.interceptors.request.use(
  (request) => {
    if (bearer) request.headers.Authorization = bearer.header;
    return request;
  },
  null,
  { synchronous: true },
);

api.interceptors.response.use(null, (error: unknown) => {
  // A late 401 for an earlier token must not end the session that replaced it.
  if (isAxiosError(error) && error.status === 401 && error.config?.headers.Authorization === bearer?.header) {
    bearer?.onRefused?.();
  }
  throw toApiError(error);
});

export const dataOf = async <T>(reply: Promise<{ data: T }>): Promise<T> => (await reply).data;
