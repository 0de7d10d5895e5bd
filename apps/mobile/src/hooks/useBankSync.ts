import type { SyncReply } from '@pfa/core/contracts/sync';
import { useQueryClient } from '@tanstack/react-query';
import { homeQuery, refreshAllButHome, requestSync } from '../services/home';
import { momentOf } from '../utils/dates';
import { notify } from '../utils/notify';

function describe({ status, syncedAt }: SyncReply): string {
  const age = syncedAt ? ` Seus dados são de ${momentOf(syncedAt)}.` : '';
  return {
    started: 'Buscando novidades nos seus bancos…',
    recent: `Dá para consultar os bancos a cada 15 minutos.${age}`,
    limited: `Os bancos limitam as consultas, e as de hoje já foram usadas.${age}`,
    'no-banks': 'Nenhum banco ativo para consultar. Conecte um banco ou renove uma conexão.',
  }[status];
}

/** What a pull does: asks the banks for news, says what came of it and reads the figures again. */
export function useBankSync() {
  const client = useQueryClient();
  return async () => {
    notify(describe(await requestSync()), 'brand');
    await client.invalidateQueries(homeQuery);
    // While a sync runs, the rest waits for its end.
    if (!client.getQueryData(homeQuery.queryKey)?.syncing) void refreshAllButHome(client);
  };
}
