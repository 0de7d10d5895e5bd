import { monthName, type Day } from '@pfa/core/calendar';
import type { Projection } from '@pfa/core/contracts/projection';
import { sumCents } from '@pfa/core/money';
import { presentCaveats } from '../facts/caveats.ts';
import type { Facts } from '../facts/index.ts';
import { dayWords, onDay, oneDay } from '../wording/periods.ts';
import { joinSaid, paragraphs, say, sentences, yesOrNo, type Said } from '../wording/say.ts';
import { NoData, type Tool } from './tool.ts';

export async function knownProjection(facts: Facts): Promise<Projection> {
  const { projection } = await facts.outlook();
  if (projection) return projection;
  const reasons = presentCaveats(facts, facts.accounts);
  throw new NoData(sentences('Não consigo estimar sem o saldo de uma conta conectada.', ...reasons));
}

/** Savings can keep the total positive while a checking account is overdrawn. */
const overdraft = ({ warning }: Projection, today: Day): string[] =>
  warning?.kind === 'account-below-zero'
    ? [`Atenção: pelo que está previsto, uma das suas contas fica negativa ${onDay(warning.day, today)}.`]
    : [];

export const projectionCaveats = (projection: Projection, facts: Facts): string[] => [
  ...overdraft(projection, facts.today),
  ...presentCaveats(facts, facts.accounts),
  ...projection.caveats,
];

function workings({ balanceCents, lines, monthEnd }: Projection, today: Day): Said {
  const period = { from: today, to: monthEnd };
  const coming = sumCents(lines, ({ cents }) => Math.max(cents, 0));
  const leaving = sumCents(lines, ({ cents }) => Math.max(-cents, 0));
  const steps = [
    say`o saldo de hoje, ${{ label: 'Saldo', cents: balanceCents, period: oneDay(today) }}`,
    coming > 0 && say`mais ${{ label: 'A receber', cents: coming, period }} a receber`,
    leaving > 0 && say`menos ${{ label: 'A pagar', cents: leaving, period }} em contas e faturas`,
  ];
  return say`É ${joinSaid(steps, ', ')}${lines.length === 0 && ', sem mais nada previsto'}.`;
}

function withDayToDay({ likely, monthEnd }: Projection): Said {
  if (!likely)
    return say`Os gastos do dia a dia não estão nessa conta, e ainda falta histórico para estimá-los.`;
  const figure = (label: string, cents: number) => ({ label, cents, period: oneDay(monthEnd) });
  return sentences(
    say`Contando também o dia a dia, o mais provável é fechar com ${figure('Saldo provável', likely.cents)},`,
    say`entre ${figure('Provável, mínimo', likely.lowCents)} e ${figure('Provável, máximo', likely.highCents)}.`,
  );
}

function monthEndOutlook(projection: Projection, today: Day): Said {
  const { cents, monthEnd, lowest } = projection;
  const headline = { label: 'Saldo estimado no fim do mês', cents, period: oneDay(monthEnd) };
  const dip = { label: 'Saldo mais baixo previsto', cents: lowest.cents, period: oneDay(lowest.day) };
  return paragraphs(
    sentences(
      say`A estimativa é fechar ${monthName(monthEnd)} no ${cents < 0 ? 'vermelho' : 'azul'}, com ${headline}.`,
      workings(projection, today),
    ),
    sentences(
      withDayToDay(projection),
      lowest.cents < cents && say`O ponto mais baixo deve ser ${onDay(lowest.day, today)}: ${dip}.`,
    ),
  );
}

function balanceOn(day: Day, projection: Projection, today: Day): Said {
  const cents = projection.points.find((point) => point.day === day)?.cents ?? null;
  if (cents === null) {
    const limit =
      day > today
        ? `Só estimo o saldo até ${dayWords(projection.monthEnd, today)}.`
        : 'Não tenho o saldo desse dia.';
    throw new NoData(limit, ['Quanto vou ter no fim do mês?']);
  }
  const period = oneDay(day);
  if (day < today) return say`Seu saldo ${onDay(day, today)} era de ${{ label: 'Saldo', cents, period }}.`;
  const estimate = { label: 'Saldo estimado', cents, period };
  return say`A estimativa é ter ${estimate} ${onDay(day, today)}, sem contar os gastos do dia a dia.`;
}

/** A plain "sim" or "não" only when the estimate, the likely range and the lowest point are on one side of zero. */
function whetherPositive(
  { cents, likely, lowest, warning }: Projection,
  asksPositive: boolean,
): string | null {
  const outcomes = [cents, lowest.cents, likely?.lowCents ?? cents, likely?.highCents ?? cents];
  if (outcomes.every((outcome) => outcome < 0)) return yesOrNo(!asksPositive);
  return likely && !warning && outcomes.every((outcome) => outcome > 0) ? yesOrNo(asksPositive) : null;
}

export const projection: Tool<'projection'> = async ({ day, framing }, facts) => {
  const known = await knownProjection(facts);
  return {
    said:
      day && day !== known.monthEnd
        ? balanceOn(day, known, facts.today)
        : sentences(
            framing && whetherPositive(known, framing === 'whether-positive'),
            monthEndOutlook(known, facts.today),
          ),
    caveats: projectionCaveats(known, facts),
    followUps: ['O que ainda falta pagar este mês?', 'Quanto ainda posso gastar?'],
  };
};
