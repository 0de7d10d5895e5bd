import { addDays, addMonths, dayInMonth, daysOf, type Day } from '@pfa/core/calendar';
import { sumCents, type Cents } from '@pfa/core/money';
import {
  accountItem,
  balanceItem,
  billItem,
  cardItem,
  cardLineItem,
  limitItem,
  rowItem,
  type InstitutionSetup,
} from '@pfa/stand-in-bank';

// An invented person on 18 June 2026, with history since February.

interface Line {
  day: Day;
  description: string;
  cents: Cents;
  type?: string;
}

const TODAY = '2026-06-18';
const MONTHS = ['2026-02', '2026-03', '2026-04', '2026-05', '2026-06'];
const CLOSING_DAY = 3;
const DUE_DAY = 10;

const monthly = (day: number, description: string, cents: Cents, type?: string): Line[] =>
  MONTHS.map((month) => ({ day: dayInMonth(month, day), description, cents, type })).filter(
    (line) => line.day <= TODAY,
  );

/** Every `step` days, at amounts that never repeat. */
const often = (step: number, description: string, cents: Cents): Line[] =>
  daysOf({ from: '2026-02-04', to: TODAY }).flatMap((day, index) =>
    index % step === 0 ? { day, description, cents: cents - ((index * 7919) % 4000) } : [],
  );

const CARD_LINES = [
  ...often(4, 'IFOOD*CANTINA', -3000),
  ...often(5, 'UBER *TRIP', -1200),
  ...often(11, 'DROGASIL 123', -2500),
  ...monthly(12, 'NETFLIX.COM', -5590),
  { day: '2026-06-14', description: 'MAGAZINE LUIZA', cents: -120_000 },
];

const billMonthOf = ({ day }: Line) => addMonths(day.slice(0, 7), Number(day.slice(8)) < CLOSING_DAY ? 0 : 1);

const BILLS = MONTHS.slice(1).map((month) => ({
  id: month,
  closingDate: dayInMonth(month, CLOSING_DAY),
  dueDate: dayInMonth(month, DUE_DAY),
  paidOn: addDays(dayInMonth(month, DUE_DAY), -1),
  totalCents: -sumCents(CARD_LINES, (line) => (billMonthOf(line) === month ? line.cents : 0)),
}));

const CHECKING_ROWS = [
  ...monthly(5, 'SALARIO ACME LTDA', 600_000, 'FOLHA_PAGAMENTO'),
  ...monthly(8, 'ALUGUEL IMOBILIARIA SOL', -180_000, 'BOLETO'),
  ...monthly(25, 'CONDOMINIO ED FLORES', -50_000, 'BOLETO'),
  ...often(6, 'SUPERMERCADO BOM PRECO', -9000),
  ...often(13, 'BAR DO ZECA', -4000),
  ...BILLS.map(({ paidOn, totalCents }) => ({
    day: paidOn,
    description: 'PAGAMENTO FATURA CARTAO',
    cents: -totalCents,
  })),
];

export const HOUSEHOLD: InstitutionSetup = {
  id: 'aurora',
  name: 'Banco Aurora',
  accounts: [
    {
      account: accountItem({ id: 'checking' }),
      balance: balanceItem(300_000),
      transactions: CHECKING_ROWS.map(rowItem),
    },
    {
      account: accountItem({ id: 'savings', type: 'savings' }),
      balance: balanceItem(150_000),
      transactions: [],
    },
  ],
  cards: [
    {
      account: cardItem({ id: 'gold', name: 'Aurora Gold' }),
      limits: [limitItem({ limitCents: 500_000, usedCents: 125_000 })],
      bills: BILLS.map(billItem),
      transactions: CARD_LINES.map((line) =>
        cardLineItem({
          ...line,
          forecastMonth: billMonthOf(line),
          billId: BILLS.find(({ id }) => id === billMonthOf(line))?.id,
        }),
      ),
    },
  ],
};
