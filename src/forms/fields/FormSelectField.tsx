import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { PickerField, type FieldProps } from '@/components/ui/Field';
import { OptionSheet } from '@/components/ui/OptionSheet';

import type { ControlProps } from './FormTextField';

interface FormSelectFieldProps extends FieldProps {
  options: readonly { value: string; label: string; description?: string }[];
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...props
}: Readonly<ControlProps<Values, Output> & FormSelectFieldProps>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find((option) => option.value === field.value)?.label;
  return (
    <>
      <PickerField
        {...props}
        icon="expand-more"
        valueText={valueText}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={props.label}
          options={options}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
