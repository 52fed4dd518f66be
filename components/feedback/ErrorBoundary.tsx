import CakeSlice from 'lucide-react-native/icons/cake-slice';
import { Component, type ReactNode } from 'react';
import { Page } from '../layout/Page';
import { PageBody } from '../layout/PageBody';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  children: ReactNode;
  onError: () => void;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Page>
        <PageBody>
          <EmptyState
            icon={CakeSlice}
            title="Something went wrong"
            hint="Everything that you saved is still here. If this keeps happening, close Crumbcoat and open it again."
            action={{ label: 'Try again', onPress: () => this.setState({ failed: false }) }}
          />
        </PageBody>
      </Page>
    );
  }
}
