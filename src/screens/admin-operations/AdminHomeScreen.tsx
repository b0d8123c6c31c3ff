import { useTranslation } from 'react-i18next';

import { AdminMenu } from '@/components/admin-operations/AdminMenu';
import {
  TonightOverview,
  TonightOverviewSkeleton,
} from '@/components/admin-operations/TonightOverview';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { QueryState } from '@/components/ui/QueryState';
import { useAdminOverview } from '@/hooks/useAdminOverview';

export function AdminHomeScreen() {
  const { t } = useTranslation();
  const query = useAdminOverview();
  return (
    <StackScreen title={t('adminOperations.home.title')} savedAtMs={query.dataUpdatedAt}>
      <ScreenScroll onRefresh={query.refetch}>
        <QueryState query={query} skeleton={<TonightOverviewSkeleton />}>
          {(overview) => <TonightOverview overview={overview} />}
        </QueryState>
        <AdminMenu overview={query.data} />
      </ScreenScroll>
    </StackScreen>
  );
}
