import { buyTickets, createClub } from '../support/club';
import { expect, test } from '../support/fixtures';

const SHARE_LABEL = 'Share: Slow Eclipse, General admission';

test('acceptance 6: a shared ticket appears for the recipient and shows as transferred for the sender', async ({
  server,
  openPhone,
}) => {
  const club = await createClub(server);
  const sender = await server.createAccount('guest', { balanceCents: 1800 });
  const recipient = await server.createAccount('guest', { email: 'jonas@example.com' });
  await buyTickets(sender, club);
  const senderPhone = await openPhone(sender);

  await senderPhone.tap('Tickets', 'tab');
  await senderPhone.tap(SHARE_LABEL);
  await senderPhone.type('Your friend’s e-mail', 'Jonas@Example.com ');
  await senderPhone.tap('Send ticket');
  await senderPhone.expectText('Waiting for jonas@example.com');

  const recipientPhone = await openPhone(recipient);
  await recipientPhone.tap('Tickets', 'tab');
  await recipientPhone.expectText('Mara Lindqvist sent you a ticket');
  await recipientPhone.tap('Accept: Slow Eclipse');
  await recipientPhone.tap(/^Show entry code: Slow Eclipse/);
  await expect(recipientPhone.findControl('Entry code', 'img')).toBeVisible();

  await senderPhone.tap('Past', 'tab');
  await senderPhone.tap(/^Slow Eclipse, .*Transferred$/);
  await senderPhone.expectText('This ticket now belongs to jonas@example.com.');
});

test('acceptance 11: offline, owned tickets still show and Share is disabled', async ({
  server,
  openPhone,
}) => {
  const club = await createClub(server);
  const guest = await server.createAccount('guest', { balanceCents: 1800 });
  await buyTickets(guest, club);
  const phone = await openPhone(guest);
  await phone.tap('Tickets', 'tab');
  await expect(phone.findControl(SHARE_LABEL)).toBeEnabled();

  await phone.setOffline(true);

  await phone.expectText('You’re offline');
  await phone.expectText('General admission');
  await phone.expectText(/^Sharing needs a connection/);
  await expect(phone.findControl(SHARE_LABEL)).toBeDisabled();
});
