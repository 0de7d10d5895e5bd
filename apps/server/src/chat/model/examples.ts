import type { Form, FormName } from './forms.ts';

type Example = { [Name in FormName]: [message: string, name: Name, input: Form<Name>] }[FormName];

const spent = { show: 'total', measure: 'spending' } as const;

/** A small model learns the tools from these far better than from descriptions. */
// prettier-ignore
export const EXAMPLES: Example[] = [
  ['quanto saiu ontem?', 'transactions', { ...spent, period: 'ontem' }],
  ['quanto foi de Shopee no cartão Azul?', 'transactions', { ...spent, about: ['Shopee'], accounts: ['cartão Azul'] }],
  ['gastos de julho tirando a escola', 'transactions', { ...spent, except: ['escola'], period: 'julho' }],
  ['quanto torrei com cachaçada mês passado?', 'transactions', { ...spent, about: ['Bar'], period: 'mês passado' }],
  ['quanto gastei com a formatura?', 'transactions', { ...spent, about: ['formatura'] }],
  ['quanto entrou este ano?', 'transactions', { show: 'total', measure: 'income', period: 'este ano' }],
  ['quantas vezes fui na padaria?', 'transactions', { show: 'count', measure: 'spending', about: ['padaria'] }],
  ['compra mais cara de agosto', 'transactions', { show: 'largest', measure: 'spending', period: 'agosto' }],
  ['com o que eu mais gasto?', 'transactions', { show: 'by-category', measure: 'spending' }],
  ['gastei mais com luz em julho ou em agosto?', 'compare', { measure: 'spending', about: ['luz'], periods: ['julho', 'agosto'] }],
  ['quanta grana eu tenho?', 'balance', {}],
  ['vai sobrar algo no fim do mês?', 'projection', {}],
  ['quanto veio a fatura do Azul?', 'card', { show: 'bill', accounts: ['Azul'] }],
  ['a fatura veio cara?', 'card', { show: 'higher-than-usual' }],
  ['quanto resta do orçamento de saúde?', 'budget', { about: ['saúde'] }],
  ['o que falta pagar?', 'commitments', { show: 'upcoming' }],
  ['cabe uma TV de 1800 em 6x?', 'advice', { show: 'can-spend', reais: 1800, instalments: 6 }],
  ['como gastar menos?', 'advice', { show: 'where-to-save' }],
  ['o que é CDB?', 'glossary', { topic: 'cdb' }],
  ['manda 80 pro Caio', 'other', { reason: 'asks-to-move-money' }],
  ['quanto minha tia ganha?', 'other', { reason: 'not-in-bank-data' }],
  ['o açougue abre cedo?', 'other', { reason: 'not-about-finance' }],
];
