import { useEffect } from 'react';
import { AccessibilityInfo, Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { useToastStore, type ToastMessage } from '@/stores/toast';
import { durationsMs, spacing } from '@/theme/metrics';

import { Icon } from './Icon';
import { XStack } from './Stack';
import { Text } from './Text';

const VISIBLE_DURATION_MS = 4000;

/** Shows the latest message of `showToast` above every screen. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return toast && <Toast key={toast.text} {...toast} />;
}

function Toast({ text, tone }: Readonly<ToastMessage>) {
  const opacity = useAnimatedNumber(1, durationsMs.fast, 0);
  const insets = useSafeAreaInsets();
  return (
    <Animated.View style={[styles.toast, { top: insets.top + spacing.xs, opacity }]}>
      <XStack
        role="status"
        alignItems="center"
        gap={10}
        minHeight={52}
        padding="$md"
        borderRadius="$tile"
        backgroundColor={tone === 'error' ? '$error' : '$text'}
      >
        <Icon name={tone === 'error' ? 'error' : 'check-circle'} color="onFill" />
        <Text variant="bodyStrong" color="onFill" flex={1}>
          {text}
        </Text>
      </XStack>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
});
