import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { laterEvent, tonightEvent } from '@dev/fake-server/fixtures';
import { createDoorEvent, usedEntry, validScanOutcome } from '@dev/fake-server/responses/staff';
import type { FakeResponses } from '@dev/fake-server/types';
import { press, renderApp, setAppState, setNetworkConnected, typeText } from '@test/renderApp';

const TICKET_PAYLOAD = 'NJ1.T.0a1b.1800000000.first';
const ROTATED_PAYLOAD = 'NJ1.T.0a1b.1800000030.second';
const OTHER_TICKET_PAYLOAD = 'NJ1.T.0a1c.1800000000.third';

async function renderDoor(responses?: FakeResponses) {
  const app = await renderApp({ user: 'door', route: ['Door'], responses });
  await screen.findByText('Ready to scan');
  return { ...app, camera: app.services.camera };
}

const findHeading = (name: string) => screen.findByRole('heading', { name });

/** Stops Date.now, so that a code stays in view however slowly the test runs. */
function freezeClock() {
  return jest.spyOn(Date, 'now').mockReturnValue(Date.now());
}

describe('door scanner', () => {
  let clock: ReturnType<typeof freezeClock>;
  beforeEach(() => {
    clock = freezeClock();
  });
  afterEach(() => clock.mockRestore());

  it('gives "Invalid" for an unrelated code, then one "Valid" for a ticket held for 30 frames', async () => {
    const { server, camera } = await renderDoor({
      'POST /staff/scan': ({ body }) =>
        body.qrPayload === TICKET_PAYLOAD
          ? validScanOutcome
          : { result: 'invalid', reason: 'QR_INVALID' },
    });

    await camera.showQrCode('https://example.com/menu');
    await findHeading('Invalid');
    await camera.showQrCode(TICKET_PAYLOAD, 15);
    await findHeading('Valid');
    await camera.showQrCode(TICKET_PAYLOAD, 15);

    expect(server.listRequests('POST /staff/scan').map(({ body }) => body)).toEqual([
      { eventId: tonightEvent.id, qrPayload: 'https://example.com/menu' },
      { eventId: tonightEvent.id, qrPayload: TICKET_PAYLOAD },
    ]);
  });

  it('ignores an admitted ticket that rotates while in view', async () => {
    const { server, camera } = await renderDoor();
    await camera.showQrCode(TICKET_PAYLOAD);
    await findHeading('Valid');

    await camera.showQrCode(ROTATED_PAYLOAD);

    expect(server.listRequests('POST /staff/scan')).toHaveLength(1);
  });

  it('scans another ticket after "Valid" without a tap', async () => {
    const { server, camera } = await renderDoor();
    await camera.showQrCode(TICKET_PAYLOAD);
    await findHeading('Valid');
    server.setResponses({
      'POST /staff/scan': { ...validScanOutcome, guestName: 'Jonas Weidner' },
    });

    await camera.showQrCode(OTHER_TICKET_PAYLOAD);

    expect(await screen.findByText('Jonas Weidner')).toBeOnTheScreen();
  });

  it('scans the same ticket again after "Scan next"', async () => {
    const { server, camera } = await renderDoor();
    await camera.showQrCode(TICKET_PAYLOAD);
    server.setResponses({ 'POST /staff/scan': { result: 'alreadyUsed', entry: usedEntry } });

    await press('Scan next');
    await camera.showQrCode(TICKET_PAYLOAD);

    expect(await screen.findByText('Henrik Aldous (door)')).toBeOnTheScreen();
  });

  it('says so when the used code is the one that it admitted last', async () => {
    const { server, camera } = await renderDoor();
    await camera.showQrCode(TICKET_PAYLOAD);
    await findHeading('Valid');
    server.setResponses({ 'POST /staff/scan': { result: 'alreadyUsed', entry: usedEntry } });

    await press('Scan next');
    await camera.showQrCode(TICKET_PAYLOAD);

    expect(await screen.findByText('This is the last code you admitted.')).toBeOnTheScreen();
  });

  it('does not say so for a code that was admitted earlier', async () => {
    const { server, camera } = await renderDoor();
    await camera.showQrCode(TICKET_PAYLOAD);
    await findHeading('Valid');
    server.setResponses({
      'POST /staff/scan': { result: 'alreadyUsed', entry: { ...usedEntry, id: 'other-entry' } },
    });

    await camera.showQrCode(OTHER_TICKET_PAYLOAD);

    await findHeading('Already used');
    expect(screen.queryByText('This is the last code you admitted.')).toBeNull();
  });

  it('retries a lost scan with its payload and key, although the code has rotated', async () => {
    const { server, camera } = await renderDoor({
      'POST /staff/scan': () => Promise.reject(new Error('connection reset')),
    });
    await camera.showQrCode(TICKET_PAYLOAD);
    await findHeading('No answer');
    server.setResponses({ 'POST /staff/scan': validScanOutcome });

    await camera.showQrCode(ROTATED_PAYLOAD);
    await press('Try again');

    await findHeading('Valid');
    const [firstScan, ...laterScans] = server
      .listRequests('POST /staff/scan')
      .map(({ body, headers }) => ({ body, key: headers.get('Idempotency-Key') }));
    expect(laterScans).toEqual([firstScan]);
  });

  it('signals a result with a haptic and an announcement', async () => {
    const { services, camera } = await renderDoor({
      'POST /staff/scan': { result: 'invalid', reason: 'REFUNDED' },
    });

    await camera.showQrCode(TICKET_PAYLOAD);

    await findHeading('Invalid');
    expect(services.playHaptic).toHaveBeenLastCalledWith('error');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Invalid. This ticket was refunded.',
    );
  });

  it('names the right event for a ticket to another one', async () => {
    const { camera } = await renderDoor({
      'POST /staff/scan': { result: 'wrongEvent', correctEvent: laterEvent },
    });

    await camera.showQrCode(TICKET_PAYLOAD);

    await findHeading('Wrong event');
    expect(screen.getByText('Apricot Dusk')).toBeOnTheScreen();
  });

  it('names the selected event, in case that is the wrong one', async () => {
    const { camera } = await renderDoor({
      'POST /staff/scan': { result: 'wrongEvent', correctEvent: laterEvent },
    });

    await camera.showQrCode(TICKET_PAYLOAD);

    expect(await screen.findByText(/^You’re scanning for Slow Eclipse, /)).toBeOnTheScreen();
  });

  it('sends no scan while offline', async () => {
    const { server, camera } = await renderDoor();
    await setNetworkConnected(false);

    await camera.showQrCode(TICKET_PAYLOAD);

    expect(screen.getByText('Scanning needs a connection')).toBeOnTheScreen();
    expect(server.listRequests('POST /staff/scan')).toEqual([]);
  });

  it('scans for the chosen event when none is tonight', async () => {
    const { server, services } = await renderApp({
      user: 'door',
      route: ['Door'],
      responses: { 'GET /staff/events': [createDoorEvent(laterEvent, false)] },
    });

    await press('Choose the event');
    await press(/^Apricot Dusk/, 'radio');
    await services.camera.showQrCode(TICKET_PAYLOAD);

    await findHeading('Valid');
    expect(server.listRequests('POST /staff/scan')[0]?.body).toMatchObject({
      eventId: laterEvent.id,
    });
  });
});

describe('camera', () => {
  it('is unmounted in the background', async () => {
    const { camera } = await renderDoor();
    await camera.waitForView();

    await setAppState('background');

    expect(camera.view).toBeUndefined();
  });

  it('is unmounted under another screen', async () => {
    const { camera } = await renderDoor();
    await camera.waitForView();

    await press('Find a guest');

    expect(camera.view).toBeUndefined();
  });

  it('keeps the screen awake', async () => {
    const { services, camera } = await renderDoor();

    await camera.waitForView();

    expect(services.display.keepAwake).toHaveBeenCalledTimes(1);
  });

  it('switches the torch on', async () => {
    const { camera } = await renderDoor();

    await press('Torch', 'switch');

    expect(camera.view?.isTorchOn).toBe(true);
  });

  it('starts again after a mount error', async () => {
    const { camera } = await renderDoor();
    const view = await camera.waitForView();
    await act(async () => view.onMountError());
    await findHeading('The camera didn’t start');

    await press('Try again');

    expect(camera.view).toBeDefined();
  });

  it('starts after access was allowed in the settings', async () => {
    const { services } = await renderApp({
      user: 'door',
      route: ['Door'],
      prepare: ({ camera }) => (camera.permission = 'denied'),
    });
    services.system.openSettings.mockImplementation(async () => {
      services.camera.permission = 'granted';
    });

    await press('Open settings');
    await setAppState('background');
    await setAppState('active');

    expect(await screen.findByText('Ready to scan')).toBeOnTheScreen();
  });
});

describe('manual check-in', () => {
  async function searchForGuest(responses?: FakeResponses) {
    const app = await renderDoor(responses);
    await press('Find a guest');
    await typeText('Name or e-mail', 'mara');
    return app;
  }

  it('asks for the ID before it admits the guest', async () => {
    const { server } = await searchForGuest();

    await press(/^Check in Mara Lindqvist/);

    expect(screen.getByText(/has to show Mara Lindqvist, born 14 Aug 1999/)).toBeOnTheScreen();
    expect(server.listRequests('POST /staff/events/{id}/check-in')).toEqual([]);
  });

  it('says so when a colleague has admitted the guest in the meantime', async () => {
    await searchForGuest({ 'POST /staff/events/{id}/check-in': { result: 'alreadyUsed' } });

    await press(/^Check in Mara Lindqvist/);
    await press('ID matches, check in');

    expect(await screen.findByText('Already used')).toBeOnTheScreen();
  });
});
