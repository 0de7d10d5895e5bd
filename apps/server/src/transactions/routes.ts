import { idParams, noContent } from '@pfa/core/contracts/common';
import {
  accountList,
  categoryRule,
  categoryRuleList,
  categoryRuleRequest,
  transactionDetail,
  transactionEdit,
  transactionPage,
  transactionQuery,
} from '@pfa/core/contracts/transactions';
import type { Routes } from '../http/api.ts';
import { loadAccounts } from '../ledger/load.ts';
import { editTransaction, readTransaction } from './detail.ts';
import { listTransactions } from './list.ts';
import { addRule, listRules, removeRule } from './rules.ts';

export const transactionRoutes: Routes = (api, { read, write }) => {
  api.get(
    '/accounts',
    { schema: { summary: 'Linked accounts and cards', response: { 200: accountList } } },
    async ({ userId }) => ({ accounts: await read(userId, loadAccounts) }),
  );

  api.get(
    '/transactions',
    {
      schema: {
        summary: 'A page of transactions, or the rows behind a figure',
        querystring: transactionQuery,
        response: { 200: transactionPage },
      },
    },
    ({ userId, query }) => read(userId, (scope) => listTransactions(scope, query)),
  );

  api.get(
    '/transactions/:id',
    { schema: { summary: 'One transaction', params: idParams, response: { 200: transactionDetail } } },
    ({ userId, params }) => read(userId, (scope) => readTransaction(scope, params.id)),
  );

  api.patch(
    '/transactions/:id',
    {
      schema: {
        summary: "Correct a transaction's category or its own-transfer mark",
        params: idParams,
        body: transactionEdit,
        response: { 200: transactionDetail },
      },
    },
    ({ userId, params, body }) => write(userId, (scope) => editTransaction(scope, params.id, body)),
  );

  api.get(
    '/category-rules',
    { schema: { summary: 'Category rules, newest first', response: { 200: categoryRuleList } } },
    async ({ userId }) => ({ rules: await read(userId, listRules) }),
  );

  api.post(
    '/category-rules',
    {
      schema: { summary: 'Add a category rule', body: categoryRuleRequest, response: { 201: categoryRule } },
    },
    async ({ userId, body }, reply) => {
      const rule = await write(userId, (scope) => addRule(scope, body));
      return reply.code(201).send(rule);
    },
  );

  api.delete(
    '/category-rules/:id',
    { schema: { summary: 'Remove a category rule', params: idParams, response: { 204: noContent } } },
    async ({ userId, params }, reply) => {
      await write(userId, (scope) => removeRule(scope, params.id));
      return reply.code(204).send(null);
    },
  );
};
