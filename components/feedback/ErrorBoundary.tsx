import CakeSlice from 'lucide-react-native/icons/cake-slice';
import { Component, type ReactNode } from 'react';
import { Page } from '../layout/Page';
import { PageBody } from '../layout/PageBody';
import { Text } from '../text/Text';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  children: ReactNode;
  onError: () => void;
}

interface ErrorBoundaryState {
  reason: string | null;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { reason: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { reason: error instanceof Error ? error.message : '' };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    if (this.state.reason === null) return this.props.children;
    return (
      <Page>
        <PageBody>
          <EmptyState
            icon={CakeSlice}
            title="Something went wrong"
            hint="Everything that you saved is still here. If this keeps happening, close Crumbcoat and open it again."
            action={{ label: 'Try again', onPress: () => this.setState({ reason: null }) }}
          />
          <Text selectable variant="secondary" numberOfLines={4} className="text-center">
            {this.state.reason}
          </Text>
        </PageBody>
      </Page>
    );
  }
}
