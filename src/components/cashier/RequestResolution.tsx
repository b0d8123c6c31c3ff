import { useTranslation } from 'react-i18next';

import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice, OfflineNotice } from '@/components/ui/Notice';
import { useCashierRequestOutcome, type StoredCashierRequest } from '@/hooks/useCashier';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatCents } from '@/utils/money';

import { CashierResult } from './CashierResult';
import { describeReceipt } from './describeOutcome';

interface RequestResolutionProps {
  request: StoredCashierRequest;
  onAcknowledge: (isCompleted: boolean) => void;
}

/** Finds out whether a request without a response went through, and tells the cashier. */
export function RequestResolution({ request, onAcknowledge }: Readonly<RequestResolutionProps>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useCashierRequestOutcome(request);
  const description = t(`cashier.${request.operation}.description`, {
    amount: formatCents(request.amountCents),
  });

  if (!query.data) {
    const retryAction = {
      label: t('cashier.checkAgain'),
      isLoading: query.isFetching,
      onPress: () => void query.refetch(),
    };
    return (
      <ScreenScroll>
        <EmptyState
          icon="hourglass-top"
          tone="warning"
          title={t('cashier.pending.title')}
          message={t('cashier.pending.message', { description })}
          action={isOnline ? retryAction : undefined}
        />
        <OfflineNotice text={t('cashier.pending.waiting')} />
        {isOnline && <ErrorNotice error={query.error} />}
      </ScreenScroll>
    );
  }

  const { receipt } = query.data;
  const action = { label: t('common.continue'), onPress: () => onAcknowledge(Boolean(receipt)) };
  if (receipt) {
    const content = describeReceipt(t, request, receipt);
    const message = [t('cashier.pending.completed', { description }), content.message]
      .filter(Boolean)
      .join(' ');
    return <CashierResult content={{ ...content, message }} action={action} />;
  }
  return (
    <CashierResult
      content={{
        tone: 'warning',
        icon: 'replay',
        headline: t(`cashier.${request.operation}.failed`),
        message: t('cashier.pending.voided', { description }),
      }}
      action={action}
    />
  );
}
