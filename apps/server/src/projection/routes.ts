import {
  choiceEdit,
  choiceParams,
  choiceQuery,
  projectionDetail,
  type ChoiceEdit,
  type ProjectionDetail,
} from '@pfa/core/contracts/projection';
import type { Outlook } from '@pfa/core/projection';
import type { UserScope } from '../db/scope.ts';
import type { Routes } from '../http/api.ts';
import { ApiError, notFound } from '../http/apiError.ts';
import { perUser } from '../http/rateLimit.ts';
import { loadLedger } from '../ledger/load.ts';
import { deleteChoices, saveChoice } from './choices.ts';
import { analyseLedger, ensureOutlook, refreshOutlook } from './outlook.ts';

const detailOf = ({ today, projection }: Outlook): ProjectionDetail => ({ today, projection });

async function choose(scope: UserScope, key: string, edit: ChoiceEdit): Promise<Outlook> {
  const ledger = await loadLedger(scope);
  const { outlook, targets } = await analyseLedger(scope, ledger);
  const target = targets.get(key);
  if (!target) throw notFound();
  if (!target.accepts.includes(edit.kind)) {
    throw new ApiError(400, 'choice_not_allowed', 'Este ajuste não vale para este item', 'kind');
  }
  // Saying "paid" twice must not reach the next month's.
  if (
    edit.kind === 'paid' &&
    outlook.projection?.choices.some((made) => made.key === key && made.kind === 'paid')
  )
    return outlook;
  await saveChoice(scope, key, edit, target.now);
  return (await refreshOutlook(scope, ledger)).outlook;
}

export const projectionRoutes: Routes = (api, services) => {
  const response = { 200: projectionDetail };
  const config = { rateLimit: perUser(60, '1 minute') };

  api.get(
    '/projection',
    { schema: { summary: 'How the projection adds up', response } },
    async ({ userId }) => detailOf(await ensureOutlook(services, userId)),
  );

  api.put(
    '/projection/choices/:key',
    {
      config,
      schema: {
        summary: 'Mark an item as paid, stop it, set its amount or include it',
        params: choiceParams,
        body: choiceEdit,
        response,
      },
    },
    ({ userId, params, body }) =>
      services.write(userId, async (scope) => detailOf(await choose(scope, params.key, body))),
  );

  api.delete(
    '/projection/choices/:key',
    {
      config,
      schema: { summary: 'Undo a choice', params: choiceParams, querystring: choiceQuery, response },
    },
    ({ userId, params, query }) =>
      services.write(userId, async (scope) => {
        if (!(await deleteChoices(scope, params.key, query.kind))) throw notFound();
        return detailOf((await refreshOutlook(scope, await loadLedger(scope))).outlook);
      }),
  );
};
