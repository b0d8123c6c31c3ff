import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Theme, XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/theme/metrics';
import { textVariants } from '@/theme/typography';
import { formatDayAndTime, getPhoneTimeZone } from '@/utils/time';

const VERTICAL_PADDING = 9;

/** Includes the margins, and assumes that neither line of text wraps. */
export function getOfflineBannerHeight(fontScale: number): number {
  const textHeight = textVariants.amount.lineHeight + textVariants.caption.lineHeight;
  return textHeight * fontScale + 2 * (VERTICAL_PADDING + spacing.xs);
}

/** `savedAtMs` is the `dataUpdatedAt` of the screen's main query. */
export function OfflineBanner({ savedAtMs }: Readonly<{ savedAtMs?: number }>) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Theme name="dark">
      <XStack
        accessible
        aria-live="polite"
        alignItems="center"
        gap="$md"
        marginHorizontal="$lg"
        marginVertical="$xs"
        paddingHorizontal="$lg"
        paddingVertical={VERTICAL_PADDING}
        borderRadius="$tile"
        backgroundColor="$warning"
      >
        <Icon name="wifi-off" color="onFill" />
        <YStack flex={1}>
          <Text variant="amount" color="onFill">
            {t('common.offline')}
          </Text>
          <Text variant="caption" color="onFill">
            {savedAtMs
              ? t('common.savedAt', { time: formatDayAndTime(savedAtMs, getPhoneTimeZone()) })
              : t('common.reconnecting')}
          </Text>
        </YStack>
      </XStack>
    </Theme>
  );
}
