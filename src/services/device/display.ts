import * as Brightness from 'expo-brightness';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import type { Display } from '../types';

// Brightness changes run in order, so that one screen never saves another's raised level as the original.
let lastChange: Promise<void> = Promise.resolve();
let brightenedCount = 0;
let originalBrightness = 1;

function enqueueChange(change: () => Promise<void>): void {
  // A code is still scannable at the user's own brightness, so a failure needs no message.
  lastChange = lastChange.then(change).catch(() => {});
}

async function raiseBrightness(): Promise<void> {
  originalBrightness = await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
}

function restoreBrightness(): Promise<void> {
  return Platform.OS === 'android'
    ? Brightness.restoreSystemBrightnessAsync()
    : Brightness.setBrightnessAsync(originalBrightness);
}

function keepAwake(): () => void {
  const tag = randomUUID();
  enqueueChange(() => activateKeepAwakeAsync(tag));
  return () => enqueueChange(() => deactivateKeepAwake(tag));
}

function brighten(): () => void {
  const allowSleep = keepAwake();
  brightenedCount += 1;
  if (brightenedCount === 1) enqueueChange(raiseBrightness);
  return () => {
    allowSleep();
    brightenedCount -= 1;
    if (brightenedCount === 0) enqueueChange(restoreBrightness);
  };
}

export const deviceDisplay: Display = { brighten, keepAwake };
