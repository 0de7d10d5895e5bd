import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { consents, outlooks, projectionChoices } from '../db/schema/index.ts';
import { rebuildLedger } from '../ledger/index.ts';
import { readOutlook } from '../projection/outlook.ts';
import { bankWithStatement } from '../testing/statement.ts';
import { startWorld } from '../testing/world.ts';

const NOW = '2026-06-18T15:00:00-03:00';
const monthly = (day, description, cents) =>
  ['03', '04', '05'].map((month) => [`2026-${month}-${day}`, description, cents]);
const STATEMENT = [
  ...monthly(25, 'IMOBILIARIA SOL', -150_000),
  ...monthly(27, 'SALARIO ACME', 500_000),
  ['2026-06-10', 'OUTBACK', -41_230],
];

let world;
beforeAll(async () => void (world = await startWorld({ now: NOW })));
beforeEach(() => world.setNow(NOW));
afterAll(() => world.close());

async function linked(scopes?) {
  const member = await world.signUp();
  world.bank.serve(member.cpf, bankWithStatement('sol', 100_000, STATEMENT));
  const consent = await member.link('sol', scopes);
  return { member, consent };
}

const rowsOf = (table, member) =>
  world.services.unscoped.select().from(table).where(eq(table.userId, member.user.id));
const changeConsent = (consent, values) =>
  world.services.unscoped.update(consents).set(values).where(eq(consents.id, consent.id));
const rentOf = async (member) => (await member.get('/projection')).projection.lines[0];

it('shows nothing as zero before a bank is linked, or for what is not shared', async () => {
  const unknown = { spentCents: null, incomeCents: null, budget: null };
  const newcomer = await world.signUp();
  expect(await newcomer.get('/home')).toMatchObject({
    ...unknown,
    linked: false,
    balanceCents: null,
    projection: null,
    stale: false,
  });
  expect(await newcomer.get('/projection')).toEqual({ today: '2026-06-18', projection: null });

  const { member } = await linked(['accounts']);
  expect(await member.get('/home')).toMatchObject({
    ...unknown,
    projection: { cents: 100_000, caveats: [expect.any(String)] },
  });
});

it('serves all of Home, and lines that open their rows', async () => {
  const { member } = await linked();
  await member.put('/budgets/2026-06', { lines: [{ categoryId: 'restaurantes', limitCents: 50_000 }] });
  expect(await member.get('/home')).toMatchObject({
    month: '2026-06',
    balanceCents: 100_000,
    accounts: [{ institutionName: 'Banco sol', balanceCents: 100_000 }],
    syncedAt: new Date(NOW).toISOString(),
    stale: false,
    syncing: false,
    notices: [],
    projection: { cents: 450_000, warning: { kind: 'account-below-zero', day: '2026-06-25' } },
    budget: { limitCents: 50_000, spentCents: 41_230, percent: 82 },
    spentCents: 41_230,
    incomeCents: 0,
  });
  const rows = await member.transactions({ selection: JSON.stringify((await rentOf(member)).selection) });
  expect(rows.map(({ amountCents }) => amountCents)).toEqual([-150_000, -150_000, -150_000]);
});

it('keeps the budget bar equal to the Budget screen through rules and edits', async () => {
  const { member } = await linked();
  await member.put('/budgets/2026-06', { lines: [{ categoryId: 'lazer', limitCents: 50_000 }] });
  const [dinner] = await member.transactions({ month: '2026-06' });
  const spentOnHome = async () => {
    const { budget } = await member.get('/home');
    expect(budget).toEqual((await member.get('/budgets/2026-06')).total);
    return budget.spentCents;
  };
  const rule = await member.post('/category-rules', { matchText: 'outback', categoryId: 'lazer' });
  expect(await spentOnHome()).toBe(41_230);
  await member.delete(`/category-rules/${rule.id}`);
  expect(await spentOnHome()).toBe(0);
  await member.patch(`/transactions/${dinner.id}`, { categoryId: 'lazer' });
  expect(await spentOnHome()).toBe(41_230);
});

it('moves on with the day: a read-only scope stores nothing, and Home stores it once', async () => {
  const { member } = await linked();
  world.setNow('2026-06-19T15:00:00-03:00');
  const outlook = await world.services.read(member.user.id, readOutlook);
  expect([outlook.today, (await rowsOf(outlooks, member))[0].day]).toEqual(['2026-06-19', '2026-06-18']);
  expect(await member.get('/home')).toMatchObject({ today: '2026-06-19', stale: false, syncing: true });
  expect((await rowsOf(outlooks, member))[0].outlook).toEqual(outlook);
  world.setNow('2026-06-19T15:00:01-03:00');
  expect((await member.get('/home')).stale).toBe(true);
});

it('names a bank that is failing, about to expire or left out', async () => {
  const { member, consent } = await linked();
  await changeConsent(consent, {
    lastSyncError: 'Fora do ar.',
    syncDueAt: new Date(NOW),
    expiresAt: new Date('2026-07-01T12:00:00Z'),
  });
  expect(await member.get('/home')).toMatchObject({
    syncing: false,
    notices: [{ text: 'Banco sol: Fora do ar.' }, { text: 'Banco sol: a autorização vence em 1 jul.' }],
  });
  await changeConsent(consent, { status: 'expired' });
  await world.services.write(member.user.id, rebuildLedger);
  expect(await member.get('/home')).toMatchObject({
    linked: true,
    balanceCents: null,
    accounts: [],
    notices: [{ kind: 'expired' }],
  });
});

it('keeps choices through syncs, undoes them, and drops them with their account', async () => {
  const { member } = await linked();
  const path = `/projection/choices/${(await rentOf(member)).key}`;
  expect(path).not.toMatch(/imobiliaria/i);
  expect((await member.put(path, { kind: 'amount', cents: 170_000 })).projection.cents).toBe(430_000);
  await member.put(path, { kind: 'paid' });
  await member.put(path, { kind: 'paid' });

  world.bank.serve(
    member.cpf,
    bankWithStatement(
      'sol',
      100_000,
      STATEMENT.map(([day, text, cents]) => [day, `${text} LTDA`, cents]),
    ),
  );
  await member.link('sol');
  await world.sync(member);
  expect((await member.get('/home')).projection.cents).toBe(600_000);
  expect((await member.delete(`${path}?kind=paid`)).projection).toMatchObject({
    cents: 430_000,
    choices: [{ kind: 'amount', cents: 170_000 }],
  });

  for (const { id, status } of await member.consents())
    if (status === 'active') await member.delete(`/consents/${id}`);
  expect(await rowsOf(projectionChoices, member)).toEqual([]);
  expect(JSON.stringify(await rowsOf(outlooks, member))).not.toMatch(/imobiliaria/i);
});

it("refuses bad choices, and another user's key", async () => {
  const { member } = await linked();
  const path = `/projection/choices/${(await rentOf(member)).key}`;
  const bad = [
    {},
    { kind: 'pay' },
    { kind: 'include' },
    ...[0, -5, 1.5, '10', 1e12].map((cents) => ({ kind: 'amount', cents })),
  ];
  for (const body of bad) expect((await member.call('PUT', path, body)).status).toBe(400);
  expect((await member.call('PUT', '/projection/choices/series-unknown-1', { kind: 'stop' })).status).toBe(
    404,
  );

  await member.put(path, { kind: 'stop' });
  const stranger = await world.signUp();
  expect((await stranger.call('PUT', path, { kind: 'stop' })).status).toBe(404);
  expect((await stranger.call('DELETE', path)).status).toBe(404);
  expect((await member.delete(path)).projection.cents).toBe(450_000);
});
