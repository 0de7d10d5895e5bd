import { confirmsDeletion } from '@pfa/core/inputs';
import { useState } from 'react';
import { Card, MenuRow, RuledRows } from '../../components/common';
import { TextField } from '../../components/forms';
import { Dialog } from '../../components/modals/Dialog';
import { space } from '../../constants/theme';
import { useLeave } from '../../hooks/useLeave';
import { deleteAccount } from '../../services/account';
import { messageOf } from '../../services/api';
import { signOut } from '../../services/auth';

function SignOutDialog({ onClose }: { onClose: () => void }) {
  // Signing out must work offline too. The token then dies with its expiry.
  const leave = useLeave(() => signOut().catch(() => {}));
  return (
    <Dialog
      visible
      icon="log-out"
      title="Sair da conta?"
      text="Os dados salvos neste aparelho serão apagados, inclusive alterações que ainda não foram enviadas."
      confirm={{ label: 'Sair', busy: leave.isPending, onPress: leave.mutate }}
      onCancel={onClose}
    />
  );
}

function DeleteDialog({ onClose }: { onClose: () => void }) {
  const leave = useLeave(deleteAccount, 'Sua conta e seus dados foram excluídos');
  const [typed, setTyped] = useState('');
  return (
    <Dialog
      visible
      icon="trash"
      title="Excluir conta"
      text="Vamos revogar todas as conexões e apagar agora todos os seus dados. Não é possível desfazer."
      confirm={{
        label: 'Excluir',
        busy: leave.isPending,
        disabled: !confirmsDeletion(typed),
        onPress: leave.mutate,
      }}
      error={leave.error ? messageOf(leave.error) : undefined}
      onCancel={onClose}
    >
      <TextField
        label="Digite EXCLUIR para confirmar"
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
    </Dialog>
  );
}

export function LeaveRows() {
  const [dialog, setDialog] = useState<'sign-out' | 'delete'>();
  const close = () => setDialog(undefined);
  return (
    <>
      <Card style={{ paddingVertical: space.xs }}>
        <RuledRows>
          <MenuRow icon="log-out" tone="negative" title="Sair" onPress={() => setDialog('sign-out')} />
          <MenuRow icon="trash" tone="negative" title="Excluir conta" onPress={() => setDialog('delete')} />
        </RuledRows>
      </Card>
      {dialog === 'sign-out' && <SignOutDialog onClose={close} />}
      {dialog === 'delete' && <DeleteDialog onClose={close} />}
    </>
  );
}
