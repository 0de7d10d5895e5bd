import { useCallback, useEffect, useState } from 'react';
import { CrashBoundary } from '../components/common';
import { FullApp } from './FullApp';
import { Glance } from './Glance';
import type { SavedHome } from './saved';
import { TakeOverContext } from './TakeOver';

/** A browser draws no frames in a background tab, whose app must still start and hear of a sign-out. */
const MAX_FRAME_WAIT_MS = 250;

function afterFirstFrame(run: () => void) {
  // A frame's callbacks run before it is painted, and a timer set there runs after.
  requestAnimationFrame(() => setTimeout(run));
  const timer = setTimeout(run, MAX_FRAME_WAIT_MS);
  return () => clearTimeout(timer);
}

/**
 * Draws a returning user's balance first. The rest of the app's modules run after that frame, since
 * metro.config.ts has each one wait for its first use.
 */
export function StagedStart({ savedHome }: { savedHome: SavedHome | null }) {
  const [glance, setGlance] = useState(savedHome);
  const [hasAppStarted, setAppStarted] = useState(!savedHome);
  const takeOver = useCallback(() => setGlance(null), []);

  useEffect(() => afterFirstFrame(() => setAppStarted(true)), []);

  return (
    <TakeOverContext value={takeOver}>
      <CrashBoundary>{glance && <Glance {...glance} />}</CrashBoundary>
      {hasAppStarted && <FullApp />}
    </TakeOverContext>
  );
}
