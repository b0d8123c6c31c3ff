import { useTranslation } from 'react-i18next';

import type { NightReport } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, OfflineNotice } from '@/components/ui/Notice';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useExportNightReport } from '@/hooks/useNightReport';
import { formatDayAndTime } from '@/utils/time';

export function ReportExport({ report }: Readonly<{ report: NightReport }>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const exportReport = useExportNightReport();
  return (
    <YStack gap="$md" marginTop="$sm">
      <ErrorNotice error={exportReport.error} />
      <OfflineNotice />
      <Button
        label={t('report.exportCsv')}
        icon="ios-share"
        isLoading={exportReport.isPending}
        isDisabled={!isOnline}
        onPress={() => exportReport.mutate(report.date)}
      />
      <Text variant="caption" color="muted" textAlign="center">
        {t('report.period', {
          start: formatDayAndTime(report.startsAt, report.timeZone),
          end: formatDayAndTime(report.endsAt, report.timeZone),
        })}
      </Text>
    </YStack>
  );
}
