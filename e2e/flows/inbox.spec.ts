import { DAY_MS } from '@/utils/time';

import { createClub } from '../support/club';
import { createIdempotencyHeader } from '../support/DevServer';
import { expect, test } from '../support/fixtures';

test('a guest opens a message from the inbox, which clears the badge', async ({
  server,
  openPhone,
}) => {
  const { admin, ticketType } = await createClub(server, { startsInMs: 3 * DAY_MS });
  const guest = await server.createAccount('guest');
  await admin.api.POST('/admin/complimentary-tickets', {
    params: { header: createIdempotencyHeader() },
    body: { email: guest.user.email, ticketTypeId: ticketType.id, quantity: 1 },
  });
  const phone = await openPhone(guest);

  await phone.tap('Inbox, 1 unread');
  await phone.tap(/^New, You're on the guest list/);

  await expect(phone.findControl('Tickets', 'heading')).toBeVisible();
  await phone.tap('Feed', 'tab');
  await expect(phone.findControl('Inbox')).toBeVisible();
});
