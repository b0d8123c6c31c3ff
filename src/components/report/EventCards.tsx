import { useTranslation } from 'react-i18next';

import type { NightReport, ReportEvent, ReportTicketSales } from '@/api/schema';
import { formatCents, formatCount } from '@/utils/money';

import { AmountRow, ReportCard, TotalRow } from './ReportCard';

export function EventsCard({ events }: Readonly<{ events: readonly ReportEvent[] }>) {
  const { t } = useTranslation();
  return (
    <ReportCard title={t('report.events')}>
      {events.map(({ event, attendance, soldCount, stockCount, ticketRevenueCents }) => (
        <AmountRow
          key={event.id}
          isStrong
          label={event.title}
          amount={formatCents(ticketRevenueCents)}
          caption={
            event.status === 'cancelled'
              ? t('adminOperations.cancellation.cancelled')
              : t('report.eventFigures', {
                  admitted: formatCount(attendance.admittedCount),
                  expected: formatCount(attendance.expectedCount),
                  sold: formatCount(soldCount),
                  stock: formatCount(stockCount),
                })
          }
        />
      ))}
    </ReportCard>
  );
}

export function TicketOrdersCard({ sales }: Readonly<{ sales: ReportTicketSales }>) {
  const { t } = useTranslation();
  const { card, wallet } = sales;
  const rows = [
    ['soldByCard', card.soldCount, card.soldCents],
    ['soldByWallet', wallet.soldCount, wallet.soldCents],
    ['complimentary', sales.complimentaryCount, 0],
    [
      'refunded',
      card.refundedCount + wallet.refundedCount,
      -(card.refundedCents + wallet.refundedCents),
    ],
  ] as const;
  return (
    <ReportCard title={t('report.orders')} note={t('report.ordersNote')}>
      {rows.map(([key, count, amountCents]) => (
        <AmountRow
          key={key}
          label={t(`report.${key}`, { tickets: t('common.tickets', { count }) })}
          amount={formatCents(amountCents)}
        />
      ))}
      <TotalRow label={t('report.total')} amount={formatCents(sales.netCents)} />
    </ReportCard>
  );
}

export function RetainedDepositsCard({ report }: Readonly<{ report: NightReport }>) {
  const { t } = useTranslation();
  return (
    <ReportCard title={t('report.retainedDeposits')}>
      {report.retainedDeposits.map((deposit) => (
        <AmountRow
          key={deposit.bookingId}
          isStrong
          label={deposit.guestName || t('adminOperations.deletedAccount')}
          amount={formatCents(deposit.amountCents)}
          caption={[
            deposit.areaName,
            deposit.eventTitle,
            t(`report.retentionReasons.${deposit.reason}`),
          ].join(' · ')}
        />
      ))}
      <TotalRow label={t('report.total')} amount={formatCents(report.retainedDepositCents)} />
    </ReportCard>
  );
}
