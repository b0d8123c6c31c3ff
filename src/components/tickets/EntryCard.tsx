import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Artwork } from '@/components/ui/Artwork';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Perforation } from '@/components/ui/Perforation';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useEventDay } from '@/hooks/useEventDay';
import { useServerTime } from '@/hooks/useServerTime';
import { getEntryState, isTicket, type Entry } from '@/utils/entries';
import { formatTime } from '@/utils/time';

import { appearanceByState, ARTWORK_POSITION, formatRecipient } from './entryAppearance';
import { TicketTransferButton } from './TicketTransferButton';

export const ENTRY_CARD_HEIGHT = 182;

/** An upcoming ticket or VIP booking. `name` is the result of formatEntryName. */
export function EntryCard({ entry, name }: Readonly<{ entry: Entry; name: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { event } = entry;
  const state = getEntryState(entry, useServerTime());
  const startLabel = `${useEventDay(event)} · ${formatTime(event.startsAt, event.timeZone)}`;
  const listLabel = `${event.title}, ${name}`;
  const openEntry = () =>
    isTicket(entry)
      ? navigation.navigate('Ticket', { ticketId: entry.id })
      : navigation.navigate('VipPass', { bookingId: entry.id });

  return (
    <Card padding={0}>
      <Touchable role="button" label={`${listLabel}, ${startLabel}`} onPress={openEntry}>
        <Artwork
          image={event.flyer}
          resolution="full"
          contentPosition={ARTWORK_POSITION}
          height={112}
        >
          <XStack padding="$md">
            <Badge label={startLabel} tone="solid" />
          </XStack>
        </Artwork>
      </Touchable>
      <Perforation />
      <XStack
        flexWrap="wrap"
        alignItems="center"
        gap="$sm"
        paddingHorizontal="$lg"
        paddingVertical={14}
      >
        <YStack accessible flexGrow={1} flexShrink={1} flexBasis={130} gap={2}>
          <Text variant="heading" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {name}
          </Text>
          {state === 'pendingTransfer' && (
            <Text variant="captionStrong" color="warning" numberOfLines={2}>
              {t('tickets.transfer.waitingFor', { email: formatRecipient(t, entry) })}
            </Text>
          )}
        </YStack>
        <XStack alignItems="center" gap="$sm">
          {isTicket(entry) && <TicketTransferButton ticket={entry} listLabel={listLabel} />}
          {state === 'checkedIn' && (
            <Badge
              label={t('tickets.states.checkedIn.title')}
              tone={appearanceByState[state].tone}
            />
          )}
          {state === 'active' && (
            <IconButton
              icon="qr-code-2"
              size={36}
              fill="text"
              color="background"
              label={t('tickets.showCodeFor', { name: listLabel })}
              onPress={openEntry}
            />
          )}
        </XStack>
      </XStack>
    </Card>
  );
}
