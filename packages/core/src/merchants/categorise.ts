import type { AccountType, RowNature } from '../ledger/bankData.ts';
import { cluesIn, isWordedAsTransfer, namesPerson, type Clue, type Strength } from './clues.ts';
import { kindOfMcc } from './mcc.ts';
import { readLine, type StatementLine } from './statementLine.ts';
import { ofKind, SALARY, TRANSFER, UNKNOWN, type Categorisation } from './terms.ts';
import { COMPANY_WORDS, PROCESSOR_KINDS } from './vocabulary/channels.ts';

interface Row {
  description: string;
  direction: 'in' | 'out';
  accountType: AccountType;
  nature?: RowNature;
  mcc?: number | null;
}

/** Types of row that say more than any text could. */
const BY_NATURE: Partial<Record<RowNature, Categorisation>> = {
  investment: TRANSFER,
  yield: TRANSFER,
  'bill-payment': TRANSFER,
  withdrawal: ofKind('cash'),
  interest: ofKind('interest'),
  cashback: UNKNOWN,
};

/** Types of row that the text may refine: a deposit can be a salary. */
const FALLBACK_BY_NATURE: Partial<Record<RowNature, Categorisation>> = {
  deposit: TRANSFER,
  'salary-portability': TRANSFER,
  utility: { categoryId: 'moradia', merchantKind: null },
};

type Meanings = Partial<Record<Strength, Categorisation>>;

const isAccountCredit = ({ direction, accountType }: Row) => direction === 'in' && accountType !== 'credit';

/** The first meaning of each strength: Portuguese names put the trade first, as in "Restaurante do Posto". */
function firstMeanings(clues: Clue[], row: Row): Meanings {
  const meanings: Meanings = {};
  for (const { term, strength } of clues) {
    if (term.meaning && (term.meaning !== SALARY || isAccountCredit(row)))
      meanings[strength] ??= term.meaning;
  }
  return meanings;
}

function meaningsOf(row: Row, line: StatementLine, isTransfer: boolean): Meanings {
  const meanings = firstMeanings(cluesIn(line, isTransfer), row);
  if (meanings.sure) return meanings;
  // Processors drop the spaces of a name but often keep its capitals: "BarDoZe".
  const spaced = row.description.replace(/([a-z])([A-Z])/g, '$1 $2');
  if (spaced === row.description) return meanings;
  return { ...meanings, ...firstMeanings(cluesIn(readLine(spaced), isTransfer), row) };
}

/** For a row with no sure word: an exact merchant code beats a guess from the text, which beats a catch-all code. */
function bestGuess({ mcc, nature = 'other' }: Row, line: StatementLine, { likely, hint }: Meanings) {
  const code = kindOfMcc(mcc);
  if (code && !code.generic) return ofKind(code.kind);
  const kind = PROCESSOR_KINDS.get(line.processor ?? '') ?? code?.kind;
  return likely ?? FALLBACK_BY_NATURE[nature] ?? hint ?? (kind && ofKind(kind));
}

export function categorise(row: Row): Categorisation {
  const { nature = 'other', direction, accountType } = row;
  if (isAccountCredit(row) && (nature === 'salary' || nature === 'salary-portability')) return SALARY;
  const settled = BY_NATURE[nature];
  if (settled) return settled;

  const line = readLine(row.description);
  // On a card, "Depósito" and "Trans" begin the names of shops.
  const worded = accountType === 'credit' ? line.channel.includes('pix') : isWordedAsTransfer(line);
  const isTransfer = nature === 'transfer' || worded;
  const meanings = meaningsOf(row, line, isTransfer);
  const { sure, likely } = meanings;

  if (nature === 'fee') return sure?.categoryId === 'outros' ? sure : ofKind('bank-fee');
  if (nature === 'loan') return sure?.categoryId === 'moradia' ? sure : ofKind('loan');
  const isInterestEarned =
    sure?.merchantKind === 'interest' && isAccountCredit(row) && line.merchant.includes('juros');
  if (sure) return isInterestEarned && nature !== 'refund' ? TRANSFER : sure;
  if (!isTransfer) return bestGuess(row, line, meanings) ?? UNKNOWN;

  const isCompany = !namesPerson(line) && line.merchant.some((word) => COMPANY_WORDS.has(word));
  if (!isCompany) return likely ?? TRANSFER;
  return bestGuess(row, line, meanings) ?? (direction === 'in' ? TRANSFER : UNKNOWN);
}
