import { formatMoment } from '@pfa/core/calendar';
import type { BankNotice, Home } from '@pfa/core/contracts/home';
import { Note } from '../../components/common';

const STALE_AFTER_MS = 24 * 60 * 60 * 1000;

const ACTIONS: Record<BankNotice['kind'], string> = {
  expired: 'Renovar',
  expiring: 'Renovar',
  'no-balance': 'Ver conexões',
  'sync-problem': 'Ver conexões',
};

interface Props {
  home: Home;
  /** The server can't be asked. */
  isCutOff: boolean;
  onResolve: (notice: BankNotice) => void;
}

/** The server's verdict ages with the saved reply, so the phone's clock judges too when it can't be asked. */
function StaleBanner({ syncedAt, stale, isCutOff }: { syncedAt: Date; stale: boolean; isCutOff: boolean }) {
  const now = new Date();
  if (!stale && !(isCutOff && now.getTime() - syncedAt.getTime() > STALE_AFTER_MS)) return null;
  return (
    <Note tone="caution" icon="time">
      Dados desatualizados: a última atualização foi há mais de 24 horas ({formatMoment(syncedAt, now)}).
    </Note>
  );
}

export function NoticeList({ home: { syncedAt, stale, notices }, isCutOff, onResolve }: Props) {
  return (
    <>
      {syncedAt && <StaleBanner syncedAt={new Date(syncedAt)} stale={stale} isCutOff={isCutOff} />}
      {notices.map((notice) => (
        <Note
          key={notice.text}
          tone={notice.kind === 'expiring' ? 'info' : 'caution'}
          action={{ label: ACTIONS[notice.kind], onPress: () => onResolve(notice) }}
        >
          {notice.text}
        </Note>
      ))}
    </>
  );
}
