import { StyleSheet } from 'react-native';
import { AppText, IconCircle, Row, Touchable } from '../../components/common';
import { space } from '../../constants/theme';
import { useAppNavigation, useOpenTab } from '../../navigation/routes';

export function Shortcuts() {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const shortcuts = [
    {
      label: 'Perguntar',
      icon: 'chatbubble-ellipses',
      tone: 'brand',
      open: () => openTab({ screen: 'Chat' }),
    },
    { label: 'Cartões', icon: 'card', tone: 'transfer', open: () => navigation.navigate('Cards') },
    { label: 'Conexões', icon: 'business', tone: 'info', open: () => navigation.navigate('Connections') },
    { label: 'Conectar', icon: 'add-circle', tone: 'positive', open: () => navigation.navigate('Connect') },
  ] as const;

  return (
    <Row wrap>
      {shortcuts.map(({ label, icon, tone, open }) => (
        <Touchable key={label} onPress={open} style={styles.shortcut}>
          <IconCircle icon={icon} tone={tone} size={48} />
          <AppText variant="caption" weight="medium" color="neutral">
            {label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ shortcut: { flexGrow: 1, alignItems: 'center', gap: space.xs } });
