import type { ColorName } from '@/theme/colors';

import { YStack } from './Stack';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'accent' }: Readonly<ProgressBarProps>) {
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <YStack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      height={6}
    >
      <YStack
        position="absolute"
        inset={0}
        borderRadius="$full"
        backgroundColor={`$${color}`}
        opacity={0.16}
      />
      <YStack
        width={`${percent}%`}
        height="100%"
        borderRadius="$full"
        backgroundColor={`$${color}`}
      />
    </YStack>
  );
}
