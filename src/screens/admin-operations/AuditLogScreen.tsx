import { useTranslation } from 'react-i18next';

import { AuditEntryRow } from '@/components/admin-operations/AuditEntryRow';
import { ScreenList } from '@/components/screen/ScreenList';
import { StackScreen } from '@/components/screen/StackScreen';
import { useAuditEntries } from '@/hooks/useAdminUsers';

export function AuditLogScreen() {
  const { t } = useTranslation();
  const query = useAuditEntries();
  return (
    <StackScreen title={t('adminOperations.audit.title')} savedAtMs={query.dataUpdatedAt}>
      <ScreenList
        isGrouped
        query={query}
        items={query.data}
        renderItem={(entry) => <AuditEntryRow entry={entry} />}
        empty={{
          icon: 'history',
          title: t('adminOperations.audit.emptyTitle'),
          message: t('adminOperations.audit.emptyMessage'),
        }}
      />
    </StackScreen>
  );
}
