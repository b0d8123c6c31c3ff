import { useTranslation } from 'react-i18next';

import type { Dj } from '@/api/schema';
import { Prerequisite } from '@/components/admin-content/Prerequisite';
import { EventBanner } from '@/components/events/EventBanner';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { XStack } from '@/components/ui/Stack';
import { Editor } from '@/forms/admin/Editor';
import { useSlotEditor } from '@/forms/admin/useSlotEditor';
import { FieldRow } from '@/forms/fields/FieldRow';
import { FormClockTimeField } from '@/forms/fields/FormClockTimeField';
import { FormSelectField } from '@/forms/fields/FormSelectField';
import { FormSuggestionField } from '@/forms/fields/FormSuggestionField';
import { useDjs } from '@/hooks/useDjs';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/theme/metrics';
import { formatTimeRange } from '@/utils/time';
import { formatZoneCity } from '@/utils/timeZones';

type SlotEditorProps = ScreenProps<'SlotEditor'>;

export function SlotEditorScreen(props: Readonly<SlotEditorProps>) {
  const { t } = useTranslation();
  const title = t(`adminContent.slot.${props.route.params.slot ? 'edit' : 'add'}`);
  return (
    <Prerequisite title={title} entityName="dj" query={useDjs()}>
      {(djs) => <SlotEditor {...props} djs={djs} />}
    </Prerequisite>
  );
}

function SlotEditor({ navigation, route, djs }: Readonly<SlotEditorProps & { djs: Dj[] }>) {
  const { t } = useTranslation();
  const { adminEvent, slot } = route.params;
  const { event, slots } = adminEvent;
  const editor = useSlotEditor(slot, adminEvent);
  const { getFieldProps } = editor;
  return (
    <Editor editor={editor}>
      <EventBanner event={event} />
      <FormSelectField
        {...getFieldProps('djId')}
        options={djs.map(({ id, name, genres }) => ({
          value: id,
          label: name,
          description: genres.join(', '),
        }))}
      />
      <XStack marginTop={-spacing.sm}>
        <Button
          label={t('adminContent.dj.add')}
          icon="add"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('DjEditor')}
        />
      </XStack>
      <FormSuggestionField
        {...getFieldProps('floor')}
        suggestions={slots.map(({ floor }) => floor)}
        maxLength={40}
      />
      <FieldRow>
        <FormClockTimeField {...getFieldProps('startTime')} />
        <FormClockTimeField {...getFieldProps('endTime')} />
      </FieldRow>
      <Notice
        text={t('adminContent.slot.eventPeriod', {
          range: formatTimeRange(event.doorsAt, event.endsAt, event.timeZone),
          city: formatZoneCity(event.timeZone),
        })}
      />
    </Editor>
  );
}
