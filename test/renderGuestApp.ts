import { randomUUID } from 'node:crypto';

import { getUser } from '@dev/fake-server/fixtures';

import { renderApp } from './renderApp';

/** Starts the app for a guest with a new ID, so that an earlier test's throttled cache write cannot reach it. */
export const renderGuestApp: typeof renderApp = (options) =>
  renderApp({ user: { ...getUser('guest'), id: randomUUID() }, ...options });
