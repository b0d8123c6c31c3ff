import { buyTickets, createClub } from '../support/club';
import { expect, test } from '../support/fixtures';

test('deep link: an event opens after sign-in and profile setup, above the tabs', async ({
  server,
  openPhone,
}) => {
  const { event } = await createClub(server);
  const phone = await openPhone(null);
  await phone.start(`/events/${event.id}`);

  await phone.type('E-mail', 'guest@example.com');
  await phone.tap('Send me a code');
  await phone.expectText('Check your inbox.');
  await phone.type('Sign-in code', await server.readOtpCode('guest@example.com'));
  await phone.type('Name', 'Mara Lindqvist');
  await phone.pickDate('Date of birth', '1999-03-14');
  await phone.tap('Continue');
  await phone.tap('Yes, that’s right');

  await phone.expectText('All black');
  await phone.tap('Back');
  await expect(phone.findControl('Feed', 'tab')).toBeVisible();
});

test('deep link: a ticket opens from a cold start', async ({ server, openPhone }) => {
  const guest = await server.createAccount('guest', { balanceCents: 1800 });
  const [ticket] = await buyTickets(guest, await createClub(server));
  const phone = await openPhone(guest);

  await phone.start(`/tickets/${ticket?.id}`);

  await expect(phone.findControl('Entry code', 'img')).toBeVisible();
});

test('account deletion: a guest gives up the balance, and nothing stays on the phone', async ({
  server,
  openPhone,
}) => {
  const guest = await server.createAccount('guest', { balanceCents: 1250 });
  const phone = await openPhone(guest);

  await phone.tap('More', 'tab');
  await phone.tap(/^Profile/);
  await phone.tap(/^Delete account/);
  await phone.tap('I give up my €12.50', 'switch');
  await phone.tap('Delete account');
  await phone.tap('Delete for good');

  await expect(phone.findControl('Send me a code')).toBeVisible();
  await expect(guest.api.GET('/me')).rejects.toThrow('UNAUTHENTICATED');
  await expect
    .poll(() => phone.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(guest.user.id);
});

test('account deletion: an upcoming ticket blocks it and leads to Tickets', async ({
  server,
  openPhone,
}) => {
  const guest = await server.createAccount('guest', { balanceCents: 1800 });
  await buyTickets(guest, await createClub(server));
  const phone = await openPhone(guest);
  await phone.openScreen('DeleteAccount');

  await phone.tap(/^You have an upcoming ticket/);

  await phone.expectText('General admission');
});

test('sign out everywhere: the other phone returns to the sign-in screen', async ({
  server,
  openPhone,
}) => {
  const guest = await server.createAccount('guest');
  const lostPhone = await openPhone(guest);
  const phone = await openPhone(await server.signIn(guest.user.email));
  await phone.openScreen('Profile');

  await phone.tap(/^Sign out everywhere/);
  await phone.tap('Sign out all phones');

  await expect(lostPhone.findControl('Send me a code')).toBeVisible();
});
