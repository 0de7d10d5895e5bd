import type { BankAccount, BankBalance, BankRow, RowNature } from '@pfa/core/ledger';
import { z } from 'zod';
import {
  codeAs,
  direction,
  externalId,
  localDayOf,
  money,
  rowInstant,
  signed,
  text,
  unsignedMoney,
} from './fields.ts';
import { parseOrFail, type ItemParser } from './parse.ts';

const accountKind = codeAs<{ type: BankAccount['type']; label: string }>(
  {
    CONTA_DEPOSITO_A_VISTA: { type: 'checking', label: 'Conta corrente' },
    CONTA_POUPANCA: { type: 'savings', label: 'Poupança' },
  },
  // Prepaid wallets hold money to spend, as a checking account does.
  { type: 'checking', label: 'Conta' },
);

export const accountItem: ItemParser<BankAccount> = z
  .object({ accountId: externalId, type: accountKind, brandName: text, number: text.nullish() })
  .transform(({ accountId, type: kind, brandName, number }) => ({
    externalId: accountId,
    type: kind.type,
    name: `${kind.label} ${brandName}${number ? ` (${number.slice(-4)})` : ''}`,
  }));

const balance = z.object({
  data: z.object({ availableAmount: money, automaticallyInvestedAmount: money.nullish() }),
});

/** Some banks count the available money inside the invested figure and some do not. This reading errs low. */
export function parseBalance(body: unknown): BankBalance {
  const { availableAmount: available, automaticallyInvestedAmount } = parseOrFail(balance, body).data;
  const invested = automaticallyInvestedAmount ?? 0;
  const investedIncludesAvailable = available === invested || (available > 0 && available < invested);
  const balanceCents = investedIncludesAvailable ? invested : available + invested;
  return { balanceCents, holdsInvested: balanceCents !== available };
}

const STATUSES = {
  TRANSACAO_EFETIVADA: 'posted',
  TRANSACAO_PROCESSANDO: 'pending',
  LANCAMENTO_FUTURO: 'scheduled',
} as const;

const nature = codeAs<RowNature>(
  {
    TED: 'transfer',
    DOC: 'transfer',
    PIX: 'transfer',
    TRANSFERENCIA_MESMA_INSTITUICAO: 'transfer',
    BOLETO: 'boleto',
    CONVENIO_ARRECADACAO: 'utility',
    PACOTE_TARIFA_SERVICOS: 'fee',
    TARIFA_SERVICOS_AVULSOS: 'fee',
    FOLHA_PAGAMENTO: 'salary',
    PORTABILIDADE_SALARIO: 'salary-portability',
    DEPOSITO: 'deposit',
    SAQUE: 'withdrawal',
    CARTAO: 'card',
    ENCARGOS_JUROS_CHEQUE_ESPECIAL: 'interest',
    RENDIMENTO_APLIC_FINANCEIRA: 'yield',
    APLICACAO_FINANCEIRA: 'investment',
    RESGATE_APLIC_FINANCEIRA: 'investment',
    TRANSFERENCIA_SALDO_RESERVADO: 'investment',
    OPERACAO_CREDITO: 'loan',
  },
  'other',
);

const accountRow = z.object({
  transactionId: externalId,
  // An unknown state might mean "cancelled", so such a row is reported as unreadable instead of counted.
  completedAuthorisedPaymentType: z.enum([
    'TRANSACAO_EFETIVADA',
    'TRANSACAO_PROCESSANDO',
    'LANCAMENTO_FUTURO',
  ]),
  creditDebitType: direction,
  transactionName: text,
  type: nature,
  transactionAmount: unsignedMoney,
  transactionDateTime: rowInstant,
  partieCnpjCpf: z.string().nullish(),
});

/** A scheduled row may carry a bare date, written as midnight UTC. */
function dayOf(at: Date, status: BankRow['status']) {
  const written = status === 'scheduled' ? at.toISOString() : '';
  return written.endsWith('T00:00:00.000Z') ? written.slice(0, 10) : localDayOf(at);
}

/** Null for a blank, zeroed or masked document, which names nobody. */
function documentOf(written: string | null | undefined): string | null {
  const document = written?.replace(/[\s./-]/g, '').toUpperCase() ?? '';
  return /^(\d{11}|[\dA-Z]{14})$/.test(document) && !/^0+$/.test(document) ? document : null;
}

export function accountRowItem(counterpartyOf: (document: string) => string): ItemParser<BankRow> {
  return accountRow.transform((row) => {
    const status = STATUSES[row.completedAuthorisedPaymentType];
    const day = dayOf(row.transactionDateTime, status);
    const document = documentOf(row.partieCnpjCpf);
    return {
      externalId: row.transactionId,
      status,
      postedAt: day,
      occurredAt: day,
      description: row.transactionName,
      amountCents: signed(row.transactionAmount, row.creditDebitType),
      nature: row.type,
      counterparty: document && counterpartyOf(document),
      mcc: null,
      billExternalId: null,
      billPostDate: null,
      billForecastMonth: null,
      instalmentNumber: null,
      instalmentCount: null,
    };
  });
}
