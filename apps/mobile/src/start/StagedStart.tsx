import { useCallback, useEffect, useState } from 'react';
import { CrashBoundary } from '../components/common';
import { FullApp } from './FullApp';
import { Glance } from './Glance';
import type { SavedHome } from './saved';
import { TakeOverContext } from './TakeOver';

/**
 * Draws a returning user's balance first. The rest of the app's modules run after that frame, since
 * metro.config.ts has each one wait for its first use.
 */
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
      {stage !== 'glance' && <FullApp />}
    </TakeOverContext>
  );
}
