import type { ReactElement } from 'react';

import { ErrorBoundary } from '@/components/screen/ErrorBoundary';

export function renderScreenLayout({ children }: Readonly<{ children: ReactElement }>) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}
