import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { hasErrorCode } from '@/api/ApiError';
import { StickyFooter } from '@/components/screen/StickyFooter';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice, OfflineNotice } from '@/components/ui/Notice';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Payment } from '@/hooks/usePayment';
import type { PaymentMethodChoice } from '@/hooks/usePaymentMethod';
import { formatPrice } from '@/utils/sale';

import { WalletShortage } from './WalletShortage';

interface PaymentFooterProps {
  payment: Pick<Payment<unknown>, 'isSubmitting' | 'error' | 'cardFailure'>;
  choice: PaymentMethodChoice;
  /** Labels the total. Without it, no total shows. */
  summary?: { title: string; detail: string };
  submitLabel: string;
  offlineText: string;
  isDisabled?: boolean;
  onSubmit: () => void;
}

/** The total and the pay button, with the reason why the payment failed or cannot start. */
export function PaymentFooter({
  payment: { isSubmitting, error, cardFailure },
  choice,
  summary,
  submitLabel,
  offlineText,
  isDisabled,
  onSubmit,
}: Readonly<PaymentFooterProps>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // A refusal by the wallet refetches the balance, which WalletShortage then explains.
  const isWalletRefusal = hasErrorCode(error, 'INSUFFICIENT_BALANCE', 'WALLET_BLOCKED');
  const hasShortage = choice.method === 'wallet' && !choice.canPay && !isSubmitting;

  function submit() {
    // Fixes the default method, so that a changed balance cannot switch it before a retry.
    choice.selectMethod(choice.method);
    Keyboard.dismiss();
    onSubmit();
  }

  return (
    <StickyFooter>
      {hasShortage && <WalletShortage choice={choice} />}
      {!isWalletRefusal && <ErrorNotice error={error} />}
      {cardFailure && (
        <Notice
          tone={cardFailure === 'cancelled' ? 'info' : 'error'}
          text={t(`checkout.cardFailure.${cardFailure}`)}
        />
      )}
      <OfflineNotice text={offlineText} />
      {summary && (
        <XStack accessible alignItems="center" gap="$md">
          <YStack flex={1}>
            <Text variant="bodyStrong">{summary.title}</Text>
            <Text variant="caption" color="muted" numberOfLines={2}>
              {summary.detail}
            </Text>
          </YStack>
          <Text variant="cardTitle">{formatPrice(t, choice.totalCents)}</Text>
        </XStack>
      )}
      <Button
        label={submitLabel}
        isLoading={isSubmitting}
        isDisabled={!isSubmitting && (isDisabled || !isOnline || !choice.canPay)}
        onPress={submit}
      />
    </StickyFooter>
  );
}
