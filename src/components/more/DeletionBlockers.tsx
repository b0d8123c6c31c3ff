import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { DeletionBlocker } from '@/api/schema';
import type { IconName } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

const iconsByBlocker: Record<DeletionBlocker, IconName> = {
  upcomingTicket: 'confirmation-number',
  openBooking: 'weekend',
  upcomingPurchase: 'receipt-long',
  pendingPayment: 'hourglass-top',
  walletShortfall: 'account-balance-wallet',
  lastAdmin: 'admin-panel-settings',
};

/** Lists what prevents the deletion, and links to the screens that resolve it. */
export function DeletionBlockers({ blockers }: Readonly<{ blockers: DeletionBlocker[] }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actionsByBlocker: Partial<Record<DeletionBlocker, () => void>> = {
    upcomingTicket: () => navigation.navigate('Tabs', { screen: 'Tickets' }, { pop: true }),
    openBooking: () => navigation.navigate('VipBookings'),
    walletShortfall: () => navigation.navigate('ClubInfo'),
    lastAdmin: () => navigation.navigate('AdminHome'),
  };
  return (
    <>
      <Section title={t('more.deletion.blockedHeading')}>
        <Text color="muted">{t('more.deletion.blockedExplanation')}</Text>
      </Section>
      <ListGroup>
        {blockers.map((blocker) => (
          <ListRow
            key={blocker}
            icon={iconsByBlocker[blocker]}
            title={t(`more.deletion.blockers.${blocker}.title`)}
            subtitle={t(`more.deletion.blockers.${blocker}.hint`)}
            onPress={actionsByBlocker[blocker]}
          />
        ))}
      </ListGroup>
    </>
  );
}
