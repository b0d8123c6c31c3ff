import { readData } from '@/api/readData';
import { DAY_MS } from '@/utils/time';

import {
  chooseImage,
  deleteRow,
  fillFields,
  openAdminHome,
  saveEditor,
  selectOption,
} from '../support/admin';
import { buyTickets, createClub } from '../support/club';
import { expect, test as baseTest } from '../support/fixtures';
import type { Phone } from '../support/Phone';

const NEXT_YEAR = new Date().getFullYear() + 1;

const test = baseTest.extend<{ admin: Phone; openGuestPhone: () => Promise<Phone> }>({
  async admin({ server, openPhone }, provide) {
    const phone = await openPhone(await server.createAccount('admin'));
    await openAdminHome(phone);
    await provide(phone);
  },
  async openGuestPhone({ server, openPhone }, provide) {
    await provide(async () => openPhone(await server.createAccount('guest')));
  },
});

/** Follows the event editor's prompt for a venue, and leaves that editor open. */
async function startFirstEvent(admin: Phone) {
  await admin.tap('Events');
  await admin.tap('New event');
  await admin.tap('New venue');
  await admin.tap(/^Time zone:/);
  await admin.type('City or zone', 'new york');
  await admin.tap(/^New York/);
  await saveEditor(admin, { Name: 'Nightjar Club', Address: '12 Kettle Street' });
}

test('club setup: venues and VIP areas', async ({ admin, openGuestPhone }) => {
  await startFirstEvent(admin);
  await admin.pickDate('Date', `${NEXT_YEAR}-06-12`);
  await saveEditor(admin, { Title: 'Slow Eclipse' }, 'Save as draft');
  await admin.tap('Publish');
  await admin.expectText('Published');
  await admin.tap('Back');
  await admin.tap('Back');

  await admin.tap('Venues');
  await admin.tap(/^Nightjar Club/);
  await saveEditor(admin, { 'Opening hours': 'Fridays from 23:00' });
  await admin.tap('New venue');
  await saveEditor(admin, { Name: 'Perch Rooftop', Address: '4 Tower Avenue' });
  await deleteRow(admin, /^Perch Rooftop/);
  await admin.tap('Back');

  await admin.tap('VIP areas');
  for (const name of ['Balcony', 'Cellar']) {
    await admin.tap('New VIP area');
    await saveEditor(admin, { Name: name, Capacity: '6', 'Minimum spend': '400', Deposit: '100' });
  }
  await admin.tap(/^Balcony/);
  await saveEditor(admin, { Name: 'Upper Balcony' });
  await deleteRow(admin, /^Cellar/);

  const guest = await openGuestPhone();
  await guest.openScreen('ClubInfo');
  await guest.expectText('Fridays from 23:00');
  await expect(guest.findText('Perch Rooftop')).toBeHidden();
  await guest.tap('Back');
  await guest.tap('Events', 'tab');
  await guest.tap(/^Slow Eclipse/);
  await guest.tap(/^Book VIP/);
  await guest.expectText('Upper Balcony');
  await expect(guest.findText('Cellar')).toBeHidden();
});

test('club setup: an event with a flyer, in the venue’s zone', async ({
  server,
  admin,
  openGuestPhone,
}) => {
  await startFirstEvent(admin);
  await chooseImage(admin, 'flyer-slow-eclipse');
  await admin.pickDate('Date', `${NEXT_YEAR}-06-12`);
  await saveEditor(admin, { Title: 'Eclipse', End: '530' }, 'Save as draft');
  await admin.tap('Edit event');
  await saveEditor(admin, { Title: 'Slow Eclipse' });
  await admin.tap('Publish');
  await admin.tap('Duplicate for next week');
  await admin.tap('Create draft');
  await admin.expectText(/19 Jun · 23:00/);
  await admin.tap('Delete event');
  await admin.tap('Delete');
  await expect(admin.findControl(/^Slow Eclipse/)).toHaveCount(1);

  const guest = await openGuestPhone();
  await guest.tap('Events', 'tab');
  const card = guest.findControl(/^Slow Eclipse, .*12 Jun.*23:00/);
  await expect(card.locator('img').last()).toHaveAttribute('src', new RegExp(`^${server.url}`));
  const { api } = await server.createAccount('guest');
  const { event } = (await readData(api.GET('/events'))).items[0]!;
  expect([event.startsAt, event.endsAt].map(Date.parse)).toEqual([
    Date.parse(`${NEXT_YEAR}-06-12T23:00-04:00`),
    Date.parse(`${NEXT_YEAR}-06-13T05:30-04:00`),
  ]);
});

test('club setup: ticket types, whose price survives a second save', async ({
  admin,
  openGuestPhone,
}) => {
  await startFirstEvent(admin);
  await saveEditor(admin, { Title: 'Slow Eclipse' }, 'Save as draft');
  for (const [name, price] of Object.entries({ Comma: '8,50', Point: '8.50', Mistake: '1' })) {
    await admin.tap('New ticket type');
    await saveEditor(admin, { Name: name, Price: price, Stock: '100' });
  }
  for (const name of ['Comma', 'Point']) {
    await admin.tap(new RegExp(`^${name}`));
    await saveEditor(admin, { Stock: '120' });
    await expect(admin.findControl(`${name}, €8.50 · 0 of 120 sold`)).toBeVisible();
  }
  await deleteRow(admin, /^Mistake/);
  await admin.tap('Publish');
  await admin.expectText('Published');

  const guest = await openGuestPhone();
  await guest.tap('Events', 'tab');
  await guest.tap(/^Slow Eclipse/);
  await expect(guest.findControl(/^(Comma|Point), €8\.50/)).toHaveCount(2);
  await expect(guest.findText('Mistake')).toBeHidden();
});

test('club setup: DJs and their sets', async ({ admin, openGuestPhone }) => {
  await startFirstEvent(admin);
  await admin.pickDate('Date', `${NEXT_YEAR}-06-12`);
  await saveEditor(admin, { Title: 'Slow Eclipse' }, 'Save as draft');
  await admin.tap('New set');
  await admin.tap('New DJ');
  await chooseImage(admin, 'dj-ilka-varnay');
  await fillFields(admin, { Name: 'Ilka', Genres: 'Techno, Dub' });
  await admin.tap('Save');
  await selectOption(admin, 'DJ', /^Ilka/);
  await saveEditor(admin);
  await admin.tap('New set');
  await selectOption(admin, 'DJ', /^Ilka/);
  await saveEditor(admin);
  await admin.tap(/^Ilka, 01:00–03:00/);
  await saveEditor(admin, { End: '4' });
  await deleteRow(admin, /^Ilka, 23:00–01:00/);
  await admin.tap('Publish');
  await admin.expectText('Published');
  await admin.tap('Back');
  await admin.tap('Back');

  await admin.tap('DJs');
  await admin.tap(/^Ilka/);
  await saveEditor(admin, { Name: 'Ilka Varnay' });
  await admin.tap('New DJ');
  await saveEditor(admin, { Name: 'Odo Marrow' });
  await deleteRow(admin, /^Odo Marrow/);

  const guest = await openGuestPhone();
  await guest.openScreen('DjProgram');
  await expect(guest.findControl(/^Ilka Varnay, Main floor/)).toHaveAccessibleName(
    /01:00 to 04:00/,
  );
  await guest.openScreen('DjList');
  await guest.expectText('Ilka Varnay');
  await expect(guest.findText('Odo Marrow')).toBeHidden();
});

test('club setup: posts and an ordered FAQ', async ({ admin, openGuestPhone }) => {
  await admin.tap('News');
  for (const title of ['New speakers', 'Mistake']) {
    await admin.tap('New post');
    await saveEditor(admin, { Title: title, Text: 'Four new stacks.' });
  }
  await admin.tap(/^New speakers/);
  await chooseImage(admin, 'news-new-sound-system');
  await saveEditor(admin, { Title: 'A new sound system' });
  await deleteRow(admin, /^Mistake/);
  await admin.tap('Back');

  await admin.tap('FAQ');
  for (const question of ['Dress code?', 'Age limit?', 'Mistake?']) {
    await admin.tap('New question');
    await saveEditor(admin, { Category: 'Entry', Question: question, Answer: 'Ask us.' });
  }
  await admin.tap('Dress code?');
  await saveEditor(admin, { Question: 'Is there a dress code?' });
  await deleteRow(admin, /^Mistake/);
  await admin.tap('Reorder');
  await admin.tap('Move up: Age limit?');
  await expect(admin.findControl('Move down: Age limit?')).toBeEnabled();

  const guest = await openGuestPhone();
  await guest.expectText('A new sound system');
  await expect(guest.findText('Mistake')).toBeHidden();
  await guest.openScreen('Faq');
  await expect(guest.findText(/^(Age limit|Is there a dress code|Mistake)\?$/)).toHaveText([
    'Age limit?',
    'Is there a dress code?',
  ]);
});

test('club setup: rewards and game rounds', async ({ admin, openGuestPhone }) => {
  await admin.tap('Rewards');
  for (const title of ['Drink', 'Mistake']) {
    await admin.tap('New reward');
    await saveEditor(admin, { Title: title, 'Cost in coins': '150' });
  }
  await admin.tap(/^Drink/);
  await saveEditor(admin, { Title: 'House cocktail' });
  await deleteRow(admin, /^Mistake/);
  await admin.tap('Back');

  await admin.tap('Crack the Code');
  await admin.tap('New round');
  await saveEditor(admin, { 'Prize in coins': '10' });
  await admin.tap(/^10 coins, Open/);
  await admin.tap('End round now');
  await admin.tap('End round');
  await admin.tap('New round');
  await saveEditor(admin, { 'Prize in coins': '100', Code: '0420' });
  await admin.tap(/^100 coins/);
  await saveEditor(admin, { 'Prize in coins': '275' });
  await admin.tap('New round');
  await saveEditor(admin, { 'Prize in coins': '50' });
  await deleteRow(admin, /^50 coins, Scheduled/);
  await expect(admin.findControl(/^10 coins, Ended/)).toBeVisible();

  const guest = await openGuestPhone();
  await guest.openScreen('Bonus');
  await guest.expectText('House cocktail');
  await expect(guest.findText('Mistake')).toBeHidden();
  await guest.openScreen('CodeGame');
  await guest.expectText(/275/);
});

test('admin: a ticket type with sales is not deleted, and its sale is ended instead', async ({
  server,
  openPhone,
}) => {
  const club = await createClub(server, { startsInMs: DAY_MS });
  await buyTickets(await server.createAccount('guest', { balanceCents: 5000 }), club);
  const admin = await openPhone(club.admin);
  await admin.openScreen('AdminEvent', { eventId: club.event.id });

  await admin.tap(/^General admission/);
  await admin.tap('Delete ticket type');
  await admin.tap('Delete');
  await admin.expectText('This ticket type has sales. End its sale instead.');
  await admin.tap('Cancel');
  await admin.tap('End sale now');
  await admin.tap('End sale');

  await expect(admin.findControl(/^General admission, Sale ended/)).toBeVisible();
});
