import { useState } from 'react';
import {
  AppText,
  Button,
  Card,
  IconButton,
  MenuRow,
  Note,
  QueryView,
  RuledRows,
} from '../../components/common';
import { Dialog } from '../../components/modals/Dialog';
import { usePasskeys } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { addPasskey, canUsePasskeys, removePasskey } from '../../services/passkeys';
import { dateOf, momentOf } from '../../utils/dates';

export function PasskeysCard() {
  const query = usePasskeys();
  const [removingId, setRemovingId] = useState<string>();
  const reload = () => query.refetch();
  const add = useAction(() => addPasskey().then(reload), 'Chave de acesso criada');
  const remove = useAction((id: string) => removePasskey(id).then(reload), 'Chave de acesso removida');

  return (
    <Card title="Chaves de acesso">
      <AppText variant="label" color="muted">
        Entre com a digital, o rosto ou o PIN do aparelho, sem digitar a senha.
      </AppText>
      <QueryView query={query}>
        {(passkeys) =>
          passkeys.length > 0 && (
            <RuledRows>
              {passkeys.map(({ id, createdAt, lastUsedAt }) => (
                <MenuRow
                  key={id}
                  icon="finger-print"
                  tone="info"
                  title={`Criada em ${dateOf(createdAt)}`}
                  subtitle={lastUsedAt ? `Último uso: ${momentOf(lastUsedAt)}` : 'Ainda não usada'}
                  trailing={
                    <IconButton
                      icon="trash-outline"
                      label="Remover chave de acesso"
                      onPress={() => setRemovingId(id)}
                    />
                  }
                />
              ))}
            </RuledRows>
          )
        }
      </QueryView>
      {canUsePasskeys() ? (
        <Button
          label="Criar chave de acesso"
          icon="add"
          variant="outline"
          busy={add.isPending}
          onPress={add.mutate}
        />
      ) : (
        <Note tone="neutral">Este aparelho não permite criar chaves de acesso.</Note>
      )}
      {removingId && (
        <Dialog
          visible
          icon="trash"
          title="Remover esta chave?"
          text="Ela deixa de abrir a sua conta. Sua senha continua valendo."
          confirm={{
            label: 'Remover',
            busy: remove.isPending,
            onPress: () => remove.mutate(removingId, { onSettled: () => setRemovingId(undefined) }),
          }}
          onCancel={() => setRemovingId(undefined)}
        />
      )}
    </Card>
  );
}
