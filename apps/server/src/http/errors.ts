import type { Socket } from 'node:net';
import type { ErrorBody } from '@pfa/core/contracts/common';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, notFound, signedOut } from './apiError.ts';

const TOO_LARGE: [string, string] = ['too_large', 'O pedido é grande demais'];

const REFUSALS: Record<number, [code: string, message: string]> = {
  408: ['timeout', 'O pedido demorou demais para chegar. Tente novamente'],
  413: TOO_LARGE,
  414: TOO_LARGE,
  415: ['unsupported_type', 'Envie o pedido em JSON'],
  431: TOO_LARGE,
};

const refusalOf = (status: number): ApiError =>
  status === 404
    ? notFound()
    : new ApiError(status, ...(REFUSALS[status] ?? ['bad_request', 'Não foi possível ler o pedido']));

/** A write that was under way when its user deleted the account. */
const lacksItsUser = ({ cause }: Error): boolean =>
  /_user_id_users_id_fk$/.test((cause as { constraint?: string } | undefined)?.constraint ?? '');

/** Never uses a foreign error's message, which can quote the request or the database. */
function asApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (lacksItsUser(error)) return signedOut();
  const status = error.statusCode ?? 500;
  if (status < 500) return refusalOf(status);
  return new ApiError(500, 'server_error', 'Algo deu errado do nosso lado. Tente novamente');
}

const bodyOf = ({ code, message, field }: ApiError): ErrorBody => ({ error: { code, message, field } });

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asApiError(error);
  if (refusal.status === 500) request.log.error({ err: error }, 'request failed');
  void reply.code(refusal.status).send(bodyOf(refusal));
}

const UNREADABLE: Record<string, number> = { ERR_HTTP_REQUEST_TIMEOUT: 408, HPE_HEADER_OVERFLOW: 431 };

/** For what Node refuses before there is a request to reply to, such as an address that is too long. */
export function refuseConnection({ code }: ConnectionError, socket: Socket): void {
  const status = UNREADABLE[code] ?? 400;
  const body = JSON.stringify(bodyOf(refusalOf(status)));
  const head = [
    `HTTP/1.1 ${status} Refused`,
    'connection: close',
    'content-type: application/json; charset=utf-8',
    `content-length: ${Buffer.byteLength(body)}`,
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}
