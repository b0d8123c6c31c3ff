import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NightReport } from '@/api/schema';
import { BalancesCard } from '@/components/report/BalancesCard';
import { NightPicker } from '@/components/report/NightPicker';
import { ReportDetails } from '@/components/report/ReportDetails';
import { ReportExport } from '@/components/report/ReportExport';
import { ReportSkeleton, ReportSummary } from '@/components/report/ReportSummary';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { YStack } from '@/components/ui/Stack';
import { useNightReport } from '@/hooks/useNightReport';
import { hasActivity } from '@/utils/nightReport';
import { addDays } from '@/utils/schedule';

type Night = Pick<NightReport, 'date' | 'currentDate'>;

export function NightReportScreen() {
  const { t } = useTranslation();
  // Holds currentDate too, so that the picker stays usable while a night loads or after it fails.
  const [selectedNight, setSelectedNight] = useState<Night>();
  const query = useNightReport(selectedNight?.date);
  const night = query.data ?? selectedNight;
  const selectDate = (date: string) =>
    night && setSelectedNight({ date, currentDate: night.currentDate });

  return (
    <StackScreen
      title={t('report.title')}
      savedAtMs={query.dataUpdatedAt}
      headerAction={
        night && (
          <NightPicker date={night.date} currentDate={night.currentDate} onChange={selectDate} />
        )
      }
    >
      <ScreenScroll key={selectedNight?.date} onRefresh={query.refetch}>
        <QueryState query={query} skeleton={<ReportSkeleton />}>
          {(report) => (
            <YStack flexGrow={1} gap="$sm">
              {hasActivity(report) ? (
                <>
                  <ReportSummary report={report} />
                  <ReportDetails report={report} />
                </>
              ) : (
                <EmptyState
                  icon="bar-chart"
                  title={t('report.emptyTitle')}
                  message={t('report.emptyMessage')}
                  action={{
                    label: t('report.showPreviousNight'),
                    onPress: () => selectDate(addDays(report.date, -1)),
                  }}
                />
              )}
              <BalancesCard wallets={report.wallets} />
              <ReportExport report={report} />
            </YStack>
          )}
        </QueryState>
      </ScreenScroll>
    </StackScreen>
  );
}
