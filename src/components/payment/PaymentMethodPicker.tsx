import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { OptionCard, RadioMark } from '@/components/ui/OptionCard';
import { Section } from '@/components/ui/Section';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { PaymentMethodChoice } from '@/hooks/usePaymentMethod';
import { formatCents } from '@/utils/money';

interface PaymentMethodPickerProps {
  choice: PaymentMethodChoice;
  /** Leaves the wallet out, as a top-up does. */
  isCardOnly?: boolean;
}

/** Renders nothing for a free order. */
export function PaymentMethodPicker({ choice, isCardOnly }: Readonly<PaymentMethodPickerProps>) {
  const { t } = useTranslation();
  const { method, selectMethod, cardAvailability, balanceCents, isWalletBlocked } = choice;
  if (choice.totalCents === 0) return null;

  const isCardAvailable = cardAvailability === 'available';
  const balanceText =
    balanceCents === undefined
      ? t('checkout.method.balanceUnknown')
      : t('checkout.method.balance', { amount: formatCents(balanceCents) });
  return (
    <Section title={t('checkout.method.title')}>
      <XStack role="radiogroup" gap="$sm">
        <MethodOption
          icon="credit-card"
          title={t('checkout.method.card')}
          hint={t(isCardAvailable ? 'checkout.method.cardHint' : 'checkout.method.cardUnavailable')}
          isChecked={method === 'card' && isCardAvailable}
          isDisabled={!isCardAvailable}
          onPress={() => selectMethod('card')}
        />
        {!isCardOnly && (
          <MethodOption
            icon="account-balance-wallet"
            title={t('checkout.method.wallet')}
            hint={isWalletBlocked ? t('checkout.method.walletBlocked') : balanceText}
            isChecked={method === 'wallet'}
            onPress={() => selectMethod('wallet')}
          />
        )}
      </XStack>
      {!isCardAvailable && <Notice text={t(`checkout.method.${cardAvailability}`)} />}
    </Section>
  );
}

interface MethodOptionProps {
  icon: IconName;
  title: string;
  hint: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function MethodOption({ icon, title, hint, ...cardProps }: Readonly<MethodOptionProps>) {
  return (
    <OptionCard
      {...cardProps}
      label={`${title}, ${hint}`}
      flex={1}
      flexDirection="column"
      alignItems="stretch"
      paddingVertical={14}
    >
      <XStack justifyContent="space-between">
        <Icon name={icon} />
        <RadioMark isChecked={cardProps.isChecked} />
      </XStack>
      <YStack>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      </YStack>
    </OptionCard>
  );
}
