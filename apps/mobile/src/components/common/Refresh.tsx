import { createContext, use } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { IconButton } from './Button';

export const RefreshContext = createContext<{ refreshing: boolean; onRefresh: () => void } | null>(null);

/** The `refreshControl` of a list inside a Screen that has `onRefresh`. */
export function PullToRefresh(props: Partial<RefreshControlProps>) {
  const { ink } = useTheme().colors.brand;
  return (
    <RefreshControl refreshing={false} {...use(RefreshContext)} tintColor={ink} colors={[ink]} {...props} />
  );
}

/** Stands in for the pull, which browsers lack. */
export function RefreshButton({ variant }: { variant?: 'band' }) {
  const refresh = use(RefreshContext);
  if (Platform.OS !== 'web' || !refresh) return null;
  return (
    <IconButton
      icon="refresh"
      label="Atualizar"
      variant={variant}
      busy={refresh.refreshing}
      onPress={refresh.onRefresh}
    />
  );
}
