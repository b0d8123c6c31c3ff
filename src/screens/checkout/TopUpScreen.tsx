import { useTranslation } from 'react-i18next';

import { PaymentProgress } from '@/components/payment/PaymentProgress';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { TopUpForm } from '@/forms/top-up/TopUpForm';
import { useTopUpPayment } from '@/hooks/useOrders';
import { useCardAvailability } from '@/hooks/usePaymentMethod';
import type { ScreenProps } from '@/navigation/types';
import { suggestTopUpCents } from '@/utils/order';

export function TopUpScreen({ route, navigation }: Readonly<ScreenProps<'TopUp'>>) {
  const { t } = useTranslation();
  const payment = useTopUpPayment(navigation.goBack);
  const isCardSupported = useCardAvailability() !== 'unsupported';
  return (
    <StackScreen title={t('checkout.topUp.title')}>
      <PaymentProgress payment={payment}>
        {isCardSupported ? (
          <TopUpForm
            initialAmountCents={suggestTopUpCents(route.params?.missingCents)}
            payment={payment}
          />
        ) : (
          <ScreenScroll>
            <EmptyState
              icon="local-bar"
              title={t('checkout.topUp.barTitle')}
              message={t('checkout.topUp.barMessage')}
              action={{
                label: t('checkout.topUp.showPayCode'),
                onPress: () => navigation.replace('PayCode'),
              }}
            />
          </ScreenScroll>
        )}
      </PaymentProgress>
    </StackScreen>
  );
}
