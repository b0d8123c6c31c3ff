import { screen } from '@testing-library/react-native';

import { cocktailVoucher, rewards } from '@dev/fake-server/responses/wallet';
import { Refusal } from '@dev/fake-server/types';
import { press, renderApp, setNetworkConnected } from '@test/renderApp';

describe('rewards', () => {
  it('shows the missing coins in place of the button', async () => {
    await renderApp({ route: ['Bonus'] });

    expect(await screen.findByText('52 to go')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Redeem Skip the queue' })).toBeNull();
  });

  it('spends nothing when the confirmation is cancelled', async () => {
    const { server } = await renderApp({ route: ['Bonus'] });

    await press('Redeem House cocktail');
    await press('Cancel');

    expect(server.listRequests('POST /rewards/{id}/redeem')).toHaveLength(0);
  });

  it('opens the voucher after the confirmation', async () => {
    await renderApp({ route: ['Bonus'] });

    await press('Redeem House cocktail');
    await press('Spend 120 coins');

    expect(await screen.findByRole('img', { name: 'Voucher code' })).toBeOnTheScreen();
  });

  it('asks again with the new cost when the cost has changed', async () => {
    const { server } = await renderApp({ route: ['Bonus'] });
    await press('Redeem House cocktail');
    server.setResponses({
      'POST /rewards/{id}/redeem': new Refusal('REWARD_COST_CHANGED'),
      'GET /rewards': rewards.map((reward) => ({ ...reward, coinCost: 150 })),
    });

    await press('Spend 120 coins');

    expect(await screen.findByRole('button', { name: 'Spend 150 coins' })).toBeOnTheScreen();
  });

  it('disables redemption offline', async () => {
    await renderApp({ route: ['Bonus'] });
    await screen.findByText('52 to go');

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: 'Redeem House cocktail' })).toBeDisabled();
  });
});

describe('voucher', () => {
  it('shows as used when the server refuses its payloads', async () => {
    await renderApp({
      route: ['Voucher', { voucher: cocktailVoucher }],
      responses: { 'GET /vouchers/{id}/qr-payloads': new Refusal('VOUCHER_USED') },
    });

    expect(await screen.findByText('Voucher used')).toBeOnTheScreen();
  });

  it('keeps a fetched code offline', async () => {
    await renderApp({ route: ['Voucher', { voucher: cocktailVoucher }] });
    await screen.findByRole('img', { name: 'Voucher code' });

    await setNetworkConnected(false);

    expect(screen.getByRole('img', { name: 'Voucher code' })).toBeOnTheScreen();
  });
});
