import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';

import type { StatusTone } from './entryAppearance';

const MAXIMUM_CODE_SIZE = 264;
/** The padding and the countdown around a code. */
const FRAME_HEIGHT = 44;

export function useCodeSize(): number {
  return Math.min(MAXIMUM_CODE_SIZE, useWindowDimensions().width - 2 * spacing.xxl);
}

/** The lower half of a white ticket. It has one height for a code and for what replaces it. */
export function CodeArea({ children }: Readonly<{ children: ReactNode }>) {
  return (
    <YStack
      alignItems="center"
      justifyContent="center"
      minHeight={useCodeSize() + FRAME_HEIGHT}
      paddingHorizontal="$lg"
      gap="$sm"
      paddingTop="$xs"
      paddingBottom={14}
    >
      {children}
    </YStack>
  );
}

interface CodeStatusProps {
  icon: IconName;
  tone: StatusTone;
  title: string;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'isLoading' | 'onPress'>;
}

/** Says why a ticket shows no code. */
export function CodeStatus({ icon, tone, title, message, action }: Readonly<CodeStatusProps>) {
  const isSolid = tone === 'success';
  return (
    <YStack alignItems="center" gap="$lg" paddingVertical="$lg" maxWidth="100%">
      <IconCircle
        name={icon}
        size={88}
        color={isSolid ? 'onFill' : tone}
        fill={isSolid ? tone : `${tone}Tonal`}
      />
      <YStack accessible aria-live="polite" gap="$xs" maxWidth="100%">
        <Text variant="cardTitle" textAlign="center">
          {title}
        </Text>
        <Text color="muted" textAlign="center">
          {message}
        </Text>
      </YStack>
      {action && <Button variant="secondary" size="medium" {...action} />}
    </YStack>
  );
}
