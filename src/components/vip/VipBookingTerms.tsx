import { useTranslation } from 'react-i18next';

import type { VipBooking } from '@/api/schema';
import { Notice } from '@/components/ui/Notice';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatCents } from '@/utils/money';

interface VipBookingTermsProps {
  booking: VipBooking;
  isOver: boolean;
}

/** A booking's deposit, what remains of its minimum spend, and the guest's note. */
export function VipBookingTerms({ booking, isOver }: Readonly<VipBookingTermsProps>) {
  const { t } = useTranslation();
  const { status, depositState, depositCents, minSpendCents, note } = booking;
  const isOpen = !isOver && status !== 'declined' && status !== 'cancelled';
  const depositText =
    depositCents > 0
      ? t(`vip.depositState.${depositState}`, { amount: formatCents(depositCents) })
      : t('vip.noDeposit');
  return (
    <>
      <XStack flexWrap="wrap" columnGap="$xxl" rowGap="$sm">
        <Term label={t('vip.deposit')} value={depositText} />
        {isOpen && minSpendCents > 0 && (
          <Term
            label={t('vip.remainingSpend')}
            value={t('vip.spendOfMinimum', {
              remaining: formatCents(booking.remainingMinSpendCents),
              minimum: formatCents(minSpendCents),
            })}
          />
        )}
      </XStack>
      {isOpen && note !== '' && (
        <Text variant="caption" color="muted">
          {t('vip.quotedNote', { note })}
        </Text>
      )}
      {status === 'requested' && <Notice text={t('vip.awaitingDecision')} />}
    </>
  );
}

function Term({ label, value }: Readonly<{ label: string; value: string }>) {
  return (
    <YStack accessible flexShrink={1}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="bodyStrong">{value}</Text>
    </YStack>
  );
}
