import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { EmptyState } from '@/components/ui/EmptyState';
import { YStack } from '@/components/ui/Stack';
import type { Payment } from '@/hooks/usePayment';

interface PaymentProgressProps {
  payment: Pick<Payment<unknown>, 'unresolvedReason' | 'resendOrder'>;
  children: ReactNode;
}

/**
 * Replaces a form while its order has no outcome, so that the guest cannot place a second one. The
 * form stays mounted, and returns with its values after a failure.
 */
export function PaymentProgress({
  payment: { unresolvedReason, resendOrder },
  children,
}: Readonly<PaymentProgressProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const doneAction = { label: t('common.done'), onPress: navigation.goBack };
  const appearanceByReason = {
    paying: { icon: 'credit-card' },
    pending: { icon: 'hourglass-top', action: doneAction },
    unconfirmed: { icon: 'sync', action: doneAction },
    orderUnknown: {
      icon: 'sync-problem',
      tone: 'warning',
      action: { label: t('common.retry'), onPress: resendOrder },
    },
  } as const;

  return (
    <>
      <YStack flex={1} display={unresolvedReason ? 'none' : 'flex'}>
        {children}
      </YStack>
      {unresolvedReason && (
        <ScreenScroll>
          <EmptyState
            {...appearanceByReason[unresolvedReason]}
            title={t(`checkout.unresolved.${unresolvedReason}.title`)}
            message={t(`checkout.unresolved.${unresolvedReason}.message`)}
          />
        </ScreenScroll>
      )}
    </>
  );
}
