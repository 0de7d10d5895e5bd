import type { Cents } from '@pfa/core/money';
import {
  accountItem,
  billItem,
  cardItem,
  cardLineItem,
  limitItem,
  type InstitutionSetup,
} from '@pfa/stand-in-bank';
import { bankWithStatement, type StatementRow } from '../../apps/server/src/testing/statement.ts';

// Every test happens on 18 June 2026.

/** R$ 4.500,00 in two accounts, R$ 500,00 of condominium still to pay, and the card Aurora Gold. */
export { HOUSEHOLD as AURORA } from '../../apps/server/src/testing/household.ts';

function bankNamed(name: string, ...setup: Parameters<typeof bankWithStatement>): InstitutionSetup {
  const bank = bankWithStatement(...setup);
  const account = accountItem({ id: 'checking', brand: name });
  return { ...bank, name, accounts: bank.accounts.map((held) => ({ ...held, account })) };
}

/** One checking account with R$ 1.000,00. */
export const solWith = (rows: StatementRow[]) => bankNamed('Banco Sol', 'sol', 100_000, rows);

/** R$ 412,30 in restaurants this month, among rows that must not count. */
export const SOL = solWith([
  ['2026-05-02', 'SUPERMERCADO BOM PRECO', -31_000],
  ['2026-05-20', 'RESTAURANTE DONA LUZIA', -9_900],
  ['2026-06-03', 'RESTAURANTE SABOR MINEIRO', -18_750],
  ['2026-06-09', 'PIZZARIA BELLA NAPOLI', -13_490],
  ['2026-06-11', 'SUPERMERCADO BOM PRECO', -25_000],
  ['2026-06-16', 'IFOOD*CANTINA', -8_990],
]);

const inPastMonths = (day: number, description: string, cents: Cents): StatementRow[] =>
  ['02', '03', '04', '05'].map((month) => [`2026-${month}-${day}`, description, cents]);

/** Its only closed bill is unpaid and falls due on 22 June. */
const cardOwing = (
  name: string,
  totalCents: Cents,
  description: string,
): InstitutionSetup['cards'][number] => ({
  account: cardItem({ id: 'card', name }),
  limits: [limitItem({ limitCents: totalCents * 4, usedCents: totalCents })],
  bills: [billItem({ id: 'june', closingDate: '2026-06-15', dueDate: '2026-06-22', totalCents })],
  transactions: [
    cardLineItem({
      day: '2026-06-02',
      description,
      cents: -totalCents,
      billId: 'june',
      forecastMonth: '2026-06',
    }),
  ],
});

/** R$ 800,00 today, with R$ 1.200,00 to come in, and R$ 129,90 and a bill of R$ 350,00 to go out. */
export const IPE: InstitutionSetup = {
  ...bankNamed('Banco Ipê', 'ipe', 80_000, [
    ...inPastMonths(26, 'ADIANTAMENTO SALARIO VERDE LTDA', 120_000),
    ...inPastMonths(23, 'ACADEMIA CORPO LEVE', -12_990),
  ]),
  cards: [cardOwing('Ipê Visa', 35_000, 'LIVRARIA CENTRAL')],
};

const LONG_TEXT = 'CONSTRUTORAEINCORPORADORAVALEDOPARANAPANEMA EMPREENDIMENTOS IMOBILIARIOS SPE LTDA';

/** Long names, and seven digits below zero. */
export const OVERSIZED: InstitutionSetup = {
  ...bankNamed('Cooperativa de Crédito de Livre Admissão do Vale do Paranapanema', 'vale', -765_432_109, [
    ...inPastMonths(24, `PARCELA ${LONG_TEXT}`, -123_456_789),
    ...inPastMonths(27, 'SALARIO AGROPECUARIA SANTO ANTONIO DO LEVERGER SA', 111_111_111),
    ['2026-06-04', 'SALARIO BONUS ANUAL', 234_567_890],
    ['2026-06-18', `RESTAURANTE ${LONG_TEXT}`, -345_678_901],
  ]),
  cards: [cardOwing('Paranapanema Mastercard Platinum Internacional Empresarial', 198_765_432, LONG_TEXT)],
};
