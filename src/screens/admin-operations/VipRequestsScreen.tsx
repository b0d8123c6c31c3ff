import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VipRequest } from '@/api/schema';
import { VipDecisionDialog } from '@/components/admin-operations/VipDecisionDialog';
import { VipRequestCard } from '@/components/admin-operations/VipRequestCard';
import { ScreenList } from '@/components/screen/ScreenList';
import { StackScreen } from '@/components/screen/StackScreen';
import { ChipRow } from '@/components/ui/ChipRow';
import { OfflineNotice } from '@/components/ui/Notice';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useVipRequests, type VipDecision } from '@/hooks/useVipRequests';

const STATUSES = ['requested', 'confirmed', 'checkedIn', 'declined', 'cancelled'] as const;

export function VipRequestsScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('requested');
  const [dialog, setDialog] = useState<{ request: VipRequest; decision: VipDecision }>();
  const query = useVipRequests(status);
  const empty =
    status === 'requested'
      ? {
          title: t('adminOperations.vip.emptyWaitingTitle'),
          message: t('adminOperations.vip.emptyWaitingMessage'),
          action: {
            label: t('adminOperations.vip.showConfirmed'),
            onPress: () => setStatus('confirmed'),
          },
        }
      : {
          title: t('adminOperations.vip.emptyTitle'),
          action: {
            label: t('adminOperations.vip.showWaiting'),
            onPress: () => setStatus('requested'),
          },
        };

  return (
    <StackScreen title={t('adminOperations.vip.title')} savedAtMs={query.dataUpdatedAt}>
      <ScreenList
        query={query}
        items={query.data?.map((request) => ({ id: request.booking.id, request }))}
        header={
          <>
            <ChipRow
              options={STATUSES.map((value) => ({
                value,
                label: t(`adminOperations.vip.statuses.${value}`),
              }))}
              value={status}
              onChange={setStatus}
            />
            <OfflineNotice text={t('adminOperations.vip.needsConnection')} />
          </>
        }
        renderItem={({ request }) => (
          <VipRequestCard
            request={request}
            onDecide={(decision) => setDialog({ request, decision })}
          />
        )}
        skeleton={<SkeletonList count={2} height={280} />}
        empty={{ icon: 'weekend', ...empty }}
      />
      {dialog && <VipDecisionDialog {...dialog} onClose={() => setDialog(undefined)} />}
    </StackScreen>
  );
}
