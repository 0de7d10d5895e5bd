import { formatDay, formatRelativeDay, monthName } from '@pfa/core/calendar';
import type { Likely, Projection } from '@pfa/core/contracts/projection';
import { formatMoney } from '@pfa/core/money';
import { countOf } from '@pfa/core/text';
import { useState } from 'react';
import { RangeBar } from '../../components/charts/RangeBar';
import { AppText, Button, Money, Note, Row, RuledRows } from '../../components/common';
import { AmountRow } from '../../components/lists/AmountRow';
import { useCalendar } from '../../hooks/useCalendar';
import { Explained } from './Explained';
import { Lines } from './SumCard';

function Lead({ cents, unit }: { cents: number; unit: string }) {
  return (
    <Row wrap style={{ alignItems: 'baseline', rowGap: 0 }}>
      <Money cents={cents} variant="amount" />
      <AppText variant="label" color="muted">
        {unit}
      </AppText>
    </Row>
  );
}

export function LikelyCard({ likely }: { likely: Likely | null }) {
  const title = 'Com o dia a dia';
  if (!likely) {
    return (
      <Explained
        title={title}
        text="Ainda não há histórico suficiente para prever seus gastos do dia a dia."
      />
    );
  }
  // On the month's last day there is nothing left to foresee.
  if (likely.lowCents === likely.highCents && likely.dayToDayCents === 0) return null;
  const { dayToDayCents, months } = likely;
  const flow = `${dayToDayCents > 0 ? 'somar' : 'levar'} ${formatMoney(Math.abs(dayToDayCents))}`;
  return (
    <Explained
      title={title}
      text={`Com base em ${countOf(months, 'mês', 'meses')} do seu histórico, o dia a dia ainda deve ${flow} até o fim do mês.`}
    >
      <Lead cents={likely.cents} unit="de saldo provável" />
      <RangeBar {...likely} />
      <AppText variant="caption" color="muted">
        Em 8 de cada 10 meses, o saldo termina dentro dessa faixa.
      </AppText>
    </Explained>
  );
}

export function FreeToSpendCard({ projection: { freeToSpend, lowest } }: { projection: Projection }) {
  const { today } = useCalendar();
  const { totalCents, perDayCents, days, until, nextIncome } = freeToSpend;
  const end = formatRelativeDay(until, today);

  return (
    <Explained
      title="Livre para gastar"
      text={`O que sobra nas contas correntes até ${nextIncome ? 'a próxima receita' : 'o fim do mês'}, depois do que já está previsto.`}
    >
      {totalCents < 0 ? (
        <Note tone="caution">
          Nada livre: faltam {formatMoney(-totalCents)} para cobrir o que vence até {end}.
        </Note>
      ) : (
        <Lead cents={perDayCents} unit={days > 1 ? `por dia, até ${end}` : 'para hoje'} />
      )}
      <RuledRows>
        {totalCents >= 0 && days > 1 && (
          <AmountRow
            title={`Total para ${countOf(days, 'dia')}`}
            amount={<Money cents={totalCents} variant="label" />}
          />
        )}
        {nextIncome && (
          <AmountRow
            title={`Próxima receita (${formatDay(nextIncome.day, today)})`}
            amount={<Money cents={nextIncome.cents} variant="label" />}
          />
        )}
        <AmountRow
          title={`Menor saldo previsto (${formatRelativeDay(lowest.day, today)})`}
          amount={<Money cents={lowest.cents} variant="label" />}
        />
      </RuledRows>
    </Explained>
  );
}

export function NextMonthCard({ month, cents, lines }: Projection['nextMonth']) {
  const [isOpen, setOpen] = useState(false);
  const title = `Já comprometido em ${monthName(month)}`;
  if (lines.length === 0)
    return <Explained title={title} text="Nenhuma fatura, parcela ou conta fixa prevista até agora." />;

  return (
    <Explained title={title} text="Faturas, parcelas e contas fixas que já têm data.">
      <Lead cents={Math.abs(cents)} unit={`em ${countOf(lines.length, 'item', 'itens')}`} />
      {isOpen && <Lines lines={lines} />}
      <Button
        label={isOpen ? 'Ocultar itens' : 'Ver itens'}
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        variant="tinted"
        small
        onPress={() => setOpen(!isOpen)}
      />
    </Explained>
  );
}
