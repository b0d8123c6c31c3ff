import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Image } from '@/api/schema';
import { FlyerThumbnail } from '@/components/events/EventBanner';
import { TintedBackdrop } from '@/components/ui/Artwork';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { Perforation } from '@/components/ui/Perforation';
import { Theme, XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { PayCodePanel } from '@/components/wallet/PayCodePanel';
import { useBrightScreen } from '@/hooks/useBrightScreen';
import { useEventDay } from '@/hooks/useEventDay';
import { useColors } from '@/theme/useColors';
import type { Entry } from '@/utils/entries';
import { formatTime } from '@/utils/time';

import { CodeArea, useCodeSize } from './CodeArea';
import { EntryCodePanel } from './EntryCodePanel';

/** The Check-in screen's white ticket with the code of `entry`. */
export function CheckInEntryPass({ entry }: Readonly<{ entry: Entry }>) {
  const { t } = useTranslation();
  const { event } = entry;
  const day = useEventDay(event);
  return (
    <PassFrame
      backdrop={event.flyer}
      leading={<FlyerThumbnail event={event} width={48} />}
      overline={t('tickets.checkIn.doors', {
        day,
        time: formatTime(event.doorsAt, event.timeZone),
      })}
      title={event.title}
    >
      <EntryCodePanel entry={entry} />
    </PassFrame>
  );
}

/** The Check-in screen's white ticket with the pay code. */
export function CheckInPayPass() {
  const { t } = useTranslation();
  useBrightScreen();
  return (
    <PassFrame
      leading={<IconCircle name="account-balance-wallet" size={48} fill="tabHighlight" />}
      overline={t('tickets.checkIn.payCodeHint')}
      title={t('tickets.checkIn.payCode')}
    >
      <CodeArea>
        <PayCodePanel size={useCodeSize()} />
      </CodeArea>
    </PassFrame>
  );
}

interface PassFrameProps {
  backdrop?: Image;
  leading: ReactNode;
  overline: string;
  title: string;
  children: ReactNode;
}

function PassFrame({ backdrop, leading, overline, title, children }: Readonly<PassFrameProps>) {
  const screenBackground = useColors().background;
  return (
    <Theme name="light">
      <Card padding={0}>
        <Theme name="dark">
          <YStack>
            <TintedBackdrop image={backdrop} />
            <XStack
              alignItems="center"
              gap="$md"
              minHeight={84}
              paddingHorizontal="$lg"
              paddingVertical="$md"
            >
              {leading}
              <YStack flex={1}>
                <Text variant="overline">{overline}</Text>
                <Text role="heading" variant="screenTitle" numberOfLines={2}>
                  {title}
                </Text>
              </YStack>
            </XStack>
          </YStack>
        </Theme>
        <Perforation notchColor={screenBackground} />
        {children}
      </Card>
    </Theme>
  );
}
