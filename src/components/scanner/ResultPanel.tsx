import { Fragment, useEffect, useEffectEvent, type ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/services/ServicesContext';

import { ResultHeadline } from './ResultHeadline';
import { ScannerPanel } from './ScannerPanel';

/** Below this window height, the details are set tighter, so that they show without scrolling. */
const COMPACT_WINDOW_HEIGHT = 740;

export interface ResultRow {
  label: string;
  value: string;
}

export interface ResultContent {
  tone: 'success' | 'warning' | 'error';
  icon: IconName;
  headline: string;
  amount?: string;
  /** Who or what the result is about. */
  subject?: string;
  message?: string;
  rows?: ResultRow[];
}

interface ResultPanelProps extends ResultContent {
  isFullHeight?: boolean;
  footer: ReactNode;
}

/** A result in colour, icon and word. It vibrates and is announced on mount, so key it by its scan. */
export function ResultPanel({
  tone,
  icon,
  headline,
  amount,
  subject,
  message,
  rows = [],
  isFullHeight,
  footer,
}: Readonly<ResultPanelProps>) {
  const { playHaptic } = useServices();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const signalResult = useEffectEvent(() => {
    playHaptic(tone);
    const details = rows.map(({ label, value }) => `${label}: ${value}`);
    AccessibilityInfo.announceForAccessibility(
      [headline, amount, subject, message, ...details].filter(Boolean).join('. '),
    );
  });
  useEffect(() => signalResult(), []);

  return (
    <ScannerPanel fill={tone} isFullHeight={isFullHeight} footer={footer}>
      <ResultHeadline text={headline} icon={icon} iconColor={tone} />
      <YStack gap="$sm" marginTop={isCompact ? '$sm' : '$xl'} marginBottom="$sm">
        {amount ? (
          <Text variant="cashierAmount" color="onFill" numberOfLines={1} adjustsFontSizeToFit>
            {amount}
          </Text>
        ) : null}
        {subject ? (
          <Text variant={isCompact ? 'cardTitle' : 'largeFigure'} color="onFill" numberOfLines={2}>
            {subject}
          </Text>
        ) : null}
        {message ? (
          <Text variant="button" color="onFill">
            {message}
          </Text>
        ) : null}
      </YStack>
      {rows.map(({ label, value }, index) => (
        <Fragment key={label}>
          {index > 0 && <YStack height={1} backgroundColor="$onFill" opacity={0.2} />}
          <XStack
            accessible
            alignItems="center"
            gap="$lg"
            minHeight={isCompact ? 40 : 56}
            paddingVertical="$sm"
          >
            <Text variant="bodyStrong" color="onFill">
              {label}
            </Text>
            <Text variant="heading" color="onFill" textAlign="right" flex={1}>
              {value}
            </Text>
          </XStack>
        </Fragment>
      ))}
    </ScannerPanel>
  );
}
