import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ServicesContext } from '@/services/ServicesContext';
import type { AppServices } from '@/services/types';

import { StackScreen } from './StackScreen';

interface ErrorBoundaryProps {
  /** Renders nothing after a crash, for children that have no screen. */
  isSilent?: boolean;
  children: ReactNode;
}

/** Keeps a crash inside one route: the rest of the app, and a guest's ticket, stay reachable. */
export class ErrorBoundary extends Component<Readonly<ErrorBoundaryProps>, { hasError: boolean }> {
  static override contextType = ServicesContext;

  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    (this.context as AppServices).crashReporter.reportError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    if (this.props.isSilent) return null;
    return <CrashNotice onRetry={() => this.setState({ hasError: false })} />;
  }
}

function CrashNotice({ onRetry }: Readonly<{ onRetry: () => void }>) {
  const { t } = useTranslation();
  return (
    <StackScreen>
      <EmptyState
        icon="error-outline"
        tone="error"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </StackScreen>
  );
}
