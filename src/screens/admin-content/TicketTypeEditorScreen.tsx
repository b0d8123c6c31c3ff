import { useTranslation } from 'react-i18next';

import { ConfirmedAction } from '@/components/admin-content/ConfirmedAction';
import { Section } from '@/components/ui/Section';
import { createPastInstant } from '@/forms/admin/createPastInstant';
import { amountInputProps } from '@/components/ui/TextField';
import { Editor } from '@/forms/admin/Editor';
import { useTicketTypeEditor } from '@/forms/admin/useTicketTypeEditor';
import { FieldRow } from '@/forms/fields/FieldRow';
import { FormDateField } from '@/forms/fields/FormDateField';
import { FormTextField } from '@/forms/fields/FormTextField';
import { useServerTime } from '@/hooks/useServerTime';
import type { ScreenProps } from '@/navigation/types';
import { formatCount } from '@/utils/money';
import { toWallClock } from '@/utils/time';
import { formatZoneCity } from '@/utils/timeZones';

export function TicketTypeEditorScreen({ route }: Readonly<ScreenProps<'TicketTypeEditor'>>) {
  const { t } = useTranslation();
  const { event, ticketType } = route.params;
  const editor = useTicketTypeEditor(ticketType, event);
  const { getFieldProps } = editor;
  const nowMs = useServerTime(1000);
  const city = formatZoneCity(event.timeZone);
  const isSaleOpen =
    ticketType !== undefined &&
    (!ticketType.saleStartsAt || Date.parse(ticketType.saleStartsAt) <= nowMs) &&
    Date.parse(ticketType.saleEndsAt ?? event.endsAt) > nowMs;
  return (
    <Editor
      editor={editor}
      extraAction={
        isSaleOpen && (
          <ConfirmedAction
            isDestructive
            icon="timer-off"
            label={t('adminContent.ticketType.end')}
            message={t('adminContent.ticketType.endMessage')}
            confirmLabel={t('adminContent.ticketType.endConfirm')}
            onConfirm={(closeDialog) => {
              closeDialog();
              editor.saveWith({ saleEndsAt: createPastInstant(ticketType.saleStartsAt) });
            }}
          />
        )
      }
    >
      <FormTextField {...getFieldProps('name')} maxLength={60} />
      <FormTextField
        {...getFieldProps('priceCents')}
        {...amountInputProps}
        hint={t('adminContent.ticketType.priceHint')}
      />
      <FieldRow>
        <FormTextField
          {...getFieldProps('stock')}
          inputMode="numeric"
          maxLength={7}
          hint={
            ticketType &&
            t('adminContent.ticketType.soldHint', { sold: formatCount(ticketType.sold) })
          }
        />
        <FormTextField {...getFieldProps('maxPerOrder')} inputMode="numeric" maxLength={2} />
      </FieldRow>
      <Section title={t('adminContent.ticketType.windowSection')} />
      <FormDateField
        {...getFieldProps('saleStartsAt')}
        isOptional
        mode="datetime"
        suggestedValue={toWallClock(nowMs, event.timeZone)}
        hint={t('adminContent.ticketType.saleStartHint', { city })}
      />
      <FormDateField
        {...getFieldProps('saleEndsAt')}
        isOptional
        mode="datetime"
        suggestedValue={toWallClock(event.doorsAt, event.timeZone)}
        hint={t('adminContent.ticketType.saleEndHint', { city })}
      />
    </Editor>
  );
}
