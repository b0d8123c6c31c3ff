import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Linking } from 'react-native';

import type { User } from '@/api/schema';
import { navigationRef } from '@/navigation/navigationRef';
import { setSession, updateSession } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { getUser, laterEvent } from '@dev/fake-server/fixtures';
import { createEventDetail } from '@dev/fake-server/responses/club';
import { press, renderApp, restartApp, setNetworkConnected } from '@test/renderApp';

const guest = getUser('guest');
const CACHE_KEY = `account:${guest.id}:query-cache`;

function rejectRequest(): never {
  throw new Error('network request failed');
}

const waitForStoredText = (text: string) =>
  waitFor(async () => expect(await AsyncStorage.getItem(CACHE_KEY)).toContain(text));

/** React and the query cache log the errors that these tests cause. */
function silenceConsole() {
  const spies = (['error', 'warn'] as const).map((method) =>
    jest.spyOn(console, method).mockImplementation(() => {}),
  );
  return () => spies.forEach((spy) => spy.mockRestore());
}

describe('offline', () => {
  it('shows an event that was never opened after a cold start', async () => {
    const { services } = await renderApp();
    await waitForStoredText('Two floors, long sets and no photos.');
    services.fetch = rejectRequest;

    await restartApp(services, ['EventDetail', { eventId: laterEvent.id }]);

    await screen.findByText('You’re offline');
    expect(screen.getByText('Two floors, long sets and no photos.')).toBeOnTheScreen();
  });

  it('prefetches the flyers of the event list', async () => {
    const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
    const flyer = { id: 'flyer', path: '/media/full.jpg', thumbnailPath: '/media/small.jpg' };
    const item = { event: { ...laterEvent, flyer }, sale: createEventDetail(laterEvent).sale };

    await renderApp({ responses: { 'GET /events': { items: [item] } } });

    await waitFor(() =>
      expect(prefetch).toHaveBeenCalledWith('https://api.example.com/media/small.jpg', 'disk'),
    );
  });

  it('loads what is missing on reconnect', async () => {
    const { server } = await renderApp({ responses: { 'GET /faq': rejectRequest } });
    await setNetworkConnected(false);
    const entry = { id: 'faq', version: 1, category: 'Entry', question: 'Lockers?', answer: 'No.' };
    server.setResponses({ 'GET /faq': [entry] });

    await setNetworkConnected(true);

    await waitForStoredText('Lockers?');
  });

  it('recovers by itself when the server answers again', async () => {
    let isServerDown = true;
    await renderApp({
      prepare(services) {
        const { fetch } = services;
        services.fetch = (url, init) => (isServerDown ? rejectRequest() : fetch(url, init));
      },
    });
    await screen.findByText('You’re offline');

    isServerDown = false;

    expect(await screen.findByText('The roof is open again')).toBeOnTheScreen();
    expect(screen.queryByText('You’re offline')).toBeNull();
  });

  it('replaces a corrupt cache', async () => {
    const restoreConsole = silenceConsole();

    await renderApp({ prepare: () => AsyncStorage.setItem(CACHE_KEY, '{"clientState":') });

    await waitForStoredText('The roof is open again');
    restoreConsole();
  });
});

it('gives the system’s keyboard and dialogs the app’s theme', async () => {
  const { services } = await renderApp();

  expect(services.display.setAppearance).toHaveBeenLastCalledWith('dark');
});

describe('sign-out', () => {
  it('erases the account’s session, storage and socket', async () => {
    const { server, services } = await renderApp();
    await waitForStoredText('Apricot Dusk');

    await act(async () => setSession(null));

    const keys = await AsyncStorage.getAllKeys();
    expect(keys.filter((key) => key.startsWith('account:'))).toEqual([]);
    expect(await services.secureStore.getItem('session')).toBeNull();
    expect(server.sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
    expect(services.crashReporter.setUserId).toHaveBeenLastCalledWith(undefined);
  });

  it('removes the account’s toast', async () => {
    await renderApp();
    await act(async () => showToast('Sent to jonas@example.com'));

    await act(async () => setSession(null));

    expect(screen.queryByText('Sent to jonas@example.com')).toBeNull();
  });
});

describe('error boundary', () => {
  let restoreConsole: () => void;
  beforeEach(() => void (restoreConsole = silenceConsole()));
  afterEach(() => restoreConsole());

  // The avatar cannot read the initials of a missing name.
  const malformedUser = { ...guest, displayName: undefined } as unknown as User;
  const renderCrash = () => renderApp({ user: malformedUser, route: ['Tabs', { screen: 'More' }] });

  it('reports a crash', async () => {
    const { services } = await renderCrash();

    expect(services.crashReporter.reportError).toHaveBeenCalledWith(expect.any(TypeError));
  });

  it('keeps the screens usable when a background task crashes', async () => {
    await renderApp({
      prepare(services) {
        services.createWebSocket = rejectRequest;
      },
    });

    expect(await screen.findByText('The roof is open again')).toBeOnTheScreen();
  });

  it('keeps the other tabs usable', async () => {
    await renderCrash();
    await screen.findByText('This screen stopped working');

    await press('Feed', 'tab');

    expect(await screen.findByText('The roof is open again')).toBeOnTheScreen();
  });

  it('renders the screen again on retry', async () => {
    await renderCrash();
    await act(async () => updateSession(guest.id, { user: guest }));

    await press('Try again');

    expect(await screen.findByText(guest.displayName)).toBeOnTheScreen();
  });
});

describe('deep links', () => {
  const listRouteNames = () => navigationRef.getRootState()?.routes.map(({ name }) => name);

  beforeEach(() => jest.mocked(Linking.addEventListener).mockClear());

  async function openUrl(url: string) {
    const { calls } = jest.mocked(Linking.addEventListener).mock;
    await act(async () => calls.forEach(([, listener]) => listener({ url })));
  }

  it('opens an event above the tabs from a cold start', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('nightjar://events/event-later');

    await renderApp();

    await waitFor(() => expect(listRouteNames()).toEqual(['Tabs', 'EventDetail']));
    expect(navigationRef.getCurrentRoute()?.params).toEqual({ eventId: 'event-later' });
  });

  it('opens a ticket once for a repeated link', async () => {
    await renderApp();

    await openUrl('nightjar://tickets/ticket-later');
    await openUrl('nightjar://tickets/ticket-later');

    expect(listRouteNames()).toEqual(['Tabs', 'Ticket']);
  });

  it('returns to the Tickets tab for transfers', async () => {
    await renderApp({ route: ['Profile'] });

    await openUrl('nightjar://transfers');

    expect(listRouteNames()).toEqual(['Tabs']);
    expect(navigationRef.getCurrentRoute()?.name).toBe('Tickets');
  });

  it('waits for the profile setup', async () => {
    await renderApp({ user: { ...guest, birthDate: undefined } });
    await openUrl('nightjar://events/event-later');

    await act(async () => updateSession(guest.id, { user: guest }));

    await waitFor(() => expect(listRouteNames()).toEqual(['Tabs', 'EventDetail']));
  });
});
