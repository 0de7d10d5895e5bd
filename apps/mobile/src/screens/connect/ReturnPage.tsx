import { useEffect, useState } from 'react';
import { Button, EmptyView, ErrorView, LoadingView, Screen } from '../../components/common';
import { APP_RETURN_URL } from '../../constants/identity';
import { deliverReturn } from '../../services/bankReturn';
import type { UserStorage } from '../../services/userStorage';

type Outcome = 'delivering' | 'delivered' | 'elsewhere' | { error: unknown };

/**
 * The web page to which the bank sends the user. In the web app's own popup it delivers the answer and
 * closes. In a phone's browser, which knows no such consent, it passes the answer on to the app.
 */
export function ReturnPage({ storage }: { storage?: UserStorage }) {
  const [{ href, hash }] = useState(() => new URL(window.location.href));
  const [outcome, setOutcome] = useState<Outcome>(storage ? 'delivering' : 'elsewhere');

  useEffect(() => {
    window.history.replaceState(null, '', window.location.pathname);
    if (outcome === 'delivered') window.close();
    if (outcome !== 'delivering' || !storage) return;
    deliverReturn(storage, href).then(
      (wasAwaited) => setOutcome(wasAwaited ? 'delivered' : 'elsewhere'),
      (error: unknown) => setOutcome({ error }),
    );
  }, [outcome, storage, href]);

  const openWebApp = () => window.location.replace('/');
  return (
    <Screen>
      {outcome === 'delivering' && <LoadingView label="Confirmando com o banco…" />}
      {outcome === 'delivered' && (
        <EmptyView
          icon="checkmark"
          title="Resposta do banco recebida"
          text="Você já pode fechar esta janela."
          action={{ label: 'Continuar', onPress: openWebApp }}
        />
      )}
      {outcome === 'elsewhere' && (
        <EmptyView
          icon="phone-portrait"
          title="Continue no app"
          text="Volte ao app em que você começou a conexão para concluí-la."
          action={{ label: 'Voltar ao app', onPress: () => window.location.assign(APP_RETURN_URL + hash) }}
        >
          <Button label="Abrir a versão web" variant="text" onPress={openWebApp} />
        </EmptyView>
      )}
      {typeof outcome === 'object' && (
        <ErrorView error={outcome.error} onRetry={() => setOutcome('delivering')} />
      )}
    </Screen>
  );
}
