import { Component } from 'react';
import { AppContext } from '../../hooks/useApp.js';
import { CrashNotice } from './CrashNotice.js';

export class CrashBoundary extends Component {
  static contextType = AppContext;

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  state = { crashed: false };

  componentDidCatch(error) {
    this.context.report(error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return <CrashNotice onRetry={() => this.setState({ crashed: false })} />;
  }
}
