import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VenueTender } from '@/api/schema';
import { AmountStep } from '@/components/cashier/AmountStep';
import { CashierResult } from '@/components/cashier/CashierResult';
import { CashierSkeleton } from '@/components/cashier/CashierSkeleton';
import { describeReceipt, describeRefusal } from '@/components/cashier/describeOutcome';
import { PayCodeScanner } from '@/components/cashier/PayCodeScanner';
import { RequestResolution } from '@/components/cashier/RequestResolution';
import { VenueSelector } from '@/components/cashier/VenueSelector';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCashierRequest, useCashierVenue } from '@/hooks/useCashier';
import type { ScreenProps } from '@/navigation/types';

const TENDERS = ['cash', 'terminal'] as const;

/** Charges, tops up or pays out a wallet in three steps: amount, scan and result. */
export function CashierScreen({ navigation, route }: Readonly<ScreenProps<'Cashier'>>) {
  const { t } = useTranslation();
  const mode = route.params?.mode ?? 'chargeWallet';
  const { query: venueQuery, venues, venue, selectVenue } = useCashierVenue();
  const { mutation, storedQuery, unresolvedRequest, acknowledgeOutcome } = useCashierRequest();
  const [amountCents, setAmountCents] = useState(0);
  const [tender, setTender] = useState<VenueTender>('cash');
  const [hasLeftAmountStep, setHasLeftAmountStep] = useState(false);
  const request = { operation: mode, amountCents, tender };
  const title = t(`cashier.${mode}.title`);

  /** The amount stays for another attempt, unless the request was completed. */
  function returnToAmountStep(isCompleted = mutation.isSuccess) {
    setHasLeftAmountStep(false);
    if (isCompleted) setAmountCents(0);
    void acknowledgeOutcome();
  }

  // Back returns to the amount step, and waits while a request is in flight. It acknowledges only
  // a rendered outcome, because a scan can start a request before `mutation` shows it.
  usePreventRemove((hasLeftAmountStep || !mutation.isIdle) && !unresolvedRequest, () => {
    if (mutation.isIdle) setHasLeftAmountStep(false);
    else if (!mutation.isPending) returnToAmountStep();
  });

  if (unresolvedRequest) {
    return (
      <StackScreen title={title}>
        <RequestResolution request={unresolvedRequest} onAcknowledge={returnToAmountStep} />
      </StackScreen>
    );
  }

  if (mutation.isSuccess) {
    return (
      <StackScreen title={title}>
        <CashierResult
          content={describeReceipt(t, request, mutation.data)}
          action={{ label: t('cashier.nextGuest'), onPress: returnToAmountStep }}
        />
      </StackScreen>
    );
  }

  if (mutation.isError) {
    const returnLabel = t(mode === 'payOutWallet' ? 'common.cancel' : 'cashier.changeAmount');
    return (
      <StackScreen title={title}>
        <CashierResult
          content={describeRefusal(t, request, mutation.error)}
          action={{ label: t('cashier.scanAgain'), onPress: mutation.reset }}
          secondaryAction={{ label: returnLabel, onPress: returnToAmountStep }}
        />
      </StackScreen>
    );
  }

  if (!venues || !venue || storedQuery.data === undefined) {
    return (
      <StackScreen title={title}>
        <ScreenScroll>
          {venues?.length === 0 ? (
            <EmptyState
              icon="storefront"
              title={t('cashier.noVenuesTitle')}
              message={t('cashier.noVenuesMessage')}
              action={{ label: t('cashier.checkAgain'), onPress: () => void venueQuery.refetch() }}
            />
          ) : (
            <QueryFallback
              query={venue ? storedQuery : venueQuery}
              skeleton={<CashierSkeleton />}
            />
          )}
        </ScreenScroll>
      </StackScreen>
    );
  }

  if (hasLeftAmountStep || mutation.isPending) {
    return (
      <PayCodeScanner
        mode={mode}
        amountCents={amountCents}
        venueName={venue.name}
        tender={mode === 'chargeWallet' ? undefined : tender}
        isSubmitting={mutation.isPending}
        onScan={(qrPayload) => mutation.mutate({ ...request, qrPayload, venueId: venue.id })}
        onCancel={() => setHasLeftAmountStep(false)}
      />
    );
  }

  return (
    <StackScreen
      title={title}
      headerAction={
        <IconButton
          icon="history"
          label={t('cashier.transactions.title')}
          onPress={() => navigation.navigate('CashierTransactions')}
        />
      }
    >
      <AmountStep
        mode={mode}
        amountCents={amountCents}
        onChangeAmount={setAmountCents}
        onContinue={() => setHasLeftAmountStep(true)}
      >
        <VenueSelector venues={venues} venueId={venue.id} onChange={selectVenue} />
        {mode !== 'chargeWallet' && (
          <SegmentedControl
            options={TENDERS.map((value) => ({ value, label: t(`cashier.tenders.${value}`) }))}
            value={tender}
            onChange={setTender}
          />
        )}
      </AmountStep>
    </StackScreen>
  );
}
