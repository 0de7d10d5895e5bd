import { dayInMonth, daysInMonth, type Day, type Month } from '@pfa/core/calendar';
import type { Cents } from '@pfa/core/money';
import { seeded } from './random.ts';

/** A kind of everyday spending. */
interface Habit {
  merchants: [string, ...string[]];
  mcc: number;
  reais: [low: number, high: number];
}

const HABITS = {
  market: {
    merchants: ['SUPERMERCADO PAO DE ACUCAR', 'CARREFOUR HIPER', 'ASSAI ATACADISTA', 'HORTIFRUTI BOA SAFRA'],
    mcc: 5411,
    reais: [70, 260],
  },
  bakery: { merchants: ['PADARIA PAO DOURADO', 'MP*PADARIADOBAIRRO'], mcc: 5462, reais: [9, 32] },
  restaurant: {
    merchants: ['RESTAURANTE SABOR CASEIRO', 'PIZZARIA FORNO VELHO', 'CHURRASCARIA BRASA VIVA', 'MCDONALDS'],
    mcc: 5812,
    reais: [32, 78],
  },
  delivery: {
    merchants: ['IFOOD*CANTINA DA NONNA', 'IFOOD*SUSHI NAMI', 'IFD*BURGER DO ZE'],
    mcc: 5814,
    reais: [34, 72],
  },
  ride: { merchants: ['UBER *TRIP', '99APP *99POP'], mcc: 4121, reais: [12, 38] },
  pharmacy: { merchants: ['DROGASIL 1284', 'DROGARIA SAO PAULO'], mcc: 5912, reais: [19, 74] },
  shopping: {
    merchants: ['MERCADOLIVRE*LOJA', 'AMAZON MARKETPLACE', 'LOJAS RENNER'],
    mcc: 5399,
    reais: [45, 190],
  },
  outing: { merchants: ['CINEMARK', 'INGRESSO.COM', 'SYMPLA*SHOW'], mcc: 7832, reais: [38, 95] },
  fuel: { merchants: ['POSTO IPIRANGA', 'AUTO POSTO SHELL'], mcc: 5541, reais: [90, 170] },
} satisfies Record<string, Habit>;

/** How many times a month each habit comes up. */
export type Routine = Partial<Record<keyof typeof HABITS, number>>;

export interface Spending {
  id: string;
  day: Day;
  time: string;
  cents: Cents;
  description: string;
  mcc: number;
}

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** A month's purchases, spread over it, from a seed that also prefixes their ids. */
export function spendingIn(month: Month, seed: string, routine: Routine): Spending[] {
  const random = seeded(`${seed} ${month}`);
  const days = daysInMonth(month);
  return Object.entries(routine).flatMap(([name, times]) => {
    const { merchants, mcc, reais }: Habit = HABITS[name as keyof Routine];
    return Array.from({ length: times }, (_, turn) => ({
      id: `${seed}-${month}-${name}-${turn}`,
      day: dayInMonth(month, 1 + Math.floor((turn * days + random.between(0, days - 1)) / times)),
      time: `${twoDigits(random.between(8, 22))}:${twoDigits(random.between(0, 59))}`,
      cents: -random.between(reais[0] * 100, reais[1] * 100),
      description: random.pick(merchants),
      mcc,
    }));
  });
}
