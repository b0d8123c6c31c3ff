import { useTranslation } from 'react-i18next';

import type { AdmissionCounts } from '@/api/schema';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/utils/money';

interface AdmissionCountProps {
  counts: AdmissionCounts;
  /** For a panel with a status colour. */
  isOnFill?: boolean;
}

export function AdmissionCount({ counts, isOnFill }: Readonly<AdmissionCountProps>) {
  const { t } = useTranslation();
  const color = isOnFill ? 'onFill' : 'text';
  return (
    <YStack gap={6} marginBottom="$md">
      <XStack accessible alignItems="baseline" gap={6}>
        <Text variant="bodyStrong" color={color} flex={1} numberOfLines={1}>
          {t('door.admitted')}
        </Text>
        <Text variant="cardTitle" color={color} isTabular>
          {formatCount(counts.admittedCount)}
        </Text>
        <Text variant="bodyStrong" color={color}>
          {t('door.ofExpected', { expected: formatCount(counts.expectedCount) })}
        </Text>
      </XStack>
      <ProgressBar
        label={t('door.admitted')}
        fraction={counts.admittedCount / counts.expectedCount}
        color={isOnFill ? 'onFill' : 'accent'}
      />
    </YStack>
  );
}
