import { useTranslation } from 'react-i18next';

import type { NightReport } from '@/api/schema';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { XStack, YStack } from '@/components/ui/Stack';
import { StatGrid, StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { formatCents, formatCount } from '@/utils/money';

import { HourlySalesChart } from './HourlySalesChart';

export function ReportSummary({ report }: Readonly<{ report: NightReport }>) {
  const { t } = useTranslation();
  const { attendance, hours } = report;
  return (
    <>
      <StatGrid>
        <StatTile
          label={t('report.admitted')}
          value={formatCount(attendance.admittedCount)}
          suffix={t('report.ofTotal', { total: formatCount(attendance.expectedCount) })}
        />
        <StatTile
          label={t('report.vipTables')}
          value={formatCount(attendance.checkedInVipTableCount)}
          suffix={t('report.ofTotal', { total: formatCount(attendance.confirmedVipTableCount) })}
        />
        <StatTile
          label={t('report.ticketSales')}
          value={formatCents(report.eventTicketRevenueCents)}
        />
        <StatTile label={t('report.topups')} value={formatCents(report.topups.totalCents)} />
      </StatGrid>
      <Card gap="$xs">
        <YStack accessible gap={2}>
          <Text variant="caption" color="muted">
            {t('report.cashlessTitle')}
          </Text>
          <Text variant="largeFigure" isTabular numberOfLines={1} adjustsFontSizeToFit>
            {formatCents(report.cashless.netCents)}
          </Text>
        </YStack>
        {hours.length > 0 ? (
          <HourlySalesChart hours={hours} timeZone={report.timeZone} />
        ) : (
          <Text color="muted">{t('report.noCharges')}</Text>
        )}
      </Card>
    </>
  );
}

export function ReportSkeleton() {
  return (
    <YStack gap="$sm">
      {[0, 1].map((rowIndex) => (
        <XStack key={rowIndex} gap="$sm">
          <Skeleton flex={1} height={78} />
          <Skeleton flex={1} height={78} />
        </XStack>
      ))}
      <Skeleton height={286} />
      <Skeleton height={150} />
    </YStack>
  );
}
