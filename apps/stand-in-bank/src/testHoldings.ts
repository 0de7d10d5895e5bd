import { accountItem, balanceItem, billItem, cardItem, cardLineItem, limitItem, rowItem } from './items.ts';
import type { InstitutionSetup } from './types.ts';

export const SETUP: InstitutionSetup = {
  id: 'teste',
  name: 'Banco Teste',
  accounts: [
    {
      account: accountItem({ id: 'cc' }),
      balance: balanceItem(-120_005),
      transactions: [
        rowItem({ day: '2026-06-19', cents: -300, description: 'AGENDADO', status: 'scheduled' }),
        rowItem({ day: '2026-06-18', cents: -200, description: 'HOJE' }),
        rowItem({ day: '2026-06-17', time: '23:30', cents: -100, description: 'ONTEM À NOITE' }),
      ],
    },
    { account: accountItem({ id: 'poup', type: 'savings' }), balance: balanceItem(0), transactions: [] },
  ],
  cards: [
    {
      account: cardItem({ id: 'gold', name: 'Gold' }),
      limits: [limitItem({ limitCents: 500_000, usedCents: 100 })],
      bills: [billItem({ id: 'junho', dueDate: '2026-06-10', totalCents: 100 })],
      transactions: [cardLineItem({ day: '2026-05-20', cents: -100, description: 'LOJA', billId: 'junho' })],
    },
  ],
};
