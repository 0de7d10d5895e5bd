import { budget, budgetEdit, budgetSuggestion, monthParams } from '@pfa/core/contracts/budgets';
import type { Routes } from '../http/api.ts';
import { editBudget, readBudget, suggestBudget } from './queries.ts';

export const budgetRoutes: Routes = (api, { read, write }) => {
  api.get(
    '/budgets/:month',
    { schema: { summary: "A month's limits and spending", params: monthParams, response: { 200: budget } } },
    ({ userId, params }) => read(userId, (scope) => readBudget(scope, params.month)),
  );

  api.put(
    '/budgets/:month',
    {
      schema: {
        summary: 'Change some limits',
        params: monthParams,
        body: budgetEdit,
        response: { 200: budget },
      },
    },
    ({ userId, params, body }) => write(userId, (scope) => editBudget(scope, params.month, body)),
  );

  api.get(
    '/budgets/:month/suggest',
    {
      schema: {
        summary: 'Limits from average spending',
        params: monthParams,
        response: { 200: budgetSuggestion },
      },
    },
    ({ userId, params }) => read(userId, (scope) => suggestBudget(scope, params.month)),
  );
};
