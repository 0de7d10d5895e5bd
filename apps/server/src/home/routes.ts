import { monthOf } from '@pfa/core/calendar';
import { home, type Home } from '@pfa/core/contracts/home';
import type { UserScope } from '../db/scope.ts';
import type { Routes } from '../http/api.ts';
import { withStored } from '../projection/outlook.ts';
import { readBankStatus } from './banks.ts';
import { readBudgetBar } from './budgetBar.ts';
import type { HomeFigures } from './figures.ts';

async function homeOf(scope: UserScope, stored: HomeFigures): Promise<Home> {
  const { problems, spending, ...figures } = stored;
  const month = monthOf(scope.today);
  return {
    today: scope.today,
    month,
    ...figures,
    ...(await readBankStatus(scope, stored)),
    budget: await readBudgetBar(scope, month, stored),
  };
}

export const homeRoutes: Routes = (api, services) => {
  api.get(
    '/home',
    {
      schema: {
        summary: "Today's balance, the projection, card bills and the budget",
        response: { 200: home },
      },
    },
    ({ userId }) => withStored(services, userId, 'home', homeOf),
  );
};
