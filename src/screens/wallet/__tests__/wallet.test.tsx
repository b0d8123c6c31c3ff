import { screen } from '@testing-library/react-native';

import type { WalletTransaction } from '@/api/schema';
import { createInstant } from '@dev/fake-server/fixtures';
import { barCharge, createPayCode } from '@dev/fake-server/responses/wallet';
import { Refusal, type FakeResponses } from '@dev/fake-server/types';
import { press, renderApp, setAppState, setNetworkConnected } from '@test/renderApp';

const renderWallet = (responses?: FakeResponses) =>
  renderApp({ route: ['Tabs', { screen: 'Wallet' }], responses });

const findPayCode = () => screen.findByRole('img', { name: 'Pay code' });

/** Shows the wallet, then makes it refetch a pay code whose latest transaction has `changes`. */
async function receiveTransaction(changes: Partial<WalletTransaction>) {
  const { server } = await renderWallet();
  await findPayCode();
  const payCode = createPayCode({
    ...barCharge,
    id: 'transaction-new',
    amountCents: -400,
    resultingBalanceCents: 6350,
    createdAt: createInstant(0),
    ...changes,
  });
  server.setResponses({ 'GET /wallet/pay-code': payCode, 'GET /wallet': payCode.wallet });
  await setAppState('background');
  await setAppState('active');
}

describe('wallet', () => {
  it('shows no amount when the balance fails to load', async () => {
    await renderWallet({ 'GET /wallet': new Refusal('RATE_LIMITED', 429) });

    expect(await screen.findByText('We couldn’t load your balance.')).toBeOnTheScreen();
    expect(screen.queryByText('€0.00')).toBeNull();
  });

  it('explains an empty history', async () => {
    await renderWallet({ 'GET /wallet/transactions': { items: [] } });

    expect(await screen.findByText('No transactions yet')).toBeOnTheScreen();
  });

  it('opens the details of a transaction', async () => {
    await renderWallet();

    await press(/^Top-up, \+€50.00/);

    expect(await screen.findByText('€80.00')).toBeOnTheScreen();
  });

  it('names the shortfall of a blocked wallet', async () => {
    await renderWallet({
      'GET /wallet': { balanceCents: 0, coinBalance: 0, shortfallCents: 1500 },
    });

    expect(await screen.findByText(/€15.00 is still open/)).toBeOnTheScreen();
  });

  it('disables the top-up offline', async () => {
    await renderWallet();
    await findPayCode();

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: 'Top up' })).toBeDisabled();
  });
});

describe('pay code', () => {
  it('is replaced by the reason offline', async () => {
    await renderWallet();
    await findPayCode();

    await setNetworkConnected(false);

    expect(screen.getByText('Your pay code needs a connection')).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: 'Pay code' })).toBeNull();
  });

  it('is hidden after it has expired', async () => {
    await renderWallet({
      'GET /wallet/pay-code': { ...createPayCode(), expiresAt: createInstant(-1000) },
    });

    await screen.findByText('€67.50');

    expect(screen.queryByRole('img', { name: 'Pay code' })).toBeNull();
  });

  it('is not requested in the background', async () => {
    const { server } = await renderWallet();
    await findPayCode();
    await setAppState('background');
    const expectedRequestCount = server.listRequests('GET /wallet/pay-code').length;

    await setNetworkConnected(false);
    await setNetworkConnected(true);

    expect(server.listRequests('GET /wallet/pay-code')).toHaveLength(expectedRequestCount);
  });

  it('shows a receipt after a charge', async () => {
    await receiveTransaction({});

    expect(await screen.findByText('Paid €4.00')).toBeOnTheScreen();
  });

  it('updates the balance without a receipt after a ticket order', async () => {
    await receiveTransaction({ orderId: 'order-1', orderKind: 'tickets' });

    await screen.findByText('€63.50');

    expect(screen.queryByText('Paid €4.00')).toBeNull();
  });

  it('raises the brightness in the full-screen view', async () => {
    const { services } = await renderWallet();

    await press('Show pay code full screen');

    expect(services.display.brighten).toHaveBeenCalledTimes(1);
  });
});
