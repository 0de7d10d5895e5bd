import type { Exchange } from '@pfa/stand-in-bank';
import { Ajv, type ValidateFunction } from 'ajv';
import addFormats from 'ajv-formats';
import { resolve, type Content, type Document, type Field, type Operation } from './openapi.ts';

/** Lists what is wrong with a value, under a label. */
type Validate = (document: Document, schema: object, value: unknown, label: string) => string[];

function validator(coerceTypes: boolean): Validate {
  const ajv = new Ajv({ strict: false, unicodeRegExp: false, allErrors: true, coerceTypes });
  // Ajv's own "uri" refuses the {accountId} in the directory's endpoints.
  addFormats
    .default(ajv)
    .addFormat('uri', (text) => URL.canParse(text))
    .addFormat('integer', { type: 'number', validate: Number.isInteger });
  const compiled = new Map<object, ValidateFunction>();
  return ({ components }, schema, value, label) => {
    const validate = compiled.get(schema) ?? ajv.compile({ ...schema, components });
    compiled.set(schema, validate);
    validate(value);
    return (validate.errors ?? []).map(
      (error) => `${label}${error.instancePath.replace(/\/\d+/g, '/*')} ${error.message}`,
    );
  };
}

const validateJson = validator(false);
/** Paths, queries and headers carry numbers as text. */
const validateText = validator(true);

function checkField(document: Document, field: Field, value: unknown, label: string): string[] {
  if (value === undefined || value === null) return field.required ? [`${label} is missing`] : [];
  return field.schema ? validateText(document, field.schema, value, label) : [];
}

const mediaTypeOf = (contentType: unknown) => String(contentType).split(';')[0];

function checkBody(
  document: Document,
  content: Content | undefined,
  type: unknown,
  body: unknown,
  label: string,
) {
  if (!content) return body === undefined ? [] : [`${label} should be empty`];
  const declared = Object.entries(content).find(([name]) => mediaTypeOf(name) === mediaTypeOf(type))?.[1];
  if (!declared) return [`${label} has the undeclared type ${String(type)}`];
  // The rules for links refuse a loopback address.
  const text = JSON.stringify(body ?? null).replace(/https:\/\/127\.0\.0\.1:\d+/g, 'https://api.example.com');
  return validateJson(document, declared.schema, JSON.parse(text), label);
}

export function checkRequest(operation: Operation, exchange: Exchange): string[] {
  const { document, pattern, requestBody } = operation;
  const { method, url, requestHeaders } = exchange;
  const parameters = (operation.parameters ?? []).map((parameter) => resolve(document, parameter));
  const valueIn = {
    path: (name: string) =>
      decodeURIComponent(pattern.exec(`${method} ${url.pathname}`)?.groups?.[name] ?? ''),
    query: (name: string) => url.searchParams.get(name),
    header: (name: string) => requestHeaders[name.toLowerCase()],
  };
  const content = requestBody && resolve(document, requestBody).content;
  return [
    ...parameters.flatMap((it) =>
      checkField(document, it, valueIn[it.in](it.name), `request ${it.in} ${it.name}`),
    ),
    ...[...url.searchParams.keys()]
      .filter((name) => !parameters.some((it) => it.in === 'query' && it.name === name))
      .map((name) => `request query ${name} is not declared`),
    ...checkBody(document, content, requestHeaders['content-type'], exchange.requestBody, 'request body'),
  ];
}

export function checkResponse({ document, responses }: Operation, exchange: Exchange): string[] {
  const { status, responseHeaders, responseBody } = exchange;
  const declared = responses[status] ?? (status >= 400 ? responses.default : undefined);
  if (!declared) return [`response status ${status} is not declared`];
  const { headers = {}, content } = resolve(document, declared);
  return [
    ...Object.entries(headers).flatMap(([name, header]) =>
      checkField(
        document,
        resolve(document, header),
        responseHeaders[name.toLowerCase()],
        `response header ${name}`,
      ),
    ),
    ...checkBody(document, content, responseHeaders['content-type'], responseBody, 'response body'),
  ];
}
