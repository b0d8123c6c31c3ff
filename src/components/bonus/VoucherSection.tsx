import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Voucher } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

import { VoucherRow } from './VoucherRow';

const PREVIEW_COUNT = 3;

/** The first few of `vouchers`, and the link to the whole list. It renders nothing without one. */
export function VoucherSection({ vouchers }: Readonly<{ vouchers: readonly Voucher[] }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (vouchers.length === 0) return null;
  return (
    <Section
      title={t('bonus.vouchers.title')}
      action={
        <Button
          label={t('bonus.vouchers.seeAll')}
          accessibleLabel={t('bonus.vouchers.seeAllVouchers')}
          variant="plain"
          size="small"
          onPress={() => navigation.navigate('Vouchers')}
        />
      }
    >
      <ListGroup>
        {vouchers.slice(0, PREVIEW_COUNT).map((voucher) => (
          <VoucherRow key={voucher.id} voucher={voucher} />
        ))}
      </ListGroup>
    </Section>
  );
}
