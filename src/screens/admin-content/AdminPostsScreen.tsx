import { useTranslation } from 'react-i18next';

import { EntityList } from '@/components/admin-content/EntityList';
import { EntityRow } from '@/components/admin-content/EntityRow';
import { Artwork } from '@/components/ui/Artwork';
import { useAdminPosts, useClubTimeZone } from '@/hooks/useAdminContent';
import { useServerTime } from '@/hooks/useServerTime';
import type { ScreenProps } from '@/navigation/types';
import { formatDayAndTime, MINUTE_MS } from '@/utils/time';

export function AdminPostsScreen({ navigation }: Readonly<ScreenProps<'AdminPosts'>>) {
  const { t } = useTranslation();
  const posts = useAdminPosts();
  const timeZone = useClubTimeZone();
  // The time is rounded down, so a post from this very minute lies after it.
  const minuteEndMs = useServerTime() + MINUTE_MS;
  return (
    <EntityList
      entityName="post"
      icon="article"
      query={posts}
      items={posts.data}
      onAdd={() => navigation.navigate('PostEditor', { timeZone })}
      renderItem={(post) => (
        <EntityRow
          leading={
            <Artwork
              image={post.image ?? post.event?.flyer}
              width={60}
              height={60}
              borderRadius="$thumbnail"
            />
          }
          overline={formatDayAndTime(post.publishedAt, timeZone)}
          title={post.title}
          details={[post.event?.title]}
          badge={
            Date.parse(post.publishedAt) >= minuteEndMs && {
              label: t('adminContent.post.scheduled'),
              tone: 'warning',
            }
          }
          onPress={() => navigation.navigate('PostEditor', { post, timeZone })}
        />
      )}
    />
  );
}
