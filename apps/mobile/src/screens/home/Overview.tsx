import type { Home } from '@pfa/core/contracts/home';
import { useQuery } from '@tanstack/react-query';
import { Button, Card, QueryView, Screen } from '../../components/common';
import { useSession } from '../../contexts/SessionContext';
import { useBankSync } from '../../hooks/useBankSync';
import { useCalendar } from '../../hooks/useCalendar';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/routes';
import { homeQuery } from '../../services/home';
import { BillTiles } from './BillTiles';
import { BudgetTile } from './BudgetTile';
import { ConnectFirst } from './ConnectFirst';
import { Greeting } from './Greeting';
import { MonthEndCard } from './MonthEndCard';
import { Notices } from './Notices';
import { ReadOnlySeal } from './ReadOnlySeal';
import { Shortcuts } from './Shortcuts';
import { TodayCard } from './TodayCard';

function FirstSteps() {
  const { navigate } = useAppNavigation();
  return (
    <Card raised>
      <ConnectFirst
        icon="link"
        title="Conecte sua primeira conta"
        text="Veja seu saldo de hoje e quanto deve sobrar no fim do mês. A autorização é feita no seu banco, e sua senha não passa por aqui."
      >
        <ReadOnlySeal navigate={navigate} />
      </ConnectFirst>
    </Card>
  );
}

function Figures({ home }: { home: Home }) {
  const { navigate } = useAppNavigation();
  const { today } = useCalendar();
  const isOnline = useIsOnline();
  return (
    <>
      <TodayCard home={home} today={today} isOnline={isOnline} navigate={navigate} />
      <Notices home={home} />
      <Shortcuts />
      {home.projection && (
        <MonthEndCard projection={home.projection}>
          <Button
            label="Como calculamos"
            variant="tinted"
            icon="calculator"
            small
            onPress={() => navigate('Projection')}
          />
        </MonthEndCard>
      )}
      <BillTiles cards={home.cards} />
      <BudgetTile home={home} />
    </>
  );
}

export function Overview() {
  const { user } = useSession();
  const { today } = useCalendar();
  const query = useQuery(homeQuery);

  return (
    <Screen band={<Greeting user={user} today={today} />} onRefresh={useBankSync()}>
      {query.data ? (
        <QueryView query={query}>
          {(home) => (home.linked ? <Figures home={home} /> : <FirstSteps />)}
        </QueryView>
      ) : (
        <Card raised>
          <QueryView query={query}>{() => null}</QueryView>
        </Card>
      )}
    </Screen>
  );
}
