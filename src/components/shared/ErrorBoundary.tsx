import { Component, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  /** `resetError` mounts `children` anew. */
  renderFallback: (resetError: () => void) => ReactNode;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return this.props.renderFallback(() => this.setState({ hasError: false }));
    }
    return this.props.children;
  }
}
