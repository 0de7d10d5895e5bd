import { groupBy } from '../collections/index.ts';
import type { Ledger, LedgerRow } from '../ledger/index.ts';
import { sumCents } from '../money/index.ts';
import { foldText } from '../text/index.ts';

const SWEEP = /\b(apl|res)\w*\.? (\w+ )?aut|rende facil|invest ?facil|contamax/;

const readsAsSweep = (row: LedgerRow) => row.role === 'investment' && SWEEP.test(foldText(row.description));
const sizeOf = (rows: LedgerRow[]) => sumCents(rows, ({ amountCents }) => Math.abs(amountCents));

/** A sweep that is empty today shows no invested amount, but its money has come back: often, or most of it. */
function comesBackByItself(rows: LedgerRow[]): boolean {
  const back = rows.filter(({ amountCents }) => amountCents > 0);
  return back.length * 3 >= rows.length || sizeOf(back) * 3 >= sizeOf(rows);
}

/**
 * The rows that move automatically invested money, which is in the balance, so that they change nothing. The same
 * wording on any other account is an investment that leaves the balance.
 */
export function sweepsOf({ accounts, rows }: Ledger): Set<LedgerRow> {
  const byAccount = groupBy(rows.filter(readsAsSweep), ({ accountId }) => accountId);
  return new Set(
    accounts.flatMap(({ id, holdsInvested }) => {
      const moves = byAccount.get(id) ?? [];
      return holdsInvested || comesBackByItself(moves) ? moves : [];
    }),
  );
}
