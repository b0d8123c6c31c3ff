import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import { translateError } from '@/i18n/translateError';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { SkeletonList } from './Skeleton';
import { XStack, YStack } from './Stack';
import { Text } from './Text';

const SLOW_LOAD_MS = 5000;

/** The part of a plain or paged query that decides what a screen shows. */
export interface LoadableQuery<Data> extends Pick<UseQueryResult, 'error' | 'isFetching'> {
  data: Data | undefined;
  refetch: () => Promise<unknown>;
}

interface QueryFallbackProps {
  query: LoadableQuery<unknown>;
  skeleton?: ReactNode;
}

/** Renders the data whenever there is some, cached or not, and otherwise the reason why there is none. */
export function QueryState<Data>({
  query,
  skeleton,
  children,
}: Readonly<
  QueryFallbackProps & { query: LoadableQuery<Data>; children: (data: Data) => ReactNode }
>) {
  return query.data === undefined ? (
    <QueryFallback query={query} skeleton={skeleton} />
  ) : (
    children(query.data)
  );
}

/** The offline, error or loading state of a query without data. */
export function QueryFallback({
  query,
  skeleton = <SkeletonList />,
}: Readonly<QueryFallbackProps>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retry = () => void query.refetch();
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off"
        tone="warning"
        title={t('common.notSavedTitle')}
        message={t('common.notSavedMessage')}
      />
    );
  }
  if (query.error) {
    const action = { label: t('common.retry'), isLoading: query.isFetching, onPress: retry };
    return (
      <EmptyState
        icon="error-outline"
        tone="error"
        title={t('common.loadFailed')}
        message={translateError(t, query.error)}
        action={action}
      />
    );
  }
  return <LoadingState skeleton={skeleton} />;
}

function LoadingState({ skeleton }: Readonly<{ skeleton: ReactNode }>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (isSlow) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_LOAD_MS);
    return () => clearTimeout(timer);
  }, [isSlow]);

  function retry() {
    setIsSlow(false);
    // refetch() would wait for the stalled first request. A reset sends a new one.
    void queryClient.resetQueries({
      type: 'active',
      predicate: ({ state }) => state.data === undefined,
    });
  }

  return (
    <YStack gap="$md">
      {isSlow && (
        <XStack alignItems="center" gap="$md">
          <Text variant="caption" color="muted" flex={1}>
            {t('common.slowLoad')}
          </Text>
          <Button label={t('common.retry')} variant="secondary" size="small" onPress={retry} />
        </XStack>
      )}
      <YStack accessible role="progressbar" aria-label={t('common.loading')} gap="$md">
        {skeleton}
      </YStack>
    </YStack>
  );
}
