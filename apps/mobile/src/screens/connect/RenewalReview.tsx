import type { Consent } from '@pfa/core/contracts/consents';
import { AppText, Button, Card, MenuRow, Note, RuledRows } from '../../components/common';
import { SCOPE_LOOK } from '../../constants/consentLook';
import type { BankLink } from '../../hooks/useBankLink';
import { messageOf } from '../../services/api';
import { LinkSteps } from './LinkProgress';
import { ReadOnlyPromise } from './ReadOnlyPromise';

export function RenewalReview({ consent, link }: { consent: Consent; link: BankLink }) {
  if (link.step === 'redirecting')
    return <LinkSteps step="redirecting" institutionName={consent.institutionName} />;

  return (
    <>
      <Card title={consent.institutionName}>
        <AppText variant="label" color="muted">
          Autorize de novo no banco para compartilhar os dados abaixo.
          {consent.lastSyncAt && ' Seu histórico e suas categorias continuam como estão.'}
        </AppText>
        <RuledRows>
          {consent.scopes.map((scope) => (
            <MenuRow
              key={scope}
              icon={SCOPE_LOOK[scope].icon}
              title={SCOPE_LOOK[scope].label}
              subtitle={SCOPE_LOOK[scope].shares}
            />
          ))}
        </RuledRows>
      </Card>
      <ReadOnlyPromise />
      {link.error && <Note tone="negative">{messageOf(link.error)}</Note>}
      <Button label="Continuar para o banco" onPress={() => link.renew(consent)} />
    </>
  );
}
