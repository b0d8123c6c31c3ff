import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { YStack } from '@/components/ui/Stack';
import type { UnresolvedOrder } from '@/hooks/useOrderSubmission';
import type { CardProgress, Payment } from '@/hooks/usePayment';
import { formatCents } from '@/utils/money';

const iconsByCardProgress = {
  paying: 'credit-card',
  pending: 'hourglass-top',
  unconfirmed: 'sync',
} as const;

interface PaymentProgressProps {
  payment: Pick<Payment<unknown>, 'unresolvedOrder' | 'cardProgress'>;
  children: ReactNode;
}

/**
 * Replaces a form while its order has no outcome, so that the guest cannot place a second one. The
 * form stays mounted, and returns with its values after a failure.
 */
export function PaymentProgress({
  payment: { unresolvedOrder, cardProgress },
  children,
}: Readonly<PaymentProgressProps>) {
  const progress = cardProgress ? (
    <CardProgressState cardProgress={cardProgress} />
  ) : (
    unresolvedOrder && <UnresolvedOrderState {...unresolvedOrder} />
  );
  return (
    <>
      <YStack flex={1} display={progress ? 'none' : 'flex'}>
        {children}
      </YStack>
      {progress && <ScreenScroll>{progress}</ScreenScroll>}
    </>
  );
}

function CardProgressState({ cardProgress }: Readonly<{ cardProgress: CardProgress }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const doneAction = { label: t('common.done'), onPress: navigation.goBack };
  return (
    <EmptyState
      icon={iconsByCardProgress[cardProgress]}
      title={t(`checkout.cardProgress.${cardProgress}.title`)}
      message={t(`checkout.cardProgress.${cardProgress}.message`)}
      action={cardProgress === 'paying' ? undefined : doneAction}
    />
  );
}

function UnresolvedOrderState({
  totalCents,
  isResending,
  resend,
  discard,
}: Readonly<UnresolvedOrder>) {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="sync-problem"
        tone="warning"
        title={t('checkout.unresolvedOrder.title')}
        message={t('checkout.unresolvedOrder.message', { amount: formatCents(totalCents) })}
      />
      <Button label={t('common.retry')} isLoading={isResending} onPress={resend} />
      <Button
        label={t('checkout.unresolvedOrder.discard')}
        variant="plain"
        isDisabled={isResending}
        onPress={discard}
      />
    </>
  );
}
