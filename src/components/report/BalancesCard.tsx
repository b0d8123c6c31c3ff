import { useTranslation } from 'react-i18next';

import type { ReportWalletBalances } from '@/api/schema';
import { formatCents, formatSignedCents } from '@/utils/money';
import { WALLET_MOVEMENTS } from '@/utils/nightReport';

import { AmountRow, ReportCard, TotalRow } from './ReportCard';

export function BalancesCard({ wallets }: Readonly<{ wallets: ReportWalletBalances }>) {
  const { t } = useTranslation();
  return (
    <ReportCard title={t('report.balances')} note={t('report.balancesNote')}>
      <AmountRow label={t('report.openingBalance')} amount={formatCents(wallets.openingCents)} />
      {WALLET_MOVEMENTS.filter((movement) => wallets[movement] !== 0).map((movement) => (
        <AmountRow
          key={movement}
          label={t(`report.movements.${movement}`)}
          amount={formatSignedCents(wallets[movement])}
        />
      ))}
      <TotalRow label={t('report.closingBalance')} amount={formatCents(wallets.closingCents)} />
    </ReportCard>
  );
}
