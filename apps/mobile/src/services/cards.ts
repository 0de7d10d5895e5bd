import type { CardList } from '@pfa/core/contracts/cards';
import { queryOptions } from '@tanstack/react-query';
import { api } from './api';
import { BANK_DATA } from './queryKeys';

export const cardsQuery = queryOptions({
  queryKey: [BANK_DATA, 'cards'],
  queryFn: async () => (await api.get<CardList>('/cards')).data.cards,
});
