import { CATEGORY_IDS, categoryName } from '@pfa/core/categories';
import { minBy } from '@pfa/core/collections';
import type { ChatThread } from '@pfa/core/contracts/chat';
import type { UserScope } from '../db/scope.ts';
import { together } from '../db/together.ts';
import { loadAccounts, spendingByCategory } from '../ledger/index.ts';
import { isCard } from './wording/names.ts';
import { monthSoFar } from './wording/periods.ts';

const EVERYDAY_CATEGORIES = CATEGORY_IDS.filter(
  (id) => !['moradia', 'transferencias', 'salario', 'outros'].includes(id),
);

/** Questions that this user's data can answer. */
export async function readSuggestions(scope: UserScope): Promise<Omit<ChatThread, 'messages'>> {
  const [accounts, spending] = await together([
    loadAccounts(scope),
    spendingByCategory(scope, monthSoFar(scope.today)),
  ]);
  const active = accounts.filter((account) => account.active);
  const spentOn = EVERYDAY_CATEGORIES.filter((id) => spending.has(id));
  const topCategory = minBy(spentOn, (id) => -(spending.get(id) ?? 0));
  const sharesRows = accounts.some(({ coverage }) => coverage);
  const suggestions = [
    topCategory && `Quanto gastei com ${categoryName(topCategory).toLowerCase()} este mês?`,
    active.some((account) => !isCard(account)) && 'Quanto vou ter no fim do mês?',
    active.some(isCard) && 'Minha fatura está mais alta que o normal?',
    sharesRows && 'Em qual categoria mais gastei este mês?',
    sharesRows ? 'Onde posso economizar?' : 'O que é reserva de emergência?',
  ].filter((question) => typeof question === 'string');
  return { suggestions, hasAccounts: accounts.length > 0 };
}
