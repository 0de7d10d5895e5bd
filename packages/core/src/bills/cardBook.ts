import type { Day } from '../calendar/index.ts';
import { groupBy } from '../collections/index.ts';
import type { LedgerRow } from '../ledger/types.ts';
import { sumCents, type Cents } from '../money/index.ts';
import { cycleCalendar, placeLines, type CycleCalendar } from './cycles.ts';
import type { CardHistory } from './history.ts';
import { pairPayments, paymentOf, type CardPayment } from './payments.ts';
import { plansOf, type Plan } from './plans.ts';

/** A card's history laid out by cycle, as of one day. */
export interface CardBook extends CardHistory {
  calendar: CycleCalendar | null;
  openCycle: number;
  /** The cycles after the last issued bill that hold a line or an instalment, in order. */
  busyCycles: number[];
  plans: Plan[];
  chargedIn: (cycle: number) => LedgerRow[];
  /** Instalments that belong to a cycle and that the bank has not put on it yet. */
  toComeIn: (cycle: number) => Cents;
}

/** The card's payments, and those that have left an account but that the card does not show yet. */
function allPayments(card: CardHistory, accountLegs: LedgerRow[]): CardPayment[] {
  const unshown = new Set(accountLegs.filter(({ status }) => status !== 'scheduled').map(paymentOf));
  pairPayments(unshown, new Set(card.payments));
  return [...card.payments, ...unshown];
}

export function cardBook(card: CardHistory, accountLegs: LedgerRow[], today: Day): CardBook {
  const calendar = cycleCalendar(card.closed);
  const cycles = placeLines(card, calendar);
  const plans = plansOf(card.rows, cycles);
  const charged = groupBy(
    [...cycles.keys()].filter(({ status }) => status !== 'scheduled'),
    (line) => cycles.get(line) ?? 0,
  );
  const toCome = groupBy(
    plans.flatMap(({ instalments }) => instalments.filter((instalment) => !instalment.charged)),
    ({ cycle }) => cycle,
  );
  return {
    ...card,
    payments: allPayments(card, accountLegs),
    calendar,
    openCycle: Math.max(1, calendar?.cycleOn(today) ?? 1),
    busyCycles: [...new Set([...charged.keys(), ...toCome.keys()])]
      .filter((cycle) => cycle > 0)
      .sort((a, b) => a - b),
    plans,
    chargedIn: (cycle) => charged.get(cycle) ?? [],
    toComeIn: (cycle) => sumCents(toCome.get(cycle) ?? [], ({ cents }) => cents),
  };
}
