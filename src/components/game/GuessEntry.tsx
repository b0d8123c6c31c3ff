import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isRefusal } from '@/api/ApiError';
import type { CodeRound } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { Keypad } from '@/components/ui/Keypad';
import { ErrorNotice, Notice, OfflineNotice } from '@/components/ui/Notice';
import { YStack } from '@/components/ui/Stack';
import { useSubmitGuess } from '@/hooks/useCodeGame';
import { useIsOnline } from '@/hooks/useIsOnline';
import { CODE_LENGTH } from '@/utils/codeGame';

import { GuessDigits } from './GuessDigits';
import { GuessProgress } from './GuessProgress';

/** Takes one guess from the keypad and submits it. */
export function GuessEntry({ round }: Readonly<{ round: CodeRound }>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const submission = useSubmitGuess(round.id);
  const [value, setValue] = useState('');
  const error = submission.variables === value ? submission.error : null;
  const isUnresolved = error !== null && !isRefusal(error);
  const isRepeated = round.guesses.some((guess) => guess.value === value);
  return (
    <YStack gap="$md">
      <YStack gap="$sm">
        <GuessProgress round={round} />
        <GuessDigits value={value} />
      </YStack>
      {isRepeated && <Notice tone="warning" text={t('bonus.game.repeated')} />}
      {isUnresolved ? (
        <Notice tone="error" text={t('bonus.game.unresolved')} />
      ) : (
        <ErrorNotice error={error} />
      )}
      <OfflineNotice text={t('bonus.game.offline')} />
      <Keypad
        isDisabled={!isOnline || submission.isPending}
        onDigits={(digits) => setValue((current) => (current + digits).slice(0, CODE_LENGTH))}
        onDelete={() => setValue((current) => current.slice(0, -1))}
      />
      <Button
        label={t(isUnresolved ? 'bonus.game.resend' : 'bonus.game.submit')}
        isDisabled={!isOnline || isRepeated || value.length < CODE_LENGTH}
        isLoading={submission.isPending}
        onPress={() => submission.mutate(value)}
      />
    </YStack>
  );
}
