import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Attendee, DoorEntry } from '@/api/schema';
import { AttendeeCard } from '@/components/door/AttendeeCard';
import { CheckInDialog, UndoDialog } from '@/components/door/EntryDialogs';
import { ScreenList } from '@/components/screen/ScreenList';
import { StackScreen } from '@/components/screen/StackScreen';
import { Notice, OfflineNotice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { MINIMUM_SEARCH_LENGTH, useAttendeeSearch } from '@/hooks/useDoor';
import type { ScreenProps } from '@/navigation/types';

export function AttendeesScreen({ route }: Readonly<ScreenProps<'Attendees'>>) {
  const { t } = useTranslation();
  const { eventId, timeZone } = route.params;
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState<{ attendee: Attendee; entry: DoorEntry }>();
  const search = useDebouncedValue(searchText.trim());
  const query = useAttendeeSearch(eventId, search);
  const hasSearch = search.length >= MINIMUM_SEARCH_LENGTH;
  const attendees = query.data?.items.map((attendee) => ({ ...attendee, id: attendee.userId }));
  const emptyKey = hasSearch ? 'noMatch' : 'prompt';
  const EntryDialog = selection?.entry.status === 'used' ? UndoDialog : CheckInDialog;

  return (
    <StackScreen title={t('door.attendees.title')}>
      <ScreenList
        query={query}
        items={hasSearch ? attendees : []}
        skeleton={<SkeletonList count={3} height={152} />}
        header={
          <>
            <SearchField
              label={t('door.attendees.search')}
              value={searchText}
              autoFocus
              onChange={setSearchText}
            />
            <OfflineNotice />
            {hasSearch && query.data?.hasMore && <Notice text={t('door.attendees.hasMore')} />}
          </>
        }
        empty={{
          icon: hasSearch ? 'search-off' : 'person-search',
          title: t(`door.attendees.${emptyKey}Title`),
          message: t(`door.attendees.${emptyKey}Message`),
        }}
        renderItem={(attendee) => (
          <AttendeeCard
            attendee={attendee}
            timeZone={timeZone}
            onSelectEntry={(entry) => setSelection({ attendee, entry })}
          />
        )}
      />
      {selection && (
        <EntryDialog {...selection} eventId={eventId} onClose={() => setSelection(undefined)} />
      )}
    </StackScreen>
  );
}
