import { useTranslation } from 'react-i18next';

import type { EventSummary } from '@/api/schema';
import { EventBanner } from '@/components/events/EventBanner';
import { Icon } from '@/components/ui/Icon';
import { YStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { formatDay } from '@/utils/time';

/** The selected event, as the button that opens the event picker. */
export function VipEventHeader({
  event,
  ...touchableProps
}: Readonly<{ event: EventSummary; isDisabled: boolean; onPress: () => void }>) {
  const { t } = useTranslation();
  const day = formatDay(event.startsAt, event.timeZone);
  return (
    <Touchable label={t('vip.changeEvent', { title: event.title, day })} {...touchableProps}>
      <EventBanner
        event={event}
        trailing={
          <YStack paddingRight="$md">
            <Icon name="expand-more" />
          </YStack>
        }
      />
    </Touchable>
  );
}
