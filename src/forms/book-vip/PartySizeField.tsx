import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Stepper } from '@/components/checkout/Stepper';
import { Input } from '@/components/ui/Input';
import { XStack } from '@/components/ui/Stack';
import type { ControlProps } from '@/forms/fields/FormTextField';
import { MINIMUM_TARGET_SIZE } from '@/theme/metrics';

interface PartySizeFieldProps {
  capacity: number;
  onChanged: () => void;
}

/** A stepper whose value can also be typed. */
export function PartySizeField<Values extends FieldValues, Output>({
  control,
  name,
  capacity,
  onChanged,
}: Readonly<ControlProps<Values, Output> & PartySizeFieldProps>) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  function changeText(text: string) {
    onChange(text);
    onChanged();
  }

  return (
    <Stepper
      label={t('vip.partySize')}
      hint={t('vip.partySizeHint', { count: capacity })}
      error={fieldState.error?.message}
      value={Number.parseInt(value, 10) || 0}
      maximum={capacity}
      onChange={(partySize) => changeText(String(partySize))}
    >
      <XStack width={MINIMUM_TARGET_SIZE * Math.max(1, fontScale)} alignSelf="stretch">
        <Input
          ref={ref}
          aria-label={t('vip.partySize')}
          variant="heading"
          style={{ textAlign: 'center' }}
          inputMode="numeric"
          maxLength={3}
          selectTextOnFocus
          value={value}
          onChangeText={changeText}
          onBlur={onBlur}
        />
      </XStack>
    </Stepper>
  );
}
