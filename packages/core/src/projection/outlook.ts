import { cardHistories } from '../bills/history.ts';
import { cardStates } from '../bills/index.ts';
import { addMonths, firstDayOf, isWithin, monthOf, periodOfMonth, type Month } from '../calendar/index.ts';
import { coverageOf, withPaymentsByCard, type Ledger } from '../ledger/index.ts';
import { sumCents } from '../money/index.ts';
import { bookedItems } from './bookedItems.ts';
import { findSeries } from './detect.ts';
import { isCounted, movementsOf } from './movements.ts';
import { dayToDayRows } from './pastMonths.ts';
import { project } from './project.ts';
import { scheduleFitter } from './schedule.ts';
import { applyChoices } from './seriesChoices.ts';
import { recurringItems, seriesItems } from './seriesItems.ts';
import type { Calendar, Choice, Choosable, Outlook } from './types.ts';

const HISTORY_MONTHS = 12;

export interface Analysis {
  outlook: Outlook;
  recurringRowIds: Set<string>;
  /** By key, for every item that a choice can be made on. */
  targets: Map<string, Choosable>;
}

function totalsOf({ accounts, rows }: Ledger, month: Month): Pick<Outlook, 'spentCents' | 'incomeCents'> {
  const period = periodOfMonth(month);
  if (coverageOf(accounts, period) === 'none') return { spentCents: null, incomeCents: null };
  const inMonth = rows.filter(({ postedAt }) => isWithin(postedAt, period));
  return {
    spentCents: sumCents(inMonth, (row) => row.spentCents),
    incomeCents: sumCents(inMonth, (row) => row.incomeCents),
  };
}

/** Works out the present and the days ahead from everything that a user's banks have told us. */
export function analyse(stored: Ledger, choices: Choice[], calendar: Calendar): Analysis {
  const histories = cardHistories(stored);
  const ledger = withPaymentsByCard(stored, histories);
  const month = monthOf(calendar.today);
  const cards = cardStates(ledger, calendar.today, histories);
  const movements = movementsOf(ledger, cards, firstDayOf(addMonths(month, -HISTORY_MONTHS)));

  const found = findSeries(movements, { fit: scheduleFitter(calendar.isHoliday), month });
  const live = found.series.filter(
    ({ newest: { account } }) => isCounted(account) || (account.active && account.type === 'credit'),
  );
  const series = applyChoices(live, choices, month);
  const sources = [bookedItems(cards, movements, choices, calendar), seriesItems(series, cards, calendar)];

  const projection = project(
    ledger,
    {
      cards,
      dayToDay: dayToDayRows(movements, found.rest, calendar.today),
      items: sources.flatMap(({ items }) => items),
      choices: sources.flatMap((source) => source.choices),
    },
    calendar,
  );
  return {
    outlook: {
      today: calendar.today,
      accounts: ledger.accounts,
      cards,
      balanceCents: projection?.balanceCents ?? null,
      projection,
      recurring: recurringItems(series),
      ...totalsOf(stored, month),
    },
    recurringRowIds: new Set(
      found.series
        .filter(({ variable }) => !variable)
        .flatMap(({ history }) => history.map(({ row }) => row.id)),
    ),
    targets: new Map(sources.flatMap(({ targets }) => [...targets])),
  };
}
