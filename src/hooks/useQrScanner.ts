import { useRef, useState } from 'react';

import { isRefusal } from '@/api/ApiError';
import { RepeatedScanFilter } from '@/utils/RepeatedScanFilter';

import { useIsOnline } from './useIsOnline';

/**
 * What the scanner does after a code. `ignoreSubject` is for a code that is used up. `ignorePayload`
 * lets the guest replace an expired code with the live one. `pause` waits for `retry` or `reset`.
 */
export type ScanFollowUp = 'ignoreSubject' | 'ignorePayload' | 'pause';

export interface QrScanner {
  handleFrame: (text: string) => void;
  /** Submits the last code again. */
  retry: () => void;
  /** Resumes scanning, also of the codes that are still in view. */
  reset: () => void;
}

/**
 * Turns camera frames into one `submitCode` call per code. When that call ends without a definite
 * answer, the scanner pauses, so that the same request can be retried.
 */
export function useQrScanner(
  submitCode: (text: string) => Promise<ScanFollowUp>,
  isEnabled = true,
): QrScanner {
  const isOnline = useIsOnline();
  const [filter] = useState(() => new RepeatedScanFilter());
  // Refs, because many frames arrive before React renders a change of state.
  const status = useRef<'ready' | 'submitting' | 'paused'>('ready');
  const lastText = useRef('');

  async function submitText(text: string) {
    status.current = 'submitting';
    lastText.current = text;
    const followUp = await submitCode(text).catch((error): ScanFollowUp =>
      isRefusal(error) ? 'ignorePayload' : 'pause',
    );
    if (followUp !== 'pause') filter[followUp](text, Date.now());
    status.current = followUp === 'pause' ? 'paused' : 'ready';
  }

  return {
    handleFrame(text) {
      const isIgnored = filter.recordFrame(text, Date.now());
      if (!isIgnored && status.current === 'ready' && isEnabled && isOnline) void submitText(text);
    },
    retry() {
      if (status.current === 'paused') void submitText(lastText.current);
    },
    reset() {
      filter.clear();
      if (status.current === 'paused') status.current = 'ready';
    },
  };
}
