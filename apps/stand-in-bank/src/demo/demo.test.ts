import { addDays, addMonthsToDay, daysOf, monthOf, saoPauloDay } from '@pfa/core/calendar';
import { parseDecimal, sumCents } from '@pfa/core/money';
import { cpf } from 'cpf-cnpj-validator';
import { expect, it } from 'vitest';
import { instantOf } from '../items.ts';
import { DEMO_CPF, loadDemo } from './index.ts';
import { largeHoldings } from './large.ts';

let now;
const institutions = (await loadDemo(() => now))({ cpfOf: () => DEMO_CPF }).filter((it) => !it.down);

function lifeAt(day, time?) {
  now = instantOf(day, time);
  const holdings = institutions.map((it) => it.demoHoldings('someone'));
  return { accounts: holdings.flatMap((it) => it.accounts), cards: holdings.flatMap((it) => it.cards) };
}

const centsOf = (money) => parseDecimal(money.amount);
const signed = (row) =>
  centsOf(row.transactionAmount ?? row.brazilianAmount) * (row.creditDebitType === 'DEBITO' ? -1 : 1);
const dayOf = (row) => saoPauloDay(new Date(row.transactionDateTime));
const withStatus = (account, status) =>
  account.transactions.filter((row) => row.completedAuthorisedPaymentType === status);
const isCharge = (line) => line.transactionName !== 'PAGAMENTO RECEBIDO';
const DAYS = daysOf({ from: '2026-06-01', to: '2027-06-30' }).filter((_, at) => at % 5 === 0);

it('offers a valid CPF', () => expect(cpf.isValid(DEMO_CPF)).toBe(true));

it('never changes a settled row, and moves balances by exactly the new rows', () => {
  for (const day of DAYS.filter((_, at) => at % 3 === 0)) {
    const before = lifeAt(day, '23:59');
    lifeAt(addDays(day, 15)).accounts.forEach((account, at) => {
      const earlier = before.accounts[at];
      const settled = withStatus(account, 'TRANSACAO_EFETIVADA');
      const added = [...settled, ...withStatus(account, 'TRANSACAO_PROCESSANDO')].filter(
        (row) => dayOf(row) > day,
      );
      const change = centsOf(account.balance.availableAmount) - centsOf(earlier.balance.availableAmount);
      expect(change).toBe(sumCents(added, signed));
      const kept = new Map(settled.map((row) => [row.transactionId, JSON.stringify(row)]));
      expect(kept.size).toBe(settled.length);
      const stillInWindow = addMonthsToDay(day, -11);
      const changed = withStatus(earlier, 'TRANSACAO_EFETIVADA').filter(
        (row) =>
          row.transactionDateTime > stillInWindow && kept.get(row.transactionId) !== JSON.stringify(row),
      );
      expect(changed).toEqual([]);
    });
  }
});

it('always has money in every account, a pending row, a scheduled row and R$ 3.750 left on one card', () => {
  for (const day of DAYS) {
    const { accounts, cards } = lifeAt(day);
    for (const { balance } of accounts) {
      expect(centsOf(balance.availableAmount), day).toBeGreaterThan(0);
      expect(centsOf(balance.availableAmount), day).toBeLessThan(1_500_000);
    }
    expect(withStatus(accounts[0], 'TRANSACAO_PROCESSANDO'), day).not.toEqual([]);
    expect(withStatus(accounts[0], 'LANCAMENTO_FUTURO'), day).not.toEqual([]);
    expect(cards[0].limits[0].availableAmount.amount).toBe('3750.00');
    expect(-sumCents(cards[0].transactions, signed), day).toBeLessThanOrEqual(125_000);
  }
});

it('closes bills that equal their lines, and pays them on both legs', () => {
  const { accounts, cards } = lifeAt('2027-01-09');
  const rows = accounts.flatMap((account) => account.transactions);
  for (const { bills, transactions } of cards) {
    expect(bills.length).toBeGreaterThanOrEqual(12);
    for (const bill of bills) {
      const total = centsOf(bill.billTotalAmount);
      const lines = transactions.filter((line) => line.billId === bill.billId && isCharge(line));
      expect(-sumCents(lines, signed)).toBe(total);
      for (const { paymentDate } of bill.payments) {
        expect(rows.filter((row) => signed(row) === -total).map(dayOf)).toContain(paymentDate);
        expect(transactions.filter((line) => signed(line) === total).map(dayOf)).toContain(paymentDate);
      }
    }
  }
});

it('pays the salary on the fifth business day, and shows both legs of own transfers', () => {
  const rows = lifeAt('2026-12-31').accounts.flatMap((account) => account.transactions);
  const paydays = rows.filter((row) => row.transactionName.startsWith('SALARIO')).map(dayOf);
  expect(paydays).toEqual(expect.arrayContaining(['2026-04-08', '2026-06-08', '2026-11-09']));
  const own = rows.filter((row) => row.partieCnpjCpf === DEMO_CPF);
  expect(own.length).toBeGreaterThan(60);
  expect(sumCents(own, signed)).toBe(0);
});

it("has a restaurant from a month's first instant", () => {
  const thisMonth = lifeAt('2027-02-01', '00:00').accounts[0].transactions.filter(
    (row) => monthOf(dayOf(row)) === '2027-02',
  );
  expect(thisMonth.map((row) => row.transactionName).join()).toContain('RESTAURANTE');
});

it.each([500, 5000])('generates exactly %i rows, the same for a seed', (rows) => {
  const request = { rows, now: instantOf('2027-02-01', '00:00') };
  const { accounts, cards } = largeHoldings(request);
  expect(accounts[0].transactions.length + cards[0].transactions.length).toBe(rows);
  expect(largeHoldings(request).accounts).toEqual(accounts);
  expect(largeHoldings({ ...request, seed: 2 }).accounts).not.toEqual(accounts);
});
