import { CATEGORY_IDS, categoryName } from '@pfa/core/categories';
import type { Facts } from './facts/index.ts';
import { groupsOf } from './facts/rows.ts';
import { isCard } from './wording/names.ts';
import { monthSoFar } from './wording/periods.ts';

const EVERYDAY_CATEGORIES = CATEGORY_IDS.filter(
  (id) => !['moradia', 'transferencias', 'salario', 'outros'].includes(id),
);

/** Questions that this user's data can answer. */
export async function suggestQuestions(facts: Facts): Promise<string[]> {
  const active = facts.accounts.filter((account) => account.active);
  const selection = { measure: 'spending' as const, ...monthSoFar(facts.today) };
  const [topCategory] = (await groupsOf(facts, selection, 'category')).flatMap(({ key }) =>
    EVERYDAY_CATEGORIES.filter((id) => id === key),
  );
  const sharesRows = facts.accounts.some(({ coverage }) => coverage);
  return [
    topCategory && `Quanto gastei com ${categoryName(topCategory).toLowerCase()} este mês?`,
    active.some((account) => !isCard(account)) && 'Quanto vou ter no fim do mês?',
    active.some(isCard) && 'Minha fatura está mais alta que o normal?',
    sharesRows && 'Em qual categoria mais gastei este mês?',
    sharesRows ? 'Onde posso economizar?' : 'O que é reserva de emergência?',
  ].filter((question) => typeof question === 'string');
}
