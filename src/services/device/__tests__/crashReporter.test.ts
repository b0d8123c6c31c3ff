import * as Sentry from '@sentry/react-native';

import { useConnectivityStore } from '@/stores/connectivity';

import { createCrashReporter } from '../crashReporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = 'https://key@sentry.example.com/1';
const event = { type: undefined, message: 'crash' };

function initializeSentry() {
  createCrashReporter(DSN);
  return jest.mocked(Sentry.init).mock.lastCall![0];
}

beforeEach(() => jest.clearAllMocks());

it('stays off without a DSN', () => {
  createCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('collects no personal data or breadcrumbs', () => {
  expect(initializeSentry()).toMatchObject({ dsn: DSN, sendDefaultPii: false, maxBreadcrumbs: 0 });
});

it('identifies the user by ID only, until the sign-out', () => {
  const crashReporter = createCrashReporter(DSN);

  crashReporter.setUserId('user-1');
  crashReporter.setUserId(undefined);

  expect(jest.mocked(Sentry.setUser).mock.calls).toEqual([[{ id: 'user-1' }], [null]]);
});

it('sends an event while online', () => {
  expect(initializeSentry().beforeSend?.(event, {})).toBe(event);
});

it('drops an event while offline', () => {
  useConnectivityStore.setState({ hasNetwork: false });

  expect(initializeSentry().beforeSend?.(event, {})).toBeNull();
});
