import { useQuery } from '@tanstack/react-query';
import { DetailHeader, QueryView, Screen } from '../../components/common';
import { useBankSync } from '../../hooks/useBankSync';
import { cardsQuery } from '../../services/cards';
import { ConnectFirst } from '../home/ConnectFirst';
import { CreditAccount } from './CreditAccount';

export function CardBills() {
  return (
    <Screen header={<DetailHeader title="Cartões" />} onRefresh={useBankSync()}>
      <QueryView query={useQuery(cardsQuery)}>
        {(cards) =>
          cards.length > 0 ? (
            cards.map((card) => <CreditAccount key={card.id} card={card} />)
          ) : (
            <ConnectFirst
              icon="card"
              title="Nenhum cartão conectado"
              text="Ao conectar um banco, marque “Cartões” para acompanhar faturas e limite."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
