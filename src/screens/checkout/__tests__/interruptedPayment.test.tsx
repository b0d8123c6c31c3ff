import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Order } from '@/api/schema';
import { navigationRef } from '@/navigation/navigationRef';
import { MINUTE_MS } from '@/utils/time';
import type { FakeServer } from '@dev/fake-server/createFakeServer';
import { createInstant, laterEvent, tonightEvent } from '@dev/fake-server/fixtures';
import { paidOrder, pendingOrder } from '@dev/fake-server/responses/checkout';
import { Refusal, type FakeResponses } from '@dev/fake-server/types';
import { press, renderApp, restartApp, setAppState } from '@test/renderApp';

const ORDER = 'POST /orders';
const SERVER_FAULT = new Refusal('INTERNAL_ERROR', 500);

const renderCheckout = (responses?: FakeResponses) =>
  renderApp({ route: ['Checkout', { eventId: tonightEvent.id }], responses });

const openCheckout = (eventId = tonightEvent.id) =>
  act(async () => navigationRef.navigate('Checkout', { eventId }));

const listIdempotencyKeys = (server: FakeServer) =>
  server.listRequests(ORDER).map(({ headers }) => headers.get('Idempotency-Key'));

describe('an order without a known outcome', () => {
  async function placeUnresolvedOrder() {
    const app = await renderCheckout({ [ORDER]: SERVER_FAULT });
    await press('Pay €18.00');
    await screen.findByText('We didn’t hear back');
    app.server.setResponses({ [ORDER]: paidOrder });
    return app;
  }

  test('is resent with the same idempotency key', async () => {
    const { server } = await placeUnresolvedOrder();
    await press('Try again');

    await screen.findByText('Your ticket is ready.');
    const keys = listIdempotencyKeys(server);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test('still blocks the form when checkout is reopened', async () => {
    await placeUnresolvedOrder();
    await press('Back');
    await openCheckout();

    await screen.findByText(/^Your €18.00 order may have gone through/);
    expect(screen.queryByRole('button', { name: 'Pay €18.00' })).toBeNull();
  });

  test('keeps its idempotency key across an app restart', async () => {
    const { server, services } = await placeUnresolvedOrder();
    await restartApp(services, ['Checkout', { eventId: tonightEvent.id }]);
    await press('Try again');

    await screen.findByText('Your ticket is ready.');
    const keys = listIdempotencyKeys(server);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test('keeps the form hidden during the resend', async () => {
    const { server } = await placeUnresolvedOrder();
    let resolveOrder: (order: Order) => void;
    const response = new Promise<Order>((resolve) => (resolveOrder = resolve));
    server.setResponses({ [ORDER]: () => response });
    await press('Try again');

    expect(screen.queryByRole('button', { name: 'Quantity: increase' })).toBeNull();
    await act(async () => resolveOrder(paidOrder));
    await screen.findByText('Your ticket is ready.');
  });

  test('stays unresolved when the resend is rate-limited', async () => {
    const { server } = await placeUnresolvedOrder();
    server.setResponses({ [ORDER]: new Refusal('RATE_LIMITED', 429) });
    await press('Try again');

    await waitFor(() => expect(server.listRequests(ORDER)).toHaveLength(2));
    expect(await screen.findByText('We didn’t hear back')).toBeOnTheScreen();
  });

  test('returns to the form when the resend is refused', async () => {
    const { server } = await placeUnresolvedOrder();
    server.setResponses({ [ORDER]: new Refusal('PRICE_CHANGED') });
    await press('Try again');

    expect(await screen.findByText(/The price has changed/)).toBeOnTheScreen();
  });

  test('does not block the checkout of another event', async () => {
    await placeUnresolvedOrder();
    await press('Back');
    await openCheckout(laterEvent.id);

    expect(await screen.findByRole('button', { name: /^Pay €/ })).toBeOnTheScreen();
  });

  test('gives a separate order a new idempotency key', async () => {
    const { server } = await placeUnresolvedOrder();
    await press('Start a separate order');
    await press('Pay €18.00');

    await screen.findByText('Your ticket is ready.');
    expect(new Set(listIdempotencyKeys(server)).size).toBe(2);
  });
});

describe('a card payment', () => {
  /** Starts a card payment, and returns the function that delivers the order's response. */
  async function startDelayedOrder() {
    let resolveOrder: (order: Order) => void;
    const response = new Promise<Order>((resolve) => (resolveOrder = resolve));
    const app = await renderCheckout({ [ORDER]: () => response });
    await press(/^Card/, 'radio');
    await press('Pay €18.00');
    return { ...app, respondWith: (order: Order) => act(async () => resolveOrder(order)) };
  }

  test('starts once after a double tap', async () => {
    const { services } = await renderCheckout();
    await press(/^Card/, 'radio');
    const payButton = screen.getByRole('button', { name: 'Pay €18.00' });
    await act(async () => {
      fireEvent.press(payButton);
      fireEvent.press(payButton);
    });

    await screen.findByText('Your ticket is ready.');
    expect(services.paymentService.requests).toHaveLength(1);
  });

  test('is cancelled without a payment sheet when the guest has left', async () => {
    const { server, services, respondWith } = await startDelayedOrder();
    await press('Back');
    await respondWith(pendingOrder);

    await waitFor(() => expect(server.listRequests('POST /orders/{id}/cancel')).toHaveLength(1));
    expect(services.paymentService.requests).toEqual([]);
  });

  test('takes no money for a reservation that has expired', async () => {
    const { services, respondWith } = await startDelayedOrder();
    await respondWith({ ...pendingOrder, expiresAt: createInstant(-MINUTE_MS) });

    await screen.findByText(/ran out of time/);
    expect(services.paymentService.requests).toEqual([]);
  });

  test('submits its receipt once when the payment sheet sends the app to the background', async () => {
    const { server, services, respondWith } = await startDelayedOrder();
    let closeSheet: () => void;
    jest.spyOn(services.paymentService, 'purchase').mockImplementation(({ orderId }) => {
      const purchase = services.paymentService.addPurchase(orderId);
      return new Promise((resolve) => (closeSheet = () => resolve({ status: 'paid', purchase })));
    });
    await respondWith(pendingOrder);
    await screen.findByText('Processing your payment');
    await setAppState('background');
    await setAppState('active');
    await act(async () => closeSheet());

    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Tickets'));
    expect(server.listRequests('POST /orders/{id}/receipt')).toHaveLength(1);
  });

  test('does not close a screen that has opened above checkout', async () => {
    const { respondWith } = await startDelayedOrder();
    await act(async () => navigationRef.navigate('CheckIn'));
    await respondWith(paidOrder);

    await screen.findByText('Your ticket is ready.');
    expect(navigationRef.getCurrentRoute()?.name).toBe('CheckIn');
  });

  test('blocks a second one in a reopened checkout until it is confirmed', async () => {
    await renderCheckout({ 'POST /orders/{id}/receipt': new Refusal('STORE_UNREACHABLE', 503) });
    await press(/^Card/, 'radio');
    await press('Pay €18.00');
    await press('Done');
    await openCheckout();

    await screen.findByText('Confirming your payment');
    expect(screen.queryByRole('button', { name: 'Pay €18.00' })).toBeNull();
  });
});
