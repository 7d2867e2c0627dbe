import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { Column } from './Stack';

interface ErrorBoundaryProps {
  /** Runs before the children are mounted again. */
  onRetry: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  private handleRetry = () => {
    this.props.onRetry();
    this.setState({ hasError: false });
  };

  override render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <Column fill justify="center">
          <EmptyState
            images={['cooking', 'fire', 'droplet']}
            tint="dinnerTint"
            title="Something went wrong"
            message="Your data is still on this phone. Trying again takes you back to the start."
          >
            <Button label="Try again" onPress={this.handleRetry} />
          </EmptyState>
        </Column>
      </Screen>
    );
  }
}
