import { z } from 'zod';
import { TOPIC_IDS } from '../glossary/topics.ts';

// The tools as a model sees them: few, flat, and in the user's words where a model would miscalculate.
// A server's grammar fixes the order of the fields, so they come in the order in which people say them.

const words = z.array(z.string()).optional();
const period = z.string().optional();
const measure = z.enum(['spending', 'income', 'net']);
const filters = { about: words, except: words, accounts: words };

export const FORMS = {
  transactions: z
    .strictObject({
      show: z.enum([
        'total',
        'count',
        'largest',
        'smallest',
        'latest',
        'list',
        'monthly-average',
        'by-category',
        'by-merchant',
        'by-month',
        'by-account',
      ]),
      measure,
      ...filters,
      period,
    })
    .describe('Money already spent or received'),
  compare: z
    .strictObject({ measure, ...filters, periods: words })
    .describe('Compares two periods, subjects or accounts'),
  balance: z.strictObject({ accounts: words }).describe('Money the user has now (saldo)'),
  projection: z.strictObject({}).describe('Money the user will have at the end of this month'),
  card: z
    .strictObject({
      show: z.enum(['bill', 'due-date', 'closing-date', 'available-limit', 'higher-than-usual']),
      accounts: words,
      period,
    })
    .describe('Credit card bill (fatura) and limit'),
  budget: z.strictObject({ about: words }).describe('What is left of the budget (orçamento)'),
  commitments: z
    .strictObject({ show: z.enum(['subscriptions', 'fixed', 'upcoming', 'instalments']), about: words })
    .describe('Subscriptions, fixed bills, bills still to pay, instalments (parcelas)'),
  advice: z
    .strictObject({
      show: z.enum(['can-spend', 'where-to-save', 'propose-budget']),
      reais: z.number().optional(),
      instalments: z.number().optional(),
      about: words,
    })
    .describe('Can I afford it, where to save, a proposed budget'),
  glossary: z.strictObject({ topic: z.enum(TOPIC_IDS) }).describe('Explains a finance concept'),
  other: z
    .strictObject({
      reason: z.enum(['not-about-finance', 'asks-to-move-money', 'not-in-bank-data', 'greeting', 'unclear']),
    })
    .describe('Anything else'),
};

export type FormName = keyof typeof FORMS;
export type Form<Name extends FormName> = z.infer<(typeof FORMS)[Name]>;

/** A call that can't be run. The message goes back to the model, so it holds nothing from the database. */
export class BadCall extends Error {}
