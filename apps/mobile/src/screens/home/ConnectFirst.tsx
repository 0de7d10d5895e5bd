import type { PropsWithChildren } from 'react';
import { EmptyView, type IconName } from '../../components/common';
import { useAppNavigation } from '../../navigation/routes';

interface Props {
  icon: IconName;
  title: string;
  text: string;
}

/** The empty state of any screen that has nothing to show until a bank is linked. */
export function ConnectFirst(props: PropsWithChildren<Props>) {
  const navigation = useAppNavigation();
  return (
    <EmptyView
      {...props}
      action={{ label: 'Conectar banco', onPress: () => navigation.navigate('Connect') }}
    />
  );
}
