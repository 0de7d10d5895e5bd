import { formatDay, type Day } from '@pfa/core/calendar';
import type { BillSummary, Card as CardData } from '@pfa/core/contracts/cards';
import { formatMoney } from '@pfa/core/money';
import { useState } from 'react';
import { LimitGauge } from '../../components/charts/LimitGauge';
import { AppText, Button, Card, Column, Inset, Money, Note, Row, RuledRows } from '../../components/common';
import { useCalendar } from '../../hooks/useCalendar';
import { BillRow, LatestLines } from './BillRows';
import { NO_OPEN_BILL, openBillTitle } from './billWords';
import { CardIdentity } from './CardIdentity';

function DateColumn({ label, day }: { label: string; day: Day | null }) {
  const { today } = useCalendar();
  return (
    <Column grow gap="none">
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText weight="medium">{day ? formatDay(day, today) : 'Não informado'}</AppText>
    </Column>
  );
}

function OpenBill({ bill }: { bill: BillSummary }) {
  return (
    <Inset>
      <Column gap="none">
        <AppText variant="caption" color="muted">
          {openBillTitle(bill)}
        </AppText>
        <Money cents={bill.totalCents} variant="amount" color="text" />
      </Column>
      <Row>
        <DateColumn label="Fechamento" day={bill.closingDate} />
        <DateColumn label="Vencimento" day={bill.dueDate} />
      </Row>
    </Inset>
  );
}

export function CreditAccount({ card }: { card: CardData }) {
  const [showsOthers, setShowsOthers] = useState(false);
  const { name, openBill, unpaidBill, usedCents, creditLimitCents } = card;
  const others = [
    ...[...card.futureBills].reverse(),
    ...card.closedBills.filter(({ id }) => id !== unpaidBill?.id),
  ];
  const hasLimit = usedCents !== null && creditLimitCents !== null;

  return (
    <Card role="group" aria-label={name}>
      <CardIdentity card={card} />
      {card.problem && <Note tone="caution">{card.problem}</Note>}
      {unpaidBill && <BillRow bill={unpaidBill} cardName={name} />}
      {openBill ? <OpenBill bill={openBill} /> : <Note tone="info">{NO_OPEN_BILL}</Note>}
      <LimitGauge
        name={name}
        percent={card.usedPercent}
        detail={hasLimit ? `${formatMoney(usedCents)} de ${formatMoney(creditLimitCents)}` : undefined}
      />
      {openBill?.id && <LatestLines billId={openBill.id} title={`${name}: fatura aberta`} />}
      {showsOthers && (
        <RuledRows>
          {others.map((bill) => (
            <BillRow key={bill.id ?? bill.dueDate} bill={bill} cardName={name} />
          ))}
        </RuledRows>
      )}
      {others.length > 0 && (
        <Button
          label={showsOthers ? 'Ocultar outras faturas' : 'Outras faturas'}
          icon={showsOthers ? 'chevron-up' : 'chevron-down'}
          variant="text"
          small
          onPress={() => setShowsOthers(!showsOthers)}
        />
      )}
    </Card>
  );
}
