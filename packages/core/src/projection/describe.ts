import { addBusinessDays, earlierOf, type Day } from '../calendar/index.ts';
import type { LedgerAccount, LedgerRow } from '../ledger/index.ts';
import { capitalise } from '../text/index.ts';
import type { Calendar } from './types.ts';

const SMALL_WORDS = new Set(['de', 'da', 'do', 'das', 'dos', 'e', 'em', 'para']);
const ACRONYM = /^(?:[^aeiou]{2,4}|pix|ted|doc|inss|iptu|ipva|iof|fgts)$/;
const INCOME_GRACE_BUSINESS_DAYS = 5;

/** "IMOBILIARIA DO SOL" as "Imobiliaria do Sol". */
export const titleCase = (merchant: string): string =>
  merchant
    .toLowerCase()
    .split(' ')
    .map((word, index) =>
      index > 0 && SMALL_WORDS.has(word) ? word : ACRONYM.test(word) ? word.toUpperCase() : capitalise(word),
    )
    .join(' ');

export const labelOf = ({ merchant }: LedgerRow): string => titleCase(merchant);

export function kindOf({ role, amountCents }: LedgerRow): 'income' | 'outflow' | 'saving' {
  if (role === 'investment' || role === 'own-transfer') return 'saving';
  return amountCents > 0 ? 'income' : 'outflow';
}

/** Counts only the days that we have seen: a bank that is out of date may hold the money already. */
export function isMissedIncome(
  due: Day,
  { coverage }: LedgerAccount,
  { today, isHoliday }: Calendar,
): boolean {
  const seenUntil = earlierOf(today, coverage?.to ?? today);
  return seenUntil >= addBusinessDays(due, INCOME_GRACE_BUSINESS_DAYS + 1, isHoliday);
}
