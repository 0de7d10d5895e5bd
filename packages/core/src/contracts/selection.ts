import { z } from 'zod';
import { LIMITS } from '../inputs/index.ts';
import { MERCHANT_KIND_IDS } from '../merchants/index.ts';
import { categoryId, day, id } from './common.ts';

/** A row matches a subject when it matches any entry of any list. */
const subject = z.object({
  categories: z.array(categoryId).max(20).optional(),
  kinds: z.array(z.enum(MERCHANT_KIND_IDS)).max(100).optional(),
  merchants: z.array(z.string().min(1).max(LIMITS.searchLength)).max(20).optional(),
});
export type Subject = z.infer<typeof subject>;

/** The rows behind a figure. A row must meet every field that is given. */
export const selection = z.object({
  /** What is summed: spending and income are positive, `net` is income less spending, `amount` is the bank's signed amount. */
  measure: z.enum(['spending', 'income', 'net', 'amount']),
  from: day.optional(),
  to: day.optional(),
  include: subject.optional(),
  exclude: subject.optional(),
  accountIds: z.array(id).max(50).optional(),
  billId: id.optional(),
  rowIds: z.array(id).max(100).optional(),
});
export type Selection = z.infer<typeof selection>;

/** A selection as it travels in a query string. */
export const selectionJson = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue('Seleção inválida');
      return z.NEVER;
    }
  })
  .pipe(selection);
