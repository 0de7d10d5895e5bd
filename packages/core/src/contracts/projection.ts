import { z } from 'zod';
import { categoryId, cents, day, id, month } from './common.ts';
import { selection } from './selection.ts';

const MAX_CHOSEN_CENTS = 100_000_000;
const AMOUNT_MESSAGE = 'Informe um valor entre R$ 0,01 e R$ 1.000.000,00';

export const CHOICE_KINDS = ['paid', 'stop', 'amount', 'include'] as const;
const choiceKind = z.enum(CHOICE_KINDS, 'Ajuste desconhecido');
export type ChoiceKind = z.infer<typeof choiceKind>;

/** A bill, a booked payment or one occurrence of something that recurs. */
const projectionLine = z.object({
  /** Unique in its list, the same after a sync, and free of bank text. */
  key: z.string(),
  /** `saving` is a move to or from an investment or an own account that is not counted. */
  kind: z.enum(['income', 'outflow', 'saving', 'bill']),
  source: z.enum(['series', 'instalment', 'scheduled', 'bill']),
  label: z.string(),
  /** Where the amount comes from, such as "Parcela 2 de 3" or "Fatura aberta, parcial". */
  note: z.string(),
  categoryId: categoryId.nullable(),
  accountId: id,
  accountName: z.string(),
  /** When it is, or was, due. */
  day,
  /** Its day has passed, so the chart puts it on today. */
  late: z.boolean(),
  /** Negative is money leaving. */
  cents,
  /** The rows behind it: a series' earlier rows, or a bill's lines. */
  selection: selection.nullable(),
  /** The choices that it accepts. */
  actions: z.array(choiceKind),
  /** The choices already made on it. */
  chosen: z.array(choiceKind),
});
export type ProjectionLine = z.infer<typeof projectionLine>;

const projectionPoint = z.object({
  day,
  /** At the end of the day; today's includes what is due today or late. Null for a past day that the data doesn't cover. */
  cents: cents.nullable(),
  /** Today and the days after it. */
  projected: z.boolean(),
  /** What is expected on a projected day; the largest movements of a past one. */
  events: z.array(z.object({ label: z.string(), cents })),
});
export type ProjectionPoint = z.infer<typeof projectionPoint>;

const projectionWarning = z.object({
  kind: z.enum(['account-below-zero', 'likely-below-zero']),
  /** The whole sentence. */
  text: z.string(),
  day,
});
export type ProjectionWarning = z.infer<typeof projectionWarning>;

/** What Home shows. */
export const projectionSummary = z.object({
  /** The headline, "estimativa". Day-to-day spending is not in it. */
  cents,
  monthEnd: day,
  /** One for each day of the month. The last equals `cents`. */
  points: z.array(projectionPoint),
  warning: projectionWarning.nullable(),
  /** Sentences on what the figure could not take into account, such as transactions that are not shared. */
  caveats: z.array(z.string()),
});
export type ProjectionSummary = z.infer<typeof projectionSummary>;

const likely = z.object({
  cents,
  /** Eight in ten months end between these. */
  lowCents: cents,
  highCents: cents,
  /** `cents` less the headline. */
  dayToDayCents: cents,
  /** How many earlier months it learnt from. */
  months: z.int(),
});
export type Likely = z.infer<typeof likely>;

const choice = z.object({
  key: z.string(),
  kind: choiceKind,
  label: z.string(),
  /** The amount that the user set, without a sign. Only for `amount`. */
  cents: cents.nullable(),
});
export type ChoiceView = z.infer<typeof choice>;

export const projection = projectionSummary.extend({
  /** `balanceCents` plus every line is exactly `cents`. */
  balanceCents: cents,
  /** By day. */
  lines: z.array(projectionLine),
  /** "Não caiu": income over five business days late. Not in the figure. */
  missedIncome: z.array(projectionLine),
  /** Monthly bills that vary too much to be expected. Not in the figure until the user includes them. */
  variableBills: z.array(projectionLine),
  /** Each can be undone. */
  choices: z.array(choice),
  /** Null with too little history. */
  likely: likely.nullable(),
  /** The lowest point from today to the end of the month. */
  lowest: z.object({ day, cents }),
  freeToSpend: z.object({
    /** What is left after everything due until `until`. Negative is a shortfall. */
    totalCents: cents,
    /** Never negative. */
    perDayCents: cents,
    days: z.int(),
    /** The day before the next income, or the end of the month when none is expected. */
    until: day,
    nextIncome: z.object({ day, label: z.string(), cents }).nullable(),
  }),
  /** What next month's bills, instalments and fixed outflows have already taken. `cents` is their sum, so negative. */
  nextMonth: z.object({ month, cents, lines: z.array(projectionLine) }),
});
export type Projection = z.infer<typeof projection>;

/** GET /projection, and the reply to PUT and DELETE /projection/choices/:key. Null while no balance is known. */
export const projectionDetail = z.object({ today: day, projection: projection.nullable() });
export type ProjectionDetail = z.infer<typeof projectionDetail>;

export const choiceParams = z.object({ key: z.string().regex(/^[a-z0-9-]{1,80}$/, 'Item desconhecido') });

/** PUT /projection/choices/:key. `paid` holds for this month only. Choices of different kinds add up. */
export const choiceEdit = z.discriminatedUnion(
  'kind',
  [
    z.object({ kind: choiceKind.exclude(['amount']) }),
    z.object({
      kind: z.literal('amount'),
      cents: z.int(AMOUNT_MESSAGE).min(1, AMOUNT_MESSAGE).max(MAX_CHOSEN_CENTS, AMOUNT_MESSAGE),
    }),
  ],
  'Ajuste desconhecido',
);
export type ChoiceEdit = z.infer<typeof choiceEdit>;

/** DELETE /projection/choices/:key?kind= undoes one choice, or all of an item's without `kind`. */
export const choiceQuery = z.object({ kind: choiceKind.optional() });
