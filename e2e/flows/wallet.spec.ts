import { createClub } from '../support/club';
import { expect, test } from '../support/fixtures';
import { measureQrMargin } from '../support/qrMargin';
import { chargePayCode } from '../support/staffScans';

test('without the WebSocket, a charge shows its receipt and a code that pays again', async ({
  server,
  openPhone,
}) => {
  const { admin, venue } = await createClub(server);
  const phone = await openPhone(await server.createAccount('guest', { balanceCents: 3000 }));
  await phone.page.routeWebSocket('**/ws', (socket) => socket.close());
  await phone.start();
  await phone.tap('Wallet', 'tab');

  await chargePayCode(admin, phone, venue.id, 1250);
  await phone.expectText('Paid €12.50');
  await chargePayCode(admin, phone, venue.id, 400);

  await phone.expectText('Paid €4.00');
  await phone.expectText('€13.50');
  await expect(phone.findControl(/^Nightjar Club, −€4.00, \+4 coins/)).toBeVisible();
});

test('the pay code has a white margin of 4 modules in the dark theme', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await server.createAccount('guest'), { deviceScaleFactor: 3 });

  await phone.tap('Wallet', 'tab');
  await expect(phone.findControl('Pay code', 'img')).toBeVisible();

  expect(measureQrMargin(await phone.page.screenshot())).toBeGreaterThanOrEqual(4);
});
