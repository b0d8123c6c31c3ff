import { Animated, StyleSheet } from 'react-native';

import { CoinIcon } from '@/components/ui/Brand';
import { YStack } from '@/components/ui/Stack';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';

const DURATION_MS = 1100;
const MAIN_COIN_SIZE = 116;
const PARTICLES = [
  { x: -112, y: -52, size: 34, degrees: -200 },
  { x: -62, y: -84, size: 18, degrees: 120 },
  { x: -136, y: 14, size: 16, degrees: 260 },
  { x: -92, y: 50, size: 26, degrees: -140 },
  { x: 14, y: -92, size: 14, degrees: 300 },
  { x: 78, y: -76, size: 28, degrees: 220 },
  { x: 132, y: -30, size: 18, degrees: -260 },
  { x: 104, y: 34, size: 38, degrees: 160 },
  { x: 62, y: 68, size: 14, degrees: -100 },
];

/** A coin that scales in while smaller ones fly out from behind it. */
export function CoinBurst() {
  const progress = useAnimatedNumber(1, DURATION_MS, 0);
  const scale = progress.interpolate({ inputRange: [0, 0.7, 1], outputRange: [0.2, 1.15, 1] });
  return (
    <YStack aria-hidden height={156} alignItems="center" justifyContent="center">
      {PARTICLES.map(({ x, y, size, degrees }) => {
        const transform = [
          { translateX: Animated.multiply(progress, x) },
          { translateY: Animated.multiply(progress, y) },
          {
            rotate: progress.interpolate({
              inputRange: [0, 1],
              outputRange: ['0deg', `${degrees}deg`],
            }),
          },
        ];
        return (
          <Animated.View key={x} style={[styles.particle, { opacity: progress, transform }]}>
            <CoinIcon size={size} />
          </Animated.View>
        );
      })}
      <Animated.View style={{ transform: [{ scale }] }}>
        <CoinIcon size={MAIN_COIN_SIZE} />
      </Animated.View>
    </YStack>
  );
}

const styles = StyleSheet.create({ particle: { position: 'absolute' } });
