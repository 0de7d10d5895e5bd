import { Component, type PropsWithChildren } from 'react';
import { ErrorView } from './States';

/** Keeps a screen that fails to draw, or whose code fails to arrive, from blanking the whole app. */
export class CrashBoundary extends Component<PropsWithChildren, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return <ErrorView error={null} onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
