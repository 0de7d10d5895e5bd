import type { Month } from '@pfa/core/calendar';
import type { CategoryId } from '@pfa/core/categories';
import type { Selection } from '@pfa/core/contracts/selection';
import type { Cents } from '@pfa/core/money';
import type { PropsWithChildren } from 'react';
import { EmptyView, ListHeader, Screen } from '../components/common';

export type MoneyTabs = {
  Home: undefined;
  Transactions: undefined;
  Chat: undefined;
  Budget: { month: Month; proposedLimits: Partial<Record<CategoryId, Cents>> } | undefined;
};

export type MoneyRoutes = {
  Balances: undefined;
  Projection: undefined;
  Cards: undefined;
  TransactionDetail: { id: string };
  Rules: undefined;
  FigureRows: { title: string; selection: Selection };
};

const pending = (title: string) =>
  function PendingScreen() {
    return (
      <Screen header={<ListHeader title={title} />}>
        <EmptyView icon="construct" title={title} />
      </Screen>
    );
  };

export const moneyTabs = {
  Home: pending('Início'),
  Transactions: pending('Transações'),
  Chat: pending('Chat'),
  Budget: pending('Orçamento'),
};

export const moneyScreens = {
  Balances: pending('Saldo por conta'),
  Projection: pending('Como calculamos'),
  Cards: pending('Cartões'),
  TransactionDetail: pending('Detalhes'),
  Rules: pending('Regras'),
  FigureRows: pending('Transações'),
};

/** Web addresses of the screens that can open without parameters. */
export const moneyPaths = { Balances: 'saldo', Projection: 'projecao', Cards: 'cartoes', Rules: 'regras' };

/** Wraps every signed-in screen, inside the user's cache. */
export const MoneyProviders = ({ children }: PropsWithChildren) => children;
