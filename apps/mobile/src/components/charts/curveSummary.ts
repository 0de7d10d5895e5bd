import { dayOfMonth, monthName, type Day } from '@pfa/core/calendar';
import { minBy } from '@pfa/core/collections';
import type { ProjectionPoint } from '@pfa/core/contracts/projection';
import { formatMoney } from '@pfa/core/money';
import { joinList } from '@pfa/core/text';

/** The chart in words. */
export function describeCurve(points: ProjectionPoint[]): string {
  const known = points.flatMap(({ cents, ...point }) => (cents === null ? [] : [{ ...point, cents }]));
  const lowest = minBy(
    known.filter((point) => point.projected),
    (point) => point.cents,
  );
  const mention = (verb: string, point?: { day: Day; cents: number }) =>
    point
      ? [`${verb} ${formatMoney(point.cents)} em ${dayOfMonth(point.day)} de ${monthName(point.day)}`]
      : [];

  return `Gráfico do saldo diário: ${joinList([
    ...mention('começa com', known[0]),
    ...mention('tem o menor saldo previsto de', lowest),
    ...mention('termina com', known.at(-1)),
  ])}.`;
}
