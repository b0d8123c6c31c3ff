import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SystemActions } from '../types';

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
    await createEventInCalendarAsync(entry);
  },
};
