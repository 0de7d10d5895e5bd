import { categorise } from '@pfa/core/merchants';

interface CategoriesInput {
  id: string;
  description: string;
  direction: 'in' | 'out';
  account: 'checking' | 'credit';
}

export function categoriesEval({ id, description, direction, account }: CategoriesInput) {
  return { id, categoryId: categorise({ description, direction, accountType: account }).categoryId };
}
