import { Component } from 'react';
import { ErrorScreen } from './ErrorScreen.jsx';

export class RenderErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.reportCrash(error, { operation: 'render' });
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen kind="renderError" onRetry={() => this.setState({ hasError: false })} />;
  }
}
