import { makeMonth, monthNumber, type IsHoliday } from '@pfa/core/calendar';
import { divideRounded, sumCents, type Cents } from '@pfa/core/money';
import { monthsFrom } from './card.ts';
import { auroraChecking, Diary, ipeWallet, litoralChecking, type Row } from './month.ts';
import { seeded } from './random.ts';

/** Every year starts and ends on these, so that any date has a history and nothing drifts. */
export const NEW_YEAR_BALANCES = { checking: 284_763, savings: 812_040, wallet: 41_278, litoral: 63_915 };

export type AccountKey = keyof typeof NEW_YEAR_BALANCES;
type Books = Record<AccountKey, Row[]>;

const MONTHLY_SAVING = 30_000;
const ROUND_AMOUNT = 5000;

const isDecember = (diary: Diary) => monthNumber(diary.month) === 12;
const surplusOf = (books: Books, account: AccountKey): Cents => sumCents(books[account], (row) => row.cents);

/** People move round amounts; December's moves are exact, and close the year. */
const movable = (diary: Diary, cents: Cents): Cents =>
  isDecember(diary) ? cents : divideRounded(cents, ROUND_AMOUNT) * ROUND_AMOUNT;

/** Both legs of a transfer from the main checking account; a negative one goes the other way. */
function transfer(books: Books, to: AccountKey, arriving: Row, leavingText: string): void {
  if (arriving.cents === 0) return;
  books[to].push({ ...arriving, own: true });
  books.checking.push({ ...arriving, own: true, cents: -arriving.cents, description: leavingText });
}

function save(books: Books, diary: Diary): void {
  const type = 'TRANSFERENCIA_MESMA_INSTITUICAO';
  const interest = divideRounded((NEW_YEAR_BALANCES.savings + surplusOf(books, 'savings')) * 58, 10_000);
  books.savings.push(diary.on(2, 'RENDIMENTO POUPANCA', interest, 'RENDIMENTO_APLIC_FINANCEIRA'));
  const deposit = diary.on(21, 'TRANSFERENCIA DA CONTA CORRENTE', MONTHLY_SAVING, type);
  transfer(books, 'savings', deposit, 'TRANSFERENCIA PARA POUPANCA');
  if (!isDecember(diary)) return;
  const withdrawal = diary.on(22, 'TRANSFERENCIA PARA CONTA CORRENTE', -surplusOf(books, 'savings'), type);
  transfer(books, 'savings', withdrawal, 'TRANSFERENCIA DA POUPANCA');
}

function topUp(books: Books, diary: Diary, account: AccountKey, day: number, bankName: string): void {
  const cents = movable(diary, -surplusOf(books, account));
  const arriving = diary.on(day, 'PIX RECEBIDO MESMA TITULARIDADE BANCO AURORA', cents, 'PIX');
  transfer(books, account, arriving, `PIX ENVIADO MESMA TITULARIDADE ${bankName}`);
}

/** What a month leaves over is invested, give or take, and a month that falls short draws on it. */
function invest(books: Books, diary: Diary): void {
  const keptBack = isDecember(diary) ? 0 : seeded(`kept ${diary.month}`).between(-30_000, 40_000);
  const cents = movable(diary, keptBack - surplusOf(books, 'checking'));
  const day = monthNumber(diary.month) === 11 ? 30 : 23;
  if (cents < 0) books.checking.push(diary.on(day, 'APLICACAO CDB AURORA', cents, 'APLICACAO_FINANCEIRA'));
  if (cents > 0) books.checking.push(diary.on(day, 'RESGATE CDB AURORA', cents, 'RESGATE_APLIC_FINANCEIRA'));
}

/** Every row of every demonstration account in one calendar year. */
export function booksOfYear(year: number, isHoliday: IsHoliday): Books {
  const books: Books = { checking: [], savings: [], wallet: [], litoral: [] };
  for (const month of monthsFrom(makeMonth(year, 1), 12)) {
    const diary = new Diary(month, isHoliday);
    books.checking.push(...auroraChecking(diary));
    books.wallet.push(...ipeWallet(diary));
    books.litoral.push(...litoralChecking(diary));
    save(books, diary);
    topUp(books, diary, 'litoral', 11, 'BANCO LITORAL');
    topUp(books, diary, 'wallet', 21, 'IPE PAGAMENTOS');
    invest(books, diary);
  }
  return books;
}
