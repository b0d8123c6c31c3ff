import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Button } from './Button';
import { Card } from './Card';
import { ErrorNotice } from './Notice';
import { YStack } from './Stack';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onClose: () => void;
}

/** A question that is open for as long as it is rendered. It cannot be dismissed while loading. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  error,
  onConfirm,
  onClose,
}: Readonly<ConfirmDialogProps>) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => !isLoading && onClose()}
    >
      <ScrollView
        style={{ backgroundColor: colors.backdrop }}
        contentContainerStyle={styles.backdrop}
      >
        <Card gap="$md" padding="$xl" borderRadius="$sheet" borderWidth={1} borderColor="$divider">
          <Text role="heading" variant="screenTitle">
            {title}
          </Text>
          <Text color="muted">{message}</Text>
          <ErrorNotice error={error} />
          <YStack gap="$sm" marginTop="$sm">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="secondary"
              isDisabled={isLoading}
              onPress={onClose}
            />
          </YStack>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
