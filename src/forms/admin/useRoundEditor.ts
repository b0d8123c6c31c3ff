import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { roundResource } from '@/api/adminResources';
import type { AdminCodeRound } from '@/api/schema';
import { createIntegerRule, createOptionalTextRule } from '@/forms/rules';
import { useServerTime } from '@/hooks/useServerTime';
import { resolveWallClock } from '@/utils/schedule';
import { DAY_MS, toWallClock } from '@/utils/time';

import { createPastInstant } from './createPastInstant';
import { COIN_RANGE, createChoiceRule } from './rules';
import { useEditor } from './useEditor';

const DEFAULT_DURATION_MS = 7 * DAY_MS;

/** Rounds cannot overlap, so a new one starts now, but not before `previousEndsAt`. */
function selectDefaultStart(previousEndsAt: string | undefined): string {
  const now = createPastInstant();
  return previousEndsAt && Date.parse(previousEndsAt) > Date.parse(now) ? previousEndsAt : now;
}

export function useRoundEditor(
  entity: AdminCodeRound | undefined,
  timeZone: string,
  previousEndsAt?: string,
) {
  const { t } = useTranslation();
  const nowMs = useServerTime();
  const [defaultStartsAt] = useState(() => selectDefaultStart(previousEndsAt));
  const defaultEndMs = Date.parse(defaultStartsAt) + DEFAULT_DURATION_MS;
  return useEditor({
    resource: roundResource,
    entity,
    schema: object({
      prizeCoins: createIntegerRule(t, COIN_RANGE),
      startsAt: createChoiceRule(t),
      endsAt: createChoiceRule(t)
        .test(
          'isAfterStart',
          t('adminContent.validation.endAfterStart'),
          (end, { parent }) => end > parent.startsAt,
        )
        .test(
          'isInFuture',
          t('adminContent.round.endInFuture'),
          (end) => entity !== undefined || end > toWallClock(nowMs, timeZone),
        ),
      secretCode: createOptionalTextRule().matches(
        /^(\d{4})?$/,
        t('adminContent.round.invalidCode'),
      ),
    }),
    createValues: (round) => ({
      prizeCoins: String(round?.prizeCoins ?? ''),
      startsAt: toWallClock(round?.startsAt ?? defaultStartsAt, timeZone),
      endsAt: toWallClock(round?.endsAt ?? defaultEndMs, timeZone),
      secretCode: '',
    }),
    createInput: ({ prizeCoins, startsAt, endsAt, secretCode }, round) => ({
      prizeCoins,
      startsAt: resolveWallClock(startsAt, timeZone, round?.startsAt ?? defaultStartsAt),
      endsAt: resolveWallClock(endsAt, timeZone, round?.endsAt),
      secretCode: secretCode || undefined,
    }),
  });
}
