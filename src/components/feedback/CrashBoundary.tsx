import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

interface CrashBoundaryProps {
  children: ReactNode;
}

interface CrashState {
  hasCrashed: boolean;
}

export class CrashBoundary extends Component<CrashBoundaryProps, CrashState> {
  state: CrashState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashState {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState icon={TriangleAlert} title="Bunting hit a snag" hint="Everything that you saved is safe.">
        <Button label="Start again" onPress={() => this.setState({ hasCrashed: false })} />
      </EmptyState>
    );
  }
}
