import { StatusBadge, Touchable } from '../../components/common';
import { useAppNavigation } from '../../navigation/routes';

export function ReadOnlySeal() {
  const navigation = useAppNavigation();
  return (
    <Touchable
      accessibilityHint="Mostra o que o app pode ler"
      onPress={() => navigation.navigate('ReadOnly')}
    >
      <StatusBadge label="Somente leitura" tone="positive" icon="shield-checkmark" />
    </Touchable>
  );
}
