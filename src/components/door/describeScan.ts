import type { TFunction } from 'i18next';

import type { DoorEntry, EventSummary, ScanOutcome, ScanResult } from '@/api/schema';
import type { ResultContent, ResultRow } from '@/components/scanner/ResultPanel';
import { formatCents } from '@/utils/money';
import { formatDay, formatDayAndTime, formatTime, DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';

export const appearanceByResult = {
  valid: { tone: 'success', icon: 'check' },
  alreadyUsed: { tone: 'warning', icon: 'block' },
  wrongEvent: { tone: 'error', icon: 'event-busy' },
  invalid: { tone: 'error', icon: 'close' },
} as const satisfies Record<ScanResult, Partial<ResultContent>>;

const formatTable = (t: TFunction, areaName: string, partySize: number) =>
  `${areaName} · ${t('common.guests', { count: partySize })}`;

export const formatEntryName = (t: TFunction, entry: DoorEntry): string =>
  entry.kind === 'vip' ? formatTable(t, entry.name, entry.partySize) : entry.name;

/** "23:14 · 38 min ago", or the day and time when `usedAt` is more than a day before `nowMs`. */
export function formatUsedAt(t: TFunction, usedAt: string, timeZone: string, nowMs: number) {
  const elapsedMs = nowMs - Date.parse(usedAt);
  if (elapsedMs >= DAY_MS) return formatDayAndTime(usedAt, timeZone);
  return `${formatTime(usedAt, timeZone)} · ${formatElapsedTime(t, elapsedMs)}`;
}

function formatElapsedTime(t: TFunction, elapsedMs: number): string {
  if (elapsedMs < MINUTE_MS) return t('door.justNow');
  if (elapsedMs < HOUR_MS)
    return t('door.minutesAgo', { count: Math.floor(elapsedMs / MINUTE_MS) });
  return t('door.hoursAgo', { count: Math.floor(elapsedMs / HOUR_MS) });
}

const createEntryRow = (t: TFunction, entry: DoorEntry): ResultRow => ({
  label: t(`door.${entry.kind}`),
  value: formatEntryName(t, entry),
});

function listValidRows(t: TFunction, entry: DoorEntry, { guestAge, vipTable }: ScanOutcome) {
  const rows = [createEntryRow(t, entry)];
  if (guestAge !== undefined) rows.push({ label: t('door.age'), value: String(guestAge) });
  if (vipTable) {
    rows.push({
      label: t('door.vip'),
      value: formatTable(t, vipTable.areaName, vipTable.partySize),
    });
  }
  if (entry.remainingMinSpendCents !== undefined) {
    rows.push({
      label: t('door.remainingSpend'),
      value: formatCents(entry.remainingMinSpendCents),
    });
  }
  return rows;
}

function listUsedRows(t: TFunction, entry: DoorEntry, timeZone: string, nowMs: number) {
  const { usedAt, usedByName, usedByRole } = entry;
  const rows: ResultRow[] = [];
  if (usedAt) {
    rows.push({ label: t('door.scanned'), value: formatUsedAt(t, usedAt, timeZone, nowMs) });
  }
  if (usedByName) {
    const role = usedByRole ? ` (${t(`common.roles.${usedByRole}`).toLowerCase()})` : '';
    rows.push({ label: t('door.scannedBy'), value: usedByName + role });
  }
  return [...rows, createEntryRow(t, entry)];
}

const listEventRows = (t: TFunction, event: EventSummary): ResultRow[] => [
  { label: t('door.validFor'), value: event.title },
  { label: t('door.when'), value: formatDayAndTime(event.startsAt, event.timeZone) },
  { label: t('door.where'), value: event.venueName },
];

function listRows(t: TFunction, outcome: ScanOutcome, timeZone: string, nowMs: number) {
  const { result, entry, correctEvent } = outcome;
  if (correctEvent) return listEventRows(t, correctEvent);
  if (!entry) return [];
  return result === 'valid'
    ? listValidRows(t, entry, outcome)
    : listUsedRows(t, entry, timeZone, nowMs);
}

interface ScanContext {
  /** The event for which the door scans. */
  event: EventSummary;
  nowMs: number;
  lastAdmittedEntryId: string | undefined;
}

/** Also covers the two refusals that the door itself can cause: a wrong selection and a double scan. */
function explainOutcome(t: TFunction, outcome: ScanOutcome, context: ScanContext) {
  const { result, reason, entry } = outcome;
  if (reason) return t(`door.reasons.${reason}`);
  if (result === 'wrongEvent') {
    const { title, startsAt, timeZone } = context.event;
    return t('door.scanningFor', { title, day: formatDay(startsAt, timeZone) });
  }
  const isLastAdmitted = entry !== undefined && entry.id === context.lastAdmittedEntryId;
  return result === 'alreadyUsed' && isLastAdmitted ? t('door.lastAdmitted') : undefined;
}

export function describeScan(
  t: TFunction,
  outcome: ScanOutcome,
  context: ScanContext,
): ResultContent {
  return {
    ...appearanceByResult[outcome.result],
    headline: t(`door.results.${outcome.result}`),
    subject: outcome.guestName,
    message: explainOutcome(t, outcome, context),
    rows: listRows(t, outcome, context.event.timeZone, context.nowMs),
  };
}
