import { useTranslation } from 'react-i18next';

import type { ReportCashlessSales, ReportTenderTotals, ReportTill } from '@/api/schema';
import { Divider } from '@/components/ui/Card';
import { YStack } from '@/components/ui/Stack';
import { formatCents } from '@/utils/money';

import { AmountRow, ReportCard, TotalRow } from './ReportCard';

export function CashlessCard({ sales }: Readonly<{ sales: ReportCashlessSales }>) {
  const { t } = useTranslation();
  return (
    <ReportCard title={t('report.cashless')}>
      <AmountRow
        label={t('report.charges', { count: sales.chargeCount })}
        amount={formatCents(sales.chargedCents)}
      />
      <AmountRow
        label={t('report.reversals', { count: sales.reversalCount })}
        amount={formatCents(-sales.reversedCents)}
      />
      <TotalRow label={t('report.total')} amount={formatCents(sales.netCents)} />
    </ReportCard>
  );
}

interface TenderCardProps {
  title: string;
  totals: ReportTenderTotals;
  tenders: readonly ('card' | 'cash' | 'terminal')[];
}

export function TenderCard({ title, totals, tenders }: Readonly<TenderCardProps>) {
  const { t } = useTranslation();
  const note =
    totals.reversalCount > 0 &&
    t('report.netOfReversals', {
      reversals: t('report.reversals', { count: totals.reversalCount }),
      amount: formatCents(totals.reversedCents),
    });
  return (
    <ReportCard title={title} note={note}>
      {tenders.map((tender) => (
        <AmountRow
          key={tender}
          label={t(`report.tenders.${tender}`)}
          amount={formatCents(totals[`${tender}Cents`])}
        />
      ))}
      <TotalRow label={t('report.total')} amount={formatCents(totals.totalCents)} />
    </ReportCard>
  );
}

/** Lists each cashier's sales, and what their cash drawer and terminal should hold. */
export function CashierCard({ cashiers }: Readonly<{ cashiers: readonly ReportTill[] }>) {
  const { t } = useTranslation();
  return (
    <ReportCard title={t('report.byCashier')} note={t('report.tillNote')}>
      {cashiers.map(({ id, name, cashless, topups, payouts }, index) => (
        <YStack key={id} gap="$xs">
          {index > 0 && <Divider marginBottom="$sm" />}
          <AmountRow
            isStrong
            label={name || t('adminOperations.deletedAccount')}
            amount={formatCents(cashless.netCents)}
            caption={[
              t('report.charges', { count: cashless.chargeCount }),
              t('report.reversals', { count: cashless.reversalCount + topups.reversalCount }),
            ].join(' · ')}
          />
          <AmountRow
            label={t('report.cashTaken')}
            amount={formatCents(topups.cashCents - payouts.cashCents)}
          />
          <AmountRow
            label={t('report.terminalTaken')}
            amount={formatCents(topups.terminalCents - payouts.terminalCents)}
          />
        </YStack>
      ))}
    </ReportCard>
  );
}
