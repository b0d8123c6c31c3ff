import { useTranslation } from 'react-i18next';

import type { Post } from '@/api/schema';
import { Artwork } from '@/components/ui/Artwork';
import { Card } from '@/components/ui/Card';
import { Perforation } from '@/components/ui/Perforation';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useServerTime } from '@/hooks/useServerTime';
import { formatPostAge } from '@/utils/postAge';

import { LinkedEvent } from './LinkedEvent';

export function PostCard({ post, onPress }: Readonly<{ post: Post; onPress: () => void }>) {
  const { t } = useTranslation();
  const age = formatPostAge(t, post.publishedAt, useServerTime());
  return (
    <Card padding={0}>
      <Touchable role="button" label={`${post.title}, ${age}`} onPress={onPress}>
        {post.image && (
          <Artwork image={post.image} resolution="full" width="100%" aspectRatio={16 / 9} />
        )}
        <YStack gap="$xs" padding="$lg">
          <Text variant="caption" color="muted">
            {age}
          </Text>
          <Text variant="heading" numberOfLines={3}>
            {post.title}
          </Text>
          <Text color="muted" numberOfLines={3}>
            {post.body}
          </Text>
        </YStack>
      </Touchable>
      {post.event && (
        <>
          <Perforation pattern="dashes" color="divider" />
          <YStack paddingHorizontal="$lg" paddingVertical="$xs">
            <LinkedEvent event={post.event} />
          </YStack>
        </>
      )}
    </Card>
  );
}
