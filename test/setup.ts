import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useConnectivityStore } from '@/stores/connectivity';
import { usePreferencesStore } from '@/stores/preferences';
import { useServerClockStore } from '@/stores/serverClock';
import { useSessionStore } from '@/stores/session';
import { useToastStore } from '@/stores/toast';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

configure({ asyncUtilTimeout: 15_000 });

// Delivers query results inside the act() call that caused them, not from a later timer.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));

beforeEach(async () => {
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  useServerClockStore.setState(useServerClockStore.getInitialState());
  useSessionStore.setState(useSessionStore.getInitialState());
  useToastStore.setState(useToastStore.getInitialState());
  AppState.currentState = 'active';
  await AsyncStorage.clear();
});
