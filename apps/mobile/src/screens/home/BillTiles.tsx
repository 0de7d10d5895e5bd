import type { BillSummary, CardTile } from '@pfa/core/contracts/cards';
import { LimitGauge } from '../../components/charts/LimitGauge';
import { AppText, Card, Column, Icon, Money, Row, SectionHeading } from '../../components/common';
import { useCalendar } from '../../hooks/useCalendar';
import { useAppNavigation } from '../../navigation/routes';
import { describeDue, NO_OPEN_BILL, openBillTitle } from '../cards/billWords';
import { CardIdentity } from '../cards/CardIdentity';

function TileBill({ bill }: { bill: BillSummary }) {
  const { today } = useCalendar();
  const isOpen = bill.status === 'open';
  const isOverdue = !!bill.dueDate && bill.dueDate < today;
  return (
    <Column gap="none" style={{ flexGrow: 1 }}>
      <AppText variant="caption" color="muted">
        {isOpen ? openBillTitle(bill) : 'Fatura a pagar'}
      </AppText>
      <Money cents={isOpen ? bill.totalCents : bill.remainingCents} variant="section" color="text" />
      <AppText
        variant="caption"
        weight="medium"
        color={isOverdue ? 'negative' : isOpen ? 'muted' : 'caution'}
      >
        {describeDue(bill, today)}
      </AppText>
    </Column>
  );
}

export function BillTiles({ cards }: { cards: CardTile[] }) {
  const navigation = useAppNavigation();
  if (cards.length === 0) return null;

  return (
    <>
      <SectionHeading title="Faturas" />
      {cards.map((card) => (
        <Card key={card.id} onPress={() => navigation.navigate('Cards')}>
          <CardIdentity card={card}>
            <Icon name="chevron-forward" />
          </CardIdentity>
          <Row wrap gap="ms">
            {card.unpaidBill && <TileBill bill={card.unpaidBill} />}
            {card.openBill && <TileBill bill={card.openBill} />}
          </Row>
          {!card.openBill && (
            <AppText variant="caption" color="muted">
              {NO_OPEN_BILL}
            </AppText>
          )}
          <LimitGauge name={card.name} percent={card.usedPercent} />
        </Card>
      ))}
    </>
  );
}
