import { dayInMonth, lastDayOf, monthOf } from '@pfa/core/calendar';
import { sumCents } from '@pfa/core/money';
import { DEMO_CPF } from '@pfa/stand-in-bank';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startWorld } from '../apps/server/src/testing/world.ts';

const MONTHS = ['2026-12', '2027-01', '2027-02'];

let world;
beforeAll(async () => {
  world = await startWorld({ demo: true, now: '2026-11-30T23:00:00-03:00' });
});
afterAll(() => world.close());

async function customer(banks) {
  const member = await world.signUp(DEMO_CPF);
  for (const bank of banks) await member.link(bank);
  return member;
}

async function expectAgreement(member, day, seenIds) {
  const month = monthOf(day);
  const home = await member.get('/home');
  const { projection } = await member.get('/projection');
  const rows = await member.transactions({ month });
  const spent = sumCents(rows, (row) => row.spentCents);

  expect(projection.balanceCents + sumCents(projection.lines, (line) => line.cents), day).toBe(
    home.projection.cents,
  );
  expect(projection.points.at(-1).cents, day).toBe(home.projection.cents);
  expect([home.spentCents, (await member.get(`/budgets/${month}`)).spentCents], day).toEqual([spent, spent]);
  const late = projection.lines.filter((line) => line.late);
  expect([...home.notices, ...projection.missedIncome, ...late], day).toEqual([]);
  const ids = rows.map((row) => row.id);
  expect(ids, day).toEqual(expect.arrayContaining(seenIds.get(month) ?? []));
  seenIds.set(month, ids);
  if (day === lastDayOf(month)) expect(projection.lines, day).toEqual([]);
}

async function figuresOf(member) {
  const { balanceCents, projection, cards } = await member.get('/home');
  const rows = [];
  for (const month of MONTHS) rows.push(...(await member.transactions({ month })));
  return {
    balanceCents,
    projection: projection.cents,
    bills: cards.map(({ openBill, unpaidBill }) => [openBill.totalCents, unpaidBill?.remainingCents]),
    rows: rows
      .map((row) => [row.postedAt, row.description, row.amountCents, row.role, row.spentCents].join())
      .sort(),
  };
}

test('a quarter of syncs keeps the screens in agreement, and ends where a new link starts', async () => {
  const member = await customer(['aurora', 'ipe', 'litoral']);
  const seenIds = new Map();
  const days = MONTHS.flatMap((month) => [3, 9, 15, 21, 26, 31].map((day) => dayInMonth(month, day)));
  for (const day of [...days, '2027-03-01']) {
    world.setNow(`${day}T23:00:00-03:00`);
    await world.sync(member);
    await expectAgreement(member, day, seenIds);
  }
  expect(world.bank.cappedCalls).toEqual([]);
  expect(await figuresOf(member)).toEqual(await figuresOf(await customer(['litoral', 'ipe', 'aurora'])));
}, 300_000);
