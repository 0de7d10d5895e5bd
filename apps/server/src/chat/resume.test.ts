import { afterAll, beforeAll, expect, test } from 'vitest';
import { bankWithStatement } from '../testing/statement.ts';
import { startWorld } from '../testing/world.ts';

let world, member;
const ask = (text) => member.post('/chat', { text });

beforeAll(async () => {
  world = await startWorld({ now: '2026-06-18T15:00:00-03:00' });
  member = await world.signUp();
  const bank = bankWithStatement('aurora', 70_000, [
    ['2026-03-02', 'POSTO SHELL', -1000],
    ['2026-04-02', 'POSTO SHELL', -5000],
    ['2026-05-10', 'POSTO SHELL', -10_000],
    ['2026-05-11', 'BAR DO ZECA', -4000],
  ]);
  world.bank.serve(member.cpf, bank);
  await member.link(bank.id);
});
afterAll(() => world.close());

test('an option that the chat offers answers the question that was asked', async () => {
  const doubt = await ask('Em abril exagerei, em maio me segurei. Quanto foi de gasolina?');
  expect(doubt).toMatchObject({ kind: 'clarify', followUps: ['Maio', 'Abril'] });
  expect((await ask('Abril')).figures[0]).toMatchObject({ cents: 5000 });
});

test('two doubts are settled in turn', async () => {
  expect(await ask('Quanto gastei de gasolina no Itaú em 31 de abril?')).toMatchObject({ kind: 'clarify' });
  const { kind, followUps } = await ask('maio');
  expect(kind).toBe('clarify');
  expect((await ask(followUps[0])).figures[0]).toMatchObject({ cents: 10_000 });
});

test("the reply may name one of the user's own merchants", async () => {
  await member.delete('/chat');
  expect(await ask('Quanto gastei com isso em maio?')).toMatchObject({ kind: 'clarify' });
  expect((await ask('no Zeca')).figures[0]).toMatchObject({ cents: 4000 });
});
