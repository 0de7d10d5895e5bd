import { useEffect, useState, type ComponentType } from 'react';
import { ErrorView, LoadingView } from '../components/common';

const loaders: (() => Promise<unknown>)[] = [];

/**
 * A component whose code stays out of the web's first load. Unlike React.lazy, it can try again
 * after a failed download.
 */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const loaded: { Component?: ComponentType<Props> } = {};
  const fetchCode = async () => {
    loaded.Component ??= await load();
  };
  loaders.push(fetchCode);

  return function OnDemand(props: Props) {
    const [status, setStatus] = useState(loaded.Component ? 'ready' : 'loading');
    useEffect(() => {
      if (status !== 'loading') return;
      fetchCode().then(
        () => setStatus('ready'),
        () => setStatus('failed'),
      );
    }, [status]);

    if (loaded.Component) return <loaded.Component {...props} />;
    return status === 'failed' ? (
      <ErrorView error={null} onRetry={() => setStatus('loading')} />
    ) : (
      <LoadingView />
    );
  };
}

// Declared here so that it is preloaded also before Home, whose modules wait for their first use, has opened.
export const LateBalanceCurve = onDemand(() =>
  import('../components/charts/BalanceCurve').then((code) => code.BalanceCurve),
);

const PRELOAD_DELAY_MS = 1_000;

/** Fetches that code once the first screen is up, so that every screen opens if the connection drops. */
export function usePreloadedCode(): void {
  useEffect(() => {
    const timer = setTimeout(() => void Promise.allSettled(loaders.map((load) => load())), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
