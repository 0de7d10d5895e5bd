import { INPUT_RULES } from '@pfa/core/inputs';
import { AppText, Button, Card, DetailHeader, Row, Screen, StatusBadge } from '../../components/common';
import { FIELD_KINDS, FormField, SubmitButton } from '../../components/forms';
import { useSession } from '../../contexts/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useServerForm } from '../../hooks/useServerForm';
import { editProfile } from '../../services/account';
import { confirmEmail, sendEmailCode } from '../../services/auth';
import { dateOf } from '../../utils/dates';
import { notify } from '../../utils/notify';

function EmailConfirmation() {
  const { updateUser } = useSession();
  const send = useAction(sendEmailCode, 'Código enviado para o seu e-mail');
  const form = useServerForm({
    rules: { code: INPUT_RULES.code },
    blame: { code_invalid: 'code' },
    send: async ({ code }) => {
      await updateUser(await confirmEmail(code));
      notify('E-mail confirmado');
    },
  });

  return (
    <>
      <AppText variant="label" color="muted">
        Só um e-mail confirmado pode recuperar a senha. Digite o código que enviamos para ele.
      </AppText>
      <FormField
        control={form.control}
        name="code"
        label="Código"
        {...FIELD_KINDS.code}
        onSubmitEditing={form.submit}
      />
      <SubmitButton label="Confirmar e-mail" form={form} />
      <Button label="Enviar novo código" variant="text" small busy={send.isPending} onPress={send.mutate} />
    </>
  );
}

export function ProfileScreen() {
  const { user, updateUser } = useSession();
  const form = useServerForm({
    rules: { displayName: INPUT_RULES.displayName },
    initial: user,
    send: async (edit) => {
      await updateUser(await editProfile(edit));
      notify('Nome salvo');
    },
  });

  return (
    <Screen header={<DetailHeader title="Perfil" />}>
      <Card>
        <FormField
          control={form.control}
          name="displayName"
          label="Nome"
          {...FIELD_KINDS.name}
          onSubmitEditing={form.submit}
        />
        <SubmitButton label="Salvar" form={form} />
      </Card>
      <Card title="E-mail">
        <Row wrap spread>
          <AppText>{user.email}</AppText>
          {user.emailConfirmed ? (
            <StatusBadge tone="positive" label="Confirmado" />
          ) : (
            <StatusBadge tone="caution" label="Não confirmado" />
          )}
        </Row>
        {!user.emailConfirmed && <EmailConfirmation />}
      </Card>
      <AppText variant="label" color="muted" align="center">
        Conta criada em {dateOf(user.createdAt)}
      </AppText>
    </Screen>
  );
}
