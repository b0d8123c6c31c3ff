import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AdminOverview } from '@/api/schema';
import { Badge } from '@/components/ui/Badge';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

const CONTENT_ROWS = [
  { route: 'AdminEvents', icon: 'event' },
  { route: 'AdminPosts', icon: 'article' },
  { route: 'AdminDjs', icon: 'headphones' },
  { route: 'AdminVenues', icon: 'place' },
  { route: 'AdminVipAreas', icon: 'weekend' },
  { route: 'AdminRewards', icon: 'redeem' },
  { route: 'AdminRounds', icon: 'lock' },
  { route: 'AdminFaq', icon: 'help' },
] as const;

/** Works without `overview`, which only adds the counts. */
export function AdminMenu({ overview }: Readonly<{ overview: AdminOverview | undefined }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pendingVipRequestCount = 0, blockedWalletCount = 0 } = overview ?? {};
  const vipStatus =
    pendingVipRequestCount > 0 &&
    t('adminOperations.home.waiting', { count: pendingVipRequestCount });
  const walletStatus =
    blockedWalletCount > 0 && t('adminOperations.home.blocked', { count: blockedWalletCount });
  return (
    <>
      <ListGroup>
        <ListRow
          icon="bar-chart"
          title={t('report.title')}
          onPress={() => navigation.navigate('NightReport')}
        />
        <ListRow
          icon="how-to-reg"
          title={t('adminOperations.vip.title')}
          trailing={vipStatus && <Badge tone="accent" label={String(pendingVipRequestCount)} />}
          accessibleLabel={[t('adminOperations.vip.title'), vipStatus].filter(Boolean).join(', ')}
          onPress={() => navigation.navigate('VipRequests')}
        />
        <ListRow
          icon="receipt-long"
          title={t('adminOperations.orders.title')}
          onPress={() => navigation.navigate('AdminOrders')}
        />
        <ListRow
          icon="account-balance-wallet"
          title={t('adminOperations.wallets.title')}
          trailing={walletStatus && <Badge tone="warning" label={String(blockedWalletCount)} />}
          accessibleLabel={[t('adminOperations.wallets.title'), walletStatus]
            .filter(Boolean)
            .join(', ')}
          onPress={() => navigation.navigate('BlockedWallets')}
        />
      </ListGroup>
      <Section title={t('adminOperations.home.content')}>
        <ListGroup>
          {CONTENT_ROWS.map(({ route, icon }) => (
            <ListRow
              key={route}
              icon={icon}
              title={t(`adminOperations.home.${route}`)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </ListGroup>
      </Section>
      <Section title={t('adminOperations.home.accounts')}>
        <ListGroup>
          <ListRow
            icon="group"
            title={t('adminOperations.users.title')}
            onPress={() => navigation.navigate('AdminUsers')}
          />
          <ListRow
            icon="history"
            title={t('adminOperations.audit.title')}
            onPress={() => navigation.navigate('AuditLog')}
          />
        </ListGroup>
      </Section>
    </>
  );
}
