import type { ReactNode } from 'react';

import type { Image } from '@/api/schema';
import { FlyerThumbnail } from '@/components/events/EventBanner';
import { TintedBackdrop } from '@/components/ui/Artwork';
import { BrandGradient } from '@/components/ui/Brand';
import { Card } from '@/components/ui/Card';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { Perforation } from '@/components/ui/Perforation';
import { Theme, XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

/** A longer title gets smaller type, so that the code stays on a small screen. */
const LONG_TITLE_LENGTH = 24;

interface CodeCardProps {
  icon: IconName;
  /** Replaces the icon and tints the stub. */
  flyer?: Image;
  overline: string;
  title: string;
  children: ReactNode;
}

/** A ticket with a violet stub, and a body that is white in both themes for a QR code. */
export function CodeCard({ icon, flyer, overline, title, children }: Readonly<CodeCardProps>) {
  return (
    <Card padding={0}>
      <Theme name="dark">
        <XStack alignItems="center" gap="$md" padding="$lg">
          {flyer ? <TintedBackdrop image={flyer} /> : <BrandGradient />}
          {flyer ? (
            <FlyerThumbnail event={{ flyer }} width={42} />
          ) : (
            <IconCircle name={icon} size={52} color="coin" fill="scrim" />
          )}
          <YStack accessible flex={1}>
            <Text variant="overline">{overline}</Text>
            <Text
              variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'screenTitle'}
              numberOfLines={2}
            >
              {title}
            </Text>
          </YStack>
        </XStack>
      </Theme>
      <Perforation color="qrBackground" />
      <Theme name="light">
        <YStack alignItems="center" padding="$lg" backgroundColor="$qrBackground">
          {children}
        </YStack>
      </Theme>
    </Card>
  );
}
