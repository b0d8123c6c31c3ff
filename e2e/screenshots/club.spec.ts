import { randomUUID } from 'node:crypto';

import { readData } from '@/api/readData';
import { DAY_MS, HOUR_MS } from '@/utils/time';

import { createClub } from '../support/club';
import { addDjSet } from '../support/clubContent';
import { test } from '../support/fixtures';
import { FAILED_LOAD_STATES, restartWithoutCache } from '../support/loadStates';
import type { Phone } from '../support/Phone';

const CONTENT_URL = /\/(posts|events|djs|faq|venues)(\/[\w-]+)?(\?|$)/;

async function saveListScreens(phone: Phone, state: string, expectedText?: string | RegExp) {
  const saveScreen = async (name: string) => {
    if (expectedText) await phone.expectText(expectedText);
    await phone.saveScreenshot(`${name}-${state}`);
  };
  await saveScreen('feed');
  await phone.tap('Events', 'tab');
  await saveScreen('events');
  for (const [route, name] of [
    ['DjList', 'dj-list'],
    ['DjProgram', 'dj-program'],
    ['Faq', 'faq'],
    ['ClubInfo', 'club-info'],
  ] as const) {
    await phone.openScreen(route);
    await saveScreen(name);
  }
}

test.describe('the demo club', () => {
  test.use({ isSeeded: true });

  for (const [appearance, suffix] of [
    ['dark', ''],
    ['light', '-light'],
  ] as const) {
    test(`browsing in the ${appearance} theme`, async ({ server, openPhone }) => {
      const guest = await server.signIn('mara@example.com');
      const phone = await openPhone(guest, { appearance });
      const saveScreen = (name: string) => phone.saveScreenshot(name + suffix);
      await phone.expectText('The roof is open again');
      await saveScreen('feed');
      await phone.tap(/^The roof is open again/);
      await saveScreen('post');
      await phone.tap('Back');

      await phone.tap('Events', 'tab');
      await phone.expectText('Load Bearing');
      await saveScreen('events');
      await phone.tap(/^Slow Eclipse, .*€/);
      await phone.expectText('Lineup');
      await saveScreen('event-detail');
      await phone.findText('Open in maps').scrollIntoViewIfNeeded();
      await saveScreen('event-detail-end');
      await phone.tap('View the whole image');
      await saveScreen('event-flyer');
      await phone.tap('Back');
      await phone.tap('Back');
      await phone.tap(/^Load Bearing, .*€/);
      await phone.expectText('Book VIP');
      await saveScreen('event-detail-sold-out');

      await phone.openScreen('CheckIn');
      await phone.expectText(/^New code in/);
      await saveScreen('check-in-demo');

      await phone.openScreen('DjList');
      await phone.expectText('Nuvia Kess');
      await saveScreen('dj-list');
      await phone.tap(/^Nuvia Kess,/);
      await phone.expectText('Upcoming sets');
      await saveScreen('dj-profile');
      await phone.openScreen('Faq');
      await phone.tap('Where is my ticket?');
      await saveScreen('faq');
      await phone.openScreen('ClubInfo');
      await phone.expectText('House rules');
      await saveScreen('club-info');

      const { items } = await readData(
        guest.api.GET('/events', { params: { query: { search: 'Slow Eclipse' } } }),
      );
      const { event } = items[0]!;
      const advanceMs = Date.parse(event.startsAt) + 4.2 * HOUR_MS - Date.now();
      await server.advanceClock(Math.max(1, Math.round(advanceMs / 1000)));
      await phone.start();
      await phone.openScreen('DjProgram', { eventId: event.id });
      await phone.expectText('Playing');
      await saveScreen('dj-program');
      await phone.tap(/^Change event/);
      await saveScreen('event-picker');
    });
  }

  test('at double font scale', async ({ server, openPhone }) => {
    const guest = await server.signIn('mara@example.com');
    const { tickets } = await readData(guest.api.GET('/tickets'));
    const { id: ticketId, event } = tickets[0]!;
    const phone = await openPhone(guest);
    for (const [name, expectedText, route, params] of [
      ['feed', 'The roof is open again', 'Tabs', { screen: 'Feed' }],
      ['events', 'Load Bearing', 'Tabs', { screen: 'Events' }],
      ['tickets', event.title, 'Tabs', { screen: 'Tickets' }],
      ['more', 'Check-in', 'Tabs', { screen: 'More' }],
      ['event-detail', 'Lineup', 'EventDetail', { eventId: event.id }],
      ['ticket', /^New code in/, 'Ticket', { ticketId }],
      ['check-in', /^New code in/, 'CheckIn', undefined],
      ['dj-list', 'Nuvia Kess', 'DjList', undefined],
      ['faq', 'Where is my ticket?', 'Faq', undefined],
      ['club-info', 'House rules', 'ClubInfo', undefined],
      ['profile', 'Date of birth', 'Profile', undefined],
    ] as const) {
      await phone.openScreen(route, params);
      await phone.expectText(expectedText);
      await phone.enlargeText();
      await phone.saveScreenshot(`${name}-large-text`);
    }
  });

  test('offline and without a match', async ({ server, openPhone }) => {
    const phone = await openPhone(await server.signIn('mara@example.com'));
    await phone.expectText('The roof is open again');
    await phone.tap('Events', 'tab');
    await phone.tap(/^Slow Eclipse, .*€/);
    await phone.expectText('Lineup');
    await phone.setOffline(true);
    await phone.saveScreenshot('event-detail-offline');
    await phone.tap('Back');
    await phone.type('Search events', 'moth');
    await phone.saveScreenshot('events-offline');
    await phone.tap(/^Moth Hours, .*€/);
    await phone.saveScreenshot('event-detail-offline-not-saved');
    await phone.tap('Back');
    await phone.type('Search events', 'polka');
    await phone.saveScreenshot('events-no-match');
    await phone.tap('Feed', 'tab');
    await phone.saveScreenshot('feed-offline');
  });
});

test('empty lists', async ({ server, openPhone }) => {
  await saveListScreens(await openPhone(await server.createAccount('guest')), 'empty', /^No /);
});

test('loading and failed lists', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createAccount('guest'));
  for (const { state, expectedText, answerRequest } of FAILED_LOAD_STATES) {
    await phone.page.route(CONTENT_URL, answerRequest);
    await restartWithoutCache(phone);
    await saveListScreens(phone, state, expectedText);
    await phone.openScreen('EventDetail', { eventId: randomUUID() });
    if (expectedText) await phone.expectText(expectedText);
    await phone.saveScreenshot(`event-detail-${state}`);
  }
});

test('long names at 320 dp, and closed events', async ({ server, openPhone }) => {
  const club = await createClub(server, { startsInMs: HOUR_MS, priceCents: 125_000 });
  const { admin, event, venue } = club;
  const title = 'The Extraordinarily Long Midwinter Anniversary Weekender, Part Two';
  const { doorsAt, startsAt, endsAt } = event;
  const dressCode = 'Anything that glitters, as long as you can dance in it';
  await admin.api.PUT('/admin/events/{id}', {
    params: { path: { id: event.id }, query: { version: 1 } },
    body: {
      venueId: venue.id,
      title,
      doorsAt,
      startsAt,
      endsAt,
      dressCode,
      description: '',
      isPublished: true,
    },
  });
  await admin.api.POST('/admin/ticket-types', {
    params: { query: { eventId: event.id } },
    body: {
      name: 'Second release with cloakroom and a welcome drink',
      priceCents: 2400,
      stock: 10,
      maxPerOrder: 4,
      saleStartsAt: new Date(Date.parse(endsAt) - HOUR_MS).toISOString(),
    },
  });
  await admin.api.POST('/admin/posts', { body: { title, body: dressCode, eventId: event.id } });
  const name = 'Maximiliana Featherstonehaugh b2b Bartholomew';
  const dj = await addDjSet(club, {
    name,
    floor: 'The Subterranean Ballroom',
    startHour: 0,
    endHour: 2,
  });
  await addDjSet(club, { name: 'Odo Marrow', floor: 'The Nest', startHour: 0, endHour: 0.5 });
  await addDjSet(club, { name: 'Teo Halvik', floor: 'Garden', startHour: 1, endHour: 3 });
  const phone = await openPhone(await server.createAccount('guest', { coinBalance: 1248 }), {
    width: 320,
  });
  await phone.expectText(title);
  await phone.saveScreenshot('feed-small');
  await phone.tap('Events', 'tab');
  await phone.saveScreenshot('events-small');
  await phone.tap(/^The Extraordinarily.*€/);
  await phone.expectText('Lineup');
  await phone.saveScreenshot('event-detail-small');
  await phone.findText('Getting there').scrollIntoViewIfNeeded();
  await phone.page.mouse.move(160, 300);
  await phone.page.mouse.wheel(0, -100);
  await phone.saveScreenshot('event-detail-small-tickets');
  await phone.openScreen('DjProfile', { djId: dj.id });
  await phone.saveScreenshot('dj-profile-small');

  await server.advanceClock(80 * 60);
  await phone.start();
  await phone.openScreen('DjProgram');
  await phone.expectText('Odo Marrow');
  await phone.saveScreenshot('dj-program-small');

  await server.advanceClock(DAY_MS / 1000);
  await phone.start();
  await phone.openScreen('EventDetail', { eventId: event.id });
  await phone.expectText('This event has ended');
  await phone.saveScreenshot('event-detail-ended');
  await phone.openScreen('EventDetail', { eventId: venue.id });
  await phone.expectText('This event is no longer listed');
  await phone.saveScreenshot('event-detail-missing');
});

test('a cancelled event', async ({ server, openPhone }) => {
  const { admin, event } = await createClub(server);
  await admin.api.POST('/admin/events/{id}/cancel', { params: { path: { id: event.id } } });
  const phone = await openPhone(await server.createAccount('guest'));
  await phone.openScreen('EventDetail', { eventId: event.id });
  await phone.expectText('This event is cancelled');
  await phone.saveScreenshot('event-detail-cancelled');
});
