import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Venue } from '@/api/schema';
import { NightSummary } from '@/components/admin-content/NightSummary';
import { Prerequisite } from '@/components/admin-content/Prerequisite';
import { Editor } from '@/forms/admin/Editor';
import { getVenueTimeZone, useEventEditor } from '@/forms/admin/useEventEditor';
import { FieldRow } from '@/forms/fields/FieldRow';
import { FormClockTimeField } from '@/forms/fields/FormClockTimeField';
import { FormDateField } from '@/forms/fields/FormDateField';
import { FormImageField } from '@/forms/fields/FormImageField';
import { FormSelectField } from '@/forms/fields/FormSelectField';
import { FormTextField } from '@/forms/fields/FormTextField';
import { useVenues } from '@/hooks/useVenues';
import type { ScreenProps } from '@/navigation/types';

type EventEditorProps = ScreenProps<'EventEditor'>;

export function EventEditorScreen(props: Readonly<EventEditorProps>) {
  const { t } = useTranslation();
  const title = t(`adminContent.event.${props.route.params ? 'edit' : 'add'}`);
  return (
    <Prerequisite title={title} entityName="venue" query={useVenues()}>
      {(venues) => <EventEditor {...props} venues={venues} />}
    </Prerequisite>
  );
}

function EventEditor({
  navigation,
  route,
  venues,
}: Readonly<EventEditorProps & { venues: Venue[] }>) {
  const { t } = useTranslation();
  const editor = useEventEditor(route.params?.adminEvent, venues, ({ event }) =>
    navigation.replace('AdminEvent', { eventId: event.id }),
  );
  const { getFieldProps } = editor;
  const [venueId, date, doorsTime, startTime, endTime] = useWatch({
    control: editor.form.control,
    name: ['venueId', 'date', 'doorsTime', 'startTime', 'endTime'],
  });
  return (
    <Editor
      editor={editor}
      isDeletable={false}
      saveLabel={editor.isNew ? t('adminContent.event.saveDraft') : undefined}
    >
      <FormImageField
        {...getFieldProps('flyer')}
        upload={editor.imageUpload}
        aspectRatio={4 / 5}
        hint={t('adminContent.event.flyerHint')}
      />
      <FormTextField {...getFieldProps('title')} autoCapitalize="words" maxLength={120} />
      <FormSelectField
        {...getFieldProps('venueId')}
        options={venues.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <FormDateField {...getFieldProps('date')} mode="date" suggestedValue={date} />
      <FieldRow>
        <FormClockTimeField {...getFieldProps('doorsTime')} />
        <FormClockTimeField {...getFieldProps('startTime')} />
        <FormClockTimeField {...getFieldProps('endTime')} />
      </FieldRow>
      <NightSummary
        times={{ date, doorsTime, startTime, endTime }}
        timeZone={getVenueTimeZone(venues, venueId)}
      />
      <FormTextField {...getFieldProps('dressCode')} isOptional maxLength={120} />
      <FormTextField {...getFieldProps('description')} isOptional multiline maxLength={4000} />
    </Editor>
  );
}
