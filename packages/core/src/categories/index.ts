export const CATEGORIES = {
  alimentacao: { name: 'Alimentação', kind: 'expense' },
  restaurantes: { name: 'Restaurantes', kind: 'expense' },
  transporte: { name: 'Transporte', kind: 'expense' },
  moradia: { name: 'Moradia', kind: 'expense' },
  saude: { name: 'Saúde', kind: 'expense' },
  lazer: { name: 'Lazer', kind: 'expense' },
  compras: { name: 'Compras', kind: 'expense' },
  assinaturas: { name: 'Assinaturas', kind: 'expense' },
  salario: { name: 'Salário', kind: 'income' },
  transferencias: { name: 'Transferências', kind: 'transfer' },
  outros: { name: 'Outros', kind: 'expense' },
} as const;

export type CategoryId = keyof typeof CATEGORIES;

export const CATEGORY_IDS = Object.keys(CATEGORIES) as [CategoryId, ...CategoryId[]];

/** Transfers are included: a PIX to someone else is spending, whatever its category. */
export const BUDGET_CATEGORY_IDS = CATEGORY_IDS.filter((id) => CATEGORIES[id].kind !== 'income');

export const categoryName = (id: CategoryId): string => CATEGORIES[id].name;
