import { Component } from 'react';

// Reports an error that is thrown while drawing its children, and shows `Notice` in their place.
export class CrashBoundary extends Component {
  static getDerivedStateFromError() {
    return { crashed: true };
  }

  state = { crashed: false };

  componentDidCatch(error) {
    this.props.app.report(error);
  }

  render() {
    const { app, Notice, children } = this.props;
    if (!this.state.crashed) return children;
    return <Notice app={app} onRetry={() => this.setState({ crashed: false })} />;
  }
}
