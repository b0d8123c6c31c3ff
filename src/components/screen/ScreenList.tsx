import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { QueryFallback, type LoadableQuery } from '@/components/ui/QueryState';
import { YStack } from '@/components/ui/Stack';
import { useColors } from '@/theme/useColors';

import { useScrollProps } from './useScrollProps';

/** The part of a paged query that loads more. A plain query has none of it. */
interface Paging {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface ScreenListProps<Item> {
  query: LoadableQuery<unknown> & Paging;
  /** The query's data, or a part of it. Undefined until there is data. */
  items: readonly Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  skeleton?: ReactNode;
  empty: EmptyStateProps;
  /** Draws the rows as one card with dividers, like ListGroup. */
  isGrouped?: boolean;
  /** Replaces the query's refetch when the header has queries of its own. */
  onRefresh?: () => Promise<unknown>;
}

/** A screen's virtualized list, with all its states, pull to refresh and paging. */
export function ScreenList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  header,
  skeleton,
  empty,
  isGrouped,
  onRefresh = query.refetch,
}: Readonly<ScreenListProps<Item>>) {
  const lastIndex = (items?.length ?? 0) - 1;
  return (
    <FlatList
      {...useScrollProps(onRefresh)}
      data={items}
      keyExtractor={(item) => item.id}
      initialNumToRender={isGrouped ? 12 : 6}
      windowSize={7}
      renderItem={({ item, index }) =>
        isGrouped ? (
          <GroupedRow isFirst={index === 0} isLast={index === lastIndex}>
            {renderItem(item, index)}
          </GroupedRow>
        ) : (
          renderItem(item, index)
        )
      }
      ItemSeparatorComponent={isGrouped ? undefined : CardGap}
      ListHeaderComponent={
        header ? (
          <YStack gap="$md" marginBottom="$md">
            {header}
          </YStack>
        ) : null
      }
      ListEmptyComponent={
        items ? <EmptyState {...empty} /> : <QueryFallback query={query} skeleton={skeleton} />
      }
      ListFooterComponent={<PagingFooter paging={query} />}
      onEndReached={() =>
        query.hasNextPage &&
        !query.isFetchingNextPage &&
        !query.isFetchNextPageError &&
        query.fetchNextPage?.()
      }
    />
  );
}

function CardGap() {
  return <YStack height="$md" />;
}

function GroupedRow({
  isFirst,
  isLast,
  children,
}: Readonly<{ isFirst: boolean; isLast: boolean; children: ReactNode }>) {
  return (
    <YStack
      paddingHorizontal="$lg"
      backgroundColor="$surface"
      {...(isFirst && { borderTopLeftRadius: '$card', borderTopRightRadius: '$card' })}
      {...(isLast && { borderBottomLeftRadius: '$card', borderBottomRightRadius: '$card' })}
    >
      {!isFirst && <Divider />}
      {children}
    </YStack>
  );
}

function PagingFooter({ paging }: Readonly<{ paging: Paging }>) {
  const { isFetchingNextPage, isFetchNextPageError, fetchNextPage } = paging;
  const { t } = useTranslation();
  const colors = useColors();
  if (!isFetchingNextPage && !isFetchNextPageError) return null;
  return (
    <YStack alignItems="center" padding="$lg">
      {isFetchingNextPage ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
      ) : (
        <Button
          label={t('common.loadMoreFailed')}
          variant="secondary"
          size="small"
          onPress={() => fetchNextPage?.()}
        />
      )}
    </YStack>
  );
}
