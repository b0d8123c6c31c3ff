import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoorEvent } from '@/api/schema';
import { ReadyPanel } from '@/components/scanner/ReadyPanel';
import { ResultPanel } from '@/components/scanner/ResultPanel';
import { ScanErrorPanel } from '@/components/scanner/ScanErrorPanel';
import { ScannerScreen } from '@/components/scanner/ScannerScreen';
import { ScanNextButton } from '@/components/scanner/ScanNextButton';
import { Button } from '@/components/ui/Button';
import { useAdmissionCounts, useEntryScan } from '@/hooks/useDoor';
import { useQrScanner } from '@/hooks/useQrScanner';
import { useServerTime } from '@/hooks/useServerTime';
import { formatDayAndTime } from '@/utils/time';

import { AdmissionCount } from './AdmissionCount';
import { describeScan } from './describeScan';
import { EventPill } from './EventPicker';

const CLOCK_STEP_MS = 10_000;

interface DoorScannerProps {
  doorEvent: DoorEvent;
  isEnabled: boolean;
  onChooseEvent: () => void;
  onFindGuest: () => void;
}

/** Scans for one event. Key it by that event, so that no result carries over to another. */
export function DoorScanner({
  doorEvent,
  isEnabled,
  onChooseEvent,
  onFindGuest,
}: Readonly<DoorScannerProps>) {
  const { t } = useTranslation();
  const { event, admissionStartsAt } = doorEvent;
  const nowMs = useServerTime(CLOCK_STEP_MS);
  const counts = useAdmissionCounts(event.id).data ?? doorEvent;
  const scan = useEntryScan();
  const [lastAdmittedEntryId, setLastAdmittedEntryId] = useState<string>();
  const scanner = useQrScanner(async (qrPayload) => {
    const { result, entry } = await scan.mutateAsync({ eventId: event.id, qrPayload });
    if (result === 'valid') setLastAdmittedEntryId(entry?.id);
    return result === 'invalid' ? 'ignorePayload' : 'ignoreSubject';
  }, isEnabled);

  function scanNext() {
    scan.reset();
    scanner.reset();
  }

  const result = scan.data && describeScan(t, scan.data, { event, nowMs, lastAdmittedEntryId });
  const hint =
    nowMs < Date.parse(admissionStartsAt)
      ? t('door.admissionStarts', { time: formatDayAndTime(admissionStartsAt, event.timeZone) })
      : t('door.hint');

  return (
    <ScannerScreen
      title={t('door.title')}
      scanner={scanner}
      viewfinderColor={result?.tone}
      headerAction={<EventPill title={event.title} onPress={onChooseEvent} />}
    >
      {result && (
        <ResultPanel
          key={scan.submittedAt}
          {...result}
          footer={
            <>
              <AdmissionCount counts={counts} isOnFill />
              <ScanNextButton onPress={scanNext} />
            </>
          }
        />
      )}
      {scan.isError && (
        <ScanErrorPanel
          key={scan.submittedAt}
          error={scan.error}
          onRetry={scanner.retry}
          onScanNext={scanNext}
        />
      )}
      {(scan.isIdle || scan.isPending) && (
        <ReadyPanel
          hint={hint}
          isChecking={scan.isPending}
          footer={
            <>
              <AdmissionCount counts={counts} />
              <Button
                label={t('door.attendees.title')}
                icon="person-search"
                variant="secondary"
                size="staff"
                isDisabled={scan.isPending}
                onPress={onFindGuest}
              />
            </>
          }
        />
      )}
    </ScannerScreen>
  );
}
