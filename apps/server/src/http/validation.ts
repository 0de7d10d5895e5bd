import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';
import { ApiError } from './apiError.ts';

const TOO_BIG: Record<string, string> = { string: 'Texto longo demais', array: 'Há itens demais na lista' };

/** For the rules that have no message of their own. The library's are written for programmers. */
function plainMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '')
    return 'Faltam dados no pedido';
  return (issue.code === 'too_big' && TOO_BIG[issue.origin]) || 'Há um dado inválido no pedido';
}

/** Refuses a request with its first fault, and names the field. */
export const validateInput: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input) => {
    const result = schema.safeParse(input, { error: plainMessage });
    if (result.success) return { value: result.data };
    const { message = 'Dados inválidos', path = [] } = result.error.issues[0] ?? {};
    return { error: new ApiError(400, 'invalid_input', message, path.join('.') || undefined) };
  };

/** Checks a reply and drops the fields that its schema does not name. Compiled on first use, to keep the start quick. */
export const serializeReply: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  let compiled: z.ZodType | undefined;
  return (data) => JSON.stringify((compiled ??= z.compile(schema)).parse(data));
};
