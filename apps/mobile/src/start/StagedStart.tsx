import { memo, useCallback, useEffect, useState } from 'react';
import { CrashBoundary } from '../components/common/CrashBoundary';
import { Glance } from './Glance';
import type { SavedHome } from './saved';
import { TakeOverContext } from './TakeOver';

const LateApp = memo(function LateApp() {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would run these modules before the first frame.
  const { FullApp } = require('./FullApp') as typeof import('./FullApp');
  return <FullApp />;
});

/** Draws a returning user's balance first, and only then runs the code of the rest of the app. */
export function StagedStart({ savedHome }: { savedHome: SavedHome | null }) {
  const [stage, setStage] = useState<'glance' | 'both' | 'app'>(savedHome ? 'glance' : 'app');
  const takeOver = useCallback(() => setStage('app'), []);

  useEffect(() => {
    // A frame's callbacks run before it is painted, and a timer set there runs after.
    if (stage === 'glance') requestAnimationFrame(() => setTimeout(() => setStage('both')));
  }, [stage]);

  return (
    <TakeOverContext value={takeOver}>
      <CrashBoundary>{savedHome && stage !== 'app' && <Glance {...savedHome} />}</CrashBoundary>
      {stage !== 'glance' && <LateApp />}
    </TakeOverContext>
  );
}
