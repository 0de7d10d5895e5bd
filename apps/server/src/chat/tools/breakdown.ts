import { addMonths, earlierOf, firstDayOf, laterOf, monthOf, periodOfMonth } from '@pfa/core/calendar';
import { CATEGORY_IDS, categoryName } from '@pfa/core/categories';
import { ascending } from '@pfa/core/collections';
import type { Figure } from '@pfa/core/contracts/chat';
import { percentOf, sumCents } from '@pfa/core/money';
import { capitalise } from '@pfa/core/text';
import type { Facts } from '../facts/index.ts';
import { groupsOf, type Group, type Grouping } from '../facts/rows.ts';
import {
  caveatsOf,
  describe,
  heldPeriod,
  nothingIn,
  sliceOf,
  sumFigure,
  type Slice,
} from '../facts/slice.ts';
import { anotherMonth } from '../wording/followUps.ts';
import { MEASURE_WORDS } from '../wording/measures.ts';
import { accountName, merchantName } from '../wording/names.ts';
import { dayWords, monthWords, oneDay } from '../wording/periods.ts';
import { bullets, lines, listSaid, say, sentences, type Said } from '../wording/say.ts';
import type { Tool } from './tool.ts';

const SHOWN = { category: 11, merchant: 6, account: 8, month: 13, day: 5 };

/** The rest are shown only as bars. */
const NAMED_AFTER_LEADER = 4;

const GROUP_WORDS = {
  category: 'a categoria',
  merchant: 'o lugar',
  account: 'a conta ou cartão',
  month: 'o mês',
  day: 'o dia',
};

/** A group's own figure, with the selection narrowed to exactly its rows. */
export function groupFigure({ key, cents, rowIds }: Group, by: Grouping, slice: Slice, facts: Facts): Figure {
  const { selection, period } = slice;
  const figure = { cents, period, bar: true };
  switch (by) {
    case 'category': {
      // Entries of `include` add up, so one category within a subject is had by leaving the others out.
      const exclude = { ...selection.exclude, categories: CATEGORY_IDS.filter((id) => id !== key) };
      const categories = CATEGORY_IDS.filter((id) => id === key);
      const narrowed = selection.include ? { exclude } : { include: { categories } };
      return {
        ...figure,
        label: categories.map(categoryName).join(),
        selection: { ...selection, ...narrowed },
      };
    }
    case 'merchant':
      return {
        ...figure,
        label: merchantName(key),
        selection: rowIds ? { ...selection, rowIds } : undefined,
      };
    case 'account': {
      const label = facts.accounts.filter(({ id }) => id === key).map(accountName);
      return { ...figure, label: label.join(), selection: { ...selection, accountIds: [key] } };
    }
    case 'month': {
      const month = periodOfMonth(key);
      const part = { from: laterOf(month.from, period.from), to: earlierOf(month.to, period.to) };
      const partial = part.from === month.from && part.to === month.to ? '' : ' (parcial)';
      const label = capitalise(monthWords(key, facts.today)) + partial;
      return { ...figure, label, period: part, selection: { ...selection, ...part } };
    }
    case 'day':
      return {
        ...figure,
        label: dayWords(key, facts.today),
        period: oneDay(key),
        selection: { ...selection, ...oneDay(key) },
      };
  }
}

function lastTwelveMonths(facts: Facts, accountIds: string[] | undefined) {
  const yearAgo = firstDayOf(addMonths(monthOf(facts.today), -11));
  return { from: laterOf(yearAgo, heldPeriod(facts, accountIds).from), to: facts.today };
}

function runnersUp(figures: Figure[], isMonthly: boolean): Said {
  if (isMonthly)
    return lines('Nos outros meses:', bullets(figures.map((figure) => say`${figure.label}: ${figure}`)));
  const listed = listSaid(figures.map((figure) => say`${figure.label} (${figure})`));
  return say`Depois ${figures.length === 1 ? 'vem' : 'vêm'} ${listed}.`;
}

export const breakdown: Tool<'breakdown'> = async (call, facts) => {
  const { by, least, measure } = call;
  const period = call.period ?? (by === 'month' ? lastTwelveMonths(facts, call.accountIds) : undefined);
  const slice = sliceOf(facts, measure, { ...call, period });
  const groups = await groupsOf(facts, slice.selection, by);
  const caveats = await caveatsOf(facts, slice, groups.length === 0);
  const { noun } = MEASURE_WORDS[measure];

  const ranked = (least ? groups.toReversed() : groups).map((group) => groupFigure(group, by, slice, facts));
  // A month that is only partly there would always look like the cheapest.
  const leader = (least && ranked.find(({ label }) => !label.endsWith('(parcial)'))) || ranked[0];
  if (!leader) return { said: nothingIn(slice), caveats };

  const whole = sumFigure(
    slice,
    sumCents(groups, ({ cents }) => cents),
  );
  const share = measure === 'net' ? null : percentOf(leader.cents, whole.cents);
  const extreme = `${least ? 'menor' : 'maior'} ${measure === 'net' ? 'resultado' : noun}`;
  const others = ranked.filter((figure) => figure !== leader).slice(0, SHOWN[by] - 1);
  const isMonthly = by === 'month';
  if (isMonthly) others.sort(ascending((figure) => figure.period.from));
  const named = others.slice(0, isMonthly ? undefined : NAMED_AFTER_LEADER);
  const leaderName = isMonthly ? leader.label.toLowerCase() : leader.label;
  const { text, figures } = sentences(
    say`${capitalise(describe(slice))}, ${GROUP_WORDS[by]} com ${extreme} foi ${leaderName}: ${leader}.`,
    named.length > 0 && share !== null && say`É ${share}% do total de ${whole}.`,
    named.length > 0 && runnersUp(named, isMonthly),
  );
  return {
    said: { text, figures: [...figures, ...others.slice(named.length)] },
    caveats,
    followUps: [anotherMonth(slice, facts.today), 'Onde posso economizar?'],
  };
};
