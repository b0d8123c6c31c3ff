import { useController, type FieldValues } from 'react-hook-form';

import { ChipRow } from '@/components/ui/ChipRow';
import { YStack } from '@/components/ui/Stack';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';

import type { ControlProps } from './FormTextField';

/** A text field with chips for the values already in use, so that a name is spelled one way. */
export function FormSuggestionField<Values extends FieldValues, Output>({
  control,
  name,
  suggestions,
  ...props
}: Readonly<ControlProps<Values, Output> & TextFieldProps & { suggestions: readonly string[] }>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const options = [...new Set(suggestions)].map((label) => ({ value: label, label }));
  return (
    <YStack gap="$sm">
      <TextField
        {...props}
        ref={ref}
        value={value}
        onChangeText={onChange}
        error={fieldState.error?.message}
      />
      {options.length > 0 && <ChipRow options={options} value={value} onChange={onChange} />}
    </YStack>
  );
}
