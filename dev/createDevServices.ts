import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/services/device/createDeviceServices';
import type { AppServices } from '@/services/types';

import { createBrowserServices } from './browser/createBrowserServices';
import { createFakeServer } from './fake-server/createFakeServer';
import { devPaymentService } from './payment/devPaymentService';

/** The device's services, with a fake store, and in a browser with replacements for what it lacks. */
export function createDevServices(): AppServices {
  const { apiPort, usesFakeServer } = Constants.expoConfig?.extra ?? {};
  // The API runs on the computer that serves the bundle, so a phone finds it at the same address.
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  const fakeServer = usesFakeServer ? createFakeServer() : undefined;
  return {
    ...createDeviceServices({ apiUrl: `http://${host}:${apiPort}` }),
    ...(Platform.OS === 'web' && createBrowserServices(apiPort)),
    ...(fakeServer && { fetch: fakeServer.fetch, createWebSocket: fakeServer.createWebSocket }),
    paymentService: devPaymentService,
  };
}
