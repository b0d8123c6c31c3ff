import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MINIMUM_TARGET_SIZE } from '@/theme/metrics';

interface StepperProps {
  label: string;
  hint: string;
  error?: string;
  value: number;
  maximum: number;
  onChange: (value: number) => void;
  /** An input that replaces the plain value. */
  children?: ReactNode;
}

/** Counts from 1 to `maximum`. A step from a value outside that range returns into it. */
export function Stepper({
  label,
  hint,
  error,
  value,
  maximum,
  onChange,
  children,
}: Readonly<StepperProps>) {
  const { t } = useTranslation();
  const stepBy = (delta: number) => onChange(Math.max(1, Math.min(maximum, value + delta)));
  return (
    <YStack gap="$sm" marginTop="$sm">
      <XStack alignItems="center" gap="$md">
        <YStack flex={1}>
          <Text role="heading" variant="heading">
            {label}
          </Text>
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        </YStack>
        <XStack
          alignItems="center"
          borderRadius="$full"
          borderWidth={1}
          borderColor={error ? '$error' : 'transparent'}
          backgroundColor="$raised"
        >
          <IconButton
            icon="remove"
            fill="none"
            size={MINIMUM_TARGET_SIZE}
            label={t('checkout.decrease', { label })}
            isDisabled={value <= 1}
            onPress={() => stepBy(-1)}
          />
          {children ?? (
            <YStack minWidth={32} alignItems="center">
              <Text variant="heading" aria-live="polite" aria-label={`${label}: ${value}`}>
                {value}
              </Text>
            </YStack>
          )}
          <IconButton
            icon="add"
            fill="none"
            size={MINIMUM_TARGET_SIZE}
            label={t('checkout.increase', { label })}
            isDisabled={value >= maximum}
            onPress={() => stepBy(1)}
          />
        </XStack>
      </XStack>
      {error ? <Notice tone="error" text={error} /> : null}
    </YStack>
  );
}
