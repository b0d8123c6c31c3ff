import { useController, type FieldValues } from 'react-hook-form';

import { TextField } from '@/components/ui/TextField';
import { parseClockTime } from '@/utils/schedule';

import type { ControlProps } from './FormTextField';

/** A typed time of day. Number pads have no colon, so "2330" becomes "23:30" on blur. */
export function FormClockTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: Readonly<ControlProps<Values, Output> & { label: string }>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      label={label}
      value={value}
      error={fieldState.error?.message}
      inputMode="decimal"
      maxLength={5}
      selectTextOnFocus
      onChangeText={onChange}
      onBlur={() => onChange(parseClockTime(value) ?? value)}
    />
  );
}
