import { Component, type ReactNode } from 'react';
import { CrashScreen } from './CrashScreen';

/**
 * Catches render errors below the session. A route-level boundary would remount the session on
 * retry, and open the account's write queue a second time.
 */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
