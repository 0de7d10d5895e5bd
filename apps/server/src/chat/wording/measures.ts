import type { Measure } from '../calls.ts';

// prettier-ignore
export const MEASURE_WORDS = {
  spending: { label: 'Total de gastos', verb: 'você gastou', preposition: 'com', noun: 'gasto' },
  income: { label: 'Total de entradas', verb: 'você recebeu', preposition: 'de', noun: 'recebimento' },
  net: { label: 'Entradas menos gastos', verb: 'o resultado, entradas menos gastos, foi de', preposition: 'com', noun: 'lançamento' },
} satisfies Record<Measure, object>;
