import { Component, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';

/** A fault in one screen leaves the others, and the alerts, working. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { error?: Error }> {
  override state: { error?: Error } = {};

  static getDerivedStateFromError(error: Error): { error: Error } {
    return { error };
  }

  override render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <Screen title="Something went wrong">
        <EmptyState
          icon="alert-circle-outline"
          tone="warning"
          title="This screen could not be shown"
          text={this.state.error.message}
        >
          <Button label="Try again" onPress={() => this.setState({ error: undefined })} />
        </EmptyState>
      </Screen>
    );
  }
}
