import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, Mask, Path, Rect } from 'react-native-svg';
import { useId } from 'react';

import { brandGradient, type ColorName } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

import { XStack } from './Stack';
import { Text } from './Text';

const BIRD_PATH =
  'M0-212L14-184C40-174 50-150 52-122C210-190 350-70 392 130C300 20 170-16 48 30C36 70 30 100 28 124L62 300L0 266L-62 300L-28 124C-30 100-36 70-48 30C-170-16-300 20-392 130C-350-70-210-190-52-122C-50-150-40-174-14-184Z';

interface BrandMarkProps {
  size: number;
  color?: ColorName;
  opacity?: number;
}

/** The nightjar in front of the moon. */
export function BrandMark({ size, color = 'text', opacity }: Readonly<BrandMarkProps>) {
  const maskId = `bird${useId().replace(/\W/g, '')}`;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="162 162 700 700" opacity={opacity}>
      <Defs>
        <Mask id={maskId}>
          <Rect width={1024} height={1024} fill="white" />
          <Path transform="translate(520 504) rotate(42) scale(.86)" d={BIRD_PATH} fill="black" />
        </Mask>
      </Defs>
      <Circle cx={512} cy={512} r={350} fill={useColors()[color]} mask={`url(#${maskId})`} />
    </Svg>
  );
}

export function Wordmark({
  variant = 'tabTitle',
}: Readonly<{ variant?: 'tabTitle' | 'screenTitle' }>) {
  const { t } = useTranslation();
  return (
    <XStack alignItems="center" gap={10}>
      <BrandMark size={32} />
      <Text role="heading" variant={variant} numberOfLines={1} flexShrink={1}>
        {t('common.wordmark')}
      </Text>
    </XStack>
  );
}

/** Fills its parent with the violet gradient. */
export function BrandGradient() {
  return (
    <LinearGradient
      colors={brandGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function CoinIcon({ size = 20 }: Readonly<{ size?: number }>) {
  const { coinFace, coinEngraving } = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Circle cx={32} cy={32} r={32} fill={coinFace} />
      <Circle
        cx={32}
        cy={32}
        r={25}
        fill="none"
        stroke={coinEngraving}
        strokeOpacity={0.55}
        strokeWidth={2.5}
      />
      <Circle cx={32} cy={32} r={16} fill={coinEngraving} />
      <Circle cx={39} cy={25.5} r={13} fill={coinFace} />
    </Svg>
  );
}
