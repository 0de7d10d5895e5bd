import { useState } from 'react';
import { IconButton, ListHeader, Note, QueryView, Screen } from '../../components/common';
import { Dialog } from '../../components/modals/Dialog';
import { useConversation } from '../../hooks/useConversation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { messageOf } from '../../services/api';
import { ConnectFirst } from '../home/ConnectFirst';
import { Composer } from './Composer';
import { Thread } from './Thread';

export function Conversation() {
  const { thread, ask, unanswered, isAnswering, clearing } = useConversation();
  const isOnline = useIsOnline();
  const [isConfirming, setConfirming] = useState(false);
  const isEnabled = isOnline && !!thread.data?.hasAccounts;
  const canAsk = isEnabled && !isAnswering;

  function closeDialog() {
    setConfirming(false);
    clearing.reset();
  }

  const clearButton = !!thread.data?.messages.length && (
    <IconButton
      icon="trash-outline"
      label="Limpar conversa"
      disabled={!isOnline || isAnswering}
      onPress={() => setConfirming(true)}
    />
  );

  return (
    <Screen
      scroll={false}
      header={<ListHeader title="Chat" actions={clearButton} />}
      footer={
        <>
          {!isOnline && (
            <Note tone="caution" icon="cloud-offline">
              Você está offline. O chat volta quando houver conexão.
            </Note>
          )}
          <Composer isEnabled={isEnabled} canSend={canAsk} onSend={ask} />
        </>
      }
    >
      <QueryView query={thread}>
        {(data) =>
          data.hasAccounts ? (
            <Thread thread={data} unanswered={unanswered} canAsk={canAsk} onAsk={ask} />
          ) : (
            <ConnectFirst
              icon="chatbubbles"
              title="Conecte uma conta para conversar"
              text="As respostas saem dos seus próprios números, então o chat precisa de pelo menos um banco."
            />
          )
        }
      </QueryView>
      <Dialog
        visible={isConfirming}
        icon="trash"
        title="Limpar a conversa?"
        text="As perguntas e respostas serão apagadas. Suas transações não mudam."
        confirm={{
          label: 'Limpar',
          busy: clearing.isPending,
          onPress: () => clearing.mutate(undefined, { onSuccess: closeDialog }),
        }}
        error={clearing.error ? messageOf(clearing.error) : undefined}
        onCancel={closeDialog}
      />
    </Screen>
  );
}
