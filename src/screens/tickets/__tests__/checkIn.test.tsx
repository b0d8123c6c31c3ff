import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { Ticket } from '@/api/schema';
import { MAXIMUM_STORED_ENTRY_COUNT } from '@/hooks/useEntryCodePrefetch';
import { recordServerTime } from '@/stores/serverClock';
import type { FakeServer } from '@dev/fake-server/createFakeServer';
import { tonightEvent } from '@dev/fake-server/fixtures';
import { confirmedBooking } from '@dev/fake-server/responses/checkout';
import {
  createEntryPayloads,
  laterTicket,
  tonightTicket,
} from '@dev/fake-server/responses/tickets';
import { Refusal, type FakeResponses } from '@dev/fake-server/types';
import { press, renderApp, restartApp, setNetworkConnected } from '@test/renderApp';

const PAYLOADS_OPERATION = 'GET /tickets/{id}/qr-payloads';

const createResponses = (tickets: Ticket[]): FakeResponses => ({
  'GET /tickets': { tickets, offers: [] },
  'GET /vip-bookings': { items: [] },
});

const setServerTime = (instant: string) => act(async () => recordServerTime(Date.parse(instant)));

async function listStoredEntryIds(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.flatMap((key) => key.split(':entry-codes:')[1] ?? []);
}

const waitUntilStored = (expectedIds: string[]) =>
  waitFor(async () => expect(await listStoredEntryIds()).toEqual(expectedIds));

/** Changes the server's tickets, and makes the app refetch them by pulling to refresh. */
async function refreshTickets(server: FakeServer, tickets: Ticket[]): Promise<void> {
  await screen.findByRole('radio', { name: /^Pay code/ });
  server.setResponses(createResponses(tickets));
  const [scrollView] = screen.root.findAll(({ props }) => Boolean(props.refreshControl)).slice(-1);
  await act(async () => scrollView?.props.refreshControl.props.onRefresh());
}

const renderCheckIn = (responses: FakeResponses) => renderApp({ route: ['CheckIn'], responses });

describe('Check-in screen', () => {
  it('shows an event from 23:00 to 06:00 at 01:30', async () => {
    const event = {
      ...tonightEvent,
      doorsAt: '2099-06-12T22:30:00+02:00',
      startsAt: '2099-06-12T23:00:00+02:00',
      endsAt: '2099-06-13T06:00:00+02:00',
    };
    await renderCheckIn({
      ...createResponses([{ ...tonightTicket, event }]),
      [PAYLOADS_OPERATION]: ({ id }) => createEntryPayloads(id, Date.parse(event.doorsAt)),
    });

    await setServerTime('2099-06-13T01:30:00+02:00');

    expect(await screen.findByText('Tonight · Doors open')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Entry code')).toBeOnTheScreen();
  });

  it('omits next week’s ticket', async () => {
    await renderCheckIn(createResponses([laterTicket]));

    expect(await screen.findByText('Nothing booked for tonight')).toBeOnTheScreen();
  });

  it('shows one code at a time', async () => {
    await renderCheckIn(createResponses([tonightTicket]));
    await screen.findByLabelText('Entry code');

    await press(/^Pay code/, 'radio');

    expect(await screen.findByRole('img', { name: 'Pay code' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Entry code')).toBeNull();
  });

  it('does not switch to the next ticket after a scan', async () => {
    const secondTicket = { ...tonightTicket, id: 'ticket-2' };
    const { server } = await renderCheckIn(createResponses([tonightTicket, secondTicket]));
    await screen.findByLabelText('Entry code');

    await refreshTickets(server, [{ ...tonightTicket, status: 'used' }, secondTicket]);

    expect(
      await screen.findByRole('radio', { name: /^Ticket 1 of 2, .*Checked in$/ }),
    ).toBeChecked();
  });

  it('shows the tickets when the bookings fail to load', async () => {
    await renderCheckIn({ 'GET /vip-bookings': new Refusal('FORBIDDEN', 403) });

    expect(await screen.findByLabelText('Entry code')).toBeOnTheScreen();
  });
});

describe('entry code prefetch', () => {
  it('stores the codes of every ticket and confirmed booking, nearest first', async () => {
    await renderApp();

    await waitUntilStored([tonightTicket.id, laterTicket.id, confirmedBooking.id]);
  });

  it('stores no more than the maximum', async () => {
    const tickets = Array.from({ length: MAXIMUM_STORED_ENTRY_COUNT }, (_, index) => ({
      ...tonightTicket,
      id: `ticket-${index}`,
    }));

    await renderApp({ responses: createResponses([laterTicket, ...tickets]) });

    await waitUntilStored(tickets.map(({ id }) => id));
  });

  it('retries after a server error', async () => {
    const respond = jest
      .fn(
        () =>
          createEntryPayloads(laterTicket.id) as ReturnType<typeof createEntryPayloads> | Refusal,
      )
      .mockReturnValueOnce(new Refusal('INTERNAL_ERROR', 500));

    await renderApp({
      responses: { ...createResponses([laterTicket]), [PAYLOADS_OPERATION]: respond },
    });

    await waitUntilStored([laterTicket.id]);
  });

  it('continues after a ticket that the server refuses', async () => {
    await renderApp({
      responses: {
        ...createResponses([tonightTicket, laterTicket]),
        [PAYLOADS_OPERATION]: ({ id }) =>
          id === tonightTicket.id ? new Refusal('TICKET_NOT_ACTIVE') : createEntryPayloads(id),
      },
    });

    await waitUntilStored([laterTicket.id]);
  });

  it('does not fetch stored codes again after a restart', async () => {
    const { server, services } = await renderApp({
      responses: createResponses([tonightTicket]),
    });
    await waitUntilStored([tonightTicket.id]);
    const requestCount = server.listRequests(PAYLOADS_OPERATION).length;

    await restartApp(services, ['CheckIn']);

    await screen.findByLabelText('Entry code');
    expect(server.listRequests(PAYLOADS_OPERATION)).toHaveLength(requestCount);
  });

  it('fetches again when qrRevision changes', async () => {
    const { server } = await renderCheckIn(createResponses([laterTicket]));
    await waitUntilStored([laterTicket.id]);
    const requestCount = server.listRequests(PAYLOADS_OPERATION).length;

    await refreshTickets(server, [{ ...laterTicket, qrRevision: 'revision-2' }]);

    await waitFor(() =>
      expect(server.listRequests(PAYLOADS_OPERATION)).toHaveLength(requestCount + 1),
    );
  });

  it('deletes the codes of a ticket that is no longer held', async () => {
    const { server } = await renderCheckIn(createResponses([tonightTicket, laterTicket]));
    await waitUntilStored([tonightTicket.id, laterTicket.id]);

    await refreshTickets(server, [laterTicket]);

    await waitUntilStored([laterTicket.id]);
  });

  it('says offline when the stored code appears', async () => {
    const admissionStartMs = Date.parse('2099-06-12T20:30:00+02:00');
    await renderApp({
      route: ['Ticket', { ticketId: laterTicket.id }],
      responses: {
        ...createResponses([laterTicket]),
        [PAYLOADS_OPERATION]: ({ id }) => createEntryPayloads(id, admissionStartMs),
      },
    });
    await waitUntilStored([laterTicket.id]);

    await setNetworkConnected(false);

    expect(
      await screen.findByText('It appears here on Fri 12 Jun at 20:30, even without signal.'),
    ).toBeOnTheScreen();
  });

  it('fetches a code when no stored series covers the current time', async () => {
    const { server } = await renderApp({
      route: ['Ticket', { ticketId: laterTicket.id }],
      responses: createResponses([laterTicket]),
    });
    await waitUntilStored([laterTicket.id]);
    const requestCount = server.listRequests(PAYLOADS_OPERATION).length;
    const { doorsAt } = laterTicket.event;
    server.setResponses({
      [PAYLOADS_OPERATION]: ({ id }) => createEntryPayloads(id, Date.parse(doorsAt) - 60_000),
    });

    await setServerTime(doorsAt);

    expect(await screen.findByLabelText('Entry code')).toBeOnTheScreen();
    expect(server.listRequests(PAYLOADS_OPERATION)).toHaveLength(requestCount + 1);
  });
});
