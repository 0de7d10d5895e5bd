import { StyleSheet } from 'react-native';
import { AppText, Button, Column, MenuRow, Screen } from '../../components/common';
import { APP_NAME } from '../../constants/identity';
import { space } from '../../constants/theme';
import type { SignedOutProps } from '../../navigation/routes';
import { Emblem } from './Emblem';

export function WelcomeScreen({ navigation }: SignedOutProps<'Welcome'>) {
  return (
    <Screen
      footer={
        <>
          <Button label="Tenho um convite" onPress={() => navigation.navigate('Invite')} />
          <Button label="Entrar" variant="outline" onPress={() => navigation.navigate('SignIn')} />
        </>
      }
    >
      <Column gap="lg" style={styles.pitch}>
        <Column center gap="ms">
          <Emblem />
          <AppText variant="figure" align="center" role="heading">
            {APP_NAME}
          </AppText>
          <AppText color="muted" align="center">
            Saiba hoje como o seu mês vai terminar.
          </AppText>
        </Column>
        <Column gap="none">
          <MenuRow
            icon="trending-up"
            title="Saldo e projeção"
            subtitle="Suas contas e faturas em um só lugar, até o fim do mês."
          />
          <MenuRow
            icon="chatbubbles"
            tone="transfer"
            title="Pergunte sobre seus gastos"
            subtitle="Respostas calculadas com os seus números."
          />
          <MenuRow
            icon="shield-checkmark"
            tone="positive"
            title="Somente leitura"
            subtitle="Pelo Open Finance, sem pedir a senha do banco. Nunca movimenta seu dinheiro."
          />
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, justifyContent: 'center', padding: space.sm },
});
