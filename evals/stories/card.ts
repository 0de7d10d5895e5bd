import { addDays, addMonths, dayInMonth, monthOf, type Day, type Month } from '@pfa/core/calendar';
import { sumCents } from '@pfa/core/money';
import { billItem, cardLineItem, limitItem, type OfficialItem } from '@pfa/stand-in-bank';
import { dayOf, isListed, type Line } from './lines.ts';

/** A line and the month in which its bill closes. */
interface Billed extends Line {
  cycle: Month;
  postDay: Day | null;
  instalment?: { number: number; count: number };
}

const isPayment = ({ type }: Line) => type === 'PAGAMENTO_FATURA';

/** Bills a card's lines as an issuer would. Settings: `closes`, `due`, `paid-until`, `closing-forecast`. */
export function issue(lines: Line[], settings: Line['notes'], today: Day, isOldApi: boolean) {
  const [closes, due] = [Number(settings.closes ?? 3), Number(settings.due ?? 10)];
  const closingOf = (cycle: Month) => dayInMonth(cycle, closes);
  const dueOf = (cycle: Month) => dayInMonth(addMonths(cycle, due > closes ? 0 : 1), due);
  const cycleOn = (day: Day) => addMonths(monthOf(day), day <= closingOf(monthOf(day)) ? 0 : 1);
  const billIdOf = (cycle: Month) => (closingOf(cycle) < today ? `bill-${cycle}` : undefined);

  function instalmentsOf(line: Line): Billed[] {
    const postDay = line.notes.posted ? dayOf(line.notes.posted) : line.day;
    const first = { ...line, postDay, cycle: line.notes.bill ?? cycleOn(postDay) };
    const count = Number(line.notes.times ?? 1);
    if (count === 1) return [first];
    return Array.from({ length: count }, (_, index) => {
      const cycle = addMonths(first.cycle, index);
      const day = index === 0 ? postDay : addDays(closingOf(addMonths(cycle, -1)), 1);
      const isPosted = 'at-closing' in line.notes && index > 0 ? closingOf(cycle) < today : day <= today;
      const instalment = { number: index + 1, count };
      const description = `${line.description} ${index + 1}/${count}`;
      return {
        ...line,
        id: `${line.id}-${index}`,
        description,
        cycle,
        postDay: isPosted ? day : null,
        instalment,
      };
    }).filter((each) => each.postDay !== null || 'listed' in line.notes);
  }

  const billed = lines.filter((line) => isListed(line, today)).flatMap(instalmentsOf);
  const bills: OfficialItem[] = [];
  let totalCents = 0;
  for (
    let cycle = billed.map((line) => line.cycle).sort()[0];
    cycle && billIdOf(cycle);
    cycle = addMonths(cycle, 1)
  ) {
    const [own, next, dueDate] = [cycle, addMonths(cycle, 1), dueOf(cycle)];
    totalCents -= sumCents(billed, (line) => (line.cycle === own ? line.cents : 0));
    if (totalCents > 0 && dueDate <= today && dueDate <= dayOf(settings['paid-until'] ?? '')) {
      const payment = { description: 'PAGAMENTO RECEBIDO', type: 'PAGAMENTO_FATURA', notes: {} };
      billed.push({
        ...payment,
        id: `pay-${own}`,
        day: dueDate,
        postDay: dueDate,
        cents: totalCents,
        cycle: next,
      });
    }
    let paidCents = 0;
    const payments = billed
      .filter((line) => isPayment(line) && line.cycle === next)
      .filter((line) => paidCents < totalCents && (paidCents += line.cents))
      .map(({ day, cents, notes }) => ({
        valueType:
          notes.as ?? (cents === totalCents ? 'VALOR_PAGAMENTO_FATURA_REALIZADO' : 'OUTRO_VALOR_PAGO_FATURA'),
        paymentDate: day,
        paymentMode: 'BOLETO_BANCARIO',
        amount: (cents / 100).toFixed(2),
        currency: 'BRL',
      }));
    const closingDate = isOldApi ? undefined : closingOf(own);
    bills.push({ ...billItem({ id: `bill-${own}`, closingDate, dueDate, totalCents }), payments });
  }

  const forecastOf = (cycle: Month) => ('closing-forecast' in settings ? cycle : monthOf(dueOf(cycle)));
  const transactions = billed
    .filter(({ notes }) => !('no-line' in notes))
    .map((line) => {
      const item = cardLineItem({
        ...line,
        time: line.notes.at,
        type: isOldApi && isPayment(line) ? 'PAGAMENTO' : line.type,
        billId: billIdOf(line.cycle),
        forecastMonth: isOldApi ? null : forecastOf(line.cycle),
      });
      return isOldApi ? { ...item, payeeMCC: undefined } : item;
    });
  return { bills, transactions, limits: [limitItem({ limitCents: 500_000, usedCents: 125_000 })] };
}
