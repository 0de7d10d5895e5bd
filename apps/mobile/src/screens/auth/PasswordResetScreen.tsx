import { cleanEmail, INPUT_RULES } from '@pfa/core/inputs';
import { useState } from 'react';
import { Button } from '../../components/common';
import { FIELD_KINDS, FormField, SubmitButton } from '../../components/forms';
import { useBeginSession } from '../../contexts/SessionContext';
import { useServerForm } from '../../hooks/useServerForm';
import type { SignedOutProps } from '../../navigation/routes';
import { requestResetCode, resetPassword } from '../../services/auth';
import { notify } from '../../utils/notify';
import { AuthPage } from './AuthPage';

function AskForCode({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const form = useServerForm({
    rules: { email: INPUT_RULES.email },
    initial: { email },
    send: async (values) => {
      await requestResetCode(values.email);
      onSent(cleanEmail(values.email));
    },
  });

  return (
    <AuthPage
      title="Recuperar senha"
      text="Enviamos um código para o seu e-mail, se você já o confirmou no app."
    >
      <FormField
        control={form.control}
        name="email"
        label="E-mail"
        {...FIELD_KINDS.email}
        onSubmitEditing={form.submit}
      />
      <SubmitButton label="Enviar código" form={form} />
    </AuthPage>
  );
}

function ChooseNewPassword({ email, onAskAgain }: { email: string; onAskAgain: () => void }) {
  const beginSession = useBeginSession();
  const form = useServerForm({
    rules: { code: INPUT_RULES.code, newPassword: INPUT_RULES.password },
    blame: { code_invalid: 'code' },
    send: async (values) => {
      await beginSession(await resetPassword({ ...values, email }));
      notify('Senha alterada');
    },
  });

  return (
    <AuthPage
      title="Confira seu e-mail"
      text={`Se ${email} for o e-mail confirmado de uma conta, o código chega em instantes.`}
    >
      <FormField
        control={form.control}
        name="code"
        label="Código"
        {...FIELD_KINDS.code}
        {...form.thenFocus('newPassword')}
      />
      <FormField
        control={form.control}
        name="newPassword"
        label="Nova senha"
        {...FIELD_KINDS.newPassword}
        onSubmitEditing={form.submit}
      />
      <SubmitButton label="Redefinir senha" form={form} />
      <Button label="Não recebi o código" variant="text" small onPress={onAskAgain} />
    </AuthPage>
  );
}

export function PasswordResetScreen({ route }: SignedOutProps<'PasswordReset'>) {
  const [{ email, isSent }, setRequest] = useState({ email: route.params.email, isSent: false });
  return isSent ? (
    <ChooseNewPassword email={email} onAskAgain={() => setRequest({ email, isSent: false })} />
  ) : (
    <AskForCode email={email} onSent={(to) => setRequest({ email: to, isSent: true })} />
  );
}
