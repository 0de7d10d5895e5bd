import { onlineManager, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, useSyncExternalStore, type PropsWithChildren } from 'react';
import { sendLimits } from '../services/budgets';
import { createEditQueue, type Edit, type EditQueue } from '../services/editQueue';
import { refreshBankData } from '../services/queryCache';
import { sendRowEdit } from '../services/transactions';
import type { UserStorage } from '../services/userStorage';
import { notify } from '../utils/notify';
import { useSession } from './SessionContext';

const SUBJECTS = { budget: 'do orçamento', transaction: 'da transação' };

const queueFor = (storage: UserStorage, client: QueryClient) =>
  createEditQueue(storage, {
    async send(edit) {
      await (edit.kind === 'budget'
        ? sendLimits(client, edit.month, edit.change)
        : sendRowEdit(client, edit.id, edit.change));
      void refreshBankData(client);
    },
    onDropped(edit, error) {
      notify(`A alteração ${SUBJECTS[edit.kind]} não foi salva. ${error.message}`, 'negative');
      void refreshBankData(client);
    },
  });

const QueueContext = createContext<EditQueue | null>(null);

export function EditQueueProvider({ children }: PropsWithChildren) {
  const { storage } = useSession();
  const client = useQueryClient();
  const [queue] = useState(() => queueFor(storage, client));
  useEffect(() => queue.start(), [queue]);
  return <QueueContext value={queue}>{children}</QueueContext>;
}

function useQueue(): EditQueue {
  const queue = use(QueueContext);
  if (!queue) throw new Error('Edits need an EditQueueProvider');
  return queue;
}

/** Oldest first. Screens lay them over the server's data, so that a refresh can't hide them. */
export function useWaitingEdits(): Edit[] {
  const { subscribe, waiting } = useQueue();
  return useSyncExternalStore(subscribe, waiting);
}

/** Tells the user how it went, and resolves to whether the edit is safe on the phone. */
export function useSaveEdit() {
  const queue = useQueue();
  return async (edit: Edit, confirmation: string): Promise<boolean> => {
    try {
      await queue.add(edit);
    } catch {
      notify('Não foi possível salvar neste aparelho. Libere espaço e tente novamente.', 'negative');
      return false;
    }
    notify(
      onlineManager.isOnline() ? confirmation : 'Salvo neste aparelho. Enviaremos quando a conexão voltar.',
    );
    return true;
  };
}
