import type { Measure } from '../calls.ts';

// prettier-ignore
export const MEASURE_WORDS = {
  spending: { label: 'Gastos', verb: 'você gastou', preposition: 'com', noun: 'gasto' },
  income: { label: 'Entradas', verb: 'você recebeu', preposition: 'de', noun: 'recebimento' },
  net: { label: 'Entradas menos gastos', verb: 'o resultado, entradas menos gastos, foi de', preposition: 'com', noun: 'lançamento' },
} satisfies Record<Measure, object>;
