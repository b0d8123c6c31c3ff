import { HOUR_MS } from '@/utils/time';

import { buyTickets, createClub, type Club } from '../support/club';
import { expect, test as baseTest } from '../support/fixtures';
import type { Phone } from '../support/Phone';

const POST_TITLE = 'The roof is open again';
const FAQ_QUESTION = 'Is there a cloakroom?';

async function publishContent({ admin }: Club): Promise<void> {
  await admin.api.POST('/admin/posts', { body: { title: POST_TITLE, body: 'From Friday.' } });
  await admin.api.POST('/admin/faq', {
    body: { category: 'Entry', question: FAQ_QUESTION, answer: 'Yes, by the stairs.' },
  });
  await admin.api.POST('/admin/rounds', {
    body: {
      prizeCoins: 100,
      startsAt: new Date(Date.now() - HOUR_MS).toISOString(),
      endsAt: new Date(Date.now() + HOUR_MS).toISOString(),
    },
  });
}

/** Waits until the stored query cache has all of `paths`, and starts the app in airplane mode. */
async function restartOffline(phone: Phone, paths: string[]): Promise<void> {
  await phone.page.waitForFunction((expectedPaths) => {
    const cacheKey = Object.keys(localStorage).find((key) => key.endsWith(':query-cache'));
    const cache = localStorage.getItem(cacheKey ?? '');
    return expectedPaths.every((path) => cache?.includes(`"${path}"`));
  }, paths);
  await phone.setOffline(true);
  await phone.start();
  await phone.expectText('You’re offline');
}

const WARMED_PATHS = ['/posts', '/events', '/events/{id}', '/faq', '/tickets', '/wallet'];

/** `phone` belongs to a guest with a ticket, 32 EUR and 40 coins, who has opened only the feed. */
const test = baseTest.extend<{ phone: Phone }>({
  async phone({ server, openPhone }, provide) {
    const club = await createClub(server);
    await publishContent(club);
    const guest = await server.createAccount('guest', { balanceCents: 5000, coinBalance: 40 });
    await buyTickets(guest, club);
    await provide(await openPhone(guest));
  },
});

test('offline: feed, events, FAQ, tickets and balances show after a cold start', async ({
  phone,
}) => {
  await restartOffline(phone, WARMED_PATHS);

  await phone.expectText(POST_TITLE);

  await phone.tap('Events', 'tab');
  await phone.tap(/Slow Eclipse/);
  await phone.expectText('All black');
  await phone.tap('Back');

  await phone.tap('Tickets', 'tab');
  await phone.expectText('General admission');

  await phone.tap('Wallet', 'tab');
  await phone.expectText('€32.00');
  await expect(phone.findControl('Bonus, 40 coins')).toBeVisible();

  await phone.tap('More', 'tab');
  await phone.tap('FAQ');
  await phone.tap(FAQ_QUESTION);
  await phone.expectText('Yes, by the stairs.');
});

test('offline: buying, sharing, top-up, payment and guessing are disabled with the reason', async ({
  phone,
}) => {
  await phone.openScreen('CodeGame');
  await restartOffline(phone, [...WARMED_PATHS, '/rounds/active']);

  await phone.tap('Events', 'tab');
  await phone.tap(/Slow Eclipse/);
  await phone.expectText('Buying and booking need a connection.');
  await expect(phone.findControl(/^Get tickets/)).toBeDisabled();
  await phone.tap('Back');

  await phone.tap('Tickets', 'tab');
  await phone.expectText(/^Sharing needs a connection/);
  await expect(phone.findControl(/^Share/)).toBeDisabled();

  await phone.tap('Wallet', 'tab');
  await phone.expectText('Topping up and paying need a connection.');
  await expect(phone.findControl('Top up')).toBeDisabled();
  await expect(phone.findControl('Pay code', 'img')).toHaveCount(0);

  await phone.openScreen('CodeGame');
  await phone.expectText('Guessing needs a connection.');
  await expect(phone.findControl('1')).toBeDisabled();
  await expect(phone.findControl('Submit guess')).toBeDisabled();
});

test('offline: writes are enabled again when the connection returns', async ({ phone }) => {
  await restartOffline(phone, WARMED_PATHS);
  await phone.tap('Wallet', 'tab');

  await phone.setOffline(false);

  await expect(phone.findControl('Top up')).toBeEnabled();
  await expect(phone.findText('You’re offline')).toHaveCount(0);
});
