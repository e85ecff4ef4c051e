import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { ScrollingEmptyState } from '../../components/ScrollingEmptyState';
import { getServices } from '../../services/services';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that threw during rendering with a screen that mounts it again. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    getServices().reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ScrollingEmptyState
          art="error"
          title="Something went wrong"
          body="That’s on us. Your profile and messages are safe."
          action={{ label: 'Try again', icon: 'refresh', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
