import type { BankNotice, Home } from '@pfa/core/contracts/home';
import { useQuery } from '@tanstack/react-query';
import { useConsents } from '../../hooks/useConsents';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/routes';
import { homeQuery } from '../../services/home';
import { isRenewable } from '../../utils/consentStatus';
import { NoticeList } from './NoticeList';

export function Notices({ home }: { home: Home }) {
  const navigation = useAppNavigation();
  const consents = useConsents().data?.consents;
  const { isError } = useQuery({ ...homeQuery, enabled: false });
  const isCutOff = !useIsOnline() || isError;

  function resolve({ kind, institutionId }: BankNotice) {
    const lapsing = consents?.find(
      (consent) => consent.institutionId === institutionId && isRenewable(consent),
    );
    if (lapsing && (kind === 'expired' || kind === 'expiring'))
      navigation.navigate('Connect', { consentId: lapsing.id });
    else navigation.navigate('Connections');
  }
  return <NoticeList home={home} isCutOff={isCutOff} onResolve={resolve} />;
}
