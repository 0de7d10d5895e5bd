import { StatusBadge, Touchable } from '../../components/common';
import type { Navigate } from '../../navigation/routes';

export function ReadOnlySeal({ navigate }: { navigate?: Navigate }) {
  return (
    <Touchable
      accessibilityHint="Mostra o que o app pode ler"
      onPress={navigate && (() => navigate('ReadOnly'))}
    >
      <StatusBadge label="Somente leitura" tone="positive" icon="shield-checkmark" />
    </Touchable>
  );
}
