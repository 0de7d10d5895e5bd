import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';

type Schema = Record<string, unknown>;
type Ref<T> = T | { $ref: string };

export type Content = Record<string, { schema: Schema } | undefined>;

export interface Field {
  required?: boolean;
  schema?: Schema;
}

interface Parameter extends Field {
  name: string;
  in: 'path' | 'query' | 'header';
}

interface OperationObject {
  parameters?: Ref<Parameter>[];
  requestBody?: Ref<{ content: Content }>;
  responses: Record<string, Ref<{ headers?: Record<string, Ref<Field>>; content?: Content }> | undefined>;
}

export interface Document {
  info: { version: string };
  servers: [{ url: string }];
  paths: Record<string, Record<string, OperationObject>>;
  components: object;
}

export interface Operation extends OperationObject {
  /** Such as "GET /open-banking/accounts/v2/accounts/{accountId}/balances". */
  name: string;
  /** Matches "METHOD /path" under any prefix, with a named group for each path parameter. */
  pattern: RegExp;
  document: Document;
}

export function resolve<T extends object>(document: Document, node: Ref<T>): T {
  if (!('$ref' in node)) return node;
  const keys = node.$ref.split('/').slice(1);
  return resolve(
    document,
    keys.reduce<unknown>((parent, key) => (parent as Schema)[key], document) as Ref<T>,
  );
}

function operationsOf(document: Document): Operation[] {
  const base = new URL(document.servers[0].url).pathname.replace(/\/$/, '');
  return Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      document,
      name: `${method.toUpperCase()} ${base}${path}`,
      pattern: new RegExp(`^${method.toUpperCase()} .*${base}${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    })),
  );
}

export const readOperations = (folder: string): Operation[] =>
  readdirSync(folder)
    .filter((name) => /\.ya?ml$/.test(name))
    .flatMap((name) => operationsOf(parse(readFileSync(join(folder, name), 'utf8')) as Document));
