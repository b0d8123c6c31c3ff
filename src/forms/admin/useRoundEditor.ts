import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { roundResource } from '@/api/adminResources';
import type { AdminCodeRound } from '@/api/schema';
import { createIntegerRule, createOptionalTextRule } from '@/forms/rules';
import { useServerTime } from '@/hooks/useServerTime';
import { resolveWallClock } from '@/utils/schedule';
import { DAY_MS, toWallClock } from '@/utils/time';

import { COIN_RANGE, createChoiceRule } from './rules';
import { useEditor } from './useEditor';

const DEFAULT_DURATION_MS = 7 * DAY_MS;

export function useRoundEditor(entity: AdminCodeRound | undefined, timeZone: string) {
  const { t } = useTranslation();
  const nowMs = useServerTime();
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
      startsAt: toWallClock(round?.startsAt ?? nowMs, timeZone),
      endsAt: toWallClock(round?.endsAt ?? nowMs + DEFAULT_DURATION_MS, timeZone),
      secretCode: '',
    }),
    createInput: ({ prizeCoins, startsAt, endsAt, secretCode }, round) => ({
      prizeCoins,
      startsAt: resolveWallClock(startsAt, timeZone, round?.startsAt),
      endsAt: resolveWallClock(endsAt, timeZone, round?.endsAt),
      secretCode: secretCode || undefined,
    }),
  });
}
