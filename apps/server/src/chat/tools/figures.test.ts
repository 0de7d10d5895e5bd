import { addDays } from '@pfa/core/calendar';
import { CATEGORY_IDS } from '@pfa/core/categories';
import { reply as replySchema } from '@pfa/core/contracts/chat';
import { formatMoney } from '@pfa/core/money';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { HOUSEHOLD } from '../../testing/household.ts';
import { startWorld } from '../../testing/world.ts';
import { loadAccounts } from '../../ledger/load.ts';
import { factsOf } from '../facts/index.ts';
import { TOPIC_IDS } from '../glossary/topics.ts';
import { replyTo } from './index.ts';

let world, ana, accountIds;
const run = (call) =>
  world.services.read(ana.user.id, async (scope) =>
    replyTo([call], factsOf(scope, await loadAccounts(scope))),
  );
const spending = (tool, rest) => ({ tool, measure: 'spending', ...rest });

beforeAll(async () => {
  world = await startWorld();
  ana = await world.signUp();
  world.bank.serve(ana.cpf, HOUSEHOLD);
  await ana.link('aurora');
  accountIds = (await ana.get('/accounts')).accounts.map(({ id }) => id);
  await ana.put('/budgets/2026-06', { lines: [{ categoryId: 'transporte', limitCents: 90_000 }] });
});
afterAll(() => world.close());

const optional = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const some = (values) => fc.subarray(values, { minLength: 1, maxLength: 2 });
const subject = optional(
  fc.oneof(
    fc.record({ categories: some(CATEGORY_IDS) }),
    fc.record({ kinds: some(['pharmacy', 'bar', 'rent']), merchants: some(['Uber', 'iFood', 'zeca']) }),
  ),
);
const period = fc.tuple(fc.integer({ min: -200, max: 3 }), fc.nat(120)).map(([start, days]) => ({
  from: addDays('2026-06-18', start),
  to: addDays('2026-06-18', start + days),
}));

function anyCall() {
  const accounts = optional(some(accountIds));
  const filter = { period: optional(period), include: subject, exclude: subject, accountIds: accounts };
  const measured = { measure: fc.constantFrom('spending', 'spending', 'income', 'net'), ...filter };
  const call = (tool, fields = {}) => fc.record({ tool: fc.constant(tool), ...fields });
  return fc.oneof(
    call('total', measured),
    call('count', measured),
    call('find', {
      ...measured,
      order: fc.constantFrom('largest', 'smallest', 'latest'),
      limit: fc.constantFrom(1, 4),
    }),
    call('breakdown', {
      ...measured,
      by: fc.constantFrom('category', 'merchant', 'month', 'account', 'day'),
      least: fc.boolean(),
    }),
    call('average', { ...measured, per: fc.constantFrom('month', 'week', 'day', 'transaction') }),
    call('compare', {
      measure: measured.measure,
      sides: fc.array(fc.record(filter), { minLength: 2, maxLength: 3 }),
    }),
    call('balance', { accountIds: accounts }),
    call('projection', { day: optional(period.map(({ to }) => to)) }),
    call('bill', {
      about: fc.constantFrom('amount', 'due-date', 'closing-date', 'limit', 'limit-used', 'limit-total'),
      which: optional(fc.constantFrom('open', 'last-closed', 'next')),
      dueMonth: optional(fc.constantFrom('2026-01', '2026-05', '2026-07')),
      accountIds: accounts,
    }),
    call('bill-vs-usual', { accountIds: accounts }),
    call('budget', { categories: optional(some(['restaurantes', 'transporte', 'lazer'])) }),
    call('recurring', {
      show: fc.constantFrom('subscriptions', 'fixed', 'upcoming', 'income'),
      include: subject,
    }),
    call('instalments', { include: subject, accountIds: accounts }),
    call('can-spend', {
      cents: optional(fc.integer({ min: 1, max: 900_000 })),
      instalments: optional(fc.constant(3)),
      accountIds: accounts,
    }),
    call('where-to-save', { include: subject }),
    call('propose-budget'),
    call('glossary', { topic: fc.constantFrom(...TOPIC_IDS) }),
  );
}

test('for any call, the amounts in the text are its figures, and each is the sum of its rows', async () => {
  const property = fc.asyncProperty(anyCall(), async (call) => {
    const { text, figures } = replySchema.parse(await run(call));
    const written = text.match(/-?R\$ [\d.]+,\d\d/g) ?? [];
    expect(written).toEqual(figures.slice(0, written.length).map(({ cents }) => formatMoney(cents)));
    expect(text).not.toMatch(/undefined|null|NaN|false|\[object| {2}| [,.]/);
    for (const { cents, selection } of figures.filter((figure) => figure.selection)) {
      const rows = await ana.transactions({ selection: JSON.stringify(selection) });
      expect(rows.reduce((sum, row) => sum + row.countedCents, 0)).toBe(cents);
    }
  });
  await fc.assert(property, { numRuns: 150, seed: 4 });
}, 60_000);

test('figures are what Home and Budget show', async () => {
  const first = async (call) => (await run(call)).figures[0].cents;
  const home = await ana.get('/home');
  expect(await first({ tool: 'balance' })).toBe(home.balanceCents);
  expect(await first({ tool: 'projection' })).toBe(home.projection.cents);
  expect(await first({ tool: 'bill', about: 'amount' })).toBe(home.cards[0].openBill.totalCents);
  expect(await first({ tool: 'budget' })).toBe(home.budget.limitCents - home.budget.spentCents);
  for (const [month, period] of [
    ['2026-04', { from: '2026-04-01', to: '2026-04-30' }],
    ['2026-06', undefined],
  ]) {
    const budget = await ana.get(`/budgets/${month}`);
    expect(await first(spending('total', { period }))).toBe(budget.spentCents);
    for (const { categoryId, spentCents } of budget.lines) {
      expect(await first(spending('total', { period, include: { categories: [categoryId] } }))).toBe(
        spentCents,
      );
    }
  }
  const { lines } = await ana.get('/budgets/2026-06/suggest');
  const { proposedBudget } = await run({ tool: 'propose-budget' });
  expect(proposedBudget.lines).toEqual(expect.arrayContaining(lines.filter((line) => line.limitCents > 0)));
  for (const { categoryId, limitCents } of lines) {
    expect(await first(spending('average', { per: 'month', include: { categories: [categoryId] } }))).toBe(
      limitCents,
    );
  }
});
