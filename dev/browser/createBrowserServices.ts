import { navigationRef } from '@/navigation/navigationRef';
import type { AppServices } from '@/services/types';

import { browserCamera } from './camera';
import { browserDatePicker } from './datePicker';
import { browserImageService } from './imageService';
import { browserReminderScheduler } from './reminderScheduler';
import { browserSystemActions } from './systemActions';

/** Lets an end-to-end test point the app at a server of its own. */
const API_URL_KEY = 'nightjar-api-url';

declare global {
  interface Window {
    /** Lets an end-to-end test open a screen directly. */
    nightjarNavigation?: typeof navigationRef;
  }
}

const doNothing = () => {};

export function createBrowserServices(apiPort: string): Partial<AppServices> {
  window.nightjarNavigation = navigationRef;
  // The app's fields draw their own focus border.
  document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none }</style>');
  return {
    apiUrl: localStorage.getItem(API_URL_KEY) ?? `http://${location.hostname}:${apiPort}`,
    secureStore: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      deleteItem: async (key) => localStorage.removeItem(key),
    },
    playHaptic: doNothing,
    display: { brighten: () => doNothing, keepAwake: () => doNothing, setAppearance: doNothing },
    camera: browserCamera,
    datePicker: browserDatePicker,
    imageService: browserImageService,
    reminderScheduler: browserReminderScheduler,
    system: browserSystemActions,
  };
}
