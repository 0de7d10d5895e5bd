export interface JsonSchema {
  type?: string;
  format?: string;
  pattern?: string;
  const?: unknown;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
}

interface Operation {
  security: unknown[];
  parameters?: { in: 'path' | 'query'; name: string; schema: JsonSchema }[];
  requestBody?: { content: { 'application/json': { schema: JsonSchema } } };
}

export interface Route {
  /** Such as "GET /transactions/{id}". */
  name: string;
  method: string;
  path: string;
  isPublic: boolean;
  params: Record<string, JsonSchema>;
  query: Record<string, JsonSchema>;
  body: JsonSchema | undefined;
}

export interface Input {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
}

/** From the server's OpenAPI document, which the read-only tests compare with the router itself. */
export function routesIn({ paths }: { paths: Record<string, Record<string, Operation>> }): Route[] {
  return Object.entries(paths).flatMap(([fullPath, operations]) =>
    Object.entries(operations).map(([verb, { security, parameters = [], requestBody }]) => {
      const [method, path] = [verb.toUpperCase(), fullPath.replace(/^\/api/, '')];
      const schemasIn = (place: string) =>
        Object.fromEntries(parameters.filter((one) => one.in === place).map((one) => [one.name, one.schema]));
      return {
        name: `${method} ${path}`,
        method,
        path,
        isPublic: security.length === 0,
        params: schemasIn('path'),
        query: schemasIn('query'),
        body: requestBody?.content['application/json'].schema,
      };
    }),
  );
}

const asText = (value: unknown) => (typeof value === 'string' ? value : JSON.stringify(value));

/** Through bytes, since `encodeURIComponent` refuses half a surrogate pair. */
const escaped = (value: unknown) => encodeURIComponent(Buffer.from(asText(value)).toString());

export function addressOf({ path }: Route, { params = {}, query = {} }: Input = {}): string {
  const pairs = Object.entries(query).map(([name, value]) => `${name}=${escaped(value)}`);
  const filled = path.replace(/\{(\w+)\}/g, (_, name: string) => escaped(params[name] ?? 'x'));
  return pairs.length > 0 ? `${filled}?${pairs.join('&')}` : filled;
}
