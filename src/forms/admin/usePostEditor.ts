import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { postResource } from '@/api/adminResources';
import type { Post } from '@/api/schema';
import { createOptionalTextRule, createRequiredTextRule } from '@/forms/rules';
import { resolveWallClock } from '@/utils/schedule';
import { toWallClock } from '@/utils/time';

import { createPastInstant } from './createPastInstant';
import { createImageRule } from './rules';
import { useEditor } from './useEditor';

export function usePostEditor(entity: Post | undefined, timeZone: string) {
  const { t } = useTranslation();
  return useEditor({
    resource: postResource,
    entity,
    schema: object({
      image: createImageRule(),
      title: createRequiredTextRule(t),
      body: createRequiredTextRule(t),
      eventId: createOptionalTextRule(),
      publishedAt: createOptionalTextRule(),
    }),
    createValues: (post) => ({
      image: post?.image ?? null,
      title: post?.title ?? '',
      body: post?.body ?? '',
      eventId: post?.event?.id ?? '',
      publishedAt: post ? toWallClock(post.publishedAt, timeZone) : '',
    }),
    createInput({ image, title, body, eventId, publishedAt }, post) {
      // Without a time, the server publishes a new post now but leaves an edited one as it was.
      const immediateInstant = post && createPastInstant();
      return {
        imageId: image?.id,
        title,
        body,
        eventId: eventId || undefined,
        publishedAt: publishedAt
          ? resolveWallClock(publishedAt, timeZone, post?.publishedAt)
          : immediateInstant,
      };
    },
  });
}
