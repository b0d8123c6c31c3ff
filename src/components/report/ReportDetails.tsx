import { useTranslation } from 'react-i18next';

import type { NightReport } from '@/api/schema';

import { EventsCard, RetainedDepositsCard, TicketOrdersCard } from './EventCards';
import { CashierCard, CashlessCard, TenderCard } from './TillCards';
import { VenueSplitCard } from './VenueSplitCard';

export function ReportDetails({ report }: Readonly<{ report: NightReport }>) {
  const { t } = useTranslation();
  return (
    <>
      {report.venues.length > 0 && <VenueSplitCard venues={report.venues} />}
      {report.cashiers.length > 0 && <CashierCard cashiers={report.cashiers} />}
      <CashlessCard sales={report.cashless} />
      <TenderCard
        title={t('report.topupsByTender')}
        totals={report.topups}
        tenders={['card', 'cash', 'terminal']}
      />
      <TenderCard
        title={t('report.payouts')}
        totals={report.payouts}
        tenders={['cash', 'terminal']}
      />
      {report.events.length > 0 && <EventsCard events={report.events} />}
      <TicketOrdersCard sales={report.ticketSales} />
      {report.retainedDeposits.length > 0 && <RetainedDepositsCard report={report} />}
    </>
  );
}
