import { Component, type ReactNode } from 'react';

import { useT } from '../../i18n';
import { reportCrash } from '../../services/crashReports';
import { EmptyState, Screen } from '../ui';

function Crashed({ onRetry }: { onRetry: () => void }) {
  const t = useT();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('shell.crashed')}
        text={t('shell.crashedHint')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

/** Reports a failure to draw its children, and offers to draw them anew. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: Error) {
    reportCrash(error);
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return <Crashed onRetry={() => this.setState({ crashed: false })} />;
  }
}
