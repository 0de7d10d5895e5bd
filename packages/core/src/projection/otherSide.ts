import { ascending } from '../collections/index.ts';
import type { LedgerAccount, LedgerRow } from '../ledger/index.ts';
import { nameWords } from '../ledger/wording.ts';

const routeOf = ({ accountId, amountCents, counterparty, description }: LedgerRow): string =>
  [accountId, Math.sign(amountCents), counterparty, ...nameWords(description)].join(' ');

/** Tells, for a move between two counted accounts, which one is on the other side. Null for any other row. */
export function otherSideFinder(
  counted: LedgerAccount[],
  rows: LedgerRow[],
): (row: LedgerRow) => string | null {
  const accounts = new Map(counted.map((account) => [account.id, account]));
  const legs = new Map(
    rows
      .filter(({ role, accountId }) => role === 'own-transfer' && accounts.has(accountId))
      .map((row) => [row.id, row]),
  );
  // The other side of a ported salary may be the salary itself.
  const sides = new Map(
    rows.flatMap(({ id, accountId, role }) =>
      (role === 'own-transfer' || role === 'income') && accounts.has(accountId) ? [[id, accountId]] : [],
    ),
  );
  const pairedSide = (row: LedgerRow) => sides.get(row.pairedRowId ?? '') ?? null;
  const inOrder = [...legs.values()].sort(ascending((row) => `${row.postedAt} ${pairedSide(row)}`));
  const routes = new Map(
    inOrder.filter(({ status }) => status !== 'scheduled').map((row) => [routeOf(row), pairedSide(row)]),
  );

  /** A scheduled move has no second leg yet: it goes where the last like it went, or to the savings that it names. */
  function expectedSide(row: LedgerRow): string | null {
    const mayBeOwn = row.role === 'own-transfer' || (row.counterparty === null && row.nature === 'transfer');
    if (!mayBeOwn || row.amountCents > 0) return null;
    const bank = accounts.get(row.accountId)?.institutionId;
    const savings = counted.find(
      ({ id, type, institutionId }) => type === 'savings' && institutionId === bank && id !== row.accountId,
    );
    if (savings && /poup/i.test(row.description)) return savings.id;
    const saysWhere = row.role === 'own-transfer' || nameWords(row.description).length > 0;
    return saysWhere ? (routes.get(routeOf(row)) ?? null) : null;
  }

  return (row) => {
    if (!accounts.has(row.accountId)) return null;
    return (
      (legs.has(row.id) ? pairedSide(row) : null) ?? (row.status === 'scheduled' ? expectedSide(row) : null)
    );
  };
}
