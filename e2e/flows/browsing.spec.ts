import { createClub } from '../support/club';
import { addDjSet, addEvent, addVenue } from '../support/clubContent';
import { expect, test } from '../support/fixtures';

test('a guest browses from a post to its event, a DJ and the program', async ({
  server,
  openPhone,
}) => {
  const club = await createClub(server, { startsInMs: -60_000 });
  await addDjSet(club, { name: 'Ilka Varnay', floor: 'Main Floor', startHour: 0, endHour: 3 });
  await club.admin.api.POST('/admin/posts', {
    body: { title: 'Ilka is back', body: 'Three hours on the Main Floor.', eventId: club.event.id },
  });
  const phone = await openPhone(await server.createAccount('guest'));

  await phone.tap(/^Ilka is back/);
  await phone.tap(/^Slow Eclipse, Tonight/);
  await phone.expectText('All black');

  await phone.tap('Ilka Varnay');
  await phone.expectText('Ilka Varnay has played here since the first night.');
  await phone.expectText('Main Floor · Nightjar Club');

  await phone.tap('Back');
  await phone.tap('DJ program');
  await expect(phone.findControl(/^Ilka Varnay, Main Floor, .* Playing$/)).toBeVisible();
});

test('a guest filters and searches the events', async ({ server, openPhone }) => {
  const club = await createClub(server);
  await addEvent(club, 'Soirée Abricot', (await addVenue(club, 'Perch Rooftop')).id);
  const phone = await openPhone(await server.createAccount('guest'));
  const titles = phone.findText(/^(Slow Eclipse|Soirée Abricot)$/);
  await phone.tap('Events', 'tab');
  await expect(titles).toHaveCount(2);

  await phone.tap('Perch Rooftop', 'radio');
  await expect(titles).toHaveText(['Soirée Abricot']);

  await phone.tap('Has tickets', 'switch');
  await phone.expectText('No events match');

  await phone.tap('All venues', 'radio');
  await expect(titles).toHaveText(['Slow Eclipse']);

  await phone.tap('Has tickets', 'switch');
  await phone.type('Search events', 'SOIREE');
  await expect(titles).toHaveText(['Soirée Abricot']);
});

test('a guest searches the FAQ offline', async ({ server, openPhone }) => {
  const admin = await server.createAccount('admin');
  for (const body of [
    { category: 'Venue', question: 'Is there a café?', answer: 'Yes, on the roof.' },
    { category: 'Entry', question: 'How old must I be?', answer: '18 or over.' },
  ]) {
    await admin.api.POST('/admin/faq', { body });
  }
  const phone = await openPhone(await server.createAccount('guest'));
  await phone.openScreen('Faq');
  await phone.expectText('How old must I be?');
  await phone.setOffline(true);

  await phone.type('Search questions', 'CAFE');

  await phone.expectText('Yes, on the roof.');
  await expect(phone.findText('How old must I be?')).toBeHidden();
});
