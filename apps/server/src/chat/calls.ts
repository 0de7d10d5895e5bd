import type { Day } from '@pfa/core/calendar';
import { categoryId, cents, id, month, period } from '@pfa/core/contracts/common';
import { selection } from '@pfa/core/contracts/selection';
import type { AccountType } from '@pfa/core/ledger';
import { z } from 'zod';
import { TOPIC_IDS } from './glossary/topics.ts';

const tool = <Name extends string, Shape extends z.ZodRawShape>(name: Name, shape: Shape) =>
  z.object({ tool: z.literal(name), ...shape });

/** Left out, it means every account that the tool applies to. */
const accountIds = z.array(id).min(1).max(50).optional();

/** `merchants` are names as the reply shows them ("iFood", "Bar do Zeca", "PIX"), matched as whole words. */
const { include, exclude } = selection.shape;

/** Without a period: this month so far, or all history for `latest`. A period is cut at today. */
const filter = z.object({ period: period.optional(), include, exclude, accountIds });
export type Filter = z.infer<typeof filter>;

export const measure = z.enum(['spending', 'income', 'net']);
export type Measure = z.infer<typeof measure>;

/** How the question was put, which changes a reply's wording and none of its figures. */
const framing = z
  .enum(['whether-any', 'whether-over', 'whether-positive', 'whether-negative', 'as-savings'])
  .optional();

export const toolCall = z.discriminatedUnion('tool', [
  tool('total', { measure, ...filter.shape, framing }),
  tool('count', { measure, ...filter.shape }),
  /** Single transactions. `limit` is 1 unless told; "list my purchases" is `latest` with a period and 10. */
  tool('find', {
    measure,
    order: z.enum(['largest', 'smallest', 'latest']),
    limit: z.int().min(1).max(10).optional(),
    ...filter.shape,
  }),
  /** Largest first, unless `least`. By month without a period covers the last twelve. */
  tool('breakdown', {
    measure,
    by: z.enum(['category', 'merchant', 'month', 'account', 'day']),
    least: z.boolean().optional(),
    ...filter.shape,
  }),
  /** Per month: over the last `months` full months (three unless told), or the full months of `period`. */
  tool('average', {
    measure,
    per: z.enum(['month', 'week', 'day', 'transaction']),
    months: z.int().min(1).max(60).optional(),
    ...filter.shape,
  }),
  /** Each side is a whole filter. The tool itself cuts a full month, week or year to the days of a running one. */
  tool('compare', { measure, sides: z.array(filter).min(2).max(6) }),
  tool('balance', { accountIds }),
  /** The month's end, unless `day` names another day. */
  tool('projection', { day: period.shape.to.optional(), framing }),
  /** Without `which` or `dueMonth`: the closed bill still to pay, else the open one. */
  tool('bill', {
    about: z.enum(['amount', 'due-date', 'closing-date', 'limit', 'limit-used', 'limit-total']),
    which: z.enum(['open', 'last-closed', 'next']).optional(),
    dueMonth: month.optional(),
    accountIds,
  }),
  tool('bill-vs-usual', { accountIds }),
  tool('budget', {
    categories: z.array(categoryId).min(1).max(20).optional(),
    month: month.optional(),
    framing,
  }),
  /** `upcoming` is what is still to be paid this month, or in `period`, and `income` what is still to come in. */
  tool('recurring', {
    show: z.enum(['subscriptions', 'fixed', 'upcoming', 'income']),
    include,
    period: period.optional(),
  }),
  tool('instalments', { include, accountIds }),
  /** `cents` is the whole price. Without it: how much can I still spend? */
  tool('can-spend', {
    cents: cents.min(1).max(100_000_000_000).optional(),
    instalments: z.int().min(1).max(72).optional(),
    accountIds,
  }),
  tool('where-to-save', { include }),
  tool('propose-budget', {}),
  tool('glossary', { topic: z.enum(TOPIC_IDS) }),
  tool('talk', { about: z.enum(['greeting', 'help', 'thanks', 'privacy']) }),
  /** `words` are the user's own, as typed. `accountIds` are the accounts to choose from. */
  tool('clarify', {
    reason: z.enum([
      'unknown-words',
      'no-such-filter',
      'period',
      'account',
      'amount',
      'subject',
      'choice',
      'unclear',
    ]),
    words: z.array(z.string().max(100)).max(10).optional(),
    accountIds,
  }),
  tool('not-in-data', {
    about: z.enum(['other-person', 'items', 'credit-score', 'investments', 'market', 'other']),
  }),
  tool('refusal', {}),
  tool('read-only', {}),
]);

export type ToolCall = z.infer<typeof toolCall>;
export type ToolName = ToolCall['tool'];
export type CallOf<Name extends ToolName> = Extract<ToolCall, { tool: Name }>;

export interface AccountChoice {
  id: string;
  type: AccountType;
  name: string;
  institutionName: string;
}

export interface Turn {
  question: string;
  calls: ToolCall[];
}

export interface QuestionContext {
  today: Day;
  accounts: AccountChoice[];
  /** The `merchant` keys of the user's rows. Never shown to a model. */
  merchants: string[];
  /** Oldest first. */
  earlier: Turn[];
}

export interface Reading {
  /** One call per thing asked, at least one. */
  calls: ToolCall[];
  /** False when a word was left over or the reading is a guess. The calls are then what to say without a model. */
  understood: boolean;
}
