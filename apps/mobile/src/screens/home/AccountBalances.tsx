import { groupBy } from '@pfa/core/collections';
import type { Home, HomeAccount } from '@pfa/core/contracts/home';
import { useQuery } from '@tanstack/react-query';
import {
  AppText,
  Card,
  Column,
  DetailHeader,
  IconCircle,
  Money,
  QueryView,
  RuledRows,
  Screen,
} from '../../components/common';
import { AmountRow } from '../../components/lists/AmountRow';
import { useBankSync } from '../../hooks/useBankSync';
import { useCalendar } from '../../hooks/useCalendar';
import { homeQuery } from '../../services/home';
import { momentOf } from '../../utils/dates';
import { balanceTitle } from './balanceTitle';
import { Notices } from './Notices';

const TYPE_LOOK = {
  checking: { icon: 'wallet', tone: 'brand' },
  savings: { icon: 'leaf', tone: 'positive' },
} as const;

function AccountRow({
  account: { name, institutionName, type, balanceCents, syncedAt },
}: {
  account: HomeAccount;
}) {
  return (
    <AmountRow
      // The card above it names the bank.
      title={name.replace(` ${institutionName}`, '')}
      subtitle={
        balanceCents === null
          ? 'O banco não informou o saldo, que fica fora do total'
          : `Atualizado ${momentOf(syncedAt)}`
      }
      leading={<IconCircle {...TYPE_LOOK[type]} />}
      amount={<Money cents={balanceCents} variant="label" />}
    />
  );
}

function Breakdown({ home }: { home: Home }) {
  const { today } = useCalendar();
  const banks = groupBy(home.accounts, (account) => account.institutionName);
  return (
    <>
      <Card>
        <Column gap="xs">
          <AppText weight="medium" color="muted">
            {balanceTitle(home.today, today)}
          </AppText>
          <Money cents={home.balanceCents} variant="figure" />
          <AppText variant="caption" color="muted">
            Soma das contas correntes e poupanças. Limites, cartões e valores bloqueados ficam de fora.
          </AppText>
        </Column>
      </Card>
      <Notices home={home} />
      {[...banks].map(([bank, accounts]) => (
        <Card key={bank} title={bank} style={{ gap: 0, paddingBottom: 4 }}>
          <RuledRows>
            {accounts.map((account) => (
              <AccountRow key={account.id} account={account} />
            ))}
          </RuledRows>
        </Card>
      ))}
    </>
  );
}

export function AccountBalances() {
  return (
    <Screen header={<DetailHeader title="Saldo por conta" />} onRefresh={useBankSync()}>
      <QueryView query={useQuery(homeQuery)}>{(home) => <Breakdown home={home} />}</QueryView>
    </Screen>
  );
}
