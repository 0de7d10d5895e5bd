import { INPUT_RULES } from '@pfa/core/inputs';
import { Button } from '../../components/common';
import { FIELD_KINDS, FormField, SubmitButton } from '../../components/forms';
import { useBeginSession } from '../../contexts/SessionContext';
import { useServerForm } from '../../hooks/useServerForm';
import type { SignedOutProps } from '../../navigation/routes';
import { signUp } from '../../services/auth';
import { AuthPage } from './AuthPage';

export function SignUpScreen({ navigation, route }: SignedOutProps<'SignUp'>) {
  const beginSession = useBeginSession();
  const { displayName, email, password } = INPUT_RULES;
  const form = useServerForm({
    rules: { displayName, email, password },
    blame: { email_taken: 'email' },
    send: async (values) =>
      beginSession(await signUp({ ...values, code: route.params.code }), { isNewcomer: true }),
  });

  return (
    <AuthPage title="Crie sua conta" text="Convite aceito. Depois é só conectar o seu banco.">
      <FormField
        control={form.control}
        name="displayName"
        label="Nome"
        {...FIELD_KINDS.name}
        {...form.thenFocus('email')}
      />
      <FormField
        control={form.control}
        name="email"
        label="E-mail"
        {...FIELD_KINDS.email}
        {...form.thenFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        label="Senha"
        {...FIELD_KINDS.newPassword}
        onSubmitEditing={form.submit}
      />
      <SubmitButton label="Criar conta" form={form} />
      <Button label="Já tenho uma conta" variant="text" small onPress={() => navigation.navigate('SignIn')} />
    </AuthPage>
  );
}
