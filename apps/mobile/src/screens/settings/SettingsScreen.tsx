import { View } from 'react-native';
import {
  AppText,
  BandHeader,
  Card,
  Chip,
  Column,
  MenuRow,
  Note,
  Row,
  RuledRows,
  Screen,
  StatusBadge,
} from '../../components/common';
import { radius, space } from '../../constants/theme';
import { themedStyles, useTheme, type ThemeChoice } from '../../contexts/ThemeContext';
import { useFreshUser } from '../../hooks/useAccount';
import type { TabProps } from '../../navigation/routes';
import { LeaveRows } from './LeaveRows';

const THEMES: [ThemeChoice, string][] = [
  ['system', 'Automático'],
  ['light', 'Claro'],
  ['dark', 'Escuro'],
];

export function SettingsScreen({ navigation }: TabProps<'Settings'>) {
  const styles = useStyles();
  const user = useFreshUser();
  const { choice, choose } = useTheme();

  return (
    <Screen band={<BandHeader title="Ajustes" />}>
      <Card raised>
        <Row gap="md">
          <View aria-hidden style={styles.avatar}>
            <AppText variant="amount" color="onInk" allowFontScaling={false}>
              {[...user.displayName][0]?.toUpperCase()}
            </AppText>
          </View>
          <Column grow gap="xs" style={styles.identity}>
            <AppText variant="section">{user.displayName}</AppText>
            <AppText variant="label" color="muted">
              {user.email}
            </AppText>
            {!user.emailConfirmed && <StatusBadge tone="caution" label="E-mail não confirmado" />}
          </Column>
        </Row>
      </Card>
      <Card title="Seus bancos" style={styles.menu}>
        <RuledRows>
          <MenuRow
            icon="link"
            title="Conexões"
            subtitle="Conectar, renovar ou revogar"
            onPress={() => navigation.navigate('Connections')}
          />
          <MenuRow
            icon="shield-checkmark"
            tone="positive"
            title="Somente leitura"
            subtitle="Permissões e leituras feitas"
            onPress={() => navigation.navigate('ReadOnly')}
          />
          <MenuRow
            icon="pricetags"
            tone="caution"
            title="Regras de categoria"
            subtitle="Criadas com as suas correções"
            onPress={() => navigation.navigate('Rules')}
          />
        </RuledRows>
      </Card>
      <Card title="Sua conta" style={styles.menu}>
        <RuledRows>
          <MenuRow
            icon="person"
            title="Perfil"
            subtitle="Nome e e-mail"
            onPress={() => navigation.navigate('Profile')}
          />
          <MenuRow
            icon="key"
            tone="info"
            title="Segurança"
            subtitle="Senha e chaves de acesso"
            onPress={() => navigation.navigate('Security')}
          />
          <MenuRow
            icon="gift"
            tone="transfer"
            title="Convites"
            subtitle="Chame alguém para o app"
            onPress={() => navigation.navigate('Invites')}
          />
          <MenuRow
            icon="lock-closed"
            tone="positive"
            title="Privacidade"
            subtitle="O que guardamos e como exportar"
            onPress={() => navigation.navigate('Privacy')}
          />
        </RuledRows>
      </Card>
      <Card title="Tema">
        <Row wrap role="radiogroup" aria-label="Tema">
          {THEMES.map(([value, label]) => (
            <Chip key={value} label={label} selected={value === choice} onPress={() => choose(value)} />
          ))}
        </Row>
      </Card>
      <Note icon="lock-closed">Seus dados não são vendidos nem usados para publicidade.</Note>
      <LeaveRows />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  avatar: {
    width: 64,
    height: 64,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brand.ink,
  },
  identity: { alignItems: 'flex-start' },
  menu: { gap: space.xs, paddingBottom: space.xs },
}));
