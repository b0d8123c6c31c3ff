import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdminUser } from '@/api/schema';
import { Avatar } from '@/components/ui/Avatar';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { OfflineNotice } from '@/components/ui/Notice';
import { YStack } from '@/components/ui/Stack';
import { StatGrid, StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatCents, formatCount } from '@/utils/money';
import { getDatePart } from '@/utils/schedule';
import { formatCalendarDate, getPhoneTimeZone, toWallClock } from '@/utils/time';

import { BirthDateSheet } from './BirthDateSheet';
import { RoleSheet } from './RoleSheet';

export function UserDetails({ user }: Readonly<{ user: AdminUser }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'role' | 'birthDate'>();
  const closeSheet = () => setOpenSheet(undefined);
  const name = user.displayName || user.email;
  const joinDate = getDatePart(toWallClock(user.createdAt, getPhoneTimeZone()));
  return (
    <>
      <YStack alignItems="center" gap="$xs" paddingVertical="$md">
        <Avatar name={name} size={72} />
        <Text role="heading" variant="cardTitle" textAlign="center">
          {name}
        </Text>
        {user.displayName ? (
          <Text color="muted" textAlign="center" selectable>
            {user.email}
          </Text>
        ) : null}
      </YStack>
      <StatGrid>
        <StatTile
          label={t('adminOperations.users.balance')}
          value={formatCents(user.balanceCents)}
        />
        <StatTile label={t('adminOperations.users.coins')} value={formatCount(user.coinBalance)} />
      </StatGrid>
      <ListGroup>
        {user.shortfallCents > 0 && (
          <ListRow
            icon="account-balance-wallet"
            title={t('adminOperations.audit.actions.walletShortfall')}
            subtitle={t('adminOperations.wallets.stillBlocked', {
              amount: formatCents(user.shortfallCents),
            })}
            subtitleColor="warning"
            onPress={() => navigation.navigate('BlockedWallets')}
          />
        )}
        <ListRow
          icon="badge"
          title={t('adminOperations.users.role')}
          value={t(`common.roles.${user.role}`)}
          isDisabled={!isOnline}
          onPress={() => setOpenSheet('role')}
        />
        <ListRow
          icon="cake"
          title={t('adminOperations.users.birthDate')}
          value={
            user.birthDate ? formatCalendarDate(user.birthDate) : t('adminOperations.users.notSet')
          }
          isDisabled={!isOnline}
          onPress={() => setOpenSheet('birthDate')}
        />
        <ListRow
          icon="schedule"
          title={t('adminOperations.users.createdAt')}
          value={formatCalendarDate(joinDate)}
        />
      </ListGroup>
      <OfflineNotice />
      {openSheet === 'role' && <RoleSheet user={user} onClose={closeSheet} />}
      {openSheet === 'birthDate' && <BirthDateSheet user={user} onClose={closeSheet} />}
    </>
  );
}
