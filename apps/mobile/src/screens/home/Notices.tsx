import { formatMoment } from '@pfa/core/calendar';
import type { BankNotice, Home } from '@pfa/core/contracts/home';
import { useQuery } from '@tanstack/react-query';
import { Note } from '../../components/common';
import { useConsents } from '../../hooks/useConsents';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/routes';
import { homeQuery } from '../../services/home';
import { isRenewable } from '../../utils/consentStatus';

const STALE_AFTER_MS = 24 * 60 * 60 * 1000;

const ACTIONS: Record<BankNotice['kind'], string> = {
  expired: 'Renovar',
  expiring: 'Renovar',
  'no-balance': 'Ver conexões',
  'sync-problem': 'Ver conexões',
};

/** The server's verdict ages with the saved reply, so the phone's clock judges too when it can't be asked. */
function StaleBanner({ syncedAt, stale }: { syncedAt: Date; stale: boolean }) {
  const { isError } = useQuery({ ...homeQuery, enabled: false });
  const isCutOff = !useIsOnline() || isError;
  const now = new Date();
  if (!stale && !(isCutOff && now.getTime() - syncedAt.getTime() > STALE_AFTER_MS)) return null;
  return (
    <Note tone="caution" icon="time">
      Dados desatualizados: a última atualização foi há mais de 24 horas ({formatMoment(syncedAt, now)}).
    </Note>
  );
}

export function Notices({ home: { syncedAt, stale, notices } }: { home: Home }) {
  const navigation = useAppNavigation();
  const consents = useConsents().data?.consents;
  function resolve({ kind, institutionId }: BankNotice) {
    const lapsing = consents?.find(
      (consent) => consent.institutionId === institutionId && isRenewable(consent),
    );
    if (lapsing && (kind === 'expired' || kind === 'expiring'))
      navigation.navigate('Connect', { consentId: lapsing.id });
    else navigation.navigate('Connections');
  }
  return (
    <>
      {syncedAt && <StaleBanner syncedAt={new Date(syncedAt)} stale={stale} />}
      {notices.map((notice) => (
        <Note
          key={notice.text}
          tone={notice.kind === 'expiring' ? 'info' : 'caution'}
          action={{ label: ACTIONS[notice.kind], onPress: () => resolve(notice) }}
        >
          {notice.text}
        </Note>
      ))}
    </>
  );
}
