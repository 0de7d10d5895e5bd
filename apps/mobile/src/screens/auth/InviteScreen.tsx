import { CODE_LENGTH, INPUT_RULES } from '@pfa/core/inputs';
import { FIELD_KINDS, FormField, SubmitButton } from '../../components/forms';
import { useServerForm } from '../../hooks/useServerForm';
import type { SignedOutProps } from '../../navigation/routes';
import { checkInvite } from '../../services/invites';
import { AuthPage } from './AuthPage';

export function InviteScreen({ navigation }: SignedOutProps<'Invite'>) {
  const form = useServerForm({
    rules: { code: INPUT_RULES.code },
    blame: { invite_invalid: 'code' },
    send: async ({ code }) => {
      await checkInvite(code);
      navigation.navigate('SignUp', { code });
    },
  });

  return (
    <AuthPage
      title="Seu convite"
      text={`Digite o código de ${CODE_LENGTH} caracteres que você recebeu de quem já usa o app.`}
    >
      <FormField
        control={form.control}
        name="code"
        label="Código do convite"
        {...FIELD_KINDS.code}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <SubmitButton label="Continuar" form={form} />
    </AuthPage>
  );
}
