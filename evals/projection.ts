import type { Day } from '@pfa/core/calendar';
import { ledgerOfStatement, type StatementRow } from '@pfa/core/ledger';
import type { Cents } from '@pfa/core/money';
import { analyse } from '@pfa/core/projection';
import { isBankHoliday } from '../apps/server/src/bankHolidays.ts';

interface Forecast {
  id: string;
  today: Day;
  balanceCents: Cents;
  transactions: StatementRow[];
}

/** With too little history Home has only the headline, so that stands for the likely figure and its range. */
export function projectionEval({ id, today, balanceCents, transactions }: Forecast) {
  const ledger = ledgerOfStatement(transactions, { today, balanceCents });
  const { projection } = analyse(ledger, [], { today, isHoliday: isBankHoliday }).outlook;
  const projectionCents = projection?.cents ?? balanceCents;
  const likely = projection?.likely;
  return {
    id,
    projectionCents,
    likelyCents: likely?.cents ?? projectionCents,
    lowCents: likely?.lowCents ?? projectionCents,
    highCents: likely?.highCents ?? projectionCents,
  };
}
