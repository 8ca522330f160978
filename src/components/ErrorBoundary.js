import { Component } from 'react';

/** Shows `renderFallback({ error, reset })` in place of children that threw. */
export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return this.props.renderFallback({ error, reset: () => this.setState({ error: null }) });
  }
}
