import { useTranslation } from 'react-i18next';

import type { ReportTill } from '@/api/schema';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatCents } from '@/utils/money';
import { calculateShares } from '@/utils/nightReport';

import { ReportCard } from './ReportCard';

const SERIES_COLORS = ['$accent', '$chartSecondary', '$success', '$muted'] as const;

const getSeriesColor = (index: number) => SERIES_COLORS[index % SERIES_COLORS.length];

export function VenueSplitCard({ venues }: Readonly<{ venues: readonly ReportTill[] }>) {
  const { t } = useTranslation();
  const shares = calculateShares(venues.map(({ cashless }) => cashless.netCents));
  return (
    <ReportCard title={t('report.byVenue')}>
      <XStack aria-hidden height={12} gap={3} borderRadius="$full" overflow="hidden">
        {shares.every((share) => share === 0) && <YStack flex={1} backgroundColor="$raised" />}
        {shares.map(
          (share, index) =>
            share > 0 && (
              <YStack
                key={index}
                flexGrow={share}
                borderRadius={2}
                backgroundColor={getSeriesColor(index)}
              />
            ),
        )}
      </XStack>
      {venues.map(({ id, name, cashless }, index) => (
        <XStack key={id} accessible alignItems="center" gap={10}>
          <YStack
            width={10}
            height={10}
            borderRadius="$full"
            backgroundColor={getSeriesColor(index)}
          />
          <Text variant="bodyStrong" numberOfLines={2} flex={1}>
            {name}
          </Text>
          <Text variant="caption" color="muted" isTabular>
            {t('report.percent', { percent: Math.round(shares[index]! * 100) })}
          </Text>
          <YStack minWidth={84} alignItems="flex-end">
            <Text variant="amount" isTabular>
              {formatCents(cashless.netCents)}
            </Text>
          </YStack>
        </XStack>
      ))}
    </ReportCard>
  );
}
