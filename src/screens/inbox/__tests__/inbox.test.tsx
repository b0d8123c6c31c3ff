import { screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { laterEvent } from '@dev/fake-server/fixtures';
import { notifications } from '@dev/fake-server/responses/wallet';
import { press, renderApp } from '@test/renderApp';

describe('inbox', () => {
  it('marks the newest notification as read', async () => {
    const { server } = await renderApp({ route: ['Inbox'] });

    await waitFor(() =>
      expect(server.listRequests('POST /me/notifications/{id}/read')).toMatchObject([
        { id: notifications[0]?.id },
      ]),
    );
  });

  it('keeps the unread mark during the visit that clears it', async () => {
    const { server } = await renderApp();
    const items = notifications.map((item) => ({ ...item, isRead: true, body: 'Refetched' }));
    server.setResponses({
      'POST /me/notifications/{id}/read': () => {
        server.setResponses({ 'GET /me/notifications': { items, unreadCount: 0 } });
        return undefined;
      },
    });

    await press('Inbox, 1 unread');

    expect(await screen.findByRole('button', { name: /^New, .*Refetched/ })).toBeOnTheScreen();
  });

  it('opens the event whose tickets are back', async () => {
    await renderApp({ route: ['Inbox'] });

    await press(/Tickets for Apricot Dusk are back/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'EventDetail',
      params: { eventId: laterEvent.id },
    });
  });
});
