/** How long a code has to be out of view before it counts as a new scan. */
export const OUT_OF_VIEW_MS = 4000;

const SUBJECT_PATTERN = /^NJ1\.[A-Z]\.[0-9a-f]+(?=\.)/;

/** Returns the part that all rotating payloads of one ticket, wallet or voucher share. */
const parseSubject = (text: string): string => SUBJECT_PATTERN.exec(text)?.[0] ?? text;

/** Recognizes the camera frames of codes that have been handled and are still in view. */
export class RepeatedScanFilter {
  private readonly lastSeenMsByKey = new Map<string, number>();

  ignorePayload(text: string, nowMs: number): void {
    this.lastSeenMsByKey.set(text, nowMs);
  }

  /** Also ignores the payloads to which `text` rotates. */
  ignoreSubject(text: string, nowMs: number): void {
    this.lastSeenMsByKey.set(parseSubject(text), nowMs);
  }

  /** Records that `text` is in view, and returns whether it is ignored. */
  recordFrame(text: string, nowMs: number): boolean {
    for (const [key, lastSeenMs] of this.lastSeenMsByKey) {
      if (nowMs - lastSeenMs >= OUT_OF_VIEW_MS) this.lastSeenMsByKey.delete(key);
    }
    const keys = [text, parseSubject(text)].filter((key) => this.lastSeenMsByKey.has(key));
    for (const key of keys) this.lastSeenMsByKey.set(key, nowMs);
    return keys.length > 0;
  }

  clear(): void {
    this.lastSeenMsByKey.clear();
  }
}
