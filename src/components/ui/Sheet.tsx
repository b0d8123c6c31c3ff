import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { durationsMs, radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { IconButton } from './IconButton';
import { XStack, YStack } from './Stack';
import { Text } from './Text';

const SLIDE_DISTANCE = 120;

interface SheetProps {
  title: string;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  onClose: () => void;
  children?: ReactNode;
}

/**
 * A bottom sheet, open for as long as it is rendered. iOS presents one modal per parent, so a second
 * sheet or a dialog goes inside this one's children.
 */
export function Sheet({ title, footer, onClose, children }: Readonly<SheetProps>) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const translateY = useAnimatedNumber(0, durationsMs.normal, SLIDE_DISTANCE);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          { paddingTop: insets.top + spacing.lg, backgroundColor: colors.backdrop },
        ]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          role="none"
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            {
              backgroundColor: colors.background,
              borderColor: colors.divider,
              paddingBottom: Math.max(insets.bottom, spacing.lg),
              transform: [{ translateY }],
            },
          ]}
        >
          <XStack alignItems="center" gap="$md" padding="$lg">
            <Text role="heading" variant="screenTitle" flex={1}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </XStack>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? (
            <YStack gap="$sm" paddingHorizontal="$lg" paddingTop="$lg">
              {footer}
            </YStack>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
