import { Component, type PropsWithChildren } from 'react';

import { ErrorScreen } from './ErrorScreen';

/** Restarting remounts the children. The store is outside the boundary, so its data is kept. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <ErrorScreen kind="renderFailed" onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
