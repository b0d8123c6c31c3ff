import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { SystemActions } from '../types';

/** The system's event editor runs outside the app on Android, and on iOS from version 17. */
const needsCalendarPermission = () => Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;

export const deviceSystemActions: SystemActions = {
  openSettings: Linking.openSettings,
  async openUrl(url) {
    await Linking.openURL(url);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareCsvFile(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  async addToCalendar(entry) {
    // After a refusal, the next call rejects.
    if (needsCalendarPermission()) await requestCalendarPermissionsAsync();
    await createEventInCalendarAsync(entry);
  },
};
