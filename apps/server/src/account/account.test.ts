import { getTableName, is } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import * as schema from '../db/schema/index.ts';
import { bankWithStatement } from '../testing/statement.ts';
import { startWorld } from '../testing/world.ts';

let world;
beforeAll(async () => {
  world = await startWorld({ demo: true });
});
afterAll(() => world.close());

async function tablesMentioning(text) {
  const found = [];
  for (const table of Object.values(schema).filter((value) => is(value, PgTable))) {
    const rows = await world.services.unscoped.select().from(table);
    if (JSON.stringify(rows).includes(text)) found.push(getTableName(table));
  }
  return found;
}

async function busyMember() {
  const member = await world.signUp();
  await member.link('aurora');
  const [row] = await member.transactions({ month: '2026-06' });
  await member.patch(`/transactions/${row.id}`, { categoryId: 'lazer', applyToSimilar: true });
  await member.put('/budgets/2026-06', { lines: [{ categoryId: 'lazer', limitCents: 100 }] });
  await member.post('/chat', { text: 'qual o meu saldo?' });
  return member;
}

test('deletion revokes at the bank and leaves no row of the user in any table; invited people stay', async () => {
  const member = await busyMember();
  const { code } = await member.post('/invites');
  const guest = { email: 'guest@example.test', password: member.password };
  await world.anonymous.post('/auth/signup', { ...guest, code, displayName: 'Caio' });
  expect((await tablesMentioning(member.user.id)).length).toBeGreaterThan(12);
  const revocations = [];
  world.bank.observe(({ method, status }) => method === 'DELETE' && revocations.push(status));

  await member.delete('/account');

  expect(revocations).toEqual([204]);
  expect(await tablesMentioning(member.user.id)).toEqual([]);
  expect(await tablesMentioning(member.user.email)).toEqual([]);
  expect((await member.call('GET', '/home')).status).toBe(401);
  const signIn = async (body) => (await world.anonymous.call('POST', '/auth/signin', body)).status;
  expect([await signIn({ ...guest, email: member.user.email }), await signIn(guest)]).toEqual([401, 200]);
});

test("the export holds the user's data, no credential and nobody else's rows", async () => {
  const [member, other] = [await busyMember(), await busyMember()];
  const data = await member.get('/account/export');
  expect(data).toMatchObject({
    cpf: member.cpf,
    users: [{ email: member.user.email }],
    budget_lines: [{ limitCents: 100 }],
  });
  expect(data.transactions.length).toBeGreaterThanOrEqual((await member.transactions()).length);
  expect(data.category_rules).toHaveLength(1);
  expect(JSON.stringify(data)).not.toMatch(new RegExp(`argon2|token|${other.user.id}`, 'i'));
});

test('the CSV suits a Brazilian spreadsheet, and bank text is never a formula', async () => {
  const member = await world.signUp();
  const rows = [
    ['2026-06-02', '=HYPERLINK("x";"y")', -123456],
    ['2026-06-01', 'Padaria São João', -5],
  ];
  world.bank.serve(member.cpf, bankWithStatement('sol', 0, rows));
  await member.link('sol');
  const lines = (await member.get('/account/export/transactions')).split('\r\n');
  expect(lines[0]).toMatch(/^\uFEFF"Data";"Descrição";"Valor"/);
  expect(lines[1]).toContain(`"02/06/2026";"'=HYPERLINK(""x"";""y"")";"-1234,56"`);
  expect(lines[2]).toContain('"01/06/2026";"Padaria São João";"-0,05";"Alimentação"');
});
