import { requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { deviceSystemActions } from '../systemActions';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const entry = {
  title: 'Apricot Dusk',
  location: 'Nightjar',
  startDate: new Date('2030-06-01T21:00:00Z'),
  endDate: new Date('2030-06-02T04:00:00Z'),
  timeZone: 'Europe/Berlin',
};

beforeEach(() => jest.mocked(requestCalendarPermissionsAsync).mockClear());

it.each([
  { platform: 'ios', version: '16.7', expectedRequestCount: 1 },
  { platform: 'ios', version: '17.0', expectedRequestCount: 0 },
  { platform: 'android', version: 35, expectedRequestCount: 0 },
] as const)(
  'requests the calendar permission $expectedRequestCount times on $platform $version',
  async ({ platform, version, expectedRequestCount }) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    await deviceSystemActions.addToCalendar(entry);

    expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(expectedRequestCount);
  },
);
