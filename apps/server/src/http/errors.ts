import type { ErrorBody } from '@pfa/core/contracts/common';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError } from './apiError.ts';

z.config(z.locales.pt());

const REFUSALS: Record<number, [code: string, message: string]> = {
  404: ['not_found', 'Não encontramos o que você procura'],
  413: ['too_large', 'O pedido é grande demais'],
  415: ['unsupported_type', 'Envie o pedido em JSON'],
};

/** Never uses a foreign error's message, which can quote the request or the database. */
function asApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [issue] = error.validation;
    const field = issue?.instancePath.slice(1).replaceAll('/', '.') || undefined;
    return new ApiError(400, 'invalid_input', issue?.message ?? 'Dados inválidos', field);
  }
  const status = error.statusCode ?? 500;
  if (status >= 500)
    return new ApiError(500, 'server_error', 'Algo deu errado do nosso lado. Tente novamente');
  return new ApiError(status, ...(REFUSALS[status] ?? ['bad_request', 'Não foi possível ler o pedido']));
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, field } = asApiError(error);
  if (status === 500) request.log.error({ err: error }, 'request failed');
  void reply.code(status).send({ error: { code, message, field } } satisfies ErrorBody);
}
