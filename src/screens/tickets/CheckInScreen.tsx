import { useTranslation } from 'react-i18next';

import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { CheckInCodes } from '@/components/tickets/CheckInCodes';
import { QueryFallback } from '@/components/ui/QueryState';
import { Skeleton, SkeletonList } from '@/components/ui/Skeleton';
import { useCheckIn } from '@/hooks/useCheckIn';
import { listEntries } from '@/utils/entries';

export function CheckInScreen() {
  const { t } = useTranslation();
  const query = useCheckIn();
  const skeleton = (
    <>
      <Skeleton height={392} />
      <SkeletonList count={2} />
    </>
  );
  return (
    <StackScreen title={t('tickets.checkIn.title')} savedAtMs={query.dataUpdatedAt}>
      {query.data ? (
        <CheckInCodes entries={listEntries(query.data)} onRefresh={query.refetch} />
      ) : (
        <ScreenScroll>
          <QueryFallback query={query} skeleton={skeleton} />
        </ScreenScroll>
      )}
    </StackScreen>
  );
}
