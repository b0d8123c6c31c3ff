import { screen } from '@testing-library/react-native';

import type { AdminEvent, AdminOrder, Order } from '@/api/schema';
import { getUser, tonightEvent } from '@dev/fake-server/fixtures';
import { adminOrder, eventCancellation } from '@dev/fake-server/responses/adminOperations';
import { Refusal } from '@dev/fake-server/types';
import { press, renderApp, setNetworkConnected, typeText } from '@test/renderApp';

const eventParams = { eventId: tonightEvent.id };

const adminEvent: AdminEvent = {
  event: tonightEvent,
  version: 1,
  description: '',
  dressCode: '',
  hasSales: true,
  slots: [],
  ticketTypes: [
    { id: 'type-1', version: 1, name: 'Door', priceCents: 1800, stock: 9, sold: 2, maxPerOrder: 4 },
  ],
};

const createOrder = (changes: Partial<Order>): AdminOrder => ({
  ...adminOrder,
  order: { ...adminOrder.order, ...changes },
});

describe('admin home', () => {
  it('tells a club without a venue to set one up', async () => {
    await renderApp({ user: 'admin', route: ['AdminHome'], responses: { 'GET /venues': [] } });

    expect(await screen.findByRole('button', { name: 'Set up a venue' })).toBeOnTheScreen();
  });

  it('keeps its menu when the overview fails', async () => {
    const responses = { 'GET /admin/overview': new Refusal('RATE_LIMITED', 429) };
    await renderApp({ user: 'admin', route: ['AdminHome'], responses });

    await screen.findByText('We couldn’t load this');

    expect(screen.getByRole('button', { name: 'Venues' })).toBeOnTheScreen();
  });
});

describe('VIP requests', () => {
  it('names the refund before declining', async () => {
    await renderApp({ user: 'admin', route: ['VipRequests'] });

    await press(/^Decline Mara/);

    expect(screen.getByText(/The €100.00 deposit goes back to their wallet/)).toBeOnTheScreen();
  });

  it('explains a request that was closed in the meantime', async () => {
    const responses = {
      'POST /admin/vip-bookings/{id}/approve': new Refusal('VIP_BOOKING_CLOSED'),
    };
    await renderApp({ user: 'admin', route: ['VipRequests'], responses });

    await press(/^Approve Mara/);
    await press('Approve request');

    expect(await screen.findByText('This booking can no longer be changed.')).toBeOnTheScreen();
  });

  it('disables approval while offline', async () => {
    await renderApp({ user: 'admin', route: ['VipRequests'] });
    const button = await screen.findByRole('button', { name: /^Approve Mara/ });

    await setNetworkConnected(false);

    expect(button).toBeDisabled();
  });
});

describe('orders', () => {
  it('reports a card payment that was refunded to the wallet', async () => {
    const responses = { 'GET /admin/orders': { items: [createOrder({ method: 'card' })] } };
    await renderApp({ user: 'admin', route: ['AdminOrders'], responses });

    await press(/^Mara Lindqvist/);
    await press('Refund €36.00');
    await press('Confirm refund');

    expect(await screen.findByText('€36.00 refunded to the wallet')).toBeOnTheScreen();
  });

  it('offers no refund for a top-up', async () => {
    const responses = { 'GET /admin/orders': { items: [createOrder({ kind: 'topup' })] } };
    await renderApp({ user: 'admin', route: ['AdminOrders'], responses });

    await press(/^Mara Lindqvist/);

    expect(screen.getByText(/A top-up can’t be refunded/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Refund/ })).toBeNull();
  });
});

describe('complimentary tickets', () => {
  it('keeps the address after a refusal', async () => {
    await renderApp({
      user: 'admin',
      route: ['ComplimentaryTickets', eventParams],
      responses: {
        'GET /admin/events/{id}': adminEvent,
        'POST /admin/complimentary-tickets': new Refusal('GUEST_NOT_REGISTERED'),
      },
    });

    await typeText('Guest’s e-mail', 'new@example.com');
    await press('Issue tickets');

    await screen.findByText(/No one has an account with this address/);
    expect(screen.getByDisplayValue('new@example.com')).toBeOnTheScreen();
  });
});

describe('event cancellation', () => {
  it('names what it voids and refunds', async () => {
    await renderApp({
      user: 'admin',
      route: ['CancelEvent', eventParams],
      responses: { 'GET /admin/events/{id}': adminEvent },
    });

    await press('Cancel this event');

    expect(screen.getByText(/2 tickets and 1 VIP booking, and refunds €136.00/)).toBeOnTheScreen();
  });

  it('sends nothing before the confirmation', async () => {
    const { server } = await renderApp({
      user: 'admin',
      route: ['CancelEvent', eventParams],
      responses: { 'GET /admin/events/{id}': adminEvent },
    });

    await press('Cancel this event');
    await press('Keep the event');

    expect(server.listRequests('POST /admin/events/{id}/cancel')).toEqual([]);
  });

  it('opens the remaining refunds from a cancelled event', async () => {
    await renderApp({
      user: 'admin',
      route: ['AdminEvent', eventParams],
      responses: {
        'GET /admin/events/{id}': {
          ...adminEvent,
          event: { ...tonightEvent, status: 'cancelled' },
        },
        'GET /admin/events/{id}/cancellation': { ...eventCancellation, remainingOrderCount: 41 },
      },
    });

    await press('Refund progress');

    expect(await screen.findByText('41 orders left to refund')).toBeOnTheScreen();
  });
});

describe('people', () => {
  it('explains that the last admin keeps the role', async () => {
    await renderApp({
      user: 'admin',
      route: ['AdminUser', { userId: getUser('admin').id }],
      responses: { 'PUT /admin/users/{id}/role': new Refusal('LAST_ADMIN') },
    });

    await press('Role, Admin');
    await press(/^Guest,/, 'radio');
    await press('Assign role');

    expect(await screen.findByText(/The club needs one admin/)).toBeOnTheScreen();
  });

  it('sends a corrected date of birth', async () => {
    const { server, services } = await renderApp({
      user: 'admin',
      route: ['AdminUser', { userId: getUser('guest').id }],
    });
    services.datePicker.pickValue.mockResolvedValue('1998-02-03');

    await press(/^Date of birth,/);
    await press(/^Date of birth:/);
    await press('Save');

    await screen.findByText('Date of birth corrected');
    expect(server.listRequests('PUT /admin/users/{id}/birth-date')[0]?.body).toEqual({
      birthDate: '1998-02-03',
    });
  });
});

describe('blocked wallets', () => {
  it('names the remainder when the balance covers a part', async () => {
    await renderApp({ user: 'admin', route: ['BlockedWallets'] });

    await press(/^Settle the wallet/);

    expect(screen.getByText(/€10.00 is taken .* the other €15.00/)).toBeOnTheScreen();
  });

  it('waives a shortfall after the confirmation', async () => {
    const { server } = await renderApp({ user: 'admin', route: ['BlockedWallets'] });

    await press(/^Waive what/);
    await press('Waive €25.00');

    await screen.findByText('Wallet released');
    expect(server.listRequests('POST /admin/wallets/{id}/shortfall')[0]?.body).toEqual({
      resolution: 'waive',
    });
  });
});
