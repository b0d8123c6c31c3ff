import type { Page } from '@playwright/test';

import type { Phone } from './Phone';

async function waitForReadyMessage(page: Page): Promise<void> {
  // Waiting for the navigation first skips the socket of the previous start.
  await page.waitForEvent('framenavigated');
  const socket = await page.waitForEvent('websocket');
  await socket.waitForEvent('framereceived', ({ payload }) => String(payload).includes('"ready"'));
}

/** Restarts the app, and resolves once the server announces every change to it. */
export async function restartWithLiveUpdates(phone: Phone): Promise<void> {
  await Promise.all([waitForReadyMessage(phone.page), phone.start()]);
}
