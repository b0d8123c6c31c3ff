import { screen } from '@testing-library/react-native';

import { Refusal } from '@dev/fake-server/types';
import { renderApp } from '@test/renderApp';

const VOUCHER_PAYLOAD = 'NJ1.R.0a1b.1800000000.first';

const ENTRY_NAMES = [
  'Door',
  'Cashier',
  'Manage the club',
  'Vouchers',
  'Top up a guest',
  'Recent payments',
  'Pay out',
];

describe('Staff tab', () => {
  it.each([
    ['door', ['Door', 'Vouchers']],
    ['cashier', ['Cashier', 'Vouchers', 'Top up a guest', 'Recent payments']],
    ['admin', ENTRY_NAMES],
  ] as const)('offers what the role %s may do', async (role, expectedNames) => {
    await renderApp({ user: role, route: ['Tabs', { screen: 'Staff' }] });
    await screen.findByRole('heading', { name: 'Staff' });

    const actualNames = ENTRY_NAMES.filter((name) =>
      screen.queryByRole('button', { name: new RegExp(`^${name},`) }),
    );

    expect(actualNames).toEqual(expectedNames);
  });
});

describe('voucher scanner', () => {
  it('names the reward of a valid voucher', async () => {
    const { services } = await renderApp({ user: 'door', route: ['VoucherScanner'] });

    await services.camera.showQrCode(VOUCHER_PAYLOAD);

    expect(await screen.findByText('Free cloakroom')).toBeOnTheScreen();
  });

  it('explains an expired voucher code', async () => {
    const { services } = await renderApp({
      user: 'cashier',
      route: ['VoucherScanner'],
      responses: { 'POST /staff/vouchers/scan': new Refusal('QR_EXPIRED') },
    });

    await services.camera.showQrCode(VOUCHER_PAYLOAD);

    expect(await screen.findByText(/This code has expired/)).toBeOnTheScreen();
  });
});
