import { useTranslation } from 'react-i18next';

import { UserDetails } from '@/components/admin-operations/UserDetails';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { QueryState } from '@/components/ui/QueryState';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useAdminUser } from '@/hooks/useAdminUsers';
import type { ScreenProps } from '@/navigation/types';

export function AdminUserScreen({ route }: Readonly<ScreenProps<'AdminUser'>>) {
  const { t } = useTranslation();
  const query = useAdminUser(route.params.userId);
  return (
    <StackScreen title={t('adminOperations.users.detailTitle')} savedAtMs={query.dataUpdatedAt}>
      <ScreenScroll onRefresh={query.refetch}>
        <QueryState query={query} skeleton={<SkeletonList count={3} height={140} />}>
          {(user) => <UserDetails user={user} />}
        </QueryState>
      </ScreenScroll>
    </StackScreen>
  );
}
