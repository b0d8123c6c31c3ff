import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { clubVenue, laterEvent } from '@dev/fake-server/fixtures';
import { draftEvent, generalAdmission } from '@dev/fake-server/responses/adminContent';
import { Refusal } from '@dev/fake-server/types';
import { press, renderApp, setNetworkConnected, typeText } from '@test/renderApp';

const openVenueEditor = () =>
  renderApp({ user: 'admin', route: ['VenueEditor', { venue: clubVenue }] });

describe('unsaved changes', () => {
  it('asks before a system back action discards them', async () => {
    await openVenueEditor();
    await typeText('Name', 'Nightjar');

    await act(async () => navigationRef.goBack());
    await press('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nightjar');
  });

  it('leaves after they are discarded', async () => {
    await openVenueEditor();
    await typeText('Name', 'Nightjar');

    await press('Back');
    await press('Discard');

    expect(navigationRef.getCurrentRoute()?.name).not.toBe('VenueEditor');
  });

  it('leaves without a question after a save', async () => {
    await openVenueEditor();
    await typeText('Name', 'Nightjar');

    await press('Save');

    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).not.toBe('VenueEditor'));
  });

  it('cannot be saved offline', async () => {
    await openVenueEditor();

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('failed creation', () => {
  async function createVenue(refusal: Refusal) {
    await renderApp({
      user: 'admin',
      route: ['VenueEditor'],
      responses: { 'POST /admin/venues': refusal },
    });
    await typeText('Name', 'Nightjar');
    await typeText('Address', 'Kesselgasse 12');
    await press('Save');
  }

  it('asks the admin to check the list when its outcome is unknown', async () => {
    await createVenue(new Refusal('INTERNAL_ERROR', 500));

    expect(await screen.findByText(/Check the list before you save again/)).toBeOnTheScreen();
  });

  it('gives the reason when it was refused', async () => {
    await createVenue(new Refusal('FORBIDDEN'));

    expect(await screen.findByText('Your account isn’t allowed to do this.')).toBeOnTheScreen();
  });
});

describe('edit conflict', () => {
  async function causeConflict() {
    const { server } = await openVenueEditor();
    const otherVersion = { ...clubVenue, version: 2, address: 'Neue Gasse 1' };
    server.setResponses({
      'GET /venues': [otherVersion],
      'PUT /admin/venues/{id}': ({ query }) =>
        query.version === '2' ? otherVersion : new Refusal('EDIT_CONFLICT'),
    });
    await typeText('Name', 'Nightjar');
    await press('Save');
    return server;
  }

  it('names the fields that the other admin changed', async () => {
    await causeConflict();

    expect(await screen.findByText('They changed: Address.')).toBeOnTheScreen();
  });

  it('keeps the typed text and the opened version while undecided', async () => {
    const server = await causeConflict();

    await press('Keep editing');
    await press('Save');

    await screen.findByText('They changed: Address.');
    expect(server.listRequests('PUT /admin/venues/{id}')[1]).toMatchObject({
      query: { version: '1' },
      body: { name: 'Nightjar' },
    });
  });

  it('overwrites the other version on request', async () => {
    const server = await causeConflict();

    await press('Overwrite with mine');

    await screen.findByText('Saved');
    expect(server.listRequests('PUT /admin/venues/{id}')[1]).toMatchObject({
      query: { version: '2' },
      body: { name: 'Nightjar', address: clubVenue.address },
    });
  });

  it('continues from the other version on request', async () => {
    const server = await causeConflict();

    await press('Load their version');
    await press('Save');

    await screen.findByText('Saved');
    expect(server.listRequests('PUT /admin/venues/{id}')[1]).toMatchObject({
      query: { version: '2' },
      body: { name: clubVenue.name, address: 'Neue Gasse 1' },
    });
  });
});

describe('ticket type', () => {
  it.each(['8,50', '8.50'])('saves the price %s as 850 cents', async (price) => {
    const { server } = await renderApp({
      user: 'admin',
      route: ['TicketTypeEditor', { event: laterEvent, ticketType: generalAdmission }],
    });

    await typeText('Price', price);
    await press('Save');

    await screen.findByText('Saved');
    expect(server.listRequests('PUT /admin/ticket-types/{id}')[0]?.body).toMatchObject({
      priceCents: 850,
    });
  });

  it('still ends the sale when that has to overwrite another version', async () => {
    const otherVersion = { ...generalAdmission, version: 2 };
    const { server } = await renderApp({
      user: 'admin',
      route: ['TicketTypeEditor', { event: laterEvent, ticketType: generalAdmission }],
      responses: {
        'GET /admin/events/{id}': { ...draftEvent, ticketTypes: [otherVersion] },
        'PUT /admin/ticket-types/{id}': ({ query }) =>
          query.version === '2' ? otherVersion : new Refusal('EDIT_CONFLICT'),
      },
    });

    await press('End sale now');
    await press('End sale');
    await press('Overwrite with mine');

    await screen.findByText('Saved');
    expect(server.listRequests('PUT /admin/ticket-types/{id}')[1]?.body).toHaveProperty(
      'saleEndsAt',
    );
  });
});

describe('event times', () => {
  it.each([
    ['Start', '22:00', 'Start at or after doors.'],
    ['End', '23:00', 'End after the start.'],
    ['End', '22:00', 'End within 22 hours of doors.'],
    ['Doors', 'late', 'Use a time like 23:00.'],
  ])('explains %s at %s', async (label, text, expectedMessage) => {
    await renderApp({ user: 'admin', route: ['EventEditor'] });

    await typeText(label, text);
    await press('Save as draft');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('refuses a set outside the night', async () => {
    const event = {
      ...draftEvent.event,
      doorsAt: '2030-06-15T20:30:00Z',
      startsAt: '2030-06-15T21:00:00Z',
      endsAt: '2030-06-16T04:00:00Z',
    };
    await renderApp({
      user: 'admin',
      route: ['SlotEditor', { adminEvent: { ...draftEvent, event, slots: [] } }],
    });

    await typeText('End', '7');
    await press('Save');

    expect(await screen.findByText('Stay within 22:30–06:00.')).toBeOnTheScreen();
  });
});
