import { isTicket, type Entry } from '@/utils/entries';

import type { AccountStorage } from './accountStorage';
import { hasErrorCode, isRefusal } from './ApiError';
import type { ApiClient } from './client';
import { readData } from './readData';
import type { QrPayloadSeries } from './schema';

/** Holds the IDs of the stored entries, because AccountStorage cannot list its keys. */
const INDEX_KEY = 'entry-codes';

export interface EntryCodes {
  qrRevision: string;
  series: QrPayloadSeries[];
}

const formatKey = (entryId: string) => `${INDEX_KEY}:${entryId}`;

/** A value that does not parse counts as missing, so the next prefetch replaces it. */
async function readJson<Value>(storage: AccountStorage, key: string): Promise<Value | null> {
  const text = await storage.getItem(key);
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}

export async function fetchEntryCodes(api: ApiClient, entry: Entry): Promise<EntryCodes> {
  const path = isTicket(entry) ? '/tickets/{id}/qr-payloads' : '/vip-bookings/{id}/qr-payloads';
  const { series } = await readData(api.GET(path, { params: { path: { id: entry.id } } }));
  return { qrRevision: entry.qrRevision, series };
}

/** Whether the server refused the payloads because the entry no longer admits, so a retry is useless. */
export function isEntryRefusal(error: unknown): boolean {
  return isRefusal(error) && !hasErrorCode(error, 'RATE_LIMITED');
}

export function readEntryCodes(storage: AccountStorage, entryId: string) {
  return readJson<EntryCodes>(storage, formatKey(entryId));
}

/** `entryId` must be in the index, or its codes would never be deleted. */
export function saveEntryCodes(storage: AccountStorage, entryId: string, codes: EntryCodes) {
  return storage.setItem(formatKey(entryId), JSON.stringify(codes));
}

export async function readEntryCodeIndex(storage: AccountStorage): Promise<string[]> {
  return (await readJson<string[]>(storage, INDEX_KEY)) ?? [];
}

/** Replaces the index with `entryIds`, and deletes the codes of every other entry. */
export async function replaceEntryCodeIndex(storage: AccountStorage, entryIds: readonly string[]) {
  const obsoleteIds = (await readEntryCodeIndex(storage)).filter((id) => !entryIds.includes(id));
  await Promise.all(obsoleteIds.map((id) => storage.removeItem(formatKey(id))));
  await storage.setItem(INDEX_KEY, JSON.stringify([...new Set(entryIds)]));
}
