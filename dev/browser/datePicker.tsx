import type { DatePicker, DatePickerProps } from '@/services/types';
import { radii, spacing } from '@/theme/metrics';
import { textVariants } from '@/theme/typography';

function PickerView({ mode, label, value, themeName, onChange }: Readonly<DatePickerProps>) {
  const { fontFamily, fontSize } = textVariants.heading;
  return (
    <input
      aria-label={`${label} picker`}
      type={mode === 'date' ? 'date' : 'datetime-local'}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        fontFamily,
        fontSize,
        colorScheme: themeName,
        padding: spacing.lg,
        border: 0,
        borderRadius: radii.field,
      }}
    />
  );
}

export const browserDatePicker: DatePicker = { presentation: 'inline', PickerView };
