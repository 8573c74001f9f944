import { Component, type ReactNode } from 'react';

import { devices } from '../device/devices';
import { RecoveryPage } from '../features/recovery/RecoveryPage';
import { t } from '../i18n';

type Props = { children: ReactNode; onReset: () => void };
type State = { crash: { error: unknown } | null };

export class CrashBoundary extends Component<Props, State> {
  override state: State = { crash: null };

  static getDerivedStateFromError(error: unknown): State {
    return { crash: { error } };
  }

  override componentDidCatch(error: unknown): void {
    devices().crashes.report(error);
  }

  override render(): ReactNode {
    if (!this.state.crash) return this.props.children;
    return (
      <RecoveryPage
        title={t('common.recovery.crashTitle')}
        error={this.state.crash.error}
        onRetry={() => this.setState({ crash: null })}
        onReset={this.props.onReset}
      />
    );
  }
}
