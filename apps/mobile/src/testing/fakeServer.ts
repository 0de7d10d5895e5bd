import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { api } from '../services/api';

type Reply = { status?: number; data?: unknown };
type Handler = Reply | (() => Reply | Promise<Reply>);

/** Answers the app's calls from a table keyed like "GET /consents", and gives the list of calls made. */
export function fakeServer(routes: Record<string, Handler>) {
  const calls: { route: string; body: unknown; authorization: unknown }[] = [];

  api.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : undefined;
    calls.push({ route, body, authorization: config.headers.Authorization });

    const handler = routes[route] ?? { status: 404 };
    const { status = 200, data = null } = typeof handler === 'function' ? await handler() : handler;
    const response = { status, data, statusText: '', headers: {}, config };
    if (status >= 400) throw new AxiosError('Refused', undefined, config, undefined, response);
    return response;
  };
  return calls;
}
