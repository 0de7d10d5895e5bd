import type { Consent } from '@pfa/core/contracts/consents';
import { useState } from 'react';
import { Button, DetailHeader, EmptyView, Note, QueryView, Screen } from '../../components/common';
import { Dialog } from '../../components/modals/Dialog';
import { useConsents, useRevokeConsent } from '../../hooks/useConsents';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/routes';
import { messageOf } from '../../services/api';
import { notify } from '../../utils/notify';
import { DemoNote } from '../connect/DemoNote';
import { ConsentCard } from './ConsentCard';

function RevokeDialog({ consent, onClose }: { consent: Consent; onClose: () => void }) {
  const revoke = useRevokeConsent();
  const onSuccess = () => {
    onClose();
    notify('Acesso revogado');
  };
  return (
    <Dialog
      visible
      icon="unlink"
      title={`Revogar ${consent.institutionName}?`}
      text="Vamos encerrar o acesso e apagar daqui as contas, transações e faturas dessa conexão. Nada muda na sua conta no banco."
      confirm={{
        label: 'Revogar',
        busy: revoke.isPending,
        onPress: () => revoke.mutate(consent.id, { onSuccess }),
      }}
      error={revoke.error ? messageOf(revoke.error) : undefined}
      onCancel={onClose}
    />
  );
}

export function ConnectionsScreen({ navigation }: ScreenProps<'Connections'>) {
  const query = useConsents();
  const isOnline = useIsOnline();
  const [revoking, setRevoking] = useState<Consent>();
  const connect = {
    label: 'Conectar banco',
    onPress: () => navigation.navigate('Connect'),
    disabled: !isOnline,
  };

  return (
    <Screen header={<DetailHeader title="Conexões" />} onRefresh={query.refetch}>
      {!isOnline && (
        <Note tone="caution">Sem conexão. Para conectar, renovar ou revogar, você precisa estar online.</Note>
      )}
      <QueryView query={query}>
        {({ consents }) =>
          consents.length === 0 ? (
            <EmptyView
              icon="link"
              title="Nenhum banco conectado"
              text="Você escolhe o que compartilhar e pode revogar quando quiser."
              action={connect}
            />
          ) : (
            <>
              <DemoNote />
              {consents.map((consent) => (
                <ConsentCard
                  key={consent.id}
                  consent={consent}
                  disabled={!isOnline}
                  onRenew={() => navigation.navigate('Connect', { consentId: consent.id })}
                  onRevoke={() => setRevoking(consent)}
                />
              ))}
              <Button {...connect} icon="add" variant="outline" />
            </>
          )
        }
      </QueryView>
      {revoking && <RevokeDialog consent={revoking} onClose={() => setRevoking(undefined)} />}
    </Screen>
  );
}
