import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';

import { EdgeFade } from '@/components/ui/Artwork';
import { Icon, type IconName } from '@/components/ui/Icon';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import type { TabName } from '@/navigation/types';
import { durationsMs, spacing, TAB_BAR_HEIGHT } from '@/theme/metrics';

const iconsByTab: Record<TabName, IconName> = {
  Feed: 'dynamic-feed',
  Events: 'event',
  Wallet: 'account-balance-wallet',
  Staff: 'badge',
  Tickets: 'confirmation-number',
  More: 'more-horiz',
};

export function TabBar({ state, navigation, insets }: Readonly<BottomTabBarProps>) {
  const { t } = useTranslation();
  const [rowWidth, setRowWidth] = useState(0);
  const activeIndex = useAnimatedNumber(state.index, durationsMs.normal);
  const tabWidth = rowWidth / state.routes.length;
  const translateX = activeIndex.interpolate({ inputRange: [0, 1], outputRange: [0, tabWidth] });
  const bottom = Math.max(insets.bottom, spacing.lg);
  return (
    <YStack
      position="absolute"
      left={0}
      right={0}
      bottom={0}
      paddingHorizontal="$lg"
      paddingBottom={bottom}
      pointerEvents="box-none"
    >
      <YStack position="absolute" left={0} right={0} bottom={0} pointerEvents="none">
        <YStack height={TAB_BAR_HEIGHT + spacing.xl}>
          <EdgeFade edge="bottom" height={TAB_BAR_HEIGHT + spacing.xl} />
        </YStack>
        <YStack height={bottom} backgroundColor="$background" />
      </YStack>
      <YStack
        height={TAB_BAR_HEIGHT}
        padding={7}
        borderRadius="$card"
        borderWidth={1}
        borderColor="$divider"
        backgroundColor="$surface"
      >
        <XStack
          role="tablist"
          flex={1}
          onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}
        >
          <Animated.View
            style={[styles.highlight, { width: tabWidth, transform: [{ translateX }] }]}
          >
            <YStack flex={1} borderRadius="$tile" backgroundColor="$tabHighlight" />
          </Animated.View>
          {state.routes.map((route, index) => {
            const name = route.name as TabName;
            const color = index === state.index ? 'text' : 'muted';
            return (
              <Touchable
                key={route.key}
                role="tab"
                label={t(`common.tabs.${name}`)}
                isSelected={index === state.index}
                onPress={() => navigation.navigate(name)}
                flex={1}
                alignItems="center"
                justifyContent="center"
                gap={1}
              >
                <Icon name={iconsByTab[name]} color={color} />
                <Text
                  variant="tabLabel"
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                >
                  {t(`common.tabs.${name}`)}
                </Text>
              </Touchable>
            );
          })}
        </XStack>
      </YStack>
    </YStack>
  );
}

const styles = StyleSheet.create({ highlight: { position: 'absolute', top: 0, bottom: 0 } });
