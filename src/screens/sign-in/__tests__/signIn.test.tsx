import { screen, waitFor } from '@testing-library/react-native';

import { getUser } from '@dev/fake-server/fixtures';
import { FAKE_OTP_CODE } from '@dev/fake-server/responses/account';
import { Refusal } from '@dev/fake-server/types';
import { press, renderApp, restartApp, typeText } from '@test/renderApp';

const newUser = { ...getUser('guest'), displayName: '', birthDate: undefined };

async function requestOtpCode(email = 'mara@example.com') {
  await typeText('E-mail', email);
  await press('Send me a code');
}

describe('sign-in', () => {
  it('opens the tabs after the right code', async () => {
    await renderApp({ user: null });

    await requestOtpCode();
    await typeText('Sign-in code', FAKE_OTP_CODE);

    expect(await screen.findByRole('tab', { name: 'Wallet' })).toBeOnTheScreen();
  });

  it('trims and lower-cases the address', async () => {
    const { server } = await renderApp({ user: null });

    await requestOtpCode(' Mara@Example.com ');

    await screen.findByLabelText('Sign-in code');
    expect(server.listRequests('POST /auth/request-code')[0]?.body).toEqual({
      email: 'mara@example.com',
    });
  });

  it('explains a malformed address', async () => {
    await renderApp({ user: null });

    await requestOtpCode('mara@example');

    expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  });

  it('explains a wrong code', async () => {
    await renderApp({ user: null });

    await requestOtpCode();
    await typeText('Sign-in code', '000 000');

    expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  });

  it('keeps the session across a restart', async () => {
    const { services } = await renderApp({ user: null });
    await requestOtpCode();
    await typeText('Sign-in code', FAKE_OTP_CODE);
    await screen.findByRole('tab', { name: 'Wallet' });

    await restartApp(services);

    expect(await screen.findByRole('tab', { name: 'Wallet' })).toBeOnTheScreen();
  });

  it('returns to the sign-in screen when the token is revoked', async () => {
    await renderApp({ responses: { 'GET /me': new Refusal('UNAUTHENTICATED', 401) } });

    expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
  });

  it('replaces Wallet with Staff when the role changes', async () => {
    await renderApp({ responses: { 'GET /me': { ...getUser('guest'), role: 'door' } } });

    expect(await screen.findByRole('tab', { name: 'Staff' })).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Wallet' })).toBeNull();
  });
});

describe('profile setup', () => {
  it('saves the name and the confirmed date of birth', async () => {
    const { server, services } = await renderApp({ user: newUser });
    services.datePicker.pickValue.mockResolvedValue('1999-03-14');

    await typeText('Name', ' Mara ');
    await press('Date of birth: Choose');
    await press('Continue');
    await press('Yes, that’s right');

    await waitFor(() =>
      expect(server.listRequests('PUT /me/profile')[0]?.body).toEqual({
        displayName: 'Mara',
        birthDate: '1999-03-14',
      }),
    );
  });

  it('requires a date of birth', async () => {
    await renderApp({ user: newUser });

    await typeText('Name', 'Mara');
    await press('Continue');

    expect(await screen.findByText('Choose the date of birth.')).toBeOnTheScreen();
  });
});
