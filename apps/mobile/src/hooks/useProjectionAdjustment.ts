import { formatMoney } from '@pfa/core/money';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { homeQuery } from '../services/home';
import { adjustProjection, projectionQuery } from '../services/projection';
import { notify } from '../utils/notify';
import { keepTogether } from '../utils/wording';

/** Makes or undoes a choice about one item, and shows the new estimate on both screens. */
export function useProjectionAdjustment() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: adjustProjection,
    async onSuccess(detail) {
      await client.cancelQueries(projectionQuery);
      client.setQueryData(projectionQuery.queryKey, detail);
      void client.invalidateQueries(homeQuery);
      if (detail.projection)
        notify(keepTogether(`Pronto. A estimativa agora é de ${formatMoney(detail.projection.cents)}.`));
    },
  });
}
