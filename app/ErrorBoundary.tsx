import { useQueryClient } from '@tanstack/react-query';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useIsOnline } from '@/hooks/network';
import { StandaloneView } from './StandaloneView';

interface State {
  hasError: boolean;
}

function CrashView({ onReload }: { onReload: () => void }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  function reloadApp(): void {
    // Cached data may be the cause. Offline it is kept, because the clock needs it.
    if (isOnline) queryClient.removeQueries();
    onReload();
  }

  return (
    <StandaloneView>
      <EmptyState
        icons={['tool', 'alert-triangle', 'refresh-cw']}
        tone="error"
        title={t('common.crash.title')}
        body={t('common.crash.body')}
        action={{ label: t('common.crash.action'), onPress: reloadApp }}
      />
    </StandaloneView>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashView onReload={() => this.setState({ hasError: false })} />;
  }
}
