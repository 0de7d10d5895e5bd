import { COMPANY_WORDS } from '../../merchants/vocabulary/channels.ts';
import { GIVEN_NAMES } from '../../merchants/vocabulary/givenNames.ts';
import { nearestFirst, pairOff } from '../pairing.ts';
import type { LedgerAccount, LedgerRow } from '../types.ts';
import { isSameName, isSameParty, namesPerson, nameWords, saysRefund, saysTransfer } from '../wording.ts';
import { inStableOrder, type Verdicts } from './verdicts.ts';

/** A transfer sent on Friday night may be credited on Monday, and banks date the two legs apart. */
const LEG_GAPS = nearestFirst(1, 3);

const legRule = {
  keyOf: (row: LedgerRow) => Math.abs(row.amountCents),
  dayOf: (row: LedgerRow) => row.postedAt,
  gaps: LEG_GAPS,
};

const isPorted = (row: LedgerRow) => row.nature === 'salary-portability';
const isSalary = (row: LedgerRow) => row.amountCents > 0 && (row.nature === 'salary' || isPorted(row));

function isSurelyOwn(row: LedgerRow): boolean {
  if (row.ownTransferOverride || (isPorted(row) && row.amountCents < 0)) return true;
  // Some banks put the holder's own CPF on every row, purchases and fees included.
  return row.counterparty === 'self' && ['transfer', 'deposit', 'boleto', 'other'].includes(row.nature);
}

const isKnown = (row: LedgerRow) => isSurelyOwn(row) || isPorted(row);

const isTransfer = (row: LedgerRow) =>
  row.nature === 'transfer' || (['other', 'deposit'].includes(row.nature) && saysTransfer(row));

const mayBeOwn = (row: LedgerRow) => isKnown(row) || (row.merchantKind === null && isTransfer(row));

function isLeg(row: LedgerRow, verdicts: Verdicts): boolean {
  const verdict = verdicts.get(row);
  if (verdict) return verdict.role === 'investment';
  if (isKnown(row)) return true;
  return row.counterparty === null && (row.nature === 'deposit' || isTransfer(row)) && !saysRefund(row);
}

/** Banks type the legs of a move to or from their own savings account as transfers, deposits or investments. */
function savingsCheck(accounts: LedgerAccount[]): (a: LedgerRow, b: LedgerRow) => boolean {
  const byId = new Map(accounts.map((account) => [account.id, account]));
  const namesNoPayee = (row: LedgerRow) =>
    !namesPerson(row) && (row.merchantKind === null || /poup/i.test(row.description));
  return (a, b) => {
    const [from, to] = [byId.get(a.accountId), byId.get(b.accountId)];
    const isSavingsMove =
      from?.institutionId === to?.institutionId && [from?.type, to?.type].includes('savings');
    return isSavingsMove && (isSameParty(a, b) || [a, b].every(namesNoPayee));
  };
}

/** Without documents, legs that don't name the same person are two payments of equal size. */
function nameCheck(accounts: LedgerAccount[]): (a: LedgerRow, b: LedgerRow) => boolean {
  const ownWords = new Set(accounts.flatMap(({ institutionName }) => nameWords(institutionName)));
  const nameOf = (row: LedgerRow) => nameWords(row.description).filter((word) => !ownWords.has(word));
  return (a, b) => {
    const [sent, received] = [nameOf(a), nameOf(b)];
    const namesSomeone = [...sent, ...received].some(
      (word) => GIVEN_NAMES.has(word) || COMPANY_WORDS.has(word),
    );
    if (sent.length > 0 && received.length > 0) return !namesSomeone || isSameName(sent, received);
    return isKnown(a) || isKnown(b) || !(namesPerson(a) || namesPerson(b));
  };
}

/** A salary ported from one linked bank to another is income at the first only. */
function findRepeatedSalaries(rows: LedgerRow[], verdicts: Verdicts): void {
  const salaries = inStableOrder(rows.filter((row) => isSalary(row) && !verdicts.has(row)));
  const pairs = pairOff(
    new Set(salaries.filter((row) => !isPorted(row))),
    new Set(salaries.filter(isPorted)),
    {
      ...legRule,
      accepts: (paid, ported) => paid.accountId !== ported.accountId,
    },
  );
  for (const [paid, ported] of pairs) verdicts.set(ported, { role: 'own-transfer', pairedRowId: paid.id });
}

/** Marks moves between the user's own accounts, among the rows of checking and savings accounts. */
export function findOwnTransfers(
  accountRows: LedgerRow[],
  accounts: LedgerAccount[],
  verdicts: Verdicts,
): void {
  const legs = inStableOrder(accountRows.filter((row) => isLeg(row, verdicts)));
  const sent = new Set(legs.filter(({ amountCents }) => amountCents < 0));
  const received = new Set(legs.filter(({ amountCents }) => amountCents > 0));
  const namesAgree = nameCheck(accounts);

  const surestFirst = [
    (a: LedgerRow, b: LedgerRow) => isKnown(a) && isKnown(b),
    (a: LedgerRow, b: LedgerRow) =>
      mayBeOwn(a) && mayBeOwn(b) && (isPorted(a) || isPorted(b) || namesAgree(a, b)),
    savingsCheck(accounts),
  ];
  for (const agrees of surestFirst) {
    const accepts = (a: LedgerRow, b: LedgerRow) =>
      a.accountId !== b.accountId &&
      (a.status === 'scheduled') === (b.status === 'scheduled') &&
      agrees(a, b);
    for (const [out, into] of pairOff(sent, received, { ...legRule, accepts })) {
      verdicts.set(out, { role: 'own-transfer', pairedRowId: into.id });
      verdicts.set(into, { role: 'own-transfer', pairedRowId: out.id });
    }
  }
  for (const leg of [...sent, ...received]) if (isSurelyOwn(leg)) verdicts.set(leg, { role: 'own-transfer' });
  findRepeatedSalaries(accountRows, verdicts);
}
