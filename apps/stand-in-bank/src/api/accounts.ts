import { addDays, addMonthsToDay, type Day } from '@pfa/core/calendar';
import { holdingsOf } from '../institutions.ts';
import { availableItems, readable } from './resources.ts';
import { read, type Api, type Content, type UserCall } from './route.ts';
import { rowsWithin, windowOf } from './windows.ts';

const TRANSACTIONS = 'ACCOUNTS_TRANSACTIONS_READ';

const accountOf = (call: UserCall) =>
  readable(call, 'ACCOUNT', holdingsOf(call.institution, call.consent.customer).accounts);

function rowsSince(call: UserCall, earliest: Day): Content {
  const { transactions } = accountOf(call);
  const allowed = { from: earliest, to: addMonthsToDay(call.today, 12) };
  return { endless: true, list: () => rowsWithin(transactions, windowOf(call, 'BookingDate', allowed)) };
}

export const accountsApi: Api = {
  family: 'accounts',
  base: '/open-banking/accounts/v2',
  version: '2.5.1',
  scope: 'accounts',
  routes: [
    read('/accounts', { permission: 'ACCOUNTS_READ', cap: 8 }, (call) => ({
      list: () => availableItems(call, 'ACCOUNT'),
    })),
    read('/accounts/{accountId}/balances', { permission: 'ACCOUNTS_BALANCES_READ', cap: 420 }, (call) => ({
      item: accountOf(call).balance,
    })),
    read('/accounts/{accountId}/transactions', { permission: TRANSACTIONS, cap: 8 }, (call) =>
      rowsSince(call, addMonthsToDay(call.today, -12)),
    ),
    read('/accounts/{accountId}/transactions-current', { permission: TRANSACTIONS, cap: 240 }, (call) =>
      rowsSince(call, addDays(call.today, -6)),
    ),
  ],
};
