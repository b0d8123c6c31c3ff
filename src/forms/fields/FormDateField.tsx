import { useThemeName } from '@tamagui/core';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { PickerField, type FieldProps } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/services/ServicesContext';
import type { DatePickerProps } from '@/services/types';
import { formatCalendarDate, formatDayAndTime } from '@/utils/time';

import type { ControlProps } from './FormTextField';

interface FormDateFieldProps extends FieldProps {
  mode: DatePickerProps['mode'];
  /** Where the picker opens while the field is empty. */
  suggestedValue: string;
}

/** Its value is wall-clock text (see DatePickerProps), or '' while empty. An optional field can be cleared. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  mode,
  suggestedValue,
  ...props
}: Readonly<ControlProps<Values, Output> & FormDateFieldProps>) {
  const { t } = useTranslation();
  const { datePicker } = useServices();
  const themeName = useThemeName() === 'light' ? 'light' : 'dark';
  const { field, fieldState } = useController({ control, name });
  const [draftValue, setDraftValue] = useState<string | null>(null);
  const value: string = field.value;

  async function openPicker() {
    if (datePicker.presentation === 'inline') return setDraftValue(value || suggestedValue);
    const pickedValue = await datePicker.pickValue(mode, value || suggestedValue);
    if (pickedValue) field.onChange(pickedValue);
  }

  function confirmDraft() {
    field.onChange(draftValue);
    setDraftValue(null);
  }

  return (
    <>
      <PickerField
        {...props}
        icon="event"
        valueText={value ? formatValue(mode, value) : undefined}
        error={fieldState.error?.message}
        onPress={openPicker}
        accessory={
          props.isOptional &&
          value !== '' && (
            <IconButton
              icon="close"
              label={t('common.clearField', { label: props.label })}
              onPress={() => field.onChange('')}
            />
          )
        }
      />
      {draftValue !== null && datePicker.presentation === 'inline' && (
        <Sheet
          title={props.label}
          onClose={() => setDraftValue(null)}
          footer={<Button label={t('common.done')} onPress={confirmDraft} />}
        >
          <datePicker.PickerView
            mode={mode}
            label={props.label}
            value={draftValue}
            themeName={themeName}
            onChange={setDraftValue}
          />
        </Sheet>
      )}
    </>
  );
}

function formatValue(mode: DatePickerProps['mode'], value: string): string {
  return mode === 'date' ? formatCalendarDate(value) : formatDayAndTime(`${value}:00Z`, 'UTC');
}
