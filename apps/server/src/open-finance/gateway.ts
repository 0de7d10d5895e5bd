import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createSecureContext, rootCertificates, type SecureContext } from 'node:tls';
import { Agent, errors, request } from 'undici';
import type { Logger } from '../log.ts';
import { decide, type AllowList, type ReadKind } from './allowList.ts';
import { fault, faultOfStatus } from './faults.ts';

/** Banks give up after 15 seconds themselves. */
const CALL_TIMEOUT_MS = 20_000;
/** A full page of a thousand rows is under one megabyte. */
const MAX_BYTES = 8 * 2 ** 20;

export interface Call {
  method: string;
  url: string;
  headers?: Record<string, string>;
  body?: string;
  maxBytes?: number;
}

export interface Reply {
  status: number;
  contentType: string;
  text: string;
}

export type Send = (call: Call) => Promise<Reply>;

/** The only code that opens a connection to a bank or the directory. */
export interface Gateway {
  /** A way out for the calls on this list alone. `logRead` hears of each read before its data is handed over. */
  passage(list: AllowList, logRead?: (kind: ReadKind) => Promise<void>): Send;
  /** A wait between calls that ends when the gateway closes. */
  pause(ms: number): Promise<void>;
  close(): Promise<void>;
}

/** The directory and the banks' public pages use ordinary web certificates, so those are trusted too. */
export const mutualTls = (caPem: string, cert: string, key: string): SecureContext =>
  createSecureContext({ ca: [...rootCertificates, caPem], cert, key });

export function createGateway(
  secureContext: SecureContext,
  log: Logger,
  timeoutMs = CALL_TIMEOUT_MS,
): Gateway {
  const dispatcher = new Agent({ connect: { secureContext } });
  const closing = new AbortController();

  async function exchange(url: URL, call: Call): Promise<Reply> {
    const { statusCode, headers, body } = await request(url, {
      dispatcher,
      method: call.method,
      headers: { accept: 'application/json', 'x-fapi-interaction-id': randomUUID(), ...call.headers },
      body: call.body,
      signal: AbortSignal.timeout(timeoutMs),
    });
    const chunks: Buffer[] = [];
    let size = 0;
    for await (const chunk of body as AsyncIterable<Buffer>) {
      size += chunk.length;
      if (size > (call.maxBytes ?? MAX_BYTES)) throw new errors.ResponseExceededMaxSizeError();
      chunks.push(chunk);
    }
    const text = new TextDecoder().decode(Buffer.concat(chunks));
    return { status: statusCode, contentType: String(headers['content-type'] ?? ''), text };
  }

  function faultOfFailure(err: unknown, { origin }: URL) {
    log.warn({ err, origin }, 'bank call failed');
    if (err instanceof errors.ResponseExceededMaxSizeError) {
      return fault('malformed', 'A instituição enviou uma resposta grande demais');
    }
    const timedOut = err instanceof Error && err.name === 'TimeoutError';
    return fault('unavailable', timedOut ? 'A instituição demorou demais para responder' : undefined);
  }

  function refuse(what: string): never {
    log.warn(`gateway refused ${what}`);
    throw fault('blocked');
  }

  return {
    passage: (list, logRead) => async (call) => {
      const { url, read } = decide(list, call.method, call.url) ?? refuse('a call that is off the list');
      const reply = await exchange(url, call).catch((err: unknown) => {
        throw faultOfFailure(err, url);
      });
      if (reply.status >= 300 && reply.status < 400) refuse('a redirect');
      if (read && reply.status === 200) await logRead?.(read);
      return reply;
    },
    pause: (ms) =>
      sleep(ms, undefined, { signal: closing.signal }).catch(() => {
        throw fault('unavailable');
      }),
    async close() {
      closing.abort();
      await dispatcher.destroy();
    },
  };
}

export function textOf(reply: Reply): string {
  if (reply.status !== 200 && reply.status !== 201) throw faultOfStatus(reply.status);
  return reply.text;
}

export function jsonOf(reply: Reply): unknown {
  const text = textOf(reply);
  try {
    return JSON.parse(text);
  } catch {
    throw fault('malformed');
  }
}

export const withBearer = (call: Call, token: string): Call => ({
  ...call,
  headers: { ...call.headers, authorization: `Bearer ${token}` },
});

export const jsonCall = (method: string, url: string, body: object): Call => ({
  method,
  url,
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify(body),
});

/** Keeps a token until the bank refuses it, and then tries once with a new one. */
export function authorised(send: Send, newToken: () => Promise<string>, firstToken?: string): Send {
  let token = firstToken;
  return async (call) => {
    const reply = token === undefined ? undefined : await send(withBearer(call, token));
    if (reply && reply.status !== 401) return reply;
    token = await newToken();
    return send(withBearer(call, token));
  };
}
