import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import type { Attendee, DoorEntry } from '@/api/schema';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatCalendarDate, formatTime } from '@/utils/time';

import { formatEntryName } from './describeScan';

const colorByStatus = { active: 'muted', pendingTransfer: 'warning', used: 'success' } as const;

interface AttendeeCardProps {
  attendee: Attendee;
  timeZone: string;
  onSelectEntry: (entry: DoorEntry) => void;
}

export function AttendeeCard({ attendee, timeZone, onSelectEntry }: Readonly<AttendeeCardProps>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { displayName, birthDate, age } = attendee;

  const formatStatus = ({ status, usedAt, usedByName }: DoorEntry) =>
    usedAt && usedByName
      ? t('door.attendees.checkedInAt', { time: formatTime(usedAt, timeZone), name: usedByName })
      : t(`door.attendees.status.${status}`);

  return (
    <Card paddingBottom="$xs">
      <XStack accessible alignItems="center" gap="$md" marginBottom="$md">
        <Avatar name={displayName} size={48} />
        <YStack flex={1}>
          <Text variant="heading">{displayName}</Text>
          {birthDate && age !== undefined ? (
            <Text variant="captionStrong">
              {t('door.attendees.born', { date: formatCalendarDate(birthDate), age })}
            </Text>
          ) : null}
          <Text variant="caption" color="muted" numberOfLines={1}>
            {attendee.maskedEmail}
          </Text>
        </YStack>
      </XStack>
      {attendee.entries.map((entry) => {
        const entryName = formatEntryName(t, entry);
        const action = entry.status === 'used' ? 'undo' : 'checkIn';
        return (
          <Fragment key={entry.id}>
            <Divider />
            <ListRow
              title={entryName}
              subtitle={formatStatus(entry)}
              subtitleColor={colorByStatus[entry.status]}
              trailing={
                <Button
                  label={t(`door.attendees.${action}`)}
                  accessibleLabel={t(`door.attendees.${action}Label`, {
                    name: displayName,
                    entry: entryName,
                  })}
                  variant={action === 'undo' ? 'plain' : 'secondary'}
                  size="medium"
                  isDisabled={!isOnline}
                  onPress={() => onSelectEntry(entry)}
                />
              }
            />
          </Fragment>
        );
      })}
    </Card>
  );
}
