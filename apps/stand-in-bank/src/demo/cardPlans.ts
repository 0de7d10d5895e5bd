import { dayInMonth, monthNumber, type Month } from '@pfa/core/calendar';
import { divideRounded, type Cents } from '@pfa/core/money';
import type { CardPlan, Purchase } from './card.ts';
import { spendingIn } from './habits.ts';
import { seeded } from './random.ts';

const charge = (month: Month, day: number, description: string, cents: Cents, mcc: number): Purchase => ({
  day: dayInMonth(month, day),
  time: '10:00',
  cents: -cents,
  description,
  mcc,
});

/** Only in the months whose number leaves this remainder. */
const every = (months: number, remainder: number, month: Month, ...purchases: Purchase[]) =>
  monthNumber(month) % months === remainder ? purchases : [];

function foreignPurchase(month: Month): Purchase[] {
  const dollars = 1999;
  const cents = divideRounded(dollars * seeded(`dollar ${month}`).between(520, 590), 100);
  return [
    { ...charge(month, 14, 'STEAMGAMES.COM', cents, 5816), foreign: { cents: dollars, currency: 'USD' } },
    { ...charge(month, 14, 'IOF COMPRA INTERNACIONAL', divideRounded(cents * 35, 1000), 0), type: 'OUTROS' },
  ];
}

function returnedPurchase(month: Month): Purchase[] {
  const purchase = charge(month, 16, 'NETSHOES', 18990, 5661);
  const refund = {
    day: dayInMonth(month, 24),
    cents: 18990,
    description: 'ESTORNO NETSHOES',
    type: 'ESTORNO',
  };
  return [purchase, refund];
}

/** Its bills are kept small, so that what is owed never passes the limit in use. */
export const AURORA_CARD: CardPlan = {
  id: 'aurora-gold',
  name: 'Aurora Gold',
  brand: 'Banco Aurora',
  version: '2.4.0',
  closingDay: 3,
  dueDay: 10,
  limitCents: 500_000,
  fixedUsedCents: 125_000,
  purchasesIn: (month) => [
    ...spendingIn(month, 'aurora-gold', { restaurant: 3, delivery: 2, ride: 4, pharmacy: 1 }),
    charge(month, 4, 'SPOTIFY', 2390, 4899),
    charge(month, 15, 'NETFLIX.COM', 4490, 4899),
    ...every(3, 2, month, { ...charge(month, 19, 'LOJAS RENNER', 6990, 5651), instalments: 3 }),
    ...every(4, 0, month, ...foreignPurchase(month)),
    ...every(6, 4, month, ...returnedPurchase(month)),
  ],
};

export const IPE_CARD: CardPlan = {
  id: 'ipe-cartao',
  name: 'Ipê Amarelo',
  brand: 'Ipê Pagamentos',
  version: '2.4.0',
  closingDay: 18,
  dueDay: 25,
  limitCents: 700_000,
  listsFutureInstalments: true,
  purchasesIn: (month) => [
    ...spendingIn(month, 'ipe-cartao', { market: 1, delivery: 3, shopping: 1, outing: 2 }),
    charge(month, 9, 'AMAZON PRIME', 1990, 4899),
    charge(month, 22, 'GOOGLE ONE', 999, 4899),
    ...every(12, 9, month, { ...charge(month, 11, 'MAGAZINE LUIZA', 21990, 5732), instalments: 10 }),
    ...every(12, 5, month, { ...charge(month, 21, 'LATAM AIRLINES', 16450, 4511), instalments: 4 }),
  ],
};

export const LITORAL_CARD: CardPlan = {
  id: 'litoral-mare',
  name: 'Litoral Maré',
  brand: 'Banco Litoral',
  version: '2.3.1',
  closingDay: 8,
  dueDay: 15,
  limitCents: 250_000,
  purchasesIn: (month) => [
    ...spendingIn(month, 'litoral-mare', { fuel: 1, restaurant: 1 }),
    charge(month, 12, 'SMART FIT', 11990, 7997),
    ...every(6, 5, month, { ...charge(month, 17, 'DECATHLON', 7480, 5941), instalments: 4 }),
  ],
};
