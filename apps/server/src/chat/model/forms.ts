import { z } from 'zod';
import { TOPIC_IDS } from '../glossary/topics.ts';

// The tools as a model sees them: few, flat, and in the user's words where a model would miscalculate.

const names = z.array(z.string().max(100)).max(10);
const about = names.optional().describe('Categories, kinds or shop names asked about');
const accounts = names.optional().describe('Account codes, only if the user names an account or card');
const period = z.string().max(100).optional().describe('The period in Portuguese, as the user said it');

const filters = {
  measure: z.enum(['spending', 'income', 'net']).describe('net is income minus spending'),
  about,
  except: names.optional().describe('Categories, kinds or shop names to leave out'),
  accounts,
};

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
      period,
      ...filters,
    })
    .describe('Money already spent or received: how much, how many times, largest, latest, where it went'),
  compare: z
    .strictObject({
      between: z.enum(['periods', 'subjects', 'accounts']),
      periods: names.optional().describe('Each period in Portuguese, as the user said it'),
      ...filters,
    })
    .describe('Compares spending or income between two periods, subjects or accounts'),
  balance: z.strictObject({ accounts }).describe('How much money the user has now'),
  projection: z.strictObject({}).describe('How much the user will have at the end of this month'),
  card: z
    .strictObject({
      show: z.enum(['bill', 'due-date', 'closing-date', 'available-limit', 'higher-than-usual']),
      accounts,
      period: period.describe('Only for a bill of a named month'),
    })
    .describe('Credit card bill (fatura), its dates and the card limit'),
  budget: z.strictObject({ about }).describe('How much is left of the budget (orçamento)'),
  commitments: z
    .strictObject({ show: z.enum(['subscriptions', 'fixed', 'upcoming', 'instalments']), about })
    .describe('Subscriptions, fixed bills, bills still to pay this month, instalments (parcelas) left'),
  advice: z
    .strictObject({
      show: z.enum(['can-spend', 'where-to-save', 'propose-budget']),
      reais: z.number().positive().optional().describe('The price that the user said'),
      instalments: z.int().optional(),
      about,
    })
    .describe('Can I afford this, where to save, or a proposed budget'),
  glossary: z.strictObject({ topic: z.enum(TOPIC_IDS) }).describe('Explains a personal finance concept'),
  other: z
    .strictObject({
      reason: z.enum(['not-about-finance', 'asks-to-move-money', 'not-in-bank-data', 'greeting', 'unclear']),
    })
    .describe('Anything else. asks-to-move-money: pay, transfer, block or change something at the bank'),
};

export type FormName = keyof typeof FORMS;
export type Form<Name extends FormName> = z.infer<(typeof FORMS)[Name]>;

/** A call that can't be run. The message goes back to the model, so it holds nothing from the database. */
export class BadCall extends Error {}
