import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/ui/Notice';
import { Editor } from '@/forms/admin/Editor';
import { usePostEditor } from '@/forms/admin/usePostEditor';
import { FormDateField } from '@/forms/fields/FormDateField';
import { FormImageField } from '@/forms/fields/FormImageField';
import { FormSelectField } from '@/forms/fields/FormSelectField';
import { FormTextField } from '@/forms/fields/FormTextField';
import { useLinkableEvents } from '@/hooks/useLinkableEvents';
import { useServerTime } from '@/hooks/useServerTime';
import type { ScreenProps } from '@/navigation/types';
import { formatDay, HOUR_MS, toWallClock } from '@/utils/time';
import { formatZoneCity } from '@/utils/timeZones';

export function PostEditorScreen({ route }: Readonly<ScreenProps<'PostEditor'>>) {
  const { t } = useTranslation();
  const { post, timeZone } = route.params;
  const editor = usePostEditor(post, timeZone);
  const { getFieldProps } = editor;
  const nowMs = useServerTime();
  const { events, error } = useLinkableEvents(post?.event);
  const eventOptions = events.map((event) => ({
    value: event.id,
    label: event.title,
    description: [
      formatDay(event.startsAt, event.timeZone),
      event.status !== 'published' && t(`adminContent.event.statuses.${event.status}`),
    ]
      .filter(Boolean)
      .join(' · '),
  }));
  return (
    <Editor editor={editor}>
      <FormImageField {...getFieldProps('image')} upload={editor.imageUpload} aspectRatio={1} />
      <FormTextField {...getFieldProps('title')} maxLength={120} />
      <FormTextField {...getFieldProps('body')} multiline maxLength={4000} />
      <FormSelectField
        {...getFieldProps('eventId')}
        isOptional
        options={[{ value: '', label: t('adminContent.post.noEvent') }, ...eventOptions]}
      />
      <ErrorNotice error={error} />
      <FormDateField
        {...getFieldProps('publishedAt')}
        isOptional
        mode="datetime"
        suggestedValue={toWallClock(nowMs + HOUR_MS, timeZone)}
        hint={t('adminContent.post.publishHint', { city: formatZoneCity(timeZone) })}
      />
    </Editor>
  );
}
