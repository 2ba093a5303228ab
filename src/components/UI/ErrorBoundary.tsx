import { Component, type ReactNode } from 'react';

interface Props {
  /** Shown in place of the children once they have thrown. `retry` mounts them afresh. */
  fallback: (retry: () => void) => ReactNode;
  onError?: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props> {
  state = { failed: false };

  static getDerivedStateFromError = (): { failed: boolean } => ({ failed: true });

  componentDidCatch(): void {
    this.props.onError?.();
  }

  render(): ReactNode {
    const { fallback, children } = this.props;
    return this.state.failed ? fallback(() => this.setState({ failed: false })) : children;
  }
}
