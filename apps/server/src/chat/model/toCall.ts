import { monthOf } from '@pfa/core/calendar';
import { MERCHANT_KINDS } from '@pfa/core/merchants';
import type { z } from 'zod';
import { toolCall, type Filter, type ToolCall } from '../calls.ts';
import { readAmounts } from '../interpreter/index.ts';
import {
  accountIdsOf,
  accountsNamed,
  periodOf,
  saidCents,
  subjectNamed,
  subjectOf,
  type Asked,
} from './arguments.ts';
import { BadCall, FORMS, type Form, type FormName } from './forms.ts';

const LISTED_ROWS = 10;

function filterOf(
  form: Form<'transactions'> | Form<'compare'>,
  period: string | undefined,
  asked: Asked,
): Filter {
  return {
    period: period === undefined ? undefined : periodOf(period, asked),
    include: subjectOf(form.about, asked),
    exclude: subjectOf(form.except, asked),
    accountIds: accountIdsOf(form.accounts, asked),
  };
}

/** For an average, "últimos 6 meses" means six full ones. */
function monthCountIn(period = ''): number | undefined {
  const [cents] = /meses/i.test(period) ? readAmounts(period) : [];
  return cents && cents / 100;
}

function transactions(form: Form<'transactions'>, asked: Asked): ToolCall {
  const rest = { measure: form.measure, ...filterOf(form, form.period, asked) };
  const calls: Record<typeof form.show, ToolCall> = {
    total: { tool: 'total', ...rest },
    count: { tool: 'count', ...rest },
    largest: { tool: 'find', order: 'largest', ...rest },
    smallest: { tool: 'find', order: 'smallest', ...rest },
    latest: { tool: 'find', order: 'latest', ...rest },
    list: { tool: 'find', order: 'latest', limit: LISTED_ROWS, ...rest },
    'monthly-average': { tool: 'average', per: 'month', months: monthCountIn(form.period), ...rest },
    'by-category': { tool: 'breakdown', by: 'category', ...rest },
    'by-merchant': { tool: 'breakdown', by: 'merchant', ...rest },
    'by-month': { tool: 'breakdown', by: 'month', ...rest },
    'by-account': { tool: 'breakdown', by: 'account', ...rest },
  };
  return calls[form.show];
}

/** The sides are the periods, or else the subjects, or else the accounts: the first of which there are two. */
function compare(form: Form<'compare'>, asked: Asked): ToolCall {
  const { periods = [], about = [], accounts = [] } = form;
  const shared = filterOf(form, periods[0], asked);
  const sides = [
    periods.map((words) => ({ ...shared, period: periodOf(words, asked) })),
    about.map((name) => ({ ...shared, include: subjectNamed(name, asked) })),
    accounts.map((name) => ({ ...shared, accountIds: accountsNamed(name, asked) })),
  ].find(({ length }) => length > 1);
  if (!sides) throw new BadCall('Give two periods, subjects or accounts to compare.');
  return { tool: 'compare', measure: form.measure, sides };
}

function card({ show, accounts, period }: Form<'card'>, asked: Asked): ToolCall {
  const accountIds = accountIdsOf(accounts, asked);
  if (show === 'higher-than-usual') return { tool: 'bill-vs-usual', accountIds };
  const about = show === 'bill' ? 'amount' : show === 'available-limit' ? 'limit' : show;
  const dueMonth = period === undefined ? undefined : monthOf(periodOf(period, asked).from);
  return { tool: 'bill', about, accountIds, dueMonth };
}

function budget({ about }: Form<'budget'>, asked: Asked): ToolCall {
  const { categories = [], kinds = [], merchants } = subjectOf(about, asked) ?? {};
  if (merchants) throw new BadCall('A budget has categories only.');
  const chosen = [...categories, ...kinds.map((kind) => MERCHANT_KINDS[kind].categoryId)];
  return { tool: 'budget', categories: chosen.length > 0 ? chosen : undefined };
}

function commitments({ show, about }: Form<'commitments'>, asked: Asked): ToolCall {
  const include = subjectOf(about, asked);
  return show === 'instalments' ? { tool: 'instalments', include } : { tool: 'recurring', show, include };
}

function advice({ show, reais, instalments = 1, about }: Form<'advice'>, asked: Asked): ToolCall {
  if (show === 'propose-budget') return { tool: show };
  if (show === 'where-to-save') return { tool: show, include: subjectOf(about, asked) };
  return {
    tool: show,
    cents: reais === undefined ? undefined : saidCents(reais, asked),
    instalments: instalments > 1 ? saidCents(instalments, asked) / 100 : undefined,
  };
}

const OTHER_CALLS: Record<Form<'other'>['reason'], ToolCall> = {
  'not-about-finance': { tool: 'refusal' },
  'asks-to-move-money': { tool: 'read-only' },
  'not-in-bank-data': { tool: 'not-in-data', about: 'other' },
  greeting: { tool: 'talk', about: 'greeting' },
  unclear: { tool: 'clarify', reason: 'unclear' },
};

const READERS: { [Name in FormName]: (form: Form<Name>, asked: Asked) => ToolCall } = {
  transactions,
  compare,
  balance: ({ accounts }, asked) => ({ tool: 'balance', accountIds: accountIdsOf(accounts, asked) }),
  projection: () => ({ tool: 'projection' }),
  card,
  budget,
  commitments,
  advice,
  glossary: ({ topic }) => ({ tool: 'glossary', topic }),
  other: ({ reason }) => OTHER_CALLS[reason],
};

function checked<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new BadCall(
    result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; '),
  );
}

/** Small models fill what they don't need with null, zero, "" or []. */
function withoutBlanks(input: unknown): unknown {
  if (typeof input !== 'object' || input === null) return input;
  return Object.fromEntries(Object.entries(input).filter(([, value]) => value && String(value) !== ''));
}

const isFormName = (name: string): name is FormName => Object.hasOwn(FORMS, name);

function readForm<Name extends FormName>(name: Name, input: unknown, asked: Asked): ToolCall {
  const schemas: { [Each in FormName]: z.ZodType<Form<Each>> } = FORMS;
  return READERS[name](checked(schemas[name], withoutBlanks(input)), asked);
}

export function toCall(name: string, input: unknown, asked: Asked): ToolCall {
  if (!isFormName(name)) throw new BadCall(`There is no tool "${name}".`);
  return checked(toolCall, readForm(name, input, asked));
}
