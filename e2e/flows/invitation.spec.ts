import { buyTickets, createClub } from '../support/club';
import { expect, test } from '../support/fixtures';
import { offerTicket, scanPicture } from '../support/tickets';

test('invitation: a friend without an account signs up, accepts from the feed and is admitted', async ({
  server,
  openPhone,
}) => {
  const email = 'jonas@example.com';
  const club = await createClub(server);
  const sender = await server.createAccount('guest', { balanceCents: 1800 });
  const [ticket] = await buyTickets(sender, club);
  await offerTicket(sender, ticket!.id, email);
  const phone = await openPhone(null);

  await phone.type('E-mail', email);
  await phone.tap('Send me a code');
  await phone.expectText('Check your inbox.');
  await phone.type('Sign-in code', await server.readOtpCode(email));
  await phone.type('Name', 'Jonas Weber');
  await phone.pickDate('Date of birth', '1998-07-02');
  await phone.tap('Continue');
  await phone.tap('Yes, that’s right');
  await phone.tap(/^Mara Lindqvist sent you a ticket/);
  await phone.tap('Accept: Slow Eclipse');
  await phone.tap('Feed', 'tab');
  await phone.tap(/^Check in, Slow Eclipse/);
  const scan = await scanPicture(club, await phone.captureQrCode('Entry code'));

  expect(scan.result).toBe('valid');
  await phone.expectText('Show the code again');
});
