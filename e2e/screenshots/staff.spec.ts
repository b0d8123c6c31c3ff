import { DAY_MS } from '@/utils/time';
import { staffResponses } from '@dev/fake-server/responses/staff';

import { createClub } from '../support/club';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import {
  captureNewTicket,
  capturePayCode,
  submitCharge,
  enterAmount,
  openStaffEntry,
} from '../support/staff';

const LONG_NAME = 'Maximiliane Wolkenstein-Rodenegg von Hohenzollern';

async function saveScreenshotWithText(phone: Phone, text: string | RegExp, name: string) {
  await phone.expectText(text);
  await phone.saveScreenshot(name);
}

test('door', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createAccount('door', { displayName: 'Henrik' }));
  await openStaffEntry(phone, 'Door');
  await saveScreenshotWithText(phone, 'No upcoming events', 'door-empty');

  await createClub(server, { startsInMs: 7 * DAY_MS });
  await phone.start();
  await openStaffEntry(phone, 'Door');
  await saveScreenshotWithText(phone, 'No event tonight', 'door-no-event-tonight');

  const club = await createClub(server);
  const guest = await server.createAccount('guest', { balanceCents: 5000 });
  const ticketCode = await captureNewTicket(await openPhone(guest), guest, club);
  await phone.start();
  await phone.tap('Staff', 'tab');
  await saveScreenshotWithText(phone, /0 of 1 admitted/, 'staff-door');
  await phone.tap(/^Door,/);
  await saveScreenshotWithText(phone, 'Ready to scan', 'door-ready');

  await phone.page.route('**/staff/scan', (route) => route.fulfill({ status: 502 }), { times: 1 });
  await phone.showToCamera(ticketCode);
  await saveScreenshotWithText(phone, 'No answer', 'door-no-answer');
  await phone.tap('Try again');
  await saveScreenshotWithText(phone, 'Valid', 'door-valid');
  await phone.tap('Scan next');
  await saveScreenshotWithText(phone, 'Already used', 'door-already-used');

  await phone.tap(/^Event:/);
  await phone.saveScreenshot('door-events');
  await phone.tap(/^Slow Eclipse, (?!Tonight)/, 'radio');
  await saveScreenshotWithText(phone, 'Wrong event', 'door-wrong-event');

  await server.advanceClock(61);
  await phone.tap(/^Event:/);
  await phone.tap(/^Slow Eclipse, Tonight/, 'radio');
  await saveScreenshotWithText(phone, 'Invalid', 'door-invalid');

  await phone.showToCamera(null);
  await phone.setOffline(true);
  await phone.tap('Scan next');
  await saveScreenshotWithText(phone, 'Scanning needs a connection', 'door-offline');
  await phone.setOffline(false);

  await phone.tap('Find a guest');
  await saveScreenshotWithText(phone, 'No code to scan?', 'attendees-prompt');
  await phone.type('Name or e-mail', 'mara');
  await saveScreenshotWithText(phone, /^Checked in/, 'attendees');
  await phone.tap(/^Undo the check-in/);
  await phone.tap('Undo check-in');
  await phone.tap(/^Check in Mara/);
  await phone.saveScreenshot('attendees-check-id');
});

test.describe('with the demo club', () => {
  test.use({ isSeeded: true });

  test('cashier', async ({ server, openPhone }) => {
    const guestPhone = await openPhone(await server.createAccount('guest', { balanceCents: 2000 }));
    const phone = await openPhone(await server.signIn('ada@example.com'));
    await phone.tap('Staff', 'tab');
    await phone.saveScreenshot('staff-admin');
    await phone.tap(/^Cashier,/);
    await enterAmount(phone, '12.50');
    await phone.saveScreenshot('cashier');
    await phone.tap('Scan to charge €12.50');
    await phone.saveScreenshot('cashier-scan');
    await phone.showToCamera(await capturePayCode(guestPhone));
    await saveScreenshotWithText(phone, 'Charged', 'cashier-charged');

    await phone.tap('Next guest');
    await guestPhone.start();
    await phone.showToCamera(await capturePayCode(guestPhone));
    await enterAmount(phone, '120.00');
    await phone.tap('Scan to charge €120.00');
    await phone.saveScreenshot('cashier-confirm');
    await phone.tap('Yes, scan');
    await saveScreenshotWithText(phone, 'Insufficient balance', 'cashier-insufficient');

    await phone.page.route(/staff\/(charge|requests)/, (route) => route.fulfill({ status: 500 }));
    await phone.tap('Scan again');
    await saveScreenshotWithText(phone, /Something went wrong/, 'cashier-resolving');
    await phone.page.unrouteAll();
    await saveScreenshotWithText(phone, 'Not charged', 'cashier-voided');
    await phone.tap('Continue');

    await phone.tap('Recent payments');
    await saveScreenshotWithText(phone, '−€12.50', 'cashier-transactions');
    await phone
      .findControl(/^Mara Lindqvist, Charge.*12\.50/)
      .first()
      .click();
    await phone.saveScreenshot('cashier-reversal');

    await phone.start();
    await openStaffEntry(phone, 'Pay out');
    await phone.saveScreenshot('cashier-payout');
    await phone.tap('Back');
    await phone.tap(/^Vouchers,/);
    await phone.saveScreenshot('voucher-ready');
    const voucher = staffResponses['POST /staff/vouchers/scan'];
    await phone.page.route('**/staff/vouchers/scan', (route) => route.fulfill({ json: voucher }));
    await phone.showToCamera(await capturePayCode(guestPhone));
    await saveScreenshotWithText(phone, 'Valid', 'voucher-valid');
  });
});

test('staff at 320 dp in the light theme', async ({ server, openPhone }) => {
  const options = { width: 320, appearance: 'light' } as const;
  const club = await createClub(server);
  const guest = await server.createAccount('guest', { displayName: LONG_NAME, balanceCents: 5000 });
  const guestPhone = await openPhone(guest);
  const phone = await openPhone(club.admin, options);
  await phone.tap('Staff', 'tab');
  await phone.saveScreenshot('staff-small-light');
  await phone.tap(/^Door,/);
  await phone.showToCamera(await captureNewTicket(guestPhone, guest, club));
  await saveScreenshotWithText(phone, 'Valid', 'door-valid-small-light');
  await phone.tap('Scan next');
  await saveScreenshotWithText(phone, 'Already used', 'door-already-used-small-light');

  await phone.start();
  await openStaffEntry(phone, 'Top up a guest');
  await enterAmount(phone, '600.00');
  await phone.saveScreenshot('cashier-top-up-small-light');
  await phone.tap('Back');
  await phone.tap(/^Cashier,/);
  await submitCharge(phone, '12.50', await capturePayCode(guestPhone));
  await saveScreenshotWithText(phone, 'Charged', 'cashier-charged-small-light');
  await phone.tap('Next guest');
  await phone.tap('Recent payments');
  await phone.tap(/, Charge/);
  await phone.saveScreenshot('cashier-reversal-small-light');

  const deniedPhone = await openPhone(club.admin, { ...options, isCameraDenied: true });
  await openStaffEntry(deniedPhone, 'Door');
  await saveScreenshotWithText(deniedPhone, 'Camera access is off', 'door-denied-small-light');
});
