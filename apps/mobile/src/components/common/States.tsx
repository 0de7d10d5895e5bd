import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, type Tone } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { messageOf } from '../../services/api';
import { recheckConnectivity } from '../../services/connectivity';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconCircle, type IconName } from './Icon';
import { Note } from './Note';
import { Column } from './Stack';

interface EmptyProps {
  icon: IconName;
  title: string;
  text?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => unknown; busy?: boolean; disabled?: boolean };
  children?: ReactNode;
}

export function EmptyView({ icon, title, text, tone = 'brand', action, children }: EmptyProps) {
  return (
    <Column center gap="md" style={styles.centred}>
      <IconCircle icon={icon} tone={tone} size={72} />
      <Column>
        <AppText variant="title" align="center" role="heading">
          {title}
        </AppText>
        {text && (
          <AppText color="muted" align="center">
            {text}
          </AppText>
        )}
      </Column>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Column>
  );
}

export function LoadingView({ label = 'Carregando…' }: { label?: string }) {
  return (
    <Column center gap="md" role="status" style={styles.centred}>
      <ActivityIndicator aria-hidden size="large" color={useTheme().colors.brand.ink} />
      <AppText color="muted" align="center">
        {label}
      </AppText>
    </Column>
  );
}

export function ErrorView({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  return (
    <EmptyView
      icon="alert-circle"
      tone="negative"
      title="Não foi possível carregar"
      text={messageOf(error)}
      action={{ label: 'Tentar novamente', onPress: onRetry }}
    />
  );
}

interface QueryViewProps<T> {
  query: { data: T | undefined; error: Error | null; isPaused: boolean; refetch: () => unknown };
  children: (data: T) => ReactNode;
}

/** Shows a query's data whenever there is some, saying so if it couldn't be renewed. Otherwise says why not. */
export function QueryView<T>({ query: { data, error, isPaused, refetch }, children }: QueryViewProps<T>) {
  if (data !== undefined) {
    return (
      <>
        {error && (
          <Note tone="caution" action={{ label: 'Tentar novamente', onPress: refetch }}>
            Não foi possível atualizar. Mostrando os últimos dados salvos.
          </Note>
        )}
        {children(data)}
      </>
    );
  }
  if (isPaused) {
    return (
      <EmptyView
        icon="cloud-offline"
        tone="neutral"
        title="Sem conexão"
        text="Estes dados aparecem assim que a conexão voltar."
        action={{ label: 'Tentar novamente', onPress: recheckConnectivity }}
      />
    );
  }
  return error ? <ErrorView error={error} onRetry={refetch} /> : <LoadingView />;
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.md, paddingVertical: space.lg },
  action: { paddingHorizontal: space.xl },
});
