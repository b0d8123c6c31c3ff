import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/ApiError';
import { ArtworkHero } from '@/components/club/ArtworkHero';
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

  const hero = query.data?.image && (
    <ArtworkHero
      image={query.data.image}
      title={query.data.title}
      aspectRatio={HERO_ASPECT_RATIO}
    />
  );
  return (
    <StackScreen hasFloatingHeader={Boolean(hero)} savedAtMs={query.dataUpdatedAt}>
      <ScreenScroll hero={hero} onRefresh={query.refetch}>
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
      </ScreenScroll>
    </StackScreen>
  );
}
