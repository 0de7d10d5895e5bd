import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { bankWithStatement } from '../testing/statement.ts';
import { startWorld } from '../testing/world.ts';

let world;
beforeAll(async () => void (world = await startWorld()));
afterAll(() => world.close());

const STATEMENT = [
  ['2026-06-15', 'PADARIA "SÃO JOÃO", {2}\\', -1250],
  ['2026-06-15', 'IFOOD*ABC', -4000],
  ['2026-06-15', 'IFOOD*ABC', -900],
  ['2026-06-16', 'NULL', -500],
  ['2026-06-16', 'SALARIO ACME', 500000],
];

const rowsOf = async (statement) => (await world.services.unscoped.execute(sql.raw(statement))).rows;

async function expectSummariesOfRows() {
  const totals = (table, count) =>
    rowsOf(`select account_id, posted_at, category_id, merchant_kind, sum(spent_cents) as spent,
      sum(income_cents) as income, ${count} as count from ${table}
      where spent_cents <> 0 or income_cents <> 0 group by 1, 2, 3, 4 order by 1, 2, 3, 4`);
  expect(await totals('daily_totals', 'sum(row_count)')).toEqual(await totals('transactions', 'count(*)'));

  const texts = (table, count) =>
    rowsOf(`select account_id, description, ${count} as count from ${table} group by 1, 2 order by 1, 2`);
  expect(await texts('descriptions', 'sum(ruleable_count)')).toEqual(
    await texts('transactions', `count(*) filter (where category_source <> 'user')`),
  );
}

test('the summaries follow every change to the rows', async () => {
  const member = await world.signUp();
  const serve = (rows) => world.bank.serve(member.cpf, bankWithStatement('sol', 100000, rows));
  serve(STATEMENT);
  const consent = await member.link('sol');
  const rows = await member.transactions();
  expect(rows.map(({ description }) => description).sort()).toEqual(STATEMENT.map(([, text]) => text).sort());
  const [ifood] = await member.transactions({ q: 'ifood' });

  const changes = [
    () => member.patch(`/transactions/${ifood.id}`, { categoryId: 'lazer' }),
    () => member.post('/category-rules', { matchText: 'padaria', categoryId: 'compras' }),
    () => member.patch(`/transactions/${ifood.id}`, { ownTransfer: true }),
    async () => {
      serve([['2026-06-17', 'DROGASIL', -1250], ...STATEMENT.slice(1, 3)]);
      await world.sync(member);
    },
    async () => {
      await member.link('sol', ['accounts']);
      await member.delete(`/consents/${consent.id}`);
    },
  ];
  await expectSummariesOfRows();
  for (const change of changes) {
    await change();
    await expectSummariesOfRows();
  }
  expect(await rowsOf('select from descriptions')).toEqual([]);
});

test('a scope that fails leaves its connection clean, for a statement that it kept too', async () => {
  const { read, write } = world.services;
  const { user } = await world.signUp();
  const divide = (by) => read(user.id, ({ tx }) => tx.execute(sql`select 6 / ${by}::int as n`));
  await expect(divide(0)).rejects.toMatchObject({ cause: { code: '22012' } });
  expect((await divide(2)).rows).toEqual([{ n: 3 }]);

  const rename = ({ tx }) => tx.execute(sql`update users set display_name = 'Bia'`);
  await expect(read(user.id, rename)).rejects.toMatchObject({ cause: { code: '25006' } });
  await expect(
    write(user.id, (scope) => rename(scope).then(() => Promise.reject(new Error('late')))),
  ).rejects.toThrow('late');
  await expect(read("x'; select 1; --", rename)).rejects.toThrow();
  expect(await rowsOf(`select from users where display_name = 'Bia' or current_user = 'app_user'`)).toEqual(
    [],
  );
});
