import { StyleSheet } from 'react-native';
import { AppText } from '../components/common';
import { space, type Tone } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { useDemo } from '../hooks/useConsents';
import { useIsOnline } from '../hooks/useIsOnline';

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

/** What must be known about every figure in the tabs. */
export function StatusStrip() {
  const isOnline = useIsOnline();
  return (
    <>
      {useDemo() && <Strip tone="info">Dados de demonstração</Strip>}
      {!isOnline && <Strip tone="caution">Sem conexão. Mostrando os dados salvos.</Strip>}
    </>
  );
}

const styles = StyleSheet.create({ strip: { paddingHorizontal: space.sm, paddingVertical: 2 } });
