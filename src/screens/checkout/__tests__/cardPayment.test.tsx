import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';
import type { PurchaseResult } from '@/services/paymentService';
import { tonightEvent } from '@dev/fake-server/fixtures';
import { paidOrder, pendingOrder } from '@dev/fake-server/responses/checkout';
import { Refusal, type FakeResponses } from '@dev/fake-server/types';
import { press, renderApp, setAppState, setNetworkConnected } from '@test/renderApp';

const RECEIPT = 'POST /orders/{id}/receipt';
const CANCEL = 'POST /orders/{id}/cancel';

async function payByCard(outcome: PurchaseResult['status'], responses?: FakeResponses) {
  const { server, services } = await renderApp({
    route: ['Checkout', { eventId: tonightEvent.id }],
    responses,
    prepare: ({ paymentService }) => (paymentService.outcome = outcome),
  });
  await press(/^Card/, 'radio');
  await press('Pay €18.00');
  return { server, paymentService: services.paymentService };
}

describe('a card payment', () => {
  test('buys the product that the order names', async () => {
    const { paymentService } = await payByCard('paid');

    await screen.findByText('Your ticket is ready.');
    expect(paymentService.requests).toEqual([
      { orderId: pendingOrder.id, productId: 'eur_1800', quantity: 1 },
    ]);
  });

  test.each([
    ['failed', /didn’t go through/],
    ['cancelled', /^Payment cancelled/],
  ] as const)('cancels the order when it is %s', async (outcome, expectedText) => {
    const { server } = await payByCard(outcome);

    await screen.findByText(expectedText);
    expect(server.listRequests(CANCEL).map(({ id }) => id)).toEqual([pendingOrder.id]);
  });

  test('is finished when the server refunds it', async () => {
    const { paymentService } = await payByCard('paid', {
      [RECEIPT]: { outcome: 'refundedToWallet', order: { ...pendingOrder, status: 'failed' } },
    });

    await screen.findByText(/the money is now in your wallet/);
    expect(paymentService.unfinishedPurchases).toEqual([]);
  });

  test.each([
    ['STORE_UNREACHABLE', 503],
    ['RECEIPT_INVALID', 400],
  ] as const)('stays unfinished after %s', async (errorCode, status) => {
    const { paymentService } = await payByCard('paid', {
      [RECEIPT]: new Refusal(errorCode, status),
    });

    await screen.findByText('Confirming your payment');
    expect(paymentService.unfinishedPurchases).toHaveLength(1);
  });

  test('keeps its order and blocks a second one while it awaits approval', async () => {
    const { server } = await payByCard('pending');

    await screen.findByText('Waiting for approval');
    expect(screen.queryByRole('button', { name: 'Pay €18.00' })).toBeNull();
    expect(server.listRequests(CANCEL)).toEqual([]);
  });

  test('leads to Tickets when it is approved later', async () => {
    const { server, paymentService } = await payByCard('pending');
    await screen.findByText('Waiting for approval');

    server.setResponses({ 'GET /orders/{id}': paidOrder });
    await act(async () => paymentService.approvePendingPurchase(pendingOrder.id));

    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Tickets'));
  });

  test('returns to the form when its order expires before the approval', async () => {
    await payByCard('pending', { 'GET /orders/{id}': { ...pendingOrder, status: 'failed' } });

    expect(await screen.findByText(/ran out of time/)).toBeOnTheScreen();
  });
});

describe('an unfinished purchase', () => {
  test('is submitted and finished at start-up', async () => {
    const { services } = await renderApp({
      prepare: ({ paymentService }) => paymentService.addPurchase(pendingOrder.id),
    });

    await screen.findByText('Your ticket is ready.');
    expect(services.paymentService.unfinishedPurchases).toEqual([]);
  });

  test('is submitted on reconnect', async () => {
    const { services } = await renderApp();
    await setNetworkConnected(false);
    services.paymentService.addPurchase(pendingOrder.id);
    await setNetworkConnected(true);

    expect(await screen.findByText('Your ticket is ready.')).toBeOnTheScreen();
  });

  test('is submitted on foreground', async () => {
    const { services } = await renderApp();
    await setAppState('background');
    services.paymentService.addPurchase(pendingOrder.id);
    await setAppState('active');

    expect(await screen.findByText('Your ticket is ready.')).toBeOnTheScreen();
  });

  test('of another account is kept, and does not block the next one', async () => {
    const { services } = await renderApp({
      responses: {
        [RECEIPT]: ({ id }) =>
          id === paidOrder.id
            ? { outcome: 'paid', order: paidOrder }
            : new Refusal('NOT_FOUND', 404),
      },
      prepare({ paymentService }) {
        paymentService.addPurchase('foreign-order');
        paymentService.addPurchase(paidOrder.id);
      },
    });

    await screen.findByText('Your ticket is ready.');
    expect(services.paymentService.unfinishedPurchases).toMatchObject([
      { orderId: 'foreign-order' },
    ]);
  });
});
