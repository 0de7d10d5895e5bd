import {
  accountItem,
  balanceItem,
  billItem,
  cardItem,
  cardLineItem,
  limitItem,
  rowItem,
} from '@pfa/stand-in-bank';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startWorld } from '../testing/world.ts';

let world;
beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.close());

const checking = (balance, rows) => ({
  account: accountItem({ id: 'checking' }),
  balance,
  transactions: rows.map(rowItem),
});
const card = (id, bills, lines) => ({
  account: cardItem({ id, name: `Sol ${id}` }),
  limits: [limitItem({ limitCents: 500_000, usedCents: 0 })],
  bills: bills.map(billItem),
  transactions: lines.map(cardLineItem),
});
const juneBill = (totalCents) => ({
  id: 'june',
  closingDate: '2026-06-03',
  dueDate: '2026-06-10',
  totalCents,
});

/** A user whose bank is linked at the first visit and synced at each later one. */
async function visitor() {
  const member = await world.signUp();
  let linked;
  async function visit(day, holdings) {
    world.setNow(`2026-${day}T15:00:00-03:00`);
    world.bank.serve(member.cpf, { id: 'sol', name: 'Banco Sol', accounts: [], cards: [], ...holdings });
    if (linked) await world.sync(member);
    else linked = await member.link('sol');
    return member.get('/home');
  }
  return { member, visit };
}

test('one debit pays two bills that the cards do not show as paid, on later days too', async () => {
  const { member, visit } = await visitor();
  const cardOwing = (id, cents) =>
    card(
      id,
      [juneBill(cents)],
      [{ day: '2026-05-15', cents: -cents, description: 'MAGALU', billId: 'june' }],
    );
  const debit = { day: '2026-06-10', cents: -150_000, description: 'PAGAMENTO FATURA', type: 'CARTAO' };
  const home = await visit('06-10', {
    accounts: [checking(balanceItem(300_000), [debit])],
    cards: [cardOwing('gold', 90_000), cardOwing('black', 60_000)],
  });
  expect(home).toMatchObject({ spentCents: 0, cards: [{ unpaidBill: null }, { unpaidBill: null }] });

  world.setNow('2026-06-11T01:00:00-03:00');
  expect((await member.get('/projection')).projection).toMatchObject({ cents: 300_000, lines: [] });
});

test('two equal purchases both count while one is pending, however late it or the balance is', async () => {
  const { member, visit } = await visitor();
  const fuel = { day: '2026-06-17', cents: -10_000, description: 'POSTO SHELL', type: 'CARTAO' };
  const rows = [{ ...fuel, status: 'pending' }];
  await visit('06-17', { accounts: [checking(balanceItem(50_000), rows)] });
  const [{ id }] = await member.transactions();
  await member.patch(`/transactions/${id}`, { categoryId: 'lazer' });

  const both = [...rows, { ...fuel, day: '2026-06-18' }];
  for (const [day, balance] of Object.entries({ '06-18': 50_000, '06-19': 40_000, '06-23': 40_000 })) {
    expect((await visit(day, { accounts: [checking(balanceItem(balance), both)] })).spentCents).toBe(20_000);
    expect(await member.transactions()).toMatchObject([
      { pending: false, categoryId: 'transporte' },
      { id, pending: true, categoryId: 'lazer' },
    ]);
  }
});

test('an instalment billed in mid-cycle is spending on that day', async () => {
  const { visit } = await visitor();
  const part = (number, postDay, more) => ({
    day: '2026-05-15',
    cents: -10_000,
    description: `CASAS BAHIA 0${number}/06`,
    instalment: { number, count: 6 },
    postDay,
    ...more,
  });
  const first = part(1, '2026-05-15', { billId: 'june' });
  const second = part(2, '2026-06-15', { forecastMonth: '2026-07' });
  const cards = (...lines) => ({ cards: [card('gold', [juneBill(10_000)], lines)] });
  expect((await visit('06-13', cards(first))).spentCents).toBe(0);
  expect((await visit('06-15', cards(first, second))).spentCents).toBe(10_000);
});

test('a fixed monthly automatic investment is expected unless the balance holds it', async () => {
  const { member, visit } = await visitor();
  const rows = ['03', '04', '05'].map((month) => ({
    day: `2026-${month}-25`,
    cents: -50_000,
    description: 'APLICACAO AUTOMATICA',
    type: 'APLICACAO_FINANCEIRA',
  }));
  await visit('06-18', { accounts: [checking(balanceItem(300_000), rows)] });
  expect((await member.get('/projection')).projection).toMatchObject({ cents: 250_000 });

  await visit('06-19', { accounts: [checking(balanceItem(300_000, { investedCents: 150_000 }), rows)] });
  expect((await member.get('/projection')).projection).toMatchObject({ cents: 450_000 });
});
