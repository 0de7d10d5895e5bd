import { addDays, addMonthsToDay, type Day } from '@pfa/core/calendar';
import { notFound } from '../http.ts';
import { holdingsOf } from '../institutions.ts';
import type { CardsVersion } from '../types.ts';
import { availableItems, readable } from './resources.ts';
import { read, type Api, type Content, type UserCall } from './route.ts';
import { ALL_TIME, billsDueWithin, rowsWithin, windowOf } from './windows.ts';

const CARD = '/accounts/{creditCardAccountId}';

const rules = (permission: string, cap: number) => ({
  permission: `CREDIT_CARDS_ACCOUNTS_${permission}`,
  cap,
});

const cardOf = (call: UserCall) =>
  readable(call, 'CREDIT_CARD_ACCOUNT', holdingsOf(call.institution, call.consent.customer).cards);

function linesSince(call: UserCall, earliest: Day): Content {
  const { transactions } = cardOf(call);
  const allowed = { from: earliest, to: call.today };
  return { endless: true, list: () => rowsWithin(transactions, windowOf(call, 'TransactionDate', allowed)) };
}

function limits(call: UserCall): Content {
  const card = cardOf(call);
  return { list: () => card.limits };
}

function bills(call: UserCall): Content {
  const card = cardOf(call);
  return { list: () => billsDueWithin(card.bills, windowOf(call, 'DueDate', ALL_TIME, ALL_TIME)) };
}

function billLines(call: UserCall): Content {
  const card = cardOf(call);
  const billId = call.ids[1];
  if (!card.bills.some((bill) => bill.billId === billId)) throw notFound();
  // Undated means the whole bill from 2.4.0 on, and only today before it.
  const undated = call.institution.cardsVersion === '2.3.1' ? undefined : ALL_TIME;
  return {
    list: () =>
      rowsWithin(
        card.transactions.filter((line) => line.billId === billId),
        windowOf(call, 'TransactionDate', ALL_TIME, undated),
      ).map((line) => ({ ...line, billForecastDate: undefined })),
  };
}

const routes = [
  read('/accounts', rules('READ', 8), (call) => ({
    list: () => availableItems(call, 'CREDIT_CARD_ACCOUNT'),
  })),
  read(`${CARD}/limits`, rules('LIMITS_READ', 240), limits),
  read(`${CARD}/transactions`, rules('TRANSACTIONS_READ', 8), (call) =>
    linesSince(call, addMonthsToDay(call.today, -12)),
  ),
  read(`${CARD}/transactions-current`, rules('TRANSACTIONS_READ', 240), (call) =>
    linesSince(call, addDays(call.today, -6)),
  ),
  read(`${CARD}/bills`, rules('BILLS_READ', 30), bills),
  read(`${CARD}/bills/{billId}/transactions`, rules('BILLS_TRANSACTIONS_READ', 30), billLines),
];

export const cardsApi = (version: CardsVersion): Api => ({
  family: 'credit-cards-accounts',
  base: '/open-banking/credit-cards-accounts/v2',
  version,
  scope: 'credit-cards-accounts',
  routes,
});
