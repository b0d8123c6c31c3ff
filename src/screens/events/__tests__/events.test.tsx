import { screen, waitFor } from '@testing-library/react-native';

import type { EventDetail, EventSummary, TicketType } from '@/api/schema';
import { HOUR_MS } from '@/utils/time';
import { createInstant, laterEvent, pastEvent, tonightEvent } from '@dev/fake-server/fixtures';
import { createEventDetail } from '@dev/fake-server/responses/club';
import { Refusal, type FakeResponses } from '@dev/fake-server/types';
import { press, renderApp, setNetworkConnected, typeText } from '@test/renderApp';

const detail = createEventDetail(tonightEvent);
const createListItem = (event: EventSummary) => ({ event, sale: detail.sale });
const queryCard = (title: string) =>
  screen.queryByRole('button', { name: new RegExp(`^${title}, .*€`) });

async function renderList(responses?: FakeResponses) {
  const app = await renderApp({ route: ['Tabs', { screen: 'Events' }], responses });
  await waitFor(() => expect(queryCard('Slow Eclipse')).toBeOnTheScreen());
  return app;
}

function renderDetail(changes: Partial<EventDetail> = {}) {
  return renderApp({
    route: ['EventDetail', { eventId: tonightEvent.id }],
    responses: { 'GET /events/{id}': { ...detail, ...changes } },
  });
}

describe('the Events tab', () => {
  it('omits an event that has ended since the list was loaded', async () => {
    await renderList({ 'GET /events': { items: [pastEvent, tonightEvent].map(createListItem) } });

    expect(queryCard('Beam Theory')).toBeNull();
  });

  it('searches the cached list offline', async () => {
    await renderList();
    await setNetworkConnected(false);

    await typeText('Search events', 'APRÍCOT');

    await waitFor(() => expect(queryCard('Slow Eclipse')).toBeNull());
    expect(queryCard('Apricot Dusk')).toBeOnTheScreen();
  });

  it('filters the cached list by venue offline', async () => {
    await renderList();
    await setNetworkConnected(false);

    await press('Perch Rooftop', 'radio');

    expect(queryCard('Slow Eclipse')).toBeNull();
    expect(queryCard('Apricot Dusk')).toBeOnTheScreen();
  });

  it('finds an event beyond the loaded pages', async () => {
    await renderList({
      'GET /events': ({ query }) =>
        query.search
          ? { items: [createListItem(laterEvent)] }
          : { items: [createListItem(tonightEvent)], nextCursor: 'page-2' },
    });

    await typeText('Search events', 'apricot');

    await waitFor(() => expect(queryCard('Apricot Dusk')).toBeOnTheScreen());
  });
});

describe('Event detail', () => {
  it('opens with the list item before the detail has loaded', async () => {
    await renderList({ 'GET /events/{id}': () => new Promise(() => {}) });

    await press(/^Slow Eclipse, .*€/);

    expect(await screen.findByRole('heading', { name: 'Slow Eclipse' })).toBeOnTheScreen();
  });

  it('disables buying offline', async () => {
    await renderDetail();
    await screen.findByText('Lineup');

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: 'Get tickets' })).toBeDisabled();
  });

  it('joins the waiting list from a sold-out row', async () => {
    const { server } = await renderDetail();

    await press(/Sold out, Join waiting list$/);

    await screen.findByText('We’ll tell you as soon as tickets come back.');
    expect(server.listRequests('POST /ticket-types/{id}/waitlist')).toHaveLength(1);
  });

  it('sells nothing for a cancelled event', async () => {
    await renderDetail({ event: { ...tonightEvent, status: 'cancelled' } });

    await screen.findByText('This event is cancelled');
    expect(
      screen.queryByRole('button', { name: /Get tickets|Book VIP|General admission/ }),
    ).toBeNull();
  });

  it('offers no VIP booking once the event has started', async () => {
    await renderDetail({ event: { ...tonightEvent, startsAt: createInstant(-HOUR_MS) } });

    await screen.findByRole('button', { name: 'Get tickets' });
    expect(screen.queryByRole('button', { name: 'Book VIP' })).toBeNull();
  });

  it('reloads the ticket types when a sale window has opened', async () => {
    const onSaleType = detail.ticketTypes[1]!;
    const outdatedType: TicketType = {
      ...onSaleType,
      saleState: 'notStarted',
      saleStartsAt: createInstant(-HOUR_MS),
    };
    const getEvent = jest
      .fn(() => detail)
      .mockReturnValueOnce({ ...detail, ticketTypes: [outdatedType] });

    await renderApp({
      route: ['EventDetail', { eventId: tonightEvent.id }],
      responses: { 'GET /events/{id}': getEvent },
    });

    expect(
      await screen.findByRole('button', { name: /^General admission.*40 left/ }),
    ).toBeEnabled();
  });

  it('says when the event was deleted', async () => {
    await renderList({ 'GET /events/{id}': new Refusal('NOT_FOUND', 404) });

    await press(/^Slow Eclipse, .*€/);

    expect(await screen.findByText('This event is no longer listed')).toBeOnTheScreen();
  });

  it('shares a link to the event', async () => {
    const { services } = await renderDetail();

    await press('Share event');

    expect(services.system.shareText).toHaveBeenCalledWith(
      expect.stringContaining('nightjar://events/event-tonight'),
    );
  });

  it('adds the event to the calendar in the zone of its venue', async () => {
    const { services } = await renderDetail();

    await press('Add to calendar');

    expect(services.system.addToCalendar).toHaveBeenCalledWith({
      title: 'Slow Eclipse',
      location: 'Nightjar Club, Kesselgasse 12, 10997 Berlin',
      startDate: new Date(tonightEvent.startsAt),
      endDate: new Date(tonightEvent.endsAt),
      timeZone: 'Europe/Berlin',
    });
  });
});
