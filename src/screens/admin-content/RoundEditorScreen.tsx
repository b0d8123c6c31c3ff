import { useTranslation } from 'react-i18next';

import { ConfirmedAction } from '@/components/admin-content/ConfirmedAction';
import { RoundSummary } from '@/components/admin-content/RoundSummary';
import { Notice } from '@/components/ui/Notice';
import { createPastInstant } from '@/forms/admin/createPastInstant';
import { Editor } from '@/forms/admin/Editor';
import { useRoundEditor } from '@/forms/admin/useRoundEditor';
import { FormDateField } from '@/forms/fields/FormDateField';
import { FormTextField } from '@/forms/fields/FormTextField';
import { useServerTime } from '@/hooks/useServerTime';
import type { ScreenProps } from '@/navigation/types';
import { toWallClock } from '@/utils/time';
import { formatZoneCity } from '@/utils/timeZones';

export function RoundEditorScreen({ route }: Readonly<ScreenProps<'RoundEditor'>>) {
  const { t } = useTranslation();
  const { round, timeZone, previousEndsAt } = route.params;
  const editor = useRoundEditor(round, timeZone, previousEndsAt);
  const { getFieldProps } = editor;
  const isClosed = round?.status === 'cracked' || round?.status === 'ended';
  const hasGuesses = Boolean(round?.guessCount);
  const dateProps = {
    mode: 'datetime',
    suggestedValue: toWallClock(useServerTime(), timeZone),
    hint: t('adminContent.zoneHint', { city: formatZoneCity(timeZone) }),
  } as const;
  return (
    <Editor
      editor={editor}
      isReadOnly={isClosed}
      isDeletable={!hasGuesses}
      extraAction={
        round?.status === 'open' && (
          <ConfirmedAction
            isDestructive
            icon="timer-off"
            label={t('adminContent.round.end')}
            message={t('adminContent.round.endMessage')}
            confirmLabel={t('adminContent.round.endConfirm')}
            onConfirm={(closeDialog) => {
              closeDialog();
              editor.saveWith({
                startsAt: round.startsAt,
                endsAt: createPastInstant(round.startsAt),
              });
            }}
          />
        )
      }
    >
      {round && round.status !== 'scheduled' && (
        <RoundSummary round={round} timeZone={timeZone} isClosed={isClosed} />
      )}
      {isClosed ? (
        <Notice text={t('adminContent.round.closed')} />
      ) : (
        <>
          <FormTextField {...getFieldProps('prizeCoins')} inputMode="numeric" maxLength={7} />
          <FormDateField {...getFieldProps('startsAt')} {...dateProps} />
          <FormDateField {...getFieldProps('endsAt')} {...dateProps} />
          {hasGuesses ? (
            <Notice text={t('adminContent.round.lockedCode')} />
          ) : (
            <FormTextField
              {...getFieldProps('secretCode')}
              isOptional
              icon="lock"
              inputMode="numeric"
              autoComplete="off"
              maxLength={4}
              hint={t(`adminContent.round.${round ? 'keptCodeHint' : 'newCodeHint'}`)}
            />
          )}
        </>
      )}
    </Editor>
  );
}
