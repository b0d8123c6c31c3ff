import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Circle } from 'react-native-svg';

import { useServerTime } from '@/hooks/useServerTime';
import { useColors } from '@/theme/useColors';

import { XStack, YStack } from './Stack';
import { Text } from './Text';

/** A payload fits QR version 5 at error correction level M. */
const MODULE_COUNT = 37;
const MARGIN_MODULE_COUNT = 4;
const ROTATION_SECONDS = 30;
const RING_RADIUS = 7;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

interface QrCodeProps {
  payload: string;
  label: string;
  /** The width including the white margin. */
  size: number;
}

/** Black on white in both themes, with the margin that scanners need. */
export const QrCode = memo(function QrCode({ payload, label, size }: Readonly<QrCodeProps>) {
  const { qrForeground, qrBackground } = useColors();
  const margin = Math.ceil((size * MARGIN_MODULE_COUNT) / (MODULE_COUNT + 2 * MARGIN_MODULE_COUNT));
  return (
    <YStack
      accessible
      role="img"
      aria-label={label}
      width={size}
      height={size}
      padding={margin}
      backgroundColor="$qrBackground"
    >
      <QRCode
        value={payload}
        size={size - 2 * margin}
        ecl="M"
        color={qrForeground}
        backgroundColor={qrBackground}
      />
    </YStack>
  );
});

/** Counts down to the next code. Only this component re-renders each second. */
export function QrCountdown({ rotatesAtMs }: Readonly<{ rotatesAtMs: number }>) {
  const { t } = useTranslation();
  const colors = useColors();
  const seconds = Math.min(
    ROTATION_SECONDS,
    Math.max(0, Math.ceil((rotatesAtMs - useServerTime(1000)) / 1000)),
  );
  const ringProps = { cx: 9, cy: 9, r: RING_RADIUS, fill: 'none', strokeWidth: 3 };
  return (
    <XStack alignItems="center" gap="$sm">
      <Svg aria-hidden width={18} height={18} style={{ flexShrink: 0 }}>
        <Circle {...ringProps} stroke={colors.raised} />
        <Circle
          {...ringProps}
          stroke={colors.accent}
          strokeDasharray={`${(RING_LENGTH * seconds) / ROTATION_SECONDS} ${RING_LENGTH}`}
          transform="rotate(-90 9 9)"
        />
      </Svg>
      <Text variant="captionStrong" isTabular flexShrink={1}>
        {t('common.newCodeIn', { seconds })}
      </Text>
    </XStack>
  );
}
