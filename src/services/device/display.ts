import * as Brightness from 'expo-brightness';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance, AppState, Platform } from 'react-native';

import type { Display } from '../types';

// Brightness changes run in order, so that one screen never saves another's raised level as the original.
let lastChange: Promise<void> = Promise.resolve();
let brightenedCount = 0;
let isRaised = false;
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

/** iOS keeps an app's brightness after the user leaves, and ignores changes from the background, so `inactive` restores it. */
function syncBrightness(): void {
  const shouldRaise = brightenedCount > 0 && AppState.currentState === 'active';
  if (shouldRaise === isRaised) return;
  isRaised = shouldRaise;
  enqueueChange(shouldRaise ? raiseBrightness : restoreBrightness);
}

function keepAwake(): () => void {
  const tag = randomUUID();
  enqueueChange(() => activateKeepAwakeAsync(tag));
  return () => enqueueChange(() => deactivateKeepAwake(tag));
}

function brighten(): () => void {
  const allowSleep = keepAwake();
  const subscription = AppState.addEventListener('change', syncBrightness);
  brightenedCount += 1;
  syncBrightness();
  return () => {
    allowSleep();
    subscription.remove();
    brightenedCount -= 1;
    syncBrightness();
  };
}

export const deviceDisplay: Display = {
  brighten,
  keepAwake,
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
