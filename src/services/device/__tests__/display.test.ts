import * as Brightness from 'expo-brightness';
import { AppState, Platform, type AppStateStatus } from 'react-native';

import { deviceDisplay } from '../display';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => 0.3,
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const waitForChanges = () => new Promise((resolve) => setImmediate(resolve));

async function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](status);
  await waitForChanges();
}

let undoBrighten: () => void;

beforeEach(async () => {
  jest.clearAllMocks();
  undoBrighten = deviceDisplay.brighten();
  await waitForChanges();
});

afterEach(async () => {
  undoBrighten();
  await waitForChanges();
});

it('restores the brightness as soon as the app becomes inactive', async () => {
  await setAppState('inactive');

  if (Platform.OS === 'ios') expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(0.3);
  else expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
});

it('raises the brightness again when the app becomes active', async () => {
  await setAppState('inactive');
  jest.mocked(Brightness.setBrightnessAsync).mockClear();

  await setAppState('active');

  expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(1);
});
