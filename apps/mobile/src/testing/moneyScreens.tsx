import { buildBudget } from '@pfa/core/budget';
import { daysOf, periodOfMonth } from '@pfa/core/calendar';
import type { Home } from '@pfa/core/contracts/home';
import type { ProjectionPoint } from '@pfa/core/contracts/projection';
import type { ComponentType } from 'react';
import { MoneyProviders } from '../navigation/moneyRoutes';
import { renderSignedIn } from './renderSignedIn';

export const TODAY = '2026-06-18';
const RENT_DAY = '2026-06-25';

export const JUNE_POINTS: ProjectionPoint[] = daysOf(periodOfMonth('2026-06')).map((day) => ({
  day,
  cents: day < RENT_DAY ? 380_770 : -19_230,
  projected: day >= TODAY,
  events: day === RENT_DAY ? [{ label: 'Aluguel', cents: -400_000 }] : [],
}));

export const homeWith = (change: Partial<Home> = {}): Home => ({
  today: TODAY,
  month: '2026-06',
  linked: true,
  balanceCents: 380_770,
  accounts: [],
  syncedAt: new Date().toISOString(),
  stale: false,
  syncing: false,
  notices: [],
  projection: { cents: -19_230, monthEnd: '2026-06-30', points: JUNE_POINTS, warning: null, caveats: [] },
  cards: [],
  budget: null,
  spentCents: 41_230,
  incomeCents: 650_000,
  ...change,
});

export const juneBudget = (limitCents: number) =>
  buildBudget('2026-06', [{ categoryId: 'restaurantes', limitCents }], new Map([['restaurantes', 41_230]]));

/** What the app asks for whichever screen is open. */
export const backgroundRoutes = () => ({
  'GET /meta': { data: { demo: null } },
  'GET /home': { data: homeWith() },
  'GET /accounts': { data: { accounts: [] } },
  'GET /cards': { data: { cards: [] } },
  'GET /projection': { data: { today: TODAY, projection: null } },
  'GET /budgets/2026-06': { data: juneBudget(50_000) },
  'GET /transactions': { data: { transactions: [], nextCursor: null } },
});

export const renderMoneyScreen = (Screen: ComponentType) =>
  renderSignedIn(() => (
    <MoneyProviders>
      <Screen />
    </MoneyProviders>
  ));
