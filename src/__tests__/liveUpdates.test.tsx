import { act, screen, waitFor } from '@testing-library/react-native';

import type { RealtimeMessage } from '@/api/schema';
import type { FakeServer } from '@dev/fake-server/createFakeServer';
import { laterEvent } from '@dev/fake-server/fixtures';
import { Refusal } from '@dev/fake-server/types';
import { renderApp, setAppState, setNetworkConnected } from '@test/renderApp';

const changedWallet = { balanceCents: 0, coinBalance: 7, shortfallCents: 0 };

const soldOutMessage: RealtimeMessage = {
  type: 'change',
  topic: 'stock',
  eventId: laterEvent.id,
  stock: ['type-early', 'type-general', 'type-fast'].map((ticketTypeId) => ({
    ticketTypeId,
    remaining: 0,
  })),
};

const sendMessage = (server: FakeServer, message: RealtimeMessage) =>
  act(async () => server.sockets.at(-1)?.emitMessage(message));

const listOpenStates = (server: FakeServer) => server.sockets.map(({ isClosed }) => !isClosed);

describe('messages', () => {
  it('writes stock into the list without a request', async () => {
    const { server } = await renderApp({ route: ['Tabs', { screen: 'Events' }] });
    await waitFor(() => expect(server.listRequests('GET /events/{id}')).toHaveLength(2));

    await sendMessage(server, soldOutMessage);

    expect(await screen.findByText('Sold out')).toBeOnTheScreen();
    expect(server.listRequests('GET /events')).toHaveLength(1);
    expect(server.listRequests('GET /events/{id}')).toHaveLength(2);
  });

  it('reloads an outdated event once for a burst of stock messages', async () => {
    const { server } = await renderApp({ route: ['Tabs', { screen: 'Events' }] });
    await waitFor(() => expect(server.listRequests('GET /events/{id}')).toHaveLength(2));
    await sendMessage(server, { type: 'ready' });

    for (let index = 0; index < 5; index += 1) await sendMessage(server, soldOutMessage);

    expect(await screen.findByText('Sold out')).toBeOnTheScreen();
    expect(server.listRequests('GET /events/{id}')).toHaveLength(3);
  });

  it.each<RealtimeMessage>([{ type: 'change', topic: 'wallet' }, { type: 'ready' }])(
    'refetches the wallet after %j',
    async (message) => {
      const { server } = await renderApp({ route: ['Tabs', { screen: 'More' }] });
      await screen.findByText('248 coins');
      server.setResponses({ 'GET /wallet': changedWallet });

      await sendMessage(server, message);

      expect(await screen.findByText('7 coins')).toBeOnTheScreen();
    },
  );

  it.each([
    [laterEvent.id, 2],
    ['event-without-ticket', 1],
  ])('has requested the tickets after a change of %s %i times', async (eventId, expectedCount) => {
    const { server } = await renderApp();

    await sendMessage(server, { type: 'change', topic: 'event', eventId });

    await waitFor(() => expect(server.listRequests('GET /events')).toHaveLength(2));
    expect(server.listRequests('GET /tickets')).toHaveLength(expectedCount);
  });
});

describe('socket', () => {
  it('is closed in the background and replaced on foreground', async () => {
    const { server } = await renderApp();

    await setAppState('background');
    expect(listOpenStates(server)).toEqual([false]);
    await setAppState('active');

    expect(listOpenStates(server)).toEqual([false, true]);
  });

  it('is replaced when the network returns', async () => {
    const { server } = await renderApp();

    await setNetworkConnected(false);
    await setNetworkConnected(true);

    expect(listOpenStates(server)).toEqual([false, true]);
  });

  it('leads to the sign-in screen when the token is revoked', async () => {
    const { server } = await renderApp();
    server.setResponses({ 'GET /me': new Refusal('UNAUTHENTICATED', 401) });

    await act(async () => server.sockets[0]?.emitClose(4401));

    expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
  });
});
