import type { Consent } from '@pfa/core/contracts/consents';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Card,
  FactRow,
  IconCircle,
  Note,
  Row,
  RuledRows,
  StatusBadge,
} from '../../components/common';
import { CONSENT_STATUS_LOOK, SCOPE_LOOK } from '../../constants/consentLook';
import { isOnFirstSync, isRenewable } from '../../utils/consentStatus';
import { dateOf, momentOf } from '../../utils/dates';

function Notices({ consent }: { consent: Consent }) {
  const { status, expiringSoon, lastSyncError, endReason, revocationPending } = consent;
  return (
    <>
      {status === 'pending' && <Note>Aguardando a sua autorização no banco.</Note>}
      {expiringSoon && (
        <Note tone="caution">Esta autorização vence em breve. Renove para continuar recebendo os dados.</Note>
      )}
      {status === 'expired' && (
        <Note tone="caution">
          Este banco saiu do saldo e da projeção. O histórico continua disponível para consulta.
        </Note>
      )}
      {status === 'active' && lastSyncError && <Note tone="caution">{lastSyncError}</Note>}
      {endReason && <Note tone={status === 'failed' ? 'negative' : 'neutral'}>{endReason}</Note>}
      {revocationPending && status === 'revoked' && (
        <Note tone="info">
          Os dados já foram apagados daqui. O banco ainda não confirmou a revogação, e vamos insistir até
          confirmar.
        </Note>
      )}
    </>
  );
}

function Facts({ consent }: { consent: Consent }) {
  const { status, expiresAt, lastSyncAt } = consent;
  if (status !== 'active' && status !== 'expired') return null;
  const neverSynced = isOnFirstSync(consent) ? 'Buscando dados…' : 'Nenhuma';
  return (
    <RuledRows>
      <FactRow
        icon="calendar-outline"
        label={status === 'expired' ? 'Expirou em' : 'Válido até'}
        value={expiresAt ? dateOf(expiresAt) : 'Sem prazo'}
      />
      <FactRow
        icon="sync-outline"
        label="Última atualização"
        value={lastSyncAt ? momentOf(lastSyncAt) : neverSynced}
      />
    </RuledRows>
  );
}

function renewalLabel(consent: Consent): string | undefined {
  if (isRenewable(consent)) return 'Renovar';
  return consent.status === 'failed' || consent.status === 'pending' ? 'Tentar novamente' : undefined;
}

interface Props {
  consent: Consent;
  disabled: boolean;
  onRenew: () => void;
  onRevoke: () => void;
}

export function ConsentCard({ consent, disabled, onRenew, onRevoke }: Props) {
  const { institutionName, status, scopes } = consent;
  const look = CONSENT_STATUS_LOOK[status];
  const renewal = renewalLabel(consent);
  const action = { variant: 'tinted', small: true, disabled, style: styles.action } as const;

  return (
    <Card role="group" aria-label={institutionName}>
      <Row gap="ms">
        <IconCircle icon="business" tone={status === 'revoked' ? 'neutral' : 'brand'} />
        <AppText weight="bold" role="heading" style={styles.name}>
          {institutionName}
        </AppText>
        <StatusBadge {...look} />
      </Row>
      <Row wrap gap="xs">
        {scopes.map((scope) => (
          <StatusBadge
            key={scope}
            tone="neutral"
            icon={SCOPE_LOOK[scope].icon}
            label={SCOPE_LOOK[scope].label}
          />
        ))}
      </Row>
      <Facts consent={consent} />
      <Notices consent={consent} />
      {status !== 'revoked' && (
        <Row wrap>
          {renewal && <Button {...action} label={renewal} icon="refresh" onPress={onRenew} />}
          <Button {...action} label="Revogar" icon="unlink" tone="negative" onPress={onRevoke} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 }, action: { flexGrow: 1 } });
