import type { PayCode } from '@/api/schema';
import { barCharge } from '@dev/fake-server/responses/wallet';

import { getPollIntervalMs, mergePayCode } from '../payCode';

const formatInstant = (seconds: number) => new Date(seconds * 1000).toISOString();

const createPayCodeAt = (seconds: number): PayCode => ({
  qrPayload: `payload-${seconds}`,
  serverTime: formatInstant(seconds),
  rotatesAt: formatInstant(seconds + 30),
  expiresAt: formatInstant(seconds + 60),
  wallet: { balanceCents: 1000, coinBalance: 0, shortfallCents: 0 },
});

describe('mergePayCode', () => {
  it('keeps the payload before its rotation', () => {
    expect(mergePayCode(createPayCodeAt(0), createPayCodeAt(29)).qrPayload).toBe('payload-0');
  });

  it('replaces the payload at its rotation', () => {
    expect(mergePayCode(createPayCodeAt(0), createPayCodeAt(30)).qrPayload).toBe('payload-30');
  });

  it('replaces the payload after a transaction', () => {
    const next = { ...createPayCodeAt(5), latestTransaction: barCharge };

    expect(mergePayCode(createPayCodeAt(0), next).qrPayload).toBe('payload-5');
  });
});

describe('getPollIntervalMs', () => {
  it('shortens the last interval to meet the rotation', () => {
    expect(getPollIntervalMs(mergePayCode(createPayCodeAt(0), createPayCodeAt(28)))).toBe(2000);
  });
});
