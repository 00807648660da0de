import { Component, type ReactNode } from "react";

import { ErrorScreen } from "./ErrorScreen";

interface ErrorBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    // Mounting the children again restarts the navigator at Home.
    return this.state.hasError ? (
      <ErrorScreen onGoHome={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
