import { screen, waitFor } from '@testing-library/react-native';

import type { Ticket } from '@/api/schema';
import { getUser } from '@dev/fake-server/fixtures';
import { ticketOffer, tonightTicket } from '@dev/fake-server/responses/tickets';
import { Refusal, type FakeResponses } from '@dev/fake-server/types';
import { press, renderApp, setAppState, typeText } from '@test/renderApp';

const EMAIL_LABEL = 'Your friend’s e-mail';

const pendingTicket: Ticket = {
  ...tonightTicket,
  status: 'pendingTransfer',
  transferToEmail: 'jonas@example.com',
  canShare: false,
};

const renderTicketsTab = (responses?: FakeResponses) =>
  renderApp({ route: ['Tabs', { screen: 'Tickets' }], responses });

const renderTicket = (...tickets: [Ticket, ...Ticket[]]) =>
  renderApp({
    route: ['Ticket', { ticketId: tickets[0].id }],
    responses: { 'GET /tickets': { tickets, offers: [] } },
  });

describe('Tickets tab', () => {
  it('refuses to share with the guest’s own address', async () => {
    await renderTicketsTab();

    await press(/^Share: Slow Eclipse/);
    await typeText(EMAIL_LABEL, getUser('guest').email.toUpperCase());
    await press('Send ticket');

    expect(await screen.findByText(/That’s your own address/)).toBeOnTheScreen();
  });

  it('keeps the address after a refused transfer', async () => {
    await renderTicketsTab({ 'POST /tickets/{id}/transfer': new Refusal('RATE_LIMITED', 429) });

    await press(/^Share: Slow Eclipse/);
    await typeText(EMAIL_LABEL, 'jonas@example.com');
    await press('Send ticket');

    expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
    expect(screen.getByLabelText(EMAIL_LABEL)).toHaveDisplayValue('jonas@example.com');
  });

  it('can share again after cancelling a transfer', async () => {
    const { server } = await renderTicketsTab({
      'GET /tickets': { tickets: [pendingTicket], offers: [] },
    });
    await screen.findByText('Waiting for jonas@example.com');
    server.setResponses({ 'GET /tickets': { tickets: [tonightTicket], offers: [] } });

    await press(/^Cancel transfer/);

    expect(await screen.findByRole('button', { name: /^Share: Slow Eclipse/ })).toBeEnabled();
  });

  it('declines an offer after a confirmation', async () => {
    const { server } = await renderTicketsTab();

    await press('Decline: Apricot Dusk');
    await press('Decline ticket');

    await screen.findByText('The ticket went back to Jonas Weber');
    expect(server.listRequests('POST /tickets/{id}/decline')).toMatchObject([
      { id: ticketOffer.ticketId },
    ]);
  });

  it('explains an offer that was withdrawn', async () => {
    await renderTicketsTab({ 'POST /tickets/{id}/accept': new Refusal('NOT_FOUND', 404) });

    await press('Accept: Apricot Dusk');

    expect(await screen.findByText('This ticket is no longer on offer.')).toBeOnTheScreen();
  });

  it('reports a failed load instead of an empty list', async () => {
    await renderTicketsTab({ 'GET /tickets': new Refusal('FORBIDDEN', 403) });

    expect(await screen.findByText('We couldn’t load this')).toBeOnTheScreen();
  });
});

describe('Ticket screen', () => {
  it('raises the brightness for the code, and restores it in the background', async () => {
    const { services } = await renderTicket(tonightTicket);
    await waitFor(() => expect(services.display.brighten).toHaveBeenCalledTimes(1));

    await setAppState('background');

    expect(services.display.brighten.mock.results[0]?.value).toHaveBeenCalledTimes(1);
  });

  it('says when a linked ticket is not the guest’s', async () => {
    await renderApp({ route: ['Ticket', { ticketId: 'ticket-unknown' }] });

    expect(await screen.findByText('This ticket isn’t in your account')).toBeOnTheScreen();
  });

  it('shows no code during a pending transfer', async () => {
    await renderTicket(pendingTicket);

    await screen.findByText('Transfer pending');

    expect(screen.queryByLabelText('Entry code')).toBeNull();
  });

  it('shows the code of a checked-in ticket on request', async () => {
    await renderTicket({ ...tonightTicket, status: 'used', canShare: false });

    await press('Show the code again');

    expect(await screen.findByLabelText('Entry code')).toBeOnTheScreen();
  });

  it('steps to the next ticket for the same event', async () => {
    await renderTicket(tonightTicket, {
      ...tonightTicket,
      id: 'ticket-2',
      ticketTypeName: 'Late entry',
    });

    await press('Next ticket');

    expect(await screen.findByText('Late entry')).toBeOnTheScreen();
  });
});

describe('VIP pass', () => {
  it('shows the party size and the remaining minimum spend', async () => {
    await renderApp({ route: ['VipPass', { bookingId: 'booking-1' }] });

    await screen.findByLabelText('Entry code');

    expect(screen.getByText('5 guests')).toBeOnTheScreen();
    expect(screen.getByText('€300.00')).toBeOnTheScreen();
  });
});
