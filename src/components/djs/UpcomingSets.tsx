import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import type { DjSet } from '@/api/schema';
import { Divider } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { YStack } from '@/components/ui/Stack';
import { useServerTime } from '@/hooks/useServerTime';
import { getSlotState } from '@/utils/timetable';

import { DjSetRow } from './DjSetRow';

export function UpcomingSets({ sets }: Readonly<{ sets: readonly DjSet[] }>) {
  const { t } = useTranslation();
  const nowMs = useServerTime();
  const remainingSets = sets.filter((set) => getSlotState(set, nowMs) !== 'finished');
  if (remainingSets.length === 0) return <Notice text={t('club.djs.noSets')} />;
  return (
    <YStack>
      {remainingSets.map((set, index) => (
        <Fragment key={set.slotId}>
          {index > 0 && <Divider />}
          <DjSetRow set={set} />
        </Fragment>
      ))}
    </YStack>
  );
}
