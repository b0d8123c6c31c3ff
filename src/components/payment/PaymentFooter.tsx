import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';

import { StickyFooter } from '@/components/screen/StickyFooter';
import { Button } from '@/components/ui/Button';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatPrice } from '@/utils/sale';

import { PaymentNotice, type PaymentNoticeProps } from './PaymentNotice';

/** Below this window height, divided by the font scale, the summary would leave no room for the form. */
const SUMMARY_MINIMUM_HEIGHT = 480;

interface PaymentFooterProps extends PaymentNoticeProps {
  /** Labels the total, which gives way to the keyboard and to large text. Without it, no total shows. */
  summary?: { title: string; detail: string };
  submitLabel: string;
  isDisabled?: boolean;
  onSubmit: () => void;
}

/** The total and the pay button. A top-up replaces the button while the wallet is too low. */
export function PaymentFooter({
  payment,
  choice,
  summary,
  submitLabel,
  offlineText,
  isDisabled,
  onSubmit,
}: Readonly<PaymentFooterProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isKeyboardOpen = useIsKeyboardOpen();
  const { height, fontScale } = useWindowDimensions();
  const hasRoomForSummary = !isKeyboardOpen && height / fontScale >= SUMMARY_MINIMUM_HEIGHT;
  const { method, missingCents, isWalletBlocked } = choice;
  const needsTopUp = method === 'wallet' && missingCents > 0 && !isWalletBlocked;

  function submit() {
    // Pins the default method, so that a changed balance cannot switch it before a retry.
    choice.selectMethod(method);
    Keyboard.dismiss();
    onSubmit();
  }

  return (
    <StickyFooter>
      <PaymentNotice payment={payment} choice={choice} offlineText={offlineText} />
      {summary && hasRoomForSummary && (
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
      {needsTopUp && !payment.isSubmitting ? (
        <Button
          label={t('checkout.topUp.title')}
          icon="add"
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('TopUp', { missingCents })}
        />
      ) : (
        <Button
          label={submitLabel}
          isLoading={payment.isSubmitting}
          isDisabled={!payment.isSubmitting && (isDisabled || !isOnline || !choice.canPay)}
          onPress={submit}
        />
      )}
    </StickyFooter>
  );
}
