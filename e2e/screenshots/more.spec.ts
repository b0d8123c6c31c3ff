import { DAY_MS } from '@/utils/time';

import { buyTickets, createClub } from '../support/club';
import { test } from '../support/fixtures';

test('More', async ({ server, openPhone }) => {
  const guest = await server.createAccount('guest', {
    email: 'mara@example.com',
    balanceCents: 8550,
    coinBalance: 248,
  });
  const club = await createClub(server, { startsInMs: DAY_MS / 2 });
  const phone = await openPhone(guest);
  await phone.openScreen('Reminders');
  await phone.saveScreenshot('reminders-empty');
  await phone.tap('Back');

  await phone.page.route('**/me/deletion', () => {});
  await phone.openScreen('DeleteAccount');
  await phone.saveScreenshot('delete-account-loading');
  await phone.page.unrouteAll();
  await phone.start();
  await phone.openScreen('DeleteAccount');
  await phone.tap(/^I give up/, 'switch');
  await phone.saveScreenshot('delete-account');
  await phone.tap('Delete account');
  await phone.saveScreenshot('delete-account-confirm');
  await phone.tap('Keep my account');

  await buyTickets(guest, club);
  await phone.expectText('Not possible yet');
  await phone.saveScreenshot('delete-account-blocked');
  await phone.tap('Back');

  await phone.tap('More', 'tab');
  await phone.saveScreenshot('more');
  await phone.tap(/^Appearance/);
  await phone.saveScreenshot('more-appearance');
  await phone.tap('Dark', 'radio');
  await phone.tap(/^Reminders/);
  await phone.saveScreenshot('reminders');
  await phone.tap('Back');
  await phone.tap(/^Profile/);
  await phone.saveScreenshot('profile');

  await phone.setOffline(true);
  await phone.saveScreenshot('profile-offline');
  await phone.tap('Back');
  await phone.tap('Sign out');
  await phone.saveScreenshot('more-sign-out-offline');
});

test('More for staff at 320 dp in the light theme', async ({ server, openPhone }) => {
  const admin = await server.createAccount('admin', {
    displayName: 'Maximiliane Alexandra von Hohenberg-Lindqvist',
    email: 'maximiliane.von.hohenberg-lindqvist@example.com',
    balanceCents: 49_950,
    coinBalance: 12_480,
  });
  const phone = await openPhone(admin, { width: 320, appearance: 'light' });
  await phone.page.evaluate(() =>
    localStorage.setItem('nightjar-notification-permission', 'denied'),
  );
  await phone.tap('More', 'tab');
  await phone.saveScreenshot('more-small-light');
  await phone.tap(/^Profile/);
  await phone.saveScreenshot('profile-small-light');

  const refusal = { code: 'INTERNAL_ERROR', message: '' };
  await phone.page.route('**/me/deletion', (route) =>
    route.fulfill({ status: 500, json: refusal }),
  );
  await phone.tap(/^Delete account/);
  await phone.expectText('We couldn’t load this');
  await phone.saveScreenshot('delete-account-small-light-error');

  await phone.openScreen('Reminders');
  await phone.saveScreenshot('reminders-small-light-denied');
});
