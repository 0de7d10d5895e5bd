import { useRef, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { Button, DetailHeader, EmptyView, Note, Screen } from '../../components/common';
import { useTheme } from '../../contexts/ThemeContext';
import { hostOf, routeOf } from './webViewPolicy';

interface Props {
  url: string;
  returnUrl: string;
  onReturn: (url: string) => void;
  onCancel: () => void;
  onUseBrowser: () => void;
}

/** Replaces the library's page, which is in English. */
const PageFailure = () => (
  <View style={[StyleSheet.absoluteFill, { backgroundColor: useTheme().colors.page }]}>
    <EmptyView
      icon="alert-circle"
      tone="negative"
      title="A página do banco não abriu"
      text="Tente abrir no navegador."
    />
  </View>
);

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
        renderError={() => <PageFailure />}
        mixedContentMode="never"
        allowFileAccess={false}
        allowsLinkPreview={false}
        saveFormDataDisabled
        startInLoadingState
      />
    </Screen>
  );
}
