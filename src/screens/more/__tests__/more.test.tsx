import { act, fireEvent, screen } from '@testing-library/react-native';

import { usePreferencesStore } from '@/stores/preferences';
import { laterTicket } from '@dev/fake-server/responses/tickets';
import { Refusal } from '@dev/fake-server/types';
import { press, renderApp, setNetworkConnected, typeText } from '@test/renderApp';

const renderMore = (options?: Parameters<typeof renderApp>[0]) =>
  renderApp({ route: ['Tabs', { screen: 'More' }], ...options });

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

describe('More', () => {
  it('marks Check-in when a ticket is for tonight', async () => {
    await renderMore();

    expect(await findButton('Check-in, Tonight')).toBeOnTheScreen();
  });

  it('does not mark Check-in for a later night', async () => {
    await renderMore({
      responses: {
        'GET /tickets': { tickets: [laterTicket], offers: [] },
        'GET /vip-bookings': { items: [] },
      },
    });

    await findButton('Bonus, 248 coins');
    expect(screen.queryByRole('button', { name: 'Check-in, Tonight' })).toBeNull();
  });

  it('lists the wallet for staff', async () => {
    await renderMore({ user: 'door' });

    expect(await findButton('Wallet, €67.50')).toBeOnTheScreen();
  });

  it('stores the appearance', async () => {
    await renderMore();

    await press('Appearance, Dark');
    await press('Light', 'radio');

    expect(usePreferencesStore.getState().appearance).toBe('light');
  });
});

describe('sign-out', () => {
  async function confirmSignOut() {
    await press('Sign out');
    await screen.findByText(/entry codes saved on this phone are removed/);
    const confirmButton = screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!;
    await act(async () => fireEvent.press(confirmButton));
  }

  it('revokes the token after the confirmation', async () => {
    const { server } = await renderMore();

    await confirmSignOut();

    await findButton('Send me a code');
    expect(server.listRequests('POST /auth/sign-out')).toHaveLength(1);
  });

  it('does not wait for the server while offline', async () => {
    await renderMore({ responses: { 'POST /auth/sign-out': () => new Promise(() => {}) } });
    await setNetworkConnected(false);

    await confirmSignOut();

    expect(await findButton('Send me a code')).toBeOnTheScreen();
  });
});

describe('profile', () => {
  it('saves the name without the date of birth', async () => {
    const { server } = await renderApp({ route: ['Profile'] });

    await typeText('Name', 'Mara Berg');
    await press('Save');

    await screen.findByText('Profile saved');
    expect(server.listRequests('PUT /me/profile')[0]?.body).toEqual({ displayName: 'Mara Berg' });
  });

  it('asks before discarding a changed name', async () => {
    await renderApp({ route: ['Profile'] });

    await typeText('Name', 'Mara Berg');
    await press('Back');

    expect(await screen.findByText('Discard your new name?')).toBeOnTheScreen();
  });

  it('signs out everywhere', async () => {
    await renderApp({ route: ['Profile'] });

    await press(/^Sign out everywhere, /);
    await press('Sign out all phones');

    await findButton('Send me a code');
    expect(screen.getByText('Signed out on every phone')).toBeOnTheScreen();
  });

  it('stays signed in when signing out everywhere fails', async () => {
    await renderApp({
      route: ['Profile'],
      responses: { 'POST /auth/sign-out-everywhere': new Refusal('INTERNAL_ERROR', 500) },
    });

    await press(/^Sign out everywhere, /);
    await press('Sign out all phones');

    expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  it('names the blockers and offers no deletion', async () => {
    await renderApp({
      route: ['DeleteAccount'],
      responses: {
        'GET /me/deletion': { blockers: ['openBooking'], balanceCents: 0, coinBalance: 0 },
      },
    });

    await screen.findByText('You have an open VIP booking');
    expect(screen.queryByRole('button', { name: 'Delete account' })).toBeNull();
  });

  it('is disabled until the balance is forfeited', async () => {
    await renderApp({ route: ['DeleteAccount'] });

    expect(await findButton('Delete account')).toBeDisabled();
  });

  it('sends the balance that the user gave up', async () => {
    const { server } = await renderApp({ route: ['DeleteAccount'] });

    await press('I give up my €67.50', 'switch');
    await press('Delete account');
    await press('Delete for good');

    await screen.findByText('Your account has been deleted');
    expect(server.listRequests('DELETE /me')[0]?.query).toEqual({ forfeitCents: '6750' });
  });

  it('asks again when the balance has changed', async () => {
    const { server } = await renderApp({ route: ['DeleteAccount'] });
    await press('I give up my €67.50', 'switch');
    server.setResponses({
      'DELETE /me': new Refusal('BALANCE_NOT_FORFEITED'),
      'GET /me/deletion': { blockers: [], balanceCents: 9000, coinBalance: 0 },
    });

    await press('Delete account');
    await press('Delete for good');

    expect(await screen.findByRole('switch', { name: 'I give up my €90.00' })).not.toBeChecked();
  });
});
