import { useTranslation } from 'react-i18next';

import { DeletionBlockers } from '@/components/more/DeletionBlockers';
import { DeletionConsent } from '@/components/more/DeletionConsent';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { QueryState } from '@/components/ui/QueryState';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useAccountDeletion } from '@/hooks/useAccountDeletion';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const deletionQuery = useAccountDeletion();
  return (
    <StackScreen title={t('more.deletion.title')}>
      <ScreenScroll onRefresh={deletionQuery.refetch}>
        <QueryState query={deletionQuery} skeleton={<SkeletonList count={2} height={112} />}>
          {(deletion) =>
            deletion.blockers.length > 0 ? (
              <DeletionBlockers blockers={deletion.blockers} />
            ) : (
              <DeletionConsent deletion={deletion} />
            )
          }
        </QueryState>
      </ScreenScroll>
    </StackScreen>
  );
}
