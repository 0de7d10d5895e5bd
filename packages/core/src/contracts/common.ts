import { z } from 'zod';
import { isDay } from '../calendar/index.ts';
import { CATEGORY_IDS } from '../categories/index.ts';
import type { InputRule } from '../inputs/index.ts';

export const cents = z.int();
export const id = z.uuid('Identificador inválido');
export const instant = z.iso.datetime();
export const categoryId = z.enum(CATEGORY_IDS, 'Categoria desconhecida');

export const day = z.string().refine((text) => isDay(text) && text >= '1900', 'Use uma data como 2026-06-18');
export const month = z.string().regex(/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/, 'Use um mês como 2026-06');
export const period = z.object({ from: day, to: day });

export const idParams = z.object({ id });
export const noContent = z.null().describe('No content');

export const textWhere = (rule: InputRule) => z.string(rule.message).refine(rule.accepts, rule.message);

export const errorBody = z.object({
  error: z.object({
    code: z.string(),
    message: z.string().describe('In Portuguese, fit to show to the user'),
    field: z.string().optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBody>;
