import { useTranslation } from 'react-i18next';

import { rewardIcons } from '@/components/bonus/rewardIcons';
import { VoucherCode } from '@/components/bonus/VoucherCode';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { CodeCard } from '@/components/wallet/CodeCard';
import { useRecentTimeFormat } from '@/hooks/useRecentTimeFormat';
import { useVoucherPayloads, useVouchers } from '@/hooks/useVouchers';
import type { ScreenProps } from '@/navigation/types';
import { formatCoins } from '@/utils/walletTransaction';

export function VoucherScreen({ route, navigation }: Readonly<ScreenProps<'Voucher'>>) {
  const { t } = useTranslation();
  const formatRecentTime = useRecentTimeFormat();
  const voucher =
    useVouchers().data?.find(({ id }) => id === route.params.voucher.id) ?? route.params.voucher;
  const { query, isUsed } = useVoucherPayloads(voucher);
  return (
    <StackScreen title={t('bonus.vouchers.voucher')}>
      <ScreenScroll>
        <CodeCard
          icon={rewardIcons[voucher.icon]}
          overline={t('bonus.vouchers.redeemedFor', { coins: formatCoins(t, voucher.coinCost) })}
          title={voucher.title}
        >
          {isUsed ? (
            <EmptyState
              icon="check"
              tone="success"
              title={t('bonus.vouchers.usedTitle')}
              message={voucher.usedAt && formatRecentTime(voucher.usedAt)}
              action={{ label: t('common.done'), onPress: navigation.goBack }}
            />
          ) : (
            <VoucherCode query={query} />
          )}
        </CodeCard>
        {!isUsed && (
          <Text color="muted" textAlign="center">
            {t('bonus.vouchers.hint')}
          </Text>
        )}
      </ScreenScroll>
    </StackScreen>
  );
}
