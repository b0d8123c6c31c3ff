import { getDatePart } from '@/utils/schedule';
import { formatTime, HOUR_MS, toWallClock } from '@/utils/time';

import { openAdminHome, saveEditor } from '../support/admin';
import { openCheckout } from '../support/checkout';
import type { DevServer } from '../support/DevServer';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { openStaffEntry } from '../support/staff';

/** The phone's zone, which a new venue takes. */
const TIME_ZONE = 'Europe/Berlin';

async function signUp(phone: Phone, server: DevServer, email: string, name: string) {
  await phone.type('E-mail', email);
  await phone.tap('Send me a code');
  await phone.expectText('Check your inbox.');
  await phone.type('Sign-in code', await server.readOtpCode(email));
  await phone.type('Name', name);
  await phone.pickDate('Date of birth', '1999-03-14');
  await phone.tap('Continue');
  await phone.tap('Yes, that’s right');
  await expect(phone.findControl('Wallet', 'tab')).toBeVisible();
}

/** Publishes Slow Eclipse with doors in half an hour, so that its admission is open. */
async function publishEvent(admin: Phone) {
  const doorsMs = Date.now() + HOUR_MS / 2;
  const doorsTime = formatTime(doorsMs, TIME_ZONE);
  const endTime = formatTime(doorsMs + 6 * HOUR_MS, TIME_ZONE);
  await admin.tap('Plan an event');
  await admin.tap('New event');
  await admin.pickDate('Date', getDatePart(toWallClock(doorsMs, TIME_ZONE)));
  await saveEditor(
    admin,
    { Title: 'Slow Eclipse', Doors: doorsTime, Start: doorsTime, End: endTime },
    'Save as draft',
  );
  await admin.tap('New ticket type');
  await saveEditor(admin, { Name: 'General admission', Price: '18', Stock: '300' });
  await admin.tap('Publish');
  await admin.expectText('Published');
  await admin.tap('Back');
  await admin.tap('Back');
}

test('main job: an admin publishes an event, a guest buys a ticket, and the door scans it as valid', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const admin = await openPhone(await server.createAccount('admin', { displayName: 'Ada Okafor' }));
  const guest = await openPhone(null);
  const door = await openPhone(null);

  await test.step('the admin sets up the club and publishes an event', async () => {
    await openAdminHome(admin);
    await admin.tap('Set up a venue');
    await admin.tap('New venue');
    await saveEditor(admin, { Name: 'Nightjar Club', Address: 'Kesselgasse 12, Berlin' });
    await admin.tap('Back');
    await publishEvent(admin);
  });

  await test.step('a colleague signs in and gets the door role', async () => {
    await signUp(door, server, 'henrik@example.com', 'Henrik Aldous');
    await admin.tap('People');
    await admin.tap(/^Henrik Aldous/);
    await admin.tap('Role, Guest');
    await admin.tap(/^Door,/, 'radio');
    await admin.tap('Assign role');
    await expect(admin.findControl('Role, Door')).toBeVisible();
    await door.start(); // A new role shows when the app is next opened.
  });

  await test.step('a guest signs in and buys a ticket by card', async () => {
    await signUp(guest, server, 'mara@example.com', 'Mara Lindqvist');
    await openCheckout(guest);
    await guest.tap('Pay €18.00');
    await guest.tap('Approve payment');
    await guest.tap('Show entry code: Slow Eclipse, General admission');
  });

  await test.step('the door scans the code on the guest’s screen', async () => {
    await openStaffEntry(door, 'Door');
    await door.showToCamera(await guest.captureQrCode('Entry code'));
    await door.expectText('Valid');
    await door.expectText('Mara Lindqvist');
  });
});
