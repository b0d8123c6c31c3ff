import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { VipBooking } from '@/api/schema';
import { Badge } from '@/components/ui/Badge';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useCheckIn } from '@/hooks/useCheckIn';
import { useServerTime } from '@/hooks/useServerTime';
import { useVipBookings } from '@/hooks/useVipBookings';
import { useWallet } from '@/hooks/useWallet';
import { hasEnded } from '@/utils/event';
import { formatCents, formatCount } from '@/utils/money';

/** Links to what the account holds. Staff have no Wallet tab, so their wallet is listed too. */
export function AccountLinks({ isStaff }: Readonly<{ isStaff: boolean }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useServerTime();
  const { data: wallet } = useWallet();
  const { data: bookings = [] } = useVipBookings();
  const hasEntryTonight = Boolean(useCheckIn().data?.length);
  const coinText =
    wallet &&
    t('wallet.coins', {
      count: wallet.coinBalance,
      formattedCount: formatCount(wallet.coinBalance),
    });
  return (
    <ListGroup>
      <ListRow
        icon="qr-code-2"
        title={t('more.checkIn')}
        accessibleLabel={
          hasEntryTonight ? `${t('more.checkIn')}, ${t('common.tonight')}` : undefined
        }
        trailing={hasEntryTonight && <Badge tone="accent" label={t('common.tonight')} />}
        onPress={() => navigation.navigate('CheckIn')}
      />
      <ListRow
        icon="weekend"
        title={t('more.vipBookings')}
        value={summarizeBookings(t, bookings, nowMs)}
        onPress={() => navigation.navigate('VipBookings')}
      />
      {isStaff && (
        <ListRow
          icon="account-balance-wallet"
          title={t('more.wallet')}
          value={wallet && formatCents(wallet.balanceCents)}
          onPress={() => navigation.navigate('StaffWallet')}
        />
      )}
      <ListRow
        icon="stars"
        title={t('more.bonus')}
        accessibleLabel={coinText && `${t('more.bonus')}, ${coinText}`}
        trailing={
          <Text variant="caption" color="coin">
            {coinText}
          </Text>
        }
        onPress={() => navigation.navigate('Bonus')}
      />
    </ListGroup>
  );
}

function summarizeBookings(t: TFunction, bookings: VipBooking[], nowMs: number) {
  const upcomingBookings = bookings.filter(({ event }) => !hasEnded(event, nowMs));
  for (const status of ['confirmed', 'requested'] as const) {
    const count = upcomingBookings.filter((booking) => booking.status === status).length;
    if (count > 0) return t(`more.${status}Count`, { count });
  }
  return undefined;
}
