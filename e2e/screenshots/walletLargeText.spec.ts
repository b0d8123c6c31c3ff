import { createRound, createReward, postGuesses, WRONG_GUESSES } from '../support/bonus';
import { createVipArea, requestVipArea } from '../support/checkout';
import { createClub } from '../support/club';
import { test } from '../support/fixtures';

test('payment, VIP, wallet and bonus at double font scale', async ({ server, openPhone }) => {
  const club = await createClub(server);
  const guest = await server.createAccount('guest', { balanceCents: 12_000, coinBalance: 248 });
  await createVipArea(club, { name: 'Balcony Table' });
  const { id } = await requestVipArea(guest, club, await createVipArea(club));
  await club.admin.api.POST('/admin/vip-bookings/{id}/approve', { params: { path: { id } } });
  await createReward(club.admin, 'House cocktail', 'drink', 120);
  await createReward(club.admin, 'Skip the queue', 'fastLane', 300);
  await postGuesses(guest, (await createRound(club.admin)).id, WRONG_GUESSES.slice(0, 2));
  const eventId = club.event.id;
  const phone = await openPhone(guest);

  // Each entry names the text to wait for and to scroll to.
  for (const [name, route, params, text] of [
    ['checkout', 'Checkout', { eventId }, 'Ticket type'],
    ['checkout-methods', 'Checkout', { eventId }, 'Pay on this phone'],
    ['top-up', 'TopUp', undefined, 'Your balance'],
    ['book-vip', 'BookVip', { eventId }, '1 to 6 guests'],
    ['vip-bookings', 'VipBookings', undefined, 'Confirmed'],
    ['wallet', 'Tabs', { screen: 'Wallet' }, '€70.00'],
    ['wallet-history', 'Tabs', { screen: 'Wallet' }, '+€120.00'],
    ['bonus', 'Bonus', undefined, 'Win 500 coins'],
    ['bonus-rewards', 'Bonus', undefined, '52 to go'],
    ['crack-the-code', 'CodeGame', undefined, 'Guess 3 of 6'],
    ['inbox', 'Inbox', undefined, /is confirmed/],
  ] as const) {
    await phone.start();
    await phone.openScreen(route, params);
    await phone.expectText(text);
    await phone.enlargeText();
    await phone.findText(text).last().scrollIntoViewIfNeeded();
    await phone.saveScreenshot(`${name}-large-text`);
  }
});
