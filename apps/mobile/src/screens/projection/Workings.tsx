import type { Day } from '@pfa/core/calendar';
import type { Projection } from '@pfa/core/contracts/projection';
import { useQuery } from '@tanstack/react-query';
import { DetailHeader, QueryView, Screen } from '../../components/common';
import { useBankSync } from '../../hooks/useBankSync';
import { projectionQuery } from '../../services/projection';
import { ConnectFirst } from '../home/ConnectFirst';
import { MonthEndCard } from '../home/MonthEndCard';
import { ChoicesCard } from './ChoicesCard';
import { FreeToSpendCard, LikelyCard, NextMonthCard } from './Outlooks';
import { LeftOutCard, SumCard } from './SumCard';

function Sections({ projection, asOf }: { projection: Projection; asOf: Day }) {
  return (
    <>
      <MonthEndCard projection={projection} />
      <SumCard projection={projection} asOf={asOf} />
      <ChoicesCard choices={projection.choices} />
      <LeftOutCard
        title="Não caiu"
        text="Estas receitas atrasaram mais de cinco dias úteis, por isso saíram da estimativa."
        lines={projection.missedIncome}
      />
      <LeftOutCard
        title="Valores que variam"
        text="Aparecem todo mês, mas mudam demais de valor. Só entram na estimativa se você incluir."
        lines={projection.variableBills}
      />
      <LikelyCard likely={projection.likely} />
      <FreeToSpendCard projection={projection} />
      <NextMonthCard {...projection.nextMonth} />
    </>
  );
}

/** "Como calculamos": where each centavo of the month-end estimate comes from. */
export function Workings() {
  return (
    <Screen header={<DetailHeader title="Como calculamos" />} onRefresh={useBankSync()}>
      <QueryView query={useQuery(projectionQuery)}>
        {({ projection, today }) =>
          projection ? (
            <Sections projection={projection} asOf={today} />
          ) : (
            <ConnectFirst
              icon="trending-up"
              title="Ainda sem estimativa"
              text="A estimativa parte do saldo de hoje. Conecte uma conta corrente ou poupança."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
