import type { ChoiceEdit, ChoiceKind, ProjectionDetail } from '@pfa/core/contracts/projection';
import { queryOptions } from '@tanstack/react-query';
import { api } from './api';
import { BANK_DATA } from './queryKeys';

export const projectionQuery = queryOptions({
  queryKey: [BANK_DATA, 'projection'],
  queryFn: async () => (await api.get<ProjectionDetail>('/projection')).data,
});

export type Adjustment = { key: string } & ({ choose: ChoiceEdit } | { undo: ChoiceKind });

export async function adjustProjection(adjustment: Adjustment): Promise<ProjectionDetail> {
  const path = `/projection/choices/${adjustment.key}`;
  const { data } = await ('choose' in adjustment
    ? api.put<ProjectionDetail>(path, adjustment.choose)
    : api.delete<ProjectionDetail>(path, { params: { kind: adjustment.undo } }));
  return data;
}
