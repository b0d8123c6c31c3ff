import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerTime } from '@/hooks/useServerTime';
import { getEntryState, isTicket, type Entry } from '@/utils/entries';
import { hasEnded } from '@/utils/event';
import { formatDayAndTime } from '@/utils/time';

import { CodeArea, CodeStatus } from './CodeArea';
import { appearanceByState, formatRecipient, type InactiveEntryState } from './entryAppearance';
import { EntryCode } from './EntryCode';

function formatStateMessage(t: TFunction, entry: Entry, state: InactiveEntryState): string {
  const checkedInAt = isTicket(entry) ? entry.usedAt : entry.checkedInAt;
  if (state === 'checkedIn' && checkedInAt) {
    return formatDayAndTime(checkedInAt, entry.event.timeZone);
  }
  return t(`tickets.states.${state}.message`, { email: formatRecipient(t, entry) });
}

/** Shows the code of an entry that admits, and otherwise its state. */
export function EntryCodePanel({ entry }: Readonly<{ entry: Entry }>) {
  const nowMs = useServerTime();
  const state = getEntryState(entry, nowMs);
  return (
    <CodeArea key={entry.id}>
      {state === 'active' ? (
        <EntryCode entry={entry} />
      ) : (
        <InactiveEntry
          entry={entry}
          state={state}
          canShowCode={state === 'checkedIn' && !hasEnded(entry.event, nowMs)}
        />
      )}
    </CodeArea>
  );
}

interface InactiveEntryProps {
  entry: Entry;
  state: InactiveEntryState;
  /** Staff can undo a check-in for re-entry, which a phone without signal does not learn. */
  canShowCode: boolean;
}

function InactiveEntry({ entry, state, canShowCode }: Readonly<InactiveEntryProps>) {
  const { t } = useTranslation();
  const [isCodeRequested, setIsCodeRequested] = useState(false);
  if (canShowCode && isCodeRequested) return <EntryCode entry={entry} />;
  const action = { label: t('tickets.code.showAgain'), onPress: () => setIsCodeRequested(true) };
  return (
    <CodeStatus
      {...appearanceByState[state]}
      title={t(`tickets.states.${state}.title`)}
      message={formatStateMessage(t, entry, state)}
      action={canShowCode ? action : undefined}
    />
  );
}
