import { z } from 'zod';
import { LIMITS, QUESTION_TOO_LONG_MESSAGE } from '../inputs/index.ts';
import { categoryId, cents, id, instant, month, period } from './common.ts';
import { selection } from './selection.ts';

/** Shown as "R$ 412,30 em Restaurantes (1–18 jun)": the amount, the label and the period. */
export const figure = z.object({
  label: z.string(),
  cents,
  /** A balance or a limit has today at both ends. */
  period,
  /** The rows that add up to it, when it is a sum of rows. */
  selection: selection.optional(),
  /** It is one of a breakdown or comparison, drawn as a bar beside the others that say so. */
  bar: z.boolean().optional(),
});
export type Figure = z.infer<typeof figure>;

export const reply = z.object({
  kind: z.enum(['answer', 'clarify', 'no-data', 'refusal', 'read-only']),
  /** Plain text. A line that starts with "• " is a list item. */
  text: z.string(),
  /** The asked figure is first. Every amount in the text is here. */
  figures: z.array(figure),
  verdict: z.enum(['higher', 'usual']).optional(),
  followUps: z.array(z.string()),
  /** Limits for the Budget screen to open with. Nothing is saved until the user saves it there. */
  proposedBudget: z.object({ month, lines: z.array(z.object({ categoryId, limitCents: cents })) }).optional(),
});
export type Reply = z.infer<typeof reply>;

const stored = { id, createdAt: instant };

export const chatMessage = z.discriminatedUnion('role', [
  z.object({ ...stored, role: z.literal('user'), text: z.string() }),
  reply.extend({ ...stored, role: z.literal('assistant') }),
]);
export type ChatMessage = z.infer<typeof chatMessage>;

export const chatQuestion = z.object({
  text: z
    .string('Escreva sua pergunta')
    .trim()
    .min(1, 'Escreva sua pergunta')
    .max(LIMITS.questionLength, QUESTION_TOO_LONG_MESSAGE),
  /** Any text unique to this question. A retry that repeats it gets the same reply and stores no duplicate. */
  requestId: z
    .string()
    .regex(/^[\w.:-]{1,64}$/, 'Identificador inválido')
    .optional(),
});
export type ChatQuestion = z.infer<typeof chatQuestion>;

/** POST /chat: the stored reply and the id of the stored question. A slow model gives 504 `model_timeout` and stores nothing. */
export const chatAnswer = reply.extend({ ...stored, role: z.literal('assistant'), questionId: id });
export type ChatAnswer = z.infer<typeof chatAnswer>;

/** GET /chat. */
export const chatThread = z.object({
  /** Oldest first. */
  messages: z.array(chatMessage),
  suggestions: z.array(z.string()),
  hasAccounts: z.boolean(),
});
export type ChatThread = z.infer<typeof chatThread>;
