import { readData } from '@/api/readData';

import { chooseImage, fillFields, saveEditor } from '../support/admin';
import { createClub } from '../support/club';
import { test } from '../support/fixtures';

const LONG_NAME = 'The Extraordinarily Long Midsummer Anniversary Weekender';

test.describe('demo club', () => {
  test.use({ isSeeded: true });

  test('admin lists and editors', async ({ server, openPhone }) => {
    const phone = await openPhone(await server.createAccount('admin'));
    const lists = [
      ['AdminVenues', 'venue', /^Nightjar Club/],
      ['AdminDjs', 'dj', /^Ilka/],
      ['AdminPosts', 'post', /sound/i],
      ['AdminVipAreas', 'vip-area', /deposit/],
      ['AdminRewards', 'reward', /coins$/],
      ['AdminRounds', 'round', /coins, Open/],
      ['AdminFaq', 'faq', /\?$/],
    ] as const;
    for (const [route, name, rowName] of lists) {
      await phone.openScreen(route);
      await phone.findControl(rowName).first().waitFor();
      await phone.saveScreenshot(`admin-${name}-list`);
      await phone.findControl(rowName).first().click();
      await phone.saveScreenshot(`admin-${name}-editor`);
      await phone.tap('Back');
    }
    await phone.tap('Reorder');
    await phone.saveScreenshot('admin-faq-reorder');
  });

  test('admin events', async ({ server, openPhone }) => {
    const phone = await openPhone(await server.createAccount('admin'));
    await phone.openScreen('AdminEvents');
    await phone.expectText('Slow Eclipse');
    await phone.saveScreenshot('admin-event-list');
    await phone.tap(/^Slow Eclipse/);
    await phone.expectText('Tickets sold');
    await phone.saveScreenshot('admin-event');
    await phone.findControl(/^Cancel event/).scrollIntoViewIfNeeded();
    await phone.saveScreenshot('admin-event-actions');
    await phone.tap(/ sold/);
    await phone.saveScreenshot('admin-ticket-type-editor');
    await phone.tap('Delete ticket type');
    await phone.saveScreenshot('admin-delete-confirm');
    await phone.tap('Cancel');
    await phone.tap('Back');
    await phone.tap(/\d\d:\d\d–\d\d:\d\d · /);
    await phone.saveScreenshot('admin-slot-editor');
    await phone.tap('Back');
    await phone.tap('Edit event');
    await phone.saveScreenshot('admin-event-editor');
  });
});

test('admin content states', async ({ server, openPhone }) => {
  const account = await server.createAccount('admin');
  const phone = await openPhone(account);
  await phone.page.route('**/admin/rewards', () => {});
  await phone.openScreen('AdminRewards');
  await phone.saveScreenshot('admin-list-loading');
  await phone.page.route('**/admin/vip-areas', (route) =>
    route.fulfill({ status: 400, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await phone.openScreen('AdminVipAreas');
  await phone.expectText('We couldn’t load this');
  await phone.saveScreenshot('admin-list-error');
  await phone.openScreen('AdminEvents');
  await phone.saveScreenshot('admin-list-empty');
  await phone.tap('New event');
  await phone.saveScreenshot('admin-prerequisite');

  await phone.tap('New venue');
  await phone.tap(/^Time zone:/);
  await phone.saveScreenshot('admin-time-zones');
  await phone.type('City or zone', 'Mars/Olympus');
  await phone.saveScreenshot('admin-time-zone-unknown');
  await phone.tap('Close');
  await saveEditor(phone, { Name: 'Nightjar Club', Address: 'Kesselgasse 12' });

  await phone.page.route('**/admin/media', (route) => route.abort(), { times: 1 });
  await chooseImage(phone, 'flyer-moth-hours');
  await phone.findControl('Retry upload').waitFor();
  await phone.findText('Saved').waitFor({ state: 'hidden' });
  await phone.saveScreenshot('admin-upload-failed');
  await phone.page.route('**/admin/media', () => {}, { times: 1 });
  await phone.tap('Retry upload');
  await phone.tap('Save as draft');
  await phone.saveScreenshot('admin-upload-pending');
  await phone.tap('Back');
  await phone.saveScreenshot('admin-discard');
  await phone.tap('Discard');

  await phone.openScreen('AdminVenues');
  await phone.tap(/^Nightjar Club/);
  const { id, version, ...venue } = (await readData(account.api.GET('/venues')))[0]!;
  await account.api.PUT('/admin/venues/{id}', {
    params: { path: { id }, query: { version } },
    body: { ...venue, hours: 'Fridays' },
  });
  await phone.type('Name', 'Nightjar');
  await phone.tap('Save');
  await phone.findControl('Overwrite with mine').waitFor();
  await phone.saveScreenshot('admin-conflict');
  await phone.tap('Overwrite with mine');
  await phone.findControl(/^Nightjar, /).waitFor();
  await phone.findText('Saved').waitFor({ state: 'hidden' });
  await phone.setOffline(true);
  await phone.saveScreenshot('admin-list-offline');
});

test('admin events at 320 dp in the light theme', async ({ server, openPhone }) => {
  const { admin } = await createClub(server);
  const phone = await openPhone(admin, { width: 320, appearance: 'light' });
  await phone.openScreen('AdminEvents');
  await phone.tap('New event');
  await fillFields(phone, { Title: LONG_NAME, Start: '22' });
  await phone.tap('Save as draft');
  await phone.findText('Start at or after doors.').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('admin-event-editor-small-light-error');
  await saveEditor(phone, { Start: '23' }, 'Save as draft');
  await phone.findText('Saved').waitFor({ state: 'hidden' });
  await phone.saveScreenshot('admin-event-small-light');
  await phone.tap('New ticket type');
  await saveEditor(phone, { Name: LONG_NAME, Price: '1999,50', Stock: '100000' });
  await phone.findText('Saved').waitFor({ state: 'hidden' });
  await phone.findControl('New set').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('admin-event-sections-small-light');
  await phone.tap('Back');
  await phone.saveScreenshot('admin-event-list-small-light');
});
