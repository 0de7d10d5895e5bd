import { formatDay } from '@pfa/core/calendar';
import type { Figure } from '@pfa/core/contracts/chat';
import type { CallOf } from '../calls.ts';
import type { Facts } from '../facts/index.ts';
import { findRows, totalOf } from '../facts/rows.ts';
import { caveatsOf, describe, heldPeriod, phrase, sliceOf, sumFigure, type Slice } from '../facts/slice.ts';
import { anotherMonth } from '../wording/followUps.ts';
import { MEASURE_WORDS } from '../wording/measures.ts';
import { inAccount, merchantName } from '../wording/names.ts';
import { onDay, oneDay } from '../wording/periods.ts';
import { bullets, lines, say, type Said } from '../wording/say.ts';
import type { Tool } from './tool.ts';

type Row = Awaited<ReturnType<typeof findRows>>[number];

const ORDER_WORDS = {
  largest: { one: 'maior', many: 'maiores' },
  smallest: { one: 'menor', many: 'menores' },
  latest: { one: 'último', many: 'últimos' },
};

function rowName({ merchant, instalmentNumber, instalmentCount }: Row): string {
  const isInstalment = instalmentNumber !== null && (instalmentCount ?? 0) > 1;
  return phrase(
    merchantName(merchant),
    isInstalment ? `(parcela ${instalmentNumber} de ${instalmentCount})` : '',
  );
}

export const rowFigure = (row: Row, { measure }: Slice): Figure => ({
  label: rowName(row),
  cents: row.cents,
  period: oneDay(row.postedAt),
  selection: { measure, rowIds: [row.id] },
});

async function list(rows: Row[], slice: Slice, call: CallOf<'find'>, facts: Facts): Promise<Said> {
  const items = bullets(
    rows.map(
      (row) => say`${rowName(row)}, ${formatDay(row.postedAt, facts.today)}: ${rowFigure(row, slice)}`,
    ),
  );
  const these = `Seus ${rows.length} ${ORDER_WORDS[call.order].many} ${MEASURE_WORDS[slice.measure].noun}s`;
  if (call.order !== 'latest' || !call.period) return lines(`${these} ${describe(slice)}:`, items);
  const { cents, count } = await totalOf(facts, slice.selection);
  const shown = count > rows.length ? `Os ${rows.length} mais recentes:` : 'São estas:';
  return lines(
    say`Foram ${sumFigure(slice, cents)} ${describe(slice)}, em ${count} transações. ${shown}`,
    items,
  );
}

export const find: Tool<'find'> = async (call, facts) => {
  const anyTime = call.order === 'latest' && !call.period;
  const period = anyTime ? { ...heldPeriod(facts, call.accountIds), to: facts.today } : call.period;
  const slice = sliceOf(facts, call.measure === 'income' ? 'income' : 'spending', { ...call, period });
  const rows = await findRows(facts, slice.selection, call.order, call.limit ?? 1);
  const { noun } = MEASURE_WORDS[slice.measure];
  const [row] = rows;
  if (!row) {
    return {
      said: say`Não há nenhum ${noun} ${describe(slice)}.`,
      caveats: await caveatsOf(facts, slice, true),
    };
  }

  // Only what came after the latest rows could have changed the answer.
  const searched = anyTime ? { from: (rows.at(-1) ?? row).postedAt, to: facts.today } : slice.period;
  const caveats = await caveatsOf(facts, { ...slice, period: searched }, false);
  if (rows.length > 1) return { said: await list(rows, slice, call, facts), caveats };

  const { subject, place, time } = slice.words;
  const which = phrase(ORDER_WORDS[call.order].one, noun, subject, place, anyTime ? '' : time);
  const account = facts.accounts.find(({ id }) => id === row.accountId);
  const whenAndWhere = phrase(onDay(row.postedAt, facts.today), account && !place ? inAccount(account) : '');
  return {
    said: say`Seu ${which} foi de ${rowFigure(row, slice)}: ${rowName(row)}, ${whenAndWhere}.`,
    caveats,
    followUps: anyTime ? ['E o total este mês?'] : ['E o total?', anotherMonth(slice, facts.today)],
  };
};
