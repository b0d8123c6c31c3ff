import { useTranslation } from 'react-i18next';

import { EntityList } from '@/components/admin-content/EntityList';
import { EntityRow } from '@/components/admin-content/EntityRow';
import { IconCircle } from '@/components/ui/Icon';
import { useAdminRounds, useClubTimeZone } from '@/hooks/useAdminContent';
import type { ScreenProps } from '@/navigation/types';
import { formatDayAndTime } from '@/utils/time';

const appearanceByStatus = {
  scheduled: { icon: 'schedule', tone: 'warning' },
  open: { icon: 'lock', tone: 'success' },
  cracked: { icon: 'lock-open', tone: 'accent' },
  ended: { icon: 'timer-off', tone: 'neutral' },
} as const;

export function AdminRoundsScreen({ navigation }: Readonly<ScreenProps<'AdminRounds'>>) {
  const { t } = useTranslation();
  const rounds = useAdminRounds();
  const timeZone = useClubTimeZone();
  // A cracked round no longer occupies its period.
  const previousEndsAt = rounds.data?.find(({ status }) => status !== 'cracked')?.endsAt;
  return (
    <EntityList
      entityName="round"
      icon="lock"
      query={rounds}
      items={rounds.data}
      onAdd={() => navigation.navigate('RoundEditor', { timeZone, previousEndsAt })}
      renderItem={(round) => (
        <EntityRow
          leading={<IconCircle name={appearanceByStatus[round.status].icon} color="coin" />}
          title={t('common.coins', { count: round.prizeCoins })}
          details={[
            t('adminContent.round.period', {
              start: formatDayAndTime(round.startsAt, timeZone),
              end: formatDayAndTime(round.endsAt, timeZone),
            }),
            round.winnerName && t('adminContent.round.wonBy', { name: round.winnerName }),
          ]}
          badge={{
            label: t(`adminContent.round.statuses.${round.status}`),
            tone: appearanceByStatus[round.status].tone,
          }}
          onPress={() => navigation.navigate('RoundEditor', { round, timeZone })}
        />
      )}
    />
  );
}
