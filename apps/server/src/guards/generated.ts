import { selection } from '@pfa/core/contracts/selection';
import fc from 'fast-check';
import { z } from 'zod';
import type { JsonSchema, Route } from './routeTable.ts';

/** Right values, by field name. Without them few requests would get past validation. */
export type Samples = Record<string, unknown[]>;

const AWKWARD_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud83d', '😀'.repeat(49), '\u202e', 'İß', '\r\n', '́'.repeat(60), '…', '-', '*'],
  ...['%', '_', '\\', "'", '"', '{a,b}', '../..', '__proto__', 'constructor', 'null', '$1', '(', '[a'],
  ...[
    '0',
    '-1',
    '1e309',
    '9'.repeat(19),
    '9'.repeat(99),
    'R$ 1.500,5',
    '99999999999999,99',
    'a'.repeat(3000),
  ],
  ...['0000-00', '1900-01', '2999-12', '2026-13', '0000-01-01', '1900-01-01', '9999-12-31', '2026-02-30'],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z', '00000000-0000-0000-0000-000000000000'],
];

const QUESTION_WORDS =
  `quanto gastei ganhei posso gastar comprar em no com de até entre e sem menos que mais maior média
  saldo fatura limite orçamento parcelas vezes restaurantes ifood uber cartão hoje ontem semana mês ano passado próximo
  últimos dias meses anos dia junho fevereiro natal sexta mil milhões bilhões reais R$ 0 1 12x 0x 31 30/02 01/01/0001
  31/12/9999 1800 2026 9999 99999999999999999999 1,5 -3 % ? , constructor __proto__ 😀`.split(/\s+/);

export const anyText = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXTS),
  fc.string({ unit: 'binary' }),
  fc.string({ size: 'medium' }),
);

export const anyQuestion = fc
  .array(fc.oneof({ weight: 12, arbitrary: fc.constantFrom(...QUESTION_WORDS) }, anyText), { maxLength: 12 })
  .map((words) => words.join(' '));

const anyNumber = fc.oneof(fc.nat(200_000), fc.maxSafeInteger(), fc.double({ noNaN: true }));

const mostly = <T>(usual: fc.Arbitrary<T>, other: fc.Arbitrary<T>, weight: number) =>
  fc.oneof({ weight, arbitrary: usual }, other);

function fieldsOf(fields: Record<string, JsonSchema>, required: string[], samples: Samples) {
  const entries = Object.entries(fields).map(
    ([name, schema]) => [name, valueOf(schema, name, samples)] as const,
  );
  return fc.record(Object.fromEntries(entries), { requiredKeys: required, noNullPrototype: true });
}

function shapedLike(schema: JsonSchema, name: string, samples: Samples): fc.Arbitrary<unknown> {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => shapedLike(choice, name, samples)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.properties) return fieldsOf(schema.properties, schema.required ?? [], samples);
  if (schema.items) return fc.array(valueOf(schema.items, name, samples), { maxLength: 3 });
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'null') return fc.constant(null);
  if (schema.type !== 'string') return anyNumber;
  if (name === 'selection') return shapedLike(z.toJSONSchema(selection) as JsonSchema, '', samples);
  if (name === 'text') return anyQuestion;
  const right = samples[schema.format === 'uuid' ? 'id' : name];
  return right ? mostly<unknown>(fc.constantFrom(...right), anyText, 4) : anyText;
}

/** Shaped like its schema, and now and then anything at all. */
const valueOf = (schema: JsonSchema, name: string, samples: Samples): fc.Arbitrary<unknown> =>
  mostly(shapedLike(schema, name, samples), fc.jsonValue({ maxDepth: 2 }), 14);

export const inputsTo = (route: Route, samples: Samples) =>
  fc.record({
    params: fieldsOf(route.params, Object.keys(route.params), samples),
    query: fieldsOf(route.query, [], samples),
    body: route.body ? valueOf(route.body, '', samples) : fc.constant(undefined),
  });
