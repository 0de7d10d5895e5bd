import type { Month } from '@pfa/core/calendar';
import type { BudgetSuggestion } from '@pfa/core/contracts/budgets';
import type { Selection } from '@pfa/core/contracts/selection';
import type { Transaction } from '@pfa/core/contracts/transactions';
import type { PropsWithChildren } from 'react';
import { EditQueueProvider } from '../contexts/EditQueueContext';
import { useBankDataUpkeep } from '../hooks/useBankDataUpkeep';
import { Overview } from '../screens/home/Overview';
import { onDemand } from './onDemand';

/** Another screen asks Budget to show a month, perhaps with limits filled in but not saved. */
export interface BudgetRequest {
  month: Month;
  lines?: BudgetSuggestion['lines'];
}

export type MoneyTabs = {
  Home: undefined;
  Transactions: undefined;
  Chat: undefined;
  Budget: { request?: BudgetRequest } | undefined;
};

export type MoneyRoutes = {
  Balances: undefined;
  Projection: undefined;
  Cards: undefined;
  /** The whole row, so that it opens offline. */
  TransactionDetail: { row: Transaction };
  Rules: undefined;
  FigureRows: { title: string; selection: Selection };
};

const chunk = () => import('./laterScreens');

export const moneyTabs = {
  Home: Overview,
  Transactions: onDemand(async () => (await chunk()).History),
  Chat: onDemand(async () => (await chunk()).Conversation),
  Budget: onDemand(async () => (await chunk()).MonthlyLimits),
};

export const moneyScreens = {
  Balances: onDemand(async () => (await chunk()).AccountBalances),
  Projection: onDemand(async () => (await chunk()).Workings),
  Cards: onDemand(async () => (await chunk()).CardBills),
  TransactionDetail: onDemand(async () => (await chunk()).RowEditor),
  Rules: onDemand(async () => (await chunk()).CategoryRules),
  FigureRows: onDemand(async () => (await chunk()).FigureRows),
};

/** Web addresses of the screens that can open without parameters. */
export const moneyPaths = { Balances: 'saldo', Projection: 'projecao', Cards: 'cartoes', Rules: 'regras' };

function Upkeep() {
  useBankDataUpkeep();
  return null;
}

/** Wraps every signed-in screen, inside the user's cache. */
export const MoneyProviders = ({ children }: PropsWithChildren) => (
  <EditQueueProvider>
    <Upkeep />
    {children}
  </EditQueueProvider>
);
