import { formatDate } from '@pfa/core/calendar';
import { categoryName } from '@pfa/core/categories';
import type { RowRole } from '@pfa/core/ledger';
import { formatAmount } from '@pfa/core/money';
import { stringify } from 'csv-stringify/sync';
import { and, desc, eq, ne } from 'drizzle-orm';
import { accounts, transactions } from '../db/schema/index.ts';
import type { UserScope } from '../db/scope.ts';

const HEADER = ['Data', 'Descrição', 'Valor', 'Categoria', 'Instituição', 'Conta', 'Tipo', 'Situação'];

const ROLE_NAMES: Record<RowRole, string> = {
  spending: 'Gasto',
  income: 'Receita',
  'own-transfer': 'Entre contas próprias',
  investment: 'Investimento',
  'bill-payment': 'Pagamento de fatura',
  refund: 'Estorno',
  'other-credit': 'Outro crédito',
};

/** The library's own escaping would also turn negative amounts into text, so it is done per cell. */
const asText = (text: string) => (/^\s*[=+\-@＝＋－＠]/.test(text) ? `'${text}` : text);

/** Semicolons, decimal commas and a byte-order mark: what a Brazilian spreadsheet expects. */
export async function exportTransactions({ tx, userId }: UserScope): Promise<string> {
  const { postedAt, description, amountCents, categoryId, role, status } = transactions;
  const rows = await tx
    .select({
      postedAt,
      description,
      amountCents,
      categoryId,
      role,
      status,
      bank: accounts.institutionName,
      account: accounts.name,
    })
    .from(transactions)
    .innerJoin(accounts, eq(accounts.id, transactions.accountId))
    .where(and(eq(transactions.userId, userId), ne(status, 'scheduled')))
    .orderBy(desc(postedAt), transactions.id);

  const lines = rows.map((row) => [
    formatDate(row.postedAt),
    asText(row.description),
    formatAmount(row.amountCents).replaceAll('.', ''),
    categoryName(row.categoryId),
    asText(row.bank),
    asText(row.account),
    ROLE_NAMES[row.role],
    row.status === 'pending' ? 'Pendente' : 'Efetivada',
  ]);
  return stringify([HEADER, ...lines], {
    delimiter: ';',
    bom: true,
    record_delimiter: 'windows',
    quoted: true,
  });
}
