import { screen } from '@testing-library/react-native';

import type { VipBooking } from '@/api/schema';
import { HOUR_MS } from '@/utils/time';
import { createInstant, laterEvent, tonightEvent } from '@dev/fake-server/fixtures';
import { confirmedBooking, eventVipAreas } from '@dev/fake-server/responses/checkout';
import { Refusal } from '@dev/fake-server/types';
import { press, renderApp, typeText } from '@test/renderApp';

const PAY_LABEL = 'Pay €50.00 and request';
const CANCEL = 'POST /vip-bookings/{id}/cancel';

const renderBookVip = (options?: Parameters<typeof renderApp>[0]) =>
  renderApp({ route: ['BookVip', { eventId: laterEvent.id }], ...options });

async function openCancelDialog(booking: VipBooking) {
  const app = await renderApp({
    route: ['VipBookings'],
    responses: { 'GET /vip-bookings': { items: [booking] } },
  });
  await press('Cancel Moon Booth, Apricot Dusk');
  return app;
}

describe('booking', () => {
  test('sends the area, party size, note and the deposit shown', async () => {
    const { server } = await renderBookVip();
    await press(/^Moon Booth/, 'radio');
    await press('Party size: increase');
    await typeText('Note', ' Birthday ');
    await press(PAY_LABEL);

    await screen.findByRole('heading', { name: 'VIP bookings' });
    expect(server.listRequests('POST /vip-bookings')[0]?.body).toEqual({
      eventId: laterEvent.id,
      areaId: 'area-moon',
      partySize: 3,
      note: 'Birthday',
      method: 'wallet',
      expectedDepositCents: 5000,
    });
  });

  test.each(['5', '0', '', '2.5'])('blocks the party size "%s" for 4 seats', async (text) => {
    const { server } = await renderBookVip();
    await typeText('Party size', text);
    await press(PAY_LABEL);

    await screen.findByText('Balcony Table seats 1 to 4 guests.');
    expect(server.listRequests('POST /vip-bookings')).toEqual([]);
  });

  test('clears the party size error when a larger area is selected', async () => {
    await renderBookVip();
    await typeText('Party size', '8');
    await screen.findByText(/seats 1 to 4 guests/);
    await press(/^Backstage Lounge/, 'radio');

    expect(screen.queryByText(/seats 1 to/)).toBeNull();
  });

  test('disables an area that is booked', async () => {
    const areas = eventVipAreas.map((area) => ({ ...area, isAvailable: area.id !== 'area-moon' }));
    const { refundableUntil } = confirmedBooking;
    const offer = { event: laterEvent, isBookable: true, refundableUntil, areas };
    await renderBookVip({ responses: { 'GET /events/{id}/vip-areas': offer } });

    expect(await screen.findByRole('radio', { name: 'Moon Booth, Booked' })).toBeDisabled();
  });

  test('keeps the note when the event changes', async () => {
    await renderBookVip();
    await typeText('Note', 'Birthday');
    await press(/^Change night/);
    await press(/^Slow Eclipse/, 'radio');

    await screen.findByRole('button', { name: /^Change night: Slow Eclipse/ });
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Birthday');
  });

  test('asks before discarding a note', async () => {
    await renderBookVip();
    await typeText('Note', 'Birthday');
    await press('Back');

    expect(await screen.findByText('Discard this request?')).toBeOnTheScreen();
  });

  test('warns that the deposit is not refundable within 48 hours of the event', async () => {
    await renderBookVip({ route: ['BookVip', { eventId: tonightEvent.id }] });

    expect(await screen.findByText(/isn’t refunded if you cancel/)).toBeOnTheScreen();
  });
});

describe('cancelling', () => {
  test('promises the refund before the deadline, and sends it as the expected one', async () => {
    const { server } = await openCancelDialog(confirmedBooking);
    await screen.findByText(/€50.00 deposit goes back to your wallet/);
    await press('Cancel booking');

    await screen.findByText(/^Booking cancelled/);
    expect(server.listRequests(CANCEL)[0]?.body).toEqual({ expectedRefundCents: 5000 });
  });

  test('promises no refund after the deadline, although the cached booking does', async () => {
    await openCancelDialog({ ...confirmedBooking, refundableUntil: createInstant(-HOUR_MS) });

    expect(await screen.findByText(/€50.00 deposit is not refunded/)).toBeOnTheScreen();
  });

  test('shows the new terms after VIP_REFUND_CHANGED', async () => {
    const { server } = await openCancelDialog(confirmedBooking);
    server.setResponses({
      [CANCEL]: new Refusal('VIP_REFUND_CHANGED'),
      'GET /vip-bookings': { items: [{ ...confirmedBooking, cancellationRefundCents: 0 }] },
    });
    await press('Cancel booking');

    expect(await screen.findByText(/€50.00 deposit is not refunded/)).toBeOnTheScreen();
  });
});
