import { useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { Keypad } from '@/components/ui/Keypad';
import { OfflineNotice } from '@/components/ui/Notice';
import { YStack } from '@/components/ui/Stack';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/theme/metrics';
import {
  appendDigits,
  CONFIRMATION_THRESHOLD_CENTS,
  deleteLastDigit,
  isAmountTooHigh,
  isAmountValid,
  needsConfirmation,
  type CashierMode,
} from '@/utils/cashier';
import { formatCents } from '@/utils/money';

import { AmountDisplay } from './AmountDisplay';

interface AmountStepProps {
  mode: CashierMode;
  amountCents: number;
  /** The controls above the amount. */
  children: ReactNode;
  onChangeAmount: Dispatch<SetStateAction<number>>;
  onContinue: () => void;
}

export function AmountStep({
  mode,
  amountCents,
  children,
  onChangeAmount,
  onContinue,
}: Readonly<AmountStepProps>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const isValid = isAmountValid(mode, amountCents);
  const problem = isAmountTooHigh(mode, amountCents) ? 'amountTooHigh' : 'enterAmount';
  const values = {
    amount: formatCents(amountCents),
    limit: formatCents(CONFIRMATION_THRESHOLD_CENTS),
  };
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
        {mode === 'payOutWallet' ? (
          <EmptyState
            icon="payments"
            title={t('cashier.payoutTitle')}
            message={t('cashier.payoutMessage')}
          />
        ) : (
          <>
            <AmountDisplay mode={mode} amountCents={amountCents} />
            <Keypad
              size="staff"
              onDigits={(digits) => onChangeAmount((cents) => appendDigits(cents, digits))}
              onDelete={() => onChangeAmount(deleteLastDigit)}
            />
          </>
        )}
      </ScrollView>
      <YStack gap="$sm" padding="$lg" paddingBottom={Math.max(insets.bottom, spacing.lg)}>
        <OfflineNotice />
        <Button
          label={isValid ? t(`cashier.${mode}.scan`, values) : t(`cashier.${problem}`)}
          icon="qr-code-scanner"
          size="staff"
          isDisabled={!isValid || !isOnline}
          onPress={needsConfirmation(mode, amountCents) ? () => setIsConfirming(true) : onContinue}
        />
      </YStack>
      {isConfirming && (
        <ConfirmDialog
          title={t(`cashier.${mode}.confirmTitle`, values)}
          message={t(`cashier.${mode}.confirmMessage`, values)}
          confirmLabel={t('cashier.confirmScan')}
          onConfirm={onContinue}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
});
