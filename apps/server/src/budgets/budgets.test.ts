import { afterAll, beforeAll, expect, test } from 'vitest';
import { bankWithStatement } from '../testing/statement.ts';
import { startWorld } from '../testing/world.ts';

let world;
beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.close());

async function memberWith(rows, scopes) {
  const member = await world.signUp();
  world.bank.serve(member.cpf, bankWithStatement('aurora', 100000, rows));
  await member.link('aurora', scopes);
  return member;
}
const limit = (categoryId, limitCents) => ({ lines: [{ categoryId, limitCents }] });
const lineOf = (budget, id) => budget.lines.find(({ categoryId }) => categoryId === id);

test('progress is spending over the limit, and Home shows the same total', async () => {
  const member = await memberWith([
    ['2026-05-31', 'RESTAURANTE SABOR', -9000],
    ['2026-06-10', 'RESTAURANTE SABOR', -41230],
    ['2026-06-11', 'POSTO SHELL', -10000],
  ]);
  expect((await member.get('/budgets/2026-06')).total).toBeNull();
  const budget = await member.put('/budgets/2026-06', limit('restaurantes', 50000));
  expect(lineOf(budget, 'restaurantes')).toMatchObject({ spentCents: 41230, percent: 82 });
  expect(budget.spentCents).toBe(51230);
  expect((await member.get('/home')).budget).toEqual({ limitCents: 50000, spentCents: 41230, percent: 82 });
});

test('edits from two devices merge into one budget, and repeating one changes nothing', async () => {
  const member = await memberWith([['2026-06-02', 'POSTO SHELL', -100]]);
  const edits = [limit('lazer', 100), limit('saude', 0), limit('lazer', 100), limit('moradia', 5)];
  await Promise.all(edits.map((edit) => member.put('/budgets/2026-06', edit)));
  const budget = await member.put('/budgets/2026-06', limit('moradia', null));
  expect(budget.lines.filter((line) => line.limitCents !== null)).toEqual([
    { categoryId: 'saude', limitCents: 0, spentCents: 0, percent: null },
    { categoryId: 'lazer', limitCents: 100, spentCents: 0, percent: 0 },
  ]);
});

test('a limit is whole cents from zero to a million reais', async () => {
  const member = await world.signUp();
  const statusOf = async (cents) =>
    (await member.call('PUT', '/budgets/2026-06', limit('lazer', cents))).status;
  const statuses = await Promise.all([-1, 0.5, 100_000_001, '10', 100_000_000].map(statusOf));
  expect(statuses).toEqual([400, 400, 400, 400, 200]);
});

test('spending that is not shared is unknown, not zero', async () => {
  const member = await memberWith([['2026-06-02', 'POSTO SHELL', -100]], ['accounts']);
  const budget = await member.put('/budgets/2026-06', limit('transporte', 1000));
  expect(budget.total).toEqual({ limitCents: 1000, spentCents: null, percent: null });
  expect(await member.get('/budgets/2026-06/suggest')).toEqual({ months: [], lines: [] });
});

test('the suggestion averages the last three full months, rounding half up', async () => {
  const member = await memberWith([
    ['2026-02-01', 'POSTO SHELL', -99900],
    ['2026-03-05', 'POSTO SHELL', -10000],
    ['2026-05-05', 'POSTO SHELL', -10001],
    ['2026-06-05', 'POSTO SHELL', -99900],
  ]);
  const expected = {
    months: ['2026-03', '2026-04', '2026-05'],
    lines: [{ categoryId: 'transporte', limitCents: 6667 }],
  };
  expect(await member.get('/budgets/2026-06/suggest')).toEqual(expected);
  expect(await member.get('/budgets/2026-07/suggest')).toEqual(expected);
});

test('a young account is averaged only over the months that it has', async () => {
  const member = await memberWith([
    ['2026-05-01', 'POSTO SHELL', -30000],
    ['2026-06-05', 'POSTO SHELL', -100],
  ]);
  expect((await member.get('/budgets/2026-06/suggest')).lines).toEqual([
    { categoryId: 'transporte', limitCents: 30000 },
  ]);
});
