import { once } from 'node:events';
import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface Reply {
  status: number;
  /** Text is sent as it is, anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
  /** Drops the connection halfway through the body. */
  cutOff?: boolean;
}

/** Ends a call with an error in the official shape. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
  ) {
    super(detail);
  }

  toReply(): Reply {
    const title = this.code.replaceAll('_', ' ').toLowerCase();
    return { status: this.status, body: { errors: [{ code: this.code, title, detail: this.message }] } };
  }
}

export const notFound = () => new Refusal(404, 'NAO_ENCONTRADO', 'O recurso pedido não existe.');
export const badRequest = (detail: string) => new Refusal(400, 'PARAMETRO_INVALIDO', detail);

export function send(response: ServerResponse, { status, body, headers, cutOff }: Reply): void {
  const payload = Buffer.from(typeof body === 'string' ? body : (JSON.stringify(body) ?? ''));
  const type = status < 400 ? 'application/json' : 'application/json; charset=utf-8';
  if (payload.length > 0)
    response.setHeader('content-type', type).setHeader('content-length', payload.length);
  for (const [name, value] of Object.entries(headers ?? {})) response.setHeader(name, value);
  response.statusCode = status;
  if (cutOff) response.write(payload.subarray(0, payload.length / 2), () => response.destroy());
  else response.end(payload);
}

export const readForm = async (request: IncomingMessage) => new URLSearchParams(await text(request));

export async function readJson(request: IncomingMessage): Promise<unknown> {
  const body = await text(request);
  if (!body) return undefined;
  if (!request.headers['content-type']?.startsWith('application/json')) {
    throw new Refusal(415, 'FORMATO_NAO_SUPORTADO', 'O corpo deve ser application/json.');
  }
  try {
    return JSON.parse(body);
  } catch {
    throw badRequest('O corpo não é um JSON válido.');
  }
}

export const bearerToken = (request: IncomingMessage) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** Listens on the preferred port, or on any when that one is taken. */
export async function listen(server: Server, host: string, preferredPort: number): Promise<number> {
  const attempt = (port: number) => once(server.listen(port, host), 'listening');
  await attempt(preferredPort).catch(() => attempt(0));
  return (server.address() as AddressInfo).port;
}

export function stop(server: Server): Promise<unknown> {
  const closed = new Promise((resolve) => server.close(resolve));
  server.closeAllConnections();
  return closed;
}
