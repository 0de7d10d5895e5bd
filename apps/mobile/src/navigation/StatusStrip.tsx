import { useDemo } from '../hooks/useConsents';
import { useIsOnline } from '../hooks/useIsOnline';
import { DemoStrip, OfflineStrip } from './Strips';

/** What must be known about every figure in the tabs. */
export function StatusStrip() {
  const isOnline = useIsOnline();
  return (
    <>
      {useDemo() && <DemoStrip />}
      {!isOnline && <OfflineStrip />}
    </>
  );
}
