import type { ComponentType } from 'react';

import type { ThemeName } from '@/theme/colors';

import type { Appearance } from '@/stores/preferences';

import type { ImageService } from './imageService';
import type { PaymentService } from './paymentService';
import type { ReminderScheduler } from './reminderScheduler';

export interface SecureStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}

export interface CrashReporter {
  setUserId: (userId: string | undefined) => void;
  reportError: (error: unknown) => void;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called for every frame in which a QR code is visible. */
  onScan: (text: string) => void;
  onMountError: () => void;
}

export interface Camera {
  /** Fills its parent with the camera's picture. */
  ScannerView: ComponentType<ScannerViewProps>;
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

/** `value` is wall-clock text without a zone: yyyy-MM-dd for a date, and yyyy-MM-ddTHH:mm with a time. */
export interface DatePickerProps {
  mode: 'date' | 'datetime';
  label: string;
  value: string;
  themeName: ThemeName;
  onChange: (value: string) => void;
}

export type DatePicker =
  /** Shown inside one of the app's sheets. */
  | { presentation: 'inline'; PickerView: ComponentType<DatePickerProps> }
  /** Opens a dialog of the system, and resolves with null when that is dismissed. */
  | {
      presentation: 'dialog';
      pickValue: (mode: DatePickerProps['mode'], value: string) => Promise<string | null>;
    };

export interface CalendarEntry {
  title: string;
  location: string;
  startDate: Date;
  endDate: Date;
  timeZone: string;
}

/** Hands something over to another app or to the system. */
export interface SystemActions {
  openSettings: () => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  shareCsvFile: (fileName: string, content: string) => Promise<void>;
  addToCalendar: (entry: CalendarEntry) => Promise<void>;
}

export interface Display {
  /** Raises the brightness and keeps the screen awake. The result undoes both. */
  brighten: () => () => void;
  /** Keeps the screen awake. The result undoes it. */
  keepAwake: () => () => void;
  /** Sets the theme of what the system draws for the app: the keyboard, dialogs and the navigation bar. */
  setAppearance: (appearance: Appearance) => void;
}

export type HapticPattern = 'selection' | 'success' | 'warning' | 'error';

/** Everything that differs between a phone, development and a test. */
export interface AppServices {
  apiUrl: string;
  appVersion: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  createWebSocket: (url: string) => WebSocket;
  createUuid: () => string;
  playHaptic: (pattern: HapticPattern) => void;
  secureStore: SecureStore;
  crashReporter: CrashReporter;
  camera: Camera;
  datePicker: DatePicker;
  display: Display;
  system: SystemActions;
  imageService: ImageService;
  paymentService: PaymentService;
  reminderScheduler: ReminderScheduler;
}
