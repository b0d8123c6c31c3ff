import { useTranslation } from 'react-i18next';

import { QrCode, QrCountdown } from '@/components/ui/QrCode';
import { Skeleton } from '@/components/ui/Skeleton';
import { YStack } from '@/components/ui/Stack';
import { useBrightScreen } from '@/hooks/useBrightScreen';
import { useEntryCode } from '@/hooks/useEntryCode';
import { useFullScreenCodeSize } from '@/hooks/useFullScreenCodeSize';
import { useIsOnline } from '@/hooks/useIsOnline';
import { translateError } from '@/i18n/translateError';
import type { Entry } from '@/utils/entries';
import type { CurrentQrPayload } from '@/utils/qrPayloads';
import { formatDay, formatTime } from '@/utils/time';

import { CodeStatus, PASS_CODE_MAXIMUM_SIZE } from './CodeArea';

/** The rotating code of `entry`, or the reason why the phone has none for this moment. */
export function EntryCode({ entry }: Readonly<{ entry: Entry }>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { payload, storedStartMs, isReadingStorage, error, isFetching, refetch } =
    useEntryCode(entry);
  const { timeZone } = entry.event;

  if (payload) return <RotatingCode payload={payload} />;
  if (isReadingStorage || (isOnline && !error)) return <CodeSkeleton />;
  if (isOnline) {
    return (
      <CodeStatus
        icon="error-outline"
        tone="error"
        title={t('tickets.code.failedTitle')}
        message={translateError(t, error)}
        action={{ label: t('common.retry'), isLoading: isFetching, onPress: () => void refetch() }}
      />
    );
  }
  return storedStartMs ? (
    <CodeStatus
      icon="offline-pin"
      tone="accent"
      title={t('tickets.code.savedTitle')}
      message={t('tickets.code.savedMessage', {
        day: formatDay(storedStartMs, timeZone),
        time: formatTime(storedStartMs, timeZone),
      })}
    />
  ) : (
    <CodeStatus
      icon="cloud-off"
      tone="warning"
      title={t('tickets.code.notSavedTitle')}
      message={t('tickets.code.notSavedMessage')}
    />
  );
}

function RotatingCode({ payload }: Readonly<{ payload: CurrentQrPayload }>) {
  const { t } = useTranslation();
  const size = useFullScreenCodeSize(PASS_CODE_MAXIMUM_SIZE);
  useBrightScreen();
  return (
    <>
      <QrCode payload={payload.text} label={t('tickets.code.label')} size={size} />
      <QrCountdown rotatesAtMs={payload.rotatesAtMs} />
    </>
  );
}

function CodeSkeleton() {
  const { t } = useTranslation();
  const size = useFullScreenCodeSize(PASS_CODE_MAXIMUM_SIZE);
  return (
    <YStack
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      width={size}
      height={size}
      padding="$xl"
    >
      <Skeleton flex={1} borderRadius="$tile" backgroundColor="$raised" />
    </YStack>
  );
}
