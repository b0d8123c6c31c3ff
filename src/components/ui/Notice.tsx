import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import { translateError } from '@/i18n/translateError';

import { Icon } from './Icon';
import { XStack } from './Stack';
import { Text } from './Text';

const appearanceByTone = {
  info: { icon: 'info', color: 'muted' },
  success: { icon: 'check-circle', color: 'success' },
  warning: { icon: 'warning', color: 'warning' },
  error: { icon: 'error', color: 'error' },
} as const;

interface NoticeProps {
  text: string;
  tone?: keyof typeof appearanceByTone;
}

/** One line of explanation, in the flow of a screen. Screen readers announce an error at once. */
export function Notice({ text, tone = 'info' }: Readonly<NoticeProps>) {
  const { icon, color } = appearanceByTone[tone];
  useEffect(() => {
    if (tone === 'error') AccessibilityInfo.announceForAccessibility(text);
  }, [text, tone]);
  return (
    <XStack accessible role={tone === 'error' ? 'alert' : undefined} gap={6}>
      <Icon name={icon} size={17} color={color} />
      <Text variant="caption" color={color} flex={1}>
        {text}
      </Text>
    </XStack>
  );
}

/** Explains a failed request, and renders nothing without an error. */
export function ErrorNotice({ error }: Readonly<{ error: unknown }>) {
  const { t } = useTranslation();
  return error ? <Notice tone="error" text={translateError(t, error)} /> : null;
}

/** Gives the reason why an action is disabled, and renders nothing while online. */
export function OfflineNotice({ text }: Readonly<{ text?: string }>) {
  const { t } = useTranslation();
  return useIsOnline() ? null : <Notice text={text ?? t('common.needsConnection')} />;
}
