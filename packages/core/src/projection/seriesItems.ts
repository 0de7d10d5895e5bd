import { laterOf, monthsBetween } from '../calendar/index.ts';
import type { ChoiceKind } from '../contracts/projection.ts';
import type { Selection } from '../contracts/selection.ts';
import type { CardState } from '../ledger/index.ts';
import type { Cents } from '../money/index.ts';
import { dueDateOfCharge } from './cardCycle.ts';
import { isMissedIncome, kindOf, labelOf } from './describe.ts';
import type { Item, Items } from './items.ts';
import { accountLabel } from './movements.ts';
import type { Occurrence } from './series.ts';
import type { ChosenSeries } from './seriesChoices.ts';
import { median } from '../statistics/index.ts';
import type { Calendar, RecurringItem } from './types.ts';

const choiceOf = ({ choices }: ChosenSeries, kind: ChoiceKind) =>
  choices.find((choice) => choice.kind === kind);
const isStopped = (series: ChosenSeries): boolean => choiceOf(series, 'stop') !== undefined;
const isOnCard = ({ newest }: ChosenSeries): boolean => newest.account.type === 'credit';
const isLeftOut = (series: ChosenSeries): boolean =>
  series.variable && !choiceOf(series, 'include') && !choiceOf(series, 'amount');

const rowsOf = ({ history }: ChosenSeries): Selection => ({
  measure: 'amount',
  rowIds: history.slice(-12).map(({ row }) => row.id),
});

/** The latest amount. A pay that varies is not counted on to repeat a good month. */
function expectedCents(series: ChosenSeries): Cents {
  const { newest, history, variable } = series;
  const sign = Math.sign(newest.row.amountCents);
  const usual = Math.round(median(history.slice(-3).map(({ size }) => size)));
  return (
    sign *
    (choiceOf(series, 'amount')?.cents ?? (variable && sign > 0 ? Math.min(usual, newest.size) : newest.size))
  );
}

function noteOf(series: ChosenSeries, { month }: Occurrence): string {
  const { instalment, lastMonth, variable, newest } = series;
  const what = instalment
    ? `Parcela ${instalment.number + monthsBetween(lastMonth, month)} de ${instalment.count}`
    : variable
      ? 'Todo mês, com valor que varia'
      : 'Todo mês';
  return [
    what,
    ...(isOnCard(series) ? [`entra na fatura do ${newest.account.name}`] : []),
    ...(choiceOf(series, 'amount') ? ['valor informado por você'] : []),
  ].join(' · ');
}

function standingOf(series: ChosenSeries, { day }: Occurrence, calendar: Calendar): Item['standing'] | null {
  const { movesTo, row, account } = series.newest;
  if (movesTo) return 'between';
  const missed = row.amountCents > 0 && isMissedIncome(day, account, calendar);
  if (isLeftOut(series)) return missed ? null : 'variable';
  return missed ? 'missed' : 'expected';
}

function actionsOf(series: ChosenSeries): ChoiceKind[] {
  if (isLeftOut(series)) return ['include', 'amount', 'stop'];
  return isOnCard(series) ? ['stop', 'amount'] : ['paid', 'stop', 'amount'];
}

function itemsOf(series: ChosenSeries, cards: CardState[], calendar: Calendar): Item[] {
  const { row, account, movesTo } = series.newest;
  const card = cards.find((each) => each.account.id === account.id);
  return series.open.flatMap((occurrence, index): Item[] => {
    const day = card ? dueDateOfCharge(card, laterOf(occurrence.day, calendar.today)) : occurrence.day;
    const standing = standingOf(series, occurrence, calendar);
    if (day === null || standing === null) return [];
    return [
      {
        key: index === 0 ? series.key : `${series.key}-${occurrence.month}`,
        kind: kindOf(row),
        source: series.instalment ? 'instalment' : 'series',
        label: labelOf(row),
        note: noteOf(series, occurrence),
        categoryId: row.categoryId,
        accountId: account.id,
        accountName: accountLabel(account),
        day,
        late: day < calendar.today,
        cents: expectedCents(series),
        selection: rowsOf(series),
        actions: index === 0 ? actionsOf(series) : [],
        chosen: series.choices.map(({ kind }) => kind).filter((kind) => kind !== 'paid'),
        standing,
        movesTo,
        latestAmounts: series.history
          .slice(-6)
          .map((each) => each.row.amountCents)
          .reverse(),
      },
    ];
  });
}

export function seriesItems(allSeries: ChosenSeries[], cards: CardState[], calendar: Calendar): Items {
  return {
    items: allSeries
      .filter((series) => !isStopped(series))
      .flatMap((series) => itemsOf(series, cards, calendar)),
    targets: new Map(
      allSeries.map((series) => [
        series.key,
        { now: series.target, accepts: [...actionsOf(series), ...series.choices.map(({ kind }) => kind)] },
      ]),
    ),
    choices: allSeries.flatMap(({ key, choices, newest }) =>
      choices.map(({ kind, cents }) => ({ key, kind, cents, label: labelOf(newest.row) })),
    ),
  };
}

export function recurringItems(allSeries: ChosenSeries[]): RecurringItem[] {
  return allSeries
    .flatMap((series): RecurringItem[] => {
      const { key, newest, open, instalment, lastMonth } = series;
      const [next] = open;
      if (!next || newest.movesTo || isStopped(series)) return [];
      return [
        {
          key,
          kind: kindOf(newest.row),
          label: labelOf(newest.row),
          cents: expectedCents(series),
          nextDay: next.day,
          categoryId: newest.row.categoryId,
          merchantKind: newest.row.merchantKind,
          accountId: newest.account.id,
          onCard: isOnCard(series),
          remainingCount:
            instalment && instalment.count - instalment.number - monthsBetween(lastMonth, next.month) + 1,
          variable: isLeftOut(series),
          selection: rowsOf(series),
        },
      ];
    })
    .sort((a, b) => Math.abs(b.cents) - Math.abs(a.cents));
}
