import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Voucher } from '@/api/schema';
import { Icon, IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useRecentTimeFormat } from '@/hooks/useRecentTimeFormat';

import { rewardIcons } from './rewardIcons';

export function VoucherRow({ voucher }: Readonly<{ voucher: Voucher }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatRecentTime = useRecentTimeFormat();
  const { title, icon, usedAt } = voucher;
  return (
    <ListRow
      leading={
        <IconCircle
          name={rewardIcons[icon]}
          size={44}
          color={usedAt ? 'muted' : 'onPrimary'}
          fill={usedAt ? 'raised' : 'primary'}
        />
      }
      title={title}
      subtitle={
        usedAt
          ? t('bonus.vouchers.usedAt', { time: formatRecentTime(usedAt) })
          : t('bonus.vouchers.ready')
      }
      subtitleColor={usedAt ? 'muted' : 'success'}
      trailing={usedAt ? null : <Icon name="qr-code-2" size={26} />}
      hasChevron={Boolean(usedAt)}
      onPress={() => navigation.navigate('Voucher', { voucher })}
    />
  );
}
