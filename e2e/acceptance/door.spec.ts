import { createClub } from '../support/club';
import { expect, test } from '../support/fixtures';
import { captureNewTicket, openStaffEntry } from '../support/staff';

test('acceptance 7: a ticket is valid once, then already used', async ({ server, openPhone }) => {
  const club = await createClub(server);
  const guest = await server.createAccount('guest', { balanceCents: 1800 });
  const doorPhone = await openPhone(await server.createAccount('door'));
  await openStaffEntry(doorPhone, 'Door');
  const ticketCode = await captureNewTicket(await openPhone(guest), guest, club);

  await doorPhone.showToCamera(ticketCode);
  await doorPhone.expectText('Valid');

  await doorPhone.tap('Scan next');
  await doorPhone.expectText('Already used');
});

test('acceptance 8: a screenshot older than 60 s is invalid', async ({ server, openPhone }) => {
  const club = await createClub(server);
  const guest = await server.createAccount('guest', { balanceCents: 1800 });
  const doorPhone = await openPhone(await server.createAccount('door'));
  await openStaffEntry(doorPhone, 'Door');
  const screenshot = await captureNewTicket(await openPhone(guest), guest, club);

  await server.advanceClock(61);
  await doorPhone.showToCamera(screenshot);

  await doorPhone.expectText('Invalid');
  await doorPhone.expectText(/This code has expired/);
});

test('acceptance 12: a denied camera gets an explanation and a settings link', async ({
  server,
  openPhone,
}) => {
  await createClub(server);
  const phone = await openPhone(await server.createAccount('door'), { isCameraDenied: true });

  await openStaffEntry(phone, 'Door');

  await phone.expectText('Camera access is off');
  await expect(phone.findControl('Open settings')).toBeVisible();
});
