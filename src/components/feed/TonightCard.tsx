import { useTranslation } from 'react-i18next';

import type { EventSummary } from '@/api/schema';
import { EventBanner } from '@/components/events/EventBanner';
import { Icon } from '@/components/ui/Icon';
import { Perforation } from '@/components/ui/Perforation';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDoorsLabel } from '@/hooks/useEventDay';
import { useColors } from '@/theme/useColors';

interface TonightCardProps {
  event: EventSummary;
  ticketCount: number;
  hasVipBooking: boolean;
  onPress: () => void;
}

export function TonightCard({
  event,
  ticketCount,
  hasVipBooking,
  onPress,
}: Readonly<TonightCardProps>) {
  const { t } = useTranslation();
  const { background } = useColors();
  const overline = useDoorsLabel(event);
  const subtitle = [
    ticketCount > 0 && t('common.tickets', { count: ticketCount }),
    hasVipBooking && t('feed.vipTable'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable
      role="button"
      label={[t('feed.checkIn'), event.title, overline, subtitle].join(', ')}
      onPress={onPress}
    >
      <EventBanner
        event={event}
        overline={overline}
        subtitle={subtitle}
        trailing={
          <>
            <Perforation
              direction="vertical"
              pattern="dashes"
              color="muted"
              notchColor={background}
            />
            <YStack width={88} alignItems="center" gap="$xs" padding="$xs">
              <Icon name="qr-code-2" size={34} />
              <Text variant="captionStrong" textAlign="center" maxFontSizeMultiplier={1.4}>
                {t('feed.checkIn')}
              </Text>
            </YStack>
          </>
        }
      />
    </Touchable>
  );
}
