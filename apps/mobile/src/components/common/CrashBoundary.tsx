import { Component, type PropsWithChildren, type ReactNode } from 'react';

type Props = PropsWithChildren<{ fallback?: (retry: () => void) => ReactNode }>;

/** Keeps a screen that fails to draw, or whose code fails to arrive, from blanking the whole app. */
export class CrashBoundary extends Component<Props, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return this.props.fallback?.(() => this.setState({ hasFailed: false }));
  }
}
