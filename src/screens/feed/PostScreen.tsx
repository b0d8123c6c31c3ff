import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/ApiError';
import { HeroScreen } from '@/components/club/HeroScreen';
import { HeroSkeleton } from '@/components/club/HeroSkeleton';
import { RemovedContentScreen } from '@/components/club/RemovedContentScreen';
import { LinkedEvent } from '@/components/feed/LinkedEvent';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { Card } from '@/components/ui/Card';
import { QueryState } from '@/components/ui/QueryState';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { usePost } from '@/hooks/usePosts';
import { useServerTime } from '@/hooks/useServerTime';
import type { ScreenProps } from '@/navigation/types';
import { formatPostAge } from '@/utils/postAge';

const HERO_ASPECT_RATIO = 1.2;

export function PostScreen({ route }: Readonly<ScreenProps<'Post'>>) {
  const { t } = useTranslation();
  const nowMs = useServerTime();
  const query = usePost(route.params.postId);
  if (hasErrorCode(query.error, 'NOT_FOUND'))
    return <RemovedContentScreen title={t('feed.missingTitle')} />;

  const content = (
    <QueryState query={query} skeleton={<HeroSkeleton />}>
      {(post) => (
        <>
          <YStack gap="$xs">
            <Text variant="overline" color="accent">
              {formatPostAge(t, post.publishedAt, nowMs)}
            </Text>
            <Text role="heading" variant="screenTitle">
              {post.title}
            </Text>
          </YStack>
          <Text selectable>{post.body}</Text>
          {post.event && (
            <Card marginTop="$sm" paddingVertical="$xs">
              <LinkedEvent event={post.event} />
            </Card>
          )}
        </>
      )}
    </QueryState>
  );
  return query.data?.image ? (
    <HeroScreen
      title={query.data.title}
      image={query.data.image}
      aspectRatio={HERO_ASPECT_RATIO}
      savedAtMs={query.dataUpdatedAt}
      onRefresh={query.refetch}
    >
      {content}
    </HeroScreen>
  ) : (
    <StackScreen savedAtMs={query.dataUpdatedAt}>
      <ScreenScroll onRefresh={query.refetch}>{content}</ScreenScroll>
    </StackScreen>
  );
}
