import { INPUT_RULES } from '@pfa/core/inputs';
import { StyleSheet } from 'react-native';
import { AppText, Button, Column, Note, Row, Rule } from '../../components/common';
import { FIELD_KINDS, FormField, SubmitButton } from '../../components/forms';
import { space } from '../../constants/theme';
import { useBeginSession } from '../../contexts/SessionContext';
import { required, useServerForm } from '../../hooks/useServerForm';
import type { SignedOutProps } from '../../navigation/routes';
import { signIn } from '../../services/auth';
import { canUsePasskeys, signInWithPasskey } from '../../services/passkeys';
import { AuthPage } from './AuthPage';

function PasskeySignIn() {
  const beginSession = useBeginSession();
  const form = useServerForm({ rules: {}, send: async () => beginSession(await signInWithPasskey()) });
  const line = (
    <Column grow>
      <Rule />
    </Column>
  );

  return (
    <>
      <Row gap="md">
        {line}
        <AppText variant="label" color="muted">
          ou
        </AppText>
        {line}
      </Row>
      {!!form.failure && <Note tone="negative">{form.failure}</Note>}
      <Button
        label="Usar chave de acesso"
        icon="finger-print"
        variant="outline"
        busy={form.isSending}
        onPress={form.submit}
      />
    </>
  );
}

export function SignInScreen({ navigation }: SignedOutProps<'SignIn'>) {
  const beginSession = useBeginSession();
  const form = useServerForm({
    rules: { email: INPUT_RULES.email, password: required('Informe a senha') },
    send: async (values) => beginSession(await signIn(values)),
  });

  return (
    <AuthPage title="Entre na sua conta" text="Use a senha deste app, nunca a do banco.">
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
        {...FIELD_KINDS.password}
        onSubmitEditing={form.submit}
      />
      <Button
        label="Esqueci minha senha"
        variant="text"
        small
        style={styles.forgot}
        onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
      />
      <SubmitButton label="Entrar" form={form} />
      {canUsePasskeys() && <PasskeySignIn />}
      <Button
        label="Ainda não tenho conta"
        variant="text"
        small
        onPress={() => navigation.navigate('Invite', undefined, { pop: true })}
      />
    </AuthPage>
  );
}

const styles = StyleSheet.create({
  forgot: { alignSelf: 'flex-end', marginTop: -space.ms, marginBottom: -space.sm },
});
