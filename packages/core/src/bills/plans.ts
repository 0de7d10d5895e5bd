import { ascending, groupBy, minBy } from '../collections/index.ts';
import { inStableOrder } from '../ledger/classify/verdicts.ts';
import type { InstalmentPlan, LedgerRow } from '../ledger/types.ts';
import { sumCents, type Cents } from '../money/index.ts';
import { isInstalment, owedBy } from './lines.ts';

type Cycles = ReadonlyMap<LedgerRow, number>;

/** One purchase in instalments: the lines that the bank lists, in order. */
interface ListedPlan {
  lines: LedgerRow[];
  last: LedgerRow;
}

interface Instalment {
  cycle: number;
  cents: Cents;
  /** It is a line that has been put on a bill. */
  charged: boolean;
}

export interface Plan extends ListedPlan {
  /** Those after the last bill that the bank issued, listed or not. */
  instalments: Instalment[];
}

const numberOf = (line: LedgerRow) => line.instalmentNumber ?? 1;

/** No id groups instalments: they share a purchase day, or at least follow one another from bill to bill. */
function continues({ last }: ListedPlan, line: LedgerRow, cycles: Cycles): boolean {
  const steps = numberOf(line) - numberOf(last);
  if (steps <= 0 || Math.abs(line.amountCents - last.amountCents) * 10 > Math.abs(last.amountCents))
    return false;
  return (
    line.occurredAt === last.occurredAt || (cycles.get(line) ?? NaN) - (cycles.get(last) ?? NaN) === steps
  );
}

export function listedPlans(rows: LedgerRow[], cycles: Cycles = new Map()): ListedPlan[] {
  const instalments = inStableOrder(rows.filter((row) => isInstalment(row) && row.amountCents < 0));
  return [...groupBy(instalments, (line) => `${line.instalmentCount} ${line.merchant}`).values()].flatMap(
    (lines) => {
      const plans: ListedPlan[] = [];
      for (const line of lines.sort(ascending(numberOf))) {
        const plan = minBy(
          plans.filter((each) => continues(each, line, cycles)),
          ({ last }) =>
            Math.abs(last.amountCents - line.amountCents) - (last.occurredAt === line.occurredAt ? 1e12 : 0),
        );
        if (!plan) plans.push({ lines: [line], last: line });
        else plan.lines.push((plan.last = line));
      }
      return plans;
    },
  );
}

function instalmentsOf({ lines, last }: ListedPlan, cycles: Cycles, isCancelled: boolean): Instalment[] {
  const anchor = lines.findLast((line) => cycles.has(line));
  const firstToCome = lines.find(({ status }) => status === 'scheduled');
  // Instalments of unknown older bills tell nothing; with no other anchor, the first one still to come is next.
  const start = anchor
    ? (cycles.get(anchor) ?? 0) - numberOf(anchor)
    : firstToCome && 1 - numberOf(firstToCome);
  if (start === undefined) return [];

  const listed = lines.map((line) => ({
    cycle: cycles.get(line) ?? (line.status === 'scheduled' ? Math.max(1, start + numberOf(line)) : 0),
    cents: -line.amountCents,
    charged: line.status !== 'scheduled',
  }));
  // A plan that the last bill no longer holds was paid off or cancelled.
  const lastCycle = start + numberOf(last);
  const unlistedCount = isCancelled || lastCycle < 0 ? 0 : (last.instalmentCount ?? 0) - numberOf(last);
  const unlisted = Array.from({ length: Math.max(0, unlistedCount) }, (_, index) => ({
    cycle: lastCycle + index + 1,
    cents: -last.amountCents,
    charged: false,
  }));
  return [...listed, ...unlisted].filter(({ cycle }) => cycle > 0);
}

export function plansOf(rows: LedgerRow[], cycles: Cycles): Plan[] {
  const refunds = groupBy(
    rows.filter(({ role }) => role === 'refund'),
    (row) => row.pairedRowId,
  );
  return listedPlans(rows, cycles).map((plan) => {
    const refundedCents = -owedBy(plan.lines.flatMap(({ id }) => refunds.get(id) ?? []));
    // A bank that credits the whole price goes on charging; one that credits only what it charged has stopped.
    const isCancelled = refundedCents === owedBy(plan.lines);
    return { ...plan, instalments: instalmentsOf(plan, cycles, isCancelled) };
  });
}

/** The plans that reach the open bill, largest debt first. */
export function runningPlans(plans: Plan[], openCycle: number): InstalmentPlan[] {
  return plans
    .map(({ lines, last, instalments }) => {
      const remaining = instalments.filter(({ cycle }) => cycle >= openCycle);
      return {
        merchant: last.merchant,
        description: (lines.findLast(({ status }) => status !== 'scheduled') ?? last).description,
        instalmentCents: -last.amountCents,
        count: last.instalmentCount ?? lines.length,
        remainingCount: remaining.length,
        remainingCents: sumCents(remaining, ({ cents }) => cents),
        rowIds: lines.map(({ id }) => id),
      };
    })
    .filter(({ remainingCount }) => remainingCount > 0)
    .sort(ascending(({ remainingCents }) => -remainingCents));
}
