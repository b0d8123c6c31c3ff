import { createInstant, laterEvent, tonightEvent } from '@dev/fake-server/fixtures';

import { listHeldEvents, selectReminderEvents } from '../reminders';
import { DAY_MS, HOUR_MS } from '../time';

describe('listHeldEvents', () => {
  it('lists each event once, earliest first', () => {
    const events = listHeldEvents(
      [
        { status: 'active', event: laterEvent },
        { status: 'active', event: laterEvent },
      ],
      [{ status: 'confirmed', event: tonightEvent }],
    );

    expect(events).toEqual([tonightEvent, laterEvent]);
  });

  it.each(['pendingTransfer', 'transferred', 'used', 'refunded'] as const)(
    'skips a %s ticket',
    (status) => expect(listHeldEvents([{ status, event: laterEvent }], [])).toEqual([]),
  );

  it('skips a booking that is only requested', () => {
    expect(listHeldEvents([], [{ status: 'requested', event: laterEvent }])).toEqual([]);
  });

  it('skips a cancelled event whose refund is pending', () => {
    const event = { ...laterEvent, status: 'cancelled' as const };

    expect(listHeldEvents([{ status: 'active', event }], [])).toEqual([]);
  });
});

describe('selectReminderEvents', () => {
  it('drops an event from 2 hours before doors', () => {
    const reminderTimeMs = Date.parse(laterEvent.doorsAt) - 2 * HOUR_MS;

    expect(selectReminderEvents([laterEvent], reminderTimeMs - 1)).toEqual([laterEvent]);
    expect(selectReminderEvents([laterEvent], reminderTimeMs)).toEqual([]);
  });

  it('keeps the first 64 events', () => {
    const events = Array.from({ length: 70 }, (_, index) => ({
      ...laterEvent,
      doorsAt: createInstant((index + 1) * DAY_MS),
    }));

    expect(selectReminderEvents(events, Date.now())).toEqual(events.slice(0, 64));
  });
});
