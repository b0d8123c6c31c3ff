import { randomUUID } from 'node:crypto';

import type { AppServices, SecureStore } from '@/services/types';
import type { FakeServer } from '@dev/fake-server/createFakeServer';

import { FakeCamera } from './FakeCamera';
import { FakeImageService } from './FakeImageService';
import { FakePaymentService } from './FakePaymentService';
import { FakeReminderScheduler } from './FakeReminderScheduler';

export type TestServices = ReturnType<typeof createTestServices>;

function createInMemorySecureStore(): SecureStore {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => void valuesByKey.set(key, value),
    deleteItem: async (key) => void valuesByKey.delete(key),
  };
}

export function createTestServices(server: FakeServer) {
  const restoreDisplay = jest.fn();
  return {
    apiUrl: 'https://api.example.com',
    appVersion: '1.0.0',
    fetch: server.fetch,
    createWebSocket: server.createWebSocket,
    createUuid: (): string => randomUUID(),
    playHaptic: jest.fn(),
    secureStore: createInMemorySecureStore(),
    crashReporter: { setUserId: jest.fn(), reportError: jest.fn() },
    camera: new FakeCamera(),
    datePicker: {
      presentation: 'dialog' as const,
      pickValue: jest.fn<Promise<string | null>, [string, string]>(),
    },
    display: {
      brighten: jest.fn(() => restoreDisplay),
      keepAwake: jest.fn(() => restoreDisplay),
      setAppearance: jest.fn(),
    },
    system: {
      openSettings: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      shareCsvFile: jest.fn(async () => {}),
      addToCalendar: jest.fn(async () => {}),
    },
    imageService: new FakeImageService(),
    paymentService: new FakePaymentService(),
    reminderScheduler: new FakeReminderScheduler(),
  } satisfies AppServices;
}
