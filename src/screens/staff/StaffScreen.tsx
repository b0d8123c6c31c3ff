import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { TabScreen } from '@/components/screen/TabScreen';
import { DoorTile } from '@/components/staff/DoorTile';
import { StaffTile } from '@/components/staff/StaffTile';
import { Badge } from '@/components/ui/Badge';
import { IconCircle } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useCurrentUser } from '@/hooks/useAuthentication';
import { useStoredCashierRequest } from '@/hooks/useCashier';

export function StaffScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { role } = useCurrentUser();
  const storedRequest = useStoredCashierRequest().query.data;
  const isAdmin = role === 'admin';
  const canAdmit = role === 'door' || isAdmin;
  const canCharge = role === 'cashier' || isAdmin;

  return (
    <TabScreen
      title={t('common.tabs.Staff')}
      headerAction={<Badge label={t(`common.roles.${role}`)} tone="accent" />}
    >
      <ScreenScroll>
        {canCharge && storedRequest && (
          <ListGroup>
            <ListRow
              title={t('staff.pendingRequest')}
              subtitle={t('staff.pendingRequestHint')}
              leading={<IconCircle name="hourglass-top" color="warning" fill="warningTonal" />}
              onPress={() => navigate('Cashier')}
            />
          </ListGroup>
        )}
        {canAdmit && <DoorTile onPress={() => navigate('Door')} />}
        {canCharge && (
          <StaffTile
            title={t('cashier.chargeWallet.title')}
            subtitle={t('staff.cashierHint')}
            icon="point-of-sale"
            isPrimary={!canAdmit}
            onPress={() => navigate('Cashier')}
          />
        )}
        {isAdmin && (
          <StaffTile
            title={t('staff.admin')}
            subtitle={t('staff.adminHint')}
            icon="tune"
            isPrimary={false}
            onPress={() => navigate('AdminHome')}
          />
        )}
        <StaffTile
          title={t('staff.voucher.title')}
          subtitle={t('staff.voucherHint')}
          icon="redeem"
          isPrimary={false}
          onPress={() => navigate('VoucherScanner')}
        />
        {canCharge && (
          <ListGroup>
            <ListRow
              title={t('staff.topUp')}
              subtitle={t('staff.topUpHint')}
              icon="add-card"
              onPress={() => navigate('Cashier', { mode: 'topUpWalletAtVenue' })}
            />
            <ListRow
              title={t('cashier.transactions.title')}
              subtitle={t('staff.transactionsHint')}
              icon="history"
              onPress={() => navigate('CashierTransactions')}
            />
            {isAdmin && (
              <ListRow
                title={t('cashier.payOutWallet.title')}
                subtitle={t('staff.payoutHint')}
                icon="payments"
                onPress={() => navigate('Cashier', { mode: 'payOutWallet' })}
              />
            )}
          </ListGroup>
        )}
      </ScreenScroll>
    </TabScreen>
  );
}
