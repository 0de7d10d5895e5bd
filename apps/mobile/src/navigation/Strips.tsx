import { StyleSheet } from 'react-native';
import { AppText } from '../components/common';
import { space, type Tone } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';

function Strip({ tone, children }: { tone: Tone; children: string }) {
  return (
    <AppText
      role="status"
      variant="caption"
      weight="medium"
      color={tone}
      align="center"
      style={[styles.strip, { backgroundColor: useTheme().colors[tone].tint }]}
    >
      {children}
    </AppText>
  );
}

export const DemoStrip = () => <Strip tone="info">Dados de demonstração</Strip>;
export const OfflineStrip = () => <Strip tone="caution">Sem conexão. Mostrando os dados salvos.</Strip>;

const styles = StyleSheet.create({ strip: { paddingHorizontal: space.sm, paddingVertical: 2 } });
