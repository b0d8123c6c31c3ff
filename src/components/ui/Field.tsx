import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { FIELD_HEIGHT } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Notice } from './Notice';
import { YStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  isOptional,
  hint,
  error,
  children,
}: Readonly<FieldProps & { children: ReactNode }>) {
  const { t } = useTranslation();
  return (
    <YStack gap="$sm">
      <Text variant="captionStrong">
        {label}
        {isOptional && <Text variant="caption" color="muted">{` ${t('common.optional')}`}</Text>}
      </Text>
      {children}
      {error ? <Notice tone="error" text={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </YStack>
  );
}

export function getFieldFrameStyle(hasError: boolean, isFocused = false) {
  const idleBorderColor = isFocused ? '$accent' : '$inputBorder';
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: '$lg',
    borderRadius: '$field',
    borderWidth: 1,
    borderColor: hasError ? '$error' : idleBorderColor,
    backgroundColor: '$surface',
  } as const;
}

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  icon: IconName;
  onPress: () => void;
  /** A control beside the value, such as a button that clears it. */
  accessory?: ReactNode;
}

/** A field that shows its value and opens a picker when it is tapped. */
export function PickerField({
  valueText,
  icon,
  onPress,
  accessory,
  ...fieldProps
}: Readonly<PickerFieldProps>) {
  const { t } = useTranslation();
  const text = valueText ?? t('common.choose');
  return (
    <Field {...fieldProps}>
      <YStack flexDirection="row" alignItems="center" gap="$sm">
        <Touchable
          {...getFieldFrameStyle(Boolean(fieldProps.error))}
          flex={1}
          label={`${fieldProps.label}: ${text}`}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
        >
          <Text flex={1} color={valueText ? 'text' : 'muted'} numberOfLines={2}>
            {text}
          </Text>
          <Icon name={icon} size={20} color="muted" />
        </Touchable>
        {accessory}
      </YStack>
    </Field>
  );
}
