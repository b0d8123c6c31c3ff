import { useWindowDimensions } from 'react-native';

import { Artwork } from '@/components/ui/Artwork';
import { Card } from '@/components/ui/Card';
import { Perforation } from '@/components/ui/Perforation';
import { Skeleton } from '@/components/ui/Skeleton';
import { Theme, XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useEventDay } from '@/hooks/useEventDay';
import { useColors } from '@/theme/useColors';
import type { Entry } from '@/utils/entries';

import { ARTWORK_POSITION } from './entryAppearance';
import { EntryCodePanel } from './EntryCodePanel';

/** Below this window height, divided by the font scale, the artwork shrinks and the details follow the code, which then needs no scrolling. */
const TALL_WINDOW_HEIGHT = 760;

interface EntryPassProps {
  entry: Entry;
  details: readonly { label: string; value: string }[];
}

/** The white ticket: artwork, event and details above the tear line, and the code below it. */
export function EntryPass({ entry, details }: Readonly<EntryPassProps>) {
  const { event } = entry;
  const day = useEventDay(event);
  const screenBackground = useColors().background;
  const { height, fontScale } = useWindowDimensions();
  const isTallWindow = height / fontScale >= TALL_WINDOW_HEIGHT;
  return (
    <Theme name="light">
      <Card padding={0}>
        <Artwork
          image={event.flyer}
          resolution="full"
          contentPosition={ARTWORK_POSITION}
          height={isTallWindow ? 148 : 56}
        />
        <YStack gap="$xs" paddingHorizontal={20} paddingVertical="$lg">
          <Text variant="overline" color="accent" numberOfLines={2}>
            {`${day} · ${event.venueName}`}
          </Text>
          <Text
            role="heading"
            variant={isTallWindow ? 'tabTitle' : 'screenTitle'}
            numberOfLines={2}
          >
            {event.title}
          </Text>
          {isTallWindow && <PassDetails details={details} />}
        </YStack>
        <Perforation pattern="dashes" color="divider" notchColor={screenBackground} />
        <YStack paddingHorizontal="$lg" paddingTop="$xs" paddingBottom={14}>
          <EntryCodePanel entry={entry} />
        </YStack>
        {!isTallWindow && (
          <YStack paddingHorizontal={20} paddingBottom="$lg">
            <PassDetails details={details} />
          </YStack>
        )}
      </Card>
    </Theme>
  );
}

function PassDetails({ details }: Readonly<Pick<EntryPassProps, 'details'>>) {
  return (
    <XStack
      flexWrap="wrap"
      justifyContent="space-between"
      columnGap="$md"
      rowGap="$sm"
      marginTop="$xs"
    >
      {details.map(({ label, value }) => (
        <YStack key={label} accessible maxWidth="100%">
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant="bodyStrong" numberOfLines={2}>
            {value}
          </Text>
        </YStack>
      ))}
    </XStack>
  );
}

export function EntryPassSkeleton() {
  return (
    <>
      <Skeleton height={580} />
      <Skeleton height={52} borderRadius="$full" />
    </>
  );
}
