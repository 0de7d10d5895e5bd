import { dayOfMonth, monthName, weekdayName } from '@pfa/core/calendar';
import type { Home } from '@pfa/core/contracts/home';
import { capitalise } from '@pfa/core/text';
import { useQuery } from '@tanstack/react-query';
import { BandHeader, Button, Card, QueryView, Screen } from '../../components/common';
import { useSession } from '../../contexts/SessionContext';
import { useBankSync } from '../../hooks/useBankSync';
import { useCalendar } from '../../hooks/useCalendar';
import { useAppNavigation } from '../../navigation/routes';
import { homeQuery } from '../../services/home';
import { BillTiles } from './BillTiles';
import { BudgetTile } from './BudgetTile';
import { ConnectFirst } from './ConnectFirst';
import { MonthEndCard } from './MonthEndCard';
import { Notices } from './Notices';
import { ReadOnlySeal } from './ReadOnlySeal';
import { Shortcuts } from './Shortcuts';
import { TodayCard } from './TodayCard';

function FirstSteps() {
  return (
    <Card raised>
      <ConnectFirst
        icon="link"
        title="Conecte sua primeira conta"
        text="Veja seu saldo de hoje e quanto deve sobrar no fim do mês. A autorização é feita no seu banco, e sua senha não passa por aqui."
      >
        <ReadOnlySeal />
      </ConnectFirst>
    </Card>
  );
}

function Figures({ home }: { home: Home }) {
  const navigation = useAppNavigation();
  return (
    <>
      <TodayCard home={home} />
      <Notices home={home} />
      <Shortcuts />
      {home.projection && (
        <MonthEndCard projection={home.projection}>
          <Button
            label="Como calculamos"
            variant="tinted"
            icon="calculator"
            small
            onPress={() => navigation.navigate('Projection')}
          />
        </MonthEndCard>
      )}
      <BillTiles cards={home.cards} />
      <BudgetTile home={home} />
    </>
  );
}

export function Overview() {
  const [firstName] = useSession().user.displayName.trim().split(/\s/);
  const { today } = useCalendar();
  const query = useQuery(homeQuery);
  const date = `${capitalise(weekdayName(today))}, ${dayOfMonth(today)}${dayOfMonth(today) === 1 ? 'º' : ''} de ${monthName(today)}`;

  return (
    <Screen band={<BandHeader title={`Olá, ${firstName}`} subtitle={date} />} onRefresh={useBankSync()}>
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
