import { useRef, useState } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import { Button, DetailHeader, Note, Screen } from '../../components/common';
import { hostOf, routeOf } from './webViewPolicy';

interface Props {
  url: string;
  returnUrl: string;
  onReturn: (url: string) => void;
  onCancel: () => void;
  onUseBrowser: () => void;
}

/** The bank's own page, in private mode. It gets no script and no message bridge, so we can't see what is typed. */
export function BankWebView({ url, returnUrl, onReturn, onCancel, onUseBrowser }: Props) {
  const [host, setHost] = useState(hostOf(url));
  const [problem, setProblem] = useState<string>();
  const hasReturned = useRef(false);

  function follow(next: string) {
    const route = routeOf(next, { startUrl: url, returnUrl });
    if (route === 'return' && !hasReturned.current) {
      hasReturned.current = true;
      onReturn(next);
    }
    return route;
  }

  function shouldLoad(request: { url: string; isTopFrame?: boolean }): boolean {
    const route = follow(request.url);
    if (request.isTopFrame === false) return route === 'load';
    if (route === 'system')
      Linking.openURL(request.url).catch(() => setProblem('Não encontramos o app do banco neste aparelho.'));
    if (route === 'block') setProblem('Bloqueamos um endereço sem conexão segura.');
    return route === 'load';
  }

  return (
    <Screen
      scroll={false}
      header={<DetailHeader title={host} closes onBack={onCancel} />}
      footer={
        <>
          {problem && <Note tone="caution">{problem}</Note>}
          <Button
            label="Abrir no navegador"
            icon="open-outline"
            variant="text"
            small
            onPress={onUseBrowser}
          />
        </>
      }
    >
      <WebView
        testID="bank-page"
        source={{ uri: url }}
        incognito
        // Otherwise the library hands every other scheme to the system without asking `shouldLoad`.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={shouldLoad}
        // Android doesn't ask before following a form's redirect.
        onNavigationStateChange={(page) => follow(page.url) === 'load' && setHost(hostOf(page.url) || host)}
        onOpenWindow={() => setProblem('O banco quer abrir outra janela. Continue no navegador.')}
        onError={() => setProblem('A página do banco não abriu. Tente no navegador.')}
        mixedContentMode="never"
        allowFileAccess={false}
        allowsLinkPreview={false}
        saveFormDataDisabled
        startInLoadingState
      />
    </Screen>
  );
}
