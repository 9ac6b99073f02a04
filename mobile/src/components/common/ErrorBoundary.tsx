import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, EmptyState } from '@/components/ui';
import { logger } from '@/utils/logger';

/** Keeps a fault in one screen from taking the help button and the alarm down with it. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  override componentDidCatch(error: Error): void {
    logger.warn('A screen failed', error);
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-page">
        <EmptyState icon="bug-outline" tone="danger" title="This screen could not be shown">
          <Button title="Try again" onPress={() => this.setState({ failed: false })} />
        </EmptyState>
      </View>
    );
  }
}
