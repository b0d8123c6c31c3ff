import { useController, type FieldValues } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';

import type { ControlProps } from './FormTextField';

export function FormSwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: Readonly<ControlProps<Values, Output> & { label: string; hint: string }>) {
  const { field } = useController({ control, name });
  return (
    <Card paddingTop="$sm">
      <Switch label={label} isOn={field.value} onChange={field.onChange} />
      <Text variant="caption" color="muted">
        {hint}
      </Text>
    </Card>
  );
}
