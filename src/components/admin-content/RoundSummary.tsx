import { useTranslation } from 'react-i18next';

import type { AdminCodeRound } from '@/api/schema';
import { DetailRow, ListGroup } from '@/components/ui/ListRow';
import { formatCount } from '@/utils/money';
import { formatDayAndTime } from '@/utils/time';

interface RoundSummaryProps {
  round: AdminCodeRound;
  timeZone: string;
  /** Adds the values that an open round shows in its fields. */
  isClosed: boolean;
}

export function RoundSummary({ round, timeZone, isClosed }: Readonly<RoundSummaryProps>) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <DetailRow
        label={t('adminContent.round.status')}
        value={t(`adminContent.round.statuses.${round.status}`)}
      />
      {round.winnerName ? (
        <DetailRow label={t('adminContent.round.winner')} value={round.winnerName} />
      ) : null}
      <DetailRow label={t('adminContent.round.players')} value={formatCount(round.playerCount)} />
      <DetailRow label={t('adminContent.round.guesses')} value={formatCount(round.guessCount)} />
      {isClosed && (
        <DetailRow
          label={t('adminContent.fields.prizeCoins')}
          value={formatCount(round.prizeCoins)}
        />
      )}
      {isClosed && (
        <DetailRow
          label={t('adminContent.round.started')}
          value={formatDayAndTime(round.startsAt, timeZone)}
        />
      )}
      {isClosed && (
        <DetailRow
          label={t('adminContent.round.closedAt')}
          value={formatDayAndTime(round.crackedAt ?? round.endsAt, timeZone)}
        />
      )}
    </ListGroup>
  );
}
