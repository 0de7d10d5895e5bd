import { randomUUID } from 'node:crypto';
import { billItem, cardItem, cardLineItem, limitItem } from '@pfa/stand-in-bank';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { sql } from 'drizzle-orm';
import { bankWithStatement } from '../testing/statement.ts';
import { startWorld } from '../testing/world.ts';

let world;
beforeAll(async () => void (world = await startWorld()));
afterAll(() => world.close());

const STATEMENT = [
  ['2026-05-20', 'IFOOD*ABC', -4000],
  ['2026-06-02', 'Ifood *Xyz Lanches', -3000],
  ['2026-06-03', 'IFOOD*QRS', -1000],
  ['2026-06-04', 'PADARIA SÃO JOÃO', -1250],
  ['2026-06-05', 'DESCONTO 100%', -500],
  ['2026-06-06', 'SALARIO ACME', 500000],
];

const CARD = {
  account: cardItem({ id: 'card', name: 'Gold' }),
  limits: [limitItem({ limitCents: 500000, usedCents: 125000 })],
  bills: [billItem({ id: 'june', closingDate: '2026-06-03', dueDate: '2026-06-10', totalCents: 10700 })],
  transactions: [
    cardLineItem({
      day: '2026-05-15',
      description: 'MAGALU 01/03',
      cents: -10000,
      billId: 'june',
      instalment: { number: 1, count: 3 },
    }),
    cardLineItem({ day: '2026-06-12', description: 'DROGASIL', cents: -6000 }),
  ],
};

async function linked(rows = STATEMENT, cards = []) {
  const bank = { ...bankWithStatement(`b${randomUUID().slice(0, 8)}`, 100000, rows), cards };
  const member = await world.signUp();
  world.bank.serve(member.cpf, bank);
  const consent = await member.link(bank.id);
  const find = async (q) => (await member.transactions({ q }))[0];
  const texts = async (query) => (await member.transactions(query)).map(({ description }) => description);
  const behind = (selection) =>
    member.get(`/transactions?${new URLSearchParams({ selection: JSON.stringify(selection) })}`);
  return { member, bank, consent, find, texts, behind };
}

describe('the list', () => {
  let ana;
  beforeAll(async () => void (ana = await linked(STATEMENT, [CARD])));

  it('filters by month, account and category, newest first', async () => {
    const { accounts } = await ana.member.get('/accounts');
    const account = accounts.find(({ type }) => type === 'checking').id;
    expect(await ana.texts({ month: '2026-06', account, category: 'restaurantes' })).toEqual([
      'IFOOD*QRS',
      'Ifood *Xyz Lanches',
    ]);
    expect(await ana.find('magalu')).toMatchObject({
      instalment: { number: 1, count: 3 },
      pending: false,
      spentCents: 10000,
    });
  });

  it.each([
    ['  joao PADAR ', ['PADARIA SÃO JOÃO']],
    ['R$ 12,50', ['PADARIA SÃO JOÃO']],
    ['%', ['DESCONTO 100%']],
    ['_', []],
  ])('searches for "%s"', async (q, found) => {
    expect(await ana.texts({ q })).toEqual(found);
  });

  it('pages through rows of one day without losing or repeating any', async () => {
    const { member } = await linked(
      Array.from({ length: 100 }, (_, index) => ['2026-06-01', 'METRO', -1 - index]),
    );
    expect(new Set((await member.transactions()).map(({ id }) => id)).size).toBe(100);
  });

  it('shows the rows behind a figure, with their total', async () => {
    const june = { from: '2026-06-01', to: '2026-06-30' };
    const total = async (selection) => (await ana.behind({ ...june, ...selection })).summary;
    expect(await total({ measure: 'spending' })).toEqual({ totalCents: 11750, count: 5, adjustments: [] });
    expect(await total({ measure: 'net' })).toMatchObject({ totalCents: 488250 });
    expect(await total({ measure: 'spending', include: { merchants: ['são joão'] } })).toMatchObject({
      totalCents: 1250,
    });
    expect(await total({ measure: 'spending', include: { merchants: ['food', '%'] } })).toMatchObject({
      count: 0,
    });
    expect(await total({ measure: 'spending', exclude: { kinds: ['pharmacy'] } })).toMatchObject({
      totalCents: 5750,
    });
  });

  it("leads from each bill's lines to its total", async () => {
    const [card] = (await ana.member.get('/cards')).cards;
    expect(card).toMatchObject({ usedPercent: 25, usedCents: 125000, openBill: { totalCents: 16000 } });
    expect(await ana.behind({ measure: 'amount', billId: card.openBill.id })).toMatchObject({
      transactions: [{ description: 'DROGASIL', countedCents: 6000 }],
      summary: {
        totalCents: 16000,
        adjustments: [{ label: 'Parcelas que o banco ainda vai lançar', cents: 10000 }],
      },
    });
    expect((await ana.behind({ measure: 'amount', billId: card.unpaidBill.id })).summary).toMatchObject({
      totalCents: 10700,
      adjustments: [{ cents: 700 }],
    });
  });

  it("adds what the bank left out to a bill's total only while nothing narrows it", async () => {
    const [card] = (await ana.member.get('/cards')).cards;
    const total = async (more) =>
      (await ana.behind({ measure: 'amount', billId: card.unpaidBill.id, ...more })).summary.totalCents;
    expect(await total({ include: {}, exclude: { kinds: [] } })).toBe(10700);
    expect(await total({ from: '2020-01-01' })).toBe(10000);
    expect(await total({ accountIds: [] })).toBe(0);
  });

  it.each([
    'month=junho',
    'cursor=x',
    'cursor=2026-02-30_x',
    'selection={',
    'selection={"measure":"all"}',
    'account=1',
    'q=%00',
  ])('refuses %s', async (query) => {
    expect((await ana.member.call('GET', `/transactions?${query}`)).status).toBe(400);
  });

  it("hides one user's rows from another", async () => {
    const { id } = await ana.find('padaria');
    const stranger = await world.signUp();
    expect((await stranger.call('GET', `/transactions/${id}`)).status).toBe(404);
    expect((await stranger.call('PATCH', `/transactions/${id}`, { categoryId: 'lazer' })).status).toBe(404);
    expect(
      await stranger.transactions({ selection: JSON.stringify({ measure: 'amount', rowIds: [id] }) }),
    ).toEqual([]);
  });
});

describe('corrections', () => {
  it("applies a rule to past rows, never over the user's edit, until it is removed", async () => {
    const { member, find } = await linked();
    const filed = async () =>
      (await member.transactions({ q: 'ifood' })).map((row) => `${row.categoryId} ${row.categorySource}`);
    await member.patch(`/transactions/${(await find('qrs')).id}`, { categoryId: 'saude' });
    const path = `/transactions/${(await find('abc')).id}`;
    expect((await member.get(path)).similar).toEqual({ matchText: 'IFOOD', count: 1 });

    await member.patch(path, { categoryId: 'lazer', applyToSimilar: true });
    await member.patch(path, { categoryId: 'lazer', applyToSimilar: true });
    await world.sync(member);
    expect(await filed()).toEqual(['saude user', 'lazer rule', 'lazer user']);

    const newest = await member.post('/category-rules', { matchText: ' xyz ', categoryId: 'compras' });
    expect((await member.get('/category-rules')).rules.map(({ matchText }) => matchText)).toEqual([
      'XYZ',
      'IFOOD',
    ]);
    expect((await filed())[1]).toBe('compras rule');
    await member.delete(`/category-rules/${newest.id}`);
    expect((await filed())[1]).toBe('lazer rule');
    await member.delete(`/category-rules/${(await member.get('/category-rules')).rules[0].id}`);
    expect((await filed())[1]).toBe('restaurantes auto');
  });

  it('keeps the own-transfer switch through a sync', async () => {
    const { member, find } = await linked();
    const path = `/transactions/${(await find('padaria')).id}`;
    await member.patch(path, { ownTransfer: true });
    await world.sync(member);
    expect(await member.get(path)).toMatchObject({ ownTransfer: true, spentCents: 0 });
    expect(await member.patch(path, { ownTransfer: false })).toMatchObject({
      role: 'spending',
      spentCents: 1250,
    });
    expect((await member.call('PATCH', path, {})).status).toBe(400);
  });
});

describe('storing', () => {
  it('writes no row when the same ones come again', async () => {
    const { member, bank } = await linked(STATEMENT, [CARD]);
    const versions = async () =>
      (
        await world.services.unscoped.execute(
          sql`select id, xmin::text from transactions where user_id = ${member.user.id} order by id`,
        )
      ).rows;
    const before = await versions();
    await member.link(bank.id);
    await world.sync(member);
    expect(await versions()).toEqual(before);
  });

  it("counts a bill's payment only while its card is not linked", async () => {
    const { member, find } = await linked([['2026-06-10', 'PAGAMENTO FATURA CARTAO', -10700]]);
    expect((await find('fatura')).spentCents).toBe(10700);
    world.bank.serve(member.cpf, { id: 'issuer', name: 'Emissor', accounts: [], cards: [CARD] });
    const consent = await member.link('issuer');
    expect((await find('fatura')).spentCents).toBe(0);
    expect((await member.get('/cards')).cards[0].unpaidBill).toBeNull();
    await member.delete(`/consents/${consent.id}`);
    expect(await member.transactions()).toMatchObject([{ spentCents: 10700 }]);
  });

  it('keeps the account but not its rows when the consent that is left shares no transactions', async () => {
    const { member, bank, consent } = await linked();
    await member.link(bank.id, ['accounts']);
    await member.delete(`/consents/${consent.id}`);
    expect(await member.transactions()).toEqual([]);
    expect((await member.get('/accounts')).accounts).toMatchObject([{ active: true, coverage: null }]);
  });
});
