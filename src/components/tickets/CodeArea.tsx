import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFullScreenCodeSize } from '@/hooks/useFullScreenCodeSize';

import type { StatusTone } from './entryAppearance';

/** Leaves room below a pass for its actions or for the other codes. */
export const PASS_CODE_MAXIMUM_SIZE = 264;
/** The countdown below a code. */
const COUNTDOWN_HEIGHT = 26;

/** The lower half of a white ticket. It has one height for a code and for what replaces it. */
export function CodeArea({ children }: Readonly<{ children: ReactNode }>) {
  return (
    <YStack
      alignSelf="stretch"
      alignItems="center"
      justifyContent="center"
      minHeight={useFullScreenCodeSize(PASS_CODE_MAXIMUM_SIZE) + COUNTDOWN_HEIGHT}
      gap="$sm"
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
