import { act, screen, waitFor } from '@testing-library/react-native';

import type { Ticket } from '@/api/schema';
import { navigationRef } from '@/navigation/navigationRef';
import { setSession } from '@/stores/session';
import { DAY_MS, HOUR_MS } from '@/utils/time';
import { createInstant, laterEvent } from '@dev/fake-server/fixtures';
import { laterTicket } from '@dev/fake-server/responses/tickets';
import { Refusal, type FakeResponses } from '@dev/fake-server/types';
import type { FakeReminderScheduler } from '@test/FakeReminderScheduler';
import { press, renderApp, restartApp, setAppState } from '@test/renderApp';

const SWITCH_LABEL = 'Remind me before doors';

const createResponses = (tickets: Ticket[]): FakeResponses => ({
  'GET /tickets': { tickets, offers: [] },
  'GET /vip-bookings': { items: [] },
});

async function renderReminders(tickets: Ticket[], state: Partial<FakeReminderScheduler> = {}) {
  const { server, services } = await renderApp({
    route: ['Reminders'],
    responses: createResponses(tickets),
    prepare: ({ reminderScheduler }) => Object.assign(reminderScheduler, state),
  });

  async function replaceTickets(nextTickets: Ticket[]) {
    server.setResponses(createResponses(nextTickets));
    await act(async () => server.sockets.at(-1)?.emitMessage({ type: 'change', topic: 'tickets' }));
  }

  return { services, scheduler: services.reminderScheduler, replaceTickets };
}

const waitForReminderCount = (scheduler: FakeReminderScheduler, expectedCount: number) =>
  waitFor(() => expect(scheduler.reminders).toHaveLength(expectedCount));

describe('scheduling', () => {
  it('schedules one reminder for an event, 2 hours before doors', async () => {
    const { scheduler } = await renderReminders([laterTicket, { ...laterTicket, id: 'second' }]);

    await waitForReminderCount(scheduler, 1);
    expect(scheduler.reminders[0]).toMatchObject({
      id: 'doors-event-later',
      title: 'Apricot Dusk',
      triggerAtMs: Date.parse(laterEvent.doorsAt) - 2 * HOUR_MS,
    });
  });

  it('moves the reminder with the doors', async () => {
    const { scheduler, replaceTickets } = await renderReminders([laterTicket]);
    const doorsAt = createInstant(3 * DAY_MS);

    await replaceTickets([{ ...laterTicket, event: { ...laterEvent, doorsAt } }]);

    await waitFor(() =>
      expect(scheduler.reminders).toMatchObject([
        { triggerAtMs: Date.parse(doorsAt) - 2 * HOUR_MS },
      ]),
    );
  });

  it('cancels the reminder of a transferred ticket', async () => {
    const { scheduler, replaceTickets } = await renderReminders([laterTicket]);
    await waitForReminderCount(scheduler, 1);

    await replaceTickets([{ ...laterTicket, status: 'transferred' }]);

    await waitForReminderCount(scheduler, 0);
  });

  it('keeps the reminders while the tickets cannot be loaded', async () => {
    const reminders = [{ id: 'doors-1', title: '', body: '', triggerAtMs: 0 }];
    const { services } = await renderApp({
      route: ['Reminders'],
      responses: { 'GET /tickets': new Refusal('RATE_LIMITED', 429) },
      prepare: ({ reminderScheduler }) => reminderScheduler.replaceReminders(reminders),
    });

    await screen.findByText('We couldn’t load this');
    expect(services.reminderScheduler.reminders).toEqual(reminders);
  });

  it('cancels the reminders when they are turned off', async () => {
    const { scheduler } = await renderReminders([laterTicket]);
    await waitForReminderCount(scheduler, 1);

    await press(SWITCH_LABEL, 'switch');

    await waitForReminderCount(scheduler, 0);
  });

  it('cancels the reminders at sign-out', async () => {
    const { scheduler } = await renderReminders([laterTicket]);
    await waitForReminderCount(scheduler, 1);

    await act(async () => setSession(null));

    await waitForReminderCount(scheduler, 0);
  });
});

describe('permission', () => {
  it('is requested with the first ticket and not before', async () => {
    const { scheduler, replaceTickets } = await renderReminders([], { permission: 'undetermined' });
    expect(scheduler.requestPermission).not.toHaveBeenCalled();

    await replaceTickets([laterTicket]);

    await waitForReminderCount(scheduler, 1);
    expect(scheduler.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is requested once, although the system would prompt again', async () => {
    const { scheduler, services } = await renderReminders([laterTicket], {
      permission: 'undetermined',
      promptResult: 'undetermined',
    });
    await waitFor(() => expect(scheduler.requestPermission).toHaveBeenCalled());

    await restartApp(services, ['Tabs', { screen: 'More' }]);

    await screen.findByRole('button', { name: 'Reminders, Off' });
    expect(scheduler.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is requested by the switch', async () => {
    await renderReminders([], { permission: 'undetermined' });

    await press(SWITCH_LABEL, 'switch');

    expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
  });

  it('links to the settings when it is denied', async () => {
    const { services } = await renderReminders([laterTicket], { permission: 'denied' });

    await press('Open settings');

    expect(services.system.openSettings).toHaveBeenCalledTimes(1);
  });

  it('is read again after a return from the settings', async () => {
    const { scheduler } = await renderReminders([laterTicket], { permission: 'denied' });

    await setAppState('background');
    scheduler.permission = 'granted';
    await setAppState('active');

    await waitForReminderCount(scheduler, 1);
  });
});

describe('tap', () => {
  const listRouteNames = () => navigationRef.getRootState()?.routes.map(({ name }) => name);

  it('opens Check-in', async () => {
    const { services } = await renderApp();

    await act(async () => services.reminderScheduler.tapReminder());

    expect(listRouteNames()).toEqual(['Tabs', 'CheckIn']);
  });

  it('opens Check-in from a cold start', async () => {
    await renderApp({ prepare: ({ reminderScheduler }) => reminderScheduler.tapReminder() });

    await waitFor(() => expect(listRouteNames()).toEqual(['Tabs', 'CheckIn']));
  });
});
