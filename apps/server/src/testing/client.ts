import { setTimeout as sleep } from 'node:timers/promises';

export interface Response<Body> {
  status: number;
  body: Body;
  headers: Headers;
}

/** Calls the API over HTTP. Paths leave out /api. */
export interface Client {
  /** Any status is returned. */
  call<Body = unknown>(
    method: string,
    path: string,
    body?: unknown,
    headers?: Record<string, string>,
  ): Promise<Response<Body>>;
  /** These return the body and throw on an error status. */
  get<Body = unknown>(path: string): Promise<Body>;
  post<Body = unknown>(path: string, body?: unknown): Promise<Body>;
  put<Body = unknown>(path: string, body: unknown): Promise<Body>;
  patch<Body = unknown>(path: string, body: unknown): Promise<Body>;
  delete<Body = unknown>(path: string): Promise<Body>;
}

export function clientOf(origin: string, token?: string): Client {
  async function call<Body>(method: string, path: string, body?: unknown, headers?: Record<string, string>) {
    const response = await fetch(`${origin}/api${path}`, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = Buffer.from(await response.arrayBuffer()).toString();
    const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: (isJson ? JSON.parse(text) : text) as Body,
    };
  }

  const succeeding =
    (method: string) =>
    async <Body>(path: string, body?: unknown) => {
      const response = await call<Body>(method, path, body);
      if (response.status >= 400)
        throw new Error(`${method} ${path}: ${response.status} ${JSON.stringify(response.body)}`);
      return response.body;
    };

  return {
    call,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
  };
}

/** Polls until `probe` gives something, for work that runs in the background. */
export async function eventually<T>(
  what: string,
  probe: () => Promise<T | undefined | null | false>,
): Promise<T> {
  const deadline = Date.now() + 100_000;
  for (let wait = 10; Date.now() < deadline; wait = Math.min(wait * 1.5, 250)) {
    const found = await probe();
    if (found) return found;
    await sleep(wait);
  }
  throw new Error(`Gave up waiting for ${what}`);
}
