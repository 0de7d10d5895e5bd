import type { AccountType, RowNature } from '../ledger/bankData.ts';
import { findTerms, type Hit } from './findTerms.ts';
import { kindOfMcc } from './mcc.ts';
import { readLine, type StatementLine } from './statementLine.ts';
import { ofKind, SALARY, TRANSFER, UNKNOWN, type Categorisation } from './terms.ts';
import { COMPANY_WORDS, PROCESSOR_KINDS, TRANSFER_WORDS } from './vocabulary/channels.ts';
import { GIVEN_NAMES } from './vocabulary/givenNames.ts';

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

/** Types of row that the text may refine: a loan can be a mortgage, a deposit a salary. */
const FALLBACK_BY_NATURE: Partial<Record<RowNature, Categorisation>> = {
  loan: ofKind('loan'),
  deposit: TRANSFER,
  'salary-portability': TRANSFER,
  utility: { categoryId: 'moradia', merchantKind: null },
};

type Strength = 'sure' | 'likely' | 'hint';

function strengthOf({ term, exact, wordIndex }: Hit, line: StatementLine): Strength | undefined {
  if (term.reach === 'hint') return 'hint';
  if (term.reach === 'leading') return wordIndex === line.channel.length ? 'likely' : undefined;
  return exact ? 'sure' : 'likely';
}

/** The first meaning of each strength: Portuguese names put the trade first, as in "Restaurante do Posto". */
function readMeanings(line: StatementLine, canBeSalary: boolean): Partial<Record<Strength, Categorisation>> {
  const meanings: Partial<Record<Strength, Categorisation>> = {};
  for (const hit of findTerms([...line.channel, ...line.merchant, ...line.detail])) {
    const { meaning } = hit.term;
    const strength = strengthOf(hit, line);
    if (meaning && strength && (meaning !== SALARY || canBeSalary)) meanings[strength] ??= meaning;
  }
  return meanings;
}

export function categorise({
  description,
  direction,
  accountType,
  nature = 'other',
  mcc,
}: Row): Categorisation {
  const canBeSalary = direction === 'in' && accountType !== 'credit';
  if (canBeSalary && (nature === 'salary' || nature === 'salary-portability')) return SALARY;
  const settled = BY_NATURE[nature];
  if (settled) return settled;

  const line = readLine(description);
  const { sure, likely, hint } = readMeanings(line, canBeSalary);
  if (nature === 'fee') return sure?.categoryId === 'outros' ? sure : ofKind('bank-fee');
  if (nature === 'loan' && sure?.categoryId !== 'moradia') return ofKind('loan');
  if (sure) return sure;

  const isTransfer = nature === 'transfer' || line.channel.some((word) => TRANSFER_WORDS.has(word));
  const isCompany = line.merchant.some((word) => COMPANY_WORDS.has(word));
  if (isTransfer && !isCompany) {
    const isPerson = line.merchant.length > 1 && GIVEN_NAMES.has(line.merchant[0] ?? '');
    return (isPerson ? undefined : likely) ?? TRANSFER;
  }

  const code = kindOfMcc(mcc);
  if (code && !code.generic)
    return likely?.categoryId === ofKind(code.kind).categoryId ? likely : ofKind(code.kind);
  const kind = PROCESSOR_KINDS.get(line.processor ?? '') ?? code?.kind;
  const unnamed = isTransfer && direction === 'in' ? TRANSFER : UNKNOWN;
  return likely ?? FALLBACK_BY_NATURE[nature] ?? hint ?? (kind ? ofKind(kind) : unnamed);
}
