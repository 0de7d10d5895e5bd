import type { FastifyInstance } from 'fastify';
import { ApiError } from './apiError.ts';

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;
const MAX_DEPTH = 12;

function isStorable(value: unknown, depth = 0): boolean {
  if (typeof value === 'string') return !UNSTORABLE.test(value);
  if (typeof value !== 'object' || value === null) return true;
  return depth < MAX_DEPTH && Object.values(value).every((inner) => isStorable(inner, depth + 1));
}

/** JSON is the only body type. An empty body is no body, as many clients send one with DELETE. */
export function acceptOnlyStorableJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });
  // After validation, which also opens the JSON that a query can hold.
  app.addHook('preHandler', async ({ body, query, params }) => {
    if (!isStorable([body, query, params])) {
      throw new ApiError(400, 'invalid_input', 'O pedido contém caracteres ou níveis que não aceitamos');
    }
  });
}
