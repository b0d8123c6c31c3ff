import { useTranslation } from 'react-i18next';

import { VoucherRow } from '@/components/bonus/VoucherRow';
import { ScreenList } from '@/components/screen/ScreenList';
import { StackScreen } from '@/components/screen/StackScreen';
import { useVouchers } from '@/hooks/useVouchers';
import type { ScreenProps } from '@/navigation/types';

export function VouchersScreen({ navigation }: Readonly<ScreenProps<'Vouchers'>>) {
  const { t } = useTranslation();
  const query = useVouchers();
  return (
    <StackScreen title={t('bonus.vouchers.title')} savedAtMs={query.dataUpdatedAt}>
      <ScreenList
        isGrouped
        query={query}
        items={query.data}
        renderItem={(voucher) => <VoucherRow voucher={voucher} />}
        empty={{
          icon: 'redeem',
          title: t('bonus.vouchers.emptyTitle'),
          message: t('bonus.vouchers.emptyMessage'),
          action: {
            label: t('bonus.vouchers.seeRewards'),
            onPress: () => navigation.popTo('Bonus'),
          },
        }}
      />
    </StackScreen>
  );
}
