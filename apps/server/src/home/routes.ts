import { monthOf } from '@pfa/core/calendar';
import { home, type Home } from '@pfa/core/contracts/home';
import { readBudgetTotal } from '../budgets/queries.ts';
import type { UserScope, UserScopes } from '../db/scope.ts';
import { together } from '../db/together.ts';
import type { Routes } from '../http/api.ts';
import { withStored } from '../projection/outlook.ts';
import { readBankStatus } from './banks.ts';
import type { HomeFigures } from '../projection/homeFigures.ts';

async function homeOf(scope: UserScope, stored: HomeFigures): Promise<Home> {
  const { problems, ...figures } = stored;
  const month = monthOf(scope.today);
  const [status, budget] = await together([readBankStatus(scope, stored), readBudgetTotal(scope, month)]);
  return { today: scope.today, month, ...figures, ...status, budget };
}

export const readHome = (scopes: UserScopes, userId: string): Promise<Home> =>
  withStored(scopes, userId, 'home', homeOf);

export const homeRoutes: Routes = (api, services) => {
  api.get(
    '/home',
    {
      schema: {
        summary: "Today's balance, the projection, card bills and the budget",
        response: { 200: home },
      },
    },
    ({ userId }) => readHome(services, userId),
  );
};
