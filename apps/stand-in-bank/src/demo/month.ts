import {
  addBusinessDays,
  addDays,
  businessDayOnOrAfter,
  dayInMonth,
  daysOf,
  firstDayOf,
  isBusinessDay,
  monthNumber,
  periodOfMonth,
  type Day,
  type IsHoliday,
  type Month,
} from '@pfa/core/calendar';
import type { Cents } from '@pfa/core/money';
import type { RowFields } from '../items.ts';
import { billPayments, type CardPlan } from './card.ts';
import { AURORA_CARD, IPE_CARD, LITORAL_CARD } from './cardPlans.ts';
import { spendingIn, type Routine } from './habits.ts';
import { seeded } from './random.ts';

const EMPLOYER = { name: 'HORIZONTE TECNOLOGIA LTDA', cnpj: '45723174000110' };
const LANDLORD_CPF = '11144477735';

export interface Row extends RowFields {
  /** The other side is the customer. */
  own?: boolean;
  /** Shown beforehand, as a scheduled payment. */
  announced?: boolean;
  /** Shown as being processed until noon of this day. */
  settlesOn?: Day;
}

/** Writes a month's rows, on days that follow the bank calendar. */
export class Diary {
  constructor(
    readonly month: Month,
    readonly isHoliday: IsHoliday,
  ) {}

  on(day: number, description: string, cents: Cents, type: string, rest?: Partial<Row>): Row {
    return { day: dayInMonth(this.month, day), time: '08:00', description, cents, type, ...rest };
  }

  /** On that day, or on the next business day. */
  due(day: number, description: string, cents: Cents, type: string, rest?: Partial<Row>): Row {
    const row = this.on(day, description, cents, type, rest);
    return { ...row, day: businessDayOnOrAfter(row.day, this.isHoliday) };
  }

  /** From the employer: on the fifth business day, or else on the last one up to `latest`. */
  pay(description: string, cents: Cents, latest?: number): Row {
    const day = latest
      ? addBusinessDays(addDays(dayInMonth(this.month, latest), 1), -1, this.isHoliday)
      : addBusinessDays(addDays(firstDayOf(this.month), -1), 5, this.isHoliday);
    const text = `${description} ${EMPLOYER.name}`;
    return { day, time: '06:00', description: text, cents, type: 'FOLHA_PAGAMENTO', party: EMPLOYER.cnpj };
  }

  rent(cents: Cents): Row {
    return this.on(10, 'PIX ENVIADO ALUGUEL HELENA PRADO', -cents, 'PIX', { party: LANDLORD_CPF });
  }

  cardBill(plan: CardPlan): Row[] {
    return billPayments(plan, this.month, 1, this.isHoliday).map(({ day, time, cents }) => ({
      day,
      time,
      cents: -cents,
      description: `PAGAMENTO FATURA CARTAO ${plan.name.toUpperCase()}`,
      type: 'CARTAO',
    }));
  }

  debitCard(seed: string, routine: Routine): Row[] {
    return spendingIn(this.month, seed, routine).map((purchase) => this.byDebitCard(purchase));
  }

  byDebitCard(purchase: RowFields): Row {
    const settlesOn = addBusinessDays(purchase.day, 1, this.isHoliday);
    return { ...purchase, description: `COMPRA DEBITO ${purchase.description}`, type: 'CARTAO', settlesOn };
  }
}

function householdBills(diary: Diary): Row[] {
  const random = seeded(`utilities ${diary.month}`);
  const isSummer = [12, 1, 2, 3].includes(monthNumber(diary.month));
  const power = isSummer ? random.between(21000, 32000) : random.between(12000, 19000);
  return [
    diary.rent(210_000),
    diary.due(5, 'TARIFA PACOTE DE SERVICOS', -3490, 'PACOTE_TARIFA_SERVICOS'),
    diary.due(10, 'PAGAMENTO BOLETO CONDOMINIO ED JACARANDA', -52_000, 'BOLETO', { announced: true }),
    diary.due(12, 'DEBITO AUTOMATICO VIVO FIBRA', -11_990, 'CONVENIO_ARRECADACAO'),
    diary.due(15, 'DEBITO AUTOMATICO ENEL ENERGIA', -power, 'CONVENIO_ARRECADACAO'),
    diary.due(18, 'DEBITO AUTOMATICO SABESP', -random.between(5800, 10_900), 'CONVENIO_ARRECADACAO'),
    diary.due(25, 'PAGAMENTO BOLETO UNIMED PLANO DE SAUDE', -43_870, 'BOLETO', { announced: true }),
  ];
}

const commute = (diary: Diary): Row[] =>
  daysOf(periodOfMonth(diary.month))
    .filter((day) => isBusinessDay(day, diary.isHoliday))
    .map((day) =>
      diary.byDebitCard({ day, time: '07:40', cents: -540, description: 'METRO SP BILHETE UNICO' }),
    );

function seasonal(diary: Diary): Row[] {
  const byMonth: Record<number, Row[]> = {
    2: [diary.due(16, 'PAGAMENTO IPTU PREFEITURA SAO PAULO', -68_400, 'CONVENIO_ARRECADACAO')],
    7: [diary.on(14, 'PIX ENVIADO CLINICA ODONTO SORRISO', -45_000, 'PIX')],
    11: [diary.pay('13 SALARIO 1A PARCELA', 390_000, 30)],
    12: [
      diary.pay('13 SALARIO 2A PARCELA', 300_000, 17),
      diary.on(19, 'PIX ENVIADO POUSADA MAR AZUL', -186_000, 'PIX'),
    ],
  };
  return byMonth[monthNumber(diary.month)] ?? [];
}

export function auroraChecking(diary: Diary): Row[] {
  const supper = seeded(`supper ${diary.month}`).between(4200, 8900);
  return [
    // At the month's first instant, so that "this month" is never without a restaurant.
    diary.on(1, 'PIX ENVIADO RESTAURANTE SABOR CASEIRO', -supper, 'PIX', { time: '00:00' }),
    diary.pay('SALARIO', 468_000),
    diary.pay('ADIANTAMENTO SALARIAL', 312_000, 20),
    ...householdBills(diary),
    ...commute(diary),
    ...seasonal(diary),
    ...diary.debitCard('aurora', { market: 4, bakery: 4, restaurant: 2 }),
    ...diary.cardBill(AURORA_CARD),
  ];
}

export const ipeWallet = (diary: Diary): Row[] => [
  ...diary.debitCard('ipe', { bakery: 3, ride: 2 }),
  diary.on(16, 'RECARGA CELULAR CLARO', -4000, 'OUTROS'),
  diary.on(27, 'PIX RECEBIDO BRUNO TAVARES', seeded(`split ${diary.month}`).between(4, 16) * 500, 'PIX'),
  ...diary.cardBill(IPE_CARD),
];

export const litoralChecking = (diary: Diary): Row[] => [
  diary.due(20, 'DEBITO AUTOMATICO SEGURO RESIDENCIAL', -3290, 'CONVENIO_ARRECADACAO'),
  ...diary.cardBill(LITORAL_CARD),
];
