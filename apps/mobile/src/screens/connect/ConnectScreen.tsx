import type { Institution } from '@pfa/core/contracts/consents';
import { useEffect, useState } from 'react';
import { DetailHeader, EmptyView, QueryView, Screen } from '../../components/common';
import { useBankLink } from '../../hooks/useBankLink';
import { useConsents } from '../../hooks/useConsents';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/routes';
import { BankWebView } from './BankWebView';
import { InstitutionPicker } from './InstitutionPicker';
import { LinkProgress } from './LinkProgress';
import { RenewalReview } from './RenewalReview';
import { ScopeForm } from './ScopeForm';

export function ConnectScreen({ navigation, route }: ScreenProps<'Connect'>) {
  const link = useBankLink();
  const consents = useConsents();
  const isOnline = useIsOnline();
  const [institution, setInstitution] = useState<Institution>();
  const { consent, webView, cancel } = link;

  useEffect(() => navigation.addListener('beforeRemove', cancel), [navigation, cancel]);

  if (consent && webView) {
    return (
      <BankWebView
        {...webView}
        onReturn={link.takeReturn}
        onCancel={cancel}
        onUseBrowser={() => link.renew(consent, true)}
      />
    );
  }

  const header = <DetailHeader title="Conectar banco" closes />;
  if (consent) {
    const chooseAnother = () => {
      link.reset();
      setInstitution(undefined);
      navigation.setParams({ consentId: undefined });
    };
    return (
      <Screen header={header}>
        <LinkProgress link={link} consent={consent} onChooseAnother={chooseAnother} />
      </Screen>
    );
  }

  if (institution && consents.data) {
    return (
      <ScopeForm
        institution={institution}
        cpf={consents.data}
        link={link}
        onBack={() => setInstitution(undefined)}
      />
    );
  }

  return (
    <Screen header={header}>
      {isOnline ? (
        <QueryView query={consents}>
          {(list) => {
            const renewed = list.consents.find(({ id }) => id === route.params?.consentId);
            return renewed ? (
              <RenewalReview consent={renewed} link={link} />
            ) : (
              <InstitutionPicker onPick={setInstitution} />
            );
          }}
        </QueryView>
      ) : (
        <EmptyView
          icon="cloud-offline"
          tone="neutral"
          title="Sem conexão"
          text="Para conectar um banco, você precisa estar online."
        />
      )}
    </Screen>
  );
}
