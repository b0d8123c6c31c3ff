import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

import type { AppServices } from '../types';
import { deviceCamera } from './camera';
import { createCrashReporter } from './crashReporter';
import { deviceDatePicker } from './datePicker';
import { deviceDisplay } from './display';
import { playHaptic } from './haptics';
import { deviceImageService } from './imageService';
import { createStorePaymentService } from './paymentService';
import { createReminderScheduler } from './reminderScheduler';
import { deviceSystemActions } from './systemActions';

interface DeviceSettings {
  apiUrl: string;
  sentryDsn?: string;
}

export function createDeviceServices({ apiUrl, sentryDsn }: DeviceSettings): AppServices {
  return {
    apiUrl,
    appVersion: String(Constants.expoConfig?.version),
    fetch: (url, init) => fetch(url, init),
    createWebSocket: (url) => new WebSocket(url),
    createUuid: randomUUID,
    playHaptic,
    secureStore: {
      getItem: SecureStore.getItemAsync,
      setItem: SecureStore.setItemAsync,
      deleteItem: SecureStore.deleteItemAsync,
    },
    crashReporter: createCrashReporter(sentryDsn),
    camera: deviceCamera,
    datePicker: deviceDatePicker,
    display: deviceDisplay,
    system: deviceSystemActions,
    imageService: deviceImageService,
    paymentService: createStorePaymentService(),
    reminderScheduler: createReminderScheduler(),
  };
}
