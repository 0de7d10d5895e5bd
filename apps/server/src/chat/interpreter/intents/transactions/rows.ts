import { monthOf, periodOfMonth } from '@pfa/core/calendar';
import type { MerchantKind } from '@pfa/core/merchants';
import { clarify, hasAccount, hasPeriod, hasSubject, type Ask } from '../../ask.ts';
import { SPENDING } from '../../cueGroups.ts';
import { countOf, rowCountIn } from '../../slots/amounts.ts';
import type { Shape } from './shape.ts';

export const MOST_ROWS = 10;
const SOME_ROWS = 5;
const STEADY_KINDS: MerchantKind[] = [
  'rent',
  'condo',
  'telecom',
  'gym',
  'health-plan',
  'electricity',
  'water',
];

export const count: Shape = (ask, base) => {
  if (!ask.has('howMany') && ask.tokens[0]?.text !== 'vezes') return undefined;
  const countsRows =
    (ask.has('times', 'item', 'income', ...SPENDING) || hasSubject(ask)) &&
    !ask.has('notRows') &&
    !(ask.has('have') && !ask.has('mine') && !hasPeriod(ask) && !hasAccount(ask));
  return countsRows ? { tool: 'count', ...base } : clarify('unclear');
};

/** "Qual compra mais pesou?" wants one row, whatever the adjective or verb. */
export const asksForOneRow = (ask: Ask): boolean =>
  ask.has('whichOne') && ask.has('comparative') && ask.has('oneRow') && !ask.has('byCategory', 'less');

/** "Quanto pago de aluguel?" is answered by the last payment, which may not be this month's. */
function asksSteadyPrice(ask: Ask): boolean {
  const [subject, ...others] = ask.subjects;
  const isSteady =
    subject?.kinds?.some((kind) => STEADY_KINDS.includes(kind)) ||
    ask.tokens.some(({ within }) => within === 'assinaturas');
  return isSteady && others.length === 0 && ask.has('costs') && !hasPeriod(ask) && !ask.has('be');
}

const asksForList = (ask: Ask) =>
  !ask.has('howMuch', 'total') &&
  (ask.has('list') ||
    (ask.has('whichOnes') && !ask.has('outlay')) ||
    (ask.has('what') && ask.has('iGot', 'iPaid')));

export const find: Shape = (ask, base) => {
  const told = countOf(rowCountIn(ask.tokens));
  const limit = told ? Math.min(told, MOST_ROWS) : ask.has('several') ? SOME_ROWS : undefined;
  if (ask.has('largest') || asksForOneRow(ask)) return { tool: 'find', ...base, order: 'largest', limit };
  if (ask.has('smallest')) return { tool: 'find', ...base, order: 'smallest', limit };
  if (ask.has('latest', 'when') || asksSteadyPrice(ask))
    return { tool: 'find', ...base, order: 'latest', limit };
  const period = base.period ?? periodOfMonth(monthOf(ask.today));
  return asksForList(ask) ? { tool: 'find', ...base, period, order: 'latest', limit: MOST_ROWS } : undefined;
};
