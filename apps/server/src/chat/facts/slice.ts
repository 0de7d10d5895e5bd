import { earlierOf, firstDayOf, isWithin, laterOf, monthOf, type Day, type Period } from '@pfa/core/calendar';
import type { Figure } from '@pfa/core/contracts/chat';
import type { Selection } from '@pfa/core/contracts/selection';
import type { LedgerAccount } from '@pfa/core/ledger';
import type { Cents } from '@pfa/core/money';
import { joinList } from '@pfa/core/text';
import type { Filter, Measure } from '../calls.ts';
import { NoData } from '../tools/tool.ts';
import { MEASURE_WORDS } from '../wording/measures.ts';
import { accountName, inAccounts, isBrand, merchantName, subjectNames } from '../wording/names.ts';
import { dayWords, during, monthSoFar } from '../wording/periods.ts';
import { say, sentences, type Said } from '../wording/say.ts';
import { periodCaveats } from './caveats.ts';
import { chosenAccounts, type Facts } from './index.ts';
import { hasRows } from './rows.ts';

/** The transactions that a question is about. Its rows and the words that name them come from one filter. */
export interface Slice {
  measure: Measure;
  selection: Selection;
  period: Period;
  accounts: LedgerAccount[];
  /** "Restaurantes, Aurora Gold". */
  label: string;
  /** Each may be empty: "com Restaurantes", "no cartão Aurora Gold", "em maio". */
  words: { subject: string; place: string; time: string };
}

const isShared = ({ coverage }: LedgerAccount) => coverage !== null;

export function sharingAccounts(facts: Facts, accountIds?: string[]): LedgerAccount[] {
  const accounts = chosenAccounts(facts, accountIds);
  if (accounts.some(isShared)) return accounts;
  throw new NoData(
    'Não tenho como saber: as transações não foram compartilhadas comigo. Conecte o banco de novo marcando “Transações”.',
  );
}

/** From the month of the first row that we hold: a bank may serve less history than it was asked for. */
export function heldPeriod(facts: Facts, accountIds?: string[]): Period {
  const accounts = sharingAccounts(facts, accountIds);
  const covered = accounts.flatMap(({ coverage }) => coverage ?? []);
  const start = covered.map(({ from }) => from).reduce(earlierOf);
  const [firstRowAt = start] = accounts.flatMap((account) => account.firstRowAt ?? []).sort();
  return {
    from: laterOf(start, firstDayOf(monthOf(firstRowAt))),
    to: covered.map(({ to }) => to).reduce(laterOf),
  };
}

const historyStart = ({ from }: Period, today: Day) =>
  `O histórico que tenho começa em ${dayWords(from, today)}.`;

function coveredPeriod(
  facts: Facts,
  { period: asked = monthSoFar(facts.today), accountIds }: Filter,
): Period {
  const { today } = facts;
  if (asked.from > today) {
    throw new NoData('Esse período ainda não chegou, mas posso estimar o fim deste mês.', [
      'Quanto vou ter no fim do mês?',
    ]);
  }
  const period = { from: asked.from, to: earlierOf(asked.to, today) };
  const held = heldPeriod(facts, accountIds);
  if (held.from <= period.to && period.from <= held.to) return period;
  const reasons =
    period.to < held.from
      ? [historyStart(held, today)]
      : periodCaveats(facts, chosenAccounts(facts, accountIds), period);
  throw new NoData(sentences(`Não tenho dados do que aconteceu ${during(period, today)}.`, ...reasons));
}

export function sliceOf(facts: Facts, measure: Measure, filter: Filter): Slice {
  const { include, exclude, accountIds } = filter;
  const accounts = sharingAccounts(facts, accountIds);
  const period = coveredPeriod(facts, filter);
  const { preposition, label } = MEASURE_WORDS[measure];
  const [included, excluded] = [joinList(subjectNames(include)), joinList(subjectNames(exclude))];
  const place = accountIds ? inAccounts(accounts, facts.accounts) : '';
  const placeLabel = accounts.length > 1 ? place : accountIds && accounts.map(accountName).join();
  return {
    measure,
    selection: { measure, ...period, include, exclude, accountIds },
    period,
    accounts,
    label: [included || label, excluded && `sem ${excluded}`, placeLabel].filter(Boolean).join(', '),
    words: {
      subject: phrase(included && `${preposition} ${included}`, excluded && `(sem contar ${excluded})`),
      place,
      time: during(period, facts.today),
    },
  };
}

export const phrase = (...parts: string[]): string => parts.filter(Boolean).join(' ');

/** "com Restaurantes no cartão Aurora Gold em maio". */
export const describe = ({ words }: Slice): string => phrase(words.subject, words.place, words.time);

export const sumFigure = ({ label, period, selection }: Slice, cents: Cents): Figure => ({
  label,
  cents,
  period,
  selection,
});

export const nothingIn = (slice: Slice): Said =>
  say`Não há nenhum ${MEASURE_WORDS[slice.measure].noun} ${describe(slice)}: ${sumFigure(slice, 0)}.`;

/** A word that is on no row, ever, was probably not understood. Only a brand that we know can be a true zero. */
async function absentMerchants(facts: Facts, { selection }: Slice, isEmpty: boolean): Promise<string[]> {
  const { include, exclude } = selection;
  const provenByItsRows = !isEmpty && subjectNames(include).length === 1;
  const remarks = [];
  for (const name of [
    ...(provenByItsRows ? [] : (include?.merchants ?? [])),
    ...(exclude?.merchants ?? []),
  ]) {
    if (await hasRows(facts, { measure: 'amount', include: { merchants: [name] } })) continue;
    const absence = `Não encontrei “${merchantName(name)}” em nenhuma das suas transações.`;
    if (!isBrand(name)) {
      throw new NoData(`${absence} Tente o nome como aparece no extrato, ou uma categoria.`, [
        'Em que lugares eu mais gastei este mês?',
      ]);
    }
    remarks.push(absence);
  }
  return remarks;
}

/** What must be said beside a slice's figure. Throws when the figure would rest on a name that means nothing. */
export async function caveatsOf(facts: Facts, slice: Slice, isEmpty: boolean): Promise<string[]> {
  const { measure, selection, period, accounts } = slice;
  const hidesPurchases =
    measure !== 'income' &&
    accounts.some(({ unlinkedBillDays }) => unlinkedBillDays.some((day) => isWithin(day, period)));
  const held = heldPeriod(facts, selection.accountIds);
  return [
    ...(await absentMerchants(facts, slice, isEmpty)),
    ...(period.from < held.from ? [historyStart(held, facts.today)] : []),
    ...periodCaveats(facts, accounts, { ...period, from: laterOf(period.from, held.from) }),
    ...(hidesPurchases ? [UNLINKED_CARD] : []),
  ];
}

const UNLINKED_CARD =
  'Nesse período você pagou uma fatura cujas compras eu não vejo: o pagamento conta como gasto, mas não sei em quê.';
