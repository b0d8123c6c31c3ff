import { screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { DAY_MS } from '@/utils/time';
import { createInstant, getUser, tonightEvent } from '@dev/fake-server/fixtures';
import { createEventDetail } from '@dev/fake-server/responses/club';
import { Refusal } from '@dev/fake-server/types';
import { press, renderApp, setNetworkConnected, typeText } from '@test/renderApp';

const renderCheckout = (options?: Parameters<typeof renderApp>[0]) =>
  renderApp({ route: ['Checkout', { eventId: tonightEvent.id }], ...options });

function createDetailWithPrice(priceCents: number) {
  const detail = createEventDetail(tonightEvent);
  return { ...detail, ticketTypes: detail.ticketTypes.map((type) => ({ ...type, priceCents })) };
}

const lowWallet = { balanceCents: 500, coinBalance: 0, shortfallCents: 0 };

describe('checkout', () => {
  test('orders the selected type and quantity at the total shown', async () => {
    const { server } = await renderCheckout();
    await press(/^Fast lane/, 'radio');
    await press('Quantity: increase');
    await press('Pay €52.00');

    await screen.findByText('Your 2 tickets are ready.');
    expect(server.listRequests('POST /orders').map(({ body }) => body)).toEqual([
      { ticketTypeId: 'type-fast', quantity: 2, method: 'wallet', expectedTotalCents: 5200 },
    ]);
  });

  test('leaves only the tabs on the stack after a purchase, with Tickets open', async () => {
    await renderCheckout();
    await press('Pay €18.00');

    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Tickets'));
    expect(navigationRef.getRootState()?.routes).toHaveLength(1);
  });

  test('disables a sold-out type', async () => {
    await renderCheckout();

    expect(await screen.findByRole('radio', { name: /^Early bird.*Sold out/ })).toBeDisabled();
  });

  test('joins the waiting list of a sold-out type', async () => {
    const { server } = await renderCheckout();
    await screen.findByRole('button', { name: 'Join waiting list', disabled: false });
    server.setResponses({
      'GET /me/waitlist': [{ ticketTypeId: 'type-early', eventId: tonightEvent.id }],
    });
    await press('Join waiting list');

    await screen.findByRole('button', { name: 'Leave waiting list', disabled: false });
    expect(server.listRequests('POST /ticket-types/{id}/waitlist')[0]?.id).toBe('type-early');
  });

  test('asks for no payment method for a free ticket', async () => {
    await renderCheckout({ responses: { 'GET /events/{id}': createDetailWithPrice(0) } });

    expect(await screen.findByRole('button', { name: 'Get free ticket' })).toBeEnabled();
    expect(screen.queryByText('Pay with')).toBeNull();
  });

  test('offers no tickets to a guest under 18', async () => {
    const birthDate = createInstant(-17 * 365 * DAY_MS).slice(0, 10);
    await renderCheckout({ user: { ...getUser('guest'), birthDate } });

    await screen.findByText('You need to be 18');
    expect(screen.queryByRole('button', { name: /^Pay €/ })).toBeNull();
  });

  test('offers a top-up that covers an insufficient balance', async () => {
    await renderCheckout({ responses: { 'GET /wallet': lowWallet } });
    await press(/^Fast lane/, 'radio');
    await press('Wallet, Balance €5.00', 'radio');
    await screen.findByText('Insufficient balance. You need €21.00 more.');
    await press('Top up');

    expect(await screen.findByRole('radio', { name: '€30' })).toBeChecked();
  });

  test('shows the new total after PRICE_CHANGED', async () => {
    const { server } = await renderCheckout();
    await screen.findByRole('button', { name: 'Pay €18.00' });
    server.setResponses({
      'POST /orders': new Refusal('PRICE_CHANGED'),
      'GET /events/{id}': createDetailWithPrice(2200),
    });
    await press('Pay €18.00');

    await screen.findByText(/The price has changed/);
    expect(await screen.findByRole('button', { name: 'Pay €22.00' })).toBeEnabled();
  });

  test('disables paying while offline', async () => {
    await renderCheckout();
    const payButton = await screen.findByRole('button', { name: 'Pay €18.00' });
    await setNetworkConnected(false);

    expect(payButton).toBeDisabled();
  });

  test('disables the card when the store has no product for the price', async () => {
    await renderCheckout({
      prepare: ({ paymentService }) => paymentService.missingProductIds.push('eur_1800'),
    });

    await screen.findByText(/can’t be paid by card.*at the bar/);
    expect(screen.getByRole('radio', { name: /^Card/ })).toBeDisabled();
  });

  test('disables the card when the server has no provider for this store', async () => {
    await renderCheckout({ responses: { 'GET /card-providers': ['googlePlay'] } });

    await screen.findByText(/isn’t available here.*at the bar/);
    expect(screen.getByRole('radio', { name: /^Card/ })).toBeDisabled();
  });
});

describe('top-up', () => {
  test('sends a typed amount in cents', async () => {
    const { server } = await renderApp({ route: ['TopUp'] });
    await typeText('Amount', '12,50');
    await press('Pay €12.50');

    await screen.findByText(/added to your wallet/);
    expect(server.listRequests('POST /wallet/topup')[0]?.body).toEqual({ amountCents: 1250 });
  });

  test.each(['9.99', '500.01'])('refuses %s EUR', async (amountText) => {
    const { server } = await renderApp({ route: ['TopUp'] });
    await typeText('Amount', amountText);
    await press('Pay by card');

    await screen.findByText('Enter an amount from €10.00 to €500.00.');
    expect(server.listRequests('POST /wallet/topup')).toEqual([]);
  });

  test('points to the bar on a phone without store billing', async () => {
    await renderApp({
      route: ['TopUp'],
      prepare: ({ paymentService }) => (paymentService.isAvailable = false),
    });

    expect(await screen.findByText('Top up at the bar')).toBeOnTheScreen();
  });
});
