import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/services/device/createDeviceServices';
import type { AppServices } from '@/services/types';

import { createBrowserServices } from './browser/createBrowserServices';
import { createFakeServer } from './fake-server/createFakeServer';
import { uploadImageToFakeServer } from './fake-server/uploadImage';
import { devPaymentService } from './payment/devPaymentService';

/** The device's services, with a fake store, and in a browser with replacements for what it lacks. */
export function createDevServices(): AppServices {
  const { apiPort, usesFakeServer } = Constants.expoConfig?.extra ?? {};
  // The API runs on the computer that serves the bundle, so a phone finds it at the same address.
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  const services = {
    ...createDeviceServices({ apiUrl: `http://${host}:${apiPort}` }),
    ...(Platform.OS === 'web' && createBrowserServices(apiPort)),
    paymentService: devPaymentService,
  };
  return usesFakeServer ? connectToFakeServer(services) : services;
}

function connectToFakeServer(services: AppServices): AppServices {
  const { fetch, createWebSocket } = createFakeServer();
  const imageService = { ...services.imageService, uploadImage: uploadImageToFakeServer };
  return { ...services, apiUrl: '', fetch, createWebSocket, imageService };
}
