import type { Route } from '@playwright/test';

import type { Phone } from './Phone';

/** The ways in which a screen gets no data, for `page.route`. */
export const FAILED_LOAD_STATES = [
  { state: 'loading', expectedText: undefined, answerRequest: () => {} },
  {
    state: 'error',
    expectedText: 'We couldn’t load this',
    answerRequest: (route: Route) =>
      route.fulfill({
        status: 500,
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: { code: 'INTERNAL_ERROR', message: 'internal error' },
      }),
  },
];

export async function restartWithoutCache(phone: Phone): Promise<void> {
  await phone.page.addInitScript(() => {
    for (const key of Object.keys(localStorage))
      if (key.includes('query-cache')) localStorage.removeItem(key);
  });
  await phone.start();
}
