import { addMonthsToDay, type Day } from '@pfa/core/calendar';
import type { BankAccount, BankBill, BankRow, RowNature } from '@pfa/core/ledger';
import { z } from 'zod';
import {
  codeAs,
  dayOrPlaceholder,
  direction,
  externalId,
  inReais,
  localDayOf,
  money,
  NO_DAY,
  plainDay,
  plainMonth,
  rowInstant,
  signed,
  signedAmount,
  text,
  unsignedMoney,
} from './fields.ts';
import type { ItemParser } from './parse.ts';

export const cardItem: ItemParser<BankAccount> = z
  .object({ creditCardAccountId: externalId, name: text, brandName: text })
  .transform((card) => ({
    externalId: card.creditCardAccountId,
    type: 'credit' as const,
    name: card.name || `Cartão ${card.brandName}`,
  }));

const realDay = dayOrPlaceholder.nullish().transform((day) => (day && day !== NO_DAY ? day : null));

const payment = z
  .object({
    valueType: codeAs(
      { VALOR_PAGAMENTO_FATURA_REALIZADO: true, VALOR_PAGAMENTO_FATURA_PARCELADO: true },
      false,
    ),
    paymentDate: plainDay,
    amount: signedAmount.refine((cents) => cents >= 0),
    currency: inReais,
  })
  .transform(({ valueType, paymentDate, amount }) => ({
    paidAt: paymentDate,
    cents: amount,
    settles: valueType,
  }));

export const billItem: ItemParser<BankBill> = z
  .object({
    billId: externalId,
    dueDate: plainDay,
    billClosingDate: realDay,
    billTotalAmount: money,
    payments: z.array(payment).nullish(),
  })
  .transform((bill) => ({
    externalId: bill.billId,
    closingDate: bill.billClosingDate,
    dueDate: bill.dueDate,
    totalCents: bill.billTotalAmount,
    payments: bill.payments ?? [],
  }));

const nature = codeAs<RowNature>(
  {
    PAGAMENTO: 'purchase',
    PAGAMENTO_FATURA: 'bill-payment',
    TARIFA: 'fee',
    OPERACOES_CREDITO_CONTRATADAS_CARTAO: 'loan',
    ESTORNO: 'refund',
    CASHBACK: 'cashback',
  },
  'other',
);

const instalmentFigure = z.int().min(0).max(999).nullish();

const cardRow = z.object({
  transactionId: externalId,
  transactionName: text,
  creditDebitType: direction,
  transactionType: nature,
  brazilianAmount: unsignedMoney,
  transactionDateTime: rowInstant,
  billId: z.union([externalId, z.literal('')]).nullish(),
  billPostDate: realDay,
  chargeIdentificator: instalmentFigure,
  chargeNumber: instalmentFigure,
  // These two are only hints, so a bad one does not cost the row.
  billForecastDate: plainMonth.nullish().catch(null),
  payeeMCC: z.int().min(1).max(9999).nullish().catch(null),
});
type CardRow = z.infer<typeof cardRow>;

function instalmentOf({ chargeIdentificator: number, chargeNumber: count }: CardRow) {
  const isInstalment = number && Math.max(number, count ?? 0) > 1;
  return isInstalment
    ? { instalmentNumber: number, instalmentCount: count || null }
    : { instalmentNumber: null, instalmentCount: null };
}

/** Every instalment carries the purchase's date. A later one counts when it is put on a bill. */
function timingOf(row: CardRow, today: Day): Pick<BankRow, 'status' | 'postedAt' | 'occurredAt'> {
  const occurredAt = localDayOf(row.transactionDateTime);
  const earlierInstalments = (row.chargeIdentificator ?? 1) - 1;
  if (earlierInstalments < 1) return { status: 'posted', postedAt: occurredAt, occurredAt };
  return {
    status: row.billPostDate && row.billPostDate <= today ? 'posted' : 'scheduled',
    postedAt: row.billPostDate ?? addMonthsToDay(occurredAt, earlierInstalments),
    occurredAt,
  };
}

/** Before cards 2.4.0, a bill payment is a credit of the purchase type. */
const natureOf = ({ transactionType, creditDebitType }: CardRow): RowNature =>
  transactionType === 'purchase' && creditDebitType === 'CREDITO' ? 'bill-payment' : transactionType;

export function cardRowItem(today: Day): ItemParser<BankRow> {
  return cardRow.transform((row) => ({
    externalId: row.transactionId,
    description: row.transactionName,
    amountCents: signed(row.brazilianAmount, row.creditDebitType),
    nature: natureOf(row),
    counterparty: null,
    mcc: row.payeeMCC ?? null,
    billExternalId: row.billId || null,
    billPostDate: row.billPostDate,
    billForecastMonth: row.billForecastDate ?? null,
    ...timingOf(row, today),
    ...instalmentOf(row),
  }));
}
