import { formatMoment } from '@pfa/core/calendar';
import type { BankNotice, Home } from '@pfa/core/contracts/home';
import { useQuery } from '@tanstack/react-query';
import { Note } from '../../components/common';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/routes';
import { homeQuery } from '../../services/home';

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
  return (
    <>
      {syncedAt && <StaleBanner syncedAt={new Date(syncedAt)} stale={stale} />}
      {notices.map(({ kind, text }) => (
        <Note
          key={text}
          tone={kind === 'expiring' ? 'info' : 'caution'}
          action={{ label: ACTIONS[kind], onPress: () => navigation.navigate('Connections') }}
        >
          {text}
        </Note>
      ))}
    </>
  );
}
