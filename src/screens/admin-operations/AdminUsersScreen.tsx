import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '@/api/schema';
import { ROLES } from '@/components/admin-operations/RoleSheet';
import { ScreenList } from '@/components/screen/ScreenList';
import { StackScreen } from '@/components/screen/StackScreen';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ChipRow } from '@/components/ui/ChipRow';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { useAdminUsers } from '@/hooks/useAdminUsers';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { ScreenProps } from '@/navigation/types';

export function AdminUsersScreen({ navigation }: Readonly<ScreenProps<'AdminUsers'>>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [roleFilter, setRoleFilter] = useState<Role | 'all'>('all');
  const search = useDebouncedValue(searchText.trim());
  const query = useAdminUsers(search, roleFilter === 'all' ? undefined : roleFilter);

  function clearFilters() {
    setSearchText('');
    setRoleFilter('all');
  }

  return (
    <StackScreen title={t('adminOperations.users.title')} savedAtMs={query.dataUpdatedAt}>
      <ScreenList
        isGrouped
        query={query}
        items={query.data}
        header={
          <>
            <SearchField
              label={t('adminOperations.searchLabel')}
              value={searchText}
              onChange={setSearchText}
            />
            <ChipRow<Role | 'all'>
              options={[
                { value: 'all', label: t('adminOperations.users.allRoles') },
                ...ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) })),
              ]}
              value={roleFilter}
              onChange={setRoleFilter}
            />
          </>
        }
        renderItem={({ id, displayName, email, role }) => {
          const roleName = t(`common.roles.${role}`);
          return (
            <ListRow
              leading={<Avatar name={displayName || email} size={40} />}
              title={displayName || email}
              subtitle={displayName ? email : undefined}
              trailing={role !== 'guest' && <Badge tone="accent" label={roleName} />}
              accessibleLabel={[displayName, email, roleName].filter(Boolean).join(', ')}
              onPress={() => navigation.navigate('AdminUser', { userId: id })}
            />
          );
        }}
        empty={{
          icon: 'person-search',
          title: t('adminOperations.users.emptyTitle'),
          message: t('adminOperations.users.emptyMessage'),
          action: { label: t('adminOperations.users.showAll'), onPress: clearFilters },
        }}
      />
    </StackScreen>
  );
}
