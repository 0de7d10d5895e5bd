import { INPUT_RULES } from '@pfa/core/inputs';
import { useState } from 'react';
import { AppText, Button, Card, DetailHeader, Screen } from '../../components/common';
import { FIELD_KINDS, FormField, SubmitButton } from '../../components/forms';
import { Dialog } from '../../components/modals/Dialog';
import { useLeave } from '../../hooks/useLeave';
import { required, useServerForm } from '../../hooks/useServerForm';
import { messageOf } from '../../services/api';
import { changePassword, signOutEverywhere } from '../../services/auth';
import { notify } from '../../utils/notify';
import { PasskeysCard } from './PasskeysCard';

function PasswordCard({ onChanged }: { onChanged: () => void }) {
  const form = useServerForm({
    rules: { currentPassword: required('Informe a senha atual'), newPassword: INPUT_RULES.password },
    blame: { wrong_password: 'currentPassword' },
    send: async (values) => {
      await changePassword(values);
      notify('Senha alterada. Os outros aparelhos foram desconectados.');
      onChanged();
    },
  });

  return (
    <Card title="Senha">
      <FormField
        control={form.control}
        name="currentPassword"
        label="Senha atual"
        {...FIELD_KINDS.password}
        {...form.thenFocus('newPassword')}
      />
      <FormField
        control={form.control}
        name="newPassword"
        label="Nova senha"
        {...FIELD_KINDS.newPassword}
        onSubmitEditing={form.submit}
      />
      <SubmitButton label="Alterar senha" form={form} />
    </Card>
  );
}

function DevicesCard() {
  const [isAsking, setAsking] = useState(false);
  const leave = useLeave(signOutEverywhere, 'Você saiu de todos os aparelhos');

  return (
    <Card title="Aparelhos">
      <AppText variant="label" color="muted">
        Perdeu o celular ou entrou em um computador de outra pessoa? Encerre todas as sessões.
      </AppText>
      <Button
        label="Sair de todos os aparelhos"
        variant="tinted"
        tone="negative"
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={isAsking}
        icon="log-out"
        title="Sair de todos os aparelhos?"
        text="Será preciso entrar de novo em todos, inclusive neste."
        confirm={{ label: 'Sair de todos', busy: leave.isPending, onPress: leave.mutate }}
        error={leave.error ? messageOf(leave.error) : undefined}
        onCancel={() => setAsking(false)}
      />
    </Card>
  );
}

export function SecurityScreen() {
  // A new key gives an empty form.
  const [changes, setChanges] = useState(0);
  return (
    <Screen header={<DetailHeader title="Segurança" />}>
      <PasswordCard key={changes} onChanged={() => setChanges(changes + 1)} />
      <PasskeysCard />
      <DevicesCard />
    </Screen>
  );
}
